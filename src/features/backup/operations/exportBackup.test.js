import JSZip from 'jszip';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {
  createServicesWithCustomers,
  exportArchive,
  readUserData,
  restoreArchive,
} from '../../../../tests/support/backups';
import { buildCustomer, insertRecords } from '../../../../tests/support/records';
import { updateProfile } from '../../../database/repositories/profileRepository';
import { getPhotoDirectoryUri } from '../../photos/operations/photoDirectory';
import { FIELDS_BY_TABLE, PROFILE_FIELDS } from '../utils/backupFields';
import { loadBackupStatus } from './backupStatus';
import { exportBackup } from './exportBackup';

async function readDataJson(uri) {
  const zip = await JSZip.loadAsync(fs.readFileSync(uri));
  return JSON.parse(await zip.file('data.json').async('string'));
}

function replaceWithDirectory(uri) {
  fs.rmSync(uri);
  fs.mkdirSync(uri);
}

async function expectNoBackup(services) {
  const { files, shareSheet, keepAwake } = services;
  expect(await files.listNames(path.join(files.cacheDirectoryUri, 'shared', 'backup'))).toEqual([]);
  expect(shareSheet.sharedFiles).toEqual([]);
  expect(keepAwake.isActive).toBe(false);
  expect((await loadBackupStatus(services)).lastBackupAt).toBeNull();
}

test('shares one zip file named after the local date', async () => {
  const services = await createServicesWithCustomers(['Dana']);
  services.clock.setNow(new Date(2027, 2, 1, 23, 59));

  const { uri } = await exportBackup(services);

  expect(fs.readdirSync(path.dirname(uri))).toEqual(['vanbook-backup-2027-03-01.zip']);
  expect(services.shareSheet.sharedFiles).toEqual([{ uri, mimeType: 'application/zip' }]);
});

test('writes an archive that jszip opens with every CRC-32 correct', async () => {
  const services = await createServicesWithCustomers(['Dana']);
  const { photos } = await readUserData(services);

  const zip = await JSZip.loadAsync(await exportArchive(services), { checkCRC32: true });

  const photoNames = photos.map(({ fileName }) => `photos/${fileName}`);
  expect(Object.keys(zip.files)).toEqual([...photoNames, 'data.json']);
  expect(await zip.file(photoNames[1]).async('string')).toBe('Dana photo 1');
});

test('writes an archive that passes unzip -t', async () => {
  const { uri } = await exportBackup(await createServicesWithCustomers(['Dana']));

  expect(execFileSync('unzip', ['-t', uri], { encoding: 'utf8' })).toMatch(/No errors detected/);
});

test.each(['serviceTypes', 'customers', 'notes', 'photos'])(
  'writes exactly the fields of %s that a restore reads',
  async table => {
    const { uri } = await exportBackup(await createServicesWithCustomers(['Dana']));

    const [record] = (await readDataJson(uri))[table];

    expect(Object.keys(record).sort()).toEqual(Object.keys(FIELDS_BY_TABLE[table]).sort());
  },
);

test('writes exactly the profile fields that a restore reads', async () => {
  const { uri } = await exportBackup(await createServicesWithCustomers([]));

  const { profile } = await readDataJson(uri);

  expect(Object.keys(profile).sort()).toEqual(Object.keys(PROFILE_FIELDS).sort());
});

test('leaves out secure store values and the state of this phone', async () => {
  const services = await createServicesWithCustomers(['Dana']);
  await services.secureStore.setItem('squareTokens', 'private-token');
  await updateProfile(services.database, { calendarId: 'private-calendar' });
  await services.database.run("UPDATE serviceNote SET calendarEventId = 'private-event'");

  const text = (await exportArchive(services)).toString('latin1');

  expect(text).not.toContain('private-');
  expect(text).not.toContain(path.basename(await getPhotoDirectoryUri(services)));
});

