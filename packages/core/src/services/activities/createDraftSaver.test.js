import { buildDraft, buildTrackDraft, saveActivity } from '@lapwing/test/support/buildDraft.js';
import {
  createTestDatabase,
  createTestServices,
} from '@lapwing/test/support/createTestServices.js';
import { describe, expect, test } from 'vitest';

async function saveInOrder(drafts) {
  const { services } = await createTestServices();
  return { services, outcomes: await services.activities.saveDrafts(drafts) };
}

describe('storing a draft', () => {
  test('drops an impossible total or correction from any source', async () => {
    const impossibleTotals = { distanceM: 1e308, ascentM: 1e308, calories: 1e308 };
    const { outcomes } = await saveInOrder(
      [
        { source: 'manual', deviceTotals: { ...impossibleTotals, durationS: 600 } },
        { source: 'health', deviceTotals: { ...impossibleTotals, durationS: 1e308 } },
        {
          source: 'file',
          deviceTotals: { durationS: 600, distanceM: 2000 },
          corrections: { distanceM: 1e308, durationS: 1e308 },
        },
      ].map((fields, index) => ({ sport: 'run', startTimeMs: Date.UTC(2026, index), ...fields })),
    );
    expect(outcomes.map(({ activity }) => activity)).toMatchObject([
      { distanceM: 0, durationS: 600, ascentM: null, calories: null },
      { distanceM: 0, durationS: 0, ascentM: null, calories: null },
      { distanceM: 2000, durationS: 600 },
    ]);
  });

  test('stores totals, laps, bests, zone times, load and every point', async () => {
    const { services } = await createTestServices();
    await services.athlete.updateProfile({ restHr: 50, maxHr: 190 });
    const draft = buildTrackDraft({
      durationS: 3600,
      distanceM: 10_800,
      getPoint: () => ({ hr: 150 }),
      laps: [{ startS: 0 }, { startS: 1200 }],
    });

    const activity = await saveActivity(services, draft);

    expect(activity).toMatchObject({
      title: 'Morning run',
      utcOffsetS: 3600,
      durationS: 3600,
      movingTimeS: 3600,
      distanceM: expect.closeTo(10_800, 0),
      trainingLoad: 108.1,
      laps: [
        { index: 0, durationS: 1200, distanceM: expect.closeTo(3600, 0), avgHr: 150 },
        { index: 1, durationS: 2400, distanceM: expect.closeTo(7200, 0) },
      ],
      bests: [
        { key: '1km', valueS: 333.3 },
        { key: '5km', valueS: 1666.7 },
        { key: '10km', valueS: 3333.3 },
      ],
      zoneTimes: [{ metric: 'hr', timesS: [0, 0, 3600, 0, 0] }],
    });
    expect((await services.activities.getSeries(activity.id)).hr).toEqual(draft.series.hr);
  });

  test('keeps a peak of a long track in its overview', async () => {
    const { services } = await createTestServices();
    const getPoint = t => ({ hr: t === 12_345 ? 139 : 120 });
    const { id } = await saveActivity(services, buildTrackDraft({ durationS: 20_000, getPoint }));

    const overview = await services.activities.getOverviewSeries(id);

    expect(overview.t.length).toBeLessThan(5000);
    expect(overview.hr[overview.t.indexOf(12_345)]).toBe(139);
  });

  test('leaves nothing behind when a statement of the transaction fails', async () => {
    const database = await createTestDatabase();
    const { services } = await createTestServices({ database });
    const sql = "CREATE TRIGGER fail BEFORE INSERT ON bests BEGIN SELECT RAISE(ABORT, 'x'); END";
    await database.executeBatch([{ sql }]);

    await expect(saveActivity(services, buildTrackDraft())).rejects.toThrow();

    const sqlForRows = 'SELECT id FROM activities UNION ALL SELECT trackId FROM track_chunks';
    expect(await database.queryRows(sqlForRows)).toEqual([]);
  });

  test('refuses a draft over the point limit', async () => {
    const draft = buildDraft({ series: { t: new Float64Array(200_001) } });
    await expect(saveInOrder([draft])).rejects.toMatchObject({ code: 'too_many_points' });
  });
});

describe('duplicates', () => {
  test.each([
    [
      'start 60 s later, distance 2% less',
      { startTime: '2026-06-01T07:01:00Z', distanceM: 4900 },
      'skipped',
    ],
    ['start 61 s later', { startTime: '2026-06-01T07:01:01Z' }, 'imported'],
    ['distance 2.1% less', { distanceM: 4895 }, 'imported'],
    [
      'the same source id on another day',
      { startTime: '2026-07-01T07:00:00Z', sourceId: 'a' },
      'skipped',
    ],
    ['a manual entry with the same values', { source: 'manual' }, 'imported'],
  ])('%s', async (_, fields, expectedStatus) => {
    const { outcomes } = await saveInOrder([buildDraft({ sourceId: 'a' }), buildDraft(fields)]);
    expect(outcomes.map(outcome => outcome.status)).toEqual(['imported', expectedStatus]);
  });

  test('two distances of 0 match only within a sport', async () => {
    const sports = ['strength', 'other', 'strength'];
    const { outcomes } = await saveInOrder(
      sports.map(sport => buildDraft({ sport, distanceM: 0 })),
    );
    expect(outcomes.map(outcome => outcome.status)).toEqual(['imported', 'imported', 'skipped']);
  });

  test('a richer copy with the same endpoints completes the activity and keeps its edits', async () => {
    const { services } = await createTestServices();
    const { id } = await saveActivity(
      services,
      buildTrackDraft({ sport: 'other', getPoint: () => ({ tempC: 12 }) }),
    );
    await services.activities.updateActivity(id, { title: 'Harbour loop' });
    const richerDraft = buildTrackDraft({
      title: 'From the watch',
      deviceTotals: { distanceM: 2000 },
      getPoint: () => ({ hr: 140, cadence: 85 }),
    });

    const [outcome, repeatedOutcome] = await services.activities.saveDrafts([
      richerDraft,
      richerDraft,
    ]);

    expect(outcome).toMatchObject({
      status: 'skipped',
      reason: 'same_endpoints',
      isCompleted: true,
      activity: { id, title: 'Harbour loop', sport: 'run', distanceM: 2000, avgHr: 140 },
    });
    expect(repeatedOutcome.isCompleted).toBe(false);
    expect((await services.activities.getSeries(id)).tempC).toEqual(Array(601).fill(12));
  });

  test('a source that is read again adds its late route but not a tag that the user removed', async () => {
    const { services } = await createTestServices();
    const fields = {
      source: 'health',
      sourceId: 'workout',
      tags: ['watch'],
      durationS: 600,
      distanceM: 1800,
    };
    const { id } = await saveActivity(services, buildDraft(fields));
    await services.activities.updateActivity(id, { tags: [] });

    const activity = await saveActivity(services, buildTrackDraft(fields));

    expect(activity).toMatchObject({ id, pointCount: 601, tags: [] });
  });

  test('a corrected start and distance do not admit a second copy', async () => {
    const { services } = await createTestServices();
    const { id, startTimeMs } = await saveActivity(services, buildDraft());
    await services.activities.updateActivity(id, {
      startTimeMs: startTimeMs + 7_200_000,
      distanceM: 6000,
    });
    expect(await saveActivity(services, buildDraft())).toMatchObject({ id, distanceM: 6000 });
  });
});
