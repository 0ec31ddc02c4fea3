export function createContactsStandIn() {
  return {};
}
