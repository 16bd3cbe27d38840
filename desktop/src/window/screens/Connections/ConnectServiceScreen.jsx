import { Card } from '@lapwing/app/src/components/content/Card.jsx';
import { Footnote } from '@lapwing/app/src/components/content/Footnote.jsx';
import { Text } from '@lapwing/app/src/components/content/Text.jsx';
import { FormScreen } from '@lapwing/app/src/components/form/FormScreen.jsx';
import { TextField } from '@lapwing/app/src/components/form/TextField.jsx';
import { TextInput } from '@lapwing/app/src/components/form/TextInput.jsx';
import { useZodForm } from '@lapwing/app/src/components/form/useZodForm.js';
import { SectionLabel } from '@lapwing/app/src/components/layout/SectionLabel.jsx';
import { useTranslation } from 'react-i18next';
import { CREDENTIAL_SCHEMAS } from '../../../connections/schemas.js';
import { ExternalLink } from './ExternalLink.jsx';
import { SERVICE_LINKS } from './serviceLinks.js';
import { useConnectService } from './useConnectService.js';

const PUBLIC_FIELD_NAMES = ['clientId', 'redirectUrl'];

/** `redirectUrl` is null for a service without a consent page. */
export function ConnectServiceScreen({ navigation, route }) {
  const { serviceId, redirectUrl } = route.params;
  const { t } = useTranslation('connections');
  const name = t(`services.${serviceId}.name`);
  const connectService = useConnectService(serviceId);
  const schema = CREDENTIAL_SCHEMAS[serviceId];
  const fieldNames = Object.keys(schema.shape);
  const defaultValues = Object.fromEntries(fieldNames.map(fieldName => [fieldName, '']));
  const form = useZodForm(schema, { defaultValues });

  async function submitCredentials(credentials) {
    await connectService(credentials);
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('connectForm.title', { name })}
      submitLabel={t('connectForm.submit', { context: redirectUrl && 'oauth' })}
      onSubmit={submitCredentials}
    >
      <SectionLabel title={t('connectForm.stepsTitle')} />
      <Card>
        <Text>{t(`services.${serviceId}.steps`)}</Text>
        <ExternalLink label={t('accounts.getKey')} url={SERVICE_LINKS[serviceId].keyUrl} />
        {Boolean(redirectUrl) && (
          <TextInput
            readOnly
            selectTextOnFocus
            label={t('connectForm.redirectTitle')}
            value={redirectUrl}
          />
        )}
      </Card>
      <Card>
        {fieldNames.map(fieldName => (
          <TextField
            key={fieldName}
            control={form.control}
            name={fieldName}
            label={t(`connectForm.fields.${fieldName}`)}
            hint={fieldName === 'redirectUrl' ? t('connectForm.redirectUrlHint', { name }) : null}
            secureTextEntry={!PUBLIC_FIELD_NAMES.includes(fieldName)}
            autoComplete="off"
            spellCheck={false}
          />
        ))}
      </Card>
      <Footnote icon="lock-outline" message={t('privacy')} />
    </FormScreen>
  );
}
