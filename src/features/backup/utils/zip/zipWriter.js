import {
  DIRECTORY_HEADER,
  encodeRecord,
  END_RECORD,
  LOCAL_HEADER,
  MAX_UINT16,
  MAX_UINT32,
  writeUint,
  ZIP64_END_RECORD,
  ZIP64_EXTRA_ID,
  ZIP64_LOCATOR,
} from './zipRecords';

const VERSION_DEFLATE = 20;
const VERSION_ZIP64 = 45;
const FLAG_UTF8_NAME = 0x800;
const DOS_EPOCH_YEAR = 1980;

const textEncoder = new TextEncoder();

export function concatenateBytes(chunks) {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function encodeDosDateTime(date) {
  const year = Math.max(date.getFullYear() - DOS_EPOCH_YEAR, 0);
  const dosDate = (year << 9) | ((date.getMonth() + 1) << 5) | date.getDate();
  const dosTime = (date.getHours() << 11) | (date.getMinutes() << 5) | (date.getSeconds() >> 1);
  return dosDate * 0x10000 + dosTime;
}

function encodeZip64Extra(headerOffset) {
  const bytes = new Uint8Array(12);
  writeUint(bytes, 0, 2, ZIP64_EXTRA_ID);
  writeUint(bytes, 2, 2, 8);
  writeUint(bytes, 4, 8, headerOffset);
  return bytes;
}

function encodeDirectoryEntry(fields, nameBytes, headerOffset) {
  const extra = headerOffset >= MAX_UINT32 ? encodeZip64Extra(headerOffset) : [];
  const header = encodeRecord(DIRECTORY_HEADER, {
    ...fields,
    versionMadeBy: VERSION_ZIP64,
    extraLength: extra.length,
    headerOffset: Math.min(headerOffset, MAX_UINT32),
  });
  return concatenateBytes([header, nameBytes, extra]);
}

function encodeEndRecords({ entryCount, directorySize, directoryOffset }) {
  const endRecord = encodeRecord(END_RECORD, {
    diskEntryCount: Math.min(entryCount, MAX_UINT16),
    entryCount: Math.min(entryCount, MAX_UINT16),
    directorySize,
    directoryOffset: Math.min(directoryOffset, MAX_UINT32),
  });
  if (entryCount < MAX_UINT16 && directoryOffset < MAX_UINT32) {
    return endRecord;
  }
  const zip64EndRecord = encodeRecord(ZIP64_END_RECORD, {
    // Excludes the signature and this field.
    remainingSize: ZIP64_END_RECORD.byteSize - 12,
    versionMadeBy: VERSION_ZIP64,
    versionNeeded: VERSION_ZIP64,
    diskEntryCount: entryCount,
    entryCount,
    directorySize,
    directoryOffset,
  });
  const endRecordOffset = directoryOffset + directorySize;
  const locator = encodeRecord(ZIP64_LOCATOR, { endRecordOffset, diskCount: 1 });
  return concatenateBytes([zip64EndRecord, locator, endRecord]);
}

/**
 * Writes a zip archive to `writeBytes(bytes)` in one pass, holding only its directory in memory.
 * The archive may exceed 4 GiB; one entry may not. Every entry is dated `modifiedAt`.
 */
export function createZipWriter(writeBytes, modifiedAt) {
  const dosDateTime = encodeDosDateTime(modifiedAt);
  const directoryEntries = [];
  let offset = 0;

  return {
    /** Copies `rawBytes`, which are already encoded by `method`, unchanged. */
    addEntry({ name, method, crc32, uncompressedSize }, rawBytes) {
      const nameBytes = textEncoder.encode(name);
      const fields = {
        versionNeeded: offset >= MAX_UINT32 ? VERSION_ZIP64 : VERSION_DEFLATE,
        flags: FLAG_UTF8_NAME,
        method,
        dosDateTime,
        crc32,
        compressedSize: rawBytes.length,
        uncompressedSize,
        nameLength: nameBytes.length,
      };
      const header = concatenateBytes([encodeRecord(LOCAL_HEADER, fields), nameBytes]);
      writeBytes(header);
      writeBytes(rawBytes);
      directoryEntries.push(encodeDirectoryEntry(fields, nameBytes, offset));
      offset += header.length + rawBytes.length;
    },

    finish() {
      const directory = concatenateBytes(directoryEntries);
      const endRecords = encodeEndRecords({
        entryCount: directoryEntries.length,
        directorySize: directory.length,
        directoryOffset: offset,
      });
      writeBytes(concatenateBytes([directory, endRecords]));
    },
  };
}
