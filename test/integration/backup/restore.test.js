import { seedDemoData } from '@lapwing/dev/demo/seedDemoData.js';
import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { createFakeClock } from '../../fakes/createFakeClock.js';
import {
  createBackupHarness,
  createSampleHarness,
  readZipTexts,
} from '../../support/backup/createBackupHarness.js';
import { SAMPLE_RUN, SAMPLE_SHOES } from '../../support/backup/seedSampleLibrary.js';
import { buildDraft, buildTrackDraft, saveActivity } from '../../support/buildDraft.js';
import { buildZip } from '../../support/buildZip.js';
import {
  getCorpusPath,
  HAS_CORPUS,
  listCorpusEntries,
  MISSING_CORPUS_MESSAGE,
} from '../../support/corpus.js';
import { createTestDatabase } from '../../support/createTestServices.js';
import { createFillableDatabase } from '../../support/recorder/createFillableDatabase.js';
import { readLibrary } from '../../support/sync/readLibrary.js';

const MANIFEST_NAME = 'lapwing-backup.json';
const WITH_FILES = { hasActivityFiles: true };

/** readLibrary, with what is derived from the records. */
async function readState(harness) {
  await harness.services.tasks.waitForJobs();
  const readDerivedRows = tableName =>
    harness.database.queryRows(
      `SELECT ${tableName}.* FROM ${tableName} JOIN activities ON id = activityId
        WHERE deleted = 0 ORDER BY 1, 2, 3`,
    );
  return {
    ...(await readLibrary(harness)),
    bests: await readDerivedRows('bests'),
    zoneTimes: await readDerivedRows('zone_times'),
    ledger: await readDerivedRows('equipment_ledger'),
    efforts: await readDerivedRows('segment_efforts'),
  };
}

const readChangeCount = async ({ database }) =>
  (await database.queryRows('SELECT changeSeq FROM device'))[0].changeSeq;

async function expectRoundTrip(harness, request) {
  const expectedState = await readState(harness);
  const bytes = await harness.exportBytes(request);
  await harness.services.backup.deleteAllData();
  expect(await harness.countRows('activities')).toBe(0);
  await harness.restoreBytes(bytes);
  expect(await readState(harness)).toEqual(expectedState);
}

