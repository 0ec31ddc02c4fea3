import fs from 'node:fs';
import path from 'node:path';
import { interceptStorageCalls } from '../../tests/support/interceptStorageCalls';
import { buildCustomer, insertRecords } from '../../tests/support/records';
import {
  createDataDirectory,
  createTestServices,
  createUnopenedTestServices,
} from '../../tests/support/testServices';
import { sleep } from '../utils/async';
import { isDiskFullError } from '../utils/errors';
import { DATABASE_VERSION } from './migrations';
import { countCustomers } from './repositories/customerRepository';
import { getProfile, updateProfile } from './repositories/profileRepository';

test.each([
  ['journal_mode', 'wal'],
  ['synchronous', 2],
  ['foreign_keys', 1],
  ['user_version', DATABASE_VERSION],
])('opens with %s = %s', async (pragma, expected) => {
  const { database } = await createTestServices();

  expect(await database.getFirst(`PRAGMA ${pragma}`)).toEqual({ [pragma]: expected });
});

test('keeps a concurrent write out of a transaction that rolls back', async () => {
  const { database } = await createTestServices();

  await Promise.allSettled([
    database.runTransaction(async transaction => {
      await updateProfile(transaction, { theme: 'dark' });
      await sleep(10);
      throw new Error('Injected failure');
    }),
    updateProfile(database, { font: 'serif' }),
  ]);

  expect(await getProfile(database)).toMatchObject({ theme: 'light', font: 'serif' });
});

test('commits later writes after a failed ROLLBACK', async () => {
  const dataDirectory = createDataDirectory();
  const services = createUnopenedTestServices(dataDirectory);
  const { database } = await interceptStorageCalls(services, dataDirectory, (_, sql) => {
    if (sql === 'ROLLBACK') {
      throw new Error('Injected ROLLBACK failure');
    }
  });
  const failedTransaction = database.runTransaction(async transaction => {
    await updateProfile(transaction, { theme: 'dark' });
    throw new Error('Injected failure');
  });
  await expect(failedTransaction).rejects.toThrow('Injected failure');

  await updateProfile(database, { font: 'serif' });

  await database.close();
  await services.database.open();
  expect(await getProfile(services.database)).toMatchObject({ theme: 'light', font: 'serif' });
});

test('reports a full disk, not the failed rollback after it', async () => {
  const services = await createTestServices();
  await services.database.execute('PRAGMA max_page_count = 1');
  const customers = [buildCustomer({ notes: 'x'.repeat(20_000) })];

  const error = await insertRecords(services, { customers }).catch(caughtError => caughtError);

  expect(isDiskFullError(error)).toBe(true);
});

test('inserts more rows than one statement has parameters for', async () => {
  const services = await createTestServices();

  await insertRecords(services, { customers: Array.from({ length: 2500 }, () => buildCustomer()) });

  expect(await countCustomers(services.database)).toBe(2500);
});

test('leaves a database from a newer version unchanged', async () => {
  const dataDirectory = createDataDirectory();
  const databasePath = path.join(dataDirectory, 'vanbook.db');
  const { database } = await createTestServices(dataDirectory);
  await database.execute(`PRAGMA user_version = ${DATABASE_VERSION + 1}`);
  await database.close();
  const originalBytes = fs.readFileSync(databasePath);

  await expect(database.open()).rejects.toMatchObject({ code: 'DATABASE_TOO_NEW' });

  expect(fs.readFileSync(databasePath).equals(originalBytes)).toBe(true);
});

test('leaves a damaged file unchanged', async () => {
  const dataDirectory = createDataDirectory();
  const databasePath = path.join(dataDirectory, 'vanbook.db');
  const content = 'not a database '.repeat(100);
  fs.writeFileSync(databasePath, content);

  await expect(createUnopenedTestServices(dataDirectory).database.open()).rejects.toMatchObject({
    code: 'SQLITE_NOTADB',
  });

  expect(fs.readFileSync(databasePath, 'utf8')).toBe(content);
});
