export function createSquareServices() {
  return {};
}