describe('a round trip', () => {
  it('keeps every record and track of a seeded library', async () => {
    const harness = await createSampleHarness();
    await seedDemoData(harness.services, {
      count: 150,
      fullTrackCount: 4,
      nowMs: Date.UTC(2026, 4),
    });
    await harness.services.activities.updateActivity(harness.runId, {
      distanceM: 5000,
      durationS: 1700,
    });
    await expectRoundTrip(harness);
  });

  it('keeps every record and track of the corpus', async ({ skip }) => {
    skip(!HAS_CORPUS, MISSING_CORPUS_MESSAGE);
    const harness = await createBackupHarness();
    const files = listCorpusEntries().map(({ file }) => [file, readFileSync(getCorpusPath(file))]);
    await harness.importContents(Object.fromEntries(files));
    await expectRoundTrip(harness);
  });

  it('X1: gives the same values in another time zone, with Pro data read-only', async () => {
    const source = await createSampleHarness();
    const deviceSettings = { settings: { unitSystem: 'imperial' } };
    const clock = createFakeClock({ timeZone: 'Pacific/Auckland' });
    const target = await createBackupHarness({ clock, billingService: undefined });
    const result = await target.restoreBytes(await source.exportBytes({ deviceSettings }));

    const { activities, equipment, subscription } = target.services;
    expect(result).toMatchObject({
      deviceSettings,
      writtenCounts: { activities: 3, equipment: 3 },
    });
    expect(await activities.getActivity(source.runId)).toMatchObject(SAMPLE_RUN);
    expect((await activities.getActivity(source.manualSwimId)).localDate).toBe('2026-06-03');
    expect(await equipment.listEquipment()).toContainEqual(expect.objectContaining(SAMPLE_SHOES));
    expect((await subscription.getEntitlement()).status).toBe('lapsed');
    await expectRoundTrip(target);
  });

  it('X2: restores 10,000 activities once, and refuses a copy that is cut short', async () => {
    const source = await createBackupHarness();
    const { activities, equipment } = source.services;
    const drafts = Array.from({ length: 10_000 }, (_, index) => {
      const startTime = new Date(Date.UTC(2010, 0, 1, 12 * index)).toISOString();
      return index < 400
        ? buildDraft({ startTime })
        : buildTrackDraft({ startTime, durationS: 1, distanceM: 3, utcOffsetS: 0 });
    });
    await activities.saveDrafts(drafts);
    for (let index = 0; index < 12; index++) {
      const item = { name: `Pair ${index}`, type: 'shoe', startDate: '2026-01-01' };
      const { id } = await equipment.createEquipment(item);
      if (index < 3) await equipment.retireEquipment(id);
    }
    const bytes = await source.exportBytes();

    const { services, restoreBytes, countRows } = await createBackupHarness();
    const readCounts = () =>
      Promise.all([
        countRows('activities'),
        countRows('sources', 'trackId NOTNULL'),
        countRows('equipment'),
        services.equipment.listEquipment().then(items => items.filter(item => item.retired).length),
      ]);
    await expect(restoreBytes(bytes.subarray(0, 0.7 * bytes.length))).rejects.toMatchObject({
      code: 'damaged_backup',
    });
    expect(await readCounts()).toEqual([0, 0, 0, 0]);
    await restoreBytes(bytes);
    expect(await readCounts()).toEqual([10_000, 9600, 12, 3]);
    expect((await restoreBytes(bytes)).writtenCounts).toEqual({});
    expect(await readCounts()).toEqual([10_000, 9600, 12, 3]);
  });

  it("keeps apart a free user's like activities that are in different parts", async () => {
    const harness = await createBackupHarness({ billingService: undefined });
    const { services } = harness;
    const { startTimeMs } = await saveActivity(services, buildDraft());
    await seedDemoData(services, {
      count: 120,
      fullTrackCount: 0,
      routeCount: 0,
      nowMs: Date.UTC(2025, 0),
    });
    const { id } = await saveActivity(services, buildDraft({ startTime: '2026-07-01T07:00:00Z' }));
    await services.activities.updateActivity(id, { startTimeMs });
    await saveActivity(services, buildDraft({ source: 'manual' }));
    await expectRoundTrip(harness);
  });

  it('includes what changes during the export, with one file for each activity', async () => {
    const source = await createSampleHarness();
    const { database, services, runId } = source;
    const { queryRows } = database;
    let edit;
    database.queryRows = (sql, params) => {
      if (sql.includes('FROM track_chunks'))
        edit ??= services.activities.updateActivity(runId, { rpe: 9 });
      return queryRows(sql, params);
    };
    const bytes = await source.exportBytes(WITH_FILES);
    await edit;

    const target = await createBackupHarness();
    await target.restoreBytes(bytes);
    expect((await target.services.activities.getActivity(runId)).rpe).toBe(9);
    expect(
      Object.keys(readZipTexts(bytes)).filter(name => name.startsWith('activities/')),
    ).toHaveLength(3);
  });

  it.each(['', 'My backup/'])('accepts a backup that was repacked under "%s"', async prefix => {
    const source = await createSampleHarness();
    const entries = Object.entries(readZipTexts(await source.exportBytes(WITH_FILES)))
      .reverse()
      .map(([name, text]) => [prefix + name, text]);
    const target = await createBackupHarness();
    await target.restoreBytes(
      await buildZip({
        ...Object.fromEntries(entries),
        [`__MACOSX/${prefix}._${MANIFEST_NAME}`]: '\0',
      }),
    );
    expect(await readState(target)).toEqual(await readState(source));
  });
});

describe('a restore into a used library', () => {
  it('brings back what was deleted, and keeps later edits and additions', async () => {
    const harness = await createSampleHarness();
    const { services, runId, trainerRideId } = harness;
    const { activities, equipment } = services;
    const bytes = await harness.exportBytes();
    const expectedItems = await equipment.listEquipment();
    harness.clock.advanceTime(1000);
    await activities.deleteActivities([runId]);
    await activities.updateActivity(harness.manualSwimId, { title: 'Later title' });
    await equipment.deleteEquipment((await activities.getActivity(trainerRideId)).equipmentIds[0]);
    await saveActivity(
      services,
      buildDraft({ startTime: '2026-08-01T07:00:00Z', equipmentIds: [] }),
    );

    await harness.restoreBytes(bytes);
    expect(await activities.getActivity(runId)).toMatchObject(SAMPLE_RUN);
    expect((await activities.getActivity(harness.manualSwimId)).title).toBe('Later title');
    expect(await equipment.listEquipment()).toMatchObject(
      expectedItems.map(({ id, usedKm, usedH }) => ({ id, usedKm, usedH })),
    );
    expect(await harness.countRows('activities')).toBe(4);
    expect((await harness.restoreBytes(bytes)).writtenCounts).toEqual({});
  });

  it('does not delete what a later backup lacks', async () => {
    const source = await createSampleHarness();
    const target = await createBackupHarness();
    await target.restoreBytes(await source.exportBytes());
    await source.services.activities.deleteActivities([source.runId]);
    await target.restoreBytes(await source.exportBytes());
    expect(await target.services.activities.getActivity(source.runId)).toMatchObject(SAMPLE_RUN);
  });

  it('combines copies of one workout once, whichever id survives', async () => {
    const harnesses = [await createBackupHarness(), await createBackupHarness()];
    const backups = [];
    for (const { services, exportBytes } of harnesses) {
      await saveActivity(services, buildTrackDraft({ sourceId: 'file:1' }));
      backups.unshift(await exportBytes());
    }
    for (const [index, harness] of harnesses.entries()) {
      await harness.restoreBytes(backups[index]);
      expect(await harness.countRows('activities')).toBe(1);
      const changeCount = await readChangeCount(harness);
      await harness.restoreBytes(backups[index]);
      expect(await readChangeCount(harness)).toBe(changeCount);
    }
  });
});

