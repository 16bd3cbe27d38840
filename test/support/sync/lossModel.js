// Commands on one workout and some equipment, with a model of what each must leave behind. Every
// source of the workout has a series of its own, so the merged track shows which ones it still holds.
import { readActivityRecords } from '@lapwing/core/repositories/activityRecords.js';
import { listIds } from '@lapwing/shared/collections.js';
import { buildFileActivity, buildGpx } from '../activityFiles.js';
import { buildTrackDraft } from '../buildDraft.js';
import { buildZip } from '../buildZip.js';
import { buildStravaEntries, STRAVA_CSV } from '../import/accountExports.js';
import { syncUntilDisconnected } from './syncDevices.js';

export const WORKOUT = {
  startTime: '2026-05-03T07:00:00Z',
  durationS: 600,
  distanceM: 2000,
  intervalS: 20,
  lat: 51.4545,
  lon: -2.5879,
};

const buildFile = (seriesName, fields) =>
  buildGpx(buildFileActivity({ ...WORKOUT, getPoint: () => ({ [seriesName]: 90 }), ...fields }));

const buildSourceDraft = (seriesName, fields) =>
  buildTrackDraft({ ...WORKOUT, getPoint: () => ({ [seriesName]: 20 }), ...fields });

const FILES_BY_SERIES = {
  hr: buildFile('hr'),
  cadence: await buildZip({
    'activities.csv': STRAVA_CSV.slice(0, STRAVA_CSV.indexOf('11091356402')),
    'activities/501.gpx': buildFile('cadence'),
    'shoes.csv': buildStravaEntries()['shoes.csv'],
  }),
  // Overlaps the others without being their duplicate, so only the user merges it.
  powerW: buildFile('powerW', { distanceM: 2300 }),
};

// Deleting any copy of the workout deletes all others, except for these.
const INDEPENDENT_SERIES = ['powerW', 'recorded'];

async function pickActivity({ device: { database }, pickItem }) {
  const rows = await database.queryRows('SELECT id FROM activities WHERE deleted = 0', []);
  const activityIds = listIds(rows).sort();
  const [record] = await readActivityRecords(database, [pickItem(activityIds) ?? '']);
  return { record, activityIds };
}

async function pickEquipment({ device, pickItem }, type) {
  const items = await device.services.equipment.listEquipment();
  return pickItem(listIds(items.filter(item => !type || item.type === type)).sort());
}

// A source that adds nothing is only reported as a duplicate, and may go when the original does.
async function addSource(step, seriesName, saveSource) {
  const { device, model } = step;
  const hasSeries = async () =>
    (await readActivityRecords(device.database, (await pickActivity(step)).activityIds)).some(
      ({ measurement }) => measurement.seriesNames.includes(seriesName),
    );
  const hadSeries = await hasSeries();
  const source = { seriesName, result: await saveSource(device.services) };
  if (!hadSeries && (await hasSeries())) model.sources.push(source);
  return source;
}

const saveDraft = (step, seriesName, fields) =>
  addSource(step, seriesName, ({ activities }) =>
    activities.saveDrafts([buildSourceDraft(seriesName, fields)]),
  );

export const COMMANDS = {
  async importFile(step) {
    const { device, pickItem } = step;
    const [seriesName, content] = pickItem(Object.entries(FILES_BY_SERIES));
    const files = [device.fileSystem.addFile(seriesName, content)];
    device.latestImport = await addSource(step, seriesName, ({ fileImport }) =>
      fileImport.importFiles({ files }),
    );
  },

  async undoImport({ device: { latestImport, services }, model }) {
    await services.fileImport.undoImport(latestImport?.result.undoId ?? 'none');
    // An activity that two devices completed with one file holds that file's data once.
    const isUndone = source =>
      source === latestImport ||
      (latestImport.result.importedCount === 0 && source.seriesName === latestImport.seriesName);
    model.sources = model.sources.filter(source => !isUndone(source));
  },

  async saveRecording(step) {
    if (step.model.hasRecording) return;
    step.model.hasRecording = true;
    const fields = { source: 'recorded', sourceId: 'recording:1', recordingReport: {} };
    await saveDraft(step, 'recorded', fields);
  },

  // The second delivery brings a late series under the same source id.
  async deliverWatchWorkout(step) {
    const seriesName = step.model.watchDevice ? 'late' : 'watch';
    step.model.watchDevice ??= step.device;
    const fields = { source: 'health', sourceId: 'health:1' };
    await saveDraft({ ...step, device: step.model.watchDevice }, seriesName, fields);
  },

  async editActivity(step) {
    const { record } = await pickActivity(step);
    const shoeId = await pickEquipment(step, 'shoe');
    const changes = { title: `Title ${step.stepIndex}`, equipmentIds: shoeId ? [shoeId] : [] };
    if (record) await step.device.services.activities.updateActivity(record.id, changes);
  },

  async deleteActivity(step) {
    const { device, model } = step;
    const { record } = await pickActivity(step);
    if (!record) return;
    device.undoId = (await device.services.activities.deleteActivities([record.id])).undoId;
    model.deletedSeriesNames.push(...record.measurement.seriesNames);
  },

  async mergeActivities(step) {
    const { device } = step;
    const { activityIds } = await pickActivity(step);
    if (activityIds.length < 2) return;
    device.undoId = (await device.services.attention.mergeActivities(...activityIds)).undoId;
  },

  undoChange: ({ device }) => device.services.undo.undoChange(device.undoId ?? 'none'),

  async addBike({ device: { services }, model }) {
    const bike = await services.equipment.createEquipment({ name: 'Bike', type: 'bike' });
    const fields = { name: 'Chain', type: 'chain', bikeId: bike.id };
    model.equipmentIds.add(bike.id).add((await services.equipment.createEquipment(fields)).id);
  },

  async moveChain(step) {
    const [partId, bikeId] = [
      await pickEquipment(step, 'chain'),
      await pickEquipment(step, 'bike'),
    ];
    if (!partId || !bikeId) return;
    await step.device.services.equipment.moveParts({ placements: [{ partId, bikeId }] });
  },

  async deleteEquipment(step) {
    const equipmentId = await pickEquipment(step);
    if (equipmentId) await step.device.services.equipment.deleteEquipment(equipmentId);
    step.model.equipmentIds.delete(equipmentId);
  },

  async exportBackup({ device: { services, fileSystem }, model }) {
    const { path } = await services.backup.exportBackup();
    model.backup = await fileSystem.getBlob(path);
  },

  async restoreBackup({ device: { services, fileSystem }, model }) {
    if (model.backup)
      await services.backup.restoreBackup(fileSystem.addFile('b.zip', model.backup));
  },

  syncPhone: ({ phone }) => phone.services.sync.syncNow(),

  dropConnection: step =>
    syncUntilDisconnected(step, {
      messageCount: step.pickItem([2, 3, 4, 5, 6, 7]),
      isOnlyResponseLost: true,
    }),
};

export const createModel = () => ({
  sources: [],
  deletedSeriesNames: [],
  equipmentIds: new Set(),
});

/** The series of each source that the user has neither undone nor deleted. */
export function listExpectedSeries({ sources, deletedSeriesNames }) {
  const isDeleted = name =>
    INDEPENDENT_SERIES.includes(name)
      ? deletedSeriesNames.includes(name)
      : deletedSeriesNames.length > 0;
  return sources.map(({ seriesName }) => seriesName).filter(name => !isDeleted(name));
}
