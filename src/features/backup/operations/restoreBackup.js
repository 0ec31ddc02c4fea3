import { replaceBackupRecords } from '../../../database/repositories/backupRepository';
import { getBackupState, recordBackup } from '../../../database/repositories/backupStateRepository';
import { buildCustomerRow } from '../../../database/repositories/customerRepository';
import { buildNoteRow } from '../../../database/repositories/noteRepository';
import { switchPhotoDirectory } from '../../../database/repositories/photoDirectoryRepository';
import { buildPhotoRow } from '../../../database/repositories/photoRepository';
import { AppError } from '../../../utils/errors';
import { mapWithProgress, throwIfAborted } from '../utils/mapWithProgress';
import { sumPhotoByteSizes } from '../utils/sumPhotoByteSizes';
import { assertFreeSpace, runWithScreenAwake } from './deviceResources';
import { extractPhotos } from './extractPhotos';
import { deleteUnusedPhotoDirectories, runWithStagingDirectory } from './stagingDirectory';

// Search columns and indexes double the size of the records, and the WAL holds a second copy.
const DATABASE_BYTES_PER_DATA_BYTE = 4;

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

/** The only commit point of a restore: the rows and the photo directory change together. */
function commitRestore({ database }, { rows, directoryName, createdAt }) {
  return database.runTransaction(async transaction => {
    await replaceBackupRecords(transaction, rows);
    await switchPhotoDirectory(transaction, directoryName);
    const { changeCount } = await getBackupState(transaction);
    await recordBackup(transaction, { createdAt, changeCount });
  });
}

async function replaceData(services, directory, { backup, confirmMissingPhotos, ...options }) {
  const photos = await extractPhotos(services, { ...options, backup, directoryUri: directory.uri });
  const missingPhotoCount = backup.counts.photoCount - photos.length;
  if (missingPhotoCount > 0 && !(await confirmMissingPhotos?.(missingPhotoCount))) {
    throw new AppError(`missingPhotoCount ${missingPhotoCount} was not confirmed`, {
      code: 'CANCELLED',
    });
  }
  const rows = await buildRows(services, { ...backup.records, photos }, options);
  throwIfAborted(options.signal);
  options.onProgress?.({ stage: 'commit' });
  await commitRestore(services, {
    rows,
    directoryName: directory.name,
    createdAt: backup.createdAt,
  });
  return { missingPhotoCount };
}

/**
 * Replaces all data with `backup`, from inspectBackup, and resolves with `{ missingPhotoCount }`.
 * A rejection leaves the previous data; its code is CANCELLED when the user stopped the restore.
 *
 * @param {object} options
 * @param {(missingPhotoCount: number) => Promise<boolean>} [options.confirmMissingPhotos] Asked
 *   whether to continue without the missing and damaged photos.
 * @param {boolean} [options.isDatabaseDamaged] The database cannot be opened. Its file is renamed,
 *   and its photo directory stays because the new database has no record of it.
 * @param {AbortSignal} [options.signal] Effective until the stage 'commit'.
 * @param {Function} [options.onProgress] Receives the stages 'photos', 'customers', 'notes',
 *   'photoRows' and 'commit'.
 */
export function restoreBackup(services, { isDatabaseDamaged = false, ...options }) {
  const { database, generateId } = services;
  const { records, dataByteSize } = options.backup;
  return runWithScreenAwake(services, async () => {
    if (!isDatabaseDamaged) {
      // An interrupted restore may still occupy the space that this one needs.
      await deleteUnusedPhotoDirectories(services);
    }
    const databaseByteSize = dataByteSize * DATABASE_BYTES_PER_DATA_BYTE;
    assertFreeSpace(services, sumPhotoByteSizes(records.photos) + databaseByteSize);
    if (isDatabaseDamaged) {
      await database.renameFiles(`.damaged-${generateId()}`);
      await database.open();
    }
    return runWithStagingDirectory(services, directory =>
      replaceData(services, directory, options),
    );
  });
}
