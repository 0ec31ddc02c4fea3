import md5 from 'node-forge/lib/md5';

const AVAILABLE_BYTE_COUNT = 8 * 1024 ** 3;

const toBinaryString = bytes => Array.from(bytes, byte => String.fromCharCode(byte)).join('');

function concatenateChunks(chunks) {
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** The files service in memory. A URI is an absolute path. */
export function createMemoryFiles(faults) {
  const filesByUri = new Map();
  const directoryUris = new Set(['/documents', '/cache']);
  const objectUrlsByBytes = new WeakMap();

  function getBytes(uri) {
    if (!filesByUri.has(uri)) {
      throw new Error(`ENOENT: no file at uri ${uri}`);
    }
    return filesByUri.get(uri).bytes;
  }

  function storeBytes(uri, bytes) {
    if (faults.isDiskFull) {
      throw new Error(`ENOSPC: no space left for uri ${uri}`);
    }
    filesByUri.set(uri, { bytes, modifiedAtMs: Date.now() });
  }

  const listDescendantUris = directoryUri =>
    [...directoryUris, ...filesByUri.keys()].filter(uri => uri.startsWith(`${directoryUri}/`));

  return {
    documentDirectoryUri: '/documents',
    cacheDirectoryUri: '/cache',
    joinPath: (directoryUri, name) => `${directoryUri}/${name}`,
    createDirectory: uri => void directoryUris.add(uri),
    listNames: async directoryUri => [
      ...new Set(
        listDescendantUris(directoryUri).map(uri => uri.slice(directoryUri.length).split('/')[1]),
      ),
    ],
    getFileInfo(uri) {
      const file = filesByUri.get(uri);
      return file ? { byteSize: file.bytes.length, modifiedAtMs: file.modifiedAtMs } : null;
    },
    getMd5: uri =>
      md5
        .create()
        .update(toBinaryString(getBytes(uri)))
        .digest()
        .toHex(),
    getAvailableByteCount: () => (faults.isDiskFull ? 0 : AVAILABLE_BYTE_COUNT),
    getImageSource(uri) {
      // A missing file becomes an empty image, which fails to decode without a network request.
      const bytes = filesByUri.get(uri)?.bytes;
      if (!bytes) {
        return { uri: 'data:image/jpeg,' };
      }
      if (!objectUrlsByBytes.has(bytes)) {
        objectUrlsByBytes.set(bytes, URL.createObjectURL(new Blob([bytes])));
      }
      return { uri: objectUrlsByBytes.get(bytes) };
    },
    readBytes: async uri => getBytes(uri).slice(),
    readBase64: async uri => btoa(toBinaryString(getBytes(uri))),
    writeFile: (uri, content) =>
      storeBytes(
        uri,
        typeof content === 'string' ? new TextEncoder().encode(content) : content.slice(),
      ),
    async moveFile(sourceUri, destinationUri) {
      storeBytes(destinationUri, getBytes(sourceUri));
      filesByUri.delete(sourceUri);
    },
    copyFile: async (sourceUri, destinationUri) => storeBytes(destinationUri, getBytes(sourceUri)),
    deleteFile: uri => void filesByUri.delete(uri),
    deleteDirectory(directoryUri) {
      for (const uri of [directoryUri, ...listDescendantUris(directoryUri)]) {
        filesByUri.delete(uri);
        directoryUris.delete(uri);
      }
    },
    openReader(uri) {
      const bytes = getBytes(uri);
      return {
        byteSize: bytes.length,
        read: (offset, length) => bytes.slice(offset, offset + length),
        close() {},
      };
    },
    openWriter(uri) {
      const chunks = [];
      storeBytes(uri, new Uint8Array());
      return {
        write: bytes => void chunks.push(bytes.slice()),
        close: () => storeBytes(uri, concatenateChunks(chunks)),
      };
    },
  };
}
