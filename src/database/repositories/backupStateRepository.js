/** `newJobCount` counts the notes logged, as opposed to imported, after lastBackupAt. */
export function getBackupState(database) {
  return database.getFirst(
    `SELECT lastBackupAt, changeCount, reminderDate,
       EXISTS (SELECT 1 FROM customer) AS hasCustomers,
       (SELECT count(*) FROM serviceNote
        WHERE imported = 0 AND createdAt > coalesce(lastBackupAt, '')) AS newJobCount
     FROM backupState`,
  );
}

export async function updateReminderDate(database, reminderDate) {
  await database.run('UPDATE backupState SET reminderDate = ?', [reminderDate]);
}

/** `changeCount` is its value in the snapshot, so that a change during the export stays counted. */
export async function recordBackup(database, { createdAt, changeCount }) {
  await database.run(
    'UPDATE backupState SET lastBackupAt = ?, changeCount = changeCount - ?, reminderDate = NULL',
    [createdAt, changeCount],
  );
}
