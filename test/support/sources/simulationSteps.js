// Each step changes a device and its LibraryModel alike. It takes `{device, phone, desktop, network,
// shared, stepIndex, pickItem}`, where a device is the result of createTestServices with its `model`.
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { buildFileActivity, buildGpx } from '../activityFiles.js';
import { syncUntilDisconnected } from '../sync/syncDevices.js';

export const DURATION_S = 200;
export const SERIES_VALUES = { hr: 150, cadence: 85, powerW: 250 };

// Workouts with two copies can be separated, and the last has three.
const COPIES = ['1 cadence', '1 hr', '2 hr', '2 powerW', '3 cadence', '3 hr', '3 powerW'];

function buildFile(copy) {
  const [day, seriesName] = copy.split(' ');
  const startTime = `2026-06-0${day}T07:00:00Z`;
  const getPoint = () => ({ [seriesName]: SERIES_VALUES[seriesName] });
  return buildGpx(
    buildFileActivity({
      startTime,
      durationS: DURATION_S,
      distanceM: 600,
      intervalS: 10,
      getPoint,
    }),
  );
}

/** `{activity, copies, series}` for each of the device's activities. */
export async function readActivities({ services: { activities, list } }) {
  async function readActivity({ id }) {
    const [activity, series] = await Promise.all([
      activities.getActivity(id),
      activities.getSeries(id),
    ]);
    const day = Number(activity.localDate.slice(-2));
    const copies = Object.keys(SERIES_VALUES).flatMap(name =>
      series[name] ? `${day} ${name}` : [],
    );
    return { activity, series, copies: copies.sort() };
  }
  const entries = await Promise.all((await list.listMatches()).map(readActivity));
  return entries.sort((a, b) => a.copies[0].localeCompare(b.copies[0]));
}

/** A step on one activity. `runStep` resolves `{undoId, writes}` if it can be undone. */
const defineActivityStep =
  (runStep, { isLive = true } = {}) =>
  async step => {
    const { device, pickItem, shared } = step;
    const group = pickItem(device.model.listGroups({ isLive }));
    if (!group) return;
    const change = await runStep({
      ...step,
      ...device,
      group,
      id: shared.idsByCopy.get(pickItem(group)),
    });
    if (change) device.lastChange = change;
  };

const defineEdit = (name, getValue, toChanges = value => ({ [name]: value })) =>
  defineActivityStep(async ({ services, model, group, id, ...step }) => {
    const value = getValue(step);
    await services.activities.updateActivity(id, toChanges(value));
    if (value !== model.resolveValue(group, name)) model.writeValues(group, { [name]: value });
  });

export async function syncPhone({ phone, desktop }) {
  await phone.services.sync.syncNow();
  const [phoneSubjects, desktopSubjects] = [phone, desktop].map(({ model }) =>
    structuredClone(model.subjects),
  );
  phone.model.mergeSubjects(desktopSubjects);
  desktop.model.mergeSubjects(phoneSubjects);
}

/** Resolves the id that each copy's source has on every device. */
export async function readSourceIds({ services, fileSystem }) {
  const idsByCopy = new Map();
  for (const copy of COPIES) {
    const result = await services.fileImport.importFiles({
      files: [fileSystem.addFile('a.gpx', buildFile(copy))],
    });
    idsByCopy.set(copy, result.files[0].activities[0].id);
    await services.imports.undoImport(result.undoId);
  }
  return idsByCopy;
}

