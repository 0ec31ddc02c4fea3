import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

/**
 * Every method that does not return a Promise blocks the JavaScript thread. A method throws for a
 * missing file or parent directory unless it says otherwise.
 *
 * @typedef {object} Files
 * @property {string} documentDirectoryUri
 * @property {string} cacheDirectoryUri The system may empty it while the app is closed.
 * @property {(directoryUri: string, name: string) => string} joinPath `name` is one path segment.
 * @property {(uri: string) => void} createDirectory Creates missing parents; idempotent.
 * @property {(uri: string) => Promise<string[]>} listNames Empty for a missing directory.
 * @property {(uri: string) => {byteSize: number, modifiedAtMs: number} | null} getFileInfo Null
 *   for a missing file.
 * @property {(uri: string) => string} getMd5 Lowercase hexadecimal.
 * @property {() => number} getAvailableByteCount
 * @property {(uri: string) => object} getImageSource The `source` prop for expo-image.
 * @property {(uri: string) => Promise<Uint8Array>} readBytes
 * @property {(uri: string) => Promise<string>} readBase64
 * @property {(uri: string, content: string | Uint8Array) => void} writeFile Overwrites.
 * @property {(sourceUri: string, destinationUri: string) => Promise<void>} moveFile Overwrites.
 * @property {(sourceUri: string, destinationUri: string) => Promise<void>} copyFile Overwrites.
 * @property {(uri: string) => void} deleteFile Ignores a missing file.
 * @property {(uri: string) => void} deleteDirectory Recursive; ignores a missing directory.
 * @property {(uri: string) => FileReader} openReader
 * @property {(uri: string) => FileWriter} openWriter Creates or truncates the file.
 *
 * @typedef {object} FileReader
 * @property {number} byteSize
 * @property {(offset: number, length: number) => Uint8Array} read Shorter at the end of the file.
 * @property {() => void} close
 *
 * @typedef {object} FileWriter
 * @property {(bytes: Uint8Array) => void} write Appends.
 * @property {() => void} close
 */

// Paths.join parses a URL on each call, and leaves characters that java.net.URI rejects, such as [.
function joinPath(directoryUri, name) {
  return `${directoryUri.replace(/\/$/, '')}/${encodeURIComponent(name)}`;
}

function getFileInfo(uri) {
  const { exists, size, modificationTime } = new File(uri).info();
  return exists ? { byteSize: size, modifiedAtMs: modificationTime } : null;
}

function getMd5(uri) {
  const { md5 } = new File(uri);
  if (!md5) {
    throw new Error(`Cannot compute the MD5 of the file at uri ${uri}`);
  }
  return md5;
}

function deleteIfExists(fileOrDirectory) {
  if (fileOrDirectory.exists) {
    fileOrDirectory.delete();
  }
}

function openReader(uri) {
  const handle = new File(uri).open(FileMode.ReadOnly);
  return {
    byteSize: handle.size,
    read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: () => handle.close(),
  };
}

function openWriter(uri) {
  const file = new File(uri);
  // iOS opens only an existing file, and its File.create does not report a failure.
  file.write('');
  const handle = file.open(FileMode.WriteOnly);
  return { write: bytes => handle.writeBytes(bytes), close: () => handle.close() };
}

function writeFile(uri, content) {
  if (typeof content === 'string') {
    new File(uri).write(content);
    return;
  }
  // On Android, File.write ignores a partial write of bytes to a full disk. A handle throws.
  const writer = openWriter(uri);
  try {
    writer.write(content);
  } finally {
    writer.close();
  }
}

/** @returns {Files} */
export function createFiles() {
  return {
    documentDirectoryUri: Paths.document.uri,
    cacheDirectoryUri: Paths.cache.uri,
    joinPath,
    createDirectory: uri => new Directory(uri).create({ intermediates: true, idempotent: true }),
    // Directory.list() and info() block the JavaScript thread while they visit every file.
    listNames: async uri => (new Directory(uri).exists ? readDirectoryAsync(uri) : []),
    getFileInfo,
    getMd5,
    getAvailableByteCount: () => Paths.availableDiskSpace,
    getImageSource: uri => ({ uri }),
    readBytes: async uri => new File(uri).bytes(),
    readBase64: async uri => new File(uri).base64(),
    writeFile,
    moveFile: async (sourceUri, destinationUri) =>
      new File(sourceUri).move(new File(destinationUri), { overwrite: true }),
    copyFile: async (sourceUri, destinationUri) =>
      new File(sourceUri).copy(new File(destinationUri), { overwrite: true }),
    deleteFile: uri => deleteIfExists(new File(uri)),
    deleteDirectory: uri => deleteIfExists(new Directory(uri)),
    openReader,
    openWriter,
  };
}
