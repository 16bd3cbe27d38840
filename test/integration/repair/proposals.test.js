import { seedDemoData } from '@lapwing/dev/demo/seedDemoData.js';
import { range } from 'es-toolkit/math';
import { describe, expect, test, vi } from 'vitest';
import { buildDraft } from '../../support/buildDraft.js';
import { createTestServices } from '../../support/createTestServices.js';
import { buildMotionDraft } from '../../support/repair/buildMotionDraft.js';
import { addShortcuts, createDevicePair } from '../../support/sources/createDevicePair.js';

// Phases of buildMotionDraft.
const RUN = [1200, 3];
const RIDE = [1800, 7, timeS => ({ eleM: 500 + timeS / 20, hr: 150 })];
const DRIVE = [600, 14];
const STANDSTILL = [3600, 0];

const getStartTime = (dayIndex, offsetS = 0) =>
  new Date(Date.UTC(2026, 0, 1 + dayIndex, 7, 0, offsetS)).toISOString();

async function createLibrary(drafts) {
  const device = addShortcuts(await createTestServices());
  await device.activities.saveDrafts(drafts);
  return device;
}

const listItems = async ({ attention }) => (await attention.listItems()).items;
const listReasons = async device => (await listItems(device)).map(({ reason }) => reason);
const listDistancesM = async device =>
  (await device.listActivities()).map(({ distanceM }) => Math.round(distanceM));

const buildPiece = (index, fields) =>
  buildMotionDraft([[2400, 3]], {
    startM: 7200 * index,
    startTime: getStartTime(0, 2440 * index),
    ...fields,
  });

describe('a range is proposed', () => {
  const levelRest = { eleM: 590, hr: 85 };
  test.each([
    [
      'a drive home, with the wait at the car',
      'run',
      [RUN, [300, 0], DRIVE],
      'vehicle',
      1200,
      2100,
    ],
    ['a drive to the start', 'hike', [DRIVE, [3600, 1]], 'vehicle', 0, 600],
    ['a train too fast to add distance', 'run', [RUN, [600, 45], RUN], 'vehicle', 1200, 1800],
    ['a drive and the evening after it', 'run', [RUN, DRIVE, STANDSTILL], 'vehicle', 1200, 5400],
    [
      'a drive through town with a bike',
      'ride',
      [RIDE, [600, 12, levelRest]],
      'vehicle',
      1800,
      2400,
    ],
    ['a timer left running', 'run', [RUN, STANDSTILL], 'idle', 1200, 4800],
    ['a working day between two commutes', 'run', [RUN, [28_800, 0], RUN], 'idle', 1200, 30_000],
  ])('for %s', async (_name, sport, phases, reason, startS, endS) => {
    const device = await createLibrary([buildMotionDraft(phases, { sport })]);
    const items = await listItems(device);
    expect(items).toMatchObject([{ reason, proposal: { ranges: [{ startS, endS }] } }]);
    await device.attention.acceptItem(items[0].id);
    expect(await device.listActivities()).toMatchObject([items[0].proposal.totals]);
    expect(await listItems(device)).toEqual([]);
    await expect(device.attention.acceptItem(items[0].id)).rejects.toMatchObject({
      code: 'proposal_outdated',
    });
  });

  test.each([
    ['a descent', 'ride', [RIDE, [400, 17, timeS => ({ eleM: 590 - 1.3 * timeS, hr: 90 })]]],
    ['a fast finish in a group', 'ride', [RIDE, [300, 15, { eleM: 590, hr: 170 }]]],
    [
      'fast repetitions',
      'run',
      [
        RUN,
        ...range(10).flatMap(() => [
          [25, 8],
          [90, 1],
        ]),
      ],
    ],
    ['an hour at a café', 'ride', [RIDE, STANDSTILL, RIDE]],
    [
      'a slow climb to a summit',
      'hike',
      [
        [3600, 1],
        [3600, 0.2],
      ],
    ],
    [
      'exercises after a run',
      'run',
      [
        [1200, 3, { hr: 150 }],
        [1200, 0, { hr: 135 }],
      ],
    ],
    ['a workout in one place', 'run', [STANDSTILL]],
  ])('but not for %s', async (_name, sport, phases) => {
    expect(await listItems(await createLibrary([buildMotionDraft(phases, { sport })]))).toEqual([]);
  });
});

test('a half marathon in three files is one proposal, and has its best once joined', async () => {
  const device = await createLibrary(range(3).map(index => buildPiece(index)));
  const items = await listItems(device);
  expect(items).toMatchObject([
    { reason: 'continuation', activities: { length: 3 }, changesBest: true },
  ]);
  await device.attention.acceptItem(items[0].id);
  const [{ bests, ...joined }] = await device.listActivities();
  expect(joined).toMatchObject({ durationS: 7200, elapsedS: 7280 });
  expect(bests.at(-1).valueS).toBeCloseTo(21_097.5 / 3 + 80, 0);
});

