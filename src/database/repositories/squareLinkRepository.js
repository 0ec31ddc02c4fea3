import { insertRows, updateRow } from '../statements';

/** Returns false, and changes nothing, when the customer is missing or either side is linked. */
export async function setSquareLink(database, { customerId, squareCustomerId }) {
  const { changes } = await database.run(
    `UPDATE customer SET squareCustomerId = ?
     WHERE id = ? AND squareCustomerId IS NULL
       AND NOT EXISTS (SELECT 1 FROM customer WHERE squareCustomerId = ?)`,
    [squareCustomerId, customerId, squareCustomerId],
  );
  return changes === 1;
}

export async function clearSquareLink(database, customerId) {
  await updateRow(database, 'customer', customerId, { squareCustomerId: null });
}

export async function insertSquareSkip(database, squareCustomerId) {
  await insertRows(database, 'squareSkip', [{ squareCustomerId }], 'ON CONFLICT DO NOTHING');
}

export async function deleteSquareSkip(database, squareCustomerId) {
  await database.run('DELETE FROM squareSkip WHERE squareCustomerId = ?', [squareCustomerId]);
}
