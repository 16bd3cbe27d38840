// Each operation makes one random change to both the services and the model. One that can be undone
// resolves `{undoId}`.
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { buildDraft, buildSeries } from '../../support/buildDraft.js';
import { getBikeIdAt, sumActivities } from './equipmentModel.js';

const START_DATE = '2026-01-01';
const INDOOR_COUNTING_BY_TYPE = { bike: true, shoe: true, chain: true, tyre: false };

const isActive = item => item.retiredAtMs === null;
const isPart = item => ['chain', 'tyre'].includes(item.type);
const listIds = records => records.map(({ id }) => id);
const getLastMoveMs = item => item.moves.at(-1)?.timeMs ?? 0;
const getLastEventMs = item => Math.max(getLastMoveMs(item), item.startMs ?? 0);
const pickMeasurements = ({ startTimeMs, distanceM, movingTimeS, isIndoor }) => ({
  startTimeMs,
  distanceM,
  movingTimeS,
  isIndoor,
});

/** Whole days, so that activities often start at the very instant of a move. Undefined if none fits. */
function drawPastTimeMs({ clock, random }, afterMs = 0, beforeMs = Infinity) {
  const timesMs = Array.from(
    { length: 30 },
    (_, index) => clock.getTimeMs() - index * MILLISECONDS_PER_DAY,
  );
  return random.pick(timesMs.filter(timeMs => afterMs < timeMs && timeMs < beforeMs));
}

async function addActivity(world, startTimeMs = drawPastTimeMs(world)) {
  const { services, model, random } = world;
  const speedMps = random.pick([2.5, 5, 7.5, 10]);
  const isIndoor = random.pick([false, false, true]);
  const chosenIds = random.pick([null, listIds(random.sample(model.items, 2))]);
  const series = buildSeries(2000, t => ({ distM: t * speedMps }), 20);
  const draft = buildDraft({
    source: 'manual',
    sport: 'ride',
    durationS: null,
    distanceM: null,
    startTimeMs,
    isIndoor,
    series,
    equipmentIds: chosenIds,
  });
  const [{ activity }] = await services.activities.saveDrafts([draft]);
  const isDefault = item =>
    item.isDefault && !isIndoor && startTimeMs < (item.retiredAtMs ?? Infinity);
  const equipmentIds = chosenIds ?? listIds(model.items.filter(isDefault));
  model.activities.push({ id: activity.id, ...pickMeasurements(activity), equipmentIds });
  return {};
}

async function createItem(
  { services, model, random },
  type = random.pick(Object.keys(INDOOR_COUNTING_BY_TYPE)),
) {
  const limits = { limitKm: random.pick([50, 100]), limitH: random.pick([null, 5]) };
  const fields = { type, ...limits, initialKm: random.pick([0, 20, 40]), initialH: 0 };
  const isDefault = type === 'bike' && !model.items.some(item => item.isDefault);
  const defaultFor = isDefault ? ['ride:outdoor'] : [];
  const { id } = await services.equipment.createEquipment({
    ...fields,
    name: type,
    startDate: START_DATE,
    defaultFor,
  });
  const countsIndoor = INDOOR_COUNTING_BY_TYPE[type];
  model.items.push({
    ...fields,
    id,
    isDefault,
    countsIndoor,
    retiredAtMs: null,
    moves: [],
    reminders: [],
  });
  return {};
}

const ACTIVITY_OPERATIONS = {
  async editActivity(world, activity) {
    const { services, model, random } = world;
    const changes = random.pick([
      { distanceM: random.pick([5000, 10_000, 45_000]) },
      { durationS: random.pick([1800, 7200]) },
      { startTimeMs: drawPastTimeMs(world) },
      { isIndoor: !activity.isIndoor, equipmentIds: activity.equipmentIds },
      { equipmentIds: listIds(random.sample(model.items, 3)) },
    ]);
    const edited = await services.activities.updateActivity(activity.id, changes);
    Object.assign(activity, changes, { movingTimeS: edited.movingTimeS });
    return {};
  },

  async trimActivity({ services }, activity) {
    if (activity.isTrimmed) return null;
    const result = await services.repair.trimActivity(activity.id, { startS: 500, endS: 1500 });
    Object.assign(activity, pickMeasurements(await services.activities.getActivity(activity.id)), {
      isTrimmed: true,
    });
    return result;
  },

  async mergeActivities(world, activity) {
    const { services, model } = world;
    await addActivity(world, activity.startTimeMs + 300_000);
    await world.assertMatchesModel();
    const pair = [activity, model.activities.at(-1)];
    await services.attention.mergeActivities(...listIds(pair));
    const survivor = await services.activities.getActivity(listIds(pair).sort()[0]);
    model.activities = model.activities.filter(other => !pair.includes(other));
    model.activities.push({
      id: survivor.id,
      ...pickMeasurements(survivor),
      equipmentIds: survivor.equipmentIds,
      isTrimmed: true,
    });
    return {};
  },

  deleteActivity({ services, model }, activity) {
    model.activities = model.activities.filter(other => other !== activity);
    return services.activities.deleteActivities([activity.id]);
  },
};

