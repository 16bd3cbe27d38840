import { addMonths } from '@lapwing/shared/calc/addMonths.js';
import { toLocalDate } from '@lapwing/shared/calc/localTime.js';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button.jsx';
import { Chip } from '../../../components/controls/Chip.jsx';
import { RadioChips } from '../../../components/controls/RadioChips.jsx';
import { DateInput } from '../../../components/form/DateField.jsx';
import { Field } from '../../../components/form/Field.jsx';
import { BottomSheet } from '../../../components/overlay/BottomSheet.jsx';
import { useOverlay } from '../../../components/overlay/useOverlay.js';
import { useToday } from '../../../data/useToday.js';
import { useWearText } from '../equipmentTexts.js';

const SUGGESTED_MONTH_COUNTS = [3, 6, 12];

/** Chooses the `date` to look ahead to, or null for today. */
export function ForecastDateChips({ date, onChange }) {
  const { t } = useTranslation('equipment');
  const { formatShortDate } = useWearText();
  const today = useToday();
  const sheet = useOverlay();
  const toOption = count => ({
    value: toLocalDate(addMonths(Date.parse(today), count), 0),
    label: t('forecast.inMonths', { count }),
  });
  const options = [{ value: null, label: t('forecast.today') }, toOption(1)];
  const isCustom = options.every(({ value }) => value !== date);
  return (
    <>
      <RadioChips isScrollable options={options} value={date} onChange={onChange}>
        <Chip
          icon="calendar-outline"
          trailingIcon="chevron-down"
          isSelected={isCustom}
          label={
            isCustom
              ? t('forecast.byDate', { date: formatShortDate(date) })
              : t('forecast.chooseDate')
          }
          onPress={sheet.open}
        />
      </RadioChips>
      <BottomSheet
        isVisible={sheet.isVisible}
        title={t('forecast.title')}
        footer={<Button label={t('actions.done')} onPress={sheet.close} />}
        onClose={sheet.close}
      >
        <Field label={t('forecast.date')} hint={t('forecast.dateHint')}>
          <DateInput label={t('forecast.date')} value={date} minDate={today} onChange={onChange} />
        </Field>
        <RadioChips
          options={SUGGESTED_MONTH_COUNTS.map(toOption)}
          value={date}
          onChange={onChange}
        />
      </BottomSheet>
    </>
  );
}
