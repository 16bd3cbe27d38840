import { ImportSection } from './ImportSection.jsx';

export function createImportFeature() {
  return { panelSections: [{ title: 'Other apps', Component: ImportSection }] };
}
