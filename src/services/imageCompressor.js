import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getScaledSize } from '../utils/imageSize';

/**
 * @typedef {object} ImageCompressor
 * @property {(sourceUri: string, options: {maxLongEdge: number, quality: number}) =>
 *   Promise<{uri: string, width: number, height: number}>} compressImage Writes an upright JPEG
 *   without EXIF data to the cache; the caller moves or deletes it. `quality` is from 0 to 1.
 *   Rejects when the source cannot be decoded or the disk is full.
 */

const JPEG_END_MARKER = [0xff, 0xd9];

async function saveScaledJpeg(sourceUri, { maxLongEdge, quality }) {
  const context = ImageManipulator.manipulate(sourceUri);
  let sourceImage;
  let scaledImage;
  try {
    // The first render applies the EXIF orientation, which decides the long edge.
    sourceImage = await context.renderAsync();
    scaledImage = await context.resize(getScaledSize(sourceImage, maxLongEdge)).renderAsync();
    return await scaledImage.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  } finally {
    scaledImage?.release();
    sourceImage?.release();
    context.release();
  }
}

function hasJpegEndMarker(files, uri) {
  const reader = files.openReader(uri);
  try {
    const { length } = JPEG_END_MARKER;
    const lastBytes = reader.read(Math.max(0, reader.byteSize - length), length);
    return JPEG_END_MARKER.every((byte, index) => lastBytes[index] === byte);
  } finally {
    reader.close();
  }
}

/** @returns {ImageCompressor} */
export function createImageCompressor(files) {
  return {
    async compressImage(sourceUri, options) {
      const { uri, width, height } = await saveScaledJpeg(sourceUri, options);
      // On Android, saveAsync ignores a failed write and resolves with a truncated file.
      if (!hasJpegEndMarker(files, uri)) {
        files.deleteFile(uri);
        throw Object.assign(new Error(`The JPEG at uri ${uri} is truncated`), { code: 'ENOSPC' });
      }
      return { uri, width, height };
    },
  };
}
