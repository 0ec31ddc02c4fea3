import { ImageManipulator } from 'expo-image-manipulator';
import { isDiskFullError } from '../utils/errors';
import { createFiles } from './files';
import { createImageCompressor } from './imageCompressor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const files = createFiles();
const OUTPUT_URI = files.joinPath(files.cacheDirectoryUri, 'output.jpg');
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

/** Returns the native objects that the adapter will have obtained. */
function mockManipulator({ sourceSize = { width: 4000, height: 3000 }, saveAsync } = {}) {
  let size = sourceSize;
  const context = { release: jest.fn() };
  const nativeObjects = [context];
  context.resize = nextSize => {
    size = nextSize;
    return context;
  };
  context.renderAsync = async () => {
    nativeObjects.push({ ...size, saveAsync: () => saveAsync(size), release: jest.fn() });
    return nativeObjects.at(-1);
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return nativeObjects;
}

const createSaver = bytes => async size => {
  files.writeFile(OUTPUT_URI, bytes);
  return { uri: OUTPUT_URI, ...size };
};

const compressImage = () =>
  createImageCompressor(files).compressImage('source', { maxLongEdge: 1600, quality: 0.7 });

test.each([
  [4000, 3000, { width: 1600, height: 1200 }],
  [3000, 4000, { width: 1200, height: 1600 }],
  [800, 600, { width: 800, height: 600 }],
])('scales %i × %i to %j', async (width, height, expectedSize) => {
  mockManipulator({ sourceSize: { width, height }, saveAsync: createSaver(JPEG_BYTES) });

  expect(await compressImage()).toEqual({ uri: OUTPUT_URI, ...expectedSize });
});

test('releases the context and both bitmaps when saving fails', async () => {
  const nativeObjects = mockManipulator({ saveAsync: () => Promise.reject(new Error('failed')) });

  await expect(compressImage()).rejects.toThrow('failed');

  expect(nativeObjects.map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1]);
});

test.each([0, 3])('deletes an output cut at %i bytes and reports a full disk', async byteCount => {
  mockManipulator({ saveAsync: createSaver(JPEG_BYTES.slice(0, byteCount)) });

  expect(await compressImage().catch(isDiskFullError)).toBe(true);
  expect(files.getFileInfo(OUTPUT_URI)).toBeNull();
});
