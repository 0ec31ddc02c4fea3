import { getLastServiceDate, inferDateOrder, parseServiceDate } from './serviceDates';

test.each([
  '2026-03-14',
  '2026/3/14',
  '20260314',
  '2026-03-14T09:30:00Z',
  '14/03/2026',
  '14.3.26',
  '3/14/2026 9:30 AM',
  'Sat 14/3/2026 2pm',
  '14-Mar-26',
  'Saturday, March 14, 2026',
  '14th March 2026',
  '46095',
])('reads %s as 14 March 2026 under either date order', text => {
  const serviceDates = [parseServiceDate(text)];

  expect(getLastServiceDate(serviceDates, 'dayFirst', '2027-01-10')).toBe('2026-03-14');
  expect(getLastServiceDate(serviceDates, 'monthFirst', '2027-01-10')).toBe('2026-03-14');
});

test.each(['spring', 'maybe 12 of 26', 'March 2026', '31/02/2026', '0/0/00', '2026', '1899-12-30'])(
  'reads no date in %s',
  text => {
    expect(parseServiceDate(text)).toBeNull();
  },
);

test.each([
  [['03/04/2026', '25/04/2026'], 'dayFirst'],
  [['03/04/2026', '04/25/2026'], 'monthFirst'],
  [['03/04/2026', '2026-04-25'], undefined],
  [['03/04/2026', '25/04/2026', '04/25/2026'], undefined],
])('infers from %j the date order %s', (texts, expectedOrder) => {
  expect(inferDateOrder(texts.map(parseServiceDate)).dateOrder).toBe(expectedOrder);
});

test('selects the latest date that is not in the future', () => {
  const serviceDates = ['2026-05-01', '2027-02-01', '2025-01-01'].map(parseServiceDate);

  expect(getLastServiceDate(serviceDates, 'dayFirst', '2027-01-10')).toBe('2026-05-01');
});
