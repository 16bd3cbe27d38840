import { replacementSchema } from '@lapwing/shared/equipment/equipmentSchemas.js';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../components/form/DateField.jsx';
import { FormScreen } from '../../../components/form/FormScreen.jsx';
import { TextField } from '../../../components/form/TextField.jsx';
import { useSubmitChange } from '../../../components/form/useSubmitChange.js';
import { Notice } from '../../../components/status/Notice.jsx';
import { useEventForm } from './formHooks.js';
import { ItemFormLoader } from './ItemFormLoader.jsx';
import { PriceField } from './PriceField.jsx';

function ReplaceForm({ item: { id, name, price, parentId } }) {
  const { t } = useTranslation('equipment');
  const submitChange = useSubmitChange();
  const { form, toRequest } = useEventForm(replacementSchema, { name, price });
  return (
    <FormScreen
      form={form}
      title={t('replace.title', { name })}
      submitLabel={t('detail.replace')}
      onSubmit={values =>
        submitChange(
          t('replace.done', { name }),
          'equipment.replaceEquipment',
          id,
          toRequest(values),
        )
      }
    >
      <Notice
        icon="autorenew"
        message={t(parentId ? 'replace.partHint' : 'replace.hint', { name })}
      />
      <TextField control={form.control} name="name" label={t('replace.name')} />
      <DateTimeField control={form.control} name="timeMs" label={t('event.time')} />
      <PriceField control={form.control} />
    </FormScreen>
  );
}

export function ReplaceScreen({ route }) {
  const { t } = useTranslation('equipment');
  return (
    <ItemFormLoader title={t('detail.replace')} equipmentId={route.params.equipmentId}>
      {(_, item) => <ReplaceForm item={item} />}
    </ItemFormLoader>
  );
}
