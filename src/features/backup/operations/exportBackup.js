import { listBackupRecords } from '../../../database/repositories/backupRepository';
import { getBackupState, recordBackup } from '../../../database/repositories/backupStateRepository';
import { formatIsoDate } from '../../../utils/dates';
import { createShareDirectory } from '../../../utils/sharedFiles';
import { throwIfAborted } from '../../../utils/tasks';
import { getPhotoDirectoryUri } from '../../photos/operations/photoDirectory';
import { readBackupEntries } from '../utils/backupEntries';
import { createBackupError } from '../utils/backupErrors';
import { sumPhotoByteSizes } from '../utils/sumPhotoByteSizes';
import { assertFreeSpace, runWithFileReader, runWithScreenAwake } from './deviceResources';
import { writeArchive } from './writeArchive';

function readSnapshot({ database, files, clock }) {
  return database.runTransaction(async transaction => ({
    createdAt: clock.getNow().toISOString(),
    changeCount: (await getBackupState(transaction)).changeCount,
    photoDirectoryUri: await getPhotoDirectoryUri({ database: transaction, files }),
    records: await listBackupRecords(transaction),
  }));
}

/** Reads the directory as a restore would. A short write shifts it, and so fails here. */
async function verifyArchive(services, uri, expectedPhotoCount) {
  try {
    const { photoEntries } = await runWithFileReader(services, uri, readBackupEntries);
    if (photoEntries.size !== expectedPhotoCount) {
      throw new Error(`Expected ${expectedPhotoCount} photo entries, found ${photoEntries.size}`);
    }
  } catch (error) {
    const isPastLimit = error.code === 'BACKUP_TOO_LARGE';
    throw isPastLimit ? error : createBackupError('EXPORT_UNREADABLE', error.message, error);
  }
}

async function createBackupFile(services, { snapshot, signal, onProgress }) {
  const { files } = services;
  const directoryUri = createShareDirectory(files, 'backup');
  const fileName = `vanbook-backup-${formatIsoDate(new Date(snapshot.createdAt))}.zip`;
  const uri = files.joinPath(directoryUri, fileName);
  const temporaryUri = files.joinPath(directoryUri, `${fileName}.partial`);
  assertFreeSpace(services, sumPhotoByteSizes(snapshot.records.photos));
  try {
    const photoCounts = await writeArchive(services, {
      uri: temporaryUri,
      snapshot,
      signal,
      onProgress,
    });
    const photoCount = snapshot.records.photos.length - photoCounts.missingPhotoCount;
    await verifyArchive(services, temporaryUri, photoCount);
    throwIfAborted(signal);
    await files.moveFile(temporaryUri, uri);
    return { uri, ...photoCounts };
  } catch (error) {
    files.deleteDirectory(directoryUri);
    throw error;
  }
}

/**
 * Writes the archive, opens the share sheet, and resolves with its `uri` and writeArchive's counts.
 * `onProgress` receives `{ stage, fraction }` for the stages 'photos', 'records' and 'share'. An
 * aborted `signal` rejects with the code CANCELLED.
 */
export async function exportBackup(services, { signal, onProgress } = {}) {
  const snapshot = await readSnapshot(services);
  const result = await runWithScreenAwake(services, () =>
    createBackupFile(services, { snapshot, signal, onProgress }),
  );
  onProgress?.({ stage: 'share', fraction: 1 });
  await services.shareSheet.shareFile(result.uri, {
    mimeType: 'application/zip',
    title: 'Save your backup',
  });
  await recordBackup(services.database, snapshot);
  return result;
}
