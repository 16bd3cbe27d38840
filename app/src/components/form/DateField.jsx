import { toLocalDate, toWallClockDate } from '@lapwing/shared/calc/localTime.js';
import { MAX_START_TIME_MS, MIN_START_TIME_MS } from '@lapwing/shared/constants/limits.js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePlatformAdapters } from '../../data/dependencies.js';
import { getDeviceUtcOffsetS, toDeviceTimeMs } from '../../i18n/deviceTime.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { Field } from './Field.jsx';
import { getFieldErrorText } from './fieldErrors.js';
import { FieldRow } from './FieldRow.jsx';

const MIN_DATE = toLocalDate(MIN_START_TIME_MS, 0);
const MAX_DATE = toLocalDate(MAX_START_TIME_MS, 0);

/** The platform's date picker for a `value` of YYYY-MM-DD or null. `label` is not shown. */
export function DateInput({ minDate, maxDate, ...inputProps }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { Input } = usePlatformAdapters().datePicker;
  return (
    <Input
      {...inputProps}
      mode="date"
      text={inputProps.value ? formatDate(inputProps.value) : t('actions.choose')}
      minDate={minDate ?? MIN_DATE}
      maxDate={maxDate ?? MAX_DATE}
    />
  );
}

export function DateField({ control, name, label, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} errorText={getFieldErrorText(fieldState.error)} {...fieldProps}>
      <DateInput label={label} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

/** Edits epoch milliseconds as the date and time at `utcOffsetS`, or else in the device's zone. */
export function DateTimeField({ control, name, label, utcOffsetS, maxDate, ...fieldProps }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { Input } = usePlatformAdapters().datePicker;
  const { field, fieldState } = useController({ control, name });
  const shownOffsetS = utcOffsetS ?? getDeviceUtcOffsetS(field.value);
  const [date, time] = toWallClockDate(field.value, shownOffsetS)
    .toISOString()
    .slice(0, 'YYYY-MM-DDTHH:mm'.length)
    .split('T');

  const setWallClock = (nextDate, nextTime) => {
    // Confirming the shown value must not drop the seconds of the stored one.
    if (nextDate === date && nextTime === time) return;
    field.onChange(
      utcOffsetS == null
        ? toDeviceTimeMs(nextDate, `${nextTime}:00`)
        : Date.parse(`${nextDate}T${nextTime}:00Z`) - utcOffsetS * 1000,
    );
  };
  return (
    <Field
      label={label}
      errorText={getFieldErrorText(fieldState.error, formatDate)}
      {...fieldProps}
    >
      <FieldRow>
        <DateInput
          label={t('dateTimeParts.date', { label })}
          value={date}
          maxDate={maxDate}
          onChange={nextDate => setWallClock(nextDate, time)}
        />
        <Input
          mode="time"
          label={t('dateTimeParts.time', { label })}
          value={time}
          text={formatDate(field.value, { style: 'time', utcOffsetS })}
          onChange={nextTime => setWallClock(date, nextTime)}
        />
      </FieldRow>
    </Field>
  );
}
