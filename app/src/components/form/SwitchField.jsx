import { useController } from 'react-hook-form';
import { SwitchRow } from '../controls/SwitchRow.jsx';
import { Field } from './Field.jsx';
import { getFieldErrorText } from './fieldErrors.js';

export function SwitchField({ control, name, label, ...rowProps }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field isLabelHidden errorText={getFieldErrorText(fieldState.error)}>
      <SwitchRow title={label} value={field.value} onChange={field.onChange} {...rowProps} />
    </Field>
  );
}
