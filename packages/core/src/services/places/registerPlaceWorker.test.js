import { createFakeNetworkMonitor } from '@lapwing/test/fakes/createFakeNetworkMonitor.js';
import { createFakePlaceLookup } from '@lapwing/test/fakes/createFakePlaceLookup.js';
import { buildDraft, buildTrackDraft, saveActivity } from '@lapwing/test/support/buildDraft.js';
import { createTestServices } from '@lapwing/test/support/createTestServices.js';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

const BRISTOL = 'Bristol, United Kingdom';
const OFFLINE = { isConnected: false, isWifi: false };
const CELLULAR = { isConnected: true, isWifi: false };

const buildRun = (dayIndex = 0, fields) =>
  buildTrackDraft({ startTimeMs: Date.UTC(2026, 0, 1 + dayIndex), intervalS: 100, ...fields });

const createSubject = overrides =>
  createTestServices({ placeLookup: createFakePlaceLookup(), ...overrides });

async function readSettledPlace(services, { id }) {
  await services.tasks.waitForJobs();
  return (await services.activities.getActivity(id)).place;
}

async function saveDuringOpenRequest({ services, placeLookup }) {
  const request = {};
  placeLookup.setPlace(
    new Promise((resolve, reject) => Object.assign(request, { resolve, reject })),
  );
  const activity = await saveActivity(services, buildRun());
  await vi.waitUntil(() => placeLookup.requests.length > 0, { timeout: 60_000 });
  return { activity, request };
}

describe('place lookup', () => {
  it('sends one rounded position for each distinct start, and no version changes', async () => {
    const { services, placeLookup } = await createSubject();
    const drafts = Array.from({ length: 70 }, (_, index) =>
      buildRun(index, { lat: 51.4512 + (index % 2) / 10 + index / 1e5, lon: -0.001 }),
    );
    const outcomes = await services.activities.saveDrafts([...drafts, buildDraft()]);
    const { activity } = outcomes[69];
    expect(await readSettledPlace(services, activity)).toBe(BRISTOL);
    expect((await services.activities.getActivity(activity.id)).updatedAt).toBe(activity.updatedAt);
    expect(placeLookup.requests.sort((a, b) => a.lat - b.lat)).toEqual([
      { lat: 51.45, lon: 0 },
      { lat: 51.55, lon: 0 },
    ]);
  });

  it('does not ask again where there is no place, even after an edit and a restart', async () => {
    const { services, placeLookup, restartServices } = await createSubject();
    placeLookup.setPlace(null);
    const activity = await saveActivity(services, buildRun());
    await services.tasks.waitForJobs();
    await services.activities.updateActivity(activity.id, { title: 'Crossing' });
    expect(await readSettledPlace(await restartServices(), activity)).toBeNull();
    expect(placeLookup.requests).toHaveLength(1);
  });

  it('retries a failure at the next start', async () => {
    const { services, placeLookup, restartServices } = await createSubject();
    placeLookup.setUnavailable();
    const activity = await saveActivity(services, buildRun());
    expect(await readSettledPlace(services, activity)).toBeNull();
    placeLookup.setPlace(BRISTOL);
    expect(await readSettledPlace(await restartServices(), activity)).toBe(BRISTOL);
  });

  it('waits for the network to return', async () => {
    const networkMonitor = createFakeNetworkMonitor(OFFLINE);
    const { services } = await createSubject({ networkMonitor });
    const activity = await saveActivity(services, buildRun());
    expect(await readSettledPlace(services, activity)).toBeNull();
    networkMonitor.setStatus(CELLULAR);
    expect(await readSettledPlace(services, activity)).toBe(BRISTOL);
  });

  it('needs no network with an adapter that works offline', async () => {
    const { services } = await createSubject({
      networkMonitor: createFakeNetworkMonitor(OFFLINE),
      placeLookup: { ...createFakePlaceLookup(), worksOffline: true },
    });
    const activity = await saveActivity(services, buildRun());
    expect(await readSettledPlace(services, activity)).toBe(BRISTOL);
  });

  it('retries a request during which the network changed', async () => {
    const subject = await createSubject();
    const { activity, request } = await saveDuringOpenRequest(subject);
    subject.networkMonitor.setStatus(CELLULAR);
    subject.placeLookup.setPlace(BRISTOL);
    request.reject({ code: 'place_unavailable' });
    expect(await readSettledPlace(subject.services, activity)).toBe(BRISTOL);
  });

  it('sends nothing before Retry-After has passed', async () => {
    const { services, placeLookup, networkMonitor } = await createSubject();
    placeLookup.setUnavailable({ retryAfterS: 120 });
    const setTimeoutSpy = vi.spyOn(globalThis, 'setTimeout');
    onTestFinished(() => setTimeoutSpy.mockRestore());
    const activity = await saveActivity(services, buildRun());
    await services.tasks.waitForJobs();
    placeLookup.setPlace(BRISTOL);
    networkMonitor.setStatus(CELLULAR);
    expect(await readSettledPlace(services, activity)).toBeNull();
    const [handleTimeout] = setTimeoutSpy.mock.calls.find(([, delayMs]) => delayMs === 120_000);
    handleTimeout();
    expect(await readSettledPlace(services, activity)).toBe(BRISTOL);
  });

  it('observes Retry-After across a restart', async () => {
    const { services, placeLookup, clock, restartServices } = await createSubject();
    placeLookup.setUnavailable({ retryAfterS: 3600 });
    const activity = await saveActivity(services, buildRun());
    await services.tasks.waitForJobs();
    placeLookup.setPlace(BRISTOL);
    expect(await readSettledPlace(await restartServices(), activity)).toBeNull();
    clock.advanceTime(3_600_000);
    expect(await readSettledPlace(await restartServices(), activity)).toBe(BRISTOL);
    expect(placeLookup.requests).toHaveLength(2);
  });

  it('keeps a place that the user types during the request', async () => {
    const subject = await createSubject();
    const { activity, request } = await saveDuringOpenRequest(subject);
    await subject.services.activities.updateActivity(activity.id, { place: 'The Downs' });
    request.resolve(BRISTOL);
    expect(await readSettledPlace(subject.services, activity)).toBe('The Downs');
  });

  it('deletes the position of a purged activity', async () => {
    const { services, database } = await createSubject();
    const activity = await saveActivity(services, buildRun());
    expect(await readSettledPlace(services, activity)).toBe(BRISTOL);
    await services.activities.deleteActivities([activity.id]);
    await services.recentlyDeleted.purgeAllActivities();
    expect(await database.queryRows('SELECT * FROM place_answers', [])).toEqual([]);
  });
});
