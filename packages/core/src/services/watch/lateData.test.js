import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { buildDraft, buildTrackDraft, saveActivity } from '@lapwing/test/support/buildDraft.js';
import {
  buildAmounts,
  buildSamples,
  buildWorkout,
} from '@lapwing/test/support/health/buildWorkout.js';
import { createHealthTestServices } from '@lapwing/test/support/health/createHealthTestServices.js';
import { describe, expect, it } from 'vitest';

const run = buildWorkout();

describe('late and repeated data', () => {
  it('adds a route and heart rate even if the app is next opened weeks later', async () => {
    const subject = await createHealthTestServices();
    await subject.deliverWorkouts({ ...run, route: [], samples: {} });
    const [{ id }] = await subject.health.takeAnnouncements();
    await subject.services.activities.updateActivity(id, { sport: 'hike', notes: 'Windy' });
    subject.clock.advanceTime(20 * MILLISECONDS_PER_DAY);
    await subject.amendWorkout(run);
    expect(await subject.listActivities()).toMatchObject([
      { id, sport: 'hike', notes: 'Windy', lat: 51.45, avgHr: 150 },
    ]);
    expect(await subject.health.takeAnnouncements()).toEqual([]);
  });

  it.each([0.5, 0.97])('completes samples of which %d had arrived', async fraction => {
    const subject = await createHealthTestServices();
    const samples = {
      hr: buildSamples(run, 5, t => (t < 590 ? 140 : 160)),
      distanceM: buildAmounts(run, 10, 30),
    };
    const treadmillRun = { ...run, isIndoor: true, route: [], totals: {}, samples };
    const takeStart = items => items.slice(0, items.length * fraction);
    await subject.deliverWorkouts({
      ...treadmillRun,
      samples: { hr: takeStart(samples.hr), distanceM: takeStart(samples.distanceM) },
    });
    await subject.amendWorkout(treadmillRun);
    expect(await subject.listActivities()).toMatchObject([{ distanceM: 1800, maxHr: 160 }]);
  });

  it('imports without a withheld route, adds it on consent, and keeps it afterwards', async () => {
    const subject = await createHealthTestServices();
    const { health, device } = subject;
    await subject.deliverWorkouts({ ...run, needsRouteConsent: true, samples: {} });
    const [{ id }] = await subject.listActivities();
    device.updateSettings({ isRouteAllowed: false });
    expect(await health.importRoute(run.id)).toBe(false);
    expect(await health.findWithheldRoute(id)).toBe(run.id);

    device.updateSettings({ isRouteAllowed: true });
    expect(await health.importRoute(run.id)).toBe(true);
    await subject.amendWorkout({ id: run.id, samples: run.samples });
    expect(await health.listRecentWorkouts()).toMatchObject([
      { needsRouteConsent: false, activity: { pointCount: 601, avgHr: 150 } },
    ]);
    expect(await health.findWithheldRoute(id)).toBeNull();
  });

  it('keeps a deleted activity deleted until its dates are imported', async () => {
    const subject = await createHealthTestServices();
    await subject.deliverWorkouts({ ...run, route: [] });
    await subject.services.activities.deleteActivities([(await subject.listActivities())[0].id]);
    await subject.restartApp();
    subject.device.expireCursors();
    await subject.deliverWorkouts(run, { ...run, id: 'copy' });
    expect(await subject.listOutcomes()).toEqual(['deleted', 'deleted']);
    await subject.health.importRange({ fromDate: '2026-10-06' });
    expect(await subject.listActivities()).toMatchObject([{ pointCount: 601 }]);
  });

  it('keeps an activity whose workout is deleted from the health store', async () => {
    const subject = await createHealthTestServices();
    await subject.deliverWorkouts(run);
    subject.device.deleteWorkout(run.id);
    await subject.health.checkNow();
    expect(await subject.listOutcomes()).toEqual(['new']);
  });
});

