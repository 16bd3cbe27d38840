export function createListFeature() {
  return {};
}
