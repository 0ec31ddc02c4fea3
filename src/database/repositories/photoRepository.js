import { normalizeSearchText } from '../../utils/text';
import { insertRows } from '../statements';

export const PHOTO_COLUMNS = `id, noteId, position, fileName, width, height, caption, takenAt,
  byteSize, crc32, md5`;

export function buildPhotoRow(photo) {
  return {
    id: photo.id,
    noteId: photo.noteId,
    position: photo.position,
    fileName: photo.fileName,
    width: photo.width,
    height: photo.height,
    caption: photo.caption,
    takenAt: photo.takenAt,
    byteSize: photo.byteSize,
    crc32: photo.crc32,
    md5: photo.md5,
    searchText: normalizeSearchText(photo.caption ?? ''),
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
