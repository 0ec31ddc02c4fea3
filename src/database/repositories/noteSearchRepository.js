const SORT_COLUMNS = 'note.date, note.createdAt, note.id';
const NEWEST_FIRST = 'note.date DESC, note.createdAt DESC, note.id DESC';

/** A cursor is the sort key of a note. These two sort before and after every note. */
export const NEWEST_CURSOR = { date: '~', createdAt: '', id: '' };
const OLDEST_CURSOR = { date: '', createdAt: '', id: '' };

const getCursorParameters = ({ date, createdAt, id }) => [date, createdAt, id];

/** Returns the cursor of the `noteCount`th note after `cursor`, or null when fewer remain. */
export function getChunkEndCursor(database, cursor, noteCount) {
  return database.getFirst(
    `SELECT ${SORT_COLUMNS} FROM serviceNote AS note WHERE (${SORT_COLUMNS}) < (?, ?, ?)
     ORDER BY ${NEWEST_FIRST} LIMIT 1 OFFSET ?`,
    [...getCursorParameters(cursor), noteCount - 1],
  );
}

const TERM_CONDITION = `(
  instr(note.searchText, ?)
  OR instr(note.captionSearchText, ?)
  OR note.serviceTypeId IN (SELECT value FROM json_each(?))
)`;

/**
 * Returns the notes after `startCursor`, up to and including `endCursor`, that match all `terms`.
 * Each term is `{ text, serviceTypeIds }`, the ids being the types whose name contains the text.
 */
export function listMatchingNotes(database, { terms, startCursor, endCursor, limit }) {
  return database.getAll(
    `SELECT ${SORT_COLUMNS}, note.body, customer.firstName, customer.lastName,
       serviceType.name AS serviceName,
       (SELECT group_concat(caption, ' · ') FROM photo WHERE noteId = note.id) AS captions
     FROM serviceNote AS note
     CROSS JOIN customer ON customer.id = note.customerId
     LEFT JOIN serviceType ON serviceType.id = note.serviceTypeId
     WHERE (${SORT_COLUMNS}) < (?, ?, ?) AND (${SORT_COLUMNS}) >= (?, ?, ?)
       AND ${terms.map(() => TERM_CONDITION).join(' AND ')}
     ORDER BY ${NEWEST_FIRST} LIMIT ?`,
    [
      ...getCursorParameters(startCursor),
      ...getCursorParameters(endCursor ?? OLDEST_CURSOR),
      ...terms.flatMap(({ text, serviceTypeIds }) => [text, text, JSON.stringify(serviceTypeIds)]),
      limit,
    ],
  );
}
