import * as fc from 'fast-check';
import Papa from 'papaparse';
import { encodeLines } from '../../../../tests/support/importFixtures';
import { customerSchema, getCustomerFormValues } from '../../customers/utils/customerForm';
import { parseCustomerCsv } from './parseCustomerCsv';

/** `row` maps each header to its cell. */
async function parseRow(row, regionCode) {
  return (await parseCustomerCsv(encodeLines(Papa.unparse([row])), { regionCode })).customers[0];
}

test.each([
  [{ Name: 'Carter, Sam' }, 'Sam', 'Carter'],
  [{ Name: 'van der Berg, Ann' }, 'Ann', 'van der Berg'],
  [{ Name: 'Brandt, Walter, Jr.' }, 'Walter', 'Brandt Jr.'],
  [{ Name: 'Bob Smith, Sue Jones' }, 'Bob Smith, Sue Jones', null],
  [{ Name: 'Bob & Sue Smith' }, 'Bob & Sue', 'Smith'],
  [{ Name: 'Ann van der Berg' }, 'Ann', 'van der Berg'],
  [{ Name: 'Walter Brandt Jr.' }, 'Walter', 'Brandt Jr.'],
  [{ Name: 'Smith, Jones & Co' }, 'Smith, Jones & Co', null],
  [{ Name: 'Mary Ann', Surname: 'Lee' }, 'Mary Ann', 'Lee'],
  [{ 'First name': 'Jan', 'Last name': "'t Hart" }, 'Jan', "'t Hart"],
  [{ 'First name': '', 'Last name': 'Patel' }, 'Patel', null],
  [{ Name: '', Email: 'pat@example.com', Phone: '555-0102' }, 'pat@example.com', null],
  [{ Name: '', Phone: '555-0102' }, '555-0102', null],
])('reads the name in %j', async (row, firstName, lastName) => {
  expect(await parseRow(row)).toMatchObject({ firstName, lastName });
});

test.each([
  [{ Phone: '555-0101 / 555-0102' }, { phone: '555-0101', notes: 'Other phone: 555-0102' }],
  [{ Phone: '030/1234567' }, { phone: '030/1234567', notes: null }],
  [{ Phone: 'n/a' }, { phone: null, notes: null }],
  [
    { Phone: '3.12556E+09' },
    { phone: null, notes: 'Phone cut short by the spreadsheet: 3.12556E+09' },
  ],
  [{ Phone: '3.125550104E+09' }, { phone: '3125550104' }],
  [{ Phone: '3,125,550,104' }, { phone: '3125550104' }],
  [{ Phone: '3125550104.0' }, { phone: '3125550104' }],
  [{ Phone: 'call after 5' }, { phone: null, notes: 'Other phone: call after 5' }],
  [{ Phone: '555-0199 (fax)' }, { phone: null, notes: 'Fax: 555-0199' }],
  [{ Phone: 'd@example.com' }, { email: 'd@example.com', notes: null }],
  [{ Email: '555-0101' }, { phone: '555-0101', notes: null }],
  [{ 'House no': '12', Street: 'High St' }, { address: '12 High St' }],
  [{ State: 'NJ', Zip: '7102' }, { address: 'NJ 07102' }],
  [{ 'Home Street': '1 Ash Ct', Location: 'Upstairs' }, { address: '1 Ash Ct' }],
  [{ Address: '1 Ash Ct', 'Second address': '3 Elm St' }, { notes: 'Other address: 3 Elm St' }],
  [
    { 'Last boiler service': '2026-03-14' },
    { details: { serviceDates: [{ dayFirst: '2026-03-14' }] } },
  ],
  [{ Phone: 'Fax: 555-0199 Phone: 555-0101' }, { phone: '555-0101', notes: 'Fax: 555-0199' }],
  [{ 'Home phone': '555-0101', Cell: '555-0102' }, { phone: '555-0102' }],
  [{ Phone: '+1 312 555 0101', 'Work phone': '312-555-0101' }, { notes: null }],
  [{ 'Phone 1 - Label': 'Work Fax', 'Phone 1 - Value': '555-0199' }, { phone: null }],
  [{ 'Best number': '(312) 555-0101' }, { phone: '(312) 555-0101' }],
  [{ 'Account ref': '3125550101' }, { phone: null }],
  [{ Email: 'dana at example' }, { email: null, notes: 'Other email: dana at example' }],
  [{ Email: 'Dana <d@example.com>' }, { email: 'd@example.com', notes: null }],
  [{ Email: 'a@example.com; b@example.com' }, { notes: 'Other email: b@example.com' }],
  [{ Company: 'Reyes Rentals' }, { notes: 'Company: Reyes Rentals' }],
  [{ 'Last service': 'last spring' }, { notes: 'Last service: last spring' }],
  [{ 'Billing address': 'PO Box 7', 'Service address': '1 Ash Ct' }, { address: '1 Ash Ct' }],
  [{ 'Job address': '1 Ash Ct', City: 'Leeds' }, { address: '1 Ash Ct, Leeds' }],
  [{ 'Address 2': 'Flat 3', 'Address 1': '1 Ash Ct' }, { address: '1 Ash Ct, Flat 3' }],
  [{ 'Home Country/Region': 'United States' }, { address: null, notes: null }],
])('reads the details in %j', async (row, expected) => {
  expect(await parseRow({ Name: 'Dana', ...row })).toMatchObject(expected);
});

