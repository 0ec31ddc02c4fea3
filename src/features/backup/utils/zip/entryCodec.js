import JSZip from 'jszip';
import { createBackupError } from '../backupErrors';
import { readRawEntry, readZipDirectory } from './zipReader';
import { METHOD_DEFLATED, METHOD_STORED } from './zipRecords';
import { concatenateBytes, createZipWriter } from './zipWriter';

// jszip holds a whole archive in memory, so it only ever receives an archive of one entry.

const SINGLE_ENTRY_NAME = 'entry';

/** Returns `{ entry, rawBytes }` for a zip writer's addEntry. Deflating is five times slower. */
export async function encodeTextEntry(name, text) {
  const archive = await new JSZip()
    .file(name, new TextEncoder().encode(text))
    .generateAsync({ type: 'uint8array', compression: 'STORE' });
  const reader = {
    byteSize: archive.length,
    read: (offset, length) => archive.subarray(offset, offset + length),
  };
  const [entry] = await readZipDirectory(reader);
  return { entry, rawBytes: readRawEntry(reader, entry) };
}

function buildSingleEntryArchive(entry, rawBytes) {
  const chunks = [];
  const zipWriter = createZipWriter(bytes => chunks.push(bytes), new Date(0));
  zipWriter.addEntry({ ...entry, name: SINGLE_ENTRY_NAME }, rawBytes);
  zipWriter.finish();
  return concatenateBytes(chunks);
}

/**
 * Returns the content of `entry` as `outputType`, 'string' or 'uint8array'. jszip verifies the
 * CRC-32 and the size before it collects any output, so a false uncompressedSize uses no memory.
 */
export async function decodeEntry(reader, entry, outputType) {
  const { name, method, isEncrypted } = entry;
  if (isEncrypted || (method !== METHOD_STORED && method !== METHOD_DEFLATED)) {
    const message = `${name} has method ${method} and isEncrypted ${isEncrypted}`;
    throw createBackupError('BACKUP_UNSUPPORTED', message);
  }
  const archive = buildSingleEntryArchive(entry, readRawEntry(reader, entry));
  try {
    const zip = await JSZip.loadAsync(archive, { checkCRC32: true });
    return await zip.file(SINGLE_ENTRY_NAME).async(outputType);
  } catch (error) {
    throw createBackupError('BACKUP_CORRUPT', `Cannot decode ${name}: ${error.message}`, error);
  }
}
