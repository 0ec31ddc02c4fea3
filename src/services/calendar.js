import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import * as ExpoCalendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { addCalendarDays, formatIsoDate, parseIsoDate } from '../utils/dates';

/**
 * @typedef {object} CalendarEvent
 * @property {string} id
 * @property {string} calendarId
 * @property {string} title
 * @property {string} notes
 * @property {string} location
 * @property {string} date The start day, as YYYY-MM-DD.
 * @property {boolean} isAllDay Read only: every written event is all-day.
 * @property {number | null} alarmMinutes Minutes from the start of the event to its first alarm.
 */

// Android's code, then iOS's.
const NOT_FOUND_CODES = ['E_EVENT_NOT_FOUND', 'ERR_EVENT_NOT_FOUND'];
// Android returns only the events that lie wholly inside the range, and stores all-day ones in UTC.
const SEARCH_MARGIN_DAYS = 2;

const isAndroid = () => Platform.OS === 'android';

// Android stores an all-day event at UTC midnight; local midnight shifts it by a day east of UTC.
function buildAllDayFields(date) {
  if (isAndroid()) {
    return {
      startDate: new Date(`${date}T00:00:00Z`),
      endDate: new Date(`${addCalendarDays(date, 1)}T00:00:00Z`),
      timeZone: 'UTC',
      endTimeZone: 'UTC',
    };
  }
  return { startDate: startOfDay(parseIsoDate(date)), endDate: endOfDay(parseIsoDate(date)) };
}

// An update resets the fields that it omits, so it sends them all.
function buildEventDetails({ title, notes, location, date, alarmMinutes }) {
  return {
    title,
    notes,
    location,
    allDay: true,
    ...buildAllDayFields(date),
    availability: ExpoCalendar.Availability.FREE,
    alarms: [{ relativeOffset: alarmMinutes, method: ExpoCalendar.AlarmMethod.ALERT }],
  };
}

function parseEvent({ id, calendarId, title, notes, location, allDay, startDate, alarms }) {
  return {
    id,
    calendarId,
    title: title ?? '',
    notes: notes ?? '',
    location: location ?? '',
    date: isAndroid() && allDay ? startDate.slice(0, 10) : formatIsoDate(new Date(startDate)),
    isAllDay: allDay,
    alarmMinutes: alarms?.[0]?.relativeOffset ?? null,
  };
}

async function findDefaultCalendarId(calendars) {
  if (isAndroid()) {
    return calendars.find(calendar => calendar.isPrimary && calendar.isVisible)?.id;
  }
  // This rejects when iOS has no default calendar.
  return (await ExpoCalendar.getDefaultCalendarAsync().catch(() => null))?.id;
}

export function createCalendar() {
  return {
    hasPermission: async () => (await ExpoCalendar.getCalendarPermissionsAsync()).granted,

    /** Shows the system prompt unless the user has already decided. */
    requestPermission: async () => (await ExpoCalendar.requestCalendarPermissionsAsync()).granted,

    /** Resolves with `{ id, title, accountName, color, isDefault, isVisible }` for each one. */
    async listWritableCalendars() {
      const allCalendars = await ExpoCalendar.getCalendarsAsync(ExpoCalendar.EntityTypes.EVENT);
      const calendars = allCalendars.filter(calendar => calendar.allowsModifications);
      const defaultId = await findDefaultCalendarId(calendars);
      return calendars.map(({ id, title, source, color, isVisible }) => ({
        id,
        title: title ?? 'Calendar',
        accountName: source?.name ?? null,
        color: color ?? null,
        isDefault: id === defaultId,
        // Only Android hides a calendar from listEvents.
        isVisible: isVisible ?? true,
      }));
    },

    /** Resolves with the events around the range, which iOS cuts off after four years. */
    async listEvents(calendarIds, { firstDate, lastDate }) {
      const events = await ExpoCalendar.getEventsAsync(
        calendarIds,
        parseIsoDate(addCalendarDays(firstDate, -SEARCH_MARGIN_DAYS)),
        parseIsoDate(addCalendarDays(lastDate, SEARCH_MARGIN_DAYS)),
      );
      return events.map(parseEvent);
    },

    /** Resolves with null when the event does not exist. */
    async getEvent(id) {
      try {
        return parseEvent(await ExpoCalendar.getEventAsync(id));
      } catch (error) {
        if (NOT_FOUND_CODES.includes(error.code)) {
          return null;
        }
        throw error;
      }
    },

    /** Resolves with the id of the new event. */
    createEvent: event => ExpoCalendar.createEventAsync(event.calendarId, buildEventDetails(event)),

    /** Cannot change the calendar. On Android it also resolves when the event is missing. */
    updateEvent: event => ExpoCalendar.updateEventAsync(event.id, buildEventDetails(event)),

    deleteEvent: id => ExpoCalendar.deleteEventAsync(id),
  };
}
