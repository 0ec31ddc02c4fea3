import { buildCustomerRow } from '../../../database/repositories/customerRepository';
import { buildNoteRow } from '../../../database/repositories/noteRepository';
import { buildPhotoRow } from '../../../database/repositories/photoRepository';
import { AppError } from '../../../utils/errors';
import { mapWithProgress, throwIfAborted } from '../utils/mapWithProgress';
import { extractPhotos } from './extractPhotos';

async function buildRows({ regionCode }, { customers, notes, photos, ...otherRecords }, options) {
  const mapRecords = (stage, records, buildRow) =>
    mapWithProgress(records, record => buildRow(record, regionCode), { ...options, stage });
  return {
    ...otherRecords,
    customerRows: await mapRecords('customers', customers, buildCustomerRow),
    noteRows: await mapRecords('notes', notes, buildNoteRow),
    photoRows: await mapRecords('photoRows', photos, buildPhotoRow),
  };
}

/**
 * Does all of a restore that the user can cancel, without the database: extracts the photos into
 * `directoryUri`, and resolves with the argument of replaceBackupRecords.
 */
export async function prepareRestore(services, directoryUri, options) {
  const { backup, confirmMissingPhotos, signal, onProgress } = options;
  const photos = await extractPhotos(services, { backup, directoryUri, signal, onProgress });
  const missingPhotoCount = backup.counts.photoCount - photos.length;
  if (missingPhotoCount > 0 && !(await confirmMissingPhotos?.(missingPhotoCount))) {
    const message = `missingPhotoCount ${missingPhotoCount} was not confirmed`;
    throw new AppError(message, { code: 'CANCELLED' });
  }
  const rows = await buildRows(services, { ...backup.records, photos }, { signal, onProgress });
  throwIfAborted(signal);
  onProgress?.({ stage: 'commit' });
  return rows;
}
