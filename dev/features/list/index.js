import { datePicker } from '@lapwing/desktop/window/adapters/datePicker.jsx';
import { DemoDataSection } from './DemoDataSection.jsx';

export function createListFeature() {
  return {
    platformAdapters: { datePicker },
    panelSections: [{ title: 'Demo data', Component: DemoDataSection }],
  };
}
