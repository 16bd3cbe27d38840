import { summarizeActivity } from '@lapwing/shared/activity/summarizeActivity.js';
import { SPORTS } from '@lapwing/shared/constants/sports.js';
import { aggregateDailySamples } from '@lapwing/shared/health/dailySamples.js';
import { buildWorkoutDrafts } from '@lapwing/shared/health/workoutDrafts.js';
import { validateDraft } from '@lapwing/shared/schemas/activityDraft.js';
import {
  buildAmounts,
  buildInterval,
  buildSamples,
  buildWorkout,
} from '../support/health/buildWorkout.js';

const HOUR_MS = 3_600_000;
const MONTH = { startMs: Date.UTC(2026, 9, 1), endMs: Date.UTC(2026, 10, 1) };

const buildHourlyWorkouts = (count, getFields) =>
  Array.from({ length: count }, (_, index) =>
    buildWorkout({
      startTime: MONTH.startMs + index * HOUR_MS,
      durationS: 20,
      distanceM: 60,
      ...getFields?.(index),
    }),
  );
const listIds = workouts => workouts.map(({ id }) => id);

async function connect({ healthStore, device }, workouts = []) {
  device.saveWorkouts(workouts);
  await healthStore.requestAccess();
}

async function readSummary({ healthStore }, header) {
  const [draft] = buildWorkoutDrafts(await healthStore.readWorkout(header)).map(validateDraft);
  return { draft, ...summarizeActivity(draft, () => 0) };
}

/** Reads every page. The cursor passes through JSON, as it does when it is stored. */
async function readAllChanges({ healthStore }, cursor) {
  const changes = { workouts: [], readings: [], cursor };
  for (let hasMore = true; hasMore;) {
    const page = await healthStore.readChanges(JSON.parse(JSON.stringify(changes.cursor)));
    changes.workouts.push(...page.workouts);
    changes.readings.push(...page.readings);
    ({ cursor: changes.cursor, hasMore } = page);
  }
  return changes;
}

