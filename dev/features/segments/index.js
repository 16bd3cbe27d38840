export function createSegmentsFeature() {
  return {};
}
