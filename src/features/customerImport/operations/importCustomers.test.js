import { encodeLines, readImportFixture } from '../../../../tests/support/importFixtures';
import {
  buildCustomer,
  buildNote,
  createPhoto,
  insertRecords,
} from '../../../../tests/support/records';
import { createTestServices } from '../../../../tests/support/testServices';
import {
  countCustomers,
  listAllCustomers,
} from '../../../database/repositories/customerRepository';
import { MAX_LONG_TEXT_LENGTH } from '../../../utils/limits';
import { exportCustomers } from './exportCustomers';
import { importCustomers } from './importCustomers';
import { previewFile } from './previewFile';
import { undoImport } from './undoImport';

const HEADER = 'Name,Phone,Email,Address,Last service';
const LATER_TIMESTAMP = '2027-01-11T12:00:00.000Z';
const LONG_LIST = encodeLines(HEADER, ...Array.from({ length: 250 }, (_, index) => `Pat ${index}`));

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function previewRows(bytes) {
  const uri = services.files.joinPath(services.files.cacheDirectoryUri, 'customers.csv');
  services.files.writeFile(uri, bytes);
  return (await previewFile(services, { uri })).rows;
}

async function importNewRows(bytes, options) {
  const rows = (await previewRows(bytes)).filter(row => row.status === 'new');
  return importCustomers(services, { customers: rows.map(row => row.customer), ...options });
}

const listNotes = () => services.database.getAll('SELECT * FROM serviceNote');

describe('preview', () => {
  test.each([
    ['the same name and phone', 'DANA  whitfield,+1 312 555 0104', 'existing'],
    ['the same name and a second phone', 'Dana Whitfield,555-0199;312-555-0104', 'existing'],
    ['the same name and email', 'Dana Whitfield,555-0199,DANA@example.com', 'existing'],
    ['all fields equal', 'Walt,,,1 Ash Ct', 'existing'],
    ['only the name', 'Walt,,,2 Main St', 'new'],
    ['another area code', 'Dana Whitfield,(773) 555-0104', 'new'],
    ['only the phone', 'Ed Whitfield,(312) 555-0104', 'new'],
  ])('a row with %s (%s) is %s', async (_description, line, status) => {
    const customers = [
      buildCustomer({ phone: '(312) 555-0104', email: 'dana@example.com' }),
      buildCustomer({ firstName: 'Walt', lastName: null, address: '1 Ash Ct' }),
    ];
    await insertRecords(services, { customers });

    expect(await previewRows(encodeLines(HEADER, line))).toMatchObject([{ status }]);
  });

  test('merges two rows of one person and keeps both addresses', async () => {
    const rows = await previewRows(
      encodeLines(HEADER, 'Ben,312-555-0162,,1 Ash Ct', 'Ben,+13125550162,b@example.com,2 Main St'),
    );

    expect(rows.map(row => row.customer)).toMatchObject([
      { email: 'b@example.com', address: '1 Ash Ct', notes: 'Other address: 2 Main St' },
    ]);
  });

  test('skips a row whose notes the customer form could not save', async () => {
    const bytes = encodeLines('Name,Notes', `Ben,${'x'.repeat(MAX_LONG_TEXT_LENGTH + 1)}`);

    expect(await previewRows(bytes)).toMatchObject([{ status: 'skipped', rowNumber: 2 }]);
  });
});

