import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { RadioChips } from '../../components/controls/RadioChips.jsx';
import { Field } from '../../components/form/Field.jsx';

/** One of `values` as chips, each named by `getLabel(value)`. `onChange` follows a new choice. */
export function ChipsField({ control, name, label, values, getLabel, onChange }) {
  const { field } = useController({ control, name });

  function handleChange(value) {
    if (value === field.value) return;
    onChange?.(value);
    field.onChange(value);
  }

  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label}>
        <RadioChips
          options={values.map(value => ({ value, label: getLabel(value) }))}
          value={field.value}
          onChange={handleChange}
        />
      </View>
    </Field>
  );
}
