/**
 * @typedef {object} PhotoChanges What the editor did to a note's photos. Unlike a copy of the whole
 *   list, it cannot bring back a photo that was deleted from the saved note meanwhile.
 * @property {object[]} added Results of importPhoto.
 * @property {string[]} removedIds Ids of saved or added photos.
 * @property {Object<string, ?string>} captionsById
 */

/** @type {PhotoChanges} */
export const NO_PHOTO_CHANGES = { added: [], removedIds: [], captionsById: {} };

/** Returns the note's photos after `photoChanges`. Applying the same changes twice adds nothing. */
export function applyPhotoChanges(savedPhotos, { added, removedIds, captionsById }) {
  const unsavedPhotos = added.filter(photo => !savedPhotos.some(({ id }) => id === photo.id));
  return [...savedPhotos, ...unsavedPhotos]
    .filter(photo => !removedIds.includes(photo.id))
    .map(photo =>
      photo.id in captionsById ? { ...photo, caption: captionsById[photo.id] } : photo,
    );
}
