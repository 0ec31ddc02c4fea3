import * as fc from 'fast-check';
import {
  buildCustomer,
  buildNote,
  buildServiceType,
  insertRecords,
} from '../../../tests/support/records';
import { createTestServices } from '../../../tests/support/testServices';
import { addCalendarDays } from '../../utils/dates';
import { deleteCustomerRow, getCustomer } from '../repositories/customerRepository';
import { deleteNoteRow, upsertNote } from '../repositories/noteRepository';
import { updateServiceTypeArchived } from '../repositories/serviceTypeRepository';

const customer = buildCustomer();
const tuneUp = buildServiceType({ name: 'Furnace tune-up', intervalDays: 365 });
const repair = buildServiceType({ name: 'Repair call', intervalDays: null });
const tuneUpNote = buildNote(customer, {
  serviceTypeId: tuneUp.id,
  date: '2026-10-05',
  nextDueDate: '2027-10-05',
});
const repairNote = buildNote(customer, {
  serviceTypeId: repair.id,
  date: '2027-07-01',
  nextDueDate: '2028-01-01',
});

async function createDatabaseWithNotes(notes) {
  const services = await createTestServices();
  await insertRecords(services, { serviceTypes: [tuneUp, repair], customers: [customer], notes });
  return services.database;
}

async function listDueDates(database) {
  const rows = await database.getAll('SELECT dueDate FROM dueEntry ORDER BY dueDate');
  return rows.map(row => row.dueDate);
}

test('takes the customer nextDueDate from the latest note', async () => {
  const database = await createDatabaseWithNotes([repairNote, tuneUpNote]);

  expect(await getCustomer(database, customer.id)).toMatchObject({
    lastJobDate: '2027-07-01',
    nextDueDate: '2028-01-01',
  });
});

test('clears the customer dates when the only note is deleted', async () => {
  const database = await createDatabaseWithNotes([tuneUpNote]);

  await deleteNoteRow(database, tuneUpNote.id);

  expect(await getCustomer(database, customer.id)).toMatchObject({
    lastJobDate: null,
    nextDueDate: null,
  });
});

test('keeps the entry of a repeating service after a different job', async () => {
  const database = await createDatabaseWithNotes([tuneUpNote, repairNote]);

  expect(await listDueDates(database)).toEqual(['2027-10-05', '2028-01-01']);
});

test('replaces the entries when the repeating service is logged again', async () => {
  const database = await createDatabaseWithNotes([tuneUpNote, repairNote]);

  await upsertNote(
    database,
    buildNote(customer, {
      serviceTypeId: tuneUp.id,
      date: '2027-10-01',
      nextDueDate: '2028-10-01',
    }),
  );

  expect(await listDueDates(database)).toEqual(['2028-10-01']);
});

test('removes the earlier entry when its service type is archived', async () => {
  const database = await createDatabaseWithNotes([tuneUpNote, repairNote]);

  await updateServiceTypeArchived(database, tuneUp.id, true);

  expect(await listDueDates(database)).toEqual(['2028-01-01']);
});

test('removes the entries of a deleted customer', async () => {
  const database = await createDatabaseWithNotes([tuneUpNote, repairNote]);

  await deleteCustomerRow(database, customer.id);

  expect(await listDueDates(database)).toEqual([]);
});

test('keeps dueEntry equal to expectedDueEntry after any sequence of changes', async () => {
  const database = await createDatabaseWithNotes([]);
  const noteId = fc.constantFrom('a', 'b', 'c', 'd', 'e');
  const date = fc.nat(5).map(dayCount => addCalendarDays('2027-01-01', dayCount));
  const nextDueDate = fc.constantFrom(null, '2027-02-01', '2027-03-01');
  const serviceTypeId = fc.constantFrom(null, tuneUp.id, repair.id);
  const change = fc.oneof(
    fc
      .record({ id: noteId, date, nextDueDate, serviceTypeId })
      .map(fields => () => upsertNote(database, buildNote(customer, fields))),
    noteId.map(id => () => deleteNoteRow(database, id)),
    fc.boolean().map(archived => () => updateServiceTypeArchived(database, tuneUp.id, archived)),
  );

  for (const applyChange of fc.sample(change, { numRuns: 600, seed: 1 })) {
    await applyChange();

    expect(await database.getAll('SELECT * FROM dueEntry ORDER BY noteId')).toEqual(
      await database.getAll('SELECT * FROM expectedDueEntry ORDER BY noteId'),
    );
  }
});