/** The subject is `{healthStore, device}`, where `device` is the fake health device behind it. */
export const healthStoreContract = {
  async 'is readable only after access is requested'({ healthStore }, expect) {
    expect((await healthStore.getAccess()).status).toMatch(/^(notRequested|denied)$/);
    expect(await healthStore.requestAccess()).toEqual({
      status: expect.stringMatching(/^(granted|undisclosed)$/),
      missingTypes: [],
      earliestMs: null,
    });
  },

  async 'reports a missing store without prompting'({ healthStore, device }, expect) {
    device.updateSettings({ isInstalled: false });
    expect((await healthStore.requestAccess()).status).toMatch(/^(notInstalled|unavailable)$/);
    expect(device.getSettings().wasAsked).toBe(false);
  },

  async 'never reports a refusal as granted'({ healthStore, device }, expect) {
    device.updateSettings({ isAllowed: false });
    expect((await healthStore.requestAccess()).status).toMatch(/^(denied|undisclosed)$/);
  },

  async 'answers with nothing when the store is empty'(subject, expect) {
    await connect(subject);
    const { healthStore } = subject;
    expect(await healthStore.listWorkouts(MONTH)).toEqual([]);
    expect(await healthStore.readWorkout(buildWorkout())).toBeNull();
    expect(await healthStore.readHeartRate(MONTH)).toEqual([]);
    expect(await healthStore.readDailyReadings(MONTH)).toEqual([]);
  },

  async 'lists the workouts that start in a range, across pages, with their sports'(
    subject,
    expect,
  ) {
    const workouts = buildHourlyWorkouts(60, index => ({ sport: SPORTS[index % SPORTS.length] }));
    await connect(subject, workouts);
    const range = { startMs: workouts[2].startMs, endMs: workouts[55].startMs };
    expect(await subject.healthStore.listWorkouts(range)).toEqual(
      workouts.slice(2, 55).map(({ id, sport, startMs, endMs }) => ({ id, sport, startMs, endMs })),
    );
  },

  async 'reads a ride with its route, sensors, pause, laps and totals'(subject, expect) {
    const ride = buildWorkout({ sport: 'ride', distanceM: 5000, utcOffsetS: 7200 });
    ride.totals = { distanceM: 4990, ascentM: 35, calories: 140 };
    ride.pauses = [buildInterval(ride, 100, 160)];
    ride.laps = [buildInterval(ride, 0, 400), buildInterval(ride, 400, 600)];
    ride.samples.powerW = buildSamples(ride, 1, () => 210);
    ride.samples.cadence = buildSamples(ride, 2, () => 88);
    ride.route[0].eleM = null;
    await connect(subject, [ride]);

    const { measurement, track } = await readSummary(subject, ride);
    expect(measurement).toMatchObject({
      sport: 'ride',
      startTimeMs: ride.startMs,
      utcOffsetS: 7200,
      deviceName: 'Watch',
      pointCount: 542,
      pauses: [{ startS: 100, endS: 160 }],
      totals: {
        ...ride.totals,
        elapsedS: 600,
        durationS: 540,
        avgHr: 150,
        avgPowerW: 210,
        avgCadence: 88,
      },
      route: { firstFix: { lat: 51.45, lon: -2.6 } },
    });
    expect(track.laps).toMatchObject([{ durationS: 340 }, { startS: 400, durationS: 200 }]);
    expect([...track.series.eleM.slice(0, 2)]).toEqual([NaN, 20]);
  },

  async 'reads distance and cadence of a treadmill run'(subject, expect) {
    const run = buildWorkout({ isIndoor: true, hasRoute: false });
    run.samples.distanceM = buildAmounts(run, 10, 30);
    run.samples.stepCount = buildAmounts(run, 5, 14);
    run.samples.cadence = buildSamples(run, 5, () => 84);
    await connect(subject, [run]);

    const { draft, measurement, track } = await readSummary(subject, run);
    expect(draft).toMatchObject({ sport: 'run', isIndoor: true });
    expect(measurement).toMatchObject({
      route: null,
      totals: { distanceM: 1800, movingTimeS: 600, avgCadence: 84 },
    });
    expect(track.series.distM[track.series.t.indexOf(300)]).toBe(900);
  },

  async 'reads a workout without the type that the user withheld'(subject, expect) {
    const workout = buildWorkout();
    subject.device.updateSettings({ deniedTypes: ['hr', 'weight'] });
    await connect(subject, [workout]);
    const { measurement } = await readSummary(subject, workout);
    expect(measurement.totals).toMatchObject({ distanceM: 1800, avgHr: null });
    expect(await subject.healthStore.readDailyReadings(MONTH)).toEqual([]);
    const cursor = await subject.healthStore.createCursor(MONTH.startMs);
    expect((await readAllChanges(subject, cursor)).workouts).toEqual([]);
  },

  async 'rejects an unreadable workout with health_read_failed'(subject, expect) {
    const workout = buildWorkout();
    await connect(subject, [workout]);
    subject.device.updateSettings({ failingIds: [workout.id] });
    await expect(subject.healthStore.readWorkout(workout)).rejects.toMatchObject({
      code: 'health_read_failed',
    });
  },

  async 'reads heart rate outside workouts'(subject, expect) {
    subject.device.addHeartRate(buildSamples(buildInterval(MONTH, 0, 600), 60, t => 100 + t / 60));
    await connect(subject);
    const samples = await subject.healthStore.readHeartRate(buildInterval(MONTH, 100, 250));
    expect(samples.map(({ value }) => value)).toEqual([102, 103, 104]);
  },

  async 'reads daily values in their units, and only time asleep as sleep'(subject, expect) {
    const values = { hrv: 62, restHr: 48, weight: 70.4 };
    subject.device.addReadings([
      ...Object.entries(values).map(([type, value], index) =>
        buildInterval(MONTH, index, index, { type, value }),
      ),
      buildInterval(MONTH, 1800, 27_000, { type: 'sleepH' }),
    ]);
    await connect(subject);
    const readings = await subject.healthStore.readDailyReadings(MONTH);
    expect(aggregateDailySamples(readings, () => 0)).toEqual(
      Object.entries({ ...values, sleepH: 7 }).map(([type, value]) => ({
        date: '2026-10-01',
        type,
        value,
      })),
    );
  },

  async 'reports each change after a cursor, and repeats them for the same cursor'(
    subject,
    expect,
  ) {
    const workouts = buildHourlyWorkouts(90);
    await connect(subject, workouts.slice(0, 30));
    const cursor = await subject.healthStore.createCursor(MONTH.startMs);
    const reading = buildInterval(MONTH, 60, 60, { type: 'weight', value: 70 });
    subject.device.saveWorkouts(workouts.slice(30));
    subject.device.addReadings([reading]);

    const changes = await readAllChanges(subject, cursor);
    expect(listIds(changes.workouts)).toEqual(listIds(workouts.slice(30)));
    expect(changes.readings).toMatchObject([{ startMs: reading.startMs, endMs: reading.endMs }]);
    expect(await readAllChanges(subject, cursor)).toEqual(changes);
    expect(await readAllChanges(subject, changes.cursor)).toMatchObject({
      workouts: [],
      readings: [],
    });
  },

  async 'reports a deleted reading by the id that it was read with'(subject, expect) {
    subject.device.addReadings([
      buildInterval(MONTH, 60, 60, { id: 'scale', type: 'weight', value: 70 }),
      buildInterval(MONTH, 1800, 27_000, { id: 'night', type: 'sleepH' }),
    ]);
    await connect(subject);
    const cursor = await subject.healthStore.createCursor(MONTH.startMs);
    listIds(await subject.healthStore.readDailyReadings(MONTH)).forEach(
      subject.device.deleteReading,
    );
    expect((await subject.healthStore.readChanges(cursor)).deletedIds).toEqual(['scale', 'night']);
  },

  async 'loses no change that arrives while access is revoked'(subject, expect) {
    await connect(subject);
    let cursor = await subject.healthStore.createCursor(MONTH.startMs);
    subject.device.updateSettings({ isAllowed: false });
    subject.device.saveWorkouts([buildWorkout({ id: 'hidden' })]);
    // Depending on the store, the reply is empty, expired or a rejection.
    cursor = (await subject.healthStore.readChanges(cursor).catch(() => ({}))).cursor ?? cursor;
    subject.device.updateSettings({ isAllowed: true });
    expect(listIds((await readAllChanges(subject, cursor)).workouts)).toEqual(['hidden']);
  },

  async 'reports an expired cursor'(subject, expect) {
    await connect(subject);
    const cursor = await subject.healthStore.createCursor(MONTH.startMs);
    subject.device.saveWorkouts([buildWorkout()]);
    const changes = await readAllChanges(subject, cursor);
    subject.device.expireCursors();
    expect((await subject.healthStore.readChanges(changes.cursor)).isExpired).toBe(true);
  },
};
