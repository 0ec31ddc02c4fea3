import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {
  corruptArchive,
  createServicesWithCustomers,
  editArchive,
  exportArchive,
  readUserData,
  restoreArchive,
} from '../../../../tests/support/backups';
import { createDataDirectory } from '../../../../tests/support/testServices';
import { listCustomerPage } from '../../../database/repositories/customerRepository';
import { getNote } from '../../../database/repositories/noteRepository';
import { getProfile, updateProfile } from '../../../database/repositories/profileRepository';
import { getPhotoDirectoryUri } from '../../photos/operations/photoDirectory';

let archive;
let archivedData;
let services;
let previousData;

beforeAll(async () => {
  const source = await createServicesWithCustomers(['Dana', 'José']);
  archive = await exportArchive(source);
  archivedData = await readUserData(source);
});

beforeEach(async () => {
  services = await createServicesWithCustomers(['Previous']);
  previousData = await readUserData(services);
});

async function expectOnlyData(expectedData) {
  const directoryName = path.basename(await getPhotoDirectoryUri(services));
  expect(await readUserData(services)).toEqual(expectedData);
  expect(fs.readdirSync(services.files.documentDirectoryUri)).toEqual([directoryName]);
}

/** Unzips the archive into an enclosing directory, adds macOS metadata, and zips it again. */
function rezipArchive(zipOptions) {
  const cwd = createDataDirectory();
  fs.writeFileSync(path.join(cwd, 'original.zip'), archive);
  execFileSync('unzip', ['-q', 'original.zip', '-d', 'My backup'], { cwd });
  fs.mkdirSync(path.join(cwd, '__MACOSX/My backup'), { recursive: true });
  fs.writeFileSync(path.join(cwd, '__MACOSX/My backup/._data.json'), 'resource fork');
  execFileSync('zip', ['-qr', ...zipOptions, 'new.zip', 'My backup', '__MACOSX'], { cwd });
  return fs.readFileSync(path.join(cwd, 'new.zip'));
}

test('replaces the records and photos, and deletes the previous photo directory', async () => {
  await restoreArchive(services, archive);

  await expectOnlyData(archivedData);
});

test('rebuilds the derived columns', async () => {
  await restoreArchive(services, archive);

  const query = { searchTerms: ['jose'], sortKey: 'name', pageIndex: 0 };
  expect(await listCustomerPage(services.database, query)).toMatchObject([
    { firstName: 'José', lastJobDate: '2027-01-01' },
  ]);
});

test('ignores calendar ids in the archive and keeps the calendar of this phone', async () => {
  await updateProfile(services.database, { calendarId: 'own' });
  const bytes = await editArchive(archive, data => {
    data.profile.calendarId = 'foreign';
    Object.assign(data.notes[0], { calendarEventId: '17', calendarSync: 'synced' });
  });

  await restoreArchive(services, bytes);

  expect((await getProfile(services.database)).calendarId).toBe('own');
  expect(await getNote(services.database, archivedData.notes[0].id)).toMatchObject({
    calendarEventId: null,
    calendarSync: 'off',
  });
});

test.each([
  ['its defaults', []],
  ['data descriptors', ['-fd']],
  ['zip64 records', ['-fz']],
])('restores a backup that Info-ZIP zipped again with %s', async (_description, zipOptions) => {
  await restoreArchive(services, rezipArchive(zipOptions));

  await expectOnlyData(archivedData);
});

test('restores photos that jszip deflated', async () => {
  const bytes = await editArchive(archive, (_data, zip) => {
    zip.forEach((_name, entry) => (entry.options.compression = 'DEFLATE'));
  });

  await restoreArchive(services, bytes);

  await expectOnlyData(archivedData);
});

test('extracts no entry that data.json does not list', async () => {
  const bytes = await editArchive(archive, (_data, zip) => {
    zip.file('photos/../extra.jpg', 'extra', { createFolders: false });
  });

  await restoreArchive(services, bytes);

  await expectOnlyData(archivedData);
});

test('keeps the copy on the phone of a photo that is damaged in the archive', async () => {
  const ownArchive = await exportArchive(services);

  await restoreArchive(services, corruptArchive(ownArchive, 'Previous photo 0'));

  await expectOnlyData(previousData);
});

test('reports a fraction that never decreases', async () => {
  const fractions = [];

  await restoreArchive(services, archive, {
    onProgress: ({ fraction }) => fractions.push(fraction),
  });

  expect(fractions.length).toBeGreaterThan(archivedData.photos.length);
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
});

describe('with one missing and one damaged photo', () => {
  let damagedArchive;

  beforeAll(async () => {
    const missingPhoto = archivedData.photos.find(({ position }) => position === 0);
    const bytes = await editArchive(archive, (_data, zip) => {
      zip.remove(`photos/${missingPhoto.fileName}`);
    });
    damagedArchive = corruptArchive(bytes, 'Dana photo 1');
  });

  test('restores the other photos once the user agrees', async () => {
    const confirmMissingPhotos = jest.fn().mockResolvedValue(true);

    await restoreArchive(services, damagedArchive, { confirmMissingPhotos });

    const { photos, photoFiles } = await readUserData(services);
    expect(confirmMissingPhotos.mock.calls).toEqual([[2]]);
    expect(photos).toHaveLength(2);
    expect(Object.keys(photoFiles).sort()).toEqual(photos.map(photo => photo.fileName).sort());
    expect(archivedData.photoFiles).toMatchObject(photoFiles);
  });

  test.each([false, true])(
    'changes nothing when the user declines, with isDatabaseDamaged %s',
    async isDatabaseDamaged => {
      const options = { isDatabaseDamaged, confirmMissingPhotos: async () => false };

      const result = restoreArchive(services, damagedArchive, options);

      await expect(result).rejects.toMatchObject({ code: 'CANCELLED' });
      await expectOnlyData(previousData);
    },
  );
});

test.each(['photos', 'records'])('changes nothing when cancelled at stage %s', async abortStage => {
  const controller = new AbortController();
  const onProgress = ({ stage }) => stage === abortStage && controller.abort();

  const result = restoreArchive(services, archive, { signal: controller.signal, onProgress });

  await expect(result).rejects.toMatchObject({ code: 'CANCELLED' });
  await expectOnlyData(previousData);
});

test.each([false, true])(
  'changes nothing when space is short, with isDatabaseDamaged %s',
  async isDatabaseDamaged => {
    services.files.getAvailableByteCount = () => 1000;

    const result = restoreArchive(services, archive, { isDatabaseDamaged });

    await expect(result).rejects.toMatchObject({ code: 'NOT_ENOUGH_SPACE' });
    await expectOnlyData(previousData);
  },
);
