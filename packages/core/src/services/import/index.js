export function createImportServices() {
  return {};
}
