import { setSquareLink } from '../../../database/repositories/squareLinkRepository';
import { createSquareError } from '../client/squareErrors';

/** Links `{ customerId, squareCustomerId }`. No other field of the customer changes. */
export async function linkCustomer({ database }, pair) {
  if (!(await setSquareLink(database, pair))) {
    throw createSquareError(
      'SQUARE_LINK_CONFLICT',
      `customerId ${pair.customerId} cannot link to squareCustomerId ${pair.squareCustomerId}`,
    );
  }
}
