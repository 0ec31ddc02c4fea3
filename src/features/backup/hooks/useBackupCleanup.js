import { useEffect } from 'react';
import { useServices } from '../../../hooks/useServices';
import { deleteUnusedPhotoDirectories } from '../operations/stagingDirectory';
import { deleteTemporaryFiles } from '../operations/temporaryFiles';

// The services object lives as long as a launch, whereas the home screen remounts after a restore.
const cleanedServices = new WeakSet();

/** Deletes what earlier launches left. Another app may still be reading a file of this launch. */
export function useBackupCleanup() {
  const services = useServices();
  useEffect(() => {
    if (!cleanedServices.has(services)) {
      cleanedServices.add(services);
      deleteTemporaryFiles(services);
    }
    deleteUnusedPhotoDirectories(services);
  }, [services]);
}
