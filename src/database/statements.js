import { splitIntoChunks } from '../utils/arrays';

// Table and column names in this module come from repository constants, never from user input.

// Keeps rows × columns below SQLite's limit of 32,766 parameters in one statement.
const ROWS_PER_INSERT = 500;

export const PAGE_SIZE = 30;

/** Returns "?, ?, ?" for `count` 3. */
export function buildPlaceholders(count) {
  return Array(count).fill('?').join(', ');
}

/** Returns the parameters of "LIMIT ? OFFSET ?" for the zero-based `pageIndex`. */
export function getPageParameters(pageIndex) {
  return [PAGE_SIZE, pageIndex * PAGE_SIZE];
}

function toParameter(value) {
  return typeof value === 'boolean' ? Number(value) : (value ?? null);
}

/**
 * Inserts `rows`, objects with identical keys, in multi-row statements. Booleans are stored as 0
 * and 1, and undefined as NULL. `conflictClause` is an optional "ON CONFLICT …".
 */
export async function insertRows(database, table, rows, conflictClause = '') {
  for (const chunk of splitIntoChunks(rows, ROWS_PER_INSERT)) {
    const columns = Object.keys(chunk[0]);
    const tuples = Array(chunk.length).fill(`(${buildPlaceholders(columns.length)})`);
    await database.run(
      `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${tuples.join(', ')} ${conflictClause}`,
      chunk.flatMap(row => columns.map(column => toParameter(row[column]))),
    );
  }
}

/**
 * Inserts each row, or updates the row with the same `keyColumn` except for `immutableColumns`.
 * INSERT OR REPLACE would cascade and delete the child rows.
 */
export async function upsertRows(
  database,
  table,
  rows,
  { keyColumn = 'id', immutableColumns = [] } = {},
) {
  const assignments = Object.keys(rows[0] ?? {})
    .filter(column => column !== keyColumn && !immutableColumns.includes(column))
    .map(column => `${column} = excluded.${column}`);
  const conflictClause = `ON CONFLICT (${keyColumn}) DO UPDATE SET ${assignments.join(', ')}`;
  await insertRows(database, table, rows, conflictClause);
}

/** Sets the columns named by the keys of `changes` on the row with `id`. */
export async function updateRow(database, table, id, changes) {
  const assignments = Object.keys(changes).map(column => `${column} = ?`);
  await database.run(`UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(changes).map(toParameter),
    id,
  ]);
}
