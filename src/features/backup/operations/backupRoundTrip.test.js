import * as fc from 'fast-check';
import JSZip from 'jszip';
import fs from 'node:fs';
import path from 'node:path';
import { exportArchive, readUserData, restoreArchive } from '../../../../tests/support/backups';
import {
  buildCustomer,
  buildNote,
  createPhoto,
  insertRecords,
} from '../../../../tests/support/records';
import { createTestServices } from '../../../../tests/support/testServices';
import { replaceSquareBackupRecords } from '../../../database/repositories/squareBackupRepository';
import { addCalendarDays } from '../../../utils/dates';
import { MAX_INTERVAL_DAYS, MAX_LONG_TEXT_LENGTH } from '../../../utils/limits';

const FIXTURE_PATH = path.join(__dirname, '../../../../tests/fixtures/backup-v1.zip');

const ZIP_SIGNATURES = [
  'PK\x03\x04',
  'PK\x01\x02',
  'PK\x05\x06',
  'PK\x06\x06',
  'PK\x06\x07',
  'PK\x07\x08',
];

const buildRecord = fields => fc.record(fields, { noNullPrototype: true });
const text = fc.string({
  unit: fc.oneof(fc.string({ unit: 'binary', maxLength: 3 }), fc.constantFrom(...'"\'\\\n\0')),
});
const optionalText = fc.option(text);
const intervalDays = fc.integer({ min: 1, max: MAX_INTERVAL_DAYS });
const timestamp = fc
  .date({ min: new Date(0), max: new Date(2100, 0), noInvalidDate: true })
  .map(date => date.toISOString());
const photoContent = fc
  .array(fc.oneof(fc.uint8Array({ maxLength: 40 }), fc.constantFrom(...ZIP_SIGNATURES)))
  .map(parts => Buffer.concat(parts.map(part => Buffer.from(part))));

const photo = buildRecord({ content: photoContent, caption: optionalText, takenAt: timestamp });
const note = buildRecord({
  dayOffset: fc.nat(20_000),
  dueInDays: fc.option(fc.nat(MAX_INTERVAL_DAYS)),
  serviceTypeIndex: fc.nat(3),
  body: text,
  checklist: fc.array(buildRecord({ label: text, done: fc.boolean() }), { maxLength: 3 }),
  addToCalendar: fc.boolean(),
  imported: fc.boolean(),
  createdAt: timestamp,
  photos: fc.array(photo, { maxLength: 3 }),
});
const customer = buildRecord({
  firstName: text,
  lastName: optionalText,
  phone: optionalText,
  email: optionalText,
  address: optionalText,
  notes: optionalText,
  squareCustomerId: fc.option(fc.uuid()),
  updatedAt: timestamp,
  history: fc.array(note, { maxLength: 3 }),
});
const serviceType = buildRecord({
  id: fc.uuid(),
  name: text,
  intervalDays: fc.option(intervalDays),
  checklist: fc.array(text, { maxLength: 3 }),
  archived: fc.boolean(),
  starterKey: optionalText,
});
const userData = buildRecord({
  profile: buildRecord({
    trade: text,
    defaultIntervalDays: intervalDays,
    reminderTime: fc.constantFrom('00:00', '09:30', '23:59'),
    addToCalendar: fc.boolean(),
    theme: fc.constantFrom('light', 'dark', 'contrast'),
    font: fc.constantFrom('system', 'serif', 'large'),
    analyticsOptOut: fc.boolean(),
    businessName: optionalText,
    businessPhone: optionalText,
  }),
  serviceTypes: fc.uniqueArray(serviceType, { maxLength: 3, selector: ({ id }) => id }),
  customers: fc.array(customer, { maxLength: 3 }),
  squareIds: fc.uniqueArray(fc.uuid(), { maxLength: 3 }),
});

async function insertUserData(services, { profile, serviceTypes, customers, squareIds }) {
  const records = {
    profile,
    serviceTypes,
    customers: customers.map(buildCustomer),
    notes: [],
    photos: [],
  };
  for (const owner of records.customers) {
    for (const { dayOffset, dueInDays, serviceTypeIndex, photos, ...fields } of owner.history) {
      const date = addCalendarDays('2000-01-01', dayOffset);
      const nextDueDate = dueInDays === null ? null : addCalendarDays(date, dueInDays);
      const serviceTypeId = serviceTypes[serviceTypeIndex]?.id;
      const savedNote = buildNote(owner, { ...fields, date, nextDueDate, serviceTypeId });
      records.notes.push(savedNote);
      for (const [position, photoFields] of photos.entries()) {
        records.photos.push(await createPhoto(services, savedNote, { ...photoFields, position }));
      }
    }
  }
  await insertRecords(services, records);
  await replaceSquareBackupRecords(services.database, {
    squareSkips: squareIds.map(squareCustomerId => ({ squareCustomerId })),
    squareAliases: squareIds.map(id => ({
      previousSquareCustomerId: id,
      squareCustomerId: `new-${id}`,
    })),
  });
}

test('round-trips arbitrary records and photo bytes, zip signatures included', async () => {
  const target = await createTestServices();
  await fc.assert(
    fc.asyncProperty(userData, async data => {
      const source = await createTestServices();
      await insertUserData(source, data);

      await restoreArchive(target, await exportArchive(source));

      expect(await readUserData(target)).toEqual(await readUserData(source));
    }),
    { seed: 20270110, numRuns: 40 },
  );
});

test('round-trips multi-byte text that is longer than a form accepts', async () => {
  const [source, target] = [await createTestServices(), await createTestServices()];
  const notes = 'é🔧'.repeat(MAX_LONG_TEXT_LENGTH * 2);
  await insertRecords(source, { customers: [buildCustomer({ notes })] });

  await restoreArchive(target, await exportArchive(source));

  expect(await readUserData(target)).toEqual(await readUserData(source));
});

test('restores every field and photo of the version 1 fixture', async () => {
  const archive = fs.readFileSync(FIXTURE_PATH);
  const zip = await JSZip.loadAsync(archive);
  const { schemaVersion, createdAt, ...records } = JSON.parse(
    await zip.file('data.json').async('string'),
  );
  const photoFiles = {};
  for (const { fileName } of records.photos) {
    photoFiles[fileName] = (await zip.file(`photos/${fileName}`).async('nodebuffer')).toString(
      'hex',
    );
  }
  const services = await createTestServices();

  await restoreArchive(services, archive);

  expect(schemaVersion).toBe(1);
  expect(records.photos).toHaveLength(3);
  expect(await readUserData(services)).toMatchObject({ ...records, photoFiles });
});
