import * as fc from 'fast-check';
import Papa from 'papaparse';
import { encodeLines } from '../../../../tests/support/importFixtures';
import { customerSchema, getCustomerFormValues } from '../../customers/utils/customerForm';
import { parseCustomerCsv } from './parseCustomerCsv';

/** `row` maps each header to its cell. */
function parseRow(row) {
  return parseCustomerCsv(encodeLines(Papa.unparse([row]))).customers[0];
}

test.each([
  [{ Name: 'Carter, Sam' }, 'Sam', 'Carter'],
  [{ Name: 'Bob & Sue Smith' }, 'Bob & Sue', 'Smith'],
  [{ Name: 'Ann van der Berg' }, 'Ann', 'van der Berg'],
  [{ Name: 'Walter Brandt Jr.' }, 'Walter', 'Brandt Jr.'],
  [{ Name: 'Smith, Jones & Co' }, 'Smith, Jones & Co', null],
  [{ Name: 'Mary Ann', Surname: 'Lee' }, 'Mary Ann', 'Lee'],
  [{ 'First name': 'Jan', 'Last name': "'t Hart" }, 'Jan', "'t Hart"],
  [{ 'First name': '', 'Last name': 'Patel' }, 'Patel', null],
  [{ Name: '', Email: 'pat@example.com', Phone: '555-0102' }, 'pat@example.com', null],
  [{ Name: '', Phone: '555-0102' }, '555-0102', null],
])('reads the name in %j', (row, firstName, lastName) => {
  expect(parseRow(row)).toMatchObject({ firstName, lastName });
});

test.each([
  [{ Phone: '555-0101 / 555-0102' }, { phone: '555-0101', notes: 'Other phone: 555-0102' }],
  [{ Phone: '030/1234567' }, { phone: '030/1234567', notes: null }],
  [{ Phone: 'n/a' }, { phone: null, notes: null }],
  [{ Phone: '3.12556E+09' }, { phone: null, notes: 'Other phone: 3.12556E+09' }],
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
])('reads the details in %j', (row, expected) => {
  expect(parseRow({ Name: 'Dana', ...row })).toMatchObject(expected);
});

test('reads a Housecall Pro row', () => {
  const customer = parseRow({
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

test('prefers Google’s formatted addresses to their parts', () => {
  const customer = parseRow({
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
  header => {
    const value = '12345'.repeat(101);

    expect(parseRow({ 'Last name': 'Reyes', [header]: value }).notes).toContain(value);
  },
);

test('returns only customers that the customer form accepts', () => {
  const cell = fc.oneof(fc.string({ maxLength: 600, size: 'max' }), fc.string(), fc.emailAddress());
  const row = fc.record({ Name: cell, Company: cell, Phone: cell, Email: cell, Address: cell });

  fc.assert(
    fc.property(row, cells => {
      const customer = parseRow({ ...cells, Surname: 'Reyes' });
      expect(customerSchema.isValidSync(getCustomerFormValues(customer))).toBe(true);
    }),
    { seed: 6 },
  );
});
