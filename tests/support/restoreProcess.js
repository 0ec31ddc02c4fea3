// The entry point of a child process that restores an archive and sends itself SIGKILL.
// Arguments: dataDirectory, archivePath, and the index of the storage call to be killed at.
import { createNodeServices } from '../../dev/node/createNodeServices';
import { inspectBackup } from '../../src/features/backup/operations/inspectBackup';
import { restoreBackup } from '../../src/features/backup/operations/restoreBackup';
import { interceptStorageCalls } from './interceptStorageCalls';

async function restoreUntilKilled(dataDirectory, uri, killIndex) {
  const services = await interceptStorageCalls(
    createNodeServices({ dataDirectory }),
    dataDirectory,
    callIndex => callIndex === Number(killIndex) && process.kill(process.pid, 'SIGKILL'),
  );
  await restoreBackup(services, { backup: await inspectBackup(services, { uri }) });
}

restoreUntilKilled(...process.argv.slice(2));
