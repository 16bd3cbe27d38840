import { Button } from '@lapwing/app/src/components/controls/Button.jsx';
import { TextField } from '@lapwing/app/src/components/form/TextField.jsx';
import { useZodForm } from '@lapwing/app/src/components/form/useZodForm.js';
import { Notice } from '@lapwing/app/src/components/status/Notice.jsx';
import { useCompleteAuthorizationMutation } from '@lapwing/app/src/data/connections/connectionsApi.js';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { callbackSchema } from '../../../connections/schemas.js';

function CallbackForm() {
  const { t } = useTranslation('connections');
  const [completeAuthorization, { isLoading }] = useCompleteAuthorizationMutation();
  const form = useZodForm(callbackSchema, { defaultValues: { callbackUrl: '' } });

  const submitForm = form.handleSubmit(async values => {
    const { error } = await completeAuthorization(values);
    if (error) form.setError('callbackUrl', { message: error.code });
  });

  return (
    <>
      <TextField
        control={form.control}
        name="callbackUrl"
        label={t('authorization.callbackUrl')}
        hint={t('authorization.callbackHint')}
        onSubmitEditing={() => submitForm()}
      />
      <Button
        isCompact
        label={t('authorization.finish')}
        isLoading={isLoading}
        onPress={() => submitForm()}
      />
    </>
  );
}

export function PendingAuthorization({ name, authorization: { url, hasOwnRedirect } }) {
  const { t } = useTranslation('connections');
  return (
    <>
      <Notice
        message={t('authorization.message', { name })}
        actionLabel={t('authorization.openPage')}
        onActionPress={() => Linking.openURL(url)}
      />
      {hasOwnRedirect && <CallbackForm />}
    </>
  );
}
