import { expect } from 'vitest';
import { buildFileActivity, buildFit, buildGpx } from '../activityFiles.js';
import { buildTrackDraft, saveActivity } from '../buildDraft.js';
import { readLibrary } from '../sync/readLibrary.js';
import { createDevices, pairDevices, syncPhone } from '../sync/syncDevices.js';

export const RUN = {
  startTime: '2026-06-01T07:00:00Z',
  durationS: 600,
  distanceM: 1800,
  intervalS: 5,
  lat: 51.45,
  lon: -2.6,
};

const addValues = values => ({ ...RUN, getPoint: () => values });

/** Copies of RUN. `values` are those of each point, such as `{hr: 150}`. */
export const buildRunGpx = (values, fields) =>
  buildGpx(buildFileActivity({ ...addValues(values), ...fields }));
export const buildRunFit = values => buildFit(buildFileActivity(addValues(values)));
export const buildWatchDraft = (values, fields) =>
  buildTrackDraft({ ...addValues(values), source: 'health', sourceId: 'health:1', ...fields });
export const buildRecordingDraft = (values, fields) =>
  buildTrackDraft({
    ...addValues(values),
    source: 'recorded',
    sourceId: 'recording:1',
    recordingReport: { interruptions: { count: 0 } },
    ...fields,
  });

/** The result of createTestServices, with its services and a few shortcuts as its own properties. */
export function addShortcuts(device) {
  const { services, fileSystem } = device;
  const readBytes = async ({ path, sizeBytes }) =>
    Buffer.from(await fileSystem.readChunk(path, 0, sizeBytes));
  return {
    ...device,
    ...services,
    readBytes,
    exportBackup: async () => readBytes(await services.backup.exportBackup()),
    restoreBackup: bytes => services.backup.restoreBackup(fileSystem.addFile('backup.zip', bytes)),
    saveDraft: async draft => (await saveActivity(services, draft)).id,
    deliverDraft: draft => services.activities.saveDrafts([draft], { isAutomatic: true }),
    updateActivity: services.activities.updateActivity,
    deleteActivity: id => services.activities.deleteActivities([id]),

    /** Resolves the import's result, with the `id` of its first activity. */
    async importFile(content) {
      const result = await services.fileImport.importFiles({
        files: [fileSystem.addFile('file', content)],
      });
      return { ...result, id: result.files[0].activities[0]?.id };
    },

    addShoes: async (name, fields) =>
      (
        await services.equipment.createEquipment({
          name,
          type: 'shoe',
          startDate: '2026-01-01',
          ...fields,
        })
      ).id,

    /** Each item's usage by its name, rounded to 0.1 km. */
    async readUsedKm() {
      const items = await services.equipment.listEquipment();
      return Object.fromEntries(items.map(({ name, usedKm }) => [name, Number(usedKm.toFixed(1))]));
    },

    /** Every activity in full, the earliest first. */
    async listActivities() {
      await services.tasks.waitForJobs();
      const { rows } = await services.list.getPage({ sort: { field: 'date', direction: 'asc' } });
      return Promise.all(rows.map(({ id }) => services.activities.getActivity(id)));
    },
  };
}

/**
 * A phone whose clock is off by `clockErrorMs` and a desktop, which are apart until `syncDevices`.
 * That pairs them if needed, checks that they agree, and resolves the activities. It needs Vitest's
 * fake timers. `createPhoneHarness(adapters)` replaces createTestServices for the phone.
 */
export async function createDevicePair(clockErrorMs = 0, createPhoneHarness) {
  const devices = await createDevices(createPhoneHarness);
  const [phone, desktop] = [devices.phone, devices.desktop].map(addShortcuts);
  phone.clock.advanceTime(clockErrorMs);
  let isPaired = false;

  async function syncDevices() {
    const status = await (isPaired ? syncPhone(phone) : pairDevices(phone, desktop));
    isPaired = true;
    expect(status).toMatchObject({ state: 'synced' });
    const activities = await phone.listActivities();
    expect(await desktop.listActivities()).toEqual(activities);
    expect(await readLibrary(desktop)).toEqual(await readLibrary(phone));
    return activities;
  }

  return { phone, desktop, syncDevices };
}
