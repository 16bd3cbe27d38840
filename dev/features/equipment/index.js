import { EquipmentSection } from './EquipmentSection.jsx';

export function createEquipmentFeature() {
  return { panelSections: [{ title: 'Demo equipment', Component: EquipmentSection }] };
}
