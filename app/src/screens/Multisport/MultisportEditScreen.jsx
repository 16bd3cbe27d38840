import { listIds } from '@lapwing/shared/collections.js';
import { activityChangesSchema } from '@lapwing/shared/schemas/activityChanges.js';
import { useTranslation } from 'react-i18next';
import { FormLoader } from '../../components/form/FormLoader.jsx';
import { FormScreen } from '../../components/form/FormScreen.jsx';
import { TextField } from '../../components/form/TextField.jsx';
import { useZodForm } from '../../components/form/useZodForm.js';
import { useEditActivitiesMutation } from '../../data/list/activityChangesApi.js';
import { useGetMultisportQuery } from '../../data/list/listApi.js';
import { RaceFields } from '../ActivityEdit/RaceFields.jsx';

const eventSchema = activityChangesSchema.pick({ title: true, race: true });

function EventForm({ event: { title, race, legs }, onSaved }) {
  const { t } = useTranslation('views');
  const [editActivities] = useEditActivitiesMutation();
  const form = useZodForm(eventSchema, { defaultValues: { title: title ?? '', race } });

  async function saveChanges(_, edit) {
    await editActivities({ activityIds: listIds(legs), edit }).unwrap();
    onSaved();
  }

  return (
    <FormScreen form={form} title={t('multisport.edit')} onSubmit={saveChanges}>
      <TextField control={form.control} name="title" label={t('list:fields.title')} />
      <RaceFields control={form.control} />
    </FormScreen>
  );
}

/** Gives all legs of `params.multisportKey` one title and one race result. */
export function MultisportEditScreen({ navigation, route: { params } }) {
  const { t } = useTranslation('views');
  return (
    <FormLoader title={t('multisport.edit')} query={useGetMultisportQuery(params.multisportKey)}>
      {event => <EventForm event={event} onSaved={navigation.goBack} />}
    </FormLoader>
  );
}
