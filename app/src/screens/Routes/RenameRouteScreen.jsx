import { routeChangesSchema } from '@lapwing/shared/routes/routeSchemas.js';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen.jsx';
import { TextField } from '../../components/form/TextField.jsx';
import { useZodForm } from '../../components/form/useZodForm.js';
import { useServiceCall } from '../../data/api.js';

export function RenameRouteScreen({ navigation, route: { params } }) {
  const { t } = useTranslation('routes');
  const callService = useServiceCall();
  const form = useZodForm(routeChangesSchema, { defaultValues: { name: params.name } });

  async function saveName(changes) {
    await callService('routes.updateRoute', params.routeId, changes);
    navigation.goBack();
  }

  return (
    <FormScreen form={form} title={t('detail.renameTitle')} onSubmit={saveName}>
      <TextField control={form.control} name="name" label={t('detail.name')} autoFocus />
    </FormScreen>
  );
}
