// One device removes or replaces an activity to which the other has just added something.
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { buildFileActivity, buildGpx } from '../../support/activityFiles.js';
import { buildDraft, buildTrackDraft, saveActivity } from '../../support/buildDraft.js';
import { buildZip } from '../../support/buildZip.js';
import { buildStravaEntries } from '../../support/import/accountExports.js';
import { readLibrary } from '../../support/sync/readLibrary.js';
import { createSimulatedDevices, syncUntilStable } from '../../support/sync/simulatedDevices.js';
import { syncUntilDisconnected } from '../../support/sync/syncDevices.js';

const WORKOUT = {
  startTime: '2026-05-03T07:00:00Z',
  durationS: 600,
  distanceM: 2000,
  intervalS: 20,
  lat: 51.4545,
  lon: -2.5879,
};
const GPX = buildGpx(buildFileActivity(WORKOUT));
const FILE = buildTrackDraft({ ...WORKOUT, sourceId: 'gpx' });
const buildHrDraft = fields =>
  buildTrackDraft({ ...WORKOUT, getPoint: () => ({ hr: 150 }), ...fields });
const WATCH = buildHrDraft({ source: 'health', sourceId: 'health:1' });
const WATCH_SUMMARY = {
  ...WATCH,
  ...buildDraft({ startTime: WORKOUT.startTime, durationS: 600, distanceM: 2000 }),
  series: undefined,
};
const RECORDING = buildHrDraft({
  source: 'recorded',
  sourceId: 'recording:1',
  recordingReport: {},
});
const OVERLAP = buildTrackDraft({
  ...WORKOUT,
  sourceId: 'fit',
  distanceM: 2300,
  getPoint: () => ({ powerW: 200 }),
});

beforeEach(() => void vi.useFakeTimers());

