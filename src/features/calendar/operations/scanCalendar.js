import {
  filterUnlinkedEvents,
  getLastCalendarDate,
  listExpectedEvents,
} from '../../../database/repositories/calendarEventRepository';
import { insertCalendarTasks } from '../../../database/repositories/calendarTaskRepository';
import { addCalendarDays } from '../../../utils/dates';
import { MAX_INTERVAL_DAYS } from '../../../utils/limits';
import { listMarkedEvents } from './listMarkedEvents';

const SCAN_MARGIN_DAYS = 366;

async function getScanRange(database, today) {
  const lastDueDate = (await getLastCalendarDate(database)) ?? today;
  // The median of three dates clamps lastDueDate between the other two.
  const [, lastDate] = [today, lastDueDate, addCalendarDays(today, MAX_INTERVAL_DAYS)].sort();
  return {
    firstDate: addCalendarDays(today, -SCAN_MARGIN_DAYS),
    lastDate: addCalendarDays(lastDate, SCAN_MARGIN_DAYS),
  };
}

/**
 * Queues the notes whose future event is missing, and the events that no note refers to. An event
 * of an unknown customer is left alone: another Vanbook user may share the calendar.
 */
export async function scanCalendar(services, today) {
  const { calendar, database } = services;
  const calendars = await calendar.listWritableCalendars();
  const events = await listMarkedEvents(services, calendars, await getScanRange(database, today));
  const noteIdsByEventId = new Map(events.map(event => [event.id, event.noteId]));

  const expectedEvents = await listExpectedEvents(database, today);
  const missingEvents = expectedEvents.filter(
    ({ eventId, noteId }) => noteIdsByEventId.get(eventId) !== noteId,
  );
  const unlinkedEvents = await filterUnlinkedEvents(
    database,
    events.map(({ id, noteId, customerId, date }) => ({ eventId: id, noteId, customerId, date })),
  );
  await insertCalendarTasks(database, [...missingEvents, ...unlinkedEvents]);
}
