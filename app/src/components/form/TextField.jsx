import { useController } from 'react-hook-form';
import { getFieldErrorText } from './fieldErrors.js';
import { TextInput } from './TextInput.jsx';

export function TextField({ control, name, ...inputProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextInput
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      errorText={getFieldErrorText(fieldState.error)}
      {...inputProps}
    />
  );
}
