import path from 'node:path';
import { createSqliteDriver } from '../../dev/node/sqliteDriver';
import { createDatabase } from '../../src/database/createDatabase';

/**
 * Returns `services` with a newly opened database, calling `beforeCall(callIndex, firstArgument)`
 * before each later SQL statement, file operation and archive read or write. The caller closes that database.
 */
export async function interceptStorageCalls(services, dataDirectory, beforeCall) {
  let callCount = null;

  function interceptMethods(target) {
    const wrapMethod =
      method =>
      (...parameters) => {
        if (callCount !== null) {
          beforeCall(callCount++, parameters[0]);
        }
        return method(...parameters);
      };
    return Object.fromEntries(
      Object.entries(target).map(([key, value]) => [
        key,
        typeof value === 'function' ? wrapMethod(value) : value,
      ]),
    );
  }

  const driver = createSqliteDriver(path.join(dataDirectory, 'vanbook.db'));
  const database = createDatabase({
    async openConnection() {
      const { closeAsync, ...methods } = await driver.openConnection();
      return { ...interceptMethods(methods), closeAsync };
    },
  });
  await database.open();
  const { joinPath, openReader, openWriter } = services.files;
  const files = interceptMethods({
    ...services.files,
    openReader: uri => interceptMethods(openReader(uri)),
    openWriter: uri => interceptMethods(openWriter(uri)),
  });
  callCount = 0;
  return { ...services, database, files: { ...files, joinPath } };
}
