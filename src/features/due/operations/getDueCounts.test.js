import { buildCustomer, buildNote, insertRecords } from '../../../../tests/support/records';
import { createTestServices } from '../../../../tests/support/testServices';
import { listDueEntryPage } from '../../../database/repositories/dueRepository';
import { addCalendarDays } from '../../../utils/dates';
import { ALL_DATES } from '../utils/dueSections';
import { getDueCounts } from './getDueCounts';

async function createServicesWithDueDates(dueDates) {
  const services = await createTestServices();
  const customers = dueDates.map(() => buildCustomer());
  const notes = dueDates.map((nextDueDate, index) => buildNote(customers[index], { nextDueDate }));
  await insertRecords(services, { customers, notes });
  return services;
}

test('counts today and day 14 as soon, and day 15 as later', async () => {
  const services = await createServicesWithDueDates([
    '2027-01-09',
    '2027-01-10',
    '2027-01-24',
    '2027-01-25',
    '2027-02-01',
    '2027-02-28',
  ]);

  expect(await getDueCounts(services, '2027-01-10')).toEqual({
    overdue: 1,
    soon: 2,
    later: 3,
    '2027-01': 1,
    '2027-02': 2,
  });
});

test('pages hold every counted entry once, in date order', async () => {
  const dueDates = Array.from({ length: 70 }, (_, index) =>
    addCalendarDays('2027-01-05', index % 4),
  );
  const services = await createServicesWithDueDates(dueDates);

  const pages = await Promise.all(
    [0, 1, 2].map(pageIndex => listDueEntryPage(services.database, ALL_DATES, pageIndex)),
  );

  const entries = pages.flat();
  expect(entries.map(entry => entry.dueDate)).toEqual([...dueDates].sort());
  expect(new Set(entries.map(entry => entry.noteId)).size).toBe(
    (await getDueCounts(services, '2027-01-10')).overdue,
  );
});
