import {
  filterUnlinkedEvents,
  getLastCalendarDate,
  listExpectedEvents,
} from '../../../database/repositories/calendarEventRepository';
import { insertCalendarTasks } from '../../../database/repositories/calendarTaskRepository';
import { addCalendarDays, formatIsoDate } from '../../../utils/dates';
import { MAX_INTERVAL_DAYS } from '../../../utils/limits';
import { listMarkedEvents } from './listMarkedEvents';

const RESTORE_MARGIN_DAYS = 366;

async function getScanRange(database, today, marginDayCount) {
  const lastDueDate = (await getLastCalendarDate(database)) ?? today;
  // The median of three dates clamps lastDueDate between the other two.
  const [, lastDate] = [today, lastDueDate, addCalendarDays(today, MAX_INTERVAL_DAYS)].sort();
  return {
    firstDate: addCalendarDays(today, -marginDayCount),
    lastDate: addCalendarDays(lastDate, marginDayCount),
  };
}

/**
 * Queues the notes whose future event is missing, and the events that no note refers to. An event
 * of an unknown customer is left alone: another Vanbook user may share the calendar.
 */
async function scanCalendar(services, today, marginDayCount) {
  const { calendar, database } = services;
  const calendars = await calendar.listWritableCalendars();
  const dateRange = await getScanRange(database, today, marginDayCount);
  const events = await listMarkedEvents(services, calendars, dateRange);
  const noteIdsByEventId = new Map(events.map(event => [event.id, event.noteId]));

  const expectedEvents = await listExpectedEvents(database, today);
  const missingEvents = expectedEvents.filter(
    ({ eventId, noteId }) => noteIdsByEventId.get(eventId) !== noteId,
  );
  const expectedNoteIdsByEventId = new Map(
    expectedEvents.map(({ eventId, noteId }) => [eventId, noteId]),
  );
  const otherEvents = events.filter(
    ({ id, noteId }) => expectedNoteIdsByEventId.get(id) !== noteId,
  );
  const unlinkedEvents = await filterUnlinkedEvents(
    database,
    otherEvents.map(({ id, noteId, customerId, date }) => ({
      eventId: id,
      noteId,
      customerId,
      date,
    })),
  );
  await insertCalendarTasks(database, [...missingEvents, ...unlinkedEvents]);
}

/** The margins cover the events that were moved or added after the backup was made. */
export function scanAfterRestore(services, today) {
  return scanCalendar(services, today, RESTORE_MARGIN_DAYS);
}

/**
 * Scans from today to the last due date, and not at all without access or without such a date. It
 * only queues tasks, so it can run beside syncCalendar.
 */
export async function scanUpcomingEvents(services) {
  const { calendar, clock, database } = services;
  const today = formatIsoDate(clock.getNow());
  const lastDueDate = await getLastCalendarDate(database);
  if (lastDueDate && lastDueDate >= today && (await calendar.hasPermission())) {
    await scanCalendar(services, today, 0);
  }
}
