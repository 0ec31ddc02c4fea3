const DISK_FULL_PATTERN =
  /disk is full|SQLITE_FULL|ENOSPC|no space left|(isn.t|not) enough space|out of space/i;

/** An expected failure. `message` is technical; `userMessage` is what the screen shows. */
export class AppError extends Error {
  constructor(message, { code, userMessage, cause }) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.userMessage = userMessage;
  }
}

export function isDiskFullError(error) {
  return DISK_FULL_PATTERN.test(`${error.code} ${error.message}`);
}

/** Returns the text to show for a thrown or serialized `error`. */
export function getUserMessage(error) {
  if (error.userMessage) {
    return error.userMessage;
  }
  if (isDiskFullError(error)) {
    return 'Your phone is out of storage. Free up some space, then try again.';
  }
  return 'Something went wrong. Please try again.';
}

/** Returns a plain object that Redux can store. */
export function serializeError(error) {
  return { code: error.code ?? null, message: error.message, userMessage: getUserMessage(error) };
}
