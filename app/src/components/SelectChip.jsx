import { useState } from 'react';
import { Chip } from './Chip.jsx';
import { OptionSheet } from './OptionSheet.jsx';

/** A chip that shows the chosen option and opens a sheet, titled `label`, of all `options`. */
export function SelectChip({ label, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find(option => option.value === value)?.label;
  return (
    <>
      <Chip
        label={valueLabel}
        aria-label={`${label}: ${valueLabel}`}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
