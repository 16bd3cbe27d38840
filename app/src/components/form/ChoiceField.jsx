import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../overlay/OptionSheet.jsx';
import { useOverlay } from '../overlay/useOverlay.js';
import { Field } from './Field.jsx';
import { getFieldErrorText } from './fieldErrors.js';
import { PickerButton } from './PickerButton.jsx';

/** One of `options`, `[{value, label, icon?, iconColor?}]`, chosen in a sheet. */
export function ChoiceField({ control, name, label, options, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const sheet = useOverlay();
  const value = field.value ?? null;
  const selectedOption = options.find(option => option.value === value);
  const handleSelect = nextValue => {
    field.onChange(nextValue);
    onChange?.(nextValue);
  };
  return (
    <Field label={label} errorText={getFieldErrorText(fieldState.error)} {...fieldProps}>
      <PickerButton
        label={label}
        text={selectedOption?.label ?? t('actions.choose')}
        icon={selectedOption?.icon}
        iconColor={selectedOption?.iconColor}
        onPress={sheet.open}
      />
      <OptionSheet
        isVisible={sheet.isVisible}
        title={label}
        options={options}
        value={value}
        onSelect={handleSelect}
        onClose={sheet.close}
      />
    </Field>
  );
}
