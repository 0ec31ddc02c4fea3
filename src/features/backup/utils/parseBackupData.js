import { createSubtask, mapWithProgress } from '../../../utils/tasks';
import { createBackupError } from './backupErrors';
import {
  BACKUP_SCHEMA_VERSION,
  FIELDS_BY_TABLE,
  FOREIGN_KEYS,
  isTimestamp,
  PROFILE_FIELDS,
  UNIQUE_FIELDS,
} from './backupFields';

const createRecordError = message => createBackupError('BACKUP_INVALID_RECORD', message);

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw createBackupError('BACKUP_CORRUPT', `data.json is not JSON: ${error.message}`, error);
  }
}

function assertSchemaVersion(schemaVersion) {
  if (!Number.isInteger(schemaVersion) || schemaVersion < 1) {
    const message = `schemaVersion ${JSON.stringify(schemaVersion)} is not a positive integer`;
    throw createBackupError('NOT_A_BACKUP', message);
  }
  if (schemaVersion > BACKUP_SCHEMA_VERSION) {
    const message = `schemaVersion ${schemaVersion} exceeds ${BACKUP_SCHEMA_VERSION}`;
    throw createBackupError('BACKUP_TOO_NEW', message);
  }
}

/** Returns a copy of `source` with exactly the keys of `fields`. An absent value counts as null. */
function parseRecord(source, fields, recordName) {
  const record = {};
  for (const field of Object.keys(fields)) {
    record[field] = source?.[field] ?? null;
    if (!fields[field](record[field], record)) {
      throw createRecordError(`${recordName}.${field} is invalid`);
    }
  }
  return record;
}

function assertUniqueValues(records) {
  for (const { table, field } of UNIQUE_FIELDS) {
    if (new Set(records[table].map(record => record[field])).size < records[table].length) {
      throw createRecordError(`${table} has a duplicate ${field}`);
    }
  }
}

function assertForeignKeys(records) {
  for (const { table, field, parentTable } of FOREIGN_KEYS) {
    const parentIds = new Set(records[parentTable].map(({ id }) => id));
    const orphan = records[table].find(record => record[field] && !parentIds.has(record[field]));
    if (orphan) {
      const message = `${table} ${orphan.id} has ${field} ${orphan[field]}, not in ${parentTable}`;
      throw createBackupError('BACKUP_DANGLING_ID', message);
    }
  }
}

/**
 * Validates the text of data.json and resolves with `{ createdAt, records }`. `records` holds the
 * profile and one array for each key of FIELDS_BY_TABLE, without any field the format lacks.
 */
export async function parseBackupData(text, task) {
  const data = parseJson(text);
  assertSchemaVersion(data?.schemaVersion);
  const { createdAt } = parseRecord(data, { createdAt: isTimestamp }, 'data');
  const records = { profile: parseRecord(data.profile, PROFILE_FIELDS, 'profile') };
  const tables = Object.keys(FIELDS_BY_TABLE);
  for (const [tableIndex, table] of tables.entries()) {
    if (!Array.isArray(data[table])) {
      throw createRecordError(`${table} is not an array`);
    }
    records[table] = await mapWithProgress(
      data[table],
      (source, index) => parseRecord(source, FIELDS_BY_TABLE[table], `${table}[${index}]`),
      createSubtask(task, tableIndex / tables.length, (tableIndex + 1) / tables.length),
    );
  }
  assertUniqueValues(records);
  assertForeignKeys(records);
  return { createdAt, records };
}
