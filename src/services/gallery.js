import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';

/**
 * @typedef {object} Gallery
 * @property {(options: {limit: number}) => Promise<{uri: string, takenAt?: string}[]>} pickImages
 *   Opens the system photo picker, which needs no permission. Resolves with copies, in the cache on
 *   Android and in the temporary directory on iOS, or with [] on cancel. Older Android versions
 *   ignore `limit`. `takenAt` is an ISO timestamp, present only on Android and only for an image
 *   with an EXIF date.
 */

const ANDROID_COPY_PREFIX = 'rn_image_picker_lib_temp_';

async function deleteAndroidCopies(files) {
  const names = await files.listNames(files.cacheDirectoryUri);
  for (const name of names.filter(fileName => fileName.startsWith(ANDROID_COPY_PREFIX))) {
    files.deleteFile(files.joinPath(files.cacheDirectoryUri, name));
  }
}

async function launchPicker(options) {
  const response = await launchImageLibrary({ mediaType: 'photo', ...options });
  if (response.errorCode) {
    throw new Error(
      `launchImageLibrary failed with errorCode ${response.errorCode}: ${response.errorMessage}`,
    );
  }
  return (response.assets ?? []).map(({ uri, timestamp }) =>
    timestamp ? { uri, takenAt: parseISO(timestamp).toISOString() } : { uri },
  );
}

/** @returns {Gallery} */
export function createGallery(files) {
  if (Platform.OS === 'ios') {
    // includeExtra would add the date, but makes iOS ask for access to the whole photo library.
    return { pickImages: ({ limit }) => launchPicker({ selectionLimit: limit }) };
  }

  let isFirstPick = true;
  return {
    async pickImages({ limit }) {
      // On Android the library leaves a second full-size copy of each image in the cache. Before
      // the first pick of a launch, no copy is in use.
      if (isFirstPick) {
        isFirstPick = false;
        await deleteAndroidCopies(files);
      }
      return launchPicker({ selectionLimit: limit, includeExtra: true });
    },
  };
}
