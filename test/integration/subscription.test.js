import { createFakeBillingService } from '@lapwing/dev/features/subscription/createFakeBillingService.js';
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { createFakeClock } from '../fakes/createFakeClock.js';
import { createEquipmentFixture } from '../support/createEquipmentFixture.js';
import { setTimeout } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';

const READ_METHOD_PATTERN = /^(list|get|preview|count|check|take|request)/;

async function createStoreFixture(storeState) {
  const clock = createFakeClock();
  const billingService = createFakeBillingService(clock, storeState);
  const fixture = await createEquipmentFixture({ clock, billingService });
  const { billing, subscription } = fixture.services;
  return {
    ...fixture,
    billing,
    readStatus: async () => (await subscription.getEntitlement()).status,
  };
}

it('gives a first-time subscriber the trial, once', async () => {
  const { billing, billingService, addItem } = await createStoreFixture();
  await expect(addItem('shoe')).rejects.toMatchObject({ code: 'pro_required' });
  expect((await billing.getOffer()).trialEligible).toBe(true);
  expect(await billing.purchase()).toMatchObject({
    status: 'active',
    trial: true,
    expiresAt: '2026-10-13T12:00:00.000Z',
  });

  billingService.lapseSubscription();
  expect((await billing.getOffer()).trialEligible).toBe(false);
  expect(await billing.purchase()).toMatchObject({
    trial: false,
    expiresAt: '2027-10-06T12:00:00.000Z',
  });
});

it('treats a cancelled or pending purchase as no error, and unlocks on approval', async () => {
  const { billing, billingService, readStatus } = await createStoreFixture({
    purchaseOutcome: 'cancel',
  });
  expect(await billing.purchase()).toMatchObject({ status: 'none', isPending: false });
  billingService.setState({ purchaseOutcome: 'pending' });
  expect(await billing.purchase()).toMatchObject({ status: 'none', isPending: true });
  billingService.startSubscription();
  await expect.poll(readStatus).toBe('active');
});

it.each(['getOffer', 'purchase', 'restore'])(
  '%s reports an unreachable store',
  async methodName => {
    const { billing, readStatus } = await createStoreFixture({ isReachable: false });
    await expect(billing[methodName]()).rejects.toMatchObject({ code: 'billing_unavailable' });
    expect(await readStatus()).toBe('none');
  },
);

it('holds the cached entitlement until expiresAt plus three days, across a restart', async () => {
  const { billing, billingService, clock, restartServices } = await createStoreFixture();
  await billing.purchase();
  billingService.setState({ isReachable: false });
  clock.advanceTime(10 * MILLISECONDS_PER_DAY);
  const { subscription } = await restartServices();
  expect(await subscription.getEntitlement()).toMatchObject({ status: 'active', pro: true });
  clock.advanceTime(1);
  expect(await subscription.getEntitlement()).toMatchObject({ status: 'lapsed', pro: false });
});

it('lapses without a grace period when the store confirms the end', async () => {
  const { appStateMonitor, billing, clock, readStatus } = await createStoreFixture();
  await billing.purchase();
  appStateMonitor.setForeground(false);
  clock.advanceTime(8 * MILLISECONDS_PER_DAY);
  appStateMonitor.setForeground(true);
  await expect.poll(readStatus).toBe('lapsed');
});

it('does not let a slow answer from before a purchase revoke it', async () => {
  const { appStateMonitor, billing, billingService, readStatus } = await createStoreFixture();
  const staleEntitlement = await billingService.getEntitlement();
  const purchased = new Promise(resolve => billingService.subscribe(resolve));
  const slowAnswer = purchased.then(() => setTimeout(0, staleEntitlement));
  vi.spyOn(billingService, 'getEntitlement').mockReturnValueOnce(slowAnswer);
  appStateMonitor.setForeground(false);
  appStateMonitor.setForeground(true);
  await Promise.all([billing.purchase(), slowAnswer]);
  expect(await readStatus()).toBe('active');
});

it('after a lapse refuses every edit of equipment, but reads, links defaults and warns', async () => {
  const fixture = await createStoreFixture();
  const { activities, billing, equipment } = fixture;
  await billing.purchase();
  const shoeId = await fixture.addItem('shoe', { limitKm: 10, defaultFor: ['run:outdoor'] });
  fixture.billingService.lapseSubscription();
  await billing.restore();

  const runId = await fixture.addRun('06-01', 10);
  expect(await fixture.readUsedKm(shoeId)).toEqual([10]);
  expect(await fixture.takeNoticeKinds()).toEqual(['replace']);
  const edited = await activities.updateActivity(runId, {
    title: 'Edited',
    equipmentIds: [shoeId],
  });
  expect(edited.title).toBe('Edited');

  const expectedError = { code: 'pro_lapsed' };
  await expect(activities.updateActivity(runId, { equipmentIds: [] })).rejects.toMatchObject(
    expectedError,
  );
  for (const methodName of Object.keys(equipment).filter(name => !READ_METHOD_PATTERN.test(name))) {
    await expect(equipment[methodName](shoeId, {}), methodName).rejects.toMatchObject(
      expectedError,
    );
  }
});

it('offers no way to Pro on a host without a store', async () => {
  const { services } = await createEquipmentFixture({ billingService: undefined });
  expect(services.billing).toBeUndefined();
  expect(Object.keys(services.subscription)).toEqual(['getEntitlement']);
  expect((await services.subscription.getEntitlement()).status).toBe('none');
});
