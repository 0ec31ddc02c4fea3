import {
  buildCustomer,
  buildNote,
  createPhoto,
  insertRecords,
} from '../../../../tests/support/records';
import { listPhotoFileNames } from '../../../../tests/support/photoFiles';
import { createTestServices } from '../../../../tests/support/testServices';
import { getDraft } from '../../../database/repositories/draftRepository';
import { getNote } from '../../../database/repositories/noteRepository';
import { listNotePhotos } from '../../../database/repositories/photoRepository';
import { deletePhoto } from '../../photos/operations/deletePhoto';
import { NO_PHOTO_CHANGES } from '../utils/photoChanges';
import { deleteServiceNote } from './deleteServiceNote';
import { discardDraft, openDraft, saveDraft } from './drafts';
import { saveServiceNote } from './saveServiceNote';

const customer = buildCustomer();
const note = buildNote(customer, { body: 'Cabled the line' });
let services;
let savedPhoto;

beforeEach(async () => {
  services = await createTestServices();
  savedPhoto = await createPhoto(services, note);
  await insertRecords(services, { customers: [customer], notes: [note], photos: [savedPhoto] });
});

const buildChanges = changes => ({ ...NO_PHOTO_CHANGES, ...changes });

async function listPhotoIds() {
  return (await listNotePhotos(services.database, note.id)).map(photo => photo.id);
}

async function saveDraftWithPhoto() {
  const draft = await openDraft(services, { noteId: note.id, customerId: customer.id });
  const photoChanges = buildChanges({ added: [await createPhoto(services, note)] });
  await saveDraft(services, { ...draft, fields: { body: 'Edited' }, photoChanges });
  return photoChanges;
}

describe('saveServiceNote', () => {
  test('keeps the photos and createdAt of an edited note', async () => {
    await saveServiceNote(services, { ...note, createdAt: '2030-01-01', body: ' Edited\n' });

    expect(await getNote(services.database, note.id)).toMatchObject({
      body: 'Edited',
      createdAt: note.createdAt,
    });
    expect(await listPhotoIds()).toEqual([savedPhoto.id]);
  });

  test('adds a photo once when called twice', async () => {
    const addedPhoto = await createPhoto(services, note);
    const edit = { ...note, photoChanges: buildChanges({ added: [addedPhoto] }) };

    await Promise.all([saveServiceNote(services, edit), saveServiceNote(services, edit)]);

    expect(await listPhotoIds()).toEqual([savedPhoto.id, addedPhoto.id]);
  });

  test('deletes the rows and files of removed photos', async () => {
    const addedPhoto = await createPhoto(services, note);
    const removedIds = [savedPhoto.id, addedPhoto.id];

    await saveServiceNote(services, {
      ...note,
      photoChanges: buildChanges({ added: [addedPhoto], removedIds }),
    });

    expect(await listPhotoIds()).toEqual([]);
    expect(await listPhotoFileNames(services)).toEqual([]);
  });

  test('does not restore a photo that was deleted after the draft captioned it', async () => {
    const photoChanges = buildChanges({ captionsById: { [savedPhoto.id]: 'Before' } });
    await deletePhoto(services, savedPhoto);

    await saveServiceNote(services, { ...note, photoChanges });

    expect(await listPhotoIds()).toEqual([]);
  });

  test('deletes the draft', async () => {
    const photoChanges = await saveDraftWithPhoto();

    await saveServiceNote(services, { ...note, photoChanges });

    expect(await getDraft(services.database, note.id)).toBeNull();
  });

  test('keeps the note, draft and files when the transaction fails', async () => {
    const photoChanges = { ...(await saveDraftWithPhoto()), removedIds: [savedPhoto.id] };
    await services.database.execute(`CREATE TRIGGER failDelete BEFORE DELETE ON noteDraft
      BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`);

    await expect(
      saveServiceNote(services, { ...note, body: 'Edited', photoChanges }),
    ).rejects.toMatchObject({ message: 'database or disk is full' });

    expect(await getNote(services.database, note.id)).toMatchObject({ body: note.body });
    expect(await getDraft(services.database, note.id)).toMatchObject({
      fields: { body: 'Edited' },
    });
    expect(await listPhotoIds()).toEqual([savedPhoto.id]);
    expect(await listPhotoFileNames(services)).toHaveLength(2);
  });

  test('rejects a 21st photo', async () => {
    const added = await Promise.all(Array.from({ length: 20 }, () => createPhoto(services, note)));

    await expect(
      saveServiceNote(services, { ...note, photoChanges: buildChanges({ added }) }),
    ).rejects.toMatchObject({ userMessage: 'A note can hold up to 20 photos.' });
  });

  test.each([
    [{ nextDueDate: '2026-12-31' }, 'The next due date can’t be before the job date.'],
    [{ date: '2027-02-29' }, 'Choose the date of the job.'],
    [{ body: 'x'.repeat(20_001) }, 'Keep the job details to 20,000 characters or fewer.'],
  ])('rejects invalid fields, case %#', async (fields, userMessage) => {
    await expect(saveServiceNote(services, { ...note, ...fields })).rejects.toMatchObject({
      userMessage,
    });
  });
});

test('deleteServiceNote deletes the files of the note and of its draft', async () => {
  await saveDraftWithPhoto();

  await deleteServiceNote(services, note.id);

  expect(await getNote(services.database, note.id)).toBeNull();
  expect(await getDraft(services.database, note.id)).toBeNull();
  expect(await listPhotoFileNames(services)).toEqual([]);
});

test('discardDraft deletes the files of the draft and leaves the saved note', async () => {
  await saveDraftWithPhoto();

  await discardDraft(services, note.id);

  expect(await getDraft(services.database, note.id)).toBeNull();
  expect(await getNote(services.database, note.id)).toMatchObject({ body: note.body });
  expect(await listPhotoFileNames(services)).toEqual([savedPhoto.fileName]);
});
