import { buildEventFields, buildEventNotes, parseEventMarker } from '../utils/eventContent';
import { findTargetCalendar } from '../utils/targetCalendar';

/**
 * @typedef {object} SyncContext
 * @property {object} calendar The calendar service.
 * @property {object[]} calendars The writable calendars.
 * @property {object} profile
 * @property {string} today
 * @property {(date: string) => Promise<object[]>} listEventsOnDate Events with their marker.
 */

// The search by date finds an event whose id was never stored, after a crash or on a new phone.
// The lookup by id finds one that the user has moved. An id alone proves nothing, because Android
// reuses ids, so both check the marker.
async function findNoteEvents({ calendar, calendars, listEventsOnDate }, tasks) {
  const [{ noteId, calendarEventId }] = tasks;
  const eventsById = new Map();
  for (const { date } of tasks) {
    const events = await listEventsOnDate(date);
    events
      .filter(event => event.noteId === noteId)
      .forEach(event => eventsById.set(event.id, event));
  }
  for (const id of new Set([calendarEventId, ...tasks.map(task => task.eventId)])) {
    const event = id && !eventsById.has(id) ? await calendar.getEvent(id) : null;
    const isWritable = calendars.some(candidate => candidate.id === event?.calendarId);
    if (isWritable && parseEventMarker(event).noteId === noteId) {
      eventsById.set(id, event);
    }
  }
  // The event that the note already refers to comes first, so that it is the one kept.
  const linkedEvent = eventsById.get(calendarEventId);
  return [...new Set([linkedEvent, ...eventsById.values()])].filter(Boolean);
}

async function deleteEventsExcept({ calendar }, events, keptEvent) {
  for (const event of events.filter(candidate => candidate !== keptEvent)) {
    await calendar.deleteEvent(event.id);
  }
}

async function createEvent(context, note, oldEvents) {
  const { calendar, calendars, profile } = context;
  const targetCalendar = findTargetCalendar(calendars, profile.calendarId);
  // A hidden calendar cannot be searched, so a retry there could create a duplicate.
  if (!targetCalendar?.isVisible) {
    throw new Error(`No visible writable calendar for calendarId ${profile.calendarId}`);
  }
  await deleteEventsExcept(context, oldEvents, null);
  return calendar.createEvent({
    ...buildEventFields(note, profile.reminderTime),
    calendarId: targetCalendar.id,
    notes: buildEventNotes(note),
    location: '',
  });
}

async function writeExpectedEvent(context, note, events) {
  const { calendarId, reminderTime } = context.profile;
  // Until the user chooses a calendar, an event stays in the one where it was found.
  const event = events.find(candidate => !calendarId || candidate.calendarId === calendarId);
  if (!event) {
    return createEvent(context, note, events);
  }
  await deleteEventsExcept(context, events, event);
  const fields = buildEventFields(note, reminderTime);
  if (Object.entries(fields).some(([name, value]) => event[name] !== value)) {
    await context.calendar.updateEvent({ ...event, ...fields });
  }
  return event.id;
}

/**
 * Makes the calendar agree with one note, and returns the id of its event or null. `tasks` are the
 * note's rows from listCalendarTasks. It is idempotent, so a retry after any failure is safe.
 *
 * @param {SyncContext} context
 */
export async function syncNoteEvent(context, tasks) {
  const [note] = tasks;
  const events = await findNoteEvents(context, tasks);
  if (note.isEventExpected) {
    return writeExpectedEvent(context, note, events);
  }
  const isReplacedByLaterNote = note.addToCalendar && note.nextDueDate;
  const pastEvent = isReplacedByLaterNote ? events.find(({ date }) => date < context.today) : null;
  await deleteEventsExcept(context, events, pastEvent);
  return pastEvent?.id ?? null;
}
