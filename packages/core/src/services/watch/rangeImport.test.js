import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { createFakeClock } from '@lapwing/test/fakes/createFakeClock.js';
import { createFakePlaceLookup } from '@lapwing/test/fakes/createFakePlaceLookup.js';
import { buildWorkout } from '@lapwing/test/support/health/buildWorkout.js';
import { createHealthTestServices } from '@lapwing/test/support/health/createHealthTestServices.js';
import { expect, test, vi } from 'vitest';

const TODAY = { fromDate: '2026-10-06', toDate: '2026-10-06' };
const history = Array.from({ length: 10 }, (_, index) =>
  buildWorkout({ startTime: Date.UTC(2016 + index, 5, 1), durationS: 60, distanceM: 180 }),
);

async function createSubject(workouts, adapterOverrides) {
  const subject = await createHealthTestServices({ isConnected: false, ...adapterOverrides });
  subject.device.saveWorkouts(workouts);
  return subject;
}

/** Runs `interrupt` once the fourth workout has been read. Returns the spy on `readWorkout`. */
function interruptImport({ healthStore }, interrupt) {
  const { readWorkout } = healthStore;
  const spy = vi.spyOn(healthStore, 'readWorkout');
  return spy.mockImplementation(header =>
    readWorkout(header).finally(() => void (spy.mock.calls.length === 4 && interrupt())),
  );
}

test('a route that arrives after its workout completes it and keeps the edits', async () => {
  const walk = buildWorkout({ sport: 'walk', durationS: 2799, distanceM: 4000 });
  const subject = await createSubject([{ ...walk, route: [] }], {
    placeLookup: createFakePlaceLookup(),
  });
  const { activities, equipment, tasks } = subject.services;
  const shoes = await equipment.createEquipment({ name: 'Walkers', type: 'shoe' });
  await subject.health.importRange(TODAY);
  await subject.health.setAutomaticImport(false);
  const [{ id }] = await subject.listActivities();
  await activities.updateActivity(id, { title: 'Harbour loop', equipmentIds: [shoes.id] });

  subject.device.amendWorkout(walk.id, { route: walk.route });
  expect(await subject.health.importRange(TODAY)).toMatchObject({
    skippedCount: 1,
    workouts: [{ isCompleted: true }],
  });
  await tasks.waitForJobs();
  expect(await subject.listActivities()).toMatchObject([
    { id, title: 'Harbour loop', pointCount: 2800, lat: 51.45, place: 'Bristol, United Kingdom' },
  ]);
  expect((await equipment.getEquipment(shoes.id)).usedKm).toBe(4);
});

test('workouts that two apps saved are imported once', async () => {
  const strength = { sport: 'strength', startTime: '2026-10-06T18:00:00Z', distanceM: 0 };
  const subject = await createSubject([
    buildWorkout({ durationS: 1500, distanceM: 5000 }),
    buildWorkout({ durationS: 1500, distanceM: 5060, startTime: '2026-10-06T07:00:20Z' }),
    buildWorkout({ ...strength, id: 'first' }),
    buildWorkout({ ...strength, id: 'second' }),
  ]);
  expect(await subject.health.importRange(TODAY)).toMatchObject({
    importedCount: 2,
    skippedCount: 2,
  });
  const activities = await subject.listActivities();
  expect(activities.map(({ sport }) => sport)).toEqual(['run', 'strength']);
  expect(await subject.health.importRange(TODAY)).toMatchObject({
    importedCount: 0,
    skippedCount: 4,
  });
  expect(await subject.listActivities()).toEqual(activities);
});

test('copies that only match once both are complete become one activity', async () => {
  const copies = ['first', 'second'].map(id => buildWorkout({ id, hasRoute: false }));
  const subject = await createSubject(
    copies.map((copy, index) => ({ ...copy, totals: { distanceM: 500 + 500 * index } })),
  );
  expect((await subject.health.importRange(TODAY)).importedCount).toBe(2);
  subject.device.saveWorkouts(copies, { isDelivered: false });
  await subject.health.importRange(TODAY);
  expect(await subject.listActivities()).toMatchObject([{ distanceM: 1800 }]);
});

test('a range covers whole local dates', async () => {
  const startTimes = ['03-08T04:59', '03-08T05:00', '03-09T03:59', '03-09T04:00'];
  const subject = await createSubject(
    startTimes.map(time => buildWorkout({ id: time, startTime: `2026-${time}Z` })),
    { clock: createFakeClock({ timeZone: 'America/New_York' }) },
  );
  const { workouts } = await subject.health.importRange({
    fromDate: '2026-03-08',
    toDate: '2026-03-08',
  });
  expect(workouts.map(({ id }) => id)).toEqual(['03-09T03:59', '03-08T05:00']);
});

test('a reversed range is refused, and one in the future is empty', async () => {
  const { health } = await createSubject(history);
  await expect(health.importRange({ ...TODAY, toDate: '2026-10-05' })).rejects.toMatchObject({
    code: 'invalid_input',
  });
  expect((await health.importRange({ fromDate: '2030-01-01' })).workouts).toEqual([]);
});

