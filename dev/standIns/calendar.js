import { addCalendarDays } from '../../src/utils/dates';

const SEARCH_MARGIN_DAYS = 2;

function buildCalendar(id, title, accountName, color) {
  return { id, title, accountName, color, isDefault: id === 'personal', isVisible: true };
}

/**
 * A calendar with the stricter behaviour of each platform. Tests drive it through these fields:
 * - `permission`: 'undetermined', 'granted' or 'denied'. The prompt sets it to `promptAnswer`.
 * - `calendars` and `events`: the phone's content.
 * - `failingMethods`: names of the methods that reject.
 * - `isWriteKeptOnFailure`: a failing write still takes effect, as it does before a crash.
 */
export function createCalendarStandIn() {
  let lastEventId = 0;

  function assertSuccess(methodName) {
    if (standIn.permission !== 'granted') {
      throw new Error(`${methodName} requires permission 'granted', not '${standIn.permission}'`);
    }
    if (standIn.failingMethods.includes(methodName)) {
      throw new Error(`${methodName} is in failingMethods`);
    }
  }

  function runWrite(methodName, write) {
    if (!standIn.isWriteKeptOnFailure || standIn.permission !== 'granted') {
      assertSuccess(methodName);
    }
    const result = write();
    assertSuccess(methodName);
    return result;
  }

  const findCalendar = id => standIn.calendars.find(calendar => calendar.id === id);
  const findEvent = id => standIn.events.find(event => event.id === id);

  const standIn = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    permissionRequestCount: 0,
    failingMethods: [],
    isWriteKeptOnFailure: false,
    events: [],
    calendars: [
      buildCalendar('personal', 'Personal', 'ray@example.com', '#3F7FD9'),
      buildCalendar('work', 'Work', 'ray@example.com', '#E08A1E'),
      buildCalendar('family', 'Family', 'Shared', '#2E9E6B'),
    ],

    /** Deletes a calendar with its events, as the user would in the calendar app. */
    removeCalendar(id) {
      standIn.calendars = standIn.calendars.filter(calendar => calendar.id !== id);
      standIn.events = standIn.events.filter(event => event.calendarId !== id);
    },

    hasPermission: async () => standIn.permission === 'granted',

    async requestPermission() {
      standIn.permissionRequestCount += 1;
      if (standIn.permission === 'undetermined') {
        standIn.permission = standIn.promptAnswer;
      }
      return standIn.permission === 'granted';
    },

    async listWritableCalendars() {
      assertSuccess('listWritableCalendars');
      return standIn.calendars.map(calendar => ({ ...calendar }));
    },

    async listEvents(calendarIds, { firstDate, lastDate }) {
      assertSuccess('listEvents');
      if (calendarIds.length === 0) {
        throw new Error('calendarIds must not be empty');
      }
      const dateBefore = addCalendarDays(firstDate, -SEARCH_MARGIN_DAYS);
      const dateAfter = addCalendarDays(lastDate, SEARCH_MARGIN_DAYS);
      const visibleIds = calendarIds.filter(id => findCalendar(id)?.isVisible);
      return standIn.events
        .filter(({ date }) => date > dateBefore && date < dateAfter)
        .filter(({ calendarId }) => visibleIds.includes(calendarId))
        .map(event => ({ ...event }));
    },

    async getEvent(id) {
      assertSuccess('getEvent');
      const event = findEvent(id);
      return event ? { ...event } : null;
    },

    createEvent: async event =>
      runWrite('createEvent', () => {
        if (!findCalendar(event.calendarId)) {
          throw new Error(`No calendar has id ${event.calendarId}`);
        }
        lastEventId += 1;
        standIn.events.push({ isAllDay: true, ...event, id: String(lastEventId) });
        return String(lastEventId);
      }),

    // As on Android, this ignores calendarId and succeeds for a missing event.
    updateEvent: async ({ calendarId, ...fields }) =>
      runWrite('updateEvent', () => {
        Object.assign(findEvent(fields.id) ?? {}, fields, { isAllDay: true });
      }),

    deleteEvent: async id =>
      runWrite('deleteEvent', () => {
        if (!findEvent(id)) {
          throw new Error(`No event has id ${id}`);
        }
        standIn.events = standIn.events.filter(event => event.id !== id);
      }),
  };
  return standIn;
}
