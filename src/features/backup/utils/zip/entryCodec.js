import CRC32 from 'crc-32';
import JSZip from 'jszip';
import { AppError } from '../../../../utils/errors';
import { createBackupError } from '../backupErrors';
import { consumeStream } from './consumeStream';
import { readRawEntry, readZipDirectory } from './zipReader';
import { METHOD_DEFLATED, METHOD_STORED } from './zipRecords';
import { concatenateBytes, createZipWriter } from './zipWriter';

// jszip holds a whole archive in memory, so it only ever receives an archive of one entry.

const SINGLE_ENTRY_NAME = 'entry';

/** Returns `{ entry, rawBytes }` for a zip writer's addEntry. Deflating is five times slower. */
export async function encodeTextEntry(name, text, task) {
  const stream = new JSZip()
    .file(name, new TextEncoder().encode(text))
    // Without streamFiles, jszip emits nothing until it has processed the whole entry.
    .generateInternalStream({ type: 'uint8array', compression: 'STORE', streamFiles: true });
  const chunks = [];
  await consumeStream(stream, bytes => chunks.push(bytes), task);
  const archive = concatenateBytes(chunks);
  const reader = {
    byteSize: archive.length,
    read: (offset, length) => archive.subarray(offset, offset + length),
  };
  const [entry] = await readZipDirectory(reader);
  return { entry, rawBytes: readRawEntry(reader, entry) };
}

function buildSingleEntryArchive(reader, entry) {
  const { name, method, isEncrypted } = entry;
  if (isEncrypted || (method !== METHOD_STORED && method !== METHOD_DEFLATED)) {
    const message = `${name} has method ${method} and isEncrypted ${isEncrypted}`;
    throw createBackupError('BACKUP_UNSUPPORTED', message);
  }
  const chunks = [];
  const zipWriter = createZipWriter(bytes => chunks.push(bytes), new Date(0));
  zipWriter.addEntry({ ...entry, name: SINGLE_ENTRY_NAME }, readRawEntry(reader, entry));
  zipWriter.finish();
  return concatenateBytes(chunks);
}

/**
 * Calls `onChunk(bytes)` with the content of `entry`, and verifies its size and CRC-32. jszip's
 * checkCRC32 option inflates the whole entry in a pass that can be neither paused nor stopped.
 */
async function decodeEntry(reader, entry, onChunk, task) {
  const archive = buildSingleEntryArchive(reader, entry);
  let byteCount = 0;
  let crc32 = 0;

  function verifyChunk(bytes) {
    byteCount += bytes.length;
    if (byteCount > entry.uncompressedSize) {
      throw new Error(`The content exceeds uncompressedSize ${entry.uncompressedSize}`);
    }
    crc32 = CRC32.buf(bytes, crc32);
    onChunk(bytes);
  }

  try {
    const zip = await JSZip.loadAsync(archive);
    const stream = zip.file(SINGLE_ENTRY_NAME).internalStream('uint8array');
    await consumeStream(stream, verifyChunk, task);
    if (crc32 >>> 0 !== entry.crc32) {
      throw new Error(`Expected crc32 ${entry.crc32}, computed ${crc32 >>> 0}`);
    }
  } catch (error) {
    const message = `Cannot decode ${entry.name}: ${error.message}`;
    throw error instanceof AppError ? error : createBackupError('BACKUP_CORRUPT', message, error);
  }
}

export async function decodeBinaryEntry(reader, entry) {
  const chunks = [];
  await decodeEntry(reader, entry, bytes => chunks.push(bytes));
  return concatenateBytes(chunks);
}

export async function decodeTextEntry(reader, entry, task) {
  const textDecoder = new TextDecoder();
  const chunks = [];
  const decodeChunk = bytes => chunks.push(textDecoder.decode(bytes, { stream: true }));
  await decodeEntry(reader, entry, decodeChunk, task);
  return chunks.join('') + textDecoder.decode();
}
