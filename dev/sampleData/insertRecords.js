import {
  buildCustomerRow,
  insertCustomerRows,
} from '../../src/database/repositories/customerRepository';
import { buildNoteRow, insertNoteRows } from '../../src/database/repositories/noteRepository';
import { buildPhotoRow, insertPhotoRows } from '../../src/database/repositories/photoRepository';
import { updateProfile } from '../../src/database/repositories/profileRepository';
import { upsertServiceTypes } from '../../src/database/repositories/serviceTypeRepository';

/** Writes complete records in one transaction. Photo files are the caller's job. */
export function insertRecords(
  { database, regionCode },
  { profile, serviceTypes = [], customers = [], notes = [], photos = [] },
) {
  return database.runTransaction(async transaction => {
    if (profile) {
      await updateProfile(transaction, profile);
    }
    await upsertServiceTypes(transaction, serviceTypes);
    const customerRows = customers.map(customer => buildCustomerRow(customer, regionCode));
    await insertCustomerRows(transaction, customerRows);
    await insertNoteRows(transaction, notes.map(buildNoteRow));
    await insertPhotoRows(transaction, photos.map(buildPhotoRow));
  });
}
