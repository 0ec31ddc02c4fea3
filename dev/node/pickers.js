import { randomUUID } from 'node:crypto';

function writeCacheFile(files, content) {
  const uri = files.joinPath(files.cacheDirectoryUri, randomUUID());
  files.writeFile(uri, content);
  return uri;
}

/** Returns the queued images once, ignoring the limit as older Android does; then cancels. */
export function createGalleryStandIn(files) {
  let queuedContents = [];
  return {
    queueImages(contents) {
      queuedContents = contents;
    },
    async pickImages() {
      const images = queuedContents.map(content => ({ uri: writeCacheFile(files, content) }));
      queuedContents = [];
      return images;
    },
  };
}

/** Returns a cached copy of the queued file once; then cancels. */
export function createDocumentPickerStandIn(files) {
  let queuedFile = null;
  return {
    queueFile(name, content) {
      queuedFile = { name, content };
    },
    async pickFile() {
      const file = queuedFile;
      queuedFile = null;
      return file && { name: file.name, uri: writeCacheFile(files, file.content) };
    },
  };
}
