import { TRIAL_DAY_COUNT } from '@lapwing/shared/subscription/entitlement.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Footnote } from '../../../components/content/Footnote.jsx';
import { ListCard } from '../../../components/content/ListRow.jsx';
import { Logo } from '../../../components/content/Logo.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { Button } from '../../../components/controls/Button.jsx';
import { Chip } from '../../../components/controls/Chip.jsx';
import { Screen } from '../../../components/layout/Screen.jsx';
import { Notice } from '../../../components/status/Notice.jsx';
import { HEADER_HEIGHT, spacing } from '../../../theme/tokens.js';
import { PRO_FEATURES, ProFeatureRow } from '../ProFeatureRow.jsx';
import { LegalLinks } from './LegalLinks.jsx';
import { PlanCard } from './PlanCard.jsx';
import { usePaywall } from './usePaywall.js';

function PurchaseFooter({ offer, notice, isLoadingOffer, isPurchasing, isRestoring, purchasePro }) {
  const { t } = useTranslation('subscription');
  const values = { price: offer?.price, dayCount: TRIAL_DAY_COUNT };
  const offerKey = offer?.trialEligible ? 'paywall.trial' : 'paywall.paid';
  return (
    <>
      {notice && (
        <Notice
          tone={notice.tone}
          message={t(`notices.${notice.key}`)}
          actionLabel={notice.onRetry && t('actions.retry')}
          onActionPress={notice.onRetry}
        />
      )}
      <Button
        label={t(`${offerKey}.action`, values)}
        isLoading={isLoadingOffer || isPurchasing || isRestoring}
        isDisabled={!offer}
        onPress={purchasePro}
      />
      {offer && <Footnote isCentered message={t(`${offerKey}.terms`, values)} />}
      <LegalLinks />
    </>
  );
}

/** On a host without a store, it says to subscribe on the phone. */
export function Paywall({ headerLeading }) {
  const { t } = useTranslation('subscription');
  const paywall = usePaywall();
  const { hasStore, offer, isPurchasing, isRestoring, restorePurchase } = paywall;
  return (
    <Screen
      header={
        <View style={styles.header}>
          <View style={styles.leading}>{headerLeading}</View>
          <Logo size={HEADER_HEIGHT} />
          <View style={styles.trailing}>
            {hasStore && (
              <Chip
                label={t('paywall.restore')}
                isDisabled={isPurchasing || isRestoring}
                onPress={restorePurchase}
              />
            )}
          </View>
        </View>
      }
      footer={hasStore && <PurchaseFooter {...paywall} />}
    >
      <View style={styles.intro}>
        <Text variant="label" color="accentText" align="center">
          {t('productName')}
        </Text>
        <Text role="heading" variant="headline" align="center">
          {t('paywall.title')}
        </Text>
      </View>
      <ListCard>
        {PRO_FEATURES.map(feature => (
          <ProFeatureRow key={feature} feature={feature} />
        ))}
      </ListCard>
      {offer && <PlanCard offer={offer} />}
      {!hasStore && <Notice icon="cellphone" message={t('paywall.subscribeOnPhone')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.lg },
  leading: { flex: 1, alignItems: 'flex-start' },
  trailing: { flex: 1, alignItems: 'flex-end' },
  intro: { alignSelf: 'center', gap: spacing.xxs, maxWidth: 270, paddingTop: spacing.xs },
});
