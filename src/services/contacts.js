export function createContacts() {
  return {};
}
