import fs from 'node:fs';
import path from 'node:path';
import JSZip from 'jszip';
import { createDataDirectory, createTestServices } from '../../tests/support/testServices';
import { listBackupRecords } from './repositories/backupRepository';
import { listCalendarTasks } from './repositories/calendarTaskRepository';
import { getDraft } from './repositories/draftRepository';
import { listSquarePaymentPage } from './repositories/squarePaymentRepository';

// database-v1.db holds the records of backup-v1.zip, and a value in every other column too.
const FIXTURE_DIRECTORY = path.join(__dirname, '../../tests/fixtures');
const DRAFT_NOTE_ID = '0b0f6c1e-7a59-4d0c-9d55-2f1c5f0a8e11';
const CALENDAR_NOTE_ID = '3795d427-2442-40a8-ac85-30f94f689f66';

const listSchema = database => database.getAll('SELECT name, sql FROM sqlite_master ORDER BY name');

describe('the version 1 database', () => {
  let database;

  beforeAll(async () => {
    const dataDirectory = createDataDirectory();
    fs.copyFileSync(
      path.join(FIXTURE_DIRECTORY, 'database-v1.db'),
      path.join(dataDirectory, 'vanbook.db'),
    );
    ({ database } = await createTestServices(dataDirectory));
  });

  // Fails when a released schema file is edited in place of adding a migration.
  test('opens with the schema of a new database', async () => {
    const { database: newDatabase } = await createTestServices();

    expect(await listSchema(database)).toEqual(await listSchema(newDatabase));
  });

  test('keeps every record', async () => {
    const zip = await JSZip.loadAsync(
      fs.readFileSync(path.join(FIXTURE_DIRECTORY, 'backup-v1.zip')),
    );
    const { schemaVersion, createdAt, ...records } = JSON.parse(
      await zip.file('data.json').async('string'),
    );

    expect(await listBackupRecords(database)).toMatchObject(records);
  });

  test('keeps a draft with its photo', async () => {
    expect(await getDraft(database, DRAFT_NOTE_ID)).toMatchObject({
      fields: { body: 'Unfinished note', nextDueDate: '2027-08-01' },
      photoChanges: { added: [{ width: 1600 }] },
    });
  });

  test('keeps queued calendar work', async () => {
    expect(await listCalendarTasks(database, [CALENDAR_NOTE_ID])).toMatchObject([
      { date: '2027-12-02', eventId: '1' },
    ]);
  });

  test('keeps cached Square payments', async () => {
    expect(await listSquarePaymentPage(database, 'SQUARE-CUSTOMER-2', 0)).toMatchObject([
      { amountMinor: 13_500, tipMinor: 1000, refundedMinor: 500, currency: 'USD' },
    ]);
  });
});
