/** @jest-environment ./tests/support/timeZoneEnvironment.js */
import {
  addCalendarDays,
  addCalendarMonths,
  countCalendarDays,
  formatIsoDate,
  isIsoDate,
} from './dates';
import { getDefaultNextDueDate, getDueStatus } from './dueDates';
import { createFormatters } from './formatters';

describe.each([
  ['America/Los_Angeles', '2027-01-09'],
  ['Pacific/Auckland', '2027-01-10'],
  ['UTC', '2027-01-10'],
])('in %s', (timeZone, localDateAtUtcMidnight) => {
  beforeAll(() => globalThis.setTimeZone(timeZone));

  test('formats the local day of an instant', () => {
    expect(formatIsoDate(new Date('2027-01-10T00:00:00Z'))).toBe(localDateAtUtcMidnight);
  });

  describe.each([
    ['the US spring clock change', '2027-03-13', 2, '2027-03-15'],
    ['the US autumn clock change', '2027-11-06', 2, '2027-11-08'],
    ['the New Zealand autumn clock change', '2027-04-03', 2, '2027-04-05'],
    ['the New Zealand spring clock change', '2027-09-25', 2, '2027-09-27'],
    ['29 February', '2028-02-28', 2, '2028-03-01'],
    ['a year from 29 February', '2028-02-29', 365, '2029-02-28'],
    ['a year boundary, backwards', '2027-01-01', -1, '2026-12-31'],
  ])('across %s', (_, startDate, dayCount, endDate) => {
    test('adds days', () => {
      expect(addCalendarDays(startDate, dayCount)).toBe(endDate);
    });

    test('counts days', () => {
      expect(countCalendarDays(startDate, endDate)).toBe(dayCount);
    });
  });

  test('clamps an added month to its last day', () => {
    expect(addCalendarMonths('2028-01-31', 1)).toBe('2028-02-29');
  });

  test.each([
    ['2028-02-29', true],
    ['2027-02-29', false],
    ['2027-1-1', false],
    [null, false],
  ])('isIsoDate(%j) is %j', (value, expected) => {
    expect(isIsoDate(value)).toBe(expected);
  });

  test.each([
    ['the service type interval', { intervalDays: 180 }, '2027-08-28'],
    ['the profile interval for a one-off type', { intervalDays: null }, '2028-02-29'],
    ['the profile interval without a type', undefined, '2028-02-29'],
  ])('defaults nextDueDate from %s', (_, serviceType, expected) => {
    const profile = { defaultIntervalDays: 365 };

    expect(getDefaultNextDueDate({ noteDate: '2027-03-01', serviceType, profile })).toBe(expected);
  });

  test.each([
    ['2027-03-09', 'overdue'],
    ['2027-03-10', 'soon'],
    ['2027-03-24', 'soon'],
    ['2027-03-25', 'later'],
  ])('on 10 March, %s is %s', (dueDate, expected) => {
    expect(getDueStatus(dueDate, '2027-03-10')).toBe(expected);
  });

  test.each([
    ['2027-03-01', 'Mar 1'],
    ['2026-12-31', 'Dec 31, 2026'],
  ])('in 2027, displays %s as %s', (isoDate, expected) => {
    expect(createFormatters('en-US', '2027-01-10').formatDate(isoDate)).toBe(expected);
  });
});
