import {
  buildCalendarNote,
  createCalendarServices,
  FOREIGN_EVENT,
  listEventValues,
} from '../../../../tests/support/calendar';
import { buildCustomer, buildServiceType } from '../../../../tests/support/records';
import { getNote } from '../../../database/repositories/noteRepository';
import { updateProfile } from '../../../database/repositories/profileRepository';
import { upsertServiceTypes } from '../../../database/repositories/serviceTypeRepository';
import { deleteCustomer } from '../../customers/operations/deleteCustomer';
import { saveCustomer } from '../../customers/operations/saveCustomer';
import { deleteServiceNote } from '../../notes/operations/deleteServiceNote';
import { saveServiceNote } from '../../notes/operations/saveServiceNote';
import { scanUpcomingEvents } from './scanCalendar';
import { syncCalendar } from './syncCalendar';

const dana = buildCustomer();
const drain = buildServiceType();
const note = buildCalendarNote(dana, { serviceTypeId: drain.id });
const records = { customers: [dana], serviceTypes: [drain], notes: [note] };

const editNote = changes => services => saveServiceNote(services, { ...note, ...changes });
const editProfile = changes => services => updateProfile(services.database, changes);
const editType = changes => services =>
  upsertServiceTypes(services.database, [{ ...drain, ...changes }]);
const logLaterJob = serviceTypeId => services =>
  saveServiceNote(
    services,
    buildCalendarNote(dana, { serviceTypeId, date: '2027-01-10', nextDueDate: null }),
  );

/** Returns services after the note's first sync, then after `change` and another sync. */
async function syncAfter(change) {
  const services = await createCalendarServices(records);
  await syncCalendar(services);
  await change(services);
  await syncCalendar(services);
  return services;
}

test('creates an all-day event with an alarm at reminderTime', async () => {
  const services = await createCalendarServices(records);

  await syncCalendar(services);

  expect(services.calendar.events).toEqual([
    { ...FOREIGN_EVENT, id: '1', notes: expect.stringContaining(note.id) },
  ]);
  expect(await getNote(services.database, note.id)).toMatchObject({
    calendarSync: 'synced',
    calendarEventId: '1',
  });
});

test.each([
  ['date', editNote({ nextDueDate: '2028-02-29' }), { id: '1', date: '2028-02-29' }],
  ['type', editNote({ serviceTypeId: null }), { id: '1', title: 'Service – Dana Whitfield' }],
  ['type name', editType({ name: 'Jetting' }), { id: '1', title: 'Jetting – Dana Whitfield' }],
  [
    'customer name',
    services => saveCustomer(services, { ...dana, lastName: null }),
    { id: '1', title: 'Drain maintenance – Dana' },
  ],
  ['reminder time', editProfile({ reminderTime: '07:30' }), { id: '1', alarmMinutes: 450 }],
  ['calendar', editProfile({ calendarId: 'family' }), { calendarId: 'family' }],
])('a changed %s updates the event', async (_, change, expectedFields) => {
  const { calendar } = await syncAfter(change);

  expect(calendar.events).toEqual([expect.objectContaining(expectedFields)]);
});

test.each([
  ['turning the toggle off', editNote({ addToCalendar: false })],
  ['clearing the due date', editNote({ nextDueDate: null })],
  ['deleting the note', services => deleteServiceNote(services, note.id)],
  ['deleting the customer', services => deleteCustomer(services, dana.id)],
  ['logging the same service again', logLaterJob(drain.id)],
])('%s removes the event', async (_, change) => {
  const { calendar } = await syncAfter(change);

  expect(calendar.events).toEqual([]);
});

test('a repeating service keeps its event after a different job', async () => {
  const services = await syncAfter(logLaterJob(null));

  expect(listEventValues(services, 'date')).toEqual(['2027-07-09']);
});

describe('after the due date has passed', () => {
  const passDueDate = services => services.clock.setNow(new Date(2027, 6, 10, 12));

  test.each([
    ['a scan', scanUpcomingEvents],
    ['logging the same service again', logLaterJob(drain.id)],
  ])('%s keeps the event', async (_, change) => {
    const services = await syncAfter(async pendingServices => {
      passDueDate(pendingServices);
      await change(pendingServices);
    });

    expect(listEventValues(services, 'id')).toEqual(['1']);
  });

  test('deleting the customer removes the event of a replaced date', async () => {
    const services = await syncAfter(passDueDate);
    await logLaterJob(drain.id)(services);
    await syncCalendar(services);

    await deleteCustomer(services, dana.id);
    await syncCalendar(services);

    expect(services.calendar.events).toEqual([]);
  });
});

test.each([
  ['saving the note', editNote({})],
  ['a scan', scanUpcomingEvents],
])('%s creates a missing event again', async (_, change) => {
  const services = await syncAfter(async pendingServices => {
    await pendingServices.calendar.deleteEvent('1');
    await change(pendingServices);
  });

  expect(listEventValues(services, 'id')).toEqual(['2']);
});

test('a scan moves the events of a deleted calendar to the default one', async () => {
  const services = await syncAfter(pendingServices => {
    pendingServices.calendar.removeCalendar('work');
    return scanUpcomingEvents(pendingServices);
  });

  expect(listEventValues(services, 'calendarId')).toEqual(['personal']);
});

test('leaves a foreign event that has taken over the stored id', async () => {
  const foreignEvent = { ...FOREIGN_EVENT, id: '1' };
  const { calendar } = await syncAfter(services => {
    services.calendar.events = [{ ...foreignEvent }];
    return deleteServiceNote(services, note.id);
  });

  expect(calendar.events).toEqual([foreignEvent]);
});

test('leaves the timed copy that the user has made of an event', async () => {
  const services = await syncAfter(async pendingServices => {
    const { calendar } = pendingServices;
    await calendar.createEvent({ ...calendar.events[0], isAllDay: false });
    await deleteServiceNote(pendingServices, note.id);
  });

  expect(listEventValues(services, 'id')).toEqual(['2']);
});

test('an update keeps the text that the user has added to the event', async () => {
  const { calendar } = await syncAfter(services => {
    const [event] = services.calendar.events;
    Object.assign(event, {
      notes: `<p>Bring the jetter</p><p>${event.notes}</p>`,
      location: 'Rear',
    });
    return editNote({ nextDueDate: '2027-08-01' })(services);
  });

  expect(calendar.events).toMatchObject([
    { date: '2027-08-01', notes: expect.stringContaining('Bring the jetter'), location: 'Rear' },
  ]);
});

test('costs one query and no calendar call when nothing is pending', async () => {
  const { database, clock } = await syncAfter(() => {});
  const getFirst = jest.fn(database.getFirst);

  await syncCalendar({ clock, calendar: {}, database: { getFirst } });

  expect(getFirst).toHaveBeenCalledTimes(1);
});
