import { screen } from '@testing-library/react-native';
import { openNewNote, saveNote } from '../../../../tests/support/noteEditor';
import { buildCustomer, buildNote, buildServiceType } from '../../../../tests/support/records';
import {
  fillField,
  openCustomer,
  openTab,
  pickDate,
  press,
  renderAppWithRecords,
} from '../../../../tests/support/renderApp';
import { getCustomer } from '../../../database/repositories/customerRepository';
import { getHistorySummary } from '../../../database/repositories/noteRepository';

const customer = buildCustomer({ notes: 'Gate code 4471' });
const drain = buildServiceType({ checklist: ['Check flow', 'Flush'] });
const heater = buildServiceType({ name: 'Heater', intervalDays: 365, checklist: ['Check anode'] });
const septic = buildServiceType({ name: 'Septic', archived: true });
const notes = [
  buildNote(customer, { serviceTypeId: drain.id, date: '2026-07-01', nextDueDate: '2026-12-28' }),
  buildNote(customer, { serviceTypeId: heater.id, date: '2026-10-01' }),
  buildNote(customer, { serviceTypeId: septic.id, date: '2026-12-01' }),
];
let services;

beforeEach(async () => {
  const serviceTypes = [drain, heater, septic];
  services = await renderAppWithRecords({ customers: [customer], serviceTypes, notes });
});

const findChip = name => screen.findByRole('radio', { name });

async function pickNextDueDate(isoDate) {
  await press(/^Next due/);
  await press('Pick a date');
  await pickDate(isoDate);
}

test('logs a routine job in three taps, with the last unarchived type', async () => {
  await openCustomer('Dana');
  await press('New service note');
  await saveNote();

  expect(
    await screen.findByRole('button', { name: 'Heater, Jan 10, 0 of 1 done' }),
  ).toBeOnTheScreen();
  expect(await getCustomer(services.database, customer.id)).toMatchObject({
    nextDueDate: '2028-01-10',
  });
});

test('shows the customer’s own notes', async () => {
  await openNewNote('Dana');

  expect(screen.getByText('Gate code 4471')).toBeOnTheScreen();
});

test('preselects the type of a Due entry and saves to the customer’s card', async () => {
  await openTab('Due');
  await press(/^Actions for Dana/);
  await press(/^Log job/);

  expect(await findChip('Drain maintenance')).toBeChecked();
  await saveNote();
  expect(await screen.findByText('4 jobs since 2026')).toBeOnTheScreen();
});

test('returns to a note that the job search opened, showing the edit', async () => {
  await fillField('Search customers and jobs', 'septic');
  await press(/^Septic, Dana/);
  await press('Edit note');
  await fillField('Job details', 'Tank pumped');

  await press('Save note');

  expect(await screen.findByRole('button', { name: 'Edit note' })).toBeOnTheScreen();
  expect(await screen.findByText('Tank pumped')).toBeOnTheScreen();
});

test('asks before a type change drops ticks', async () => {
  await openNewNote('Dana');
  await press('Check anode', 'checkbox');

  await press('Drain maintenance', 'radio');
  await press('Keep this checklist');
  expect(await screen.findByRole('checkbox', { name: 'Check anode' })).toBeChecked();
  await press('Drain maintenance', 'radio');
  await press('Change type');

  expect(await screen.findByRole('checkbox', { name: 'Check flow' })).not.toBeChecked();
});

test('keeps an archived type on its old note', async () => {
  await openCustomer('Dana');
  await press(/^Septic, Dec 1/);
  await press('Edit note');

  expect(await findChip('Septic')).toBeChecked();
});

test('keeps a chosen due date when the type changes', async () => {
  await openNewNote('Dana');
  await pickNextDueDate('2027-02-01');

  await press('Drain maintenance', 'radio');

  expect(screen.getByText('Monday, February 1')).toBeOnTheScreen();
});

test('refuses a due date that precedes the job date', async () => {
  await openNewNote('Dana');
  await pickNextDueDate('2027-02-01');
  await press('Job date, Today');
  await pickDate('2027-02-02');

  await press('Save note');

  expect(await screen.findAllByText(/can’t be before the job date/)).not.toHaveLength(0);
  expect((await getHistorySummary(services.database, customer.id)).noteCount).toBe(notes.length);
});

test('saves a note with no follow-up', async () => {
  await openNewNote('Dana');
  await press(/^Next due/);
  await press('No follow-up');

  await saveNote();

  expect(await getCustomer(services.database, customer.id)).toMatchObject({
    lastJobDate: '2027-01-10',
    nextDueDate: null,
  });
});

test('keeps the form and says why when the disk is full, then saves', async () => {
  await openNewNote('Dana');
  await fillField('Job details', 'Anode replaced');
  await services.database.execute(`CREATE TRIGGER failInsert BEFORE INSERT ON serviceNote
    BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`);

  await press('Save note');
  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  await services.database.execute('DROP TRIGGER failInsert');
  await saveNote();

  expect(await screen.findByText('Anode replaced')).toBeOnTheScreen();
});
