import { deleteSharedFiles } from '../../../utils/sharedFiles';

const getRestoreDirectoryUri = files => files.joinPath(files.cacheDirectoryUri, 'restore');

function deleteRestoreDirectory(files) {
  try {
    files.deleteDirectory(getRestoreDirectoryUri(files));
  } catch {
    // The next restore or launch retries, and the result of this restore must still be reported.
  }
}

/**
 * Opens the document picker and resolves with `task(uri)`, or with null on cancel. The copy can be
 * gigabytes, so it is kept where the next launch finds it if the app is killed meanwhile.
 */
export async function runWithPickedFile({ documentPicker, files }, task) {
  deleteRestoreDirectory(files);
  const pickedFile = await documentPicker.pickFile();
  if (!pickedFile) {
    return null;
  }
  try {
    const directoryUri = getRestoreDirectoryUri(files);
    const uri = files.joinPath(directoryUri, 'backup.zip');
    files.createDirectory(directoryUri);
    await files.moveFile(pickedFile.uri, uri);
    return await task(uri);
  } finally {
    deleteRestoreDirectory(files);
  }
}

/** Returns the URI for extracted photos that no database can record. It does not exist yet. */
export function getTemporaryPhotoDirectoryUri({ files, generateId }) {
  return files.joinPath(getRestoreDirectoryUri(files), generateId());
}

/** Deletes the files that an earlier launch shared or picked. Call it before this launch does. */
export function deleteTemporaryFiles({ files }) {
  deleteRestoreDirectory(files);
  try {
    deleteSharedFiles(files);
  } catch {
    // The next launch or share retries, and the system may also clear the cache directory.
  }
}
