import JSZip from 'jszip';
import {
  corruptArchive,
  createServicesWithCustomers,
  editArchive,
  exportArchive,
  inspectArchive,
} from '../../../../tests/support/backups';
import { TEST_NOW } from '../../../../tests/support/testServices';
import { MAX_DATA_BYTE_SIZE, MAX_PHOTO_BYTE_SIZE } from '../utils/backupLimits';

// Distances from the start of an entry's name back to the fields of its central directory header.
const FLAGS_DISTANCE = 38;
const UNCOMPRESSED_SIZE_DISTANCE = 22;

let services;
let archive;

beforeAll(async () => {
  services = await createServicesWithCustomers(['Dana', 'Amir']);
  archive = await exportArchive(services);
});

function expectRejection(bytes, code) {
  return expect(inspectArchive(services, bytes)).rejects.toMatchObject({ code });
}

function editDirectoryHeader(entryName, distance, value) {
  const copy = Buffer.from(archive);
  copy.writeUInt32LE(value, copy.lastIndexOf(entryName) - distance);
  return copy;
}

const zipFile = (name, content) =>
  new JSZip().file(name, content).generateAsync({ type: 'nodebuffer' });

test('returns the date, size and counts', async () => {
  expect(await inspectArchive(services, archive)).toMatchObject({
    createdAt: TEST_NOW.toISOString(),
    byteSize: archive.length,
    counts: { customerCount: 2, noteCount: 2, photoCount: 4 },
  });
});

test('rejects a newer schemaVersion before it reads any record', async () => {
  await expectRejection(await zipFile('data.json', '{"schemaVersion":2}'), 'BACKUP_TOO_NEW');
});

test('rejects a file truncated at any length after its first header', async () => {
  for (let byteSize = archive.length - 1; byteSize >= 30; byteSize -= 37) {
    await expectRejection(archive.subarray(0, byteSize), 'BACKUP_TRUNCATED');
  }
});

test('rejects a changed byte in data.json that leaves it valid JSON', async () => {
  await expectRejection(corruptArchive(archive, 'Whitfield'), 'BACKUP_CORRUPT');
});

test.each([
  ['an empty file', () => ''],
  ['a text file', () => 'First name,Phone\nDana,312-555-0104\n'],
  ['a zip without data.json', () => zipFile('invoice.pdf', '%PDF')],
  ['a zip with the data.json of another app', () => zipFile('data.json', '{"tracks":[]}')],
  ['a zip whose data.json is null', () => zipFile('data.json', 'null')],
  ['a zip of two backups', () => editArchive(archive, (_, zip) => zip.file('old/data.json', ''))],
])('rejects %s as no backup', async (_description, createFile) => {
  await expectRejection(await createFile(), 'NOT_A_BACKUP');
});

test('rejects an encrypted data.json as unsupported', async () => {
  await expectRejection(editDirectoryHeader('data.json', FLAGS_DISTANCE, 1), 'BACKUP_UNSUPPORTED');
});

test.each([
  ['data.json', MAX_DATA_BYTE_SIZE],
  ['photos/', MAX_PHOTO_BYTE_SIZE],
])('rejects a %s entry over %d bytes from its header alone', async (entryName, limit) => {
  const bytes = editDirectoryHeader(entryName, UNCOMPRESSED_SIZE_DISTANCE, limit + 1);

  await expectRejection(bytes, 'BACKUP_TOO_LARGE');
});

test.each([
  ['notes', 'customerId'],
  ['notes', 'serviceTypeId'],
  ['photos', 'noteId'],
])('rejects a dangling id in %s.%s', async (table, field) => {
  const bytes = await editArchive(archive, data => (data[table][0][field] = 'unknown-id'));

  await expectRejection(bytes, 'BACKUP_DANGLING_ID');
});

test.each([
  ['customers', 'firstName', null],
  ['customers', 'phone', 3125550104],
  ['customers', 'createdAt', 'last week'],
  ['serviceTypes', 'checklist', [{}]],
  ['serviceTypes', 'intervalDays', 1.5],
  ['notes', 'date', '2027-02-30'],
  ['notes', 'nextDueDate', '2026-12-31'],
  ['notes', 'checklist', [null]],
  ['photos', 'md5', ''],
  ['photos', 'fileName', '../vanbook.db'],
  ['photos', 'fileName', '..'],
  ['photos', 'fileName', 'a%2Fb.jpg'],
])('rejects %s.%s = %j', async (table, field, value) => {
  const bytes = await editArchive(archive, data => (data[table].at(-1)[field] = value));

  await expectRejection(bytes, 'BACKUP_INVALID_RECORD');
});

test.each([
  ['an unknown theme', data => (data.profile.theme = 'sepia')],
  ['a missing table', data => delete data.notes],
  ['a null record', data => data.customers.push(null)],
  ['a duplicate id', data => data.customers.push(data.customers[0])],
  ['a duplicate fileName', data => (data.photos[0].fileName = data.photos[1].fileName)],
])('rejects %s', async (_description, edit) => {
  await expectRejection(await editArchive(archive, edit), 'BACKUP_INVALID_RECORD');
});
