import { TRIAL_DAY_COUNT } from '@lapwing/shared/subscription/entitlement.js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Footnote } from '../../../components/content/Footnote.jsx';
import { ListCard } from '../../../components/content/ListRow.jsx';
import { Logo } from '../../../components/content/Logo.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { Button } from '../../../components/controls/Button.jsx';
import { Chip } from '../../../components/controls/Chip.jsx';
import { BackButton } from '../../../components/layout/BackButton.jsx';
import { Screen } from '../../../components/layout/Screen.jsx';
import { Notice } from '../../../components/status/Notice.jsx';
import { useServices } from '../../../data/dependencies.js';
import {
  useEntitlement,
  useGetOfferQuery,
  usePurchaseProMutation,
  useRestorePurchaseMutation,
} from '../../../data/subscription/subscriptionApi.js';
import { HEADER_HEIGHT, spacing } from '../../../theme/tokens.js';
import { PRO_FEATURES, ProFeatureRow } from '../ProFeatureRow.jsx';
import { LegalLinks } from './LegalLinks.jsx';
import { PlanCard } from './PlanCard.jsx';

const PENDING_NOTICE = { key: 'pending', tone: 'accent' };
const NOT_FOUND_NOTICE = { key: 'nothingToRestore', tone: 'neutral' };

/** The offer, the two store actions, and `notice`: `{key, tone, onRetry?}` or null. */
function usePaywall() {
  const hasStore = Boolean(useServices().billing);
  const offerQuery = useGetOfferQuery(undefined, { skip: !hasStore });
  const [requestPurchase, { isLoading: isPurchasing }] = usePurchaseProMutation();
  const [requestRestore, { isLoading: isRestoring }] = useRestorePurchaseMutation();
  const [actionNotice, setActionNotice] = useState(null);

  async function runStoreAction(request, failureKey, noticeWithoutPro) {
    setActionNotice(null);
    const { data: entitlement, error } = await request();
    const onRetry = () => runStoreAction(request, failureKey, noticeWithoutPro);
    if (error) setActionNotice({ key: failureKey, tone: 'danger', onRetry });
    else if (!entitlement.pro)
      setActionNotice(entitlement.isPending ? PENDING_NOTICE : noticeWithoutPro);
  }

  const offerNotice = {
    key: 'storeUnreachable',
    tone: 'danger',
    onRetry: () => offerQuery.refetch(),
  };
  const pendingNotice = offerQuery.data?.isPending ? PENDING_NOTICE : null;
  return {
    hasStore,
    offer: offerQuery.isError ? undefined : offerQuery.data,
    isLoadingOffer: offerQuery.isLoading,
    isPurchasing,
    isRestoring,
    notice: offerQuery.isError ? offerNotice : (actionNotice ?? pendingNotice),
    purchasePro: () => runStoreAction(requestPurchase, 'purchaseFailed', null),
    restorePurchase: () => runStoreAction(requestRestore, 'storeUnreachable', NOT_FOUND_NOTICE),
  };
}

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
function Paywall({ headerLeading }) {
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

/** The paywall above another screen, to which it returns once the user has Pro. */
export function PaywallScreen({ navigation }) {
  const { status } = useEntitlement();
  useEffect(() => {
    if (status === 'active') navigation.goBack();
  }, [status, navigation]);
  return <Paywall headerLeading={<BackButton isClose />} />;
}

/**
 * Returns a screen that is the paywall for a user who has never subscribed. After a lapse it is
 * still `ProScreen`, which shows a ReadOnlyNotice and hides its edits unless `canEdit`.
 */
export function withProGate(ProScreen, { hasBackButton = true } = {}) {
  return function GatedScreen(props) {
    if (useEntitlement().status !== 'none') return <ProScreen {...props} />;
    return <Paywall headerLeading={hasBackButton && <BackButton />} />;
  };
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.lg },
  leading: { flex: 1, alignItems: 'flex-start' },
  trailing: { flex: 1, alignItems: 'flex-end' },
  intro: { alignSelf: 'center', gap: spacing.xxs, maxWidth: 270, paddingTop: spacing.xs },
});
