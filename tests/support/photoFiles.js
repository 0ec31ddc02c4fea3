import { openDraft, saveDraft } from '../../src/features/notes/operations/drafts';
import { getPhotoDirectoryUri } from '../../src/features/photos/operations/photoDirectory';
import { createPhoto } from './records';

/** Returns the sorted names of the files in the current photo directory. */
export async function listPhotoFileNames(services) {
  return (await services.files.listNames(await getPhotoDirectoryUri(services))).sort();
}

/** Stores the draft of a new note for `customer` with one added photo, and returns that photo. */
export async function createDraftPhoto(services, customer) {
  const noteId = services.generateId();
  const draft = await openDraft(services, { noteId, customerId: customer.id });
  const photo = await createPhoto(services, { id: noteId });
  await saveDraft(services, { ...draft, photoChanges: { ...draft.photoChanges, added: [photo] } });
  return photo;
}
