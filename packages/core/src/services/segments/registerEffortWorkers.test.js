import { getValue, writeFields } from '@lapwing/shared/records/fields.js';
import { buildDraft, saveActivity } from '@lapwing/test/support/buildDraft.js';
import {
  addSegment,
  createSegmentFixture,
  readRanking as readDeviceRanking,
} from '@lapwing/test/support/segments/createSegmentFixture.js';
import { createTestDatabase } from '@lapwing/test/support/createTestServices.js';
import { observeDatabase } from '@lapwing/test/support/observeDatabase.js';
import { buildPathDraft } from '@lapwing/test/support/segments/segmentRoutes.js';
import { createPairedDevices, syncPhone } from '@lapwing/test/support/sync/syncDevices.js';
import { describe, expect, it } from 'vitest';
import { buildRecordWriteStatements, readStoredRecords } from '../../repositories/records.js';
import { segmentTable } from '../../repositories/segments/segmentTable.js';

describe('efforts', () => {
  it('gives equal times one rank, and leaves other sports out', async () => {
    const { services, addRun, readRanking } = await createSegmentFixture();
    const slowId = await addRun({ title: 'B', day: 2, speedMps: 2.5 });
    const tiedId = await addRun({ title: 'C', day: 3 });
    await addRun({ title: 'D', day: 4, speedMps: 10, sport: 'ride' });
    expect(await readRanking()).toEqual(['1 A 250', '1 C 250', '3 B 400']);
    expect(await services.segments.listActivityEfforts(tiedId)).toMatchObject([{ rank: 1 }]);
    expect(await services.segments.listActivityEfforts(slowId)).toMatchObject([
      { name: 'Hill', startS: 160, elapsedS: 400, rank: 3, effortCount: 3, bestElapsedS: 250 },
    ]);
  });

  it('leaves out a drive, an e-bike, and a virtual activity unless the segment is virtual', async () => {
    const { services, addRun, readRanking } = await createSegmentFixture();
    const createSegment = async activityId =>
      (await services.segments.createSegment({ activityId, name: 'S', startS: 100, endS: 350 })).id;
    await addRun({ title: 'Drive', day: 2, speedMps: 14 });
    const virtualId = await addRun({ title: 'Game', day: 3, subSport: 'virtual' });
    expect(await readRanking()).toEqual(['1 A 250']);
    expect(await readDeviceRanking(services, await createSegment(virtualId))).toEqual([
      '1 Game 250',
    ]);

    const rideId = await addRun({ title: 'Ride', day: 4, sport: 'ride' });
    const segmentId = await createSegment(rideId);
    expect(await readDeviceRanking(services, segmentId)).toEqual(['1 Ride 250']);
    await services.activities.updateActivity(rideId, { subSport: 'ebike' });
    expect(await readDeviceRanking(services, segmentId)).toEqual([]);
  });

  it('has the distance that was covered, for a run that starts and ends inside the segment', async () => {
    const { services, segmentId, addRun, readRanking } = await createSegmentFixture();
    await addRun({
      title: 'B',
      day: 2,
      path: [
        [0, 420],
        [0, 1380],
      ],
    });
    expect(await readRanking()).toEqual(['1 B 240', '2 A 250']);
    const { efforts } = await services.segments.getSegment(segmentId);
    expect(efforts.map(effort => effort.distanceM)).toEqual([960, 1000]);
  });

  it('follows a delete, its undo and the purge', async () => {
    const { services, database, addRun, readRanking, activityId } = await createSegmentFixture();
    const fastId = await addRun({ title: 'B', day: 2, speedMps: 5 });
    const { undoId } = await services.activities.deleteActivities([fastId]);
    expect(await readRanking()).toEqual(['1 A 250']);
    expect(await services.segments.listActivityEfforts(activityId)).toMatchObject([
      { rank: 1, effortCount: 1, bestElapsedS: 250 },
    ]);

    await services.undo.undoChange(undoId);
    expect(await readRanking()).toEqual(['1 B 200', '2 A 250']);

    await services.activities.deleteActivities([fastId]);
    await services.recentlyDeleted.purgeAllActivities();
    expect(await database.queryRows('SELECT activityId FROM segment_efforts', [])).toEqual([
      { activityId },
    ]);
  });

  it('follows a change of sport', async () => {
    const { services, activityId, readRanking } = await createSegmentFixture();
    await services.activities.updateActivity(activityId, { sport: 'walk' });
    expect(await readRanking()).toEqual([]);
    await services.activities.updateActivity(activityId, { sport: 'run' });
    expect(await readRanking()).toEqual(['1 A 250']);
  });

  it('follows trims and their undo', async () => {
    const { services, activityId, readRanking } = await createSegmentFixture();
    await services.repair.trimActivity(activityId, { startS: 60, endS: 500 });
    const { undoId } = await services.repair.trimActivity(activityId, { startS: 0, endS: 200 });
    expect(await readRanking()).toEqual([]);
    await services.undo.undoChange(undoId);
    expect(await readRanking()).toEqual(['1 A 250']);
    expect(await services.segments.listActivityEfforts(activityId)).toMatchObject([{ startS: 40 }]);
  });

  it('follows a merge and its undo', async () => {
    const { services, activityId, addRun, readRanking } = await createSegmentFixture();
    const path = [
      [0, -600],
      [0, 2000],
    ];
    const copyId = await addRun({ title: 'A', path, startTimeMs: Date.UTC(2026, 5, 1, 6, 57, 30) });
    expect(await readRanking()).toHaveLength(2);
    const { undoId } = await services.attention.mergeActivities(activityId, copyId);
    expect(await readRanking()).toEqual(['1 A 250']);
    await services.undo.undoChange(undoId);
    expect(await readRanking()).toEqual(['1 A 250', '1 A 250']);
  });

  it('scans an activity whose route arrives later', async () => {
    const { services, addRun, readRanking } = await createSegmentFixture();
    const fields = { title: 'B', source: 'health', sourceId: 'workout' };
    await saveActivity(
      services,
      buildDraft({ ...fields, startTime: '2026-06-02T07:00:00Z', durationS: 400, distanceM: 2000 }),
    );
    await addRun({ ...fields, day: 2, speedMps: 5 });
    expect(await readRanking()).toEqual(['1 B 200', '2 A 250']);
  });

  it('follows segments and activities that arrive by sync', async () => {
    const { phone, desktop } = await createPairedDevices();
    await saveActivity(desktop.services, buildPathDraft({ title: 'B', day: 2, speedMps: 5 }));
    const { segmentId, activityId, readRanking } = await addSegment(phone.services);
    await syncPhone(phone);
    expect(await readRanking()).toEqual(['1 B 200', '2 A 250']);
    expect(await readDeviceRanking(desktop.services, segmentId)).toEqual(await readRanking());

    await desktop.services.segments.deleteSegment(segmentId);
    await syncPhone(phone);
    expect(await phone.services.segments.listActivityEfforts(activityId)).toEqual([]);
  });

  it('drops the efforts that a new version of the line does not match', async () => {
    const { database, readRanking } = await createSegmentFixture();
    expect(await readRanking()).toEqual(['1 A 250']);
    const [{ id }] = await segmentTable.readAll(database);
    const [{ record: previousRecord }] = await readStoredRecords(database, 'segments', [id]);
    const points = getValue(previousRecord, 'points').toReversed();
    const record = writeFields(previousRecord, { points }, { timeMs: 0, deviceId: 'other' });
    await database.executeBatch([
      ...buildRecordWriteStatements('segments', [{ record, previousRecord, deletedAtMs: null }]),
      ...segmentTable.buildDerivedStatements([{ record, previousRecord }]),
    ]);
    expect(await readRanking()).toEqual([]);
  });

  it('reads no track that only surrounds the segment, and none after an edit of text', async () => {
    const sqlTexts = [];
    const database = observeDatabase(await createTestDatabase(), texts => sqlTexts.push(...texts));
    const { services, activityId, segmentId, addRun, readRanking } = await createSegmentFixture({
      database,
    });
    await addRun({
      day: 2,
      path: [
        [-300, 0],
        [-300, 2000],
        [300, 2000],
      ],
    });
    sqlTexts.length = 0;
    await services.activities.updateActivity(activityId, { title: 'Z' });
    await services.segments.updateSegment(segmentId, { name: 'Z' });
    expect(await readRanking()).toEqual(['1 Z 250']);
    expect(sqlTexts.filter(sql => sql.includes('track_chunks'))).toEqual([]);
  });

  it('honours a pause in a track that is not indexed yet, and in one that is', async () => {
    const { services, database, activityId, addRun, readRanking } = await createSegmentFixture();
    await addRun({ title: 'B', day: 2, intervalS: 50, pauses: [{ startS: 200, endS: 250 }] });
    await addRun({ title: 'C', day: 3, intervalS: 50 });
    expect(await readRanking()).toEqual(['1 A 250', '1 C 250']);

    await database.executeBatch([{ sql: 'UPDATE track_chunks SET seekIndex = NULL' }]);
    const input = { activityId, name: 'Ramp', startS: 100, endS: 300 };
    const { id } = await services.segments.createSegment(input);
    expect(await readDeviceRanking(services, id)).toEqual(['1 A 200', '1 C 200']);
  });

  it('reports progress and resumes after a restart', async () => {
    const { services, activityId, restartServices } = await createSegmentFixture();
    await services.activities.saveDrafts(
      Array.from({ length: 310 }, (_, index) => buildPathDraft({ day: 2 + index, intervalS: 25 })),
    );
    await services.tasks.waitForJobs();
    services.subscribe(event => event.kind === 'segmentSearch' && queueMicrotask(services.close));
    const input = { activityId, name: 'Ramp', startS: 100, endS: 300 };
    const { id: segmentId } = await services.segments.createSegment(input);
    await services.tasks.waitForJobs();
    expect(await services.segments.getSegment(segmentId)).toMatchObject({ effortCount: 300 });

    const { tasks, segments, subscribe } = await restartServices();
    const progressEvents = [];
    subscribe(event => event.kind === 'effortScan' && progressEvents.push(event));
    await tasks.waitForJobs();
    expect(progressEvents.at(-1)).toMatchObject({ completedCount: 11, totalCount: 11 });
    const { effortCount, efforts } = await segments.getSegment(segmentId, { limit: 5 });
    expect([effortCount, efforts.length]).toEqual([311, 5]);
  });
});
