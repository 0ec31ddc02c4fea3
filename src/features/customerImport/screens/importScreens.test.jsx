import { screen, waitFor } from '@testing-library/react-native';
import { encodeLines, readImportFixture } from '../../../../tests/support/importFixtures';
import { buildCustomer } from '../../../../tests/support/records';
import {
  fillField,
  openTab,
  press,
  renderAppWithRecords,
} from '../../../../tests/support/renderApp';
import { listAllCustomers } from '../../../database/repositories/customerRepository';

async function chooseFile(bytes) {
  const services = await renderAppWithRecords();
  services.documentPicker.queueFile('customers.csv', bytes);
  await press('Import customers');
  await press(/^From a CSV file/);
  return services;
}

async function openContacts(access, overrides) {
  const services = await renderAppWithRecords();
  Object.assign(services.contacts, { access, ...overrides });
  await press('Import customers');
  await press(/^From your contacts/);
  return services;
}

async function importSelection({ database }) {
  await press(/^Import \d/);
  await screen.findByText(/customers? added$/);
  return listAllCustomers(database);
}

describe('from a file', () => {
  test('imports only the ticked rows and lists them', async () => {
    const services = await chooseFile(readImportFixture('google-new-multi-value.csv'));
    await press(/^Mom/, 'checkbox');
    await importSelection(services);
    await press('See customers');

    expect(await screen.findByRole('button', { name: /^Álvaro Ruiz/ })).toBeOnTheScreen();
    expect(screen.queryByText('Mom')).toBeNull();
  });

  test('shows why a row is skipped', async () => {
    await chooseFile(readImportFixture('square-directory.csv'));
    await press('Skipped 1', 'radio');

    expect(await screen.findByText('No name, company, email or phone')).toBeOnTheScreen();
  });

  test('asks for the order of an ambiguous date and applies the answer', async () => {
    const services = await chooseFile(readImportFixture('spreadsheet-semicolon.csv'));
    await press(/^Add last service dates/, 'checkbox');
    await screen.findByText('Which date is 03/04/2026?');
    await press(/^April 3, 2026/);
    await importSelection(services);

    const notes = await services.database.getAll('SELECT date FROM serviceNote');
    expect(notes).toEqual([{ date: '2026-04-03' }]);
  });

  test('imports a column after its mapping is corrected', async () => {
    const services = await chooseFile(encodeLines('Name,Where', 'Dana,Rose Cottage'));
    await press('Check columns, Not imported: Where');
    await press('Where, Not imported');
    await press('Address or street', 'radio');
    await press('Done');

    expect(await importSelection(services)).toMatchObject([{ address: 'Rose Cottage' }]);
  });

  test('keeps the service dates ticked after another column is corrected', async () => {
    const services = await chooseFile(encodeLines('Name,Where,Last job', 'Dana,Leeds,2026-03-14'));
    await press(/^Add last service dates/, 'checkbox');
    await press(/^Check columns/);
    await press('Where, Not imported');
    await press('City', 'radio');
    await press('Done');
    await importSelection(services);

    const notes = await services.database.getAll('SELECT date FROM serviceNote');
    expect(notes).toEqual([{ date: '2026-03-14' }]);
  });

  test('says so when a file has nobody new', async () => {
    await chooseFile(encodeLines('Name,Address', ',1 Ash Ct'));

    expect(await screen.findByRole('button', { name: 'Nobody new to import' })).toBeDisabled();
  });

  test('Undo removes the imported customers', async () => {
    const services = await chooseFile(readImportFixture('outlook-web-bom.csv'));
    await importSelection(services);
    await press('Undo import');
    await press('Remove 3 customers');

    await screen.findByText('Removed 3 customers.');
    expect(await listAllCustomers(services.database)).toEqual([]);
  });

  test('offers another file after one that is not UTF-8', async () => {
    const services = await chooseFile(readImportFixture('outlook-desktop-cp1252.csv'));
    await screen.findByText(/isn’t saved as UTF-8/);
    services.documentPicker.queueFile('again.csv', readImportFixture('outlook-web-bom.csv'));
    await press('Choose another file');

    expect(await screen.findByText('José Muñoz')).toBeOnTheScreen();
  });

  test('deletes the picked copy on leaving', async () => {
    const { files } = await chooseFile(readImportFixture('outlook-web-bom.csv'));
    await screen.findByText('José Muñoz');
    expect(await files.listNames(files.cacheDirectoryUri)).toHaveLength(1);

    await press('Back');

    await waitFor(async () => expect(await files.listNames(files.cacheDirectoryUri)).toEqual([]));
  });
});

describe('from contacts', () => {
  test('asks for access only when that source is chosen', async () => {
    const { contacts } = await renderAppWithRecords();
    await press('Import customers');
    expect(contacts.requestCount).toBe(0);

    await press(/^From your contacts/);

    await screen.findByText('Colette Dubois');
    expect(contacts.requestCount).toBe(1);
  });

  test('imports a contact found by search, with the mobile as the phone', async () => {
    const services = await openContacts('all');
    await fillField('Search this list', 'hadd');
    await press('Tick all');

    expect(await importSelection(services)).toMatchObject([
      {
        firstName: 'Nadia',
        phone: '(312) 555-0132',
        address: '418 Linden Ave, Oak Park, IL 60302',
        notes: 'Other phone: (708) 555-0131',
      },
    ]);
  });

  test('points to Settings when access is denied', async () => {
    const { links } = await openContacts('denied');
    await press('Open Settings');

    expect(links.settingsOpenCount).toBe(1);
  });

  test('offers a file when the phone has no contacts', async () => {
    const { documentPicker } = await openContacts('all', { entries: [] });
    documentPicker.queueFile('customers.csv', readImportFixture('outlook-web-bom.csv'));
    await press('Choose a CSV file');

    expect(await screen.findByText('José Muñoz')).toBeOnTheScreen();
  });

  test('lists more contacts after limited access is extended', async () => {
    await openContacts('limited');
    await screen.findByRole('radio', { name: 'New 3' });
    await press('Share more contacts');

    expect(await screen.findByRole('radio', { name: 'New 6' })).toBeOnTheScreen();
  });
});

test('Export shares a dated CSV file', async () => {
  const { shareSheet } = await renderAppWithRecords({ customers: [buildCustomer()] });
  await openTab('Settings');
  await press(/^Import and export/);
  await press(/^Export customers/);

  await waitFor(() =>
    expect(shareSheet.sharedFiles).toEqual([
      { uri: expect.stringMatching(/vanbook-customers-2027-01-10\.csv$/), mimeType: 'text/csv' },
    ]),
  );
});
