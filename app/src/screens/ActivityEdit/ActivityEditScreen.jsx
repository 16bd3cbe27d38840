import { activityChangesSchema } from '@lapwing/shared/schemas/activityChanges.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormLoader } from '../../components/form/FormLoader.jsx';
import { FormScreen } from '../../components/form/FormScreen.jsx';
import { useZodForm } from '../../components/form/useZodForm.js';
import { useGetActivityQuery } from '../../data/detail/detailApi.js';
import { useUpdateActivityMutation } from '../../data/list/activityChangesApi.js';
import { DescriptionFields, MeasuredFields, TitleAndSportFields } from './ActivityFields.jsx';

const EDITABLE_FIELDS = Object.keys(activityChangesSchema.shape);

const pickFields = (source, fields) =>
  Object.fromEntries(fields.map(field => [field, source[field]]));

function ActivityForm({ activity, onSaved }) {
  const { t } = useTranslation('list');
  const [updateActivity] = useUpdateActivityMutation();
  // Without a value, the equipment follows the sport until the user chooses it.
  const [defaultValues] = useState(() => ({
    ...pickFields(activity, EDITABLE_FIELDS),
    equipmentIds: undefined,
  }));
  const form = useZodForm(activityChangesSchema, { defaultValues });

  // An untouched field is not sent: a place lookup or a sync may have changed it meanwhile.
  async function saveChanges(values) {
    const changedFields = EDITABLE_FIELDS.filter(
      field => JSON.stringify(values[field]) !== JSON.stringify(defaultValues[field]),
    );
    if (changedFields.length > 0)
      await updateActivity({
        activityId: activity.id,
        changes: { ...pickFields(values, changedFields), keepsWallClock: true },
      }).unwrap();
    onSaved();
  }

  return (
    <FormScreen form={form} title={t('edit.title')} onSubmit={saveChanges}>
      <TitleAndSportFields control={form.control} />
      <DescriptionFields control={form.control} activity={activity} />
      <MeasuredFields
        control={form.control}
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