export const STEPS = {
  async importFile({ device, pickItem }) {
    const { services, fileSystem, model } = device;
    const copy = pickItem(COPIES);
    await services.fileImport.importFiles({
      files: [fileSystem.addFile('a.gpx', buildFile(copy))],
    });
    const [{ id: batch }] = (await services.imports.listImports()).imports;
    model.importFile(copy, batch);
    (device.imports ??= []).push({ copy, batch });
  },

  async undoImport({ device: { services, model, imports = [] }, pickItem }) {
    const [{ copy, batch } = {}] = imports.splice(pickItem([...imports.keys()]), 1);
    if (!copy) return;
    await services.imports.undoImport(batch);
    model.writeValue(copy, `import ${batch}`, 'undone', null);
  },

  editTitle: defineEdit('title', ({ stepIndex }) => `Title ${stepIndex}`),
  editEffort: defineEdit('rpe', ({ pickItem }) => pickItem([null, 3, 7])),
  chooseShoes: defineEdit(
    'shoe',
    ({ pickItem, shared }) => pickItem([null, ...shared.shoeIds]),
    shoeId => ({ equipmentIds: shoeId ? [shoeId] : [] }),
  ),

  editNotes: defineActivityStep(async ({ services, model, group, id, stepIndex }) => {
    const shownEntries = model.listKeys(group, 'note').map(text => [`note ${text}`, null]);
    await services.activities.updateActivity(id, { notes: `Note ${stepIndex}` });
    model.writeValues(group, {
      ...Object.fromEntries(shownEntries),
      [`note Note ${stepIndex}`]: `Note ${stepIndex}`,
    });
  }),

  toggleTag: defineActivityStep(async ({ services, model, group, id, pickItem }) => {
    const tag = pickItem(['a', 'b']);
    const isRemoved = model.listKeys(group, 'tag').includes(tag);
    const { undoId } = await services.list.editActivities([id], {
      [isRemoved ? 'removedTags' : 'addedTags']: [tag],
    });
    return { undoId, writes: model.writeValues(group, { [`tag ${tag}`]: isRemoved ? null : tag }) };
  }),

  trimActivity: defineActivityStep(async ({ services, model, group, id, shared }) => {
    const endS = Math.min(model.describeGroup(group).endS, DURATION_S) - 10;
    if (endS < 50) return null;
    const { undoId } = await services.repair.trimActivity(id, { startS: 0, endS });
    // Each trim is a field of its own, whose key reads as its end.
    const name = `trim ${endS}.${'0'.repeat(++shared.trimCount)}`;
    return { undoId, writes: model.writeValues(group, { [name]: { endS } }) };
  }),

  separateSources: defineActivityStep(async ({ services, model, group, id }) => {
    if (group.length !== 2 || group[0].startsWith('3')) return null;
    const { undoId } = await services.sources.separateSources(id);
    return { undoId, writes: model.writeValues(group, { link: 'distinct' }) };
  }),

  deleteActivity: defineActivityStep(async ({ services, model, group, id }) => ({
    undoId: (await services.activities.deleteActivities([id])).undoId,
    writes: model.deleteCopies(group, 'later'),
  })),

  restoreActivity: defineActivityStep(
    async ({ services, model, group, id, stepIndex }) => {
      await services.recentlyDeleted.restoreActivities([id]);
      for (const copy of group) model.importCopy(copy, stepIndex);
    },
    { isLive: false },
  ),

  purgeActivity: defineActivityStep(
    async ({ services, model, group, id }) => {
      await services.recentlyDeleted.purgeActivities([id]);
      model.deleteCopies(group, 'now');
    },
    { isLive: false },
  ),

  async undoChange({ device }) {
    if (!device.lastChange) return;
    await device.services.undo.undoChange(device.lastChange.undoId);
    device.model.revertWrites(device.lastChange.writes);
    device.lastChange = null;
  },

  async editShoe({ device: { services, model }, shared, pickItem, stepIndex }) {
    const shoeId = pickItem(shared.shoeIds);
    const changes = pickItem([{ limitKm: 100 + stepIndex }, { notes: `Note ${stepIndex}` }]);
    await services.equipment.updateEquipment(shoeId, changes);
    model.writeValues([shoeId], changes);
  },

  async editWeight({ device: { services, model }, stepIndex }) {
    const changes = { weightKg: 50 + stepIndex / 10 };
    await services.athlete.updateProfile(changes);
    model.writeValues(['profile'], changes);
  },

  async exportBackup({ device: { services, fileSystem, model }, shared }) {
    const { path } = await services.backup.exportBackup();
    shared.backup = { blob: await fileSystem.getBlob(path), model: model.exportBackup() };
  },

  async restoreBackup({ device: { services, fileSystem, model }, shared: { backup }, stepIndex }) {
    if (!backup) return;
    await services.backup.restoreBackup(fileSystem.addFile('a.zip', backup.blob));
    model.restoreBackup(backup.model, stepIndex);
  },

  syncPhone,

  async resumeBrokenSync(step) {
    const messageCount = step.pickItem([2, 3, 4, 5, 6, 7]);
    await syncUntilDisconnected(step, {
      messageCount,
      isOnlyResponseLost: step.pickItem([false, true]),
    });
    await syncPhone(step);
  },

  // The commit is what makes the device purge.
  async waitTwentyDays(step) {
    step.device.clock.advanceTime(20 * MILLISECONDS_PER_DAY);
    await STEPS.editWeight(step);
  },
};
