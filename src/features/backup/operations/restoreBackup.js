import { replaceBackupRecords } from '../../../database/repositories/backupRepository';
import { getBackupState, recordBackup } from '../../../database/repositories/backupStateRepository';
import { switchPhotoDirectory } from '../../../database/repositories/photoDirectoryRepository';
import { getPhotoDirectoryUri } from '../../photos/operations/photoDirectory';
import { createBackupError } from '../utils/backupErrors';
import { sumPhotoByteSizes } from '../utils/sumPhotoByteSizes';
import { assertFreeSpace, runWithScreenAwake } from './deviceResources';
import { prepareRestore } from './prepareRestore';
import { deleteUnusedPhotoDirectories, runWithStagingDirectory } from './stagingDirectory';
import { getTemporaryPhotoDirectoryUri } from './temporaryFiles';

// Search columns and indexes double the size of the records, and the WAL holds a second copy.
const DATABASE_BYTES_PER_DATA_BYTE = 4;

function getRequiredByteCount({ records, dataByteSize }) {
  return sumPhotoByteSizes(records.photos) + dataByteSize * DATABASE_BYTES_PER_DATA_BYTE;
}

/** The only commit point of a restore: the rows and the photo directory change together. */
function commitRestore({ database }, rows, directoryName, { createdAt }) {
  return database.runTransaction(async transaction => {
    await replaceBackupRecords(transaction, rows);
    await switchPhotoDirectory(transaction, directoryName);
    const { changeCount } = await getBackupState(transaction);
    await recordBackup(transaction, { createdAt, changeCount });
  });
}

async function restoreIntoCurrentDatabase(services, options) {
  // An interrupted restore may still occupy the space that this one needs.
  await deleteUnusedPhotoDirectories(services);
  assertFreeSpace(services, getRequiredByteCount(options.backup));
  const fallbackDirectoryUri = await getPhotoDirectoryUri(services);
  await runWithStagingDirectory(services, async ({ name, uri }) => {
    const rows = await prepareRestore(
      services,
      { directoryUri: uri, fallbackDirectoryUri },
      options,
    );
    await commitRestore(services, rows, name, options.backup);
  });
}

/**
 * The damaged database cannot record a staging directory, and must stay in place while the user
 * can cancel, so the photos wait in the cache. Its own photo directory stays, because the new
 * database has no record of it.
 */
async function restoreIntoNewDatabase(services, options) {
  const { database, files, generateId } = services;
  assertFreeSpace(services, getRequiredByteCount(options.backup));
  const temporaryUri = getTemporaryPhotoDirectoryUri(services);
  files.createDirectory(temporaryUri);
  const rows = await prepareRestore(services, { directoryUri: temporaryUri }, options);
  try {
    await database.renameFiles(`.damaged-${generateId()}`);
    await database.open();
    await runWithStagingDirectory(services, async ({ name, uri }) => {
      for (const { fileName } of rows.photoRows) {
        await files.moveFile(files.joinPath(temporaryUri, fileName), files.joinPath(uri, fileName));
      }
      await commitRestore(services, rows, name, options.backup);
    });
  } catch (error) {
    throw createBackupError('RECOVERY_INCOMPLETE', error.message, error);
  }
}

/**
 * Replaces all data with `options.backup`, from inspectBackup. A rejection leaves the previous
 * data; its code is CANCELLED when the user stopped the restore. The exception is the code
 * RECOVERY_INCOMPLETE: the damaged database is closed and may be renamed, and no new one is filled.
 *
 * @param {object} options
 * @param {(missingPhotoCount: number) => Promise<boolean>} [options.confirmMissingPhotos] Asked
 *   whether to continue without the missing and damaged photos.
 * @param {boolean} [options.isDatabaseDamaged] Keeps the database file under another name and
 *   restores into a new one.
 * @param {AbortSignal} [options.signal] Effective until the stage 'commit'.
 * @param {Function} [options.onProgress] Receives `{ stage, fraction }` for the stages 'photos',
 *   'records' and 'commit'.
 */
export function restoreBackup(services, options) {
  const restore = options.isDatabaseDamaged ? restoreIntoNewDatabase : restoreIntoCurrentDatabase;
  return runWithScreenAwake(services, () => restore(services, options));
}
