import { listUnreferencedFileNames } from '../../../database/repositories/photoRepository';
import { splitIntoChunks } from '../../../utils/arrays';
import { createYielder } from '../../../utils/async';
import { getPhotoDirectoryUri } from './photoDirectory';

// Other queries run between two chunks.
const FILE_NAMES_PER_QUERY = 1000;

function tryDeleteFile(files, uri, isDeletable) {
  try {
    if (isDeletable(uri)) {
      files.deleteFile(uri);
    }
  } catch {
    // One failure must not keep the remaining files.
  }
}

/** Never rejects: a file that cannot be deleted is an orphan, which the next launch retries. */
async function deleteUnreferencedFiles(services, { listFileNames, isDeletable = () => true }) {
  const { database, files } = services;
  const yieldIfDue = createYielder();
  try {
    const directoryUri = await getPhotoDirectoryUri(services);
    const fileNames = await listFileNames(directoryUri);
    for (const chunk of splitIntoChunks(fileNames, FILE_NAMES_PER_QUERY)) {
      for (const fileName of await listUnreferencedFileNames(database, chunk)) {
        tryDeleteFile(files, files.joinPath(directoryUri, fileName), isDeletable);
        await yieldIfDue();
      }
      await yieldIfDue();
    }
  } catch {
    // The records are already committed, so the caller has nothing to report.
  }
}

/** Deletes those of `fileNames` that no photo row and no draft names. Call it after the commit. */
export async function deletePhotoFiles(services, fileNames) {
  if (fileNames.length > 0) {
    await deleteUnreferencedFiles(services, { listFileNames: () => fileNames });
  }
}

/** Deletes the current directory's unreferenced files that were written before `launchTimeMs`. */
export function deleteOrphanPhotoFiles(services, launchTimeMs) {
  const { files } = services;
  return deleteUnreferencedFiles(services, {
    listFileNames: directoryUri => files.listNames(directoryUri),
    isDeletable: uri => files.getFileInfo(uri)?.modifiedAtMs < launchTimeMs,
  });
}

/**
 * Runs `writeRows(transaction)`, which resolves with the names of the photo files that it may have
 * dropped, and deletes the unreferenced ones after the commit.
 */
export async function commitAndDeletePhotoFiles(services, writeRows) {
  await deletePhotoFiles(services, await services.database.runTransaction(writeRows));
}
