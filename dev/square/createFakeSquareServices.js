export function createFakeSquareServices() {
  return {};
}
