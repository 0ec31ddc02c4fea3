import { CUSTOMER_COLUMNS } from './customerRepository';

export function listCustomersForMatching(database) {
  return database.getAll('SELECT sortName, phone, email, address, notes FROM customer');
}

export function listCustomersForExport(database) {
  return database.getAll(
    `SELECT ${CUSTOMER_COLUMNS}, lastJobDate, nextDueDate FROM customer ORDER BY sortName, id`,
  );
}

export async function listLinkedSquareIds(database) {
  const rows = await database.getAll(
    'SELECT squareCustomerId FROM customer WHERE squareCustomerId IS NOT NULL',
  );
  return rows.map(row => row.squareCustomerId);
}

/**
 * Deletes each of `customers` (`{ id, squareCustomerId }`) that is as it was at `importedAt`: not
 * edited or relinked, with no draft and no note but its unchanged imported one. Returns the count.
 */
export async function deleteUnchangedImportedCustomers(database, { customers, importedAt }) {
  const { changes } = await database.run(
    `DELETE FROM customer WHERE id IN (
       SELECT customer.id FROM json_each(?) AS entry
       JOIN customer ON customer.id = json_extract(entry.value, '$.id')
       WHERE customer.updatedAt = ?
         AND customer.squareCustomerId IS json_extract(entry.value, '$.squareCustomerId')
         AND customer.id NOT IN (SELECT customerId FROM noteDraft)
         AND NOT EXISTS (
           SELECT 1 FROM serviceNote AS note WHERE note.customerId = customer.id AND (
             NOT note.imported OR note.updatedAt != customer.updatedAt OR note.addToCalendar
             OR EXISTS (SELECT 1 FROM photo WHERE photo.noteId = note.id)
           )
         )
     )`,
    [JSON.stringify(customers), importedAt],
  );
  return changes;
}
