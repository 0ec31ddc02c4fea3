import { readImportFixture } from '../../../../tests/support/importFixtures';
import { getCustomerName } from '../../../utils/customerName';
import { parseCustomerCsv } from './parseCustomerCsv';
import { inferDateOrder } from './serviceDates';

const parseFixture = fileName => parseCustomerCsv(readImportFixture(fileName));

test('Google: keeps the first of several phones and names a company', async () => {
  expect((await parseFixture('google-new-multi-value.csv')).customers).toMatchObject([
    {
      firstName: 'Álvaro',
      lastName: 'Ruiz',
      phone: '+1 312-555-0112',
      notes: 'Other phone: (312) 555-0113',
    },
    { firstName: 'Lakeside Dental', lastName: null, notes: null },
    { firstName: 'Mom', phone: '312-555-0115' },
  ]);
});

test('Jobber: merges the rows of one client', async () => {
  expect((await parseFixture('jobber-landlord.csv')).customers).toMatchObject([
    {
      firstName: 'Ruth',
      phone: '+13125550110',
      address: '1 Ash Ct, Oak Park',
      notes: [
        'Other phone: 3125550111',
        'Other address: 2 Ash Ct, Oak Park',
        'Other address: 77 Pine Rd, Oak Park',
      ].join('\n'),
    },
  ]);
});

test('Outlook.com: keeps a two-line note whole and the fax out of phone', async () => {
  expect((await parseFixture('outlook-web-bom.csv')).customers).toMatchObject([
    { firstName: 'José', lastName: 'Muñoz', notes: 'Gate on left.\nFilter 16x25x1"' },
    { lastName: 'O’Brien', phone: '312-555-0102', notes: 'Business Fax: 312-555-0199' },
    { firstName: 'Corner Café', phone: '312-555-0103 x12', address: '2 Main St, Oak Park' },
  ]);
});

test('Outlook desktop: rejects Windows-1252 and names the way forward', async () => {
  await expect(parseFixture('outlook-desktop-cp1252.csv')).rejects.toEqual(
    expect.objectContaining({
      code: 'NOT_UTF8',
      userMessage: expect.stringContaining('CSV UTF-8'),
    }),
  );
});

test('QuickBooks: reads neither the titles nor the footer as customers', async () => {
  const { customers } = await parseFixture('quickbooks-contact-list.csv');

  expect(customers.map(getCustomerName)).toEqual([
    'Sam Carter',
    'Total Fitness LLC',
    'Maple Rentals',
    'Ana Silva',
  ]);
});

test('QuickBooks: separates labeled phones', async () => {
  expect((await parseFixture('quickbooks-contact-list.csv')).customers[0]).toMatchObject({
    phone: '(312) 555-0106',
    notes: 'Other phone: (312) 555-0107',
  });
});

test('semicolon spreadsheet: reads one name column', async () => {
  expect((await parseFixture('spreadsheet-semicolon.csv')).customers).toMatchObject([
    { firstName: 'Zoë', lastName: 'Łukasz', phone: '07700 900123', address: '3 High St, Leeds' },
    { firstName: 'Mrs Patel', lastName: null, phone: '7700900124' },
  ]);
});

test('semicolon spreadsheet: reports 03/04/2026 as ambiguous', async () => {
  const [customer] = (await parseFixture('spreadsheet-semicolon.csv')).customers;

  expect(inferDateOrder(customer.details.serviceDates)).toEqual({
    ambiguousDate: { text: '03/04/2026', dayFirst: '2026-04-03', monthFirst: '2026-03-04' },
  });
});

test('Square: keeps the id and the leading zero, and skips the nameless row', async () => {
  expect(await parseFixture('square-directory.csv')).toMatchObject({
    customers: [
      { phone: '+13125550104', address: '9 Birch Ln, Newark, NJ 07102', squareCustomerId: 'SQ1' },
      { firstName: 'Maple HOA', squareCustomerId: 'SQ2' },
      { firstName: 'LEE', lastName: 'KIM', squareCustomerId: 'SQ3' },
    ],
    skippedRows: [{ rowNumber: 5, reason: 'No name, company, email or phone' }],
  });
});
