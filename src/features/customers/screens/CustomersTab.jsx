export function CustomersTab() {
  return null;
}
