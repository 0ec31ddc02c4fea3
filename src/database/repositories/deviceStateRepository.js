import { upsertRows } from '../statements';

/** Returns the JSON value stored under `key`, or null. */
export async function getDeviceState(database, key) {
  const row = await database.getFirst('SELECT value FROM deviceState WHERE key = ?', [key]);
  return row ? JSON.parse(row.value) : null;
}

export async function setDeviceState(database, key, value) {
  const row = { key, value: JSON.stringify(value) };
  await upsertRows(database, 'deviceState', [row], { keyColumn: 'key' });
}
