import { normalizeSearchText } from '../../utils/text';
import { getPageParameters, insertRows, updateRow, upsertRows } from '../statements';

const NEWEST_FIRST = 'ORDER BY date DESC, createdAt DESC, serviceNote.id DESC';
const EXCERPT_LENGTH = 200;

export const NOTE_COLUMNS = `id, customerId, serviceTypeId, date, body, checklist, nextDueDate,
  addToCalendar, calendarEventId, calendarSync, imported, createdAt, updatedAt`;

/** Converts a row of NOTE_COLUMNS to a note. */
export function parseNoteRow(row) {
  return {
    ...row,
    checklist: JSON.parse(row.checklist),
    addToCalendar: Boolean(row.addToCalendar),
    imported: Boolean(row.imported),
  };
}

/** Leaves out calendarEventId and calendarSync, which only the calendar sync writes. */
export function buildNoteRow(note) {
  return {
    id: note.id,
    customerId: note.customerId,
    serviceTypeId: note.serviceTypeId,
    date: note.date,
    body: note.body,
    checklist: JSON.stringify(note.checklist),
    nextDueDate: note.nextDueDate,
    addToCalendar: note.addToCalendar,
    imported: note.imported,
    createdAt: note.createdAt,
    updatedAt: note.updatedAt,
    searchText: normalizeSearchText(note.body),
  };
}

/** `rows` come from buildNoteRow. */
export async function insertNoteRows(database, rows) {
  await insertRows(database, 'serviceNote', rows);
}

export async function upsertNote(database, note) {
  await upsertRows(database, 'serviceNote', [buildNoteRow(note)], {
    immutableColumns: ['customerId', 'imported', 'createdAt'],
  });
}

export async function updateNoteDueDate(database, id, { nextDueDate, updatedAt }) {
  await updateRow(database, 'serviceNote', id, { nextDueDate, updatedAt });
}

export async function getNote(database, id) {
  const row = await database.getFirst(`SELECT ${NOTE_COLUMNS} FROM serviceNote WHERE id = ?`, [id]);
  return row && parseNoteRow(row);
}

/** Returns one page of a customer's notes, newest first, with what a history row shows. */
export async function listHistoryPage(database, customerId, pageIndex) {
  const rows = await database.getAll(
    `SELECT id, date, imported, checklist, substr(body, 1, ${EXCERPT_LENGTH}) AS excerpt,
       (SELECT name FROM serviceType WHERE id = serviceNote.serviceTypeId) AS serviceName,
       (SELECT count(*) FROM photo WHERE noteId = serviceNote.id) AS photoCount,
       (SELECT fileName FROM photo WHERE noteId = serviceNote.id ORDER BY position LIMIT 1)
         AS thumbnailFileName
     FROM serviceNote WHERE customerId = ? ${NEWEST_FIRST} LIMIT ? OFFSET ?`,
    [customerId, ...getPageParameters(pageIndex)],
  );
  return rows.map(row => ({
    ...row,
    checklist: JSON.parse(row.checklist),
    imported: Boolean(row.imported),
  }));
}

/** Returns the id of the unarchived service type that the customer had last, or null. */
export async function getLastServiceTypeId(database, customerId) {
  const row = await database.getFirst(
    `SELECT serviceTypeId FROM serviceNote
     CROSS JOIN serviceType ON serviceType.id = serviceNote.serviceTypeId
     WHERE customerId = ? AND NOT archived ${NEWEST_FIRST} LIMIT 1`,
    [customerId],
  );
  return row?.serviceTypeId ?? null;
}

/** Returns `{ noteCount, photoCount, firstNoteDate }` for one customer. */
export function getHistorySummary(database, customerId) {
  return database.getFirst(
    `SELECT count(*) AS noteCount, min(date) AS firstNoteDate,
       coalesce(sum((SELECT count(*) FROM photo WHERE noteId = serviceNote.id)), 0) AS photoCount
     FROM serviceNote WHERE customerId = ?`,
    [customerId],
  );
}

/** Cascades to the note's photo rows and draft. */
export async function deleteNoteRow(database, id) {
  await database.run('DELETE FROM serviceNote WHERE id = ?', [id]);
}
