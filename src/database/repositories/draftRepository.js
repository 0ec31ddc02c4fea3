import { upsertRows } from '../statements';

/** Selects `noteId`, `customerId` and `fileName` of each photo file that a draft has added. */
export const SELECT_DRAFT_PHOTO_FILES = `
  SELECT noteId, customerId, json_extract(addedPhoto.value, '$.fileName') AS fileName
  FROM noteDraft, json_each(noteDraft.content, '$.photoChanges.added') AS addedPhoto`;

function parseDraftRow({ content, savedNoteId, ...row }) {
  return { ...row, ...JSON.parse(content), isNewNote: savedNoteId === null };
}

export async function upsertDraft(database, draft) {
  const { noteId, customerId, isNewNote, fields, photoChanges, updatedAt } = draft;
  const row = {
    noteId,
    customerId,
    savedNoteId: isNewNote ? null : noteId,
    content: JSON.stringify({ fields, photoChanges }),
    updatedAt,
  };
  await upsertRows(database, 'noteDraft', [row], { keyColumn: 'noteId' });
}

export async function getDraft(database, noteId) {
  const row = await database.getFirst('SELECT * FROM noteDraft WHERE noteId = ?', [noteId]);
  return row && parseDraftRow(row);
}

/** Returns every draft without its content, last edited first, with its customer's name. */
export async function listDraftSummaries(database) {
  const rows = await database.getAll(
    `SELECT noteId, customerId, savedNoteId IS NULL AS isNewNote, noteDraft.updatedAt,
       firstName, lastName
     FROM noteDraft CROSS JOIN customer ON customer.id = noteDraft.customerId
     ORDER BY noteDraft.updatedAt DESC, noteId`,
  );
  return rows.map(row => ({ ...row, isNewNote: Boolean(row.isNewNote) }));
}

export async function deleteDraftRow(database, noteId) {
  await database.run('DELETE FROM noteDraft WHERE noteId = ?', [noteId]);
}
