import { deleteUnusedPhotoDirectories } from '../../src/features/backup/operations/stagingDirectory';
import { deleteTemporaryFiles } from '../../src/features/backup/operations/temporaryFiles';
import { deleteOrphanPhotoFiles } from '../../src/features/photos/operations/deletePhotoFiles';
import { createCalendarServices } from '../support/calendar';
import { interceptStorageCalls } from '../support/interceptStorageCalls';
import { createDataDirectory } from '../support/testServices';

export async function runLaunchCleanups(services) {
  deleteTemporaryFiles(services);
  await deleteUnusedPhotoDirectories(services);
  // Every existing file counts as older than this launch.
  await deleteOrphanPhotoFiles(services, Infinity);
}

/**
 * Returns one installation. Faults are injected into its `services`. Its `observer` has the same
 * stand-ins and a second connection, which sees only committed rows and never fails.
 */
export async function createPhone() {
  const dataDirectory = createDataDirectory();
  const observer = await createCalendarServices({}, dataDirectory);
  let idCount = 0;
  // Ids decide sort orders, so random ones would make a seed irreproducible.
  observer.generateId = () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;
  let beforeCall = null;

  const phone = {
    observer,
    services: null,

    /** Closing the connection discards an open transaction, as the end of the process does. */
    async restart() {
      await phone.services?.database.close();
      phone.services = await interceptStorageCalls(observer, dataDirectory, () => beforeCall?.());
    },

    /**
     * Resolves with the settled result of `task()` and `isFaultReached`. The storage call with
     * `fault.callIndex` throws; with the type 'crash' so does every later call, until a restart.
     */
    async runWithFault(fault, task) {
      let callCount = 0;
      let isFaultReached = false;
      beforeCall = () => {
        if (callCount++ === fault?.callIndex || (isFaultReached && fault.type === 'crash')) {
          isFaultReached = true;
          throw new Error(`Injected ${fault.type} at callIndex ${fault.callIndex}`);
        }
      };
      const [result] = await Promise.allSettled([task()]);
      beforeCall = null;
      if (isFaultReached && fault.type === 'crash') {
        await phone.restart();
        await runLaunchCleanups(phone.services);
      }
      return { ...result, isFaultReached };
    },

    close: () => Promise.all([phone.services.database.close(), observer.database.close()]),
  };
  await phone.restart();
  return phone;
}
