import { deleteUnchangedImportedCustomers } from '../../../database/repositories/customerImportRepository';

/** Removes the customers on importCustomers' `receipt`, except those with work done since. */
export async function undoImport({ database }, receipt) {
  const removedCount = await deleteUnchangedImportedCustomers(database, receipt);
  return { removedCount };
}
