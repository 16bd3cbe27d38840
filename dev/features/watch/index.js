export function createWatchFeature() {
  return {};
}