describe('import', () => {
  test.each([
    'google-new-multi-value.csv',
    'jobber-landlord.csv',
    'outlook-web-bom.csv',
    'quickbooks-contact-list.csv',
    'spreadsheet-semicolon.csv',
    'square-directory.csv',
  ])('importing %s again adds nobody', async fileName => {
    const firstReceipt = await importNewRows(readImportFixture(fileName));
    const secondReceipt = await importNewRows(readImportFixture(fileName));

    expect(firstReceipt.customers).not.toEqual([]);
    expect(secondReceipt.customers).toEqual([]);
  });

  test('turns a last service date into an imported note with the default due date', async () => {
    await importNewRows(encodeLines(HEADER, 'Ben,,,,01/03/2026'), { dateOrder: 'dayFirst' });

    expect(await listNotes()).toMatchObject([
      { date: '2026-03-01', nextDueDate: '2026-08-28', imported: 1 },
    ]);
  });

  test('adds no note without a dateOrder', async () => {
    await importNewRows(encodeLines(HEADER, 'Ben,,,,2026-03-01'));

    expect(await listNotes()).toEqual([]);
  });

  test('does not link a Square customer twice', async () => {
    await insertRecords(services, { customers: [buildCustomer({ squareCustomerId: 'SQ1' })] });

    const receipt = await importNewRows(encodeLines('Name,Square Customer ID', 'Al,SQ1', 'Bo,SQ2'));

    expect(receipt.customers.map(customer => customer.squareCustomerId)).toEqual([null, 'SQ2']);
  });

  test('adds nobody when the last insert fails', async () => {
    await services.database.execute(`CREATE TRIGGER failInsert BEFORE INSERT ON customer
      WHEN NEW.firstName = 'Pat 99' BEGIN SELECT RAISE(ABORT, 'disk is full'); END`);

    await expect(importNewRows(LONG_LIST)).rejects.toMatchObject({ message: 'disk is full' });
    expect(await countCustomers(services.database)).toBe(0);
  });

  test('adds nobody when cancelled after the first insert', async () => {
    const controller = new AbortController();
    const onProgress = fraction => fraction > 0.75 && controller.abort();

    const result = importNewRows(LONG_LIST, { task: { signal: controller.signal, onProgress } });

    await expect(result).rejects.toMatchObject({ code: 'CANCELLED' });
    expect(await countCustomers(services.database)).toBe(0);
  });

  test('an export keeps two customers with one name and phone apart', async () => {
    const source = await createTestServices();
    const customers = ['1 Ash Ct', '2 Main St'].map(address =>
      buildCustomer({ phone: '312-555-0104', address }),
    );
    await insertRecords(source, { customers });
    await exportCustomers(source);

    await importNewRows(await source.files.readBytes(source.shareSheet.sharedFiles[0].uri));

    const addresses = (await listAllCustomers(services.database)).map(({ address }) => address);
    expect(addresses.sort()).toEqual(['1 Ash Ct', '2 Main St']);
  });
});

describe('undo', () => {
  const importBen = () =>
    importNewRows(encodeLines(HEADER, 'Ben,,,,2026-03-01'), { dateOrder: 'dayFirst' });
  const runSql = (sql, ...parameters) => services.database.run(sql, parameters);

  test('removes the imported customers and notes, and nobody else', async () => {
    await importNewRows(encodeLines(HEADER, 'Al'));

    const result = await undoImport(services, await importBen());

    expect(result).toEqual({ removedCount: 1 });
    expect(await listAllCustomers(services.database)).toMatchObject([{ firstName: 'Al' }]);
    expect(await listNotes()).toEqual([]);
  });

  test.each([
    ['an edit', () => runSql('UPDATE customer SET updatedAt = ?', LATER_TIMESTAMP)],
    ['a Square link', () => runSql("UPDATE customer SET squareCustomerId = 'SQ1'")],
    ['an edited note', () => runSql('UPDATE serviceNote SET updatedAt = ?', LATER_TIMESTAMP)],
    ['a new note', customer => insertRecords(services, { notes: [buildNote(customer)] })],
    [
      'a photo',
      async () => {
        const [note] = await listNotes();
        await insertRecords(services, { photos: [await createPhoto(services, note)] });
      },
    ],
    [
      'a draft',
      ({ id }) =>
        runSql(
          "INSERT INTO noteDraft (noteId, customerId, content, updatedAt) VALUES ('1', ?, '{}', ?)",
          id,
          LATER_TIMESTAMP,
        ),
    ],
  ])('keeps a customer with %s since the import', async (_description, changeCustomer) => {
    const receipt = await importBen();
    await changeCustomer(receipt.customers[0]);

    await undoImport(services, receipt);

    expect(await countCustomers(services.database)).toBe(1);
  });
});
