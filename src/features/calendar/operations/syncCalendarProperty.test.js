import * as fc from 'fast-check';
import {
  buildCalendarNote,
  createCalendarServices,
  FOREIGN_EVENT,
} from '../../../../tests/support/calendar';
import { buildCustomer, buildServiceType } from '../../../../tests/support/records';
import { listBackupRecords } from '../../../database/repositories/backupRepository';
import { getProfile, updateProfile } from '../../../database/repositories/profileRepository';
import { upsertServiceTypes } from '../../../database/repositories/serviceTypeRepository';
import { deleteCustomer } from '../../customers/operations/deleteCustomer';
import { saveCustomer } from '../../customers/operations/saveCustomer';
import { deleteServiceNote } from '../../notes/operations/deleteServiceNote';
import { saveServiceNote } from '../../notes/operations/saveServiceNote';
import { scanUpcomingEvents } from './scanCalendar';
import { syncCalendar } from './syncCalendar';

const ALARM_MINUTES_BY_TIME = { '09:00': 540, '17:45': 1065 };
const METHOD_NAMES = ['listEvents', 'getEvent', 'createEvent', 'updateEvent', 'deleteEvent'];

const customers = ['Dana', 'Amir'].map(firstName => buildCustomer({ firstName, lastName: null }));
const serviceTypes = [buildServiceType(), buildServiceType({ name: 'Leak', intervalDays: null })];

const noteIndex = fc.nat(5);
const getNoteId = index => `note-${index}`;

async function saveNote(services, { index, ...fields }) {
  const customer = customers[index % customers.length];
  await saveCustomer(services, customer);
  await saveServiceNote(services, buildCalendarNote(customer, { id: getNoteId(index), ...fields }));
}

async function syncWithFailures(services, failures) {
  Object.assign(services.calendar, failures);
  await syncCalendar(services);
  Object.assign(services.calendar, { failingMethods: [], permission: 'granted' });
}

/** Returns an arbitrary step that calls `run(services, argument)`. */
const defineStep = (name, argumentArbitrary, run) =>
  argumentArbitrary.map(argument => ({ name, argument, run }));

const saveStep = defineStep(
  'saveNote',
  fc.record({
    index: noteIndex,
    serviceTypeId: fc.constantFrom(null, ...serviceTypes.map(({ id }) => id)),
    date: fc.constantFrom('2026-11-01', '2026-12-01', '2027-01-10'),
    nextDueDate: fc.constantFrom('2027-01-10', '2027-07-09', '2027-07-10', '2031-01-01', null),
    addToCalendar: fc.constantFrom(true, true, true, false),
  }),
  saveNote,
);
const syncStep = defineStep(
  'sync',
  fc.record({
    failingMethods: fc.subarray(METHOD_NAMES, { maxLength: 2 }),
    isWriteKeptOnFailure: fc.boolean(),
    permission: fc.constantFrom('granted', 'granted', 'granted', 'denied'),
  }),
  syncWithFailures,
);
const otherSteps = [
  defineStep('deleteNote', noteIndex.map(getNoteId), deleteServiceNote),
  defineStep('deleteCustomer', fc.constantFrom(...customers.map(({ id }) => id)), deleteCustomer),
  defineStep('renameCustomer', fc.constantFrom(...customers), (services, customer) =>
    saveCustomer(services, { ...customer, firstName: `${customer.firstName} Jr` }),
  ),
  defineStep(
    'editServiceType',
    fc.record({ name: fc.constantFrom('Drain', 'Jetting'), archived: fc.boolean() }),
    ({ database }, changes) => upsertServiceTypes(database, [{ ...serviceTypes[0], ...changes }]),
  ),
  defineStep(
    'editProfile',
    fc.record({
      reminderTime: fc.constantFrom(...Object.keys(ALARM_MINUTES_BY_TIME)),
      calendarId: fc.constantFrom('work', 'family'),
    }),
    ({ database }, changes) => updateProfile(database, changes),
  ),
  defineStep('scan', fc.constant(null), scanUpcomingEvents),
];
const step = fc.oneof(
  { arbitrary: saveStep, weight: 6 },
  { arbitrary: syncStep, weight: 5 },
  ...otherSteps,
);

/** Derives the events from the user's records, without the Due tables or views. */
async function computeExpectedEvents(database) {
  const records = await listBackupRecords(database);
  const { calendarId, reminderTime } = await getProfile(database);
  const isLater = (first, second) => first.date + first.id > second.date + second.id;

  return records.notes.flatMap(note => {
    const type = records.serviceTypes.find(({ id }) => id === note.serviceTypeId);
    const customer = records.customers.find(({ id }) => id === note.customerId);
    const laterNotes = records.notes.filter(
      other => other.customerId === customer.id && isLater(other, note),
    );
    const isRepeating = type?.intervalDays && !type.archived;
    const isDue =
      laterNotes.length === 0 ||
      (isRepeating && laterNotes.every(other => other.serviceTypeId !== type.id));
    const event = expect.objectContaining({
      title: `${type?.name ?? 'Service'} – ${customer.firstName}`,
      date: note.nextDueDate,
      alarmMinutes: ALARM_MINUTES_BY_TIME[reminderTime],
      calendarId,
      notes: expect.stringContaining(note.id),
    });
    return isDue && note.addToCalendar && note.nextDueDate ? [event] : [];
  });
}

test('one successful sync after any history leaves exactly the expected events', async () => {
  const property = fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), async steps => {
    const services = await createCalendarServices({ customers, serviceTypes });
    const { calendar, database } = services;
    const foreignEvent = { ...FOREIGN_EVENT, id: await calendar.createEvent(FOREIGN_EVENT) };
    for (const { run, argument } of steps) {
      await run(services, argument);
    }

    const { failedCount } = await syncCalendar(services);

    const expectedEvents = [foreignEvent, ...(await computeExpectedEvents(database))];
    expect(failedCount).toBe(0);
    expect(calendar.events).toEqual(expect.arrayContaining(expectedEvents));
    expect(calendar.events).toHaveLength(expectedEvents.length);
    await database.close();
  });

  await fc.assert(property, { seed: 20270110, numRuns: 100 });
});
