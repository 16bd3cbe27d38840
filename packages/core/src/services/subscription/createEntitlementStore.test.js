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
  [FUTURE_EXPIRY, 'lapsed', '2026-10-06T12:00:00.000Z'],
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
