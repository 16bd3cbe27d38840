// Each operation makes one random change to both the services and the model. One that can be undone
// resolves `{undoId}`, and one that had nothing to act on resolves null.
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { pick } from 'es-toolkit/object';
import { buildDraft, buildSeries } from '../../support/buildDraft.js';
import { applyRules, findItem, listLiveItems, SLOT_TYPES } from './equipmentModel.js';

export const HOUR_MS = 3_600_000;
export const SENSOR = { id: 'power:168', name: '168' };
export const SUB_SPORTS = { run: 'trail', ride: 'gravel' };

const MEASURED_NAMES = ['startTimeMs', 'distanceM', 'movingTimeS', 'isIndoor'];

export const suitsActivity = ({ type }, { sport }) => (type === 'shoe') === (sport === 'run');

export const getSlot = ({ id, type }) => (SLOT_TYPES.includes(type) ? type : id);

export const findLinkedItem = (model, { equipmentIds }, slot) =>
  listLiveItems(model).find(item => getSlot(item) === slot && equipmentIds.includes(item.id));

/** Puts `item`, or nothing, into the `slot` of `activity`. */
export function setLink(model, activity, slot, item, isChosen) {
  const otherIds = activity.equipmentIds.filter(id => getSlot(findItem(model, id)) !== slot);
  activity.equipmentIds = item ? [...otherIds, item.id] : otherIds;
  activity.chosenSlots = activity.chosenSlots.filter(other => other !== slot);
  if (isChosen) activity.chosenSlots.push(slot);
}

/** Whole days, so that activities often start at the very instant of a move. Undefined if none fits. */
export function drawPastTimeMs({ clock, random }, afterMs = 0) {
  const getTimeMs = (_, index) => clock.getTimeMs() - index * MILLISECONDS_PER_DAY;
  return random.pick(Array.from({ length: 30 }, getTimeMs).filter(timeMs => timeMs > afterMs));
}

export async function addActivity(world, fields) {
  const { services, model, random } = world;
  const sport = fields?.sport ?? random.pick(['run', 'ride', 'ride']);
  const speedMps = random.pick([2.5, 5, 7.5]);
  const conditions = {
    sport,
    subSport: random.pick([null, SUB_SPORTS[sport]]),
    isIndoor: random.pick([false, false, true]),
    tags: random.pick([[], [], ['race']]),
    sensors: random.pick([[], [], [SENSOR]]),
    startTimeMs: drawPastTimeMs(world) - random.pick([0, HOUR_MS]),
    ...fields,
  };
  const series = buildSeries(2000, t => ({ distM: t * speedMps }), 20);
  const draft = buildDraft({
    source: 'manual',
    durationS: null,
    distanceM: null,
    series,
    ...conditions,
  });
  const [{ activity }] = await services.activities.saveDrafts([draft]);
  model.activities.push({
    ...conditions,
    ...pick(activity, ['id', ...MEASURED_NAMES]),
    equipmentIds: SLOT_TYPES.flatMap(type => applyRules(model, type, conditions)?.id ?? []),
    chosenSlots: [],
    retiredLinks: {},
  });
  return {};
}

export const ACTIVITY_OPERATIONS = {
  async editActivity(world, activity) {
    const { services, random } = world;
    const changes = random.pick([
      { distanceM: random.pick([5000, 10_000, 15_000]) },
      { durationS: random.pick([1800, 7200]) },
      { startTimeMs: drawPastTimeMs(world) },
      { isIndoor: !activity.isIndoor, equipmentIds: activity.equipmentIds },
    ]);
    const edited = await services.activities.updateActivity(activity.id, changes);
    Object.assign(activity, changes, { movingTimeS: edited.movingTimeS });
    return {};
  },

  async toggleTag({ services, model }, activity) {
    const types = SLOT_TYPES.filter(type => !activity.chosenSlots.includes(type));
    if (
      types.some(
        type => findLinkedItem(model, activity, type) !== applyRules(model, type, activity),
      )
    )
      return null;
    const tags = activity.tags.length > 0 ? [] : ['race'];
    const edit = { addedTags: tags, removedTags: activity.tags };
    activity.tags = tags;
    for (const type of types) {
      const item = applyRules(model, type, activity);
      if (item) setLink(model, activity, type, item, false);
    }
    return services.list.editActivities([activity.id], edit);
  },

  async trimActivity({ services }, activity) {
    if (activity.isTrimmed) return null;
    const result = await services.repair.trimActivity(activity.id, { startS: 500, endS: 1500 });
    const trimmed = await services.activities.getActivity(activity.id);
    Object.assign(activity, pick(trimmed, MEASURED_NAMES), { isTrimmed: true });
    return result;
  },

  async mergeActivities(world, activity) {
    const { services, model } = world;
    await addActivity(world, {
      sport: activity.sport,
      startTimeMs: activity.startTimeMs + 300_000,
    });
    await world.assertMatchesModel();
    const copy = model.activities.pop();
    await services.attention.mergeActivities(activity.id, copy.id);
    const merged = await services.activities.getActivity(activity.id);
    const names = ['id', 'equipmentIds', 'subSport', 'tags', 'sensors', ...MEASURED_NAMES];
    Object.assign(activity, pick(merged, names), { isTrimmed: true });
    return {};
  },

  deleteActivity({ services, model }, activity) {
    model.activities = model.activities.filter(other => other !== activity);
    return services.activities.deleteActivities([activity.id]);
  },

  swapForOneRide({ services, model, random }, activity) {
    const wheelset = random.pick(listLiveItems(model).filter(({ type }) => type === 'wheelset'));
    if (activity.sport !== 'ride') return null;
    setLink(model, activity, 'wheelset', wheelset, true);
    return services.equipment.swapWheelset({ wheelsetId: wheelset.id, activityId: activity.id });
  },
};
