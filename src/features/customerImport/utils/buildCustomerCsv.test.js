import * as fc from 'fast-check';
import Papa from 'papaparse';
import { encodeLines } from '../../../../tests/support/importFixtures';
import { buildCustomer } from '../../../../tests/support/records';
import { buildCustomerCsv } from './buildCustomerCsv';
import { parseCustomerCsv } from './parseCustomerCsv';

const FRAGMENTS = [...'=+-@\t\'",;| 0\u00A0\u0301é😀', 'Mary Ann', '07102', ' ::: ', '="1"', 'n/a'];

function buildTextArbitrary(fragments) {
  return fc
    .string({ unit: fc.constantFrom(...fragments), minLength: 1, maxLength: 8 })
    .filter(text => text.trim());
}

const line = buildTextArbitrary(FRAGMENTS);
const lines = buildTextArbitrary([...FRAGMENTS, '\n', '\r\n']);
const fieldsList = fc.array(
  fc.record({
    firstName: line,
    lastName: fc.option(line),
    phone: fc.option(fc.oneof(line, fc.constant('Home: 555-0101; 555-0102'))),
    email: fc.option(fc.emailAddress()),
    address: fc.option(lines),
    notes: fc.option(lines),
    squareCustomerId: fc.option(fc.constant('SQ1')),
  }),
  { minLength: 1 },
);

const parseExportedRows = customers =>
  Papa.parse(buildCustomerCsv(customers), { delimiter: ',', header: true, skipEmptyLines: true })
    .data;

test('parseCustomerCsv returns the exported customers unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(fieldsList, async expected => {
      const bytes = encodeLines(buildCustomerCsv(expected.map(buildCustomer)));
      expect((await parseCustomerCsv(bytes)).customers).toMatchObject(expected);
    }),
    { seed: 6, numRuns: 500 },
  );
});

test('no cell starts as a formula', () => {
  fc.assert(
    fc.property(fieldsList, fields => {
      const cells = parseExportedRows(fields.map(buildCustomer)).flatMap(Object.values);
      expect(cells.filter(cell => /^\s*[=+\-@]|^\s/.test(cell))).toEqual([]);
    }),
    { seed: 6 },
  );
});

test('marks a phone as text and leaves ordinary text plain', () => {
  const [row] = parseExportedRows([buildCustomer({ phone: '07700900123', address: '3 High St' })]);

  expect(row).toMatchObject({ 'First name': 'Dana', Phone: "'07700900123", Address: '3 High St' });
});
