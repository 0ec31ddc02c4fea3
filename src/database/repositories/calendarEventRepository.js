/**
 * Each of `results` is `{ noteId, calendarSync, eventId }`. A failed result keeps the note's event
 * id. Returns the number of notes that changed.
 */
export async function updateCalendarSyncResults(database, results) {
  const { changes } = await database.run(
    `UPDATE serviceNote SET calendarSync = result.calendarSync,
       calendarEventId = iif(result.calendarSync = 'failed', calendarEventId, result.eventId)
     FROM (
       SELECT value ->> 'noteId' AS noteId, value ->> 'calendarSync' AS calendarSync,
         value ->> 'eventId' AS eventId
       FROM json_each(?)
     ) AS result
     WHERE serviceNote.id = result.noteId AND (
       serviceNote.calendarSync != result.calendarSync
       OR (result.calendarSync != 'failed' AND calendarEventId IS NOT result.eventId)
     )`,
    [JSON.stringify(results)],
  );
  return changes;
}

/** Counts the failed notes with `noteId`, or of `customerId`. */
export async function countFailedCalendarNotes(database, { noteId, customerId }) {
  const row = await database.getFirst(
    `SELECT count(*) AS noteCount FROM serviceNote
     WHERE ${noteId ? 'id' : 'customerId'} = ? AND calendarSync = 'failed'`,
    [noteId ?? customerId],
  );
  return row.noteCount;
}

/** Returns the latest due date among the notes with the toggle on, or null. */
export async function getLastCalendarDate(database) {
  const row = await database.getFirst(
    'SELECT max(nextDueDate) AS lastDate FROM serviceNote WHERE addToCalendar',
  );
  return row.lastDate;
}

/** Returns `{ noteId, date, eventId }` for each event expected on or after `firstDate`. */
export function listExpectedEvents(database, firstDate) {
  return database.getAll(
    'SELECT noteId, dueDate AS date, eventId FROM expectedCalendarEvent WHERE dueDate >= ?',
    [firstDate],
  );
}

/**
 * Returns the `events`, each `{ noteId, customerId, date, eventId }`, that belong to an existing
 * customer and that their note does not refer to.
 */
export function filterUnlinkedEvents(database, events) {
  return database.getAll(
    `SELECT value ->> 'noteId' AS noteId, value ->> 'date' AS date, value ->> 'eventId' AS eventId
     FROM json_each(?)
     WHERE EXISTS (SELECT 1 FROM customer WHERE customer.id = value ->> 'customerId')
       AND NOT EXISTS (
         SELECT 1 FROM serviceNote
         WHERE serviceNote.id = value ->> 'noteId' AND calendarEventId = value ->> 'eventId'
       )`,
    [JSON.stringify(events)],
  );
}
