import { createDraftPhoto, listPhotoFileNames } from '../../../../tests/support/photoFiles';
import {
  buildCustomer,
  buildNote,
  createPhoto,
  insertRecords,
} from '../../../../tests/support/records';
import { createTestServices } from '../../../../tests/support/testServices';
import { getCustomer } from '../../../database/repositories/customerRepository';
import { deleteCustomer } from './deleteCustomer';

async function insertCustomerWithPhotos(services) {
  const customer = buildCustomer();
  const note = buildNote(customer);
  const photo = await createPhoto(services, note);
  await insertRecords(services, { customers: [customer], notes: [note], photos: [photo] });
  const draftPhoto = await createDraftPhoto(services, customer);
  return { id: customer.id, fileNames: [photo.fileName, draftPhoto.fileName].sort() };
}

test('deletes the photo files of the customer’s notes and drafts, and no others', async () => {
  const services = await createTestServices();
  const deletedCustomer = await insertCustomerWithPhotos(services);
  const otherCustomer = await insertCustomerWithPhotos(services);

  await deleteCustomer(services, deletedCustomer.id);

  expect(await listPhotoFileNames(services)).toEqual(otherCustomer.fileNames);
});

test('keeps the photo files when the transaction fails', async () => {
  const services = await createTestServices();
  const { id, fileNames } = await insertCustomerWithPhotos(services);
  await services.database.execute(`CREATE TRIGGER failDelete AFTER DELETE ON customer
    BEGIN SELECT RAISE(ABORT, 'disk I/O error'); END`);

  await expect(deleteCustomer(services, id)).rejects.toMatchObject({ message: 'disk I/O error' });

  expect(await listPhotoFileNames(services)).toEqual(fileNames);
});

test('succeeds when a photo file cannot be deleted', async () => {
  const services = await createTestServices();
  const { id } = await insertCustomerWithPhotos(services);
  services.files.deleteFile = () => {
    throw new Error('EBUSY');
  };

  await deleteCustomer(services, id);

  expect(await getCustomer(services.database, id)).toBeNull();
});
