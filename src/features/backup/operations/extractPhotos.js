import { AppError } from '../../../utils/errors';
import { mapWithProgress } from '../utils/mapWithProgress';
import { decodeEntry } from '../utils/zip/entryCodec';
import { readRawEntry } from '../utils/zip/zipReader';
import { METHOD_STORED } from '../utils/zip/zipRecords';
import { runWithFileReader } from './deviceResources';

/** Resolves with null for a damaged entry. A stored entry skips CRC-32: its md5 is checked. */
async function readPhotoBytes(reader, entry) {
  try {
    return entry.method === METHOD_STORED
      ? readRawEntry(reader, entry)
      : await decodeEntry(reader, entry, 'uint8array');
  } catch (error) {
    if (error instanceof AppError) {
      return null;
    }
    throw error;
  }
}

/**
 * Copies the photos of `backup` into the empty directory `directoryUri`, one at a time. Resolves with
 * the photo records whose files match their md5; the others are missing or damaged.
 */
export async function extractPhotos(services, { backup, directoryUri, signal, onProgress }) {
  const { files } = services;
  const { photos } = backup.records;

  async function extractPhoto(reader, { fileName, byteSize, md5 }) {
    const entry = backup.photoEntries.get(fileName);
    const bytes = entry?.uncompressedSize === byteSize && (await readPhotoBytes(reader, entry));
    const uri = files.joinPath(directoryUri, fileName);
    // On a case-insensitive file system, two distinct fileNames can name one file.
    if (!bytes || files.getFileInfo(uri)) {
      return false;
    }
    files.writeFile(uri, bytes);
    const isIntact = files.getMd5(uri) === md5;
    if (!isIntact) {
      files.deleteFile(uri);
    }
    return isIntact;
  }

  const isIntactByIndex = await runWithFileReader(services, backup.uri, reader =>
    mapWithProgress(photos, photo => extractPhoto(reader, photo), {
      stage: 'photos',
      signal,
      onProgress,
    }),
  );
  return photos.filter((_photo, index) => isIntactByIndex[index]);
}
