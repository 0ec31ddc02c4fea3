import { createSerialQueue } from '../utils/async';
import { migrateDatabase } from './migrations';

// SQLite's default of 2 MB holds neither the search nor the match indexes of 10,000 customers.
const PAGE_CACHE_KIB = 16_000;
// Without a limit the WAL file keeps the size of the largest transaction, such as a restore.
const MAX_IDLE_WAL_BYTE_SIZE = 8 * 1024 * 1024;

/**
 * @typedef {object} DatabaseDriver
 * @property {() => Promise<object>} openConnection Resolves with an expo-sqlite connection, of
 *   which execAsync, runAsync, getAllAsync, getFirstAsync, isInTransactionAsync and closeAsync are
 *   used.
 * @property {(suffix: string) => Promise<void>} renameFiles Appends `suffix` to the name of the
 *   closed database file, and moves its WAL files with it.
 */

/** The statement runner that repositories take as their first argument. */
function createExecutor(withConnection) {
  return {
    execute: sql => withConnection(connection => connection.execAsync(sql)),
    run: (sql, parameters = []) =>
      withConnection(connection => connection.runAsync(sql, parameters)),
    getAll: (sql, parameters = []) =>
      withConnection(connection => connection.getAllAsync(sql, parameters)),
    getFirst: (sql, parameters = []) =>
      withConnection(connection => connection.getFirstAsync(sql, parameters)),
  };
}

async function runInTransaction(connection, task) {
  await connection.execAsync('BEGIN IMMEDIATE');
  const result = await task(createExecutor(statement => statement(connection)));
  await connection.execAsync('COMMIT');
  return result;
}

async function openMigratedConnection(driver) {
  const connection = await driver.openConnection();
  try {
    await connection.execAsync(
      `PRAGMA foreign_keys = ON; PRAGMA synchronous = FULL; PRAGMA cache_size = -${PAGE_CACHE_KIB}`,
    );
    const { user_version: currentVersion } = await connection.getFirstAsync(
      'PRAGMA user_version',
      [],
    );
    await migrateDatabase(currentVersion, task => runInTransaction(connection, task));
    // This writes to the file, so it follows the version check in migrateDatabase.
    await connection.execAsync(
      `PRAGMA journal_mode = WAL; PRAGMA journal_size_limit = ${MAX_IDLE_WAL_BYTE_SIZE}`,
    );
    return connection;
  } catch (error) {
    // Closing also rolls back a migration that failed.
    await connection.closeAsync();
    throw error;
  }
}

/**
 * Returns the app's single connection behind one queue, which reads use too. Inside
 * `runTransaction`, use only the `transaction` argument and await no device call.
 *
 * @param {DatabaseDriver} driver
 */
export function createDatabase(driver) {
  const enqueue = createSerialQueue();
  let connection = null;

  function withConnection(task) {
    return enqueue(() => {
      if (!connection) {
        throw new Error('The database connection is not open; call database.open() first');
      }
      return task(connection);
    });
  }

  async function closeConnection() {
    const closingConnection = connection;
    connection = null;
    await closingConnection?.closeAsync();
  }

  async function rollBack() {
    try {
      // SQLite rolls back by itself on a full disk, and a second ROLLBACK would fail.
      if (await connection.isInTransactionAsync()) {
        await connection.execAsync('ROLLBACK');
      }
    } catch {
      // Later writes would join the open transaction and be lost with it. Closing ends it.
      await closeConnection();
      connection = await openMigratedConnection(driver);
    }
  }

  function runTransaction(task) {
    return withConnection(async () => {
      try {
        return await runInTransaction(connection, task);
      } catch (error) {
        await rollBack();
        throw error;
      }
    });
  }

  return {
    ...createExecutor(withConnection),
    runTransaction,
    open: () =>
      enqueue(async () => {
        connection ??= await openMigratedConnection(driver);
      }),
    close: () => enqueue(closeConnection),
    /** Closes the database and keeps its file under another name. The next open() starts empty. */
    renameFiles: suffix =>
      enqueue(async () => {
        await closeConnection();
        await driver.renameFiles(suffix);
      }),
  };
}
