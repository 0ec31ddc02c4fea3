export function createCalendar() {
  return {};
}
