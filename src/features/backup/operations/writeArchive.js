import { sleep } from '../../../utils/async';
import { DATA_ENTRY_NAME, PHOTO_ENTRY_PREFIX } from '../utils/backupEntries';
import { BACKUP_SCHEMA_VERSION } from '../utils/backupFields';
import { mapWithProgress } from '../utils/mapWithProgress';
import { encodeTextEntry } from '../utils/zip/entryCodec';
import { METHOD_STORED } from '../utils/zip/zipRecords';
import { createZipWriter } from '../utils/zip/zipWriter';
import { assertFreeSpace } from './deviceResources';

/** Returns false, and adds nothing, when the file is missing or is not of its recorded size. */
async function addPhotoEntry(files, zipWriter, photoDirectoryUri, { fileName, byteSize, crc32 }) {
  const uri = files.joinPath(photoDirectoryUri, fileName);
  if (files.getFileInfo(uri)?.byteSize !== byteSize) {
    return false;
  }
  const name = PHOTO_ENTRY_PREFIX + fileName;
  const entry = { name, method: METHOD_STORED, crc32, uncompressedSize: byteSize };
  zipWriter.addEntry(entry, await files.readBytes(uri));
  return true;
}

/** Writes `snapshot` as a zip archive at `uri`, and resolves with the photos that it holds. */
export async function writeArchive(services, { uri, snapshot, signal, onProgress }) {
  const { files } = services;
  const { createdAt, records, photoDirectoryUri } = snapshot;
  const fileWriter = files.openWriter(uri);
  try {
    const zipWriter = createZipWriter(bytes => fileWriter.write(bytes), new Date(createdAt));
    const isAddedByIndex = await mapWithProgress(
      records.photos,
      photo => addPhotoEntry(files, zipWriter, photoDirectoryUri, photo),
      { stage: 'photos', signal, onProgress },
    );

    onProgress?.({ stage: 'records' });
    // jszip does not yield on Hermes, so the screen draws this stage first.
    await sleep(0);
    // data.json is last, so that it lists only the photos that the archive holds.
    const photos = records.photos.filter((_photo, index) => isAddedByIndex[index]);
    const data = { schemaVersion: BACKUP_SCHEMA_VERSION, createdAt, ...records, photos };
    const { entry, rawBytes } = await encodeTextEntry(DATA_ENTRY_NAME, JSON.stringify(data));
    assertFreeSpace(services, rawBytes.length);
    zipWriter.addEntry(entry, rawBytes);
    zipWriter.finish();
    return photos;
  } finally {
    fileWriter.close();
  }
}
