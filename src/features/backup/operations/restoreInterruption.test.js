import { execFileSync, spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {
  corruptArchive,
  createServicesWithCustomers,
  exportArchive,
  readUserData,
  restoreArchive,
} from '../../../../tests/support/backups';
import { interceptStorageCalls } from '../../../../tests/support/interceptStorageCalls';
import {
  createDataDirectory,
  createTestServices,
  createUnopenedTestServices,
} from '../../../../tests/support/testServices';
import { deleteUnusedPhotoDirectories } from './stagingDirectory';

const PROJECT_DIRECTORY = path.join(__dirname, '../../../..');

let archive;
let newData;
let oldData;
let oldDataDirectory;

beforeAll(async () => {
  const source = await createServicesWithCustomers(['New']);
  archive = await exportArchive(source);
  newData = await readUserData(source);
  oldDataDirectory = createDataDirectory();
  const target = await createServicesWithCustomers(['Old'], oldDataDirectory);
  oldData = await readUserData(target);
  await target.database.close();
});

function copyOldData() {
  const dataDirectory = createDataDirectory();
  fs.cpSync(oldDataDirectory, dataDirectory, { recursive: true });
  return dataDirectory;
}

/** Launches on `dataDirectory`, checks that it holds one complete state, and returns its name. */
async function verifyStateAfterLaunch(dataDirectory) {
  const services = await createTestServices(dataDirectory);
  await deleteUnusedPhotoDirectories(services);
  const data = await readUserData(services);
  const stateName = data.customers[0]?.firstName;
  expect(data).toEqual(stateName === 'New' ? newData : oldData);
  expect(fs.readdirSync(services.files.documentDirectoryUri)).toHaveLength(1);
  expect(await services.database.getAll('PRAGMA integrity_check')).toEqual([
    { integrity_check: 'ok' },
  ]);
  await services.database.close();
  return stateName;
}

function bundleRestoreProcess() {
  const outputPath = path.join(createDataDirectory(), 'restoreProcess.js');
  const options = ['--bundle', '--platform=node', '--packages=external', '--log-level=error'];
  execFileSync(
    path.join(PROJECT_DIRECTORY, 'node_modules/.bin/esbuild'),
    ['tests/support/restoreProcess.js', ...options, `--outfile=${outputPath}`],
    { cwd: PROJECT_DIRECTORY },
  );
  return outputPath;
}

test('a failure at any storage call leaves the old data, or the new data and a success', async () => {
  const stateNames = new Set();
  let hasFailed = true;
  for (let failureIndex = 0; hasFailed; failureIndex += 1) {
    hasFailed = false;
    const dataDirectory = copyOldData();
    const services = await interceptStorageCalls(
      createUnopenedTestServices(dataDirectory),
      dataDirectory,
      callIndex => {
        if (callIndex === failureIndex) {
          hasFailed = true;
          throw new Error(`Injected failure at callIndex ${callIndex}`);
        }
      },
    );

    const [{ status }] = await Promise.allSettled([restoreArchive(services, archive)]);

    await services.database.close();
    const stateName = await verifyStateAfterLaunch(dataDirectory);
    expect(stateName).toBe(status === 'fulfilled' ? 'New' : 'Old');
    stateNames.add(hasFailed ? stateName : 'No failure');
  }
  expect(stateNames).toEqual(new Set(['Old', 'New', 'No failure']));
});

test('a failed COMMIT and a failed ROLLBACK leave the old photos', async () => {
  const dataDirectory = copyOldData();
  let isSwitched = false;
  function failAfterSwitch(_callIndex, sql) {
    isSwitched ||= /^UPDATE photoDirectory/.test(sql);
    if (isSwitched && ['COMMIT', 'ROLLBACK'].includes(sql)) {
      throw new Error(`Injected failure of ${sql}`);
    }
  }
  const unopenedServices = createUnopenedTestServices(dataDirectory);
  const services = await interceptStorageCalls(unopenedServices, dataDirectory, failAfterSwitch);

  await expect(restoreArchive(services, archive)).rejects.toThrow('Injected failure');

  await services.database.close();
  expect(await verifyStateAfterLaunch(dataDirectory)).toBe('Old');
});

test('SIGKILL at any storage call leaves all of the old data or all of the new', async () => {
  const scriptPath = bundleRestoreProcess();
  const archivePath = path.join(path.dirname(scriptPath), 'backup.zip');
  fs.writeFileSync(archivePath, archive);
  const env = { ...process.env, NODE_PATH: path.join(PROJECT_DIRECTORY, 'node_modules') };
  const stateNames = new Set();
  let isKilled = true;
  for (let killIndex = 0; isKilled; killIndex += 1) {
    const dataDirectory = copyOldData();

    const parameters = [scriptPath, dataDirectory, archivePath, String(killIndex)];
    const { signal, stderr } = spawnSync(process.execPath, parameters, { env, encoding: 'utf8' });

    isKilled = signal === 'SIGKILL';
    expect(stderr).toBe('');
    stateNames.add(
      `${await verifyStateAfterLaunch(dataDirectory)} ${isKilled ? 'killed' : 'completed'}`,
    );
  }
  expect([...stateNames]).toEqual(['Old killed', 'New killed', 'New completed']);
}, 180_000);

test('a clean-up that starts during a restore spares its staging directory', async () => {
  const services = await createTestServices(copyOldData());
  let cleanup;
  async function confirmMissingPhotos() {
    cleanup = deleteUnusedPhotoDirectories(services);
    await readUserData(services);
    return true;
  }

  await restoreArchive(services, corruptArchive(archive, 'New photo 0'), { confirmMissingPhotos });
  await cleanup;

  const { photos, photoFiles } = await readUserData(services);
  expect(Object.keys(photoFiles)).toEqual([photos[0].fileName]);
});
