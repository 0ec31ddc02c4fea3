import { assertWithinLimit, createBackupError } from './backupErrors';
import { MAX_DATA_BYTE_SIZE, MAX_PHOTO_BYTE_SIZE } from './backupLimits';
import { readZipDirectory } from './zip/zipReader';

export const DATA_ENTRY_NAME = 'data.json';
export const PHOTO_ENTRY_PREFIX = 'photos/';

// At the root, or in the one enclosing directory that zipping a directory on a computer adds.
const DATA_ENTRY_PATTERN = /^(?!__MACOSX\/)([^/]+\/)?data\.json$/;

function assertEntrySize(entry, limit) {
  const byteSize = Math.max(entry.compressedSize, entry.uncompressedSize);
  assertWithinLimit(`${entry.name} byteSize`, byteSize, limit);
}

/**
 * Returns `{ dataEntry, photoEntries }` of the archive in `reader`. `photoEntries` is a Map from a
 * photo's fileName to its entry. An entry name is only ever a key of that Map, never a path.
 */
export async function readBackupEntries(reader) {
  const entries = (await readZipDirectory(reader)).map(entry => ({
    ...entry,
    // Windows PowerShell writes backslashes.
    name: entry.name.replaceAll('\\', '/'),
  }));
  const dataEntries = entries.filter(({ name }) => DATA_ENTRY_PATTERN.test(name));
  if (dataEntries.length !== 1) {
    const message = `Expected 1 ${DATA_ENTRY_NAME} entry, found ${dataEntries.length}`;
    throw createBackupError('NOT_A_BACKUP', message);
  }
  const [dataEntry] = dataEntries;
  assertEntrySize(dataEntry, MAX_DATA_BYTE_SIZE);

  const photoPrefix = dataEntry.name.slice(0, -DATA_ENTRY_NAME.length) + PHOTO_ENTRY_PREFIX;
  const photoEntries = new Map();
  for (const entry of entries.filter(({ name }) => name.startsWith(photoPrefix))) {
    assertEntrySize(entry, MAX_PHOTO_BYTE_SIZE);
    photoEntries.set(entry.name.slice(photoPrefix.length), entry);
  }
  return { dataEntry, photoEntries };
}
