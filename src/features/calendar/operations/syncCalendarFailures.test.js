import {
  buildCalendarNote,
  createCalendarServices,
  listEventValues,
} from '../../../../tests/support/calendar';
import { buildCustomer } from '../../../../tests/support/records';
import { createDataDirectory, createTestServices } from '../../../../tests/support/testServices';
import { getNote } from '../../../database/repositories/noteRepository';
import { deleteServiceNote } from '../../notes/operations/deleteServiceNote';
import { saveServiceNote } from '../../notes/operations/saveServiceNote';
import { syncCalendar } from './syncCalendar';

const dana = buildCustomer();
const note = buildCalendarNote(dana);
const records = { customers: [dana], notes: [note] };

const getSyncState = async ({ database }) => (await getNote(database, note.id)).calendarSync;

test.each([
  ['a rejected write', { failingMethods: ['createEvent'] }],
  ['a rejected search', { failingMethods: ['listEvents'] }],
  ['a rejected calendar list', { failingMethods: ['listWritableCalendars'] }],
  ['no writable calendar', { calendars: [] }],
  ['a hidden calendar', { calendars: [{ id: 'work', isVisible: false }] }],
])('%s marks the note as failed', async (_, calendarState) => {
  const services = await createCalendarServices(records);
  Object.assign(services.calendar, calendarState);

  await syncCalendar(services);

  expect(await getSyncState(services)).toBe('failed');
  expect(services.calendar.events).toEqual([]);
});

test('turning the toggle off clears a failure on a phone without a calendar', async () => {
  const services = await createCalendarServices(records);
  services.calendar.calendars = [];
  await syncCalendar(services);

  await saveServiceNote(services, { ...note, addToCalendar: false });
  await syncCalendar(services);

  expect(await getSyncState(services)).toBe('off');
});

test('without access it asks for none and marks nothing as failed', async () => {
  const services = await createCalendarServices(records);
  services.calendar.permission = 'undetermined';

  await syncCalendar(services);

  expect(services.calendar.permissionRequestCount).toBe(0);
  expect(await getSyncState(services)).toBe('off');
});

test('a failed deletion is completed after a restart', async () => {
  const dataDirectory = createDataDirectory();
  const services = await createCalendarServices(records, dataDirectory);
  const { calendar } = services;
  await syncCalendar(services);
  calendar.failingMethods = ['deleteEvent'];
  await deleteServiceNote(services, note.id);
  await syncCalendar(services);
  await services.database.close();
  expect(calendar.events).toHaveLength(1);

  calendar.failingMethods = [];
  await syncCalendar({ ...(await createTestServices(dataDirectory)), calendar });

  expect(calendar.events).toEqual([]);
});

test('a crash before the event id is stored, then a new date, leaves one event', async () => {
  const services = await createCalendarServices(records);
  jest.spyOn(services.database, 'runTransaction').mockRejectedValueOnce(new Error('killed'));
  await expect(syncCalendar(services)).rejects.toThrow('killed');

  await saveServiceNote(services, { ...note, nextDueDate: '2027-12-01' });
  await syncCalendar(services);

  expect(services.calendar.events).toMatchObject([{ id: '1', date: '2027-12-01' }]);
});

test('concurrent calls create one event', async () => {
  const services = await createCalendarServices(records);

  await Promise.all([syncCalendar(services), syncCalendar(services), syncCalendar(services)]);

  expect(listEventValues(services, 'id')).toEqual(['1']);
});

test('a note deleted while its event is being created leaves no event', async () => {
  const services = await createCalendarServices(records);
  const { createEvent } = services.calendar;
  services.calendar.createEvent = async event => {
    await deleteServiceNote(services, note.id);
    return createEvent(event);
  };
  await syncCalendar(services);

  await syncCalendar(services);

  expect(services.calendar.events).toEqual([]);
});
