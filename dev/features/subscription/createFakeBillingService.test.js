import { billingContract } from '@lapwing/test/contracts/billingContract.js';
import { describeContract } from '@lapwing/test/contracts/describeContract.js';
import { createFakeClock } from '@lapwing/test/fakes/createFakeClock.js';
import { createFakeBillingService } from './createFakeBillingService.js';

describeContract('the fake billingService', billingContract, () => {
  const billingService = createFakeBillingService(createFakeClock());
  return {
    billingService,
    setPurchaseOutcome: purchaseOutcome => billingService.setState({ purchaseOutcome }),
    approvePurchase: billingService.startSubscription,
    lapseSubscription: billingService.lapseSubscription,
  };
});
