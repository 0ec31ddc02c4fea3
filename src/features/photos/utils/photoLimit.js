import { MAX_PHOTOS_PER_NOTE } from '../../../utils/limits';

export const PHOTO_LIMIT_MESSAGE = `A note can hold up to ${MAX_PHOTOS_PER_NOTE} photos.`;
