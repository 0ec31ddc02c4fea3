import { insertRows, upsertRows } from '../statements';

const NOT_LOOKED_UP = 'squareCustomerId NOT IN (SELECT id FROM squareUnlistedCustomer)';

async function listSquareCustomerIds(database, sql) {
  const rows = await database.getAll(sql);
  return rows.map(row => row.squareCustomerId);
}

/** Returns a Map from each cached profile's id to its updatedAt. */
export async function getSquareCustomerVersions(database) {
  const rows = await database.getAll('SELECT id, updatedAt FROM squareCustomer');
  return new Map(rows.map(row => [row.id, row.updatedAt]));
}

export async function upsertSquareCustomerRows(database, rows) {
  await upsertRows(database, 'squareCustomer', rows);
}

export async function deleteSquareCustomerRows(database, ids) {
  await database.run('DELETE FROM squareCustomer WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}

/** Returns the linked and skipped ids, except those known to be unlisted. */
export function listReferencedSquareIds(database) {
  return listSquareCustomerIds(
    database,
    `SELECT squareCustomerId FROM (
       SELECT squareCustomerId FROM customer WHERE squareCustomerId IS NOT NULL
       UNION SELECT squareCustomerId FROM squareSkip
     ) WHERE ${NOT_LOOKED_UP}`,
  );
}

/** Returns the payments' customer ids that are neither listed, merged nor known to be unlisted. */
export function listUnknownPayerIds(database) {
  return listSquareCustomerIds(
    database,
    `SELECT DISTINCT squareCustomerId FROM squarePayment
     WHERE squareCustomerId IS NOT NULL AND ${NOT_LOOKED_UP}
       AND squareCustomerId NOT IN (SELECT id FROM squareCustomer)
       AND squareCustomerId NOT IN (SELECT previousSquareCustomerId FROM squareAlias)`,
  );
}

export async function insertUnlistedSquareId(database, id) {
  await insertRows(database, 'squareUnlistedCustomer', [{ id }], 'ON CONFLICT DO NOTHING');
}

export async function clearUnlistedSquareIds(database) {
  await database.run('DELETE FROM squareUnlistedCustomer');
}

/** Moves the link, skip and aliases of `previousId` to `currentId`, and records the alias. */
export async function recordSquareMerge(transaction, previousId, currentId) {
  for (const target of ['customer', 'squareAlias', 'OR REPLACE squareSkip']) {
    // OR REPLACE applies when both merged profiles were skipped.
    await transaction.run(`UPDATE ${target} SET squareCustomerId = ? WHERE squareCustomerId = ?`, [
      currentId,
      previousId,
    ]);
  }
  const alias = { previousSquareCustomerId: previousId, squareCustomerId: currentId };
  await upsertRows(transaction, 'squareAlias', [alias], { keyColumn: 'previousSquareCustomerId' });
}