test('an import that the app closes resumes at the next start, and reads nothing twice', async () => {
  const subject = await createSubject(history);
  subject.device.updateSettings({ failingIds: [history[8].id] });
  const spy = interruptImport(subject, subject.services.close);
  await subject.health.connect();
  await subject.health.setAutomaticImport(false);
  expect(await subject.health.importRange({})).toBeNull();

  await subject.restartApp();
  await expect
    .poll(subject.health.getImportResult, { timeout: 60_000 })
    .toMatchObject({ importedCount: 9, skippedCount: 0, failedCount: 1 });
  expect(spy).toHaveBeenCalledTimes(10);
});

test('an invalid workout fails alone', async () => {
  const laps = Array(10_001).fill({ startMs: history[4].startMs, endMs: history[4].endMs });
  const { health } = await createSubject(history.with(4, { ...history[4], laps }));
  const { workouts, importedCount } = await health.importRange({});
  expect(importedCount).toBe(9);
  expect(workouts[5]).toMatchObject({ status: 'failed', reason: 'invalid_activity' });
});

test('locking the phone interrupts an import without failing any workout', async () => {
  const subject = await createSubject(history);
  interruptImport(subject, () => subject.device.updateSettings({ isLocked: true }));
  await expect(subject.health.importRange({})).rejects.toMatchObject({ code: 'health_locked' });
  expect((await subject.health.getStatus()).interruptedImport).toMatchObject({ importedCount: 4 });

  subject.device.updateSettings({ isLocked: false });
  await subject.health.resumeImport();
  expect(await subject.health.getImportResult()).toMatchObject({
    importedCount: 10,
    failedCount: 0,
  });
});

test('Cancel keeps what is imported and does not resume; Undo removes it', async () => {
  const subject = await createSubject(history);
  interruptImport(subject, () => subject.services.tasks.cancelTask('healthImport'));
  expect(await subject.health.importRange({})).toMatchObject({
    importedCount: 4,
    isCancelled: true,
  });
  await subject.health.resumeImport();
  expect(await subject.listActivities()).toHaveLength(4);
  expect(await subject.health.takeAnnouncements()).toEqual([]);

  await subject.health.undoImport();
  expect(await subject.listActivities()).toEqual([]);
});

test('Undo keeps the workouts that were merged or edited since, also after a restart', async () => {
  const subject = await createSubject(history);
  const { workouts: earlierWorkouts } = await subject.health.importRange({});
  await subject.health.setAutomaticImport(false);
  subject.device.saveWorkouts([
    ...history.map(({ startMs }) =>
      buildWorkout({ id: `copy${startMs}`, startTime: startMs, durationS: 60, distanceM: 200 }),
    ),
    ...[2014, 2015].map(year => buildWorkout({ startTime: Date.UTC(year, 5, 1) })),
  ]);
  const newIds = (await subject.health.importRange({})).workouts
    .filter(({ status }) => status === 'imported')
    .map(({ activities }) => activities[0].id);
  // Either of two random ids can survive a merge, so there are several pairs.
  for (const [index, { activities }] of earlierWorkouts.entries()) {
    await subject.services.attention.mergeActivities(activities[0].id, newIds[index]);
  }
  await subject.services.activities.updateActivity(newIds.at(-1), { notes: 'Windy' });

  await subject.restartApp();
  await subject.health.undoImport();
  expect(await subject.listActivities()).toHaveLength(history.length + 1);
});

test.each([1, 2])(
  'Delete all data ends %i pending imports and leaves nothing',
  async importCount => {
    const subject = await createSubject(history);
    let deletion;
    interruptImport(subject, () => (deletion = subject.services.backup.deleteAllData()));
    await Promise.all(Array.from({ length: importCount }, () => subject.health.importRange({})));
    await deletion;

    await subject.restartApp();
    await subject.health.resumeImport();
    expect(await subject.listActivities()).toEqual([]);
    expect(await subject.health.getImportResult()).toBeNull();
    expect(await subject.health.getStatus()).toMatchObject({
      isConnected: false,
      interruptedImport: null,
    });
    expect((await subject.health.importRange({})).importedCount).toBe(history.length);
  },
);

test('daily values are whole at the edges of the range and of each read', async () => {
  const subject = await createSubject([]);
  const nights = Array.from(
    { length: 400 },
    (_, index) => Date.UTC(2024, 11, 20, 21) + index * MILLISECONDS_PER_DAY,
  );
  subject.device.addReadings(
    nights.flatMap(startMs => [
      { type: 'sleepH', startMs, endMs: startMs + 7_200_000 },
      { type: 'sleepH', startMs: startMs + 14_400_000, endMs: startMs + 32_400_000 },
    ]),
  );
  expect(
    (await subject.health.importRange({ fromDate: '2025-01-01', toDate: '2025-12-31' }))
      .sampleCount,
  ).toBe(365);
  const samples = await subject.services.healthSamples.listSamples();
  expect([samples[0].date, samples.at(-1).date]).toEqual(['2025-01-01', '2025-12-31']);
  expect(new Set(samples.map(({ value }) => value))).toEqual(new Set([7]));
});

test.each([
  ['in progress', '2026-10-06T11:55:00Z'],
  ['finished but still on the watch', '2026-10-06T11:00:00Z'],
])('a workout that is %s during the first import arrives afterwards', async (_, startTime) => {
  const subject = await createSubject([]);
  await subject.health.importRange(TODAY);
  subject.clock.advanceTime(600_000);
  await subject.deliverWorkouts(buildWorkout({ startTime }));
  expect(await subject.listOutcomes()).toEqual(['new']);
});
