import { applyStoreEntitlement, isUnconfirmed } from '@lapwing/shared/subscription/entitlement.js';
import { createTestServices } from '@lapwing/test/support/createTestServices.js';
import { expect, it, vi } from 'vitest';
import { createEntitlementStore } from './createEntitlementStore.js';

const FUTURE_EXPIRY = '2030-01-01T00:00:00.000Z';
const PAST_EXPIRY = '2025-01-01T00:00:00.000Z';

async function createStore(adapterOverrides) {
  const { database, clock } = await createTestServices(adapterOverrides);
  const events = { emitChange: vi.fn() };
  return { events, store: createEntitlementStore({ database, clock, events }) };
}

it.each([
  [null, 'none', null],
  [PAST_EXPIRY, 'lapsed', PAST_EXPIRY],
  [FUTURE_EXPIRY, 'lapsed', FUTURE_EXPIRY],
])('a former subscription until %s gives the status %s', async (expiry, status, expiresAt) => {
  const { store } = await createStore({ billingService: undefined });
  await store.recordFormerSubscription(expiry);
  expect(await store.getEntitlement()).toMatchObject({ status, expiresAt, pro: false });
});

it('a former subscription leaves an active one alone, and announces no change', async () => {
  const { store, events } = await createStore();
  await store.recordFormerSubscription(PAST_EXPIRY);
  expect((await store.getEntitlement()).status).toBe('active');
  expect(events.emitChange).not.toHaveBeenCalled();
});

it('a restored subscription is unconfirmed, not ended, until it expires', async () => {
  const { store } = await createStore({ billingService: undefined });
  await store.recordFormerSubscription(FUTURE_EXPIRY);
  const applyAnswer = time =>
    store.updateCachedEntitlement(cached =>
      applyStoreEntitlement(cached, { pro: false }, Date.parse(time)),
    );
  await applyAnswer('2026-10-06');
  expect(await store.getEntitlement()).toMatchObject({ pro: false, isUnconfirmed: true });
  expect(isUnconfirmed(await store.readCachedEntitlement(), Date.parse('2030-01-02'))).toBe(false);
});
