import { configureStore } from '@reduxjs/toolkit';
import { expect, test, vi } from 'vitest';
import { api } from './api.js';
import { connectServiceEvents } from './connectServiceEvents.js';

const QUERY_DURATION_MS = 10;

const { getRevision } = api.injectEndpoints({
  endpoints: build => ({
    getRevision: build.query({ query: () => ['log.getRevision'], providesTags: ['activities'] }),
  }),
}).endpoints;

/** Subscribes to a query that reads its value when it starts and resolves later. */
function subscribeToRevision() {
  vi.useFakeTimers();
  let revision = 0;
  const readRevision = vi.fn(
    () => new Promise(resolve => setTimeout(resolve, QUERY_DURATION_MS, revision)),
  );
  const services = { subscribe: vi.fn(), log: { getRevision: readRevision } };
  const store = configureStore({
    reducer: { api: api.reducer },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ thunk: { extraArgument: { services } } }).concat(api.middleware),
  });
  connectServiceEvents(store, services);
  const [emitEvent] = services.subscribe.mock.lastCall;
  store.dispatch(getRevision.initiate());
  return {
    readRevision,
    getCachedRevision: () => getRevision.select()(store.getState()).data,
    commitChange(topic = 'activities', activityCount = 1) {
      revision++;
      emitEvent({ type: 'change', topics: [topic], activityIds: Array(activityCount).fill('id') });
    },
  };
}

test.each([
  ['after a query has finished', 100, 'activities', 1],
  ['while a query is running', QUERY_DURATION_MS / 2, 'activities', 1],
  ['to another topic', 100, 'equipment', 0],
])('handles a change %s', async (_, delayMs, topic, expectedRevision) => {
  const { commitChange, getCachedRevision } = subscribeToRevision();
  await vi.advanceTimersByTimeAsync(delayMs);

  commitChange(topic);
  await vi.advanceTimersByTimeAsync(3 * QUERY_DURATION_MS);

  expect(getCachedRevision()).toBe(expectedRevision);
});

test.each([
  ['rapid changes', 500, 20, 1],
  ['bulk transactions', 50, 200, 100],
])(
  'a long series of %s causes few refetches and ends on the latest value',
  async (_, changeCount, intervalMs, activityCount) => {
    const { commitChange, getCachedRevision, readRevision } = subscribeToRevision();
    for (let index = 0; index < changeCount; index++) {
      await vi.advanceTimersByTimeAsync(intervalMs);
      commitChange('activities', activityCount);
    }
    await vi.advanceTimersByTimeAsync(2000);

    expect(getCachedRevision()).toBe(changeCount);
    expect(readRevision.mock.calls.length).toBeLessThan(15);
  },
);
