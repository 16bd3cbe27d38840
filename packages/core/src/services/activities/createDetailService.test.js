import {
  buildDraft,
  buildSeries,
  buildTrackDraft,
  saveActivity,
} from '@lapwing/test/support/buildDraft.js';
import {
  createTestDatabase,
  createTestServices,
} from '@lapwing/test/support/createTestServices.js';
import { observeDatabase } from '@lapwing/test/support/observeDatabase.js';
import { describe, expect, it } from 'vitest';

async function saveSeries(series, fields) {
  const { services } = await createTestServices();
  const draft = buildDraft({ durationS: null, distanceM: null, series, ...fields });
  const { id } = await saveActivity(services, draft);
  const listSplits = async splitDistanceM =>
    (await services.detail.listSplits(id, splitDistanceM)).map(split =>
      [split.distanceM, split.movingTimeS].map(Math.round),
    );
  return { services, id, listSplits };
}

describe('listSplits', () => {
  it('interpolates between sparse points, in kilometres and miles', async () => {
    const { listSplits } = await saveSeries(buildSeries(630, t => ({ distM: 4 * t }), 70));
    expect((await listSplits(1000)).flat()).toEqual([1000, 250, 1000, 250, 520, 130]);
    expect((await listSplits(1609.344)).flat()).toEqual([1609, 402, 911, 228]);
  });

  it('leaves a stop out of the time, and averages each split alone', async () => {
    const getPoint = t => ({
      distM: 4 * (Math.min(t, 100) + Math.max(0, t - 400)),
      hr: t <= 550 ? 120 : 160,
    });
    const { services, id } = await saveSeries(buildSeries(801, getPoint));
    expect(await services.detail.listSplits(id, 1000)).toMatchObject([
      { distanceM: 1000, movingTimeS: 250, elapsedS: 550, avgHr: 120 },
      { distanceM: 1004, movingTimeS: 251, avgHr: 160 },
    ]);
  });

  it('gives none where the points cover only a part of the distance', async () => {
    const series = buildSeries(400, t => ({ distM: 2600 + 3 * t }));
    const { listSplits } = await saveSeries(series, { distanceM: 6800, durationS: 2300 });
    expect(await listSplits(1000)).toEqual([]);
  });

  it('keeps the pace of a split in which the points break off', async () => {
    const series = buildSeries(400, t =>
      t > 50 ? { t: t + 100, distM: 4 * t + 400 } : { distM: 4 * t },
    );
    const { listSplits } = await saveSeries(series, { breakIndexes: [51] });
    expect((await listSplits(1000)).flat()).toEqual([1000, 250, 1000, 250]);
  });

  it('follows a corrected distance', async () => {
    const { services, id, listSplits } = await saveSeries(
      buildSeries(600, t => ({ distM: 3 * t })),
    );
    await services.activities.updateActivity(id, { distanceM: 2000 });
    expect((await listSplits(1000)).flat()).toEqual([1000, 300, 1000, 300]);
    await expect(listSplits(0)).rejects.toMatchObject({ code: 'invalid_input' });
  });
});

describe('listSeriesStatistics', () => {
  it("covers a device's own series, and not time or distance", async () => {
    const series = { t: [0, 10, 40], distM: [0, 5, 9], depth: [0, -4, 8] };
    const { services, id } = await saveSeries(series);
    expect(await services.detail.listSeriesStatistics(id)).toEqual([
      { seriesName: 'depth', min: -4, mean: 5, max: 8 },
    ]);
  });
});

describe('a range of a long track', () => {
  it('has its own totals, and every point', async () => {
    const { services } = await createTestServices();
    const getPoint = t => ({ hr: t < 9000 ? 130 : 150 });
    const draft = buildTrackDraft({ durationS: 10_000, distanceM: 30_000, getPoint });
    const { id } = await saveActivity(services, draft);
    const range = { startS: 9200, endS: 9700 };
    expect(await services.detail.measureRange(id, range)).toMatchObject({
      durationS: 500,
      distanceM: expect.closeTo(1500, 0),
      avgHr: 150,
    });
    const { t } = await services.detail.getRangeSeries(id, range);
    expect(t).toEqual(Array.from({ length: 541 }, (_, index) => 9180 + index));
  });

  it('queries only the activity once its track is preloaded', async () => {
    const database = observeDatabase(await createTestDatabase());
    const { services } = await createTestServices({ database });
    const draft = buildTrackDraft({ durationS: 10_000, distanceM: 30_000 });
    const { id } = await saveActivity(services, draft);
    await services.detail.preloadTrack(id);
    const startCallCount = database.getCallCount();
    const totals = await services.detail.measureRange(id, { startS: 100, endS: 400 });
    expect(totals.durationS).toBe(300);
    expect(database.getCallCount() - startCallCount).toBe(1);
  });
});
