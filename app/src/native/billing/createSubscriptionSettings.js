import { PRO_PRODUCT_ID } from '@lapwing/shared/subscription/entitlement.js';

const URLS_BY_OS = {
  ios: 'https://apps.apple.com/account/subscriptions',
  android: `https://play.google.com/store/account/subscriptions?sku=${PRO_PRODUCT_ID}&package=app.lapwing`,
};

/** The `subscriptionSettings` adapter: the store's own page for changing or cancelling the plan. */
export const createSubscriptionSettings = ({ Linking, Platform }) => ({
  open: () => Linking.openURL(URLS_BY_OS[Platform.OS]),
});
