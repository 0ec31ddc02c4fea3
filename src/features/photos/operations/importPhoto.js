import { computePhotoChecksums } from './computePhotoChecksums';
import { getPhotoDirectoryUri } from './photoDirectory';

const COMPRESSION = { maxLongEdge: 1600, quality: 0.7 };

/** Deletes only files in the app's cache, so that a picker's original is never at risk. */
function deleteCachedFile(files, uri) {
  if (uri.startsWith(files.cacheDirectoryUri)) {
    files.deleteFile(uri);
  }
}

/**
 * Compresses the camera or gallery image `source`, `{ uri, takenAt? }`, into the photo directory.
 * Returns the photo record, without noteId and position. No row is written.
 */
export async function importPhoto(services, source) {
  const { clock, files, generateId, imageCompressor } = services;
  const takenAt = source.takenAt ?? clock.getNow().toISOString();
  const compressed = await imageCompressor.compressImage(source.uri, COMPRESSION);
  const checksums = await computePhotoChecksums(services, compressed.uri);
  const id = generateId();
  const fileName = `${id}.jpg`;
  const directoryUri = await getPhotoDirectoryUri(services);
  files.createDirectory(directoryUri);
  await files.moveFile(compressed.uri, files.joinPath(directoryUri, fileName));
  deleteCachedFile(files, source.uri);
  const { width, height } = compressed;
  return { id, fileName, width, height, caption: null, takenAt, ...checksums };
}
