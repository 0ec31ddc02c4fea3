const EMAIL_PATTERN = /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/;

export function isEmailAddress(text) {
  return EMAIL_PATTERN.test(text);
}

/** Returns null when `email` is absent or blank, so that empty never matches empty. */
export function getEmailMatchKey(email) {
  return email?.trim().toLowerCase() || null;
}
