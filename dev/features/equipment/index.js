export function createEquipmentFeature() {
  return {};
}
