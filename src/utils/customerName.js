import { MAX_NAME_LENGTH } from './limits';
import { joinPresent, splitWords, trimToNull } from './text';

export function getCustomerName({ firstName, lastName }) {
  return joinPresent([firstName, lastName], ' ');
}

/** Returns the first letter or digit of the first and the last word of `name`. */
export function getInitials(name) {
  const initials = splitWords(name)
    .map(word => /[\p{L}\p{N}]/u.exec(word)?.[0])
    .filter(Boolean);
  const outerInitials = initials.length > 1 ? [initials[0], initials.at(-1)] : initials;
  return outerInitials.join('').toUpperCase();
}

function truncateName(name) {
  // The replacement removes half of a surrogate pair left at the cut.
  return trimToNull(
    name
      ?.trim()
      .slice(0, MAX_NAME_LENGTH)
      .replace(/[\uD800-\uDBFF]$/, ''),
  );
}

/**
 * Returns `{ firstName, lastName }` for an imported record, each within MAX_NAME_LENGTH. A missing
 * first name falls back to the company, last name, email, then phone. Returns null without any.
 * A company is the whole name, so the caller keeps `lastName` in the notes.
 */
export function resolveImportedName({ firstName, lastName, company, email, phone }) {
  if (trimToNull(firstName)) {
    return { firstName: truncateName(firstName), lastName: truncateName(lastName) };
  }
  const fallbackName = [company, lastName, email, phone].find(trimToNull);
  return fallbackName ? { firstName: truncateName(fallbackName), lastName: null } : null;
}
