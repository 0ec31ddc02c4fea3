import {
  createServicesWithCustomers,
  exportArchive,
  readUserData,
  restoreArchive,
} from '../../../../tests/support/backups';
import { buildNote, insertRecords } from '../../../../tests/support/records';
import { TEST_NOW } from '../../../../tests/support/testServices';
import { loadBackupStatus } from './backupStatus';
import { exportBackup } from './exportBackup';

const UP_TO_DATE_STATUS = {
  lastBackupAt: TEST_NOW.toISOString(),
  newJobCount: 0,
  hasChanges: false,
  reminderDate: null,
};

async function createBackedUpServices() {
  const services = await createServicesWithCustomers(['Dana', 'Amir']);
  await exportBackup(services);
  return services;
}

test('sets no reminder without customers', async () => {
  const services = await createServicesWithCustomers([]);

  expect((await loadBackupStatus(services)).reminderDate).toBeNull();
});

test('sets the reminder 14 days after the first change, whatever follows', async () => {
  const services = await createServicesWithCustomers(['Dana']);
  await loadBackupStatus(services);

  services.clock.setNow(new Date(2027, 0, 20));
  await services.database.run("UPDATE photo SET caption = 'Before'");

  expect((await loadBackupStatus(services)).reminderDate).toBe('2027-01-24');
});

test('is up to date after a backup', async () => {
  expect(await loadBackupStatus(await createBackedUpServices())).toEqual(UP_TO_DATE_STATUS);
});

test('takes the date of the archive after a restore', async () => {
  const archive = await exportArchive(await createServicesWithCustomers(['Dana']));
  const services = await createServicesWithCustomers(['Amir']);
  services.clock.setNow(new Date(2027, 5, 1));

  await restoreArchive(services, archive);

  expect(await loadBackupStatus(services)).toEqual(UP_TO_DATE_STATUS);
});

test('counts the jobs logged since the backup, without imported notes', async () => {
  const services = await createBackedUpServices();
  const [customer] = (await readUserData(services)).customers;
  const createdAt = '2027-01-12T09:00:00.000Z';
  const notes = [false, false, true].map(imported => buildNote(customer, { createdAt, imported }));

  await insertRecords(services, { notes });

  expect((await loadBackupStatus(services)).newJobCount).toBe(2);
});

test.each([
  ["UPDATE customer SET updatedAt = '2027-01-12T09:00:00.000Z'", true],
  ["UPDATE serviceNote SET updatedAt = '2027-01-12T09:00:00.000Z'", true],
  ['UPDATE serviceType SET archived = 1', true],
  ["UPDATE profile SET businessName = 'Ortega Plumbing'", true],
  ['DELETE FROM photo', true],
  ["UPDATE profile SET theme = 'dark'", false],
  ["UPDATE serviceNote SET calendarSync = 'synced'", false],
])('after %s, hasChanges is %s', async (statement, expectedHasChanges) => {
  const services = await createBackedUpServices();

  await services.database.run(statement);

  expect((await loadBackupStatus(services)).hasChanges).toBe(expectedHasChanges);
});
