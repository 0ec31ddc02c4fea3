import { screen, waitFor } from '@testing-library/react-native';
import fs from 'node:fs';
import path from 'node:path';
import { createServicesWithCustomers, readUserData } from '../../../../tests/support/backups';
import { buildNote, insertRecords } from '../../../../tests/support/records';
import { openTab, press, renderApp } from '../../../../tests/support/renderApp';
import { getPhotoDirectoryUri } from '../../photos/operations/photoDirectory';
import { loadBackupStatus } from '../operations/backupStatus';
import { exportBackup } from '../operations/exportBackup';

const REMINDER_TEXT = 'No backup yet. 1 job logged so far.';

async function startBackup(services) {
  await renderApp(services);
  await openTab('Settings');
  await press(/^Backup and restore/);
  await press('Back up now');
}

/** Launches on `dayOfJanuary`, with changes that the app first saw on 10 January. */
async function launchWithChanges(dayOfJanuary) {
  const services = await createServicesWithCustomers(['Dana']);
  await loadBackupStatus(services);
  services.clock.setNow(new Date(2027, 0, dayOfJanuary, 12));
  await renderApp(services);
  await screen.findByText('Dana Whitfield');
  return services;
}

test('Settings shows the age of the last backup and the jobs logged since', async () => {
  const services = await createServicesWithCustomers(['Dana']);
  await exportBackup(services);
  const [customer] = (await readUserData(services)).customers;
  const notes = [buildNote(customer, { createdAt: '2027-01-12T09:00:00.000Z' })];
  await insertRecords(services, { notes });
  services.clock.setNow(new Date(2027, 0, 13, 12));

  await renderApp(services);
  await openTab('Settings');

  expect(
    await screen.findByText(/Last backup made 3 days ago\s1 job logged since then/),
  ).toBeOnTheScreen();
});

test('reports missing photo files after a backup', async () => {
  const services = await createServicesWithCustomers(['Dana']);
  services.files.deleteDirectory(await getPhotoDirectoryUri(services));

  await startBackup(services);

  expect(await screen.findByText(/^2 photos couldn’t be found/)).toBeOnTheScreen();
  expect(await screen.findByText('Last backup made today')).toBeOnTheScreen();
});

test('reports damaged photo files after a backup', async () => {
  const services = await createServicesWithCustomers(['Dana']);
  const [{ fileName }] = (await readUserData(services)).photos;
  fs.truncateSync(path.join(await getPhotoDirectoryUri(services), fileName), 3);

  await startBackup(services);

  expect(await screen.findByText(/includes 1 damaged photo/)).toBeOnTheScreen();
  await screen.findByText('Last backup made today');
});

test('says how much space a backup needs', async () => {
  const services = await createServicesWithCustomers(['Dana']);
  services.files.getAvailableByteCount = () => 0;

  await startBackup(services);

  expect(await screen.findByText(/Free up 21 MB/)).toBeOnTheScreen();
});

test('Cancel stops a backup without an error', async () => {
  const services = await createServicesWithCustomers(['Dana']);
  const { readBytes } = services.files;
  let resumeRead;
  services.files.readBytes = uri =>
    new Promise(resolve => (resumeRead = () => resolve(readBytes(uri))));
  await startBackup(services);
  await screen.findByText('Adding photos');

  await press('Cancel');
  resumeRead();

  expect(await screen.findByRole('button', { name: 'Back up now', busy: false })).toBeOnTheScreen();
  expect(screen.queryByText(/went wrong/)).toBeNull();
  expect(services.shareSheet.sharedFiles).toEqual([]);
});

describe('the reminder', () => {
  test('is absent after 13 days', async () => {
    await launchWithChanges(23);
    await openTab('Settings');
    await screen.findByRole('button', { name: /No backup yet/ });

    expect(screen.queryByText('Make a backup', { includeHiddenElements: true })).toBeNull();
  });

  test('appears after 14 days and goes after a backup', async () => {
    await launchWithChanges(24);
    await screen.findByText(REMINDER_TEXT);

    await press('Make a backup');
    await press('Back up now');

    await screen.findByText('Last backup made today');
    expect(screen.queryByText('Make a backup', { includeHiddenElements: true })).toBeNull();
  });

  test('is postponed by 14 days when dismissed', async () => {
    const services = await launchWithChanges(24);

    await press('Dismiss backup reminder');

    await waitFor(() => expect(screen.queryByText(REMINDER_TEXT)).toBeNull());
    expect((await loadBackupStatus(services)).reminderDate).toBe('2027-02-07');
  });
});

describe('a shared file', () => {
  test('is deleted at the next launch', async () => {
    const services = await createServicesWithCustomers(['Dana']);
    const { uri } = await exportBackup(services);

    await renderApp(services);

    expect(fs.existsSync(uri)).toBe(false);
  });

  test('outlives the remount after a restore', async () => {
    const services = await createServicesWithCustomers(['Dana']);
    await startBackup(services);
    await screen.findByText(/^Backup made/);
    const [{ uri }] = services.shareSheet.sharedFiles;
    services.documentPicker.queueFile('backup.zip', fs.readFileSync(uri));

    await press('Restore from a backup');
    await press('Replace and restore');

    await screen.findByText('Dana Whitfield');
    expect(fs.existsSync(uri)).toBe(true);
  });
});
