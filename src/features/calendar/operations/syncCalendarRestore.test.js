import { exportArchive, restoreArchive } from '../../../../tests/support/backups';
import {
  buildCalendarNote,
  createCalendarServices,
  FOREIGN_EVENT,
  listEventValues,
} from '../../../../tests/support/calendar';
import { buildCustomer, insertRecords } from '../../../../tests/support/records';
import { createTestServices } from '../../../../tests/support/testServices';
import { getNote } from '../../../database/repositories/noteRepository';
import { saveServiceNote } from '../../notes/operations/saveServiceNote';
import { syncCalendar } from './syncCalendar';

const dana = buildCustomer({ id: 'customer 1/é' });
const note = buildCalendarNote(dana, { id: 'note <1> & 50%' });

/** Returns a phone whose note is in its Work calendar, and a backup of it. */
async function createBackedUpPhone() {
  const phone = await createCalendarServices({ customers: [dana], notes: [note] });
  await syncCalendar(phone);
  return { phone, archive: await exportArchive(phone) };
}

async function restoreOnNewPhone(archive, calendar) {
  const newPhone = { ...(await createTestServices()), calendar };
  await restoreArchive(newPhone, archive);
  await syncCalendar(newPhone);
  return newPhone;
}

test('a restore on the same phone keeps the event and removes those of dropped notes', async () => {
  const { phone, archive } = await createBackedUpPhone();
  const amir = buildCustomer({ firstName: 'Amir' });
  await insertRecords(phone, { customers: [amir], notes: [buildCalendarNote(amir)] });
  await syncCalendar(phone);

  await restoreArchive(phone, archive);
  await syncCalendar(phone);

  expect(listEventValues(phone, 'id')).toEqual(['1']);
});

test('a new phone adopts the event in a synced calendar that is not its default', async () => {
  const { phone, archive } = await createBackedUpPhone();

  const newPhone = await restoreOnNewPhone(archive, phone.calendar);

  expect(newPhone.calendar.events).toMatchObject([{ id: '1', calendarId: 'work' }]);
  expect((await getNote(newPhone.database, note.id)).calendarEventId).toBe('1');
});

test('a new phone moves back an event whose date changed after the backup', async () => {
  const { phone, archive } = await createBackedUpPhone();
  await saveServiceNote(phone, { ...note, nextDueDate: '2028-03-01' });
  await syncCalendar(phone);

  const newPhone = await restoreOnNewPhone(archive, phone.calendar);

  expect(newPhone.calendar.events).toMatchObject([{ id: '1', date: note.nextDueDate }]);
});

test('a new phone removes the event of a note logged after the backup', async () => {
  const { phone, archive } = await createBackedUpPhone();
  await saveServiceNote(
    phone,
    buildCalendarNote(dana, { date: '2027-01-10', nextDueDate: '2027-09-01' }),
  );
  await syncCalendar(phone);

  const newPhone = await restoreOnNewPhone(archive, phone.calendar);

  expect(listEventValues(newPhone, 'date')).toEqual([note.nextDueDate]);
});

test('a new phone leaves a foreign event and the event of another Vanbook user', async () => {
  const { archive } = await createBackedUpPhone();
  const amir = buildCustomer({ firstName: 'Amir' });
  const otherUser = await createCalendarServices({
    customers: [amir],
    notes: [buildCalendarNote(amir)],
  });
  const { calendar } = otherUser;
  await calendar.createEvent(FOREIGN_EVENT);
  await syncCalendar(otherUser);
  const eventsBefore = calendar.events.map(event => ({ ...event }));

  await restoreOnNewPhone(archive, calendar);

  expect(calendar.events).toEqual([
    ...eventsBefore,
    expect.objectContaining({ title: 'Service – Dana Whitfield', calendarId: 'personal' }),
  ]);
});
