export function createImportFeature() {
  return {};
}
