import { toWallClockDate } from '@lapwing/shared/calc/localTime.js';
import { clamp } from 'es-toolkit/math';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button.jsx';
import { PickerButton } from '../../components/form/PickerButton.jsx';
import { BottomSheet } from '../../components/overlay/BottomSheet.jsx';
import { usePlatformAdapters } from '../../data/dependencies.js';
import { getDeviceUtcOffsetS, toDeviceTimeMs } from '../../i18n/deviceTime.js';
import { useTheme } from '../../theme/ThemeProvider.jsx';

// The library works in the device's current time zone, which the local methods of Date may not have.
const toInstant = (localDate, time) => new Date(toDeviceTimeMs(localDate, time));

const toWallClockText = date =>
  toWallClockDate(date.getTime(), getDeviceUtcOffsetS(date.getTime())).toISOString();

// Noon, and a day in mid-January, avoid the gaps of daylight saving time.
const CODECS = {
  date: {
    toDate: (text, time = '12:00:00') => toInstant(text, time),
    toText: date => toWallClockText(date).slice(0, 10),
  },
  time: {
    toDate: text => toInstant('2020-01-15', `${text}:00`),
    toText: date => toWallClockText(date).slice(11, 16),
  },
};

const TRAILING_ICONS = { date: 'calendar-blank-outline', time: 'clock-outline' };

function buildPickerProps({ mode, value, minDate, maxDate }) {
  const { toDate } = CODECS[mode];
  const minimumDate = minDate && toDate(minDate, '00:00:00');
  const maximumDate = maxDate && toDate(maxDate, '23:59:59');
  const timeMs = value ? toDate(value) : Date.now();
  const clampedTimeMs = clamp(timeMs, minimumDate ?? -Infinity, maximumDate ?? Infinity);
  return { mode, value: new Date(clampedTimeMs), minimumDate, maximumDate };
}

function ValueButton({ mode, label, text, onPress }) {
  return (
    <PickerButton label={label} text={text} trailingIcon={TRAILING_ICONS[mode]} onPress={onPress} />
  );
}

/** The `datePicker` adapter on Android, where the library opens the system's dialog. */
export function createAndroidDatePicker(DateTimePickerAndroid) {
  function Input({ onChange, ...props }) {
    const { locale } = usePlatformAdapters();
    const openDialog = () =>
      DateTimePickerAndroid.open({
        ...buildPickerProps(props),
        is24Hour: locale.uses24HourClock(),
        onValueChange: (_event, date) => onChange(CODECS[props.mode].toText(date)),
      });
    return <ValueButton {...props} onPress={openDialog} />;
  }
  return { Input };
}

/** The `datePicker` adapter on iOS, where the library's view is shown in a sheet. */
export function createIosDatePicker(DateTimePicker) {
  function Input({ onChange, ...props }) {
    const { t } = useTranslation();
    const { isDark, colors } = useTheme();
    const [pendingDate, setPendingDate] = useState(null);
    const pickerProps = buildPickerProps(props);
    const confirmDate = () => {
      setPendingDate(null);
      onChange(CODECS[props.mode].toText(pendingDate));
    };
    return (
      <>
        <ValueButton {...props} onPress={() => setPendingDate(pickerProps.value)} />
        <BottomSheet
          isVisible={pendingDate !== null}
          title={props.label}
          onClose={() => setPendingDate(null)}
          footer={<Button label={t('actions.done')} onPress={confirmDate} />}
        >
          <DateTimePicker
            {...pickerProps}
            value={pendingDate}
            display={props.mode === 'date' ? 'inline' : 'spinner'}
            themeVariant={isDark ? 'dark' : 'light'}
            accentColor={colors.accentText}
            onValueChange={(_event, date) => setPendingDate(date)}
            style={styles.picker}
          />
        </BottomSheet>
      </>
    );
  }
  return { Input };
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
