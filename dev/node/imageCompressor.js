import { randomUUID } from 'node:crypto';
import { getScaledSize } from '../../src/utils/imageSize';

const CAMERA_IMAGE_SIZE = { width: 4032, height: 3024 };

/** Copies the file unchanged and reports a scaled camera size. An empty file fails to decode. */
export function createImageCompressorStandIn(files) {
  return {
    async compressImage(sourceUri, { maxLongEdge }) {
      if (!files.getFileInfo(sourceUri)?.byteSize) {
        throw new Error(`Cannot decode the image at sourceUri ${sourceUri}`);
      }
      const uri = files.joinPath(files.cacheDirectoryUri, `${randomUUID()}.jpg`);
      await files.copyFile(sourceUri, uri);
      return { uri, ...getScaledSize(CAMERA_IMAGE_SIZE, maxLongEdge) };
    },
  };
}
