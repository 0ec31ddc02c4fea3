import fs from 'node:fs';
import Database from 'better-sqlite3';

/** A DatabaseDriver on better-sqlite3, with the methods and defaults of expo-sqlite. */
export function createSqliteDriver(databasePath) {
  return {
    async openConnection() {
      const connection = new Database(databasePath);
      // better-sqlite3 enables foreign keys by default; expo-sqlite leaves that to the app.
      connection.pragma('foreign_keys = OFF');
      return {
        execAsync: async sql => void connection.exec(sql),
        runAsync: async (sql, parameters) => connection.prepare(sql).run(parameters),
        getAllAsync: async (sql, parameters) => connection.prepare(sql).all(parameters),
        getFirstAsync: async (sql, parameters) => connection.prepare(sql).get(parameters) ?? null,
        isInTransactionAsync: async () => connection.inTransaction,
        closeAsync: async () => void connection.close(),
      };
    },

    async renameFiles(suffix) {
      for (const extension of ['-wal', '-shm', '']) {
        if (fs.existsSync(databasePath + extension)) {
          fs.renameSync(databasePath + extension, databasePath + suffix + extension);
        }
      }
    },
  };
}
