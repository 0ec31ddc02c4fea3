import { AppError } from '../../../utils/errors';
import { mapWithProgress } from '../../../utils/tasks';
import { decodeBinaryEntry } from '../utils/zip/entryCodec';
import { readRawEntry } from '../utils/zip/zipReader';
import { METHOD_STORED } from '../utils/zip/zipRecords';
import { runWithFileReader } from './deviceResources';

/** Resolves with null for a missing or damaged entry. A stored entry skips CRC-32 for the md5. */
async function readArchivedBytes(reader, entry, { byteSize }) {
  if (entry?.uncompressedSize !== byteSize) {
    return null;
  }
  try {
    return entry.method === METHOD_STORED
      ? readRawEntry(reader, entry)
      : await decodeBinaryEntry(reader, entry);
  } catch (error) {
    if (error instanceof AppError) {
      return null;
    }
    throw error;
  }
}

/** Resolves with null without a `directoryUri`, or when it has no readable file for the photo. */
async function readLocalBytes(files, directoryUri, { fileName }) {
  return directoryUri
    ? files.readBytes(files.joinPath(directoryUri, fileName)).catch(() => null)
    : null;
}

/** Returns false, and leaves no file, when `bytes` is null or does not match the photo's md5. */
function writeVerifiedFile(files, uri, bytes, { md5 }) {
  if (!bytes) {
    return false;
  }
  files.writeFile(uri, bytes);
  const isIntact = files.getMd5(uri) === md5;
  if (!isIntact) {
    files.deleteFile(uri);
  }
  return isIntact;
}

/**
 * Copies the photos of `backup` into the empty directory `directoryUri`, one at a time. A photo that
 * is missing or damaged in the archive is taken from the optional `fallbackDirectoryUri`. Resolves
 * with the photo records whose files match their md5.
 */
export async function extractPhotos(services, options, task) {
  const { files } = services;
  const { backup, directoryUri, fallbackDirectoryUri } = options;
  const { photos } = backup.records;

  async function extractPhoto(reader, photo) {
    const uri = files.joinPath(directoryUri, photo.fileName);
    // On a case-insensitive file system, two distinct fileNames can name one file.
    if (files.getFileInfo(uri)) {
      return false;
    }
    const entry = backup.photoEntries.get(photo.fileName);
    const writeBytes = bytes => writeVerifiedFile(files, uri, bytes, photo);
    return (
      writeBytes(await readArchivedBytes(reader, entry, photo)) ||
      writeBytes(await readLocalBytes(files, fallbackDirectoryUri, photo))
    );
  }

  const isIntactByIndex = await runWithFileReader(services, backup.uri, reader =>
    mapWithProgress(photos, photo => extractPhoto(reader, photo), task),
  );
  return photos.filter((_photo, index) => isIntactByIndex[index]);
}
