export function sumPhotoByteSizes(photos) {
  return photos.reduce((sum, photo) => sum + photo.byteSize, 0);
}
