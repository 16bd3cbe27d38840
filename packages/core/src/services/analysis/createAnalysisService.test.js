// The fake clock's date is Tuesday 2026-10-06.
import { buildDraft, buildTrackDraft, saveActivity } from '@lapwing/test/support/buildDraft.js';
import {
  createTestDatabase,
  createTestServices,
} from '@lapwing/test/support/createTestServices.js';
import { observeDatabase } from '@lapwing/test/support/observeDatabase.js';
import { beforeEach, describe, expect, test } from 'vitest';

let services, clock, sqlTexts;

beforeEach(async () => {
  sqlTexts = [];
  const database = observeDatabase(await createTestDatabase(), texts => sqlTexts.push(...texts));
  ({ services, clock } = await createTestServices({ database }));
});

/** Stores ten minutes at `speedMps` with constant `readings`. */
function saveTrack(startTime, { speedMps = 4, readings, ...fields } = {}) {
  const getPoint = t => ({ distM: t * speedMps, ...readings });
  const track = { distanceM: 600 * speedMps, intervalS: 5, getPoint };
  return saveActivity(services, buildTrackDraft({ startTime, utcOffsetS: 0, ...track, ...fields }));
}

/** At an effort of 10, the load equals the minutes. */
const saveLoad = (startTime, load, fields) =>
  saveActivity(
    services,
    buildDraft({ startTime, utcOffsetS: 0, durationS: load * 60, rpe: 10, ...fields }),
  );

async function findBest(sport, key, year) {
  const { bests } = await services.analysis.getOverview(year);
  return bests.find(best => best.sport === sport && best.key === key);
}

describe('getOverview', () => {
  test('gives each sport its lowest time and highest power, for all time or a local year', async () => {
    const oldRun = await saveTrack('2025-05-01T07:00Z', { speedMps: 5 });
    const newYearRun = await saveTrack('2025-12-31T23:30Z', { speedMps: 4, utcOffsetS: 3600 });
    await saveTrack('2026-03-01T07:00Z', { speedMps: 2.5 });
    const ride = { sport: 'ride', speedMps: 10, readings: { powerW: 200 } };
    const fastRide = await saveTrack('2026-09-06T07:00Z', ride);
    const hardRide = await saveTrack('2026-09-07T07:00Z', {
      ...ride,
      speedMps: 8,
      readings: { powerW: 310 },
    });
    await saveTrack('2026-09-08T07:00Z', { ...ride, speedMps: 12, subSport: 'ebike' });

    expect((await services.analysis.getOverview(2025)).years).toEqual([2026, 2025]);
    expect(await findBest('run', '1km')).toMatchObject({ activityId: oldRun.id, value: 200 });
    expect(await findBest('run', '1km', 2026)).toMatchObject({
      activityId: newYearRun.id,
      value: 250,
      localDate: '2026-01-01',
    });
    expect(await findBest('run', '5km')).toBeUndefined();
    expect(await findBest('ride', '5km')).toMatchObject({
      activityId: fastRide.id,
      value: 500,
      isNew: false,
    });
    expect(await findBest('ride', '5min')).toMatchObject({
      activityId: hardRide.id,
      value: 310,
      isNew: true,
    });
  });

  test("does not mark a year's best as new beside a faster one of another year", async () => {
    await saveTrack('2025-05-01T07:00Z', { speedMps: 5 });
    await saveTrack('2026-10-01T07:00Z', { speedMps: 4 });
    expect(await findBest('run', '1km', 2026)).toMatchObject({ value: 250, isNew: false });
    await saveTrack('2026-10-02T07:00Z', { speedMps: 5.5 });
    expect((await findBest('run', '1km', 2026)).isNew).toBe(true);
  });

  test('gives an equalled best to the earliest activity, and follows delete and undo', async () => {
    const second = await saveTrack('2026-02-01T07:00Z');
    const first = await saveTrack('2026-01-01T07:00Z');
    await saveTrack('2026-03-01T07:00Z');
    const { undoId } = await services.activities.deleteActivities([first.id]);
    expect((await findBest('run', '1km')).activityId).toBe(second.id);
    await services.undo.undoChange(undoId);
    expect((await findBest('run', '1km')).activityId).toBe(first.id);
  });

  test('moves a best with its activity’s sport and date', async () => {
    const { id } = await saveTrack('2026-02-01T07:00Z', { speedMps: 2.5 });
    await services.activities.updateActivity(id, { startTimeMs: Date.UTC(2024, 1, 1) });
    expect(await findBest('run', '1km', 2026)).toBeUndefined();
    expect(await findBest('run', '1km', 2024)).toMatchObject({ value: 400 });
    await services.activities.updateActivity(id, { sport: 'hike' });
    expect((await services.analysis.getOverview()).bests).toMatchObject([{ sport: 'hike' }]);
  });

  test('has every week from the first to the last with zone times for all time', async () => {
    for (const year of [2026, 2025]) await saveLoad(`${year}-01-05T07:00Z`, 30);
    for (const year of [2021, 2020, 2019]) {
      await saveTrack(`${year}-06-01T07:00Z`, { readings: { hr: 130 } });
    }
    const [{ startDate, values }] = (await services.analysis.getOverview()).weeklyZones;
    expect([startDate, values.length]).toEqual(['2019-05-27', 106]);
  });

  test('sums zone times over whole local weeks from Monday', async () => {
    // The default profile's zones start at 125, 138, 151, 164 and 177 bpm.
    await saveTrack('2025-12-28T07:00Z', { readings: { hr: 170 } });
    await saveTrack('2025-12-29T07:00Z', { readings: { hr: 140 } });
    await saveTrack('2026-01-02T07:00Z', { readings: { hr: 145 }, sport: 'ride' });
    await saveTrack('2026-01-05T03:00Z', { readings: { hr: 180 }, utcOffsetS: -8 * 3600 });
    await saveTrack('2026-01-12T00:00Z', { readings: { hr: 130 } });
    expect((await services.analysis.getOverview(2026)).weeklyZones).toEqual([
      {
        metric: 'hr',
        startDate: '2025-12-29',
        stepDayCount: 7,
        values: [[0, 1200, 0, 0, 600], null, [600, 0, 0, 0, 0]],
      },
    ]);
  });
});

