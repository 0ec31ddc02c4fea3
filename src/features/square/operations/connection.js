import {
  clearSquareCache,
  getSquareConnection,
  incrementSquareRevision,
  updateSquareConnection,
} from '../../../database/repositories/squareConnectionRepository';
import { getSquareClient } from '../client/squareClient';
import { createSquareError } from '../client/squareErrors';

/** `status` is 'notSetUp', 'disconnected', 'connected' or 'reconnectRequired'. */
export async function getConnection({ database, square }) {
  const connection = await getSquareConnection(database);
  return square ? connection : { ...connection, status: 'notSetUp' };
}

/** Signs in through the browser. Resolves with 'granted', 'cancelled' or 'denied'. */
export async function connectSquare(services) {
  const { outcome, ...authorization } = await services.square.authorize();
  if (outcome === 'failed') {
    throw createSquareError('SQUARE_SIGN_IN_FAILED', 'authorize() returned outcome "failed"');
  }
  if (outcome === 'granted') {
    const merchantId = await getSquareClient(services).exchangeCode(authorization);
    await services.database.runTransaction(async transaction => {
      const previous = await getSquareConnection(transaction);
      if (previous.merchantId !== merchantId) {
        await clearSquareCache(transaction);
      }
      await incrementSquareRevision(transaction);
      await updateSquareConnection(transaction, { status: 'connected', merchantId });
    });
  }
  return outcome;
}

/** Deletes the tokens and everything read from Square. Customers, links and skips stay. */
export async function disconnectSquare(services) {
  await getSquareClient(services).deleteTokens();
  await services.database.runTransaction(async transaction => {
    await clearSquareCache(transaction);
    await updateSquareConnection(transaction, { status: 'disconnected', merchantId: null });
  });
}

/** The iOS keychain survives an uninstall, so a new database can meet an earlier install's tokens. */
export async function discardOrphanTokens(services) {
  const { status } = await getSquareConnection(services.database);
  if (status === 'disconnected') {
    await getSquareClient(services).deleteTokens();
  }
}
