import { billingContract } from '@lapwing/test/contracts/billingContract.js';
import { describeContract } from '@lapwing/test/contracts/describeContract.js';
import { createLapwingBillingDouble } from '@lapwing/test/doubles/createLapwingBillingDouble.js';
import { createFakeClock } from '@lapwing/test/fakes/createFakeClock.js';
import { createFakeKeyValueStorage } from '@lapwing/test/fakes/createFakeKeyValueStorage.js';
import { expect, it, vi } from 'vitest';
import { createBillingService } from './createBillingService.js';

function createSubject(platform) {
  const adapters = { clock: createFakeClock(), keyValueStorage: createFakeKeyValueStorage() };
  const double = createLapwingBillingDouble(platform, adapters.clock);
  return {
    ...adapters,
    ...double,
    billingService: createBillingService(double.LapwingBilling, adapters),
  };
}

describeContract('billingService on the App Store', billingContract, () => createSubject('ios'));
describeContract('billingService on Google Play', billingContract, () => createSubject('android'));

it('buys the trial offer on Play and repeats an acknowledgement that failed', async () => {
  const { billingService, LapwingBilling, store, getRequestedOfferToken } =
    createSubject('android');
  vi.spyOn(LapwingBilling, 'acknowledgePurchase').mockRejectedValueOnce(new Error('offline'));
  expect((await billingService.purchase()).pro).toBe(true);
  expect(getRequestedOfferToken()).toBe('trial');
  expect(store.purchases[0].isAcknowledged).toBe(false);
  await billingService.getEntitlement();
  expect(store.purchases[0].isAcknowledged).toBe(true);
});

it.each([
  ['android', '2026-10-13T12:00:00Z', '2027-10-13T12:00:00.000Z'],
  ['android', '2029-01-01T00:00:00Z', '2029-10-13T12:00:00.000Z'],
  ['ios', '2026-10-25T00:00:00Z', '2026-10-25T00:00:00.000Z'],
])('a purchase that %s still lists at %s expires at %s', async (platform, time, expiresAt) => {
  const { billingService, clock } = createSubject(platform);
  await billingService.purchase();
  clock.setTimeMs(Date.parse(time));
  expect(await billingService.getEntitlement()).toMatchObject({ pro: true, expiresAt });
});

it.each([
  ['ios', '2026-10-13T12:00:00.000Z'],
  ['android', null],
])('after a lapse, %s reports the expiry %s and no Pro', async (platform, expiresAt) => {
  const { billingService, lapseSubscription } = createSubject(platform);
  await billingService.purchase();
  lapseSubscription();
  expect(await billingService.getEntitlement()).toMatchObject({ pro: false, expiresAt });
});

it.each([
  ['android', true],
  ['ios', undefined],
])('after a reinstall on %s, isExpiryEstimated is %s', async (platform, expected) => {
  const { billingService, LapwingBilling, clock } = createSubject(platform);
  expect((await billingService.purchase()).isExpiryEstimated).toBeUndefined();
  const keyValueStorage = createFakeKeyValueStorage();
  const { getEntitlement } = createBillingService(LapwingBilling, { clock, keyValueStorage });
  expect((await getEntitlement()).isExpiryEstimated).toBe(expected);
});

it('ignores other products, and rejects when the store has no yearly offer', async () => {
  const { billingService, LapwingBilling, store } = createSubject('ios');
  await billingService.purchase();
  store.purchases[0].productId = 'app.lapwing.other';
  expect((await billingService.getEntitlement()).pro).toBe(false);

  const monthlyOffer = {
    offerToken: '',
    phases: [{ formattedPrice: '£3', priceMicros: 3e6, period: 'P1M' }],
  };
  vi.spyOn(LapwingBilling, 'getOffers').mockResolvedValue([monthlyOffer]);
  await expect(billingService.getOffer()).rejects.toThrow('no yearly offer');
});

it('remembers an unanswered App Store request across a restart, for one day', async () => {
  const { billingService, LapwingBilling, setPurchaseOutcome, ...adapters } = createSubject('ios');
  setPurchaseOutcome('pending');
  await billingService.purchase();
  const { getEntitlement } = createBillingService(LapwingBilling, adapters);
  expect((await getEntitlement()).isPending).toBe(true);
  adapters.clock.setTimeMs(Date.parse('2026-10-07T12:00:00Z'));
  expect((await getEntitlement()).isPending).toBe(false);
});
