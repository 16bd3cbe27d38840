export function createListServices() {
  return {};
}