describe('getHistory', () => {
  test('has weekly loads and daily values, with null where there are none', async () => {
    await saveLoad('2026-09-20T07:00Z', 99);
    await saveLoad('2026-09-21T07:00Z', 30, { weatherTempC: -4 });
    await saveLoad('2026-09-21T17:00Z', 40, { weatherTempC: 4 });
    await saveLoad('2026-09-22T07:00Z', 20, { weatherTempC: 24, isIndoor: true });
    await saveLoad('2026-10-06T07:00Z', 50, { weatherTempC: 11 });
    await services.healthSamples.addMissingSamples([
      { date: '2026-09-22', type: 'restHr', value: 48 },
      { date: '2026-10-06', type: 'weight', value: 70.5 },
    ]);

    const { weeklyLoad, daily } = await services.analysis.getHistory(3);
    const gap = Array(14).fill(null);
    expect(weeklyLoad).toMatchObject({ startDate: '2026-09-21', values: [90, null, 50] });
    expect(daily.tempC.values).toEqual([0, ...gap, 11]);
    expect(daily.restHr.values).toEqual([null, 48, ...gap]);
    expect(daily.weight.values).toEqual([null, ...gap, 70.5]);
  });

  test('starts all time in the week of the earliest activity or health value', async () => {
    await saveLoad('2026-09-23T07:00Z', 30);
    expect((await services.analysis.getHistory()).weeklyLoad.startDate).toBe('2026-09-21');
    await services.healthSamples.addMissingSamples([
      { date: '2026-09-01', type: 'hrv', value: 60 },
    ]);
    expect((await services.analysis.getHistory()).weeklyLoad.startDate).toBe('2026-08-31');
  });
});

describe('getPerformance', () => {
  test('ends on the same values in every range, since earlier loads count too', async () => {
    await saveLoad('2020-01-01T07:00Z', 500);
    await saveLoad('2026-08-25T07:00Z', 60);
    await saveLoad('2026-08-25T17:00Z', 40);
    await saveLoad('2026-10-07T07:00Z', 300);
    for (const weekCount of [1, 52, null]) {
      // 100 * (1 - e^(-1/N)) * e^(-42/N), as the load of 100 is 42 days old.
      expect((await services.analysis.getPerformance(weekCount)).values.at(-1)).toEqual({
        fitness: expect.closeTo(0.86556, 4),
        fatigue: expect.closeTo(0.033, 4),
        form: expect.closeTo(0.83256, 4),
      });
    }
  });

  test('ends on the date in the device’s time zone', async () => {
    await saveLoad('2026-10-01T07:00Z', 60);
    clock.setTimeZone('Pacific/Auckland');
    const { startDate, values } = await services.analysis.getPerformance(1);
    expect([startDate, values.length]).toEqual(['2026-10-05', 3]);
  });

  test('is null when no remaining activity has a load', async () => {
    await saveLoad('2026-10-01T07:00Z', 60, { rpe: null });
    const { id } = await saveLoad('2026-10-02T07:00Z', 60);
    await services.activities.deleteActivities([id]);
    expect(await services.analysis.getPerformance()).toBeNull();
  });
});

test('Analyze, History and Performance read no track, while Compare does', async () => {
  const { id } = await saveTrack('2026-10-01T07:00Z', { readings: { hr: 150, powerW: 250 } });
  await services.tasks.waitForJobs();
  const listTrackQueries = () => sqlTexts.filter(sql => /track_chunks|tracks|laps/.test(sql));
  sqlTexts = [];
  for (const readFigures of Object.values(services.analysis)) await readFigures();
  expect(listTrackQueries()).toEqual([]);
  await services.compare.listEntries([id]);
  expect(listTrackQueries()).not.toEqual([]);
});

test('Compare keeps the order of the tray and leaves out deleted activities', async () => {
  const run = await saveTrack('2026-10-01T07:00Z');
  const deletedRun = await saveTrack('2026-10-02T07:00Z');
  const manualRun = await saveLoad('2026-10-03T07:00Z', 30);
  await services.activities.deleteActivities([deletedRun.id]);
  const entries = await services.compare.listEntries([manualRun.id, deletedRun.id, run.id]);
  expect(entries.map(({ activity }) => activity.id)).toEqual([manualRun.id, run.id]);
  expect(entries[1].track.distM.at(-1)).toBe(2400);
});

test.each([
  ['analysis', 'getOverview', '2026'],
  ['analysis', 'getHistory', 0],
  ['analysis', 'getPerformance', 1e9],
  ['compare', 'listEntries', [...'abcde']],
])('%s.%s refuses %j', async (serviceName, methodName, argument) => {
  await expect(services[serviceName][methodName](argument)).rejects.toMatchObject({
    code: 'invalid_input',
  });
});
