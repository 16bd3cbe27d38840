import { activityChangesSchema, refineSpeed } from '@lapwing/shared/schemas/activityChanges.js';
import { pick } from 'es-toolkit/object';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormLoader } from '../../components/form/FormLoader.jsx';
import { FormScreen } from '../../components/form/FormScreen.jsx';
import { useZodForm } from '../../components/form/useZodForm.js';
import { useGetActivityQuery } from '../../data/detail/detailApi.js';
import { useUpdateActivityMutation } from '../../data/list/activityChangesApi.js';
import { DescriptionFields, MeasuredFields, TitleAndSportFields } from './ActivityFields.jsx';

const EDITABLE_FIELDS = Object.keys(activityChangesSchema.shape);

function ActivityForm({ activity, onSaved }) {
  const { t } = useTranslation('list');
  const [updateActivity] = useUpdateActivityMutation();
  // Without a value, the equipment follows the sport until the user chooses it.
  const [defaultValues] = useState(() => ({
    ...pick(activity, EDITABLE_FIELDS),
    equipmentIds: undefined,
  }));
  const schema = refineSpeed(
    activityChangesSchema,
    values => values.distanceM === activity.distanceM && values.durationS === activity.durationS,
  );
  const form = useZodForm(schema, { defaultValues });

  async function saveChanges(_, changes) {
    if (Object.keys(changes).length > 0)
      await updateActivity({
        activityId: activity.id,
        changes: { ...changes, keepsWallClock: true },
      }).unwrap();
    onSaved();
  }

  return (
    <FormScreen form={form} title={t('edit.title')} onSubmit={saveChanges}>
      <TitleAndSportFields control={form.control} isSportGuessed={activity.isSportGuessed} />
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
