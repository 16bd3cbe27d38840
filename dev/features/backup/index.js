export function createBackupFeature() {
  return {};
}
