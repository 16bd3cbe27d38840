import { useObservableValue } from '@lapwing/app/src/data/useObservableValue.js';
import { PanelSelect } from '../../panel/controls.jsx';

const OPTIONS = [
  { value: null, label: 'None' },
  { value: 'optimization', label: 'Battery optimisation' },
  { value: 'batterySaver', label: 'Battery Saver' },
  { value: 'background', label: 'Background restricted' },
];

export function PowerSavingSection({ platformAdapters: { powerSaving } }) {
  return (
    <PanelSelect
      label="Restriction"
      options={OPTIONS}
      value={useObservableValue(powerSaving.restriction)}
      onChange={powerSaving.restriction.setValue}
    />
  );
}
