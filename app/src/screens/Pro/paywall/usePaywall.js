import { useState } from 'react';
import { useServices } from '../../../data/dependencies.js';
import {
  useGetOfferQuery,
  usePurchaseProMutation,
  useRestorePurchaseMutation,
} from '../../../data/subscription/subscriptionApi.js';

const PENDING_NOTICE = { key: 'pending', tone: 'accent' };
const NOT_FOUND_NOTICE = { key: 'nothingToRestore', tone: 'neutral' };

/** The offer, the two store actions, and `notice`: `{key, tone, onRetry?}` or null. */
export function usePaywall() {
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
