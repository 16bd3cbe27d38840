export function createRecordServices() {
  return {};
}
