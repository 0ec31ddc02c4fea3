import { mapWithProgress } from '../../../utils/tasks';
import { computePhotoChecksums } from '../../photos/operations/computePhotoChecksums';
import { DATA_ENTRY_NAME, PHOTO_ENTRY_PREFIX } from '../utils/backupEntries';
import { BACKUP_SCHEMA_VERSION } from '../utils/backupFields';
import { createStageTask } from '../utils/createStageTask';
import { encodeTextEntry } from '../utils/zip/entryCodec';
import { METHOD_STORED } from '../utils/zip/zipRecords';
import { createZipWriter } from '../utils/zip/zipWriter';
import { assertFreeSpace } from './deviceResources';

/**
 * Resolves with `{ bytes, record }`, or with null for a missing or unreadable file. A file that has
 * changed may still be partly viewable, so its record gets the checksums of its current bytes.
 */
async function readPhotoFile(services, uri, photo) {
  const { files } = services;
  try {
    const isIntact = files.getMd5(uri) === photo.md5;
    const record = isIntact ? photo : { ...photo, ...(await computePhotoChecksums(services, uri)) };
    return { bytes: await files.readBytes(uri), record };
  } catch {
    // The caller reports the count. One file must not prevent a backup of everything else.
    return null;
  }
}

/** Resolves with the photo's record for data.json, or with null when it adds no entry. */
async function addPhotoEntry(services, zipWriter, directoryUri, photo) {
  const uri = services.files.joinPath(directoryUri, photo.fileName);
  const file = await readPhotoFile(services, uri, photo);
  if (!file) {
    return null;
  }
  const { fileName, crc32, byteSize } = file.record;
  const name = PHOTO_ENTRY_PREFIX + fileName;
  zipWriter.addEntry(
    { name, method: METHOD_STORED, crc32, uncompressedSize: byteSize },
    file.bytes,
  );
  return file.record;
}

/**
 * Writes `snapshot` as a zip archive at `uri`. Resolves with `{ missingPhotoCount,
 * damagedPhotoCount }`: the photos that it leaves out, and those that it holds with changed bytes.
 */
export async function writeArchive(services, { uri, snapshot, ...options }) {
  const { createdAt, records, photoDirectoryUri } = snapshot;
  const fileWriter = services.files.openWriter(uri);
  try {
    const zipWriter = createZipWriter(bytes => fileWriter.write(bytes), new Date(createdAt));
    const results = await mapWithProgress(
      records.photos,
      photo => addPhotoEntry(services, zipWriter, photoDirectoryUri, photo),
      createStageTask(options, 'photos', 0, 0.85),
    );

    // data.json is last, so that it lists only the photos that the archive holds.
    const photos = results.filter(Boolean);
    const data = { schemaVersion: BACKUP_SCHEMA_VERSION, createdAt, ...records, photos };
    const { entry, rawBytes } = await encodeTextEntry(
      DATA_ENTRY_NAME,
      JSON.stringify(data),
      createStageTask(options, 'records', 0.85, 1),
    );
    assertFreeSpace(services, rawBytes.length);
    zipWriter.addEntry(entry, rawBytes);
    zipWriter.finish();
    const isDamaged = (record, index) => record && record.md5 !== records.photos[index].md5;
    return {
      missingPhotoCount: results.length - photos.length,
      damagedPhotoCount: results.filter(isDamaged).length,
    };
  } finally {
    fileWriter.close();
  }
}
