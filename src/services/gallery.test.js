import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { createFiles } from './files';
import { createGallery } from './gallery';

jest.mock('expo-file-system/legacy', () => require('../../tests/support/legacyFileSystem'));

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const files = createFiles();

function createGalleryOn(platformName, response = { didCancel: true }) {
  jest.replaceProperty(Platform, 'OS', platformName);
  launchImageLibrary.mockResolvedValue(response);
  return createGallery(files);
}

function writeCacheFile(name) {
  const uri = files.joinPath(files.cacheDirectoryUri, name);
  files.writeFile(uri, name);
  return uri;
}

test('resolves with no images on cancel', async () => {
  expect(await createGalleryOn('ios').pickImages({ limit: 5 })).toEqual([]);
});

test('rejects when the response has an errorCode', async () => {
  const gallery = createGalleryOn('ios', { errorCode: 'others' });

  await expect(gallery.pickImages({ limit: 5 })).rejects.toThrow('errorCode others');
});

test('passes iOS no option that asks for library access', async () => {
  await createGalleryOn('ios').pickImages({ limit: 5 });

  expect(launchImageLibrary).toHaveBeenLastCalledWith({ mediaType: 'photo', selectionLimit: 5 });
});

test('converts an Android timestamp to UTC and omits an absent one', async () => {
  const assets = [
    { uri: 'dated', timestamp: '2027-01-08T18:30:00.000-0600' },
    { uri: 'undated', timestamp: null },
  ];

  expect(await createGalleryOn('android', { assets }).pickImages({ limit: 5 })).toStrictEqual([
    { uri: 'dated', takenAt: '2027-01-09T00:30:00.000Z' },
    { uri: 'undated' },
  ]);
});

test("deletes only the library's copies from earlier launches on Android", async () => {
  const staleCopyUri = writeCacheFile('rn_image_picker_lib_temp_1.jpg');
  const unrelatedUri = writeCacheFile('unrelated.jpg');
  const gallery = createGalleryOn('android');

  await gallery.pickImages({ limit: 5 });
  const currentCopyUri = writeCacheFile('rn_image_picker_lib_temp_2.jpg');
  await gallery.pickImages({ limit: 5 });

  const remainingUris = [staleCopyUri, unrelatedUri, currentCopyUri].filter(files.getFileInfo);
  expect(remainingUris).toEqual([unrelatedUri, currentCopyUri]);
});