test('names a company without its contact’s last name, which goes into the notes', async () => {
  const customer = await parseRow({ Company: 'Acme', 'Last name': 'Smith' });

  expect(customer).toMatchObject({ firstName: 'Acme', lastName: null, notes: 'Last name: Smith' });
});

test('keeps a second person’s name out of the customer’s', async () => {
  const customer = await parseRow({ 'First name': 'Bob', 'First name 2': 'Sue' });

  expect(customer).toMatchObject({ firstName: 'Bob', notes: 'First name 2: Sue' });
});

test('restores the leading zero of a phone in the user’s region', async () => {
  const customer = await parseRow({ Name: 'Dana', Phone: '7700900124' }, 'GB');

  expect(customer.phone).toBe('07700900124');
});

test('reads a Housecall Pro row', async () => {
  const customer = await parseRow({
    'First Name': 'Dana',
    'Last Name': ' ',
    'Mobile Number': '="3125550104"',
    ID: '1234567890',
    'Last service date': '2026-09-30 10:15am',
    'Address_1 Street Line 1': '9 Birch Ln',
    'Address_1 Street Line 2': ' ',
    'Address_1 Postal Code': '="07601"',
    'Address_1 Billing?': 'true',
    'Address_2 Street Line 1': '2 Main St',
  });

  expect(customer).toMatchObject({
    lastName: null,
    phone: '3125550104',
    address: '9 Birch Ln, 07601',
    notes: 'Other address: 2 Main St',
    details: { serviceDates: [{ monthFirst: '2026-09-30' }] },
  });
});

test('prefers Google’s formatted addresses to their parts', async () => {
  const customer = await parseRow({
    'Given Name': 'Dana',
    'Address 1 - Formatted': '9 Birch Ln\nNewark ::: 2 Main St\nLeeds',
    'Address 1 - Street': '9 Birch Ln ::: 2 Main St',
  });

  expect(customer).toMatchObject({
    address: '9 Birch Ln\nNewark',
    notes: 'Other address: 2 Main St, Leeds',
  });
});

test.each(['First name', 'Company', 'Phone', 'Address'])(
  'keeps an overlong %s whole in the notes',
  async header => {
    const value = '12345'.repeat(101);

    expect((await parseRow({ 'Last name': 'Reyes', [header]: value })).notes).toContain(value);
  },
);

test('returns only customers that the customer form accepts', async () => {
  const cell = fc.oneof(fc.string({ maxLength: 600, size: 'max' }), fc.string(), fc.emailAddress());
  const row = fc.record({ Name: cell, Company: cell, Phone: cell, Email: cell, Address: cell });

  await fc.assert(
    fc.asyncProperty(row, async cells => {
      const customer = await parseRow({ ...cells, Surname: 'Reyes' });
      expect(customerSchema.isValidSync(getCustomerFormValues(customer))).toBe(true);
    }),
    { seed: 6 },
  );
});
