import { screen } from '@testing-library/react-native';
import fs from 'node:fs';
import {
  createServicesWithCustomers,
  editArchive,
  exportArchive,
  readUserData,
} from '../support/backups';
import { openTab, press, renderApp } from '../support/renderApp';
import { createTestServices } from '../support/testServices';

test('acceptance 9: a backup restores its counts and photos onto an empty install', async () => {
  const oldPhone = await renderApp(await createServicesWithCustomers(['Dana', 'Amir']));
  await openTab('Settings');
  await press(/^Backup and restore/);
  await press('Back up now');
  await screen.findByText(/^Backup made/);
  const archive = fs.readFileSync(oldPhone.shareSheet.sharedFiles[0].uri);
  await screen.unmount();

  const newPhone = await renderApp(await createTestServices());
  newPhone.documentPicker.queueFile('backup.zip', archive);
  await press('Restore from a backup');
  expect(await screen.findByLabelText('Customers: 2 in backup, 0 on phone')).toBeOnTheScreen();
  expect(screen.getByLabelText('Jobs: 2 in backup, 0 on phone')).toBeOnTheScreen();
  expect(screen.getByLabelText('Photos: 4 in backup, 0 on phone')).toBeOnTheScreen();
  await press('Replace and restore');

  expect(await screen.findByText('Dana Whitfield')).toBeOnTheScreen();
  expect(screen.getByText('Amir Whitfield')).toBeOnTheScreen();
  const restoredData = await readUserData(newPhone);
  expect(Object.keys(restoredData.photoFiles)).toHaveLength(4);
  expect(restoredData).toEqual(await readUserData(oldPhone));
});

test('acceptance 10: a backup from a newer schema is rejected and the data is unchanged', async () => {
  const archive = await exportArchive(await createServicesWithCustomers(['Amir']));
  const newerArchive = await editArchive(archive, data => {
    data.schemaVersion += 1;
  });
  const services = await renderApp(await createServicesWithCustomers(['Dana']));
  const dataBefore = await readUserData(services);
  services.documentPicker.queueFile('backup.zip', newerArchive);

  await openTab('Settings');
  await press(/^Backup and restore/);
  await press('Restore from a backup');

  expect(await screen.findByText(/made by a newer Vanbook/)).toBeOnTheScreen();
  expect(await readUserData(services)).toEqual(dataBefore);
});