const ITEM_OPERATIONS = {
  async editItem({ services, random }, item) {
    const changes = random.pick([
      { limitKm: random.pick([50, 100, 200]) },
      { countsIndoor: !item.countsIndoor },
    ]);
    await services.equipment.updateEquipment(item.id, changes);
    Object.assign(item, changes);
    return {};
  },

  assignItem({ services, model, random }, item) {
    const activities = random.sample(model.activities, 4);
    const displacedIds = isPart(item)
      ? [item.id]
      : listIds(model.items.filter(({ type }) => type === item.type));
    for (const activity of activities) {
      activity.equipmentIds = [
        ...activity.equipmentIds.filter(id => !displacedIds.includes(id)),
        item.id,
      ];
    }
    return services.equipment.assignEquipment({
      activityIds: listIds(activities),
      equipmentIds: [item.id],
    });
  },

  retireItem(world, item) {
    if (!isActive(item)) return null;
    item.retiredAtMs = drawPastTimeMs(world, getLastEventMs(item));
    return world.services.equipment.retireEquipment(item.id, item.retiredAtMs);
  },

  reinstateItem({ services }, item) {
    if (isActive(item)) return null;
    if (item.moves.at(-1)?.bikeId) item.moves.push({ timeMs: item.retiredAtMs, bikeId: null });
    item.retiredAtMs = null;
    return services.equipment.reinstateEquipment(item.id);
  },

  async replaceItem(world, item) {
    if (!isActive(item) || item.type === 'bike') return null;
    const timeMs = drawPastTimeMs(world, getLastEventMs(item));
    const result = await world.services.equipment.replaceEquipment(item.id, { timeMs });
    const bikeId = getBikeIdAt(item, timeMs);
    world.model.items.push({
      ...item,
      id: result.equipmentId,
      predecessorId: item.id,
      startMs: timeMs,
      initialKm: 0,
      initialH: 0,
      moves: bikeId ? [{ timeMs, bikeId }] : [],
      reminders: item.reminders.map(reminder => ({ ...reminder, sinceMs: timeMs })),
    });
    item.retiredAtMs = timeMs;
    for (const activity of world.model.activities.filter(
      ({ startTimeMs }) => startTimeMs >= timeMs,
    )) {
      activity.equipmentIds = activity.equipmentIds.map(id =>
        id === item.id ? result.equipmentId : id,
      );
    }
    return result;
  },

  async correctMoveTime(world, item) {
    const moveKey = item.moves.at(-1)?.moveKey;
    if (!moveKey) return null;
    const parts = world.model.items.filter(part =>
      part.moves.some(move => move.moveKey === moveKey),
    );
    const indexes = parts.map(part => part.moves.findIndex(move => move.moveKey === moveKey));
    const afterMs = Math.max(
      ...parts.map(({ moves }, index) => moves[indexes[index] - 1]?.timeMs ?? 0),
    );
    const beforeMs = Math.min(
      ...parts.map(
        ({ moves, retiredAtMs }, index) =>
          moves[indexes[index] + 1]?.timeMs ?? retiredAtMs ?? Infinity,
      ),
    );
    const timeMs = drawPastTimeMs(world, afterMs, beforeMs);
    // A successor's first mount can also date its predecessor's retirement, which has its own test.
    if (!timeMs || parts.some((part, index) => part.predecessorId && indexes[index] === 0))
      return null;
    const { history } = await world.services.equipment.getEquipment(item.id);
    parts.forEach((part, index) => Object.assign(part.moves[indexes[index]], { timeMs }));
    return world.services.equipment.setMoveTime(history.find(event => event.moveId).moveId, timeMs);
  },

  async serviceItem({ services: { equipment }, clock }, item) {
    if (!isActive(item)) return null;
    const [reminder] = (await equipment.getEquipment(item.id)).reminders;
    const fields = { name: 'Clean', intervalKm: 10 };
    item.reminders = [{ ...fields, sinceMs: clock.getTimeMs() }];
    return reminder
      ? equipment.completeReminder(reminder.id)
      : equipment.createReminder(item.id, fields);
  },

  async deleteItem({ services, model }, item) {
    await services.equipment.deleteEquipment(item.id);
    model.items = model.items.filter(other => other !== item);
    const totalsBefore = model.items.map(other => sumActivities(model, other));
    for (const activity of model.activities)
      activity.equipmentIds = activity.equipmentIds.filter(id => id !== item.id);
    model.items.forEach((other, index) => {
      const { km, hours } = sumActivities(model, other);
      other.initialKm += totalsBefore[index].km - km;
      other.initialH += totalsBefore[index].hours - hours;
      for (const move of other.moves) if (move.bikeId === item.id) move.bikeId = null;
    });
    return {};
  },
};

function moveParts(world) {
  const { services, model, clock, random } = world;
  const activeItems = model.items.filter(isActive);
  const parts = random.sample(activeItems.filter(isPart), 3);
  if (parts.length === 0) return null;
  const timeMs = drawPastTimeMs(world, Math.max(...parts.map(getLastMoveMs)));
  const placements = parts.map(part => {
    const bikeId = random.pick([
      null,
      ...listIds(activeItems.filter(({ type }) => type === 'bike')),
    ]);
    if (bikeId !== getBikeIdAt(part, timeMs))
      part.moves.push({ timeMs, bikeId, moveKey: clock.getTimeMs() });
    return { partId: part.id, bikeId };
  });
  return services.equipment.moveParts({ placements, timeMs });
}

const bindToRandomRecord = (operations, collectionName) =>
  Object.entries(operations).map(([name, operation]) => [
    name,
    world => {
      const record = world.random.pick(world.model[collectionName]);
      return record ? operation(world, record) : null;
    },
  ]);

/** By name. An operation resolves null if it had nothing to act on. */
export const OPERATIONS = {
  addActivity,
  createItem,
  moveParts,
  ...Object.fromEntries(bindToRandomRecord(ACTIVITY_OPERATIONS, 'activities')),
  ...Object.fromEntries(bindToRandomRecord(ITEM_OPERATIONS, 'items')),
};