// Device ids decide between equal versions.
describe.each([
  ['ascending', 1],
  ['descending', -1],
])('with %s ids', (_, idDirection) => {
  let devices;
  let phone;
  let desktop;

  beforeEach(async () => {
    let idCount = 0;
    devices = await createSimulatedDevices(() => 0.5 + (idDirection * idCount++) / 10_000, [0]);
    ({ desktop } = devices);
    [phone] = devices.phones;
  });

  /** The services of `device`, a minute later. */
  function getServicesLater(device) {
    for (const { clock } of [phone, desktop]) clock.advanceTime(60_000);
    return device.services;
  }

  const saveDraft = async (device, draft) =>
    (await saveActivity(getServicesLater(device), draft)).id;

  /** Resolves the function that undoes the import. */
  async function importFile(device, content) {
    const files = [device.fileSystem.addFile('file', content)];
    const { undoId } = await getServicesLater(device).fileImport.importFiles({ files });
    return () => getServicesLater(device).fileImport.undoImport(undoId);
  }

  // Two messages start a sync, the third carries the records, and the fourth any tracks.
  const sendWithoutFetching = (messageCount = 4) =>
    syncUntilDisconnected({ phone, network: devices.network }, { messageCount });

  async function syncAndListActivities() {
    await syncUntilStable(devices);
    const library = await readLibrary(desktop);
    expect(await readLibrary(phone)).toEqual(library);
    return Promise.all(
      library.activities.map(({ id }) => phone.services.activities.getActivity(id)),
    );
  }

  describe('an undone import', () => {
    it('keeps the same file that the other device has combined with it', async () => {
      const undoImport = await importFile(phone, GPX);
      await importFile(desktop, GPX);
      await sendWithoutFetching();
      await undoImport();
      expect(await syncAndListActivities()).toMatchObject([{ pointCount: 31 }]);
    });

    it("keeps the equipment and links of the other device's import of the same archive", async () => {
      const archive = await buildZip(buildStravaEntries());
      const undoImport = await importFile(phone, archive);
      await importFile(desktop, archive);
      await sendWithoutFetching();
      await undoImport();
      expect(await syncAndListActivities()).toHaveLength(3);
      expect(await phone.services.equipment.listEquipment()).toMatchObject([
        { usedKm: 2 },
        { usedKm: 2 },
      ]);
    });

    it('keeps a recording that the other device has merged into it', async () => {
      const undoImport = await importFile(desktop, GPX);
      await syncUntilStable(devices);
      await saveDraft(phone, RECORDING);
      await undoImport();
      expect(await syncAndListActivities()).toMatchObject([{ avgHr: 150, recordingReport: {} }]);
    });

    it('keeps an activity that the other device has edited', async () => {
      const undoImport = await importFile(desktop, GPX);
      const [{ id }] = await syncAndListActivities();
      await getServicesLater(phone).activities.updateActivity(id, { notes: 'Windy' });
      await undoImport();
      expect(await syncAndListActivities()).toMatchObject([{ notes: 'Windy' }]);
    });

    it('that completed an activity keeps what the other device has added to it', async () => {
      await saveDraft(phone, WATCH_SUMMARY);
      await syncUntilStable(devices);
      await saveDraft(phone, RECORDING);
      await (
        await importFile(desktop, GPX)
      )();
      expect(await syncAndListActivities()).toMatchObject([{ avgHr: 150, pointCount: 31 }]);
    });

    it('that completed an activity is undone on both devices', async () => {
      await saveDraft(phone, WATCH_SUMMARY);
      await syncUntilStable(devices);
      const undoImport = await importFile(desktop, GPX);
      await syncUntilStable(devices);
      await undoImport();
      expect(await syncAndListActivities()).toMatchObject([{ pointCount: 0 }]);
    });
  });

  it('a late route survives the combination of its activity with another copy', async () => {
    await saveDraft(phone, WATCH_SUMMARY);
    await saveDraft(desktop, { ...WATCH_SUMMARY, sourceId: 'api:fitbit:1' });
    await sendWithoutFetching(3);
    await saveDraft(phone, WATCH);
    expect(await syncAndListActivities()).toMatchObject([{ avgHr: 150, pointCount: 31 }]);
  });

  it('a recording that is completed while it is combined stays one activity', async () => {
    await saveDraft(phone, RECORDING);
    await saveDraft(desktop, FILE);
    await sendWithoutFetching();
    await saveDraft(phone, WATCH);
    expect(await syncAndListActivities()).toHaveLength(1);
  });

  it.each([
    ['another source', FILE],
    ['the same source', WATCH_SUMMARY],
  ])('series that both devices add to an activity from %s are combined', async (_, draft) => {
    await saveDraft(phone, draft);
    await syncUntilStable(devices);
    await saveDraft(phone, WATCH);
    await saveDraft(
      desktop,
      buildTrackDraft({ ...WORKOUT, sourceId: 'tcx', getPoint: () => ({ powerW: 200 }) }),
    );
    expect(await syncAndListActivities()).toMatchObject([{ avgHr: 150, avgPowerW: 200 }]);
  });

  it('a deletion spares a recording that the other device has merged into the activity', async () => {
    const id = await saveDraft(desktop, FILE);
    await syncUntilStable(devices);
    await saveDraft(phone, RECORDING);
    await getServicesLater(desktop).activities.deleteActivities([id]);
    const activities = await syncAndListActivities();
    expect(activities).toMatchObject([{ recordingReport: {} }]);

    await getServicesLater(desktop).activities.deleteActivities([activities[0].id]);
    expect(await syncAndListActivities()).toEqual([]);
  });

  it("a deletion spares the other device's own copy if that holds a recording", async () => {
    const id = await saveDraft(desktop, FILE);
    await saveDraft(phone, FILE);
    await saveDraft(phone, RECORDING);
    await getServicesLater(desktop).activities.deleteActivities([id]);
    expect(await syncAndListActivities()).toMatchObject([{ recordingReport: {} }]);
  });

  it("a merged activity takes in the other device's copy of one of its parts", async () => {
    const overlapId = await saveDraft(desktop, OVERLAP);
    // The phone gets the activity, but not the feed position, so it will send the activity back.
    await syncUntilDisconnected({ phone, network: devices.network }, { messageCount: 4 });
    await saveDraft(phone, FILE);
    await desktop.services.attention.mergeActivities(overlapId, await saveDraft(desktop, FILE));
    expect(await syncAndListActivities()).toHaveLength(1);
  });

  describe('two overlapping activities that one device merges', () => {
    let ids;
    let undoId;

    beforeEach(async () => {
      ids = [await saveDraft(desktop, FILE), await saveDraft(desktop, OVERLAP)];
      await syncUntilStable(devices);
      ({ undoId } = await getServicesLater(desktop).attention.mergeActivities(...ids));
    });

    it('are not both lost when the other device deletes one of them', async () => {
      await getServicesLater(phone).activities.deleteActivities([ids[0]]);
      expect(await syncAndListActivities()).toMatchObject([{ avgPowerW: 200 }]);
    });

    it('keep a series that arrives before the merge is undone', async () => {
      await saveDraft(desktop, buildHrDraft({ sourceId: 'gpx' }));
      await desktop.services.undo.undoChange(undoId);
      expect(await syncAndListActivities()).toContainEqual(expect.objectContaining({ avgHr: 150 }));
    });

    it('get what the other device adds to one of them', async () => {
      await saveDraft(phone, WATCH);
      expect(await syncAndListActivities()).toMatchObject([{ avgHr: 150, avgPowerW: 200 }]);
    });
  });
});
