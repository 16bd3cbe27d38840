import { pairingInputSchema } from '@lapwing/shared/sync/pairingSchemas.js';
import { DEFAULT_SYNC_PORT } from '@lapwing/shared/sync/syncTransport.js';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/content/Text.jsx';
import { FormScreen } from '../../components/form/FormScreen.jsx';
import { TextField } from '../../components/form/TextField.jsx';
import { useZodForm } from '../../components/form/useZodForm.js';
import { usePairDesktopMutation } from '../../data/sync/syncApi.js';

const EXAMPLE_ADDRESS = `192.168.1.20:${DEFAULT_SYNC_PORT}`;

/** The route's `name` and `address` are those of a desktop that was found on the network. */
export function PairDesktopScreen({ navigation, route }) {
  const { t } = useTranslation('sync');
  const { name, address = '' } = route.params ?? {};
  const form = useZodForm(pairingInputSchema, { defaultValues: { address, code: '' } });
  const [pairDesktop] = usePairDesktopMutation();

  async function submitPairing(values) {
    await pairDesktop(values).unwrap();
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('pairing.title')}
      submitLabel={t('pairing.submit')}
      onSubmit={submitPairing}
      fieldNamesByErrorCode={{ sync_wrong_code: 'code', sync_code_expired: 'code' }}
    >
      <Text color="textSecondary">
        {t(address ? 'pairing.enterCode' : 'pairing.enterAddressAndCode', { name })}
      </Text>
      {!address && (
        <TextField
          control={form.control}
          name="address"
          label={t('pairing.address')}
          hint={t('pairing.addressHint', { example: EXAMPLE_ADDRESS })}
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
        />
      )}
      <TextField
        control={form.control}
        name="code"
        label={t('pairing.code')}
        hint={t('pairing.codeHint')}
        keyboardType="number-pad"
        autoComplete="off"
        autoFocus={Boolean(address)}
      />
    </FormScreen>
  );
}
