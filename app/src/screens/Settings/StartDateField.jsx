import { findEndDate } from '@lapwing/shared/athlete/timeline.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/controls/SegmentedControl.jsx';
import { DateInput } from '../../components/form/DateField.jsx';
import { Field } from '../../components/form/Field.jsx';
import { getFieldErrorText } from '../../components/form/fieldErrors.js';
import { useToday } from '../../data/useToday.js';

const MODES = ['today', 'date', 'all'];

function getHintKey(mode, startDate, timelines) {
  const hasLaterChanges = timelines.some(timeline => findEndDate(timeline, startDate));
  return mode !== 'today' && hasLaterChanges ? `${mode}WithLaterChanges` : mode;
}

/** The `startDate` of a change to `timelines`: today, another date, or null for all history. */
export function StartDateField({ control, timelines }) {
  const { t } = useTranslation('settings');
  const today = useToday();
  const { field, fieldState } = useController({ control, name: 'startDate' });
  const [mode, setMode] = useState(field.value ? 'today' : 'all');
  const selectMode = nextMode => {
    if (nextMode !== mode) field.onChange({ today: 'today', date: today, all: null }[nextMode]);
    setMode(nextMode);
  };
  return (
    <Field
      label={t('start.label')}
      hint={t(`start.hints.${getHintKey(mode, field.value, timelines)}`)}
      errorText={getFieldErrorText(fieldState.error)}
    >
      <SegmentedControl
        label={t('start.label')}
        options={MODES.map(value => ({ value, label: t(`start.modes.${value}`) }))}
        value={mode}
        onChange={selectMode}
      />
      {mode === 'date' && (
        <DateInput label={t('start.date')} value={field.value} onChange={field.onChange} />
      )}
    </Field>
  );
}
