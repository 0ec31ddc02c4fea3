import { buildCalendarNote, createCalendarServices } from '../../../../tests/support/calendar';
import { buildCustomer } from '../../../../tests/support/records';
import { scanUpcomingEvents } from './scanCalendar';

const dana = buildCustomer();

/** Returns the date ranges that the scan reads when the only note has `noteFields`. */
async function listScannedRanges(noteFields) {
  const notes = [buildCalendarNote(dana, noteFields)];
  const services = await createCalendarServices({ customers: [dana], notes });
  const listEvents = jest.spyOn(services.calendar, 'listEvents');
  await scanUpcomingEvents(services);
  return listEvents.mock.calls.map(([, dateRange]) => dateRange);
}

test('reads the calendar from today to the last due date', async () => {
  expect(await listScannedRanges({ nextDueDate: '2027-07-09' })).toEqual([
    { firstDate: '2027-01-10', lastDate: '2027-07-09' },
  ]);
});

test.each([
  ['has passed', { nextDueDate: '2027-01-09' }],
  ['has the toggle off', { addToCalendar: false }],
])('reads nothing when every due date %s', async (_, noteFields) => {
  expect(await listScannedRanges(noteFields)).toEqual([]);
});
