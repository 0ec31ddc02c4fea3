import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

const DATABASE_NAME = 'vanbook.db';

// The database file moves last, so an interrupted rename never leaves a WAL beside a new database.
const FILE_EXTENSIONS = ['-wal', '-shm', ''];

/** Returns a DatabaseDriver (see database/createDatabase.js) on expo-sqlite. */
export function createSqliteDriver(files) {
  // defaultDatabaseDirectory is a path, not a URI.
  const getFileUri = name => files.joinPath(`file://${encodeURI(defaultDatabaseDirectory)}`, name);

  return {
    openConnection: () => openDatabaseAsync(DATABASE_NAME),

    async renameFiles(suffix) {
      for (const extension of FILE_EXTENSIONS) {
        const sourceUri = getFileUri(DATABASE_NAME + extension);
        if (files.getFileInfo(sourceUri)) {
          await files.moveFile(sourceUri, getFileUri(DATABASE_NAME + suffix + extension));
        }
      }
    },
  };
}
