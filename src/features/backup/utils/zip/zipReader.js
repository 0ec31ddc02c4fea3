import { createYielder } from '../../../../utils/async';
import { assertWithinLimit, createBackupError } from '../backupErrors';
import { MAX_DIRECTORY_BYTE_SIZE, MAX_ENTRY_COUNT } from '../backupLimits';
import {
  decodeRecord,
  DIRECTORY_HEADER,
  END_RECORD,
  LOCAL_HEADER,
  MAX_UINT16,
  MAX_UINT32,
  readUint,
  ZIP64_END_RECORD,
  ZIP64_EXTRA_ID,
  ZIP64_LOCATOR,
} from './zipRecords';

// `reader` in this module is `{ byteSize, read(offset, length) }`, as files.openReader returns.

const FLAG_ENCRYPTED = 1;
const MAX_TAIL_BYTE_SIZE = ZIP64_LOCATOR.byteSize + END_RECORD.byteSize + MAX_UINT16;
// In the order in which the zip64 extra field stores them.
const ZIP64_FIELD_NAMES = ['uncompressedSize', 'compressedSize', 'headerOffset'];

const textDecoder = new TextDecoder();

function readRecord(reader, record, offset) {
  const isInBounds = offset + record.byteSize <= reader.byteSize;
  return isInBounds ? decodeRecord(record, reader.read(offset, record.byteSize)) : null;
}

/**
 * Returns the end record, which only a comment of unknown length follows. A candidate counts only
 * if its directory ends exactly where it begins, so a signature in a comment or a photo does not.
 */
function findEndRecord(reader) {
  const tailOffset = Math.max(reader.byteSize - MAX_TAIL_BYTE_SIZE, 0);
  const tail = reader.read(tailOffset, reader.byteSize - tailOffset);
  for (let index = tail.length - END_RECORD.byteSize; index >= 0; index -= 1) {
    const endRecord = decodeRecord(END_RECORD, tail, index);
    const locator = endRecord && decodeRecord(ZIP64_LOCATOR, tail, index - ZIP64_LOCATOR.byteSize);
    const recordOffset = locator ? locator.endRecordOffset : tailOffset + index;
    const record = locator ? readRecord(reader, ZIP64_END_RECORD, recordOffset) : endRecord;
    if (record && record.directoryOffset + record.directorySize === recordOffset) {
      return record;
    }
  }
  const code = readRecord(reader, LOCAL_HEADER, 0) ? 'BACKUP_TRUNCATED' : 'NOT_A_BACKUP';
  throw createBackupError(code, `No zip end record in a file of byteSize ${reader.byteSize}`);
}

function findExtraField(extra, fieldId) {
  let offset = 0;
  while (offset + 4 <= extra.length) {
    const endOffset = offset + 4 + readUint(extra, offset + 2, 2);
    if (readUint(extra, offset, 2) === fieldId) {
      return extra.subarray(offset + 4, endOffset);
    }
    offset = endOffset;
  }
  return null;
}

function decodeZip64Fields(header, extra) {
  const fieldNames = ZIP64_FIELD_NAMES.filter(name => header[name] === MAX_UINT32);
  const bytes = findExtraField(extra, ZIP64_EXTRA_ID) ?? [];
  if (bytes.length < fieldNames.length * 8) {
    throw createBackupError('BACKUP_CORRUPT', `The zip64 extra field lacks ${fieldNames}`);
  }
  return Object.fromEntries(fieldNames.map((name, index) => [name, readUint(bytes, index * 8, 8)]));
}

function decodeDirectoryEntry(directory, offset) {
  const header = decodeRecord(DIRECTORY_HEADER, directory, offset);
  if (!header) {
    throw createBackupError('BACKUP_CORRUPT', `No directory header at directory offset ${offset}`);
  }
  const nameOffset = offset + DIRECTORY_HEADER.byteSize;
  const extraOffset = nameOffset + header.nameLength;
  const commentOffset = extraOffset + header.extraLength;
  const entry = {
    name: textDecoder.decode(directory.subarray(nameOffset, extraOffset)),
    isEncrypted: Boolean(header.flags & FLAG_ENCRYPTED),
    method: header.method,
    crc32: header.crc32,
    compressedSize: header.compressedSize,
    uncompressedSize: header.uncompressedSize,
    headerOffset: header.headerOffset,
    ...decodeZip64Fields(header, directory.subarray(extraOffset, commentOffset)),
  };
  return { entry, nextOffset: commentOffset + header.commentLength };
}

/** Returns the entries of the central directory. */
export async function readZipDirectory(reader) {
  const { entryCount, directorySize, directoryOffset } = findEndRecord(reader);
  assertWithinLimit('entryCount', entryCount, MAX_ENTRY_COUNT);
  assertWithinLimit('directorySize', directorySize, MAX_DIRECTORY_BYTE_SIZE);
  const directory = reader.read(directoryOffset, directorySize);
  const yieldIfDue = createYielder();
  const entries = [];
  let offset = 0;
  while (entries.length < entryCount) {
    const { entry, nextOffset } = decodeDirectoryEntry(directory, offset);
    entries.push(entry);
    offset = nextOffset;
    await yieldIfDue();
  }
  return entries;
}

/** Returns the bytes of `entry` as the archive holds them, neither inflated nor verified. */
export function readRawEntry(reader, { name, headerOffset, compressedSize }) {
  const header = readRecord(reader, LOCAL_HEADER, headerOffset);
  if (!header) {
    throw createBackupError('BACKUP_CORRUPT', `No header for ${name} at offset ${headerOffset}`);
  }
  const dataOffset = headerOffset + LOCAL_HEADER.byteSize + header.nameLength + header.extraLength;
  if (dataOffset + compressedSize > reader.byteSize) {
    throw createBackupError('BACKUP_CORRUPT', `${name} ends past byteSize ${reader.byteSize}`);
  }
  return reader.read(dataOffset, compressedSize);
}
