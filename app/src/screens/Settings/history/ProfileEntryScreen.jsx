import { findZoneSetKey, HEART_RATE_NAMES } from '@lapwing/shared/athlete/profileHistory.js';
import { createEarlierEntrySchema, createEntrySchema } from '@lapwing/shared/schemas/athlete.js';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/content/Text.jsx';
import { DateField } from '../../../components/form/DateField.jsx';
import { DeleteRecordButton } from '../../../components/form/DeleteRecordButton.jsx';
import { FormLoader } from '../../../components/form/FormLoader.jsx';
import { FormScreen } from '../../../components/form/FormScreen.jsx';
import { QuantityField } from '../../../components/form/QuantityField.jsx';
import { useSubmitChange } from '../../../components/form/useSubmitChange.js';
import { useZodForm } from '../../../components/form/useZodForm.js';
import { useGetProfileHistoryQuery } from '../../../data/settings/athleteApi.js';
import { useToday } from '../../../data/useToday.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { EMPTY_BOUNDS, ZoneBoundFields } from '../zones/ZoneBoundFields.jsx';
import {
  formatEntryPeriod,
  formatEntryValue,
  formatTimelineTitle,
  getValueQuantity,
} from './describeTimeline.js';

function ValueFields({ control, name }) {
  const { t } = useTranslation('settings');
  const zoneSetKey = findZoneSetKey(name);
  if (zoneSetKey) return <ZoneBoundFields control={control} name="value" {...zoneSetKey} />;
  return (
    <QuantityField
      isInteger
      control={control}
      name="value"
      quantity={getValueQuantity(name)}
      label={t(`profile.${name}.label`)}
    />
  );
}

function EntryForm({ name, entry, history, title }) {
  const { t } = useTranslation('settings');
  const formatter = useFormatter();
  const submitChange = useSubmitChange();
  const entryKey = { name, startDate: entry.startDate };
  const schema = createEntrySchema({ history, today: useToday() }, entryKey);
  const form = useZodForm(schema, { defaultValues: entry });
  const isDeletable =
    history[name].length > 1 || (entry.value !== null && !HEART_RATE_NAMES.includes(name));
  const isZoneReset = entry.value === null && Boolean(findZoneSetKey(name));
  return (
    <FormScreen
      form={form}
      title={title}
      onSubmit={(_, changes) =>
        submitChange(t('history.saved'), 'athlete.updateEntry', entryKey, changes)
      }
      fieldNamesByErrorCode={{ heart_rates_conflict: 'value' }}
      headerAction={
        isDeletable && (
          <DeleteRecordButton
            form={form}
            label={t('history.delete')}
            onDelete={() => submitChange(t('history.deleted'), 'athlete.deleteEntry', entryKey)}
          />
        )
      }
    >
      {isZoneReset && <Text weight="semiBold">{formatEntryValue(name, null, formatter)}</Text>}
      {entry.startDate ? (
        <DateField control={form.control} name="startDate" label={t('start.date')} />
      ) : (
        <Text weight="semiBold">{formatEntryPeriod(history[name], null, formatter)}</Text>
      )}
      {!isZoneReset && <ValueFields control={form.control} name={name} />}
    </FormScreen>
  );
}

function EarlierEntryForm({ name, history, title }) {
  const { t } = useTranslation('settings');
  const submitChange = useSubmitChange();
  const form = useZodForm(createEarlierEntrySchema({ history, today: useToday() }, name), {
    defaultValues: { endDate: null, value: findZoneSetKey(name) ? EMPTY_BOUNDS : null },
  });
  return (
    <FormScreen
      form={form}
      title={title}
      onSubmit={entry => submitChange(t('history.saved'), 'athlete.addEarlierEntry', name, entry)}
      fieldNamesByErrorCode={{ heart_rates_conflict: 'value' }}
    >
      <DateField
        control={form.control}
        name="endDate"
        label={t('history.endDate')}
        hint={t('history.endDateHint')}
      />
      <ValueFields control={form.control} name={name} />
    </FormScreen>
  );
}

/** Edits `params.entry` of the timeline `params.name`, or without one adds an earlier entry. */
export function ProfileEntryScreen({ route }) {
  const { name, entry } = route.params;
  const title = formatTimelineTitle(name, useFormatter());
  const Form = entry ? EntryForm : EarlierEntryForm;
  return (
    <FormLoader title={title} query={useGetProfileHistoryQuery()}>
      {history => <Form name={name} entry={entry} history={history} title={title} />}
    </FormLoader>
  );
}
