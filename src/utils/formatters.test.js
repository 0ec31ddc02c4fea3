import { createFormatters } from './formatters';

const TODAY = '2027-01-10';

test.each([
  ['2026-12-29', '12 days overdue'],
  ['2027-01-09', '1 day overdue'],
  ['2027-01-10', 'Due today'],
  ['2027-01-11', 'Due tomorrow'],
  ['2027-01-14', 'Due in 4 days'],
])('labels dueDate %s as "%s"', (dueDate, expected) => {
  expect(createFormatters('en-US', TODAY).formatDueLabel(dueDate)).toBe(expected);
});

test('orders the day and month by locale', () => {
  expect(createFormatters('en-GB', TODAY).formatLongDate('2027-08-28')).toMatch(/28 August$/);
});

test('uses the 24-hour clock of the locale', () => {
  expect(createFormatters('de-DE', TODAY).formatTime('15:30')).toBe('15:30');
});

test('prefers hourCycle to the clock of the locale', () => {
  expect(createFormatters('en-US', TODAY, 'h23').formatTime('15:30')).toBe('15:30');
});

test('adds the date to a timestamp from an earlier day', () => {
  const timestamp = new Date(2027, 0, 9, 9, 32).toISOString();

  expect(createFormatters('en-US', TODAY).formatTimestamp(timestamp)).toMatch(/^Jan 9, 9:32\sAM$/);
});
