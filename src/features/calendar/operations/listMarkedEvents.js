import { splitIntoChunks } from '../../../utils/arrays';
import { createYielder } from '../../../utils/async';
import { addCalendarDays } from '../../../utils/dates';
import { parseEventMarker } from '../utils/eventContent';

// iOS returns at most four years of events for one query.
const WINDOW_DAY_COUNT = 366;
const EVENTS_PER_CHUNK = 200;

/**
 * Returns the Vanbook events of `calendars` around the date range, each with its marker's noteId
 * and customerId. A timed event with a marker is the user's own copy, and is left out.
 */
export async function listMarkedEvents({ calendar }, calendars, { firstDate, lastDate }) {
  const calendarIds = calendars.map(({ id }) => id);
  const eventsById = new Map();
  const yieldIfDue = createYielder();
  let windowStart = firstDate;
  while (calendarIds.length > 0 && windowStart <= lastDate) {
    const windowEnd = addCalendarDays(windowStart, WINDOW_DAY_COUNT);
    const events = await calendar.listEvents(calendarIds, {
      firstDate: windowStart,
      lastDate: windowEnd < lastDate ? windowEnd : lastDate,
    });
    const allDayEvents = events.filter(({ isAllDay }) => isAllDay);
    for (const chunk of splitIntoChunks(allDayEvents, EVENTS_PER_CHUNK)) {
      chunk.forEach(event => eventsById.set(event.id, { ...event, ...parseEventMarker(event) }));
      await yieldIfDue();
    }
    windowStart = windowEnd;
  }
  return [...eventsById.values()].filter(event => event.noteId);
}
