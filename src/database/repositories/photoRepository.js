import { normalizeSearchText } from '../../utils/text';
import { buildPlaceholders, insertRows, updateRow, upsertRows } from '../statements';
import { SELECT_DRAFT_PHOTO_FILES } from './draftRepository';

export const PHOTO_COLUMNS = `id, noteId, position, fileName, width, height, caption, takenAt,
  byteSize, crc32, md5`;

function buildCaptionColumns(caption) {
  return { caption, searchText: normalizeSearchText(caption ?? '') };
}

export function buildPhotoRow(photo) {
  return {
    id: photo.id,
    noteId: photo.noteId,
    position: photo.position,
    fileName: photo.fileName,
    width: photo.width,
    height: photo.height,
    takenAt: photo.takenAt,
    byteSize: photo.byteSize,
    crc32: photo.crc32,
    md5: photo.md5,
    ...buildCaptionColumns(photo.caption),
  };
}

/** `rows` come from buildPhotoRow. */
export async function insertPhotoRows(database, rows) {
  await insertRows(database, 'photo', rows);
}

export function listNotePhotos(database, noteId) {
  return database.getAll(`SELECT ${PHOTO_COLUMNS} FROM photo WHERE noteId = ? ORDER BY position`, [
    noteId,
  ]);
}

/** Makes `photos` the note's photos, in array order. */
export async function replaceNotePhotos(database, noteId, photos) {
  await database.run(
    `DELETE FROM photo WHERE noteId = ? AND id NOT IN (${buildPlaceholders(photos.length)})`,
    [noteId, ...photos.map(photo => photo.id)],
  );
  const rows = photos.map((photo, position) => buildPhotoRow({ ...photo, noteId, position }));
  await upsertRows(database, 'photo', rows);
}

export async function updatePhotoCaption(database, id, caption) {
  await updateRow(database, 'photo', id, buildCaptionColumns(caption));
}

export async function deletePhotoRow(database, id) {
  await database.run('DELETE FROM photo WHERE id = ?', [id]);
}

async function listFileNames(database, sql, parameters) {
  const rows = await database.getAll(sql, parameters);
  return rows.map(row => row.fileName);
}

/** Returns the names of the photo files of one note and its draft. */
export function listNoteFileNames(database, noteId) {
  return listFileNames(
    database,
    `SELECT fileName FROM photo WHERE noteId = ?
     UNION SELECT fileName FROM (${SELECT_DRAFT_PHOTO_FILES}) WHERE noteId = ?`,
    [noteId, noteId],
  );
}

/** Returns the names of the photo files of one customer's notes and drafts. */
export function listCustomerFileNames(database, customerId) {
  return listFileNames(
    database,
    `SELECT fileName FROM photo WHERE noteId IN (SELECT id FROM serviceNote WHERE customerId = ?)
     UNION SELECT fileName FROM (${SELECT_DRAFT_PHOTO_FILES}) WHERE customerId = ?`,
    [customerId, customerId],
  );
}

/** Returns those of `fileNames` that no photo row and no draft names. */
export function listUnreferencedFileNames(database, fileNames) {
  return listFileNames(
    database,
    `SELECT candidate.value AS fileName FROM json_each(?) AS candidate
     WHERE candidate.value NOT IN (SELECT fileName FROM photo)
       AND candidate.value NOT IN (SELECT fileName FROM (${SELECT_DRAFT_PHOTO_FILES}))`,
    [JSON.stringify(fileNames)],
  );
}
