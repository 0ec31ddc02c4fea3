import { updateCalendarSyncResults } from '../../../database/repositories/calendarEventRepository';
import {
  deleteCalendarTasks,
  listCalendarTasks,
} from '../../../database/repositories/calendarTaskRepository';
import { getProfile } from '../../../database/repositories/profileRepository';
import { listMarkedEvents } from './listMarkedEvents';
import { syncNoteEvent } from './syncNoteEvent';

/** Returns the SyncContext of one batch, whose notes share the search of each date. */
async function createSyncContext(services, profile, today) {
  const { calendar } = services;
  const calendars = await calendar.listWritableCalendars();
  const searchesByDate = new Map();

  function listEventsOnDate(date) {
    if (!searchesByDate.has(date)) {
      const dateRange = { firstDate: date, lastDate: date };
      searchesByDate.set(date, listMarkedEvents(services, calendars, dateRange));
    }
    return searchesByDate.get(date);
  }

  // A chosen calendar that has been deleted counts as no choice.
  const calendarId = calendars.find(({ id }) => id === profile.calendarId)?.id ?? null;
  return { calendar, calendars, profile: { ...profile, calendarId }, today, listEventsOnDate };
}

/**
 * Syncs the events of `noteIds` and stores the results in one commit. The tasks of a failed note
 * stay queued. Returns `{ changedCount, failedCount }`, both in notes.
 */
export async function syncNoteBatch(services, noteIds, today) {
  const { database } = services;
  // The tasks are read first: a later change to the profile then raises their revision.
  const tasks = await listCalendarTasks(database, noteIds);
  const profile = await getProfile(database);
  const results = [];
  const completedTasks = [];
  let context;

  for (const noteId of noteIds) {
    const noteTasks = tasks.filter(task => task.noteId === noteId);
    try {
      context ??= await createSyncContext(services, profile, today);
      const eventId = await syncNoteEvent(context, noteTasks);
      results.push({ noteId, eventId, calendarSync: eventId ? 'synced' : 'off' });
      completedTasks.push(...noteTasks);
    } catch {
      results.push({ noteId, calendarSync: 'failed' });
    }
  }

  const changedCount = await database.runTransaction(async transaction => {
    await deleteCalendarTasks(transaction, completedTasks);
    return updateCalendarSyncResults(transaction, results);
  });
  const failedCount = results.filter(result => result.calendarSync === 'failed').length;
  return { changedCount, failedCount };
}
