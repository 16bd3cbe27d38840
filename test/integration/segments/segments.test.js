import { createFakeSegmentSource } from '@lapwing/dev/features/segments/createFakeSegmentSource.js';
import { createSubscribedBillingService } from '@lapwing/dev/features/subscription/createSubscriberServices.js';
import { describe, expect, it } from 'vitest';
import { createFakeClock } from '../../fakes/createFakeClock.js';
import { createBackupHarness } from '../../support/backup/createBackupHarness.js';
import { buildDraft, saveActivity } from '../../support/buildDraft.js';
import { addSegment, createSegmentFixture } from '../../support/segments/createSegmentFixture.js';
import { buildPathDraft, toPositions } from '../../support/segments/segmentRoutes.js';

const STARRED_SEGMENT = {
  stravaId: 2 ** 40,
  name: 'Starred',
  points: toPositions([
    [0, 200],
    [0, 600],
  ]),
};

const listNames = async ({ segments }) =>
  (await segments.listSegments()).map(({ name }) => name).sort();

const createSource = (segments = [STARRED_SEGMENT]) =>
  createFakeSegmentSource({ isConnected: true }, segments);

describe('editing segments', () => {
  it('creates one from a time range, with the activity as its first effort', async () => {
    const { services, segmentId, activityId } = await createSegmentFixture();
    const segment = await services.segments.getSegment(segmentId);
    expect(segment).toMatchObject({ name: 'Hill', sport: 'run', lengthM: 1000, stravaId: null });
    expect(segment.points).toEqual([
      [51.453597, -2.6],
      [51.46259, -2.6],
    ]);
    expect(segment.efforts).toMatchObject([
      { segmentId, activityId, startS: 100, elapsedS: 250, rank: 1 },
    ]);
  });

  it('renames and deletes, leaving no efforts, location or name', async () => {
    const { services, database, segmentId } = await createSegmentFixture();
    await services.segments.updateSegment(segmentId, { name: " O'Hill; -- " });
    expect(await services.segments.listSegments()).toMatchObject([
      { name: "O'Hill; --", effortCount: 1, bestElapsedS: 250 },
    ]);

    await services.segments.deleteSegment(segmentId);
    await expect(services.segments.getSegment(segmentId)).rejects.toMatchObject({
      code: 'segment_not_found',
    });
    expect(await database.queryRows('SELECT * FROM segment_efforts', [])).toEqual([]);
    const [{ fields }] = await database.queryRows(
      "SELECT * FROM records WHERE tableName = 'segments'",
      [],
    );
    expect(fields).not.toMatch(/name|points/);
    expect(await database.queryRows('SELECT * FROM segments', [])).toEqual([]);
  });

  it('keeps a stretch that doubles back along the same line', async () => {
    const { services, addRun } = await createSegmentFixture();
    const activityId = await addRun({
      day: 2,
      path: [0, 400, 200, 600].map(northM => [0, northM]),
    });
    const input = { activityId, name: 'Shuttle', startS: 0, endS: 250 };
    expect(await services.segments.createSegment(input)).toMatchObject({ lengthM: 1000 });
  });

  it('leaves a GPS jump out of the line', async () => {
    const { services } = await createSegmentFixture();
    const draft = buildPathDraft({ day: 2 });
    draft.series.lon[50] += 0.003;
    const { id: activityId } = await saveActivity(services, draft);
    const input = { activityId, name: 'Jump', startS: 0, endS: 100 };
    expect(await services.segments.createSegment(input)).toMatchObject({ lengthM: 400 });
  });

  it.each([
    ['invalid_input', buildPathDraft({ day: 2 }), { name: ' ' }],
    ['segment_too_short', buildPathDraft({ day: 2 }), { endS: 24 }],
    ['segment_too_short', buildPathDraft({ day: 2 }), { startS: 300 }],
    [
      'segment_too_short',
      buildPathDraft({ day: 2, path: [0, 40, 0, 40].map(northM => [0, northM]) }),
      {},
    ],
    [
      'segment_has_gap',
      buildPathDraft({ day: 2, intervalS: 50, pauses: [{ startS: 50, endS: 100 }] }),
      {},
    ],
    [
      'segment_too_many_laps',
      buildPathDraft({
        day: 2,
        speedMps: 20,
        path: Array.from({ length: 20 }, (_, index) => [0, (index % 2) * 200]),
      }),
      { endS: 190 },
    ],
    ['segment_needs_route', buildDraft({ startTime: '2026-06-02T07:00:00Z' }), {}],
  ])('refuses with %s (%#)', async (code, draft, fields) => {
    const { services } = await createSegmentFixture();
    const { id: activityId } = await saveActivity(services, draft);
    const input = { activityId, name: 'Bad', startS: 0, endS: 100, ...fields };
    await expect(services.segments.createSegment(input)).rejects.toMatchObject({ code });
    expect(await listNames(services)).toEqual(['Hill']);
  });

  it('refuses every edit after a lapse, and still ranks new activities', async () => {
    const billingService = createSubscribedBillingService(createFakeClock());
    const { services, segmentId, addRun, readRanking } = await createSegmentFixture({
      billingService,
    });
    billingService.lapseSubscription();
    await services.billing.restore();
    for (const methodName of ['createSegment', 'updateSegment', 'deleteSegment', 'importStarred']) {
      await expect(services.segments[methodName](segmentId)).rejects.toMatchObject({
        code: 'pro_lapsed',
      });
    }
    await addRun({ title: 'B', day: 2, speedMps: 5 });
    expect(await readRanking()).toEqual(['1 B 200', '2 A 250']);
  });
});

