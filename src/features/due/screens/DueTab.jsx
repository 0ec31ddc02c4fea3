export function DueTab() {
  return null;
}
