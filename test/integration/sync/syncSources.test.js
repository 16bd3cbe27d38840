// Whatever a source can store, the other device must accept.
import { createDatabase } from '@lapwing/desktop/adapters/createDatabase.js';
import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createFakeRecordAdapters } from '../../fakes/createFakeRecordAdapters.js';
import { createFakeSyncNetwork } from '../../fakes/createFakeSyncNetwork.js';
import { buildFileActivity, buildGpx } from '../../support/activityFiles.js';
import { buildTrackDraft, saveActivity } from '../../support/buildDraft.js';
import {
  getCorpusPath,
  HAS_CORPUS,
  listCorpusEntries,
  MISSING_CORPUS_MESSAGE,
} from '../../support/corpus.js';
import { createHealthTestServices } from '../../support/health/createHealthTestServices.js';
import { waitForHealthCheck } from '../../support/health/waitForHealthCheck.js';
import {
  copyReleasedDatabase,
  readReleasedFile,
  RELEASED_FORMATS,
} from '../../support/releasedFormats.js';
import { readLibrary } from '../../support/sync/readLibrary.js';
import {
  createDesktop,
  createDevices,
  createPhone,
  pairDevices,
  syncPhone,
} from '../../support/sync/syncDevices.js';

function importFiles({ services, fileSystem }, entries) {
  return services.fileImport.importFiles({
    files: entries.map(entry => fileSystem.addFile(...entry)),
  });
}

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  // Cutting this to a maximum length splits a surrogate pair.
  fc.constant(`a${'🏃'.repeat(10_001)}`),
);
const numberArbitrary = fc.oneof(fc.double({ min: -100, max: 300 }), fc.double());
const timeArbitrary = fc.integer({ min: -500, max: 5000 });
const columnArbitrary = fc.array(numberArbitrary, { minLength: 6, maxLength: 6 });
const buildOptionalFields = (names, arbitrary, requiredKeys = []) =>
  fc.record(Object.fromEntries(names.map(name => [name, arbitrary])), {
    requiredKeys,
    noNullPrototype: true,
  });

const draftArbitrary = fc.record({
  source: fc.constantFrom('file', 'manual'),
  sport: fc.constantFrom('run', 'other'),
  title: textArbitrary,
  notes: textArbitrary,
  place: textArbitrary,
  tags: fc.array(textArbitrary, { maxLength: 2 }),
  deviceTotals: buildOptionalFields(
    ['elapsedS', 'durationS', 'distanceM', 'ascentM', 'avgHr'],
    timeArbitrary,
  ),
  series: buildOptionalFields(
    ['t', 'lat', 'lon', 'distM', 'eleM', 'hr', 'powerW', 'speedMps', '7'],
    columnArbitrary,
    ['t'],
  ),
  laps: fc.array(fc.record({ startS: timeArbitrary })),
  pauses: fc.array(fc.record({ startS: timeArbitrary, endS: timeArbitrary })),
});