describe('importing starred segments', () => {
  it('scans them, adds nothing the second time, and keeps a new name', async () => {
    const { services } = await createSegmentFixture({ segmentSource: createSource() });
    expect(await services.segments.importStarred()).toEqual({
      importedCount: 1,
      skippedCount: 0,
      failedCount: 0,
    });
    await services.tasks.waitForJobs();
    const segment = (await services.segments.listSegments()).find(({ stravaId }) => stravaId);
    expect(segment).toMatchObject({ stravaId: 2 ** 40, lengthM: 400, bestElapsedS: 100 });

    await services.segments.updateSegment(segment.id, { name: 'Mine' });
    expect(await services.segments.importStarred()).toMatchObject({
      importedCount: 0,
      skippedCount: 1,
    });
    expect(await listNames(services)).toEqual(['Hill', 'Mine']);

    await services.segments.deleteSegment(segment.id);
    await services.segments.importStarred();
    expect(await listNames(services)).toEqual(['Hill', 'Starred']);
  });

  it('counts repeated and unusable entries, and imports the rest', async () => {
    const unusablePointLists = [
      [],
      [
        [91, 0],
        [92, 0],
      ],
      [
        [1, 1],
        [1, 1],
      ],
      [
        [0, 0],
        [50, 0],
      ],
    ];
    const segmentSource = createSource([
      ...unusablePointLists.map(points => ({ stravaId: 1, name: 'Bad', points })),
      null,
      STARRED_SEGMENT,
      STARRED_SEGMENT,
    ]);
    const { services } = await createSegmentFixture({ segmentSource });
    expect(await services.segments.importStarred()).toEqual({
      importedCount: 1,
      skippedCount: 1,
      failedCount: 5,
    });
  });

  it.each([
    ['unavailable', {}],
    ['segment_source_disconnected', { segmentSource: createFakeSegmentSource() }],
    [
      'segment_source_failed',
      { segmentSource: { listStarred: () => Promise.reject(new TypeError()) } },
    ],
    ['segment_source_failed', { segmentSource: createSource('<html>') }],
  ])('leaves local segments untouched on %s (%#)', async (code, adapters) => {
    const { services } = await createSegmentFixture(adapters);
    const segments = await services.segments.listSegments();
    await expect(services.segments.importStarred()).rejects.toMatchObject({ code });
    expect(await services.segments.listSegments()).toEqual(segments);
  });
});

it('removes segments and the account with all data, and ranks again after a restore', async () => {
  const { services, exportBytes, restoreBytes } = await createBackupHarness({
    segmentSource: createSource(),
  });
  const { addRun, readRanking } = await addSegment(services);
  await addRun({ title: 'B', day: 2, speedMps: 5 });
  const bytes = await exportBytes();
  await services.backup.deleteAllData();
  expect(await services.segments.listSegments()).toEqual([]);
  expect(await services.segmentSource.getStatus()).toEqual({ state: 'disconnected' });

  await restoreBytes(bytes);
  expect(await readRanking()).toEqual(['1 B 200', '2 A 250']);
});
