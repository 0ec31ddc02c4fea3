import { screen } from '@testing-library/react-native';
import { buildCustomer, buildNote, buildServiceType } from '../../../../tests/support/records';
import { press, renderAppWithRecords } from '../../../../tests/support/renderApp';

const dana = buildCustomer();

test.each([
  ['2026-12-29', '12 days overdue'],
  ['2027-01-24', 'Due in 14 days'],
])('shows a badge for nextDueDate %s', async (nextDueDate, badgeText) => {
  await renderAppWithRecords({
    customers: [dana],
    notes: [buildNote(dana, { date: '2026-07-02', nextDueDate })],
  });

  expect(await screen.findByText(badgeText)).toBeOnTheScreen();
});

test('names a repeating service that is due although a later job was logged', async () => {
  const tuneUp = buildServiceType({ name: 'Furnace tune-up', intervalDays: 365 });
  await renderAppWithRecords({
    serviceTypes: [tuneUp],
    customers: [dana],
    notes: [
      buildNote(dana, { serviceTypeId: tuneUp.id, date: '2026-01-14', nextDueDate: '2027-01-14' }),
      buildNote(dana, { date: '2026-12-01', nextDueDate: '2027-06-01' }),
    ],
  });

  expect(await screen.findByText('Furnace tune-up · Due in 4 days')).toBeOnTheScreen();
});

test('shows a later due date when the list is sorted by it', async () => {
  await renderAppWithRecords({
    customers: [dana],
    notes: [buildNote(dana, { nextDueDate: '2027-06-01' })],
  });

  await press('Next due', 'radio');

  expect(await screen.findByText('Due Jun 1')).toBeOnTheScreen();
});
