export function CalendarSyncNotice() {
  return null;
}
