import { SECONDS_PER_HOUR } from '@lapwing/shared/constants/time.js';
import { manualActivitySchema } from '@lapwing/shared/schemas/activityChanges.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen.jsx';
import { useZodForm } from '../../components/form/useZodForm.js';
import { showToast } from '../../components/overlay/Toast.jsx';
import { useAddManualActivityMutation } from '../../data/list/activityChangesApi.js';
import { useToday } from '../../data/useToday.js';
import { DescriptionFields, MeasuredFields, TitleAndSportFields } from './ActivityFields.jsx';

const START_STEP_MS = 5 * 60_000;
const TOAST_DURATION_MS = 4000;

function createDefaultValues() {
  const hourAgoMs = Date.now() - SECONDS_PER_HOUR * 1000;
  return {
    title: '',
    sport: 'run',
    subSport: null,
    customSportName: null,
    startTimeMs: hourAgoMs - (hourAgoMs % START_STEP_MS),
    durationS: null,
    distanceM: null,
    ascentM: null,
    avgHr: null,
    place: '',
    isIndoor: false,
    notes: '',
    tags: [],
    equipmentIds: null,
    rpe: null,
  };
}

export function ManualEntryScreen({ navigation }) {
  const { t } = useTranslation('list');
  const [addManualActivity] = useAddManualActivityMutation();
  const [defaultValues] = useState(createDefaultValues);
  const today = useToday();
  const form = useZodForm(manualActivitySchema, { defaultValues });
  const { control } = form;

  async function saveActivity(values) {
    const { id, title } = await addManualActivity(values).unwrap();
    navigation.goBack();
    // The list's filter or scroll position may hide the new row.
    showToast({
      tone: 'success',
      message: t('edit.added', { title }),
      actionLabel: t('edit.open'),
      onActionPress: () => navigation.navigate('ActivityDetail', { activityId: id }),
      durationMs: TOAST_DURATION_MS,
    });
  }

  return (
    <FormScreen form={form} title={t('edit.manualTitle')} onSubmit={saveActivity}>
      <TitleAndSportFields control={control} />
      <MeasuredFields isEntry control={control} maxDate={today} />
      <DescriptionFields control={control} />
    </FormScreen>
  );
}
