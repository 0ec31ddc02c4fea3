export function CalendarSettingsRow() {
  return null;
}
