export function CalendarToggle() {
  return null;
}
