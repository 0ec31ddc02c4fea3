import { updateProfile } from '../../src/database/repositories/profileRepository';
import { buildNote, insertRecords } from './records';
import { createTestServices } from './testServices';

export const FOREIGN_EVENT = {
  calendarId: 'work',
  title: 'Drain maintenance – Dana Whitfield',
  notes: 'Typed by the user',
  location: '',
  date: '2027-07-09',
  isAllDay: true,
  alarmMinutes: 540,
};

/** Returns a note with the toggle on, due on FOREIGN_EVENT's date. */
export function buildCalendarNote(customer, overrides) {
  return buildNote(customer, { nextDueDate: '2027-07-09', addToCalendar: true, ...overrides });
}

/** Returns services past onboarding with access granted and the Work calendar chosen. */
export async function createCalendarServices(records = {}, dataDirectory) {
  const services = await createTestServices(dataDirectory);
  services.calendar.permission = 'granted';
  await updateProfile(services.database, { trade: 'plumbing', calendarId: 'work' });
  await insertRecords(services, records);
  return services;
}

/** Returns the sorted values of `fieldName` in the calendar's events. */
export function listEventValues({ calendar }, fieldName) {
  return calendar.events.map(event => event[fieldName]).sort();
}
