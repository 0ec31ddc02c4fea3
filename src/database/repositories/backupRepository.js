import { insertCustomerRows, listAllCustomers } from './customerRepository';
import { insertNoteRows, NOTE_COLUMNS, parseNoteRow } from './noteRepository';
import { insertPhotoRows, PHOTO_COLUMNS } from './photoRepository';
import { getProfile, updateProfile } from './profileRepository';
import { listServiceTypes, upsertServiceTypes } from './serviceTypeRepository';
import { listSquareBackupRecords, replaceSquareBackupRecords } from './squareBackupRepository';

// A negative cache_size is in KiB. SQLite's default of 2 MB makes a large restore twice as slow.
const RESTORE_CACHE_SIZE = -64_000;

// Each customer's latest note comes first, so that a restore writes each Due entry once.
async function listAllNotes(database) {
  const rows = await database.getAll(
    `SELECT ${NOTE_COLUMNS} FROM serviceNote
     ORDER BY customerId DESC, date DESC, createdAt DESC, id DESC`,
  );
  return rows.map(({ calendarEventId, calendarSync, ...row }) => parseNoteRow(row));
}

/** Returns everything that the user owns, without derived columns and this phone's state. */
export async function listBackupRecords(transaction) {
  const { calendarId, ...profile } = await getProfile(transaction);
  return {
    profile,
    serviceTypes: await listServiceTypes(transaction),
    customers: await listAllCustomers(transaction),
    notes: await listAllNotes(transaction),
    photos: await transaction.getAll(
      `SELECT ${PHOTO_COLUMNS} FROM photo ORDER BY noteId, position`,
    ),
    ...(await listSquareBackupRecords(transaction)),
  };
}

async function replaceRows(
  transaction,
  { profile, serviceTypes, customerRows, noteRows, photoRows, squareSkips, squareAliases },
) {
  // The cascade deletes notes, photos and drafts without refreshing Due entries note by note.
  await transaction.execute('DELETE FROM customer; DELETE FROM serviceType');
  await updateProfile(transaction, profile);
  await upsertServiceTypes(transaction, serviceTypes);
  await insertCustomerRows(transaction, customerRows);
  await insertNoteRows(transaction, noteRows);
  await insertPhotoRows(transaction, photoRows);
  await replaceSquareBackupRecords(transaction, { squareSkips, squareAliases });
}

/** `customerRows`, `noteRows` and `photoRows` of `rows` come from their repositories' builders. */
export async function replaceBackupRecords(transaction, rows) {
  const { cache_size: previousCacheSize } = await transaction.getFirst('PRAGMA cache_size');
  await transaction.execute(`PRAGMA cache_size = ${RESTORE_CACHE_SIZE}`);
  try {
    await replaceRows(transaction, rows);
  } finally {
    await transaction.execute(`PRAGMA cache_size = ${previousCacheSize}`);
  }
}

/** `phoneOnlyNoteCount` counts the notes whose id is not in `backupNoteIds`. */
export function countRecords(database, backupNoteIds) {
  return database.getFirst(
    `SELECT (SELECT count(*) FROM customer) AS customerCount,
       (SELECT count(*) FROM serviceNote) AS noteCount,
       (SELECT count(*) FROM photo) AS photoCount,
       (SELECT count(*) FROM noteDraft) AS draftCount,
       (SELECT count(*) FROM serviceNote WHERE id NOT IN (SELECT value FROM json_each(?)))
         AS phoneOnlyNoteCount`,
    [JSON.stringify(backupNoteIds)],
  );
}

/** Reads every page. A file can open normally and still be corrupt further in. */
export async function isDatabaseCorrupt(database) {
  try {
    const row = await database.getFirst('PRAGMA quick_check(1)');
    return row.quick_check !== 'ok';
  } catch (error) {
    if (/disk image is malformed/.test(error.message)) {
      return true;
    }
    throw error;
  }
}
