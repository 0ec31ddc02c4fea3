import { deleteDraftRow } from '../../../database/repositories/draftRepository';
import { upsertNote } from '../../../database/repositories/noteRepository';
import { listNotePhotos, replaceNotePhotos } from '../../../database/repositories/photoRepository';
import { AppError } from '../../../utils/errors';
import { MAX_PHOTOS_PER_NOTE } from '../../../utils/limits';
import { commitAndDeletePhotoFiles } from '../../photos/operations/deletePhotoFiles';
import { PHOTO_LIMIT_MESSAGE } from '../../photos/utils/photoLimit';
import { getNoteErrors } from '../utils/noteSchema';
import { applyPhotoChanges, NO_PHOTO_CHANGES } from '../utils/photoChanges';

function assertValidFields(note) {
  const [firstError] = Object.entries(getNoteErrors(note));
  if (firstError) {
    const [fieldName, userMessage] = firstError;
    throw new AppError(`Field ${fieldName} of note ${note.id} is invalid`, {
      code: 'INVALID_NOTE',
      userMessage,
    });
  }
}

function assertPhotoCount(photoCount) {
  if (photoCount > MAX_PHOTOS_PER_NOTE) {
    throw new AppError(
      `photoCount ${photoCount} exceeds MAX_PHOTOS_PER_NOTE ${MAX_PHOTOS_PER_NOTE}`,
      { code: 'TOO_MANY_PHOTOS', userMessage: PHOTO_LIMIT_MESSAGE },
    );
  }
}

/**
 * Inserts or updates a note and its photo rows, and deletes its draft, in one transaction. `note`
 * holds id, customerId, serviceTypeId, date, body, checklist, nextDueDate, addToCalendar and an
 * optional `photoChanges`; see PhotoChanges.
 */
export async function saveServiceNote(services, { photoChanges = NO_PHOTO_CHANGES, ...note }) {
  assertValidFields(note);
  const now = services.clock.getNow().toISOString();
  const record = { imported: false, createdAt: now, ...note, updatedAt: now };

  await commitAndDeletePhotoFiles(services, async transaction => {
    const savedPhotos = await listNotePhotos(transaction, note.id);
    const photos = applyPhotoChanges(savedPhotos, photoChanges);
    assertPhotoCount(photos.length);
    await upsertNote(transaction, { ...record, body: note.body.trim() });
    await replaceNotePhotos(transaction, note.id, photos);
    await deleteDraftRow(transaction, note.id);
    return [...savedPhotos, ...photoChanges.added]
      .filter(photo => photoChanges.removedIds.includes(photo.id))
      .map(photo => photo.fileName);
  });
}
