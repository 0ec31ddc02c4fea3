export function createCalendarStandIn() {
  return {};
}
