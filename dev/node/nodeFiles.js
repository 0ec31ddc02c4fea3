import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

function openReader(uri) {
  const descriptor = fs.openSync(uri, 'r');
  return {
    byteSize: fs.fstatSync(descriptor).size,
    read(offset, length) {
      const bytes = new Uint8Array(length);
      return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
    },
    close: () => fs.closeSync(descriptor),
  };
}

function openWriter(uri) {
  const descriptor = fs.openSync(uri, 'w');
  return {
    write: bytes => fs.writeFileSync(descriptor, bytes),
    close: () => fs.closeSync(descriptor),
  };
}

/** The files service on real files under `dataDirectory`. A URI is an absolute path. */
export function createNodeFiles(dataDirectory) {
  const documentDirectoryUri = path.join(dataDirectory, 'documents');
  const cacheDirectoryUri = path.join(dataDirectory, 'cache');
  fs.mkdirSync(documentDirectoryUri, { recursive: true });
  fs.mkdirSync(cacheDirectoryUri, { recursive: true });

  return {
    documentDirectoryUri,
    cacheDirectoryUri,
    joinPath: (directoryUri, name) => path.join(directoryUri, name),
    createDirectory: uri => void fs.mkdirSync(uri, { recursive: true }),
    listNames: async uri => (fs.existsSync(uri) ? fs.readdirSync(uri) : []),
    getFileInfo(uri) {
      const stats = fs.statSync(uri, { throwIfNoEntry: false });
      return stats ? { byteSize: stats.size, modifiedAtMs: stats.mtimeMs } : null;
    },
    getMd5: uri => createHash('md5').update(fs.readFileSync(uri)).digest('hex'),
    getAvailableByteCount() {
      const { bavail, bsize } = fs.statfsSync(dataDirectory);
      return bavail * bsize;
    },
    getImageSource: uri => ({ uri }),
    readBytes: async uri => new Uint8Array(fs.readFileSync(uri)),
    readBase64: async uri => fs.readFileSync(uri, 'base64'),
    writeFile: (uri, content) => fs.writeFileSync(uri, content),
    moveFile: async (sourceUri, destinationUri) => fs.renameSync(sourceUri, destinationUri),
    copyFile: async (sourceUri, destinationUri) => fs.copyFileSync(sourceUri, destinationUri),
    deleteFile: uri => fs.rmSync(uri, { force: true }),
    deleteDirectory: uri => fs.rmSync(uri, { force: true, recursive: true }),
    openReader,
    openWriter,
  };
}
