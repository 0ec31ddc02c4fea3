// The receiving app may read a file after the share sheet closes, so a shared file stays until the
// next launch or the next share in the same category.

const getSharedRootUri = files => files.joinPath(files.cacheDirectoryUri, 'shared');

/** Returns the URI of an empty directory for files of `category`, such as 'backup' or 'report'. */
export function createShareDirectory(files, category) {
  const directoryUri = files.joinPath(getSharedRootUri(files), category);
  files.deleteDirectory(directoryUri);
  files.createDirectory(directoryUri);
  return directoryUri;
}

export function deleteSharedFiles(files) {
  files.deleteDirectory(getSharedRootUri(files));
}
