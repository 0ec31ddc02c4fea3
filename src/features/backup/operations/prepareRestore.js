import { buildCustomerRow } from '../../../database/repositories/customerRepository';
import { buildNoteRow } from '../../../database/repositories/noteRepository';
import { buildPhotoRow } from '../../../database/repositories/photoRepository';
import { AppError } from '../../../utils/errors';
import { createSubtask, mapWithProgress, throwIfAborted } from '../../../utils/tasks';
import { createStageTask } from '../utils/createStageTask';
import { extractPhotos } from './extractPhotos';

async function buildRows({ regionCode }, { customers, notes, photos, ...otherRecords }, task) {
  const buildRow = customer => buildCustomerRow(customer, regionCode);
  return {
    ...otherRecords,
    customerRows: await mapWithProgress(customers, buildRow, createSubtask(task, 0, 0.6)),
    noteRows: await mapWithProgress(notes, buildNoteRow, createSubtask(task, 0.6, 0.9)),
    photoRows: await mapWithProgress(photos, buildPhotoRow, createSubtask(task, 0.9, 1)),
  };
}

/**
 * Does all of a restore that the user can cancel, without the database: extracts the photos as
 * extractPhotos does with `directoryUris`, and resolves with the argument of replaceBackupRecords.
 */
export async function prepareRestore(services, directoryUris, options) {
  const { backup, confirmMissingPhotos, signal, onProgress } = options;
  const photosTask = createStageTask(options, 'photos', 0, 0.8);
  const photos = await extractPhotos(services, { backup, ...directoryUris }, photosTask);
  const missingPhotoCount = backup.counts.photoCount - photos.length;
  if (missingPhotoCount > 0 && !(await confirmMissingPhotos?.(missingPhotoCount))) {
    const message = `missingPhotoCount ${missingPhotoCount} was not confirmed`;
    throw new AppError(message, { code: 'CANCELLED' });
  }
  const recordsTask = createStageTask(options, 'records', 0.8, 0.9);
  const rows = await buildRows(services, { ...backup.records, photos }, recordsTask);
  throwIfAborted(signal);
  onProgress?.({ stage: 'commit', fraction: 0.9 });
  return rows;
}
