import { getPageParameters } from '../statements';

/** `source` is dueEntry or a subquery with its columns. */
function selectDueEntries(source) {
  return `
    SELECT entry.noteId, entry.customerId, entry.dueDate, serviceNote.date AS noteDate,
      serviceNote.serviceTypeId, serviceType.name AS serviceName,
      customer.firstName, customer.lastName, customer.phone
    FROM ${source} AS entry
    JOIN serviceNote ON serviceNote.id = entry.noteId
    JOIN customer ON customer.id = entry.customerId
    LEFT JOIN serviceType ON serviceType.id = serviceNote.serviceTypeId`;
}

/** Returns one page of the entries due from `firstDate` to `lastDate`, both included. */
export function listDueEntryPage(database, { firstDate, lastDate }, pageIndex) {
  // Paging in the subquery keeps the rows that OFFSET skips out of the joins.
  const page = `(
    SELECT * FROM dueEntry WHERE noteId IN (
      SELECT noteId FROM dueEntry WHERE dueDate BETWEEN ? AND ?
      ORDER BY dueDate, noteId LIMIT ? OFFSET ?
    )
  )`;
  return database.getAll(`${selectDueEntries(page)} ORDER BY entry.dueDate, entry.noteId`, [
    firstDate,
    lastDate,
    ...getPageParameters(pageIndex),
  ]);
}

export function listCustomerDueEntries(database, customerId) {
  return database.getAll(
    `${selectDueEntries('dueEntry')} WHERE entry.customerId = ?
     ORDER BY entry.dueDate, entry.noteId`,
    [customerId],
  );
}

export async function countDueEntries(database, { firstDate, lastDate }) {
  const row = await database.getFirst(
    'SELECT count(*) AS entryCount FROM dueEntry WHERE dueDate BETWEEN ? AND ?',
    [firstDate, lastDate],
  );
  return row.entryCount;
}

/** Returns the number of entries in the date range, keyed by month (YYYY-MM). */
export async function countDueEntriesByMonth(database, { firstDate, lastDate }) {
  // Grouping by day follows the index, which leaves few rows to sort by month.
  const rows = await database.getAll(
    `SELECT substr(dueDate, 1, 7) AS month, sum(entryCount) AS entryCount FROM (
       SELECT dueDate, count(*) AS entryCount FROM dueEntry
       WHERE dueDate BETWEEN ? AND ? GROUP BY dueDate
     ) GROUP BY month`,
    [firstDate, lastDate],
  );
  return Object.fromEntries(rows.map(row => [row.month, row.entryCount]));
}