describe('sync', () => {
  it('carries activities from arbitrary drafts', async () => {
    const drafts = fc
      .sample(draftArbitrary, { numRuns: 200, seed: 1 })
      .map((draft, index) => ({ ...draft, startTimeMs: Date.UTC(2000, 0, 1 + index) }));
    const { phone, desktop } = await createDevices();
    await phone.services.activities.saveDrafts(drafts);
    expect(await pairDevices(phone, desktop)).toMatchObject({ state: 'synced', errorCode: null });
    expect((await readLibrary(desktop)).activities).toHaveLength(drafts.length);
  });

  it('carries every activity of the corpus unchanged', async ({ skip }) => {
    skip(!HAS_CORPUS, MISSING_CORPUS_MESSAGE);
    const { phone, desktop } = await createDevices();
    const entries = listCorpusEntries().map(({ file }) => [
      file,
      readFileSync(getCorpusPath(file)),
    ]);
    const { importedCount } = await importFiles(desktop, entries);
    expect(await pairDevices(phone, desktop)).toMatchObject({ state: 'synced', errorCode: null });

    const library = await readLibrary(phone);
    expect(library.activities.length).toBeGreaterThanOrEqual(importedCount);
    expect(library).toEqual(await readLibrary(desktop));
  });

  it.each(RELEASED_FORMATS)(
    'carries the library of format %s as its backup restores it',
    async formatName => {
      const database = createDatabase(await copyReleasedDatabase(formatName));
      onTestFinished(database.close);
      const network = createFakeSyncNetwork();
      const phone = await createPhone(network);
      await pairDevices(phone, await createDesktop(network, { database }));

      const restored = await createPhone(network);
      const backupFile = restored.fileSystem.addFile(
        'backup.zip',
        readReleasedFile(formatName, 'backup.zip'),
      );
      await restored.services.backup.restoreBackup(backupFile);
      expect(await readLibrary(phone)).toEqual(await readLibrary(restored));
    },
  );

  it("keeps the desktop's copy of a file whose import was undone on the phone", async () => {
    const { phone, desktop } = await createDevices();
    const entries = [['run.gpx', buildGpx(buildFileActivity())]];
    await importFiles(desktop, entries);
    await phone.services.fileImport.undoImport((await importFiles(phone, entries)).undoId);
    await pairDevices(phone, desktop);
    expect((await readLibrary(phone)).activities).toHaveLength(1);
  });

  it.each(['phone', 'desktop'])(
    'keeps files that both devices imported when the %s undoes its import after the sync',
    async deviceName => {
      const devices = await createDevices();
      // Either of two random ids can survive, so there are several pairs.
      const entries = Array.from({ length: 12 }, (_, index) => [
        `${index}.gpx`,
        buildGpx(buildFileActivity({ startTime: `2026-05-${10 + index}T07:00:00Z` })),
      ]);
      const { phone, desktop } = devices;
      const results = {
        phone: await importFiles(phone, entries),
        desktop: await importFiles(desktop, entries),
      };
      await pairDevices(phone, desktop);
      await devices[deviceName].services.fileImport.undoImport(results[deviceName].undoId);
      await syncPhone(phone);
      expect((await readLibrary(phone)).activities).toHaveLength(entries.length);
      expect(await readLibrary(desktop)).toEqual(await readLibrary(phone));
    },
  );

  it('undoes on both devices an import that only one of them made', async () => {
    const { phone, desktop } = await createDevices();
    const { undoId } = await importFiles(phone, [['run.gpx', buildGpx(buildFileActivity())]]);
    await pairDevices(phone, desktop);
    expect(await phone.services.fileImport.undoImport(undoId)).toEqual({ keptCount: 0 });
    await syncPhone(phone);
    expect((await readLibrary(desktop)).activities).toEqual([]);
  });

  it('keeps a trim when the other device completes the recording later', async () => {
    const network = createFakeSyncNetwork();
    const phone = await createPhone(network, createFakeRecordAdapters().coreAdapters);
    const desktop = await createDesktop(network);
    const recording = buildTrackDraft({
      source: 'recorded',
      sourceId: 'a',
      recordingReport: { gaps: { count: 0 } },
    });
    const { id } = await saveActivity(phone.services, recording);
    await pairDevices(phone, desktop);

    await phone.services.sync.setEnabled(false);
    await phone.services.repair.trimActivity(id, { startS: 0, endS: 300 });
    desktop.clock.advanceTime(60_000);
    await saveActivity(desktop.services, buildTrackDraft({ getPoint: () => ({ hr: 150 }) }));
    await phone.services.sync.setEnabled(true);
    await syncPhone(phone);
    expect(await desktop.services.activities.getActivity(id)).toMatchObject({
      elapsedS: 300,
      pointCount: 301,
    });
    expect(await readLibrary(phone)).toEqual(await readLibrary(desktop));
  });

  it('carries health samples to the desktop', async () => {
    const network = createFakeSyncNetwork();
    const phone = await createHealthTestServices({
      isConnected: false,
      syncTransport: network.createPhoneTransport(),
    });
    const desktop = await createDesktop(network);
    const startMs = phone.clock.getTimeMs() - 1000;
    phone.device.addReadings([{ type: 'weight', startMs, endMs: startMs, value: 71 }]);
    await phone.health.connect();
    await waitForHealthCheck(phone.health);
    await pairDevices(phone, desktop);
    expect(await desktop.services.healthSamples.listSamples()).toEqual([
      { date: '2026-10-06', type: 'weight', value: 71 },
    ]);
  });
});
