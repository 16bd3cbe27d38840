import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/dependencies.js';
import { useEntitlement } from '../../data/subscription/subscriptionApi.js';
import { Notice } from './Notice.jsx';

/** Tells a user whose subscription has lapsed why nothing can be changed. Otherwise empty. */
export function ReadOnlyNotice() {
  const { t } = useTranslation('subscription');
  const navigation = useNavigation();
  const { status, isUnconfirmed } = useEntitlement();
  const hasStore = Boolean(useServices().billing);
  if (status !== 'lapsed') return null;
  if (isUnconfirmed && !hasStore)
    return <Notice icon="lock-outline" message={t('unconfirmed.syncMessage')} />;
  const key = isUnconfirmed ? 'unconfirmed' : 'lapsed';
  return (
    <Notice
      icon="lock-outline"
      message={t(`${key}.message`)}
      actionLabel={t(`${key}.renew`)}
      onActionPress={() => navigation.navigate('Paywall')}
    />
  );
}
