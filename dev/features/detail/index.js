export function createDetailFeature() {
  return {};
}
