import { getDayStartMs } from '@lapwing/shared/calc/localTime.js';
import { MILLISECONDS_PER_DAY, SECONDS_PER_HOUR } from '@lapwing/shared/constants/time.js';
import { manualActivitySchema } from '@lapwing/shared/schemas/activityChanges.js';
import { clamp } from 'es-toolkit/math';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen.jsx';
import { useZodForm } from '../../components/form/useZodForm.js';
import { showToast } from '../../components/overlay/Toast.jsx';
import { useAddManualActivityMutation } from '../../data/list/activityChangesApi.js';
import { useToday } from '../../data/useToday.js';
import { getDeviceUtcOffsetS } from '../../i18n/deviceTime.js';
import { DescriptionFields, MeasuredFields, TitleAndSportFields } from './ActivityFields.jsx';

const START_STEP_MS = 5 * 60_000;
const TOAST_DURATION_MS = 4000;

/** An hour ago or, on a chosen `date`, the time from its midnight to its noon that is nearest to that. */
function chooseStartTimeMs(date) {
  const hourAgoMs = Date.now() - SECONDS_PER_HOUR * 1000;
  const timeMs = hourAgoMs - (hourAgoMs % START_STEP_MS);
  if (!date) return timeMs;
  const midnightMs = getDayStartMs(date, getDeviceUtcOffsetS);
  return clamp(timeMs, midnightMs, midnightMs + MILLISECONDS_PER_DAY / 2);
}

function createDefaultValues(date) {
  return {
    title: '',
    sport: 'run',
    subSport: null,
    customSportName: null,
    startTimeMs: chooseStartTimeMs(date),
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
    race: null,
  };
}

export function ManualEntryScreen({ navigation, route }) {
  const { t } = useTranslation('list');
  const [addManualActivity] = useAddManualActivityMutation();
  const [defaultValues] = useState(() => createDefaultValues(route.params?.date));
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
