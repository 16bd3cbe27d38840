export function createSyncFeature() {
  return {};
}
