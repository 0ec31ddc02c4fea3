import { useBackupCleanup } from '../features/backup/hooks/useBackupCleanup';
import { useCalendarSync } from '../features/calendar/hooks/useCalendarSync';
import { useOrphanPhotoCleanup } from '../features/photos/hooks/useOrphanPhotoCleanup';
import { useSquareStartup } from '../features/square/hooks/useSquareStartup';

/** The work that starts once the first screen is up, and again after a restore. */
export function useBackgroundTasks() {
  useCalendarSync();
  useOrphanPhotoCleanup();
  useBackupCleanup();
  useSquareStartup();
}