test.each([
  ['starts elsewhere', { startM: 9000 }],
  ['starts an hour later', { startTime: getStartTime(0, 6000) }],
  ['is another sport', { sport: 'ride' }],
  ['is a race', { race: { officialTimeS: null } }],
])('a second file that %s is no continuation', async (_name, fields) => {
  expect(await listItems(await createLibrary([buildPiece(0), buildPiece(1, fields)]))).toEqual([]);
});

test('the parts of a split are not proposed for joining', async () => {
  const device = await createLibrary([]);
  await device.repair.splitActivity(await device.saveDraft(buildPiece(0)), 1000);
  expect(await listItems(device)).toEqual([]);
});

test('a group is listed and accepted without reading a track, and has one undo', async () => {
  const device = await createLibrary(
    range(8).map(index => buildMotionDraft([RUN, DRIVE], { startTime: getStartTime(index) })),
  );
  await device.tasks.waitForJobs();
  const querySpy = vi.spyOn(device.database, 'queryRows');
  expect((await device.attention.listItems()).groups).toEqual([
    { reason: 'vehicle', count: 8, hasMore: false },
  ]);
  const { acceptedCount, undoId } = await device.attention.acceptGroup('vehicle');
  const sqlText = querySpy.mock.calls.map(([sql]) => sql).join();
  expect(sqlText).toContain('activity_findings');
  expect(sqlText).not.toContain('track_chunks');
  expect(acceptedCount).toBe(8);
  expect(await listDistancesM(device)).toEqual(Array(8).fill(3600));
  await device.undo.undoChange(undoId);
  expect(await listDistancesM(device)).toEqual(Array(8).fill(12_000));
  expect(await listItems(device)).toHaveLength(8);
});

test('confirming guessed sports includes those beyond the list', async () => {
  const device = await createLibrary(
    range(120).map(index => buildDraft({ startTime: getStartTime(index), isSportGuessed: true })),
  );
  const [{ activities }] = await listItems(device);
  expect(await device.attention.countItems()).toEqual({ count: 99, hasMore: true });
  expect((await device.attention.countItems([activities[0].id])).count).toBe(1);
  expect((await device.attention.acceptGroup('guessedSport')).acceptedCount).toBe(120);
  expect(await listItems(device)).toEqual([]);
});

test('merging a group never unites two workouts through an entry that spans both', async () => {
  const device = await createLibrary([
    buildMotionDraft([RUN], { startTime: getStartTime(0) }),
    buildMotionDraft([RUN], { startTime: getStartTime(0, 5000) }),
    buildDraft({ source: 'manual', startTime: getStartTime(0, 100), durationS: 7000 }),
  ]);
  expect((await device.attention.acceptGroup('overlap')).acceptedCount).toBe(1);
  expect(await device.listActivities()).toHaveLength(2);
});

test('what changes a best comes first, among the groups and inside one', async () => {
  const device = await createLibrary([
    buildMotionDraft([[1200, 3.6]], {
      title: 'Fastest',
      sport: 'walk',
      startTime: getStartTime(0),
    }),
    buildMotionDraft([[1200, 3.2]], { title: 'Fast', sport: 'walk', startTime: getStartTime(1) }),
    buildMotionDraft([RUN, STANDSTILL], { title: 'Forgotten', startTime: getStartTime(2) }),
  ]);
  expect(await listItems(device)).toMatchObject([
    { reason: 'speed', changesBest: true, activities: [{ title: 'Fastest' }] },
    { reason: 'speed', changesBest: false, activities: [{ title: 'Fast' }] },
    { reason: 'idle', changesBest: false, activities: [{ title: 'Forgotten' }] },
  ]);
});

test('a dismissal and an accepted proposal sync', async () => {
  vi.useFakeTimers();
  const { phone, desktop, syncDevices } = await createDevicePair();
  await phone.activities.saveDrafts([
    buildPiece(0),
    buildPiece(1),
    buildMotionDraft([RUN, [120, 14]], { startTime: getStartTime(1) }),
    buildMotionDraft([RUN, STANDSTILL], { startTime: getStartTime(2) }),
  ]);
  await syncDevices();
  expect(await listReasons(desktop)).toEqual(['continuation', 'vehicle', 'idle']);
  for (const { id, reason } of await listItems(desktop))
    await desktop.attention[reason === 'idle' ? 'acceptItem' : 'dismissItem'](id);
  const activities = await syncDevices();
  expect(activities.map(({ durationS }) => durationS)).toEqual([2400, 2400, 1320, 1200]);
  expect(await listReasons(phone)).toEqual([]);
});

test('the demo history holds one of each fault', async () => {
  const { services, clock } = await createTestServices();
  const options = { count: 100, nowMs: clock.getTimeMs(), fullTrackCount: 5, hasShowcase: true };
  await seedDemoData(services, options);
  expect((await listReasons(services)).sort()).toEqual(['continuation', 'idle', 'vehicle']);
});
