import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useEntitlement } from '../../data/subscription/useEntitlement.js';
import { Notice } from './Notice.jsx';

/** Tells a user whose subscription has lapsed why nothing can be changed. Otherwise empty. */
export function ReadOnlyNotice() {
  const { t } = useTranslation('subscription');
  const navigation = useNavigation();
  if (useEntitlement().status !== 'lapsed') return null;
  return (
    <Notice
      icon="lock-outline"
      message={t('lapsed.message')}
      actionLabel={t('lapsed.renew')}
      onActionPress={() => navigation.navigate('Paywall')}
    />
  );
}
