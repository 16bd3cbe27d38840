import { beforeEach, describe, expect, it } from 'vitest';
import { buildDraft, buildSeries, buildTrackDraft } from '../../support/buildDraft.js';
import { createTestServices } from '../../support/createTestServices.js';
import {
  addShortcuts,
  buildRecordingDraft,
  buildRunFit,
  buildRunGpx,
  buildWatchDraft,
  RUN,
} from '../../support/sources/createDevicePair.js';

const startTimeMs = Date.parse(RUN.startTime);

let device;
beforeEach(async () => {
  device = addShortcuts(await createTestServices());
});

const addManualEntry = async fields =>
  (await device.list.addManualActivity({ sport: 'run', startTimeMs, durationS: 600, ...fields }))
    .id;

const listReasons = async () =>
  (await device.attention.listItems()).items.map(({ reason }) => reason);

describe('a recording with a strap, a pause and three laps', () => {
  const isRecorded = timeS => timeS <= 200 || timeS >= 260;
  function buildRecording(seriesNames) {
    const draft = buildRecordingDraft(
      { hr: 160 },
      { pauses: [{ startS: 200, endS: 260 }], laps: [0, 100, 400].map(startS => ({ startS })) },
    );
    const selectPoints = name =>
      draft.series[name].filter((_, index) => isRecorded(draft.series.t[index]));
    return {
      ...draft,
      series: Object.fromEntries(seriesNames.map(name => [name, selectPoints(name)])),
    };
  }
  const watchDraft = buildWatchDraft(
    { hr: 145, cadence: 85 },
    { laps: [0, 335].map(startS => ({ startS })) },
  );

  it.each([
    ['with a route', ['t', 'hr', 'lat', 'lon']],
    ['without a route', ['t', 'hr']],
  ])("%s keeps all three when the watch's copy arrives", async (_, seriesNames) => {
    const id = await device.saveDraft(buildRecording(seriesNames));
    expect(await device.deliverDraft(watchDraft)).toMatchObject([
      { status: 'skipped', isMerged: true, isCompleted: true },
    ]);
    expect(await device.listActivities()).toMatchObject([
      {
        id,
        avgHr: 160,
        avgCadence: 85,
        durationS: 540,
        distanceM: expect.closeTo(1620, 0),
        pauses: [{ startS: 200, endS: 260 }],
        laps: [0, 100, 400].map(startS => ({ startS, avgHr: 160 })),
      },
    ]);
    expect(await device.detail.listSplits(id, 1000)).toMatchObject([
      { avgHr: 160 },
      { avgHr: 160 },
    ]);
  });

  it('names the source of each part, takes another choice, and separates again', async () => {
    const id = await device.saveDraft(buildRecording(['t', 'hr', 'lat', 'lon']));
    const [recording] = await device.listActivities();
    await device.deliverDraft(watchDraft);
    const { sources, choices } = await device.sources.getSources(id);
    const watchId = sources[1].id;
    expect(sources).toMatchObject([{ id, source: 'recorded' }, { source: 'health' }]);
    expect(choices).toMatchObject(
      ['route', 'hr', 'laps'].map(name => ({ name, sourceId: id, optionIds: [id, watchId] })),
    );

    await device.sources.chooseSource(id, 'hr', watchId);
    await device.sources.chooseSource(watchId, 'laps', watchId);
    expect(await device.activities.getActivity(watchId)).toMatchObject({
      id,
      avgHr: 145,
      laps: [{ avgHr: 145 }, { avgHr: 145 }],
    });
    await expect(device.sources.chooseSource(id, 'powerW', watchId)).rejects.toMatchObject({
      code: 'invalid_input',
    });

    const { undoId } = await device.sources.separateSources(id);
    expect(await device.activities.getActivity(id)).toEqual({
      ...recording,
      updatedAt: expect.any(String),
    });
    expect(await device.activities.getActivity(watchId)).toMatchObject({
      id: watchId,
      durationS: 600,
    });
    expect(await listReasons()).toEqual([]);
    await device.undo.undoChange(undoId);
    expect(await device.listActivities()).toHaveLength(1);
  });
});

