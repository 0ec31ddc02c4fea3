export function SquareSettingsRow() {
  return null;
}
