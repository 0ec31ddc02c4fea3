import { countRecords, isDatabaseCorrupt } from '../../../database/repositories/backupRepository';

/** Resolves with the counts of what a restore would replace, or null for a corrupt database. */
export async function countPhoneRecords({ database }) {
  return (await isDatabaseCorrupt(database)) ? null : countRecords(database);
}
