import { deletePhotoRow } from '../../../database/repositories/photoRepository';
import { deletePhotoFiles } from './deletePhotoFiles';

export async function deletePhoto(services, { id, fileName }) {
  await deletePhotoRow(services.database, id);
  await deletePhotoFiles(services, [fileName]);
}
