import { TextInput } from 'react-native';

/** A `datePicker` for Jest whose input takes "YYYY-MM-DD" or "HH:mm" through `changeText`. */
export function createFakeDatePicker() {
  return {
    Input: ({ label, value, onChange }) => (
      <TextInput aria-label={label} value={value ?? ''} onChangeText={onChange} />
    ),
  };
}
