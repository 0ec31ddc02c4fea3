import { screen, waitFor } from '@testing-library/react-native';
import fs from 'node:fs';
import path from 'node:path';
import {
  corruptArchive,
  createServicesWithCustomers,
  exportArchive,
  readUserData,
} from '../../../../tests/support/backups';
import { buildNote, insertRecords } from '../../../../tests/support/records';
import { openTab, press, renderApp } from '../../../../tests/support/renderApp';
import {
  createDataDirectory,
  createUnopenedTestServices,
} from '../../../../tests/support/testServices';
import { upsertDraft } from '../../../database/repositories/draftRepository';
import { getPhotoDirectoryUri } from '../../photos/operations/photoDirectory';

let archive;

beforeAll(async () => {
  archive = await exportArchive(await createServicesWithCustomers(['Amir', 'José']));
});

async function openBackupScreen(services) {
  await renderApp(services);
  await openTab('Settings');
  await press(/^Backup and restore/);
  return services;
}

async function pickArchive(services, bytes) {
  services.documentPicker.queueFile('backup.zip', bytes);
  await press('Restore from a backup');
}

async function pickFromBackupScreen(bytes) {
  const services = await openBackupScreen(await createServicesWithCustomers(['Dana']));
  await pickArchive(services, bytes);
  return services;
}

const waitForSheetToClose = () =>
  waitFor(() => expect(screen.getByRole('button', { name: 'Back up now' })).toBeOnTheScreen());

test('shows the date and counts of the backup beside those of the phone', async () => {
  await pickFromBackupScreen(archive);

  expect(await screen.findByText('Made January 10, 2027 · 1 MB')).toBeOnTheScreen();
  expect(screen.getByLabelText('Photos: 4 in backup, 2 on phone')).toBeOnTheScreen();
});

test('shows the restored customers and none of the previous ones', async () => {
  await pickFromBackupScreen(archive);

  await press('Replace and restore');

  expect(await screen.findByText('Amir Whitfield')).toBeOnTheScreen();
  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  expect(screen.queryByText('Dana Whitfield', { includeHiddenElements: true })).toBeNull();
});

test('keeps the data and deletes the picked copy on Cancel', async () => {
  const services = await pickFromBackupScreen(archive);
  await screen.findByText('Restore backup?');

  await press('Cancel');

  await waitForSheetToClose();
  expect((await readUserData(services)).customers).toMatchObject([{ firstName: 'Dana' }]);
  expect(fs.readdirSync(services.files.cacheDirectoryUri)).toEqual([]);
});

test('counts the notes and drafts that the backup lacks', async () => {
  const services = await createServicesWithCustomers(['Dana']);
  const [{ id: customerId, updatedAt }] = (await readUserData(services)).customers;
  const ownArchive = await exportArchive(services);
  await insertRecords(services, { notes: [buildNote({ id: customerId })] });
  await upsertDraft(services.database, { noteId: 'new', customerId, isNewNote: true, updatedAt });

  await pickArchive(await openBackupScreen(services), ownArchive);

  expect(await screen.findByText(/lose 1 job and 1 unsaved draft not/)).toBeOnTheScreen();
});

test('asks before it continues without a damaged photo', async () => {
  const services = await pickFromBackupScreen(corruptArchive(archive, 'Amir photo 0'));
  await press('Replace and restore');
  await screen.findByText('1 photo can’t be restored');

  await press('Restore without it');

  await screen.findByText('Amir Whitfield');
  expect((await readUserData(services)).photos).toHaveLength(3);
});

test('explains a truncated file and offers the picker again', async () => {
  const services = await pickFromBackupScreen(archive.subarray(0, 500));
  await screen.findByText(/^This backup is incomplete/);

  services.documentPicker.queueFile('backup.zip', archive);
  await press('Choose a file');

  expect(await screen.findByText('Restore backup?')).toBeOnTheScreen();
});

describe('with a damaged database', () => {
  /** Overwrites the root page of `tableName`. The root page of sqlite_schema is the file header. */
  async function createDamagedPhone(tableName) {
    const dataDirectory = createDataDirectory();
    const services = await createServicesWithCustomers(['Dana'], dataDirectory);
    const { database } = services;
    const photoDirectoryUri = await getPhotoDirectoryUri(services);
    const { page_size: pageSize } = await database.getFirst('PRAGMA page_size');
    const table = await database.getFirst('SELECT rootpage FROM sqlite_schema WHERE name = ?', [
      tableName,
    ]);
    await database.close();
    const databasePath = path.join(dataDirectory, 'vanbook.db');
    const offset = ((table?.rootpage ?? 1) - 1) * pageSize;
    const damagedBytes = fs.readFileSync(databasePath).fill(0xff, offset, offset + pageSize);
    fs.writeFileSync(databasePath, damagedBytes);
    return {
      services: createUnopenedTestServices(dataDirectory),
      dataDirectory,
      damagedBytes,
      photoDirectoryUri,
    };
  }

  function readKeptDatabases(dataDirectory) {
    const names = fs.readdirSync(dataDirectory).filter(name => /\.damaged-[\w-]{36}$/.test(name));
    return names.map(name => fs.readFileSync(path.join(dataDirectory, name)));
  }

  test('restores from the recovery screen, and keeps the damaged file and its photos', async () => {
    const { services, dataDirectory, damagedBytes, photoDirectoryUri } =
      await createDamagedPhone('sqlite_schema');
    await pickArchive(await renderApp(services), archive);

    await press('Replace and restore');

    await screen.findByText('Amir Whitfield');
    expect(Object.keys((await readUserData(services)).photoFiles)).toHaveLength(4);
    expect(readKeptDatabases(dataDirectory).map(bytes => bytes.equals(damagedBytes))).toEqual([
      true,
    ]);
    expect(fs.readdirSync(photoDirectoryUri)).toHaveLength(2);
  });

  test('leaves the damaged file in place when the archive is rejected', async () => {
    const { services, dataDirectory } = await createDamagedPhone('sqlite_schema');

    await pickArchive(await renderApp(services), 'not a zip');

    await screen.findByText(/isn’t a Vanbook backup/);
    expect(readKeptDatabases(dataDirectory)).toEqual([]);
  });

  test('offers the restore again when it fails after the damaged file is renamed', async () => {
    const { services } = await createDamagedPhone('serviceNote');
    await pickArchive(await openBackupScreen(services), archive);
    await screen.findByText('Restore backup?');
    services.files.moveFile = () => Promise.reject(new Error('ENOSPC'));

    await press('Replace and restore');

    expect(await screen.findByText(/^The restore didn’t finish/)).toBeOnTheScreen();
    expect(await screen.findByText('Plumbing')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Restore from a backup' })).toBeOnTheScreen();
  });

  test('restores from Settings when the file opens but a table is corrupt', async () => {
    const { services, dataDirectory } = await createDamagedPhone('serviceNote');
    await pickArchive(await openBackupScreen(services), archive);

    await press('Replace and restore');

    await screen.findByText('Amir Whitfield');
    expect(readKeptDatabases(dataDirectory)).toHaveLength(1);
  });
});
