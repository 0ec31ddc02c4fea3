import { getReportFileName } from './reportFileName';

const date = '2027-01-10';

test.each([
  ['José O’Brien', 'Job-report-José-OBrien-2027-01-10.pdf'],
  ['../A/B: "Café" #2?', 'Job-report-A-B-Café-2-2027-01-10.pdf'],
  ['???', 'Job-report-2027-01-10.pdf'],
])('names the report for customerName %s', (customerName, expectedFileName) => {
  expect(getReportFileName({ customerName, date })).toBe(expectedFileName);
});

test('stays within 255 bytes for a long name of 4-byte letters', () => {
  const fileName = getReportFileName({ customerName: '𠮷'.repeat(80), date });

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
