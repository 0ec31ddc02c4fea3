import CRC32 from 'crc-32';

/** Returns the photo table's `{ byteSize, crc32, md5 }` for the file at `uri`. */
export async function computePhotoChecksums({ files }, uri) {
  const bytes = await files.readBytes(uri);
  return { byteSize: bytes.length, crc32: CRC32.buf(bytes) >>> 0, md5: files.getMd5(uri) };
}
