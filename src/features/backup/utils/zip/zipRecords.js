// The fixed-size records of PKWARE's APPNOTE.TXT, section 4.3. Each has a 4-byte signature, then
// little-endian unsigned fields of the listed byte sizes.

export const METHOD_STORED = 0;
export const METHOD_DEFLATED = 8;
export const ZIP64_EXTRA_ID = 1;

// A field at its maximum means that the value is in a zip64 record.
export const MAX_UINT16 = 0xffff;
export const MAX_UINT32 = 0xffffffff;

const SIGNATURE_BYTE_SIZE = 4;

function defineRecord(signature, byteSizeByField) {
  const fields = Object.entries(byteSizeByField).map(([name, byteSize]) => ({ name, byteSize }));
  const byteSize = fields.reduce((sum, field) => sum + field.byteSize, SIGNATURE_BYTE_SIZE);
  return { signature, fields, byteSize };
}

const ENTRY_FIELDS = {
  versionNeeded: 2,
  flags: 2,
  method: 2,
  dosDateTime: 4,
  crc32: 4,
  compressedSize: 4,
  uncompressedSize: 4,
  nameLength: 2,
  extraLength: 2,
};

export const LOCAL_HEADER = defineRecord(0x04034b50, ENTRY_FIELDS);

export const DIRECTORY_HEADER = defineRecord(0x02014b50, {
  versionMadeBy: 2,
  ...ENTRY_FIELDS,
  commentLength: 2,
  diskNumber: 2,
  internalAttributes: 2,
  externalAttributes: 4,
  headerOffset: 4,
});

export const ZIP64_END_RECORD = defineRecord(0x06064b50, {
  remainingSize: 8,
  versionMadeBy: 2,
  versionNeeded: 2,
  diskNumber: 4,
  directoryDiskNumber: 4,
  diskEntryCount: 8,
  entryCount: 8,
  directorySize: 8,
  directoryOffset: 8,
});

export const ZIP64_LOCATOR = defineRecord(0x07064b50, {
  diskNumber: 4,
  endRecordOffset: 8,
  diskCount: 4,
});

export const END_RECORD = defineRecord(0x06054b50, {
  diskNumber: 2,
  directoryDiskNumber: 2,
  diskEntryCount: 2,
  entryCount: 2,
  directorySize: 4,
  directoryOffset: 4,
  commentLength: 2,
});

// These two use arithmetic, because JavaScript's shift operators truncate to 32 bits.
export function readUint(bytes, offset, byteSize) {
  let value = 0;
  for (let index = byteSize - 1; index >= 0; index -= 1) {
    value = value * 256 + bytes[offset + index];
  }
  return value;
}

export function writeUint(bytes, offset, byteSize, value) {
  let remainder = value;
  for (let index = 0; index < byteSize; index += 1) {
    bytes[offset + index] = remainder % 256;
    remainder = Math.floor(remainder / 256);
  }
}

/** Returns the bytes of `record`. A field that is absent from `values` is zero. */
export function encodeRecord(record, values) {
  const bytes = new Uint8Array(record.byteSize);
  writeUint(bytes, 0, SIGNATURE_BYTE_SIZE, record.signature);
  let fieldOffset = SIGNATURE_BYTE_SIZE;
  for (const { name, byteSize } of record.fields) {
    writeUint(bytes, fieldOffset, byteSize, values[name] ?? 0);
    fieldOffset += byteSize;
  }
  return bytes;
}

/** Returns the fields of `record`, or null when `bytes` does not hold one at `offset`. */
export function decodeRecord(record, bytes, offset = 0) {
  const isInBounds = offset >= 0 && offset + record.byteSize <= bytes.length;
  if (!isInBounds || readUint(bytes, offset, SIGNATURE_BYTE_SIZE) !== record.signature) {
    return null;
  }
  const values = {};
  let fieldOffset = offset + SIGNATURE_BYTE_SIZE;
  for (const { name, byteSize } of record.fields) {
    values[name] = readUint(bytes, fieldOffset, byteSize);
    fieldOffset += byteSize;
  }
  return values;
}
