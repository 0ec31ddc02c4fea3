import { deleteNoteRow } from '../../../database/repositories/noteRepository';
import { listNoteFileNames } from '../../../database/repositories/photoRepository';
import { commitAndDeletePhotoFiles } from '../../photos/operations/deletePhotoFiles';

/** Deletes a note with its photos and its draft. */
export function deleteServiceNote(services, noteId) {
  return commitAndDeletePhotoFiles(services, async transaction => {
    const fileNames = await listNoteFileNames(transaction, noteId);
    await deleteNoteRow(transaction, noteId);
    return fileNames;
  });
}
