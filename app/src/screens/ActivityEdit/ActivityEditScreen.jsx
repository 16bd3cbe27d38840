import { roundOrNull } from '@lapwing/shared/calc/rounding.js';
import {
  activityChangesSchema,
  entryChangesSchema,
} from '@lapwing/shared/schemas/activityChanges.js';
import { without } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormLoader } from '../../components/form/FormLoader.jsx';
import { FormScreen } from '../../components/form/FormScreen.jsx';
import { useZodForm } from '../../components/form/useZodForm.js';
import { useGetActivityQuery } from '../../data/detail/detailApi.js';
import { useUpdateActivityMutation } from '../../data/list/activityChangesApi.js';
import { DescriptionFields, MeasuredFields, TitleAndSportFields } from './ActivityFields.jsx';

const ENTRY_FIELDS = Object.keys(activityChangesSchema.shape);
const RECORDING_FIELDS = without(ENTRY_FIELDS, 'avgHr');
const FIELD_NAMES_BY_ERROR_CODE = { start_in_future: 'startTimeMs', speed_impossible: 'distanceM' };

function ActivityForm({ activity, onSaved }) {
  const { t } = useTranslation('list');
  const [updateActivity] = useUpdateActivityMutation();
  const isEntry = activity.source === 'manual' && activity.pointCount === 0;
  // Without a value, the equipment follows the sport until the user chooses it.
  const [defaultValues] = useState(() => ({
    ...pick(activity, isEntry ? ENTRY_FIELDS : RECORDING_FIELDS),
    ...(isEntry && {
      distanceM: activity.distanceM || null,
      avgHr: roundOrNull(activity.avgHr, 0),
    }),
    equipmentIds: undefined,
  }));
  const form = useZodForm(isEntry ? entryChangesSchema : activityChangesSchema, { defaultValues });

  async function saveChanges(_, changes) {
    if (Object.keys(changes).length > 0)
      await updateActivity({
        activityId: activity.id,
        changes: { ...changes, keepsWallClock: true },
      }).unwrap();
    onSaved();
  }

  return (
    <FormScreen
      form={form}
      title={t('edit.title')}
      onSubmit={saveChanges}
      fieldNamesByErrorCode={FIELD_NAMES_BY_ERROR_CODE}
    >
      <TitleAndSportFields control={form.control} isSportGuessed={activity.isSportGuessed} />
      <DescriptionFields control={form.control} activity={activity} />
      <MeasuredFields
        control={form.control}
        isEntry={isEntry}
        utcOffsetS={activity.utcOffsetS}
        distanceHint={activity.pointCount > 0 ? t('edit.distanceHint') : undefined}
      />
    </FormScreen>
  );
}

export function ActivityEditScreen({ navigation, route }) {
  const { t } = useTranslation('list');
  return (
    <FormLoader title={t('edit.title')} query={useGetActivityQuery(route.params.activityId)}>
      {activity => <ActivityForm activity={activity} onSaved={navigation.goBack} />}
    </FormLoader>
  );
}
