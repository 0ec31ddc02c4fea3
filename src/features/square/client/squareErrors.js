import { AppError } from '../../../utils/errors';

const USER_MESSAGES = {
  SQUARE_UNREACHABLE: 'Can’t reach Square. Check your connection and try again.',
  SQUARE_RATE_LIMITED: 'Square is busy right now. Try again in a minute.',
  SQUARE_REQUEST_FAILED: 'Square had a problem. Please try again.',
  SQUARE_RECONNECT_REQUIRED: 'Square needs you to sign in again.',
  SQUARE_SIGN_IN_FAILED: 'The Square sign-in didn’t go through. Please try again.',
  SQUARE_SUPERSEDED: 'Square was disconnected. Please try again.',
  SQUARE_LINK_CONFLICT: 'One of these customers is already linked or no longer exists.',
};

/** `code` is a key of USER_MESSAGES. `message` reaches Redux, so it must not contain a token. */
export function createSquareError(code, message) {
  return new AppError(message, { code, userMessage: USER_MESSAGES[code] });
}
