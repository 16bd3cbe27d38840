export function createEquipmentServices() {
  return {};
}
