export function createSegmentsServices() {
  return {};
}
