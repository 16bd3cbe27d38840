import { segmentChangesSchema } from '@lapwing/shared/segments/segmentSchemas.js';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../../components/form/FormScreen.jsx';
import { TextField } from '../../../components/form/TextField.jsx';
import { useZodForm } from '../../../components/form/useZodForm.js';
import { useUpdateSegmentMutation } from '../../../data/segments/segmentsApi.js';

export function RenameSegmentScreen({ navigation, route }) {
  const { t } = useTranslation('segments');
  const { segmentId, name } = route.params;
  const form = useZodForm(segmentChangesSchema, { defaultValues: { name } });
  const [updateSegment] = useUpdateSegmentMutation();

  async function saveChanges(changes) {
    await updateSegment({ segmentId, changes }).unwrap();
    navigation.goBack();
  }

  return (
    <FormScreen form={form} title={t('rename')} onSubmit={saveChanges}>
      <TextField control={form.control} name="name" label={t('form.name')} autoFocus />
    </FormScreen>
  );
}
