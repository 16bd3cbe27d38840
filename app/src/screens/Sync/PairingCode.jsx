import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/content/Card.jsx';
import { Text } from '../../components/content/Text.jsx';
import { Button } from '../../components/controls/Button.jsx';
import { SectionLabel } from '../../components/layout/SectionLabel.jsx';
import { showErrorToast } from '../../components/overlay/Toast.jsx';
import { Notice } from '../../components/status/Notice.jsx';
import { useCancelPairingMutation, useCreatePairingCodeMutation } from '../../data/sync/syncApi.js';
import { useFormatter } from '../../i18n/useFormatter.js';

const groupDigits = code => `${code.slice(0, 3)} ${code.slice(3)}`;

function CodeCard({ pairing: { code, expiresAtMs }, addresses }) {
  const { t } = useTranslation('sync');
  const time = useFormatter().formatDate(expiresAtMs, { style: 'time' });
  const [cancelPairing] = useCancelPairingMutation();
  return (
    <>
      <SectionLabel
        title={t('pairing.code')}
        actionLabel={t('actions.cancel')}
        onActionPress={() => cancelPairing().unwrap().catch(showErrorToast)}
      />
      <Card>
        <View>
          <Text testID="pairing-code" variant="displayLarge" align="center" isTabular selectable>
            {groupDigits(code)}
          </Text>
          <Text variant="small" color="textSecondary" align="center">
            {t('pairing.validUntil', { time })}
          </Text>
        </View>
        <View>
          <Text variant="small" color="textSecondary" align="center">
            {t('pairing.addresses')}
          </Text>
          <Text testID="pairing-addresses" weight="bold" align="center" isTabular selectable>
            {addresses.join('\n')}
          </Text>
        </View>
      </Card>
    </>
  );
}

/** The desktop's code while one is valid, and otherwise the button that makes one. */
export function PairingCode({ status: { pairing, addresses, peers } }) {
  const { t } = useTranslation('sync');
  const [createPairingCode] = useCreatePairingCodeMutation();
  if (pairing?.code) return <CodeCard pairing={pairing} addresses={addresses} />;
  return (
    <>
      {pairing && <Notice tone="warning" message={t(`pairing.${pairing.state}`)} />}
      <Button
        variant={peers.length > 0 ? 'tonal' : 'primary'}
        icon="cellphone-link"
        label={t(pairing ? 'pairing.renew' : 'pairing.start')}
        onPress={() => createPairingCode().unwrap().catch(showErrorToast)}
      />
    </>
  );
}
