import { getCurrentPhotoDirectoryName } from '../../../database/repositories/photoDirectoryRepository';

/** Returns the URI of the directory that holds the current database's photos. It may not exist. */
export async function getPhotoDirectoryUri({ database, files }) {
  return files.joinPath(files.documentDirectoryUri, await getCurrentPhotoDirectoryName(database));
}
