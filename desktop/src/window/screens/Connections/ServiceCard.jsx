import { Badge } from '@lapwing/app/src/components/content/Badge.jsx';
import { Card } from '@lapwing/app/src/components/content/Card.jsx';
import { Text } from '@lapwing/app/src/components/content/Text.jsx';
import { Button } from '@lapwing/app/src/components/controls/Button.jsx';
import { ErrorNotice } from '@lapwing/app/src/components/status/ErrorNotice.jsx';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardSection } from './CardSection.jsx';
import { ExternalLink } from './ExternalLink.jsx';
import { ImportStatus } from './ImportStatus.jsx';
import { PendingAuthorization } from './PendingAuthorization.jsx';
import { ServiceActions } from './ServiceActions.jsx';
import { SERVICE_LINKS } from './serviceLinks.js';

const BADGE_TONES = {
  authorizing: 'accent',
  importing: 'accent',
  connected: 'success',
  paused: 'warning',
  expired: 'danger',
  unlinked: 'danger',
};

function getServiceState({ authorization, isConnected, isImporting, error }) {
  if (authorization) return 'authorizing';
  if (!isConnected) return 'disconnected';
  if (isImporting) return 'importing';
  if (!error) return 'connected';
  if (error.code === 'account_not_linked') return 'unlinked';
  return ['service_unauthorized', 'service_forbidden'].includes(error.code) ? 'expired' : 'paused';
}

export function ServiceCard({ service, redirectUrl }) {
  const { t } = useTranslation('connections');
  const navigation = useNavigation();
  const { id, isConnected, authorization, authorizationError } = service;
  const { archiveUrl, keyUrl, termsUrl } = SERVICE_LINKS[id];
  const name = t(`services.${id}.name`);
  const state = getServiceState(service);
  return (
    <Card role="group" aria-label={name}>
      <View style={styles.header}>
        <Text role="heading" aria-level={3} variant="title">
          {name}
        </Text>
        {state in BADGE_TONES && (
          <Badge tone={BADGE_TONES[state]} label={t(`accounts.states.${state}`)} />
        )}
      </View>
      <CardSection
        title={t('accounts.archiveTitle')}
        message={t(`services.${id}.archive`)}
        links={<ExternalLink label={t('accounts.requestArchive')} url={archiveUrl} />}
        action={
          <Button
            isCompact
            variant="tonal"
            label={t('accounts.importArchive')}
            onPress={() => navigation.navigate('Import')}
          />
        }
      />
      <CardSection
        title={t('accounts.apiTitle')}
        message={`${t(`services.${id}.key`)} ${t(`services.${id}.terms`)}`}
        links={
          <>
            <ExternalLink label={t('accounts.getKey')} url={keyUrl} />
            <ExternalLink label={t('accounts.terms')} url={termsUrl} />
          </>
        }
        action={<ServiceActions service={service} state={state} redirectUrl={redirectUrl} />}
      >
        {authorization && <PendingAuthorization name={name} authorization={authorization} />}
        <ErrorNotice error={authorizationError} />
        {isConnected && !authorization && <ImportStatus service={service} state={state} />}
      </CardSection>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
