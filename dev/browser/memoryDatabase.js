import { openDatabaseAsync } from 'expo-sqlite';
import { createDatabase } from '../../src/database/createDatabase';

function createMemoryDriver(faults) {
  return {
    async openConnection() {
      if (faults.isDatabaseDamaged) {
        throw new Error('SQLITE_NOTADB: file is not a database');
      }
      const connection = await openDatabaseAsync(':memory:');
      return {
        execAsync: sql => connection.execAsync(sql),
        async runAsync(sql, parameters) {
          if (faults.isDiskFull) {
            throw new Error('SQLITE_FULL: database or disk is full');
          }
          return connection.runAsync(sql, parameters);
        },
        getAllAsync: (sql, parameters) => connection.getAllAsync(sql, parameters),
        getFirstAsync: (sql, parameters) => connection.getFirstAsync(sql, parameters),
        isInTransactionAsync: () => connection.isInTransactionAsync(),
        closeAsync: () => connection.closeAsync(),
      };
    },
    async renameFiles() {
      faults.isDatabaseDamaged = false;
    },
  };
}

/** The database service on expo-sqlite's WebAssembly build. Closing it discards its records. */
export function createMemoryDatabase(faults) {
  const database = createDatabase(createMemoryDriver(faults));

  // Applied outside the queue, so that a pending read does not block the other statements.
  const addReadFaults = read => async (sql, parameters) => {
    if (faults.failingReadPattern?.test(sql)) {
      throw new Error('SQLITE_IOERR: disk I/O error');
    }
    return faults.pendingReadPattern?.test(sql) ? new Promise(() => {}) : read(sql, parameters);
  };

  return {
    ...database,
    getAll: addReadFaults(database.getAll),
    getFirst: addReadFaults(database.getFirst),
  };
}
