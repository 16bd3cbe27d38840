import { useState } from 'react';
import { useController } from 'react-hook-form';
import { joinValueAndUnit } from '../../i18n/numberFormat.js';
import { getFieldErrorText } from './fieldErrors.js';
import { TextInput } from './TextInput.jsx';

/**
 * A text input for a numeric form value: null when empty, NaN when `parseText` cannot read it. The
 * value changes only when the user types, so rounding for display never alters a stored value.
 */
export function ParsedField({
  control,
  name,
  formatValue,
  parseText,
  syntaxErrorText,
  ...inputProps
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [typed, setTyped] = useState(null);

  const handleChangeText = text => {
    const parsedValue = text.trim() === '' ? null : parseText(text);
    setTyped({ text, value: parsedValue, unit: inputProps.unit });
    onChange(parsedValue);
  };

  const isTypedTextCurrent =
    typed !== null && Object.is(typed.value, value) && typed.unit === inputProps.unit;
  const formattedText = Number.isFinite(value) ? formatValue(value) : '';
  const formatLimit = limit =>
    joinValueAndUnit({ value: formatValue(limit), unit: inputProps.unit });
  return (
    <TextInput
      ref={ref}
      value={isTypedTextCurrent ? typed.text : formattedText}
      onChangeText={handleChangeText}
      onBlur={onBlur}
      autoCorrect={false}
      errorText={
        error && Number.isNaN(value) ? syntaxErrorText : getFieldErrorText(error, formatLimit)
      }
      {...inputProps}
    />
  );
}