test.each([
  ['missing', uri => fs.rmSync(uri)],
  ['unreadable', replaceWithDirectory],
])('reports a photo file that is %s, and backs up the rest', async (_state, damageFile) => {
  const services = await createServicesWithCustomers(['Dana']);
  const [damagedPhoto, intactPhoto] = (await readUserData(services)).photos;
  damageFile(path.join(await getPhotoDirectoryUri(services), damagedPhoto.fileName));

  const { uri, missingPhotoCount } = await exportBackup(services);

  expect(missingPhotoCount).toBe(1);
  expect((await readDataJson(uri)).photos).toEqual([intactPhoto]);
});

describe.each([
  ['truncated', 'Dana'],
  ['changed at the same size', 'Dana photo X'],
])('a photo file that is %s', (_state, content) => {
  let fileName;
  let result;

  beforeAll(async () => {
    const services = await createServicesWithCustomers(['Dana']);
    [{ fileName }] = (await readUserData(services)).photos;
    fs.writeFileSync(path.join(await getPhotoDirectoryUri(services), fileName), content);
    result = await exportBackup(services);
  });

  test('is reported as damaged', () => {
    expect(result).toMatchObject({ missingPhotoCount: 0, damagedPhotoCount: 1 });
  });

  test('has the CRC-32 of its current bytes', () => {
    expect(String(execFileSync('unzip', ['-t', result.uri]))).toMatch(/No errors detected/);
  });

  test('is restored with its current bytes', async () => {
    const target = await createServicesWithCustomers([]);

    await restoreArchive(target, fs.readFileSync(result.uri));

    const { photoFiles } = await readUserData(target);
    expect(photoFiles[fileName]).toBe(Buffer.from(content).toString('hex'));
  });
});

test('keeps a change made during the export out of the archive and still counted', async () => {
  const services = await createServicesWithCustomers(['Dana']);
  const { readBytes } = services.files;
  services.files.readBytes = async uri => {
    await insertRecords(services, { customers: [buildCustomer()] });
    return readBytes(uri);
  };

  const { uri } = await exportBackup(services);

  expect((await readDataJson(uri)).customers).toHaveLength(1);
  expect((await loadBackupStatus(services)).hasChanges).toBe(true);
});

test('reports each stage, with the screen awake until the share sheet', async () => {
  const services = await createServicesWithCustomers(['Dana']);
  const isAwakeByStage = {};

  await exportBackup(services, {
    onProgress: ({ stage }) => (isAwakeByStage[stage] = services.keepAwake.isActive),
  });

  expect(isAwakeByStage).toEqual({ photos: true, records: true, share: false });
});

test.each(['photos', 'records'])('leaves no file when cancelled at stage %s', async abortStage => {
  const services = await createServicesWithCustomers(['Dana']);
  const controller = new AbortController();
  const onProgress = ({ stage }) => stage === abortStage && controller.abort();

  const result = exportBackup(services, { signal: controller.signal, onProgress });

  await expect(result).rejects.toMatchObject({ code: 'CANCELLED' });
  await expectNoBackup(services);
});

test('refuses with the amount to free when space is short', async () => {
  const services = await createServicesWithCustomers(['Dana']);
  services.files.getAvailableByteCount = () => 5_000_000;

  await expect(exportBackup(services)).rejects.toMatchObject({
    userMessage: expect.stringContaining('Free up 16 MB'),
  });
  await expectNoBackup(services);
});

test('shares nothing when a write silently loses bytes', async () => {
  const services = await createServicesWithCustomers(['Dana']);
  const { openWriter } = services.files;
  services.files.openWriter = uri => {
    const writer = openWriter(uri);
    return { ...writer, write: bytes => writer.write(bytes.subarray(0, 1000)) };
  };

  await expect(exportBackup(services)).rejects.toMatchObject({ code: 'EXPORT_UNREADABLE' });
  await expectNoBackup(services);
});

test('records no backup when the share sheet fails to open', async () => {
  const services = await createServicesWithCustomers(['Dana']);
  services.shareSheet.shareFile = () => Promise.reject(new Error('No activity'));

  await expect(exportBackup(services)).rejects.toThrow('No activity');
  expect((await loadBackupStatus(services)).lastBackupAt).toBeNull();
});
