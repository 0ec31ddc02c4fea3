import {
  deletePhotoDirectoryRow,
  insertStagingPhotoDirectory,
  listUnusedPhotoDirectoryNames,
} from '../../../database/repositories/photoDirectoryRepository';
import { createSerialQueue, createYielder } from '../../../utils/async';

// A clean-up waits here for a running restore, whose staging directory it would otherwise delete.
const enqueue = createSerialQueue();

// deleteDirectory alone would block the screen for seconds at 30,000 photos.
async function deletePhotoDirectory(files, directoryUri) {
  const yieldIfDue = createYielder();
  for (const fileName of await files.listNames(directoryUri)) {
    files.deleteFile(files.joinPath(directoryUri, fileName));
    await yieldIfDue();
  }
  files.deleteDirectory(directoryUri);
}

async function deleteUnusedDirectories({ database, files }) {
  try {
    for (const name of await listUnusedPhotoDirectoryNames(database)) {
      await deletePhotoDirectory(files, files.joinPath(files.documentDirectoryUri, name));
      await deletePhotoDirectoryRow(database, name);
    }
  } catch {
    // The row outlives the directory, so the next launch retries. No record depends on either.
  }
}

/** Deletes the directories that the database records as staging or superseded. Never rejects. */
export function deleteUnusedPhotoDirectories(services) {
  return enqueue(() => deleteUnusedDirectories(services));
}

/**
 * Creates a recorded staging directory and resolves with `task({ name, uri })`. Afterwards it deletes
 * whichever directory is not current: the old one if `task` committed a switch, else the new one.
 */
export function runWithStagingDirectory(services, task) {
  const { database, files, generateId } = services;
  return enqueue(async () => {
    const name = `photos-${generateId()}`;
    await insertStagingPhotoDirectory(database, name);
    try {
      const uri = files.joinPath(files.documentDirectoryUri, name);
      files.createDirectory(uri);
      return await task({ name, uri });
    } finally {
      await deleteUnusedDirectories(services);
    }
  });
}
