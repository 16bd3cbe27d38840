// @flow
import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

type PricingPhase = {
  formattedPrice: string,
  priceMicros: number,
  /** An ISO 8601 duration, such as P1Y. */
  period: string,
};

type Offer = {
  /** Empty on iOS. */
  offerToken: string,
  /** The last phase is the one that renews. */
  phases: Array<PricingPhase>,
};

type Purchase = {
  productId: string,
  token: string,
  isPending: boolean,
  isAcknowledged: boolean,
  purchaseTimeMs: number,
  /** Null on Android. */
  expiresAtMs: ?number,
  /** Null on Android. */
  isIntroductory: ?boolean,
};

/** StoreKit 2 and Play Billing, without rules. Store failures reject with `billing_unavailable`. */
export interface Spec extends TurboModule {
  /** The offers that the user is eligible for; empty if the store does not know `productId`. */
  +getOffers: (productId: string) => Promise<Array<Offer>>;
  /** Resolves 'purchased', 'pending', 'cancelled' or, on Android, 'already_owned'. */
  +purchase: (productId: string, offerToken: string) => Promise<string>;
  +getPurchases: () => Promise<Array<Purchase>>;
  /** When the last purchase of `productId` ended. Always null on Android, which keeps no history. */
  +getLastExpiryMs: (productId: string) => Promise<?number>;
  /** Play refunds a purchase that is not acknowledged within three days. No effect on iOS. */
  +acknowledgePurchase: (token: string) => Promise<void>;
  /** Refreshes the App Store's local records, which may prompt to sign in. No effect on Android. */
  +syncPurchases: () => Promise<void>;
  +onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default (TurboModuleRegistry.getEnforcing<Spec>('LapwingBilling'): Spec);
