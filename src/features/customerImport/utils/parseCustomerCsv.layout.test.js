import { encodeLines } from '../../../../tests/support/importFixtures';
import { MAX_COLUMN_COUNT, MAX_FILE_BYTE_COUNT, MAX_ROW_COUNT } from './importErrors';
import { parseCustomerCsv } from './parseCustomerCsv';

const HEADER = 'Name,Phone,Address';
const DANA = 'Dana Reyes,312-555-0104,"9 Birch Ln, Newark"';
const TOM = 'Tom Bell,312-555-0150,';

test.each([
  ['CRLF line ends', `${HEADER}\r\n${DANA}\r\n${TOM}\r\n`],
  ['CR line ends', `${HEADER}\r${DANA}\r${TOM}`],
  ['mixed line ends', `${HEADER}\r\n${DANA}\n${TOM}\r\n`],
  ['a BOM', `\uFEFF${HEADER}\n${DANA}\n${TOM}`],
  ['blank rows', `\n${HEADER}\n , ,\n${DANA}\n\n${TOM}\n,,\n`],
  ['title rows', `Bell Heating,312-555-0100\nName,Customer list\n\n${HEADER}\n${DANA}\n${TOM}`],
  ['a repeated header and a total', `${HEADER}\n${DANA}\n${HEADER}\n${TOM}\nTotal: 2,,`],
  ['an empty first column', `,${HEADER}\n,${DANA}\n,${TOM}`],
  ['other header spellings', `CUSTOMER_NAME ,phone #,Address (home)\n${DANA}\n${TOM}`],
  ['spaces after separators', `${HEADER}\n${DANA.replace(',"', ', "')}\n Tom Bell , 312-555-0150`],
  ['no header row', `${DANA}\n${TOM}`],
  ['a title and no header row', `My customers\n${DANA}\n${TOM}`],
  ['a title and unknown headers', `Bell Heating\nKunde,Rufnummer,Adresse\n${DANA}\n${TOM}`],
  ['no header row and two name columns', `${DANA.replace(' ', ',')}\n${TOM.replace(' ', ',')}`],
  ['a sep= line', `sep=,\n${DANA}\n${TOM}`],
  ['unknown headers', `Kunde,Rufnummer,Adresse\n${DANA}\n${TOM}`],
  ...['\t', ';', '|'].map(delimiter => [
    `the delimiter ${JSON.stringify(delimiter)}`,
    `Name~Phone~Address\nDana Reyes~312-555-0104~9 Birch Ln, Newark\nTom Bell~312-555-0150`.replace(
      /~/g,
      delimiter,
    ),
  ]),
])('reads the same customers from a file with %s', async (_description, text) => {
  expect((await parseCustomerCsv(encodeLines(text))).customers).toMatchObject([
    { firstName: 'Dana', lastName: 'Reyes', phone: '312-555-0104', address: '9 Birch Ln, Newark' },
    { firstName: 'Tom', lastName: 'Bell', phone: '312-555-0150', address: null, notes: null },
  ]);
});

test('does not take a data row with a known word for the header', async () => {
  const { customers } = await parseCustomerCsv(encodeLines(DANA, TOM, 'Ana Silva,,PO Box 7'));

  expect(customers.map(customer => customer.firstName)).toEqual(['Dana', 'Tom', 'Ana']);
});

test('does not take a first customer without a phone for the header', async () => {
  const { customers } = await parseCustomerCsv(encodeLines('Ana Silva,,Rose Cottage', TOM));

  expect(customers.map(customer => customer.firstName)).toEqual(['Ana', 'Tom']);
});

test('lists a guessed header among the skipped rows', async () => {
  const { skippedRows } = await parseCustomerCsv(encodeLines('Kunde,Rufnummer', TOM));

  expect(skippedRows).toMatchObject([{ rowNumber: 1, text: 'Kunde, Rufnummer' }]);
});

test('finds the delimiter of a file without a header despite commas in its addresses', async () => {
  const bytes = encodeLines(
    'Dana;555-0104;9 Birch Ln, Newark, NJ',
    'Tom;555-0150;2 Main St, Troy, NY',
  );

  const { customers } = await parseCustomerCsv(bytes);

  expect(customers[0]).toMatchObject({ firstName: 'Dana', address: '9 Birch Ln, Newark, NJ' });
});

test('stops reading rows once the task aborts', async () => {
  const result = parseCustomerCsv(encodeLines(HEADER, TOM), {
    task: { signal: AbortSignal.abort() },
  });

  await expect(result).rejects.toMatchObject({ code: 'CANCELLED' });
});

test('applies a corrected column mapping', async () => {
  const bytes = encodeLines('Name,Boiler', 'Dana,Combi');
  const [nameColumn, boilerColumn] = (await parseCustomerCsv(bytes)).columnMapping;

  const { customers } = await parseCustomerCsv(bytes, {
    correctedMapping: [nameColumn, { ...boilerColumn, field: 'labeledNote' }],
  });

  expect(customers[0].notes).toBe('Boiler: Combi');
});

test('accepts exactly MAX_ROW_COUNT rows', async () => {
  const bytes = encodeLines(`Name${'\nDana'.repeat(MAX_ROW_COUNT)}`);

  expect((await parseCustomerCsv(bytes)).customers).toHaveLength(MAX_ROW_COUNT);
});

test.each([
  ['an .xlsx file', 'WORKBOOK', Uint8Array.of(0x50, 0x4b, 3, 4, 0x14)],
  ['an .xls file', 'WORKBOOK', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1)],
  ['a .vcf file', 'VCARD', encodeLines('BEGIN:VCARD', 'FN:Dana')],
  ['a PDF', 'DOCUMENT', encodeLines('%PDF-1.7')],
  ['UTF-16 without a BOM', 'NOT_UTF8', new Uint8Array(Buffer.from(HEADER, 'utf16le'))],
  ['an empty file', 'NO_ROWS', new Uint8Array(0)],
  ['a title alone', 'NO_ROWS', encodeLines('Bell Heating 2026')],
  ['a header alone', 'NO_ROWS', encodeLines(HEADER)],
  ['too many bytes', 'FILE_TOO_LARGE', new Uint8Array(MAX_FILE_BYTE_COUNT + 1)],
  ['too many rows', 'TOO_MANY_ROWS', encodeLines(`Name${'\nDana'.repeat(MAX_ROW_COUNT + 1)}`)],
  ['too many columns', 'TOO_MANY_COLUMNS', encodeLines('x,'.repeat(MAX_COLUMN_COUNT + 1))],
])('rejects %s with code %s', async (_description, code, bytes) => {
  await expect(parseCustomerCsv(bytes)).rejects.toEqual(expect.objectContaining({ code }));
});

test('names the row of an unclosed quote, which would swallow the later rows', async () => {
  await expect(parseCustomerCsv(encodeLines(HEADER, TOM, '"Ana Silva,,', TOM))).rejects.toEqual(
    expect.objectContaining({ userMessage: expect.stringMatching(/^Row 3 has a quotation mark/) }),
  );
});
