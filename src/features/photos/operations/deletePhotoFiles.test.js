import { createDraftPhoto, listPhotoFileNames } from '../../../../tests/support/photoFiles';
import {
  buildCustomer,
  buildNote,
  createPhoto,
  insertRecords,
} from '../../../../tests/support/records';
import { createTestServices } from '../../../../tests/support/testServices';
import { deleteOrphanPhotoFiles } from './deletePhotoFiles';

const MINUTE_MS = 60_000;
const customer = buildCustomer();
const note = buildNote(customer);

test('deletes old files that no photo row and no draft names', async () => {
  const services = await createTestServices();
  const photo = await createPhoto(services, note);
  await insertRecords(services, { customers: [customer], notes: [note], photos: [photo] });
  const draftPhoto = await createDraftPhoto(services, customer);
  await Promise.all(Array.from({ length: 1200 }, () => createPhoto(services, note)));

  await deleteOrphanPhotoFiles(services, Date.now() + MINUTE_MS);

  expect(await listPhotoFileNames(services)).toEqual([photo.fileName, draftPhoto.fileName].sort());
});

test('a file that cannot be deleted does not keep the others', async () => {
  const services = await createTestServices();
  await Promise.all([createPhoto(services, note), createPhoto(services, note)]);
  jest.spyOn(services.files, 'deleteFile').mockImplementationOnce(() => {
    throw new Error('EPERM');
  });

  await deleteOrphanPhotoFiles(services, Date.now() + MINUTE_MS);

  expect(await listPhotoFileNames(services)).toHaveLength(1);
});

test('keeps an unreferenced file written since the launch', async () => {
  const services = await createTestServices();
  const photo = await createPhoto(services, note);

  await deleteOrphanPhotoFiles(services, Date.now() - MINUTE_MS);

  expect(await listPhotoFileNames(services)).toEqual([photo.fileName]);
});

test('keeps the files of another photo directory', async () => {
  const services = await createTestServices();
  const { files } = services;
  const directoryUri = files.joinPath(files.documentDirectoryUri, 'photos-other');
  files.createDirectory(directoryUri);
  files.writeFile(files.joinPath(directoryUri, 'a.jpg'), 'content');

  await deleteOrphanPhotoFiles(services, Date.now() + MINUTE_MS);

  expect(await files.listNames(directoryUri)).toEqual(['a.jpg']);
});

test('deletes nothing when the references cannot be read', async () => {
  const services = await createTestServices();
  const photo = await createPhoto(services, note);
  await services.database.execute('DROP TABLE noteDraft');

  await deleteOrphanPhotoFiles(services, Date.now() + MINUTE_MS);

  expect(await listPhotoFileNames(services)).toEqual([photo.fileName]);
});
