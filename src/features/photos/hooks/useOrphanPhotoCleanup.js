import { useEffect } from 'react';
import { useServices } from '../../../hooks/useServices';
import { deleteOrphanPhotoFiles } from '../operations/deletePhotoFiles';

// Compared with file modification times, so it is the system time and not the clock service's.
const LAUNCH_TIME_MS = Date.now();

// Lets the first screen load before the directory is listed.
const START_DELAY_MS = 3000;

export function useOrphanPhotoCleanup() {
  const services = useServices();
  useEffect(() => {
    const timer = setTimeout(
      () => deleteOrphanPhotoFiles(services, LAUNCH_TIME_MS),
      START_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [services]);
}
