import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../OptionSheet.jsx';
import { OptionTileGroup } from '../OptionTile.jsx';
import { SegmentedControl } from '../SegmentedControl.jsx';
import { Field } from './Field.jsx';
import { getFieldErrorText } from './fieldErrors.js';
import { PickerButton } from './PickerButton.jsx';

function SheetSelect({ label, options, value = null, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find(option => option.value === value);
  return (
    <>
      <PickerButton
        label={label}
        text={selected?.label ?? t('actions.choose')}
        icon={selected?.icon}
        iconColor={selected?.iconColor}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={label}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}

const CONTROLS = { sheet: SheetSelect, segments: SegmentedControl, tiles: OptionTileGroup };

/** One of `options`, `[{value, label, icon?, iconColor?}]`, as a "sheet", "segments" or "tiles". */
export function ChoiceField({
  control,
  name,
  label,
  options,
  variant = 'sheet',
  columnCount,
  onChange,
  ...fieldProps
}) {
  const { field, fieldState } = useController({ control, name });
  const Control = CONTROLS[variant];
  const handleChange = value => {
    field.onChange(value);
    onChange?.(value);
  };
  return (
    <Field label={label} errorText={getFieldErrorText(fieldState.error)} {...fieldProps}>
      <Control
        label={label}
        options={options}
        columnCount={columnCount}
        value={field.value}
        onChange={handleChange}
      />
    </Field>
  );
}
