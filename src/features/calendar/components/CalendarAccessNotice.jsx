export function CalendarAccessNotice() {
  return null;
}
