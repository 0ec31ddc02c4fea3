import { AppError } from '../utils/errors';
import { BACKUP_SCHEMA } from './schema/backup';
import { CALENDAR_SCHEMA } from './schema/calendar';
import { CUSTOMER_SCHEMA } from './schema/customers';
import { DUE_SCHEMA } from './schema/due';
import { NOTE_SCHEMA } from './schema/notes';
import { SETTINGS_SCHEMA } from './schema/settings';
import { SQUARE_SCHEMA } from './schema/square';

// MIGRATIONS[n] upgrades user_version n to n + 1. Append only: a released entry never changes.
const MIGRATIONS = [
  [
    SETTINGS_SCHEMA,
    CUSTOMER_SCHEMA,
    NOTE_SCHEMA,
    DUE_SCHEMA,
    CALENDAR_SCHEMA,
    SQUARE_SCHEMA,
    BACKUP_SCHEMA,
  ].join('\n'),
];

export const DATABASE_VERSION = MIGRATIONS.length;

export async function migrateDatabase(currentVersion, runTransaction) {
  if (currentVersion > DATABASE_VERSION) {
    throw new AppError(
      `user_version ${currentVersion} exceeds DATABASE_VERSION ${DATABASE_VERSION}`,
      {
        code: 'DATABASE_TOO_NEW',
        userMessage: 'Your records were saved by a newer Vanbook. Update the app to open them.',
      },
    );
  }
  for (let version = currentVersion; version < DATABASE_VERSION; version += 1) {
    await runTransaction(transaction =>
      transaction.execute(`${MIGRATIONS[version]}\nPRAGMA user_version = ${version + 1};`),
    );
  }
}
