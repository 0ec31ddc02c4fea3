import { formatIsoDate } from '../../../utils/dates';
import { AppError } from '../../../utils/errors';
import { createShareDirectory } from '../../../utils/sharedFiles';
import { getPhotoDirectoryUri } from './photoDirectory';

/** Shares a copy, which has a readable name and outlives a deletion of the photo. */
export async function sharePhoto(services, { fileName, takenAt }) {
  const { files, shareSheet } = services;
  const photoUri = files.joinPath(await getPhotoDirectoryUri(services), fileName);
  if (!files.getFileInfo(photoUri)) {
    throw new AppError(`The photo directory has no file with fileName ${fileName}`, {
      code: 'PHOTO_MISSING',
      userMessage: 'This photo is missing from your phone, so it can’t be shared.',
    });
  }
  const copyName = `Photo-${formatIsoDate(new Date(takenAt))}.jpg`;
  const copyUri = files.joinPath(createShareDirectory(files, 'photo'), copyName);
  await files.copyFile(photoUri, copyUri);
  await shareSheet.shareFile(copyUri, { mimeType: 'image/jpeg', title: 'Share photo' });
}
