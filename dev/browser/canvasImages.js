import { getScaledSize } from '../../src/utils/imageSize';
import { writeCacheBlob } from './fileTransfer';

async function writeJpegFile(files, image, { width, height }, quality) {
  // toDataURL is synchronous; toBlob waits for idle time, up to a second for each image.
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d', { willReadFrequently: true }).drawImage(image, 0, 0, width, height);
  const response = await fetch(canvas.toDataURL('image/jpeg', quality));
  return writeCacheBlob(files, await response.blob());
}

export function createImageCompressor(files) {
  return {
    async compressImage(sourceUri, { maxLongEdge, quality }) {
      const bitmap = await createImageBitmap(new Blob([await files.readBytes(sourceUri)]));
      const size = getScaledSize(bitmap, maxLongEdge);
      return { uri: await writeJpegFile(files, bitmap, size, quality), ...size };
    },
  };
}

/** Renders the image at `imageUrl` to a JPEG cache file and resolves with its URI. */
export async function renderImageFile(files, imageUrl) {
  const image = Object.assign(new Image(), { src: imageUrl });
  await image.decode();
  return writeJpegFile(files, image, image, 0.8);
}
