import { getCustomer } from '../../../database/repositories/customerRepository';
import { getNote } from '../../../database/repositories/noteRepository';
import { listNotePhotos } from '../../../database/repositories/photoRepository';
import { getProfile } from '../../../database/repositories/profileRepository';
import { listServiceTypes } from '../../../database/repositories/serviceTypeRepository';
import { getCustomerName } from '../../../utils/customerName';
import { formatIsoDate } from '../../../utils/dates';
import { AppError, isDiskFullError } from '../../../utils/errors';
import { getPhotoDirectoryUri } from '../../photos/operations/photoDirectory';

// About 280 dpi at the printed size. Every photo is in memory at once as base64, and the PDF has to
// fit in an email.
const PHOTO_COMPRESSION = { maxLongEdge: 1000, quality: 0.6 };

/** Resolves with null when the file at `photoUri` is missing or cannot be decoded. */
async function readScaledPhoto({ files, imageCompressor }, photoUri) {
  try {
    const { uri } = await imageCompressor.compressImage(photoUri, PHOTO_COMPRESSION);
    const base64 = await files.readBase64(uri);
    files.deleteFile(uri);
    return base64;
  } catch (error) {
    if (isDiskFullError(error)) {
      throw error;
    }
    return null;
  }
}

async function loadPhotos(services, noteId) {
  const directoryUri = await getPhotoDirectoryUri(services);
  const records = await listNotePhotos(services.database, noteId);
  const photos = [];
  // Sequential, so that one bitmap is decoded at a time.
  for (const { fileName, caption, takenAt } of records) {
    const base64 = await readScaledPhoto(services, services.files.joinPath(directoryUri, fileName));
    if (base64) {
      photos.push({ base64, caption, date: formatIsoDate(new Date(takenAt)) });
    }
  }
  return { photos, omittedPhotoCount: records.length - photos.length };
}

/** Returns only what the customer may see, which excludes the notes on the customer's card. */
export async function loadReport(services, noteId) {
  const { database } = services;
  const note = await getNote(database, noteId);
  if (!note) {
    throw new AppError(`No service note has noteId ${noteId}`, {
      code: 'NOTE_NOT_FOUND',
      userMessage: 'This service note has been deleted.',
    });
  }
  const customer = await getCustomer(database, note.customerId);
  const { businessName, businessPhone } = await getProfile(database);
  const serviceTypes = await listServiceTypes(database);
  return {
    businessName,
    businessPhone,
    customerName: getCustomerName(customer),
    address: customer.address,
    date: note.date,
    serviceName: serviceTypes.find(({ id }) => id === note.serviceTypeId)?.name ?? null,
    completedItems: note.checklist.filter(({ done }) => done).map(({ label }) => label),
    body: note.body,
    nextDueDate: note.nextDueDate,
    ...(await loadPhotos(services, noteId)),
  };
}
