import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { createAndroidDatePicker, createIosDatePicker } from './createDatePicker.jsx';

export function createListAdapters() {
  const datePicker =
    Platform.OS === 'android'
      ? createAndroidDatePicker(DateTimePickerAndroid)
      : createIosDatePicker(DateTimePicker);
  return { platformAdapters: { datePicker } };
}