describe('a refused restore', () => {
  const getLastPartName = texts => Object.keys(texts).findLast(name => name.startsWith('data/'));
  const replaceText = (getName, pattern, replacement) => bytes => {
    const texts = readZipTexts(bytes);
    const name = getName(texts);
    return buildZip({ ...texts, [name]: texts[name].replace(pattern, replacement) });
  };
  const editLastPart = (...args) => replaceText(getLastPartName, ...args);
  const editManifest = (...args) => replaceText(() => MANIFEST_NAME, ...args);

  function flipByteOfLastPart(bytes) {
    bytes[bytes.indexOf(getLastPartName(readZipTexts(bytes))) + 900] ^= 1;
    return bytes;
  }

  function understateManifestSize(bytes) {
    // In the central directory, the uncompressed size starts 22 bytes before the name.
    bytes.writeUInt32LE(1, bytes.lastIndexOf(MANIFEST_NAME) - 22);
    return bytes;
  }

  function repeatManifest(bytes) {
    const text = readZipTexts(bytes)[MANIFEST_NAME];
    return buildZip({ [`a/${MANIFEST_NAME}`]: text, [`b/${MANIFEST_NAME}`]: text });
  }

  it.each([
    ['a wrong size', 'damaged_backup', understateManifestSize],
    ['a flipped bit', 'damaged_backup', flipByteOfLastPart],
    ['invalid JSON', 'damaged_backup', editLastPart(/.$/, '')],
    ['an unknown table', 'damaged_backup', editLastPart('"sources"', '"local_values"')],
    ['a missing part', 'damaged_backup', editManifest(/(?<="partCount": )/, '1')],
    ['missing records', 'damaged_backup', editManifest('"sources": 3', '"sources": 4')],
    ['a later format', 'backup_too_new', editManifest(/.*/s, '{"formatVersion": 999}')],
    ['two backups', 'several_backups', repeatManifest],
    ['another archive', 'not_a_backup', () => buildZip({ 'run.gpx': '<gpx/>' })],
    ['another file', 'not_a_backup', () => '<gpx/>'],
    ['an empty file', 'not_a_backup', () => ''],
  ])('changes nothing for %s', async (_, code, alterBytes) => {
    const bytes = await alterBytes(await (await createSampleHarness()).exportBytes());
    const target = await createBackupHarness();
    const changeCount = await readChangeCount(target);
    await expect(target.restoreBytes(bytes)).rejects.toMatchObject({ code });
    expect(await readChangeCount(target)).toBe(changeCount);
  });

  it('is what file import gives a backup, whose activity files hold only part of it', async () => {
    const bytes = await (await createSampleHarness()).exportBytes(WITH_FILES);
    const { lines } = await (await createBackupHarness()).importContents({ 'a.zip': bytes });
    expect(lines).toEqual(['a.zip lapwing_backup']);
  });
});

describe('an interrupted restore', () => {
  it.each([
    ['a full disk', () => true, { code: 'storage_full' }],
    [
      'Cancel',
      ({ tasks }) => void tasks.cancelTask('restore'),
      { isCancelled: true, deviceSettings: null },
    ],
  ])('reports %s, and is completed by the next one', async (_, interrupt, expectedOutcome) => {
    const source = await createSampleHarness();
    const bytes = await source.exportBytes();
    let remainingWriteCount = Infinity;
    const isFull = () => remainingWriteCount-- === 0 && interrupt(target.services);
    const target = await createBackupHarness({
      database: createFillableDatabase(await createTestDatabase(), isFull),
    });
    remainingWriteCount = 1;
    const outcome = await target.restoreBytes(bytes, { taskId: 'restore' }).catch(error => error);
    expect(outcome).toMatchObject(expectedOutcome);
    expect(await target.countRows('activities')).toBe(0);

    await target.restoreBytes(bytes);
    expect(await readState(target)).toEqual(await readState(source));
  });
});
