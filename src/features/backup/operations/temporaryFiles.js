import { deleteSharedFiles } from '../../../utils/sharedFiles';

const getPickedDirectoryUri = files => files.joinPath(files.cacheDirectoryUri, 'restore');

function deletePickedFile(files) {
  try {
    files.deleteDirectory(getPickedDirectoryUri(files));
  } catch {
    // The next restore or launch retries, and the result of this restore must still be reported.
  }
}

/**
 * Opens the document picker and resolves with `task(uri)`, or with null on cancel. The copy can be
 * gigabytes, so it is kept where the next launch finds it if the app is killed meanwhile.
 */
export async function runWithPickedFile({ documentPicker, files }, task) {
  deletePickedFile(files);
  const pickedFile = await documentPicker.pickFile();
  if (!pickedFile) {
    return null;
  }
  try {
    const directoryUri = getPickedDirectoryUri(files);
    const uri = files.joinPath(directoryUri, 'backup.zip');
    files.createDirectory(directoryUri);
    await files.moveFile(pickedFile.uri, uri);
    return await task(uri);
  } finally {
    deletePickedFile(files);
  }
}

/** Deletes the files that an earlier launch shared or picked. Call it before this launch does. */
export function deleteTemporaryFiles({ files }) {
  deletePickedFile(files);
  try {
    deleteSharedFiles(files);
  } catch {
    // The next launch or share retries, and the system may also clear the cache directory.
  }
}
