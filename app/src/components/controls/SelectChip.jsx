import { OptionSheet } from '../overlay/OptionSheet.jsx';
import { useOverlay } from '../overlay/useOverlay.js';
import { Chip } from './Chip.jsx';

/** A chip that shows the chosen option and opens a sheet, titled `label`, of all `options`. */
export function SelectChip({ label, options, value, onChange }) {
  const sheet = useOverlay();
  const valueLabel = options.find(option => option.value === value)?.label;
  return (
    <>
      <Chip
        label={valueLabel}
        aria-label={`${label}: ${valueLabel}`}
        trailingIcon="chevron-down"
        onPress={sheet.open}
      />
      <OptionSheet
        isVisible={sheet.isVisible}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={sheet.close}
      />
    </>
  );
}
