import { computePhotoChecksums } from './computePhotoChecksums';
import { getPhotoDirectoryUri } from './photoDirectory';

const COMPRESSION = { maxLongEdge: 1600, quality: 0.7 };

/** Deletes `uri` only when it is in the app's cache, so that an original is never at risk. */
export function deleteCachedImage({ files }, uri) {
  if (uri.startsWith(files.cacheDirectoryUri)) {
    files.deleteFile(uri);
  }
}

async function storeCompressedImage(services, uri) {
  const { files, generateId } = services;
  const id = generateId();
  const fileName = `${id}.jpg`;
  const checksums = await computePhotoChecksums(services, uri);
  const directoryUri = await getPhotoDirectoryUri(services);
  files.createDirectory(directoryUri);
  await files.moveFile(uri, files.joinPath(directoryUri, fileName));
  return { id, fileName, ...checksums };
}

/**
 * Compresses the camera or gallery `image`, `{ uri, takenAt? }`, into the photo directory and
 * deletes its temporary file. Returns the photo record without noteId and position, and writes no
 * row.
 */
export async function importPhoto(services, image) {
  const { clock, imageCompressor } = services;
  const takenAt = image.takenAt ?? clock.getNow().toISOString();
  try {
    const { uri, width, height } = await imageCompressor.compressImage(image.uri, COMPRESSION);
    return {
      ...(await storeCompressedImage(services, uri)),
      width,
      height,
      takenAt,
      caption: null,
    };
  } finally {
    deleteCachedImage(services, image.uri);
  }
}
