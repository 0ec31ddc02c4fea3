/** Writes `blob` to a new cache file and resolves with its URI. */
export async function writeCacheBlob(files, blob) {
  const uri = files.joinPath(files.cacheDirectoryUri, crypto.randomUUID());
  files.writeFile(uri, new Uint8Array(await blob.arrayBuffer()));
  return uri;
}

/** Opens the browser's file chooser. Resolves with an empty array on cancel. */
function chooseFiles(inputProperties) {
  const input = Object.assign(document.createElement('input'), { type: 'file' }, inputProperties);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => resolve([...input.files]);
    input.click();
  });
}

/** Ignores the limit, as older Android does. */
export function createGallery(files) {
  return {
    async pickImages() {
      const images = await chooseFiles({ accept: 'image/*', multiple: true });
      return Promise.all(images.map(async image => ({ uri: await writeCacheBlob(files, image) })));
    },
  };
}

export function createDocumentPicker(files) {
  return {
    async pickFile() {
      const [file] = await chooseFiles();
      return file ? { name: file.name, uri: await writeCacheBlob(files, file) } : null;
    },
  };
}

/** Extends the recording `shareSheet` stand-in with a download of each shared file. */
export function addDownload(shareSheet, files) {
  return {
    ...shareSheet,
    async shareFile(uri, options) {
      await shareSheet.shareFile(uri, options);
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([await files.readBytes(uri)]));
      link.download = uri.split('/').at(-1);
      link.click();
    },
  };
}
