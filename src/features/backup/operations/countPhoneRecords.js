import { countRecords, isDatabaseCorrupt } from '../../../database/repositories/backupRepository';

/** Resolves with the counts of what restoring `backup` replaces; null for a corrupt database. */
export async function countPhoneRecords({ database }, backup) {
  const backupNoteIds = backup.records.notes.map(({ id }) => id);
  return (await isDatabaseCorrupt(database)) ? null : countRecords(database, backupNoteIds);
}
