import { getCustomer } from '../../../database/repositories/customerRepository';
import { getNote } from '../../../database/repositories/noteRepository';
import { listNotePhotos } from '../../../database/repositories/photoRepository';
import { listServiceTypes } from '../../../database/repositories/serviceTypeRepository';

/** Returns the note with its `customer`, `serviceName` and `photos`, or null. */
export function getNoteDetails({ database }, noteId) {
  return database.runTransaction(async transaction => {
    const note = await getNote(transaction, noteId);
    if (!note) {
      return null;
    }
    const serviceTypes = await listServiceTypes(transaction);
    return {
      ...note,
      customer: await getCustomer(transaction, note.customerId),
      serviceName: serviceTypes.find(type => type.id === note.serviceTypeId)?.name ?? null,
      photos: await listNotePhotos(transaction, noteId),
    };
  });
}