it('fills the gap of a strap from the wrist, with an average that matches the series', async () => {
  await device.saveDraft(
    buildRecordingDraft({}, { getPoint: t => ({ hr: t <= 300 ? 160 : null }) }),
  );
  await device.deliverDraft(buildWatchDraft({ hr: 150 }));
  expect(await device.listActivities()).toMatchObject([{ avgHr: 155, maxHr: 160 }]);
});

it('continues a chosen route that ends early along the other source', async () => {
  const id = await device.saveDraft(buildRecordingDraft({}, { durationS: 200, distanceM: 640 }));
  await device.deliverDraft(buildWatchDraft());
  expect(await device.listActivities()).toMatchObject([
    { durationS: 600, distanceM: expect.closeTo(1800, 0) },
  ]);
  await device.sources.chooseSource(id, 'route', id);
  expect(await device.listActivities()).toMatchObject([
    { durationS: 600, distanceM: expect.closeTo(1840, 0) },
  ]);
});

it.each([
  [
    'a treadmill run',
    { series: {}, isIndoor: true, deviceTotals: { durationS: 640 } },
    { series: buildSeries(600, () => ({ hr: 150 })), deviceTotals: { distanceM: 1800 } },
    1800,
  ],
  [
    'a ride that differs by 2.2%',
    { sport: 'ride', distanceM: 5000 },
    { sport: 'ride', distanceM: 5110 },
    5000,
  ],
])(
  'makes one activity of %s on phone and watch',
  async (_, recordingFields, watchFields, distanceM) => {
    await device.deliverDraft(buildWatchDraft({}, watchFields));
    await device.saveDraft(buildRecordingDraft({}, recordingFields));
    expect(await device.listActivities()).toMatchObject([
      { distanceM: expect.closeTo(distanceM, 0) },
    ]);
  },
);

describe('Merge', () => {
  const expectRefusal = ids =>
    expect(device.attention.mergeActivities(...ids)).rejects.toMatchObject({
      code: 'merge_incomplete',
    });

  it.each(['swim', 'ride'])("is not offered for a %s in a ride's pause", async sport => {
    const ids = [
      await device.saveDraft(
        buildDraft({
          sport: 'ride',
          distanceM: 25_000,
          durationS: 3600,
          deviceTotals: { elapsedS: 7200 },
          pauses: [{ startS: 1800, endS: 5400 }],
        }),
      ),
      await device.saveDraft(
        buildDraft({ sport, startTime: '2026-06-01T07:40Z', distanceM: 1000 }),
      ),
    ];
    expect(await listReasons()).toEqual([]);
    await expectRefusal(ids);
  });

  it.each(['strength', 'other'])(
    'is not offered for manual entries of a run and %s',
    async sport => {
      const ids = [await addManualEntry(), await addManualEntry({ sport })];
      expect(await listReasons()).toEqual(['partialOverlap']);
      await expectRefusal(ids);
    },
  );

  it('takes from a manual entry the distance that the watch did not measure', async () => {
    const watchId = await device.saveDraft(
      buildWatchDraft(
        {},
        { sport: 'row', isIndoor: true, series: buildSeries(1300, () => ({ hr: 150 })) },
      ),
    );
    const entryId = await addManualEntry({
      sport: 'row',
      durationS: 1200,
      distanceM: 5000,
      avgHr: 120,
    });
    await device.attention.mergeActivities(watchId, entryId);
    expect(await device.listActivities()).toMatchObject([
      { distanceM: 5000, durationS: 1300, avgHr: 150 },
    ]);
  });

  it('keeps the measured distance and bests beside a manual entry that was edited', async () => {
    const entryId = await addManualEntry({ durationS: 3600, distanceM: 10_000 });
    expect(await device.updateActivity(entryId, { distanceM: 15_000 })).toMatchObject({
      distanceM: 15_000,
    });
    const runId = await device.saveDraft(
      buildTrackDraft({ ...RUN, durationS: 3700, distanceM: 12_280 }),
    );
    const { bests } = await device.activities.getActivity(runId);
    await device.attention.mergeActivities(entryId, runId);
    expect(await device.listActivities()).toMatchObject([
      {
        distanceM: expect.closeTo(12_280, 0),
        bests: bests.map(({ key, valueS }) => ({ key, valueS })),
      },
    ]);
  });

  it.each([0, 1])(
    'keeps a title typed on copy %i beside a later note on the other',
    async index => {
      const ids = [
        (await device.importFile(buildRunGpx({}, { title: 'File A' }))).id,
        (await device.importFile(buildRunGpx({}, { title: 'File B', distanceM: 2000 }))).id,
      ];
      await device.updateActivity(ids[index], { title: 'Typed' });
      device.clock.advanceTime(60_000);
      await device.updateActivity(ids[1 - index], { notes: 'Windy' });
      await device.attention.mergeActivities(...ids);
      expect(await device.listActivities()).toMatchObject([{ title: 'Typed', notes: 'Windy' }]);
    },
  );
});

