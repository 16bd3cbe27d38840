export function createWatchServices() {
  return {};
}
