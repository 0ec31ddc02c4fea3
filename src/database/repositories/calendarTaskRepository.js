import { buildTaskInsert } from '../schema/calendar';

const NOTE_ID_LIST = '(SELECT value FROM json_each(?))';

/** Returns `{ hasTasks, scanRequestId }`. scanRequestId is the latest request's, or null. */
export function getPendingCalendarWork(database) {
  return database.getFirst(
    `SELECT EXISTS (SELECT 1 FROM calendarTask) AS hasTasks,
       (SELECT max(id) FROM calendarScanRequest) AS scanRequestId`,
  );
}

/** Returns the ids of the queued notes by date, with those due before `today` last. */
export async function listQueuedNoteIds(database, today) {
  const rows = await database.getAll(
    'SELECT noteId FROM calendarTask GROUP BY noteId ORDER BY max(date) < ?, max(date)',
    [today],
  );
  return rows.map(row => row.noteId);
}

/** Returns the tasks of `noteIds`, each with its note's fields, which are null after a deletion. */
export function listCalendarTasks(database, noteIds) {
  return database.getAll(
    `SELECT task.noteId, task.date, task.eventId, task.revision,
       expected.noteId IS NOT NULL AS isEventExpected,
       note.customerId, note.addToCalendar, note.nextDueDate, note.calendarEventId,
       serviceType.name AS serviceName, customer.firstName, customer.lastName
     FROM calendarTask AS task
     LEFT JOIN serviceNote AS note ON note.id = task.noteId
     LEFT JOIN customer ON customer.id = note.customerId
     LEFT JOIN serviceType ON serviceType.id = note.serviceTypeId
     LEFT JOIN (
       SELECT noteId FROM expectedCalendarEvent WHERE noteId IN ${NOTE_ID_LIST}
     ) AS expected ON expected.noteId = task.noteId
     WHERE task.noteId IN ${NOTE_ID_LIST}`,
    [JSON.stringify(noteIds), JSON.stringify(noteIds)],
  );
}

/** Each of `tasks` is `{ noteId, date, eventId }`. */
export async function insertCalendarTasks(database, tasks) {
  await database.run(
    buildTaskInsert(
      `SELECT value ->> 'noteId', value ->> 'date', value ->> 'eventId'
       FROM json_each(?) WHERE TRUE`,
    ),
    [JSON.stringify(tasks)],
  );
}

/** Spares a task whose revision has changed since listCalendarTasks returned it. */
export async function deleteCalendarTasks(database, tasks) {
  await database.run(
    `DELETE FROM calendarTask WHERE (noteId, date, revision) IN (
       SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)
     )`,
    [JSON.stringify(tasks.map(task => [task.noteId, task.date, task.revision]))],
  );
}

/** Returns true when a note that needs an event is queued. */
export async function hasQueuedDueDates(database, { includesDismissed }) {
  const row = await database.getFirst(
    `SELECT 1 FROM calendarTask AS task WHERE (? OR NOT task.isDismissed)
       AND EXISTS (SELECT 1 FROM expectedCalendarEvent WHERE noteId = task.noteId) LIMIT 1`,
    [Number(includesDismissed)],
  );
  return row !== null;
}

export async function dismissCalendarTasks(database) {
  await database.run('UPDATE calendarTask SET isDismissed = 1');
}

export async function deleteCalendarScanRequests(database, lastRequestId) {
  await database.run('DELETE FROM calendarScanRequest WHERE id <= ?', [lastRequestId]);
}
