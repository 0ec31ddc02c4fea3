import { createFiles } from './files';
import { createSqliteDriver } from './sqliteDriver';

jest.mock('expo-file-system/legacy', () => require('../../tests/support/legacyFileSystem'));

jest.mock('expo-sqlite', () => ({ defaultDatabaseDirectory: '/mock/document/SQLite' }));

const DIRECTORY_URI = 'file:///mock/document/SQLite';

test.each([
  [['vanbook.db'], ['vanbook.db.old']],
  [
    ['vanbook.db', 'vanbook.db-shm', 'vanbook.db-wal'],
    ['vanbook.db.old', 'vanbook.db.old-shm', 'vanbook.db.old-wal'],
  ],
])('renameFiles turns %j into %j', async (names, expectedNames) => {
  const files = createFiles();
  files.deleteDirectory(DIRECTORY_URI);
  files.createDirectory(DIRECTORY_URI);
  names.forEach(name => files.writeFile(files.joinPath(DIRECTORY_URI, name), name));

  await createSqliteDriver(files).renameFiles('.old');

  expect((await files.listNames(DIRECTORY_URI)).sort()).toEqual(expectedNames);
});