describe('a deleted activity', () => {
  it('returns with the route that arrived meanwhile', async () => {
    const id = await device.saveDraft(
      buildWatchDraft({}, { series: {}, deviceTotals: { durationS: 600, distanceM: 1800 } }),
    );
    const { undoId } = await device.deleteActivity(id);
    expect(await device.deliverDraft(buildWatchDraft())).toMatchObject([{ reason: 'deleted' }]);
    await device.undo.undoChange(undoId);
    expect(await device.listActivities()).toMatchObject([{ id, pointCount: 121 }]);
  });

  it("takes the watch's copy with it, and brings it back", async () => {
    const { undoId } = await device.deleteActivity(await device.saveDraft(buildRecordingDraft()));
    expect(await device.deliverDraft(buildWatchDraft({ hr: 150 }))).toMatchObject([
      { reason: 'deleted' },
    ]);
    expect(await device.recentlyDeleted.listActivities()).toMatchObject({ totalCount: 1 });
    await device.undo.undoChange(undoId);
    expect(await device.listActivities()).toMatchObject([{ avgHr: 150 }]);
    expect(await device.recentlyDeleted.listActivities()).toMatchObject({ totalCount: 0 });
  });

  it('that was a false start does not take the real workout with it', async () => {
    await device.deleteActivity(
      await device.saveDraft(buildRecordingDraft({}, { durationS: 20, distanceM: 60 })),
    );
    expect(await device.deliverDraft(buildWatchDraft())).toMatchObject([{ status: 'imported' }]);
  });
});

it('keeps a route that a later reading of the same workout lacks', async () => {
  await device.deliverDraft(buildWatchDraft());
  const reading = buildWatchDraft({}, { series: buildSeries(600, () => ({ hr: 150 })) });
  await device.deliverDraft(reading);
  expect(await device.deliverDraft(reading)).toMatchObject([
    { reason: 'same_source', isCompleted: false },
  ]);
  const [activity] = await device.listActivities();
  expect(activity).toMatchObject({ avgHr: 150, lat: RUN.lat });
  expect((await device.sources.getSources(activity.id)).sources).toHaveLength(1);
});

describe('past imports', () => {
  it('are undone although a tag was added to all and undone', async () => {
    const { id, undoId } = await device.importFile(buildRunGpx());
    await device.undo.undoChange(
      (await device.list.editActivities([id], { addedTags: ['base'] })).undoId,
    );
    expect(await device.imports.undoImport(undoId)).toEqual({ keptCount: 0 });
    expect(await device.listActivities()).toEqual([]);
  });

  it('are listed with their counts, and any of them is undone after a restart', async () => {
    const { fileSystem, clock } = device;
    const files = [
      ['a.gpx', buildRunGpx()],
      ['a.fit', buildRunFit()],
      ['b.gpx', ''],
    ].map(entry => fileSystem.addFile(...entry));
    await device.fileImport.importFiles({ files });
    await device.importFile(buildRunGpx({}, { startTime: '2026-06-02T07:00Z' }));
    const { imports, list } = await device.restartServices();
    const [, earlierImport] = (await imports.listImports()).imports;
    expect(earlierImport).toMatchObject({
      kind: 'file',
      startedAtMs: clock.getTimeMs(),
      importedCount: 1,
      skippedCount: 1,
      failedCount: 1,
    });

    await imports.undoImport(earlierImport.id);
    expect((await list.getPage()).rows).toMatchObject([{ localDate: '2026-06-02' }]);
    expect((await imports.listImports()).imports).toMatchObject([
      { isUndone: false },
      { isUndone: true },
    ]);
  });
});
