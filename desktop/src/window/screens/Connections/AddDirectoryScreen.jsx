import { Card } from '@lapwing/app/src/components/content/Card.jsx';
import { Footnote } from '@lapwing/app/src/components/content/Footnote.jsx';
import { FormScreen } from '@lapwing/app/src/components/form/FormScreen.jsx';
import { TextField } from '@lapwing/app/src/components/form/TextField.jsx';
import { useZodForm } from '@lapwing/app/src/components/form/useZodForm.js';
import { useAddDirectoryMutation } from '@lapwing/app/src/data/connections/connectionsApi.js';
import { useTranslation } from 'react-i18next';
import { directorySchema } from '../../../connections/schemas.js';

/** A browser's directory picker reveals no path, so the user enters it. */
export function AddDirectoryScreen({ navigation }) {
  const { t } = useTranslation('connections');
  const [addDirectory] = useAddDirectoryMutation();
  const form = useZodForm(directorySchema, { defaultValues: { path: '' } });

  async function submitDirectory(values) {
    await addDirectory(values).unwrap();
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('directoryForm.title')}
      submitLabel={t('sources.addDirectory')}
      onSubmit={submitDirectory}
      fieldNamesByErrorCode={{ directory_not_found: 'path' }}
    >
      <Card>
        <TextField
          autoFocus
          control={form.control}
          name="path"
          label={t('directoryForm.path')}
          hint={t('directoryForm.hint')}
          spellCheck={false}
        />
      </Card>
      <Footnote message={t('directoryForm.message')} />
    </FormScreen>
  );
}
