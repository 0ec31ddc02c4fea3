import { updateRow } from '../statements';

export function getSquareConnection(database) {
  return database.getFirst(
    'SELECT status, merchantId, lastSyncAt, lastCustomerSyncAt, revision FROM squareConnection',
  );
}

export function updateSquareConnection(database, changes) {
  return updateRow(database, 'squareConnection', 1, changes);
}

/** Changes nothing when `revision` is no longer the current one. */
export async function markReconnectRequired(database, revision) {
  await database.run(
    "UPDATE squareConnection SET status = 'reconnectRequired' WHERE revision = ?",
    [revision],
  );
}

/** Stops the writes of any sync that is in progress. */
export async function incrementSquareRevision(database) {
  await database.run('UPDATE squareConnection SET revision = revision + 1');
}

/** Deletes everything that was read from Square. Links, skips and aliases stay. */
export async function clearSquareCache(transaction) {
  await transaction.execute(`
    DELETE FROM squarePayment;
    DELETE FROM squareCustomer;
    DELETE FROM squareUnlistedCustomer;
  `);
  await updateSquareConnection(transaction, { lastSyncAt: null, lastCustomerSyncAt: null });
  await incrementSquareRevision(transaction);
}
