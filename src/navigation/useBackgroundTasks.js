import { useBackupCleanup } from '../features/backup/hooks/useBackupCleanup';
import { useCalendarSync } from '../features/calendar/hooks/useCalendarSync';
import { useGetPhotoDirectoryUriQuery } from '../features/photos/api/photosApi';
import { useOrphanPhotoCleanup } from '../features/photos/hooks/useOrphanPhotoCleanup';
import { useSquareStartup } from '../features/square/hooks/useSquareStartup';

/** The work that starts once the first screen is up, and again after a restore. */
export function useBackgroundTasks() {
  useCalendarSync();
  useOrphanPhotoCleanup();
  useBackupCleanup();
  useSquareStartup();
  // Keeps the result cached, so that thumbnails appear with their rows.
  useGetPhotoDirectoryUriQuery();
}
