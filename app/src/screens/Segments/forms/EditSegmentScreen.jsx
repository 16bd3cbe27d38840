import { segmentChangesSchema } from '@lapwing/shared/segments/segmentSchemas.js';
import { useTranslation } from 'react-i18next';
import { useSportOptions } from '../../../components/activity/SportIcon.jsx';
import { ChoiceField } from '../../../components/form/ChoiceField.jsx';
import { FormScreen } from '../../../components/form/FormScreen.jsx';
import { TextField } from '../../../components/form/TextField.jsx';
import { useZodForm } from '../../../components/form/useZodForm.js';
import { useUpdateSegmentMutation } from '../../../data/segments/segmentsApi.js';

export function EditSegmentScreen({ navigation, route }) {
  const { t } = useTranslation('segments');
  const { segmentId, name, sport } = route.params;
  const form = useZodForm(segmentChangesSchema, { defaultValues: { name, sport } });
  const [updateSegment] = useUpdateSegmentMutation();

  async function saveChanges(_, changes) {
    await updateSegment({ segmentId, changes }).unwrap();
    navigation.goBack();
  }

  return (
    <FormScreen form={form} title={t('edit')} onSubmit={saveChanges}>
      <TextField control={form.control} name="name" label={t('form.name')} />
      <ChoiceField
        control={form.control}
        name="sport"
        label={t('list:fields.sport')}
        hint={t('form.sportHint')}
        options={useSportOptions()}
      />
    </FormScreen>
  );
}