describe('phone and watch together', () => {
  const recording = buildTrackDraft({
    source: 'recorded',
    sourceId: 'recording:1',
    startTimeMs: run.startMs,
    recordingReport: {},
    lon: -2.601,
  });
  const sparseRun = { ...run, route: run.route.filter((_, index) => index % 20 === 0) };

  async function createSubject() {
    const subject = await createHealthTestServices();
    const { equipment } = subject.services;
    const defaultShoes = await equipment.createEquipment({
      name: 'Daily',
      type: 'shoe',
      defaultFor: ['run:outdoor'],
    });
    const chosenShoes = await equipment.createEquipment({ name: 'Racing', type: 'shoe' });
    return Object.assign(subject, {
      recordOnPhone: () =>
        saveActivity(subject.services, { ...recording, equipmentIds: [chosenShoes.id] }),
      async expectOneMergedActivity() {
        const activities = await subject.listActivities();
        expect(activities).toMatchObject([{ lon: -2.601, pointCount: 601, avgHr: 150 }]);
        expect(activities[0].trainingLoad).toBeCloseTo(16.7, 0);
        expect((await equipment.getEquipment(chosenShoes.id)).usedKm).toBeCloseTo(1.8, 0);
        expect((await equipment.getEquipment(defaultShoes.id)).usedKm).toBe(0);
        expect(await subject.listOutcomes()).toEqual(['merged']);
      },
    });
  }

  const STEPS = {
    phone: subject => subject.recordOnPhone(),
    watch: subject => subject.deliverWorkouts(sparseRun),
    watchWithoutDistance: subject => subject.deliverWorkouts({ ...run, route: [], totals: {} }),
  };

  it.each([
    'phone watch',
    'watch phone',
    'phone watchWithoutDistance watch',
    'watchWithoutDistance phone watch',
  ])('keeps the better track and the heart rate for the order: %s', async order => {
    const subject = await createSubject();
    for (const stepName of order.split(' ')) await STEPS[stepName](subject);
    await subject.expectOneMergedActivity();
  });

  it('merges a pair that differs by 4%', async () => {
    const subject = await createSubject();
    const { attention } = subject.services;
    await subject.recordOnPhone();
    await subject.deliverWorkouts({ ...sparseRun, totals: { distanceM: 1872 } });
    expect(await attention.listItems()).toMatchObject({ items: [] });
    await subject.health.importRange({ fromDate: '2026-10-06' });
    await subject.expectOneMergedActivity();
  });

  it('gives a recording the heart rate that the watch measured meanwhile', async () => {
    const subject = await createHealthTestServices();
    subject.device.addHeartRate(run.samples.hr);
    await saveActivity(subject.services, recording);
    await subject.services.tasks.waitForJobs();
    const activities = await subject.listActivities();
    expect(activities).toMatchObject([{ pointCount: 601, avgHr: 150 }]);
    await subject.health.checkNow();
    expect(await subject.listActivities()).toEqual(activities);
  });

  it("fills a time-only recording as samples arrive, and leaves a strap's values alone", async () => {
    const subject = await createHealthTestServices();
    const strapRun = { startTime: '2026-10-06T09:00:00Z' };
    await subject.services.activities.saveDrafts([
      buildDraft({
        source: 'recorded',
        sport: 'strength',
        startTimeMs: run.startMs,
        durationS: 600,
        distanceM: 0,
      }),
      buildTrackDraft({ ...strapRun, source: 'recorded', getPoint: () => ({ hr: 171 }) }),
    ]);
    subject.device.addHeartRate([
      ...buildSamples(run, 120, () => 150),
      ...buildWorkout(strapRun).samples.hr,
    ]);
    await subject.reopenApp();
    subject.device.addHeartRate(run.samples.hr);
    await subject.reopenApp();
    const activities = await subject.listActivities();
    expect(activities).toMatchObject([{ durationS: 600, avgHr: 150 }, { avgHr: 171 }]);
    expect(activities[0].trainingLoad).toBeCloseTo(16.7, 0);
  });
});
