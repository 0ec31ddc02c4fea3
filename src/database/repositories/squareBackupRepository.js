import { insertRows } from '../statements';
import { clearSquareCache } from './squareConnectionRepository';

/** Returns the Square records of a backup. The link itself is customer.squareCustomerId. */
export async function listSquareBackupRecords(database) {
  return {
    squareSkips: await database.getAll(
      'SELECT squareCustomerId FROM squareSkip ORDER BY squareCustomerId',
    ),
    squareAliases: await database.getAll(
      `SELECT previousSquareCustomerId, squareCustomerId FROM squareAlias
       ORDER BY previousSquareCustomerId`,
    ),
  };
}

/** Replaces the skips and aliases, and clears the cache and lastSyncAt. The connection stays. */
export async function replaceSquareBackupRecords(transaction, { squareSkips, squareAliases }) {
  await transaction.execute('DELETE FROM squareSkip; DELETE FROM squareAlias;');
  await insertRows(
    transaction,
    'squareSkip',
    squareSkips.map(({ squareCustomerId }) => ({ squareCustomerId })),
  );
  await insertRows(
    transaction,
    'squareAlias',
    squareAliases.map(({ previousSquareCustomerId, squareCustomerId }) => ({
      previousSquareCustomerId,
      squareCustomerId,
    })),
  );
  await clearSquareCache(transaction);
}
