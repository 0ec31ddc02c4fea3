export function CustomerDueList() {
  return null;
}
