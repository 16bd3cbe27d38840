// Operations as in activityOperations.js. The services may refuse a date, so the model changes last.
import { EQUIPMENT_TABLES } from '@lapwing/core/repositories/equipment/tables.js';
import { maxBy } from 'es-toolkit/array';
import {
  drawPastTimeMs,
  findLinkedItem,
  getSlot,
  HOUR_MS,
  SENSOR,
  setLink,
  SUB_SPORTS,
  suitsActivity,
} from './activityOperations.js';
import {
  applyRules,
  findHeir,
  findSuccessor,
  getReminderStartMs,
  isSameRule,
  listLiveItems,
  measureUsage,
  replayMoves,
  SLOT_TYPES,
} from './equipmentModel.js';

const START_DATE = '2026-01-01';
const HOLDER_TYPES_BY_TYPE = {
  shoe: [],
  bike: [],
  chain: ['bike'],
  wheelset: ['bike'],
  wheel: ['bike', 'wheelset', 'wheelset'],
  tyre: ['bike', 'wheel', 'wheel'],
  cassette: ['bike', 'wheelset', 'wheel'],
};

const listActiveItems = (model, type) =>
  listLiveItems(model).filter(item => item.retiredAtMs === null && item.type === type);

const drawHolderId = ({ model, random }, { type }) =>
  random.pick(listActiveItems(model, random.pick(HOLDER_TYPES_BY_TYPE[type])))?.id ?? null;

function getHolder(model, part, timeMs) {
  const [, holder] = replayMoves(model, timeMs)(part);
  return holder?.isDeleted ? undefined : holder;
}

// The model keeps a deleted item in its history, so no later change is dated before a deletion.
const drawEventTimeMs = world => drawPastTimeMs(world, world.model.frozenUntilMs);

async function addMove({ database, model }, timeMs, placements, fields) {
  const changedPlacements = placements.filter(
    ({ part, parentId }) => parentId !== (getHolder(model, part, timeMs)?.id ?? null),
  );
  if (changedPlacements.length === 0) return;
  const { moveId } = maxBy(
    await EQUIPMENT_TABLES.mounts.readAll(database),
    mount => mount.sequence,
  );
  const toPlacement = ({ part, parentId }) => ({ partId: part.id, parentId });
  model.moves.push({ moveId, timeMs, placements: changedPlacements.map(toPlacement), ...fields });
}

export async function createItem(
  world,
  type = world.random.pick(Object.keys(HOLDER_TYPES_BY_TYPE)),
) {
  const { services, model, random } = world;
  const limits = { limitKm: random.pick([50, 100]), limitH: random.pick([null, 5]) };
  const countsIndoor = random.pick([true, false]);
  const fields = {
    type,
    ...limits,
    initialKm: random.pick([0, 20, 40]),
    initialH: 0,
    countsIndoor,
    startDate: START_DATE,
  };
  const parentId = model.frozenUntilMs ? null : drawHolderId(world, { type });
  const { id } = await services.equipment.createEquipment({ ...fields, name: type, parentId });
  const part = { ...fields, id, retiredAtMs: null, rules: [], reminders: [] };
  model.items.push(part);
  await addMove(world, Date.parse(START_DATE), [{ part, parentId }], { isFirst: true });
  return {};
}

function passLinkOn(model, item, activity, wasByRule) {
  const slot = getSlot(item);
  const isChosen = activity.chosenSlots.includes(slot);
  const heir = findHeir(model, item, activity.startTimeMs);
  setLink(model, activity, slot, heir ? undefined : applyRules(model, slot, activity), false);
  if (heir && !findLinkedItem(model, activity, getSlot(heir)))
    setLink(model, activity, getSlot(heir), heir, isChosen);
  if (!heir && (isChosen || !wasByRule)) activity.retiredLinks[item.id] = { isChosen };
}

function returnLink(model, item, activity) {
  const successor = findSuccessor(model, item);
  const slot = getSlot(successor ?? item);
  const isChosen = activity.chosenSlots.includes(slot);
  const retiredLink = activity.retiredLinks[item.id];
  if (successor) {
    if (!activity.equipmentIds.includes(successor.id)) return;
    setLink(model, activity, slot, undefined, false);
    if (!activity.equipmentIds.includes(item.id))
      setLink(model, activity, getSlot(item), item, isChosen);
    return;
  }
  delete activity.retiredLinks[item.id];
  if (!isChosen && (retiredLink || applyRules(model, slot, activity) === item))
    setLink(model, activity, slot, item, retiredLink?.isChosen);
}

/** The activities between the two times pass to the item that the new one implies. */
function setRetirement(model, item, timeMs) {
  const previousMs = item.retiredAtMs ?? Infinity;
  const byRule = model.activities.filter(
    activity => applyRules(model, item.type, activity) === item,
  );
  item.retiredAtMs = timeMs;
  for (const activity of model.activities) {
    const { startTimeMs, equipmentIds } = activity;
    if (timeMs <= startTimeMs && startTimeMs < previousMs && equipmentIds.includes(item.id))
      passLinkOn(model, item, activity, byRule.includes(activity));
    if (previousMs <= startTimeMs && startTimeMs < timeMs) returnLink(model, item, activity);
  }
}

async function retireItem(world, item) {
  const timeMs = drawEventTimeMs(world) - HOUR_MS;
  if (!timeMs || (item.retiredAtMs ?? Infinity) <= world.model.frozenUntilMs) return null;
  const result = await world.services.equipment.retireEquipment(item.id, timeMs);
  setRetirement(world.model, item, timeMs);
  const move = world.model.moves.find(({ replacedId }) => replacedId === item.id);
  if (move) move.timeMs = timeMs;
  return result;
}

export const RETIRED_ITEM_OPERATIONS = {
  correctRetirement: retireItem,

  reinstateItem({ services, model, clock }, item) {
    if (['wheel', 'wheelset'].includes(item.type)) return null;
    const { id, retiredAtMs: timeMs } = item;
    const takenRules = listActiveItems(model, item.type).flatMap(({ rules }) =>
      rules.filter(rule => !rule.untilMs),
    );
    for (const rule of item.rules)
      if (takenRules.some(other => isSameRule(rule, other))) rule.untilMs ??= timeMs;
    for (const successor of model.items.filter(other => other.predecessorId === id)) {
      successor.predecessorId = null;
      for (const reminder of successor.reminders) reminder.sinceMs ??= timeMs;
    }
    for (const move of model.moves) if (move.replacedId === id) move.replacedId = null;
    model.moves.push({ timeMs, placements: [{ partId: id, parentId: null }] });
    item.retiredAtMs = null;
    model.frozenUntilMs = clock.getTimeMs();
    return services.equipment.reinstateEquipment(id);
  },
};

export const ACTIVE_ITEM_OPERATIONS = {
  retireItem: (world, item) =>
    item.type === 'bike' && listActiveItems(world.model, 'bike').length < 3
      ? null
      : retireItem(world, item),

  async editItem({ services, random }, item) {
    const changes = random.pick([
      { limitKm: random.pick([50, 100, 200]) },
      { countsIndoor: !item.countsIndoor },
    ]);
    await services.equipment.updateEquipment(item.id, changes);
    Object.assign(item, changes);
    return {};
  },

  async editStartDate(world, item) {
    if (HOLDER_TYPES_BY_TYPE[item.type].length > 0) return null;
    const startDate = new Date(drawPastTimeMs(world)).toISOString().slice(0, 10);
    await world.services.equipment.updateEquipment(item.id, { startDate });
    return {};
  },

  addRule({ services, model, random, clock }, item, chosenRule) {
    if (!SLOT_TYPES.includes(item.type)) return null;
    const sport = item.type === 'shoe' ? 'run' : 'ride';
    const subSport = SUB_SPORTS[sport];
    const rule =
      chosenRule ??
      random.pick([{ sport }, { sport, subSport }, { tag: 'race' }, { subSport, sensor: SENSOR }]);
    const rules = item.rules.filter(other => !other.untilMs);
    if (rules.some(other => isSameRule(rule, other))) return null;
    for (const other of listActiveItems(model, item.type).flatMap(({ rules: others }) => others))
      if (isSameRule(rule, other)) other.untilMs ??= clock.getTimeMs();
    item.rules.push(rule);
    return services.equipment.setRules(item.id, { rules: [...rules, rule] });
  },

  assignItem({ services, model, random }, item) {
    const activities = random.sample(model.activities, 3);
    for (const activity of activities.filter(other => suitsActivity(item, other)))
      setLink(model, activity, getSlot(item), item, true);
    return services.equipment.assignEquipment({
      activityIds: activities.map(({ id }) => id),
      equipmentIds: [item.id],
    });
  },

  async replaceItem(world, item) {
    const { services, model } = world;
    const timeMs = drawEventTimeMs(world) - HOUR_MS;
    if (!timeMs || item.type === 'bike') return null;
    const result = await services.equipment.replaceEquipment(item.id, { timeMs });
    const parentId = getHolder(model, item, timeMs)?.id ?? null;
    const part = {
      ...item,
      id: result.equipmentId,
      predecessorId: item.id,
      initialKm: 0,
      initialH: 0,
      rules: structuredClone(item.rules.filter(rule => !rule.untilMs)),
      reminders: item.reminders.map(reminder => ({ ...reminder, sinceMs: null, carriedKm: 0 })),
    };
    model.items.push(part);
    setRetirement(model, item, timeMs);
    await addMove(world, timeMs, [{ part, parentId }], { isFirst: true, replacedId: item.id });
    return result;
  },

  async movePart(world, part) {
    const timeMs = drawEventTimeMs(world);
    if (!timeMs || HOLDER_TYPES_BY_TYPE[part.type].length === 0) return null;
    const parentId = world.random.pick([0, 1, 1, 1]) ? drawHolderId(world, part) : null;
    const result = await world.services.equipment.moveParts({
      placements: [{ partId: part.id, parentId }],
      timeMs,
    });
    await addMove(world, timeMs, [{ part, parentId }]);
    return result;
  },

  async serviceItem({ services: { equipment }, clock }, item) {
    const [reminder] = (await equipment.getEquipment(item.id)).reminders;
    const fields = { name: 'Clean', intervalKm: 10 };
    item.reminders = [{ ...fields, sinceMs: clock.getTimeMs(), carriedKm: 0 }];
    return reminder
      ? equipment.completeReminder(reminder.id)
      : equipment.createReminder(item.id, fields);
  },

  deleteItem({ services, model, clock }, item) {
    if (
      !['shoe', 'bike', 'chain'].includes(item.type) ||
      listActiveItems(model, item.type).length < 2
    )
      return null;
    const sumBefore = measureUsage(model);
    item.isDeleted = true;
    for (const activity of model.activities)
      activity.equipmentIds = activity.equipmentIds.filter(id => id !== item.id);
    const sumAfter = measureUsage(model);
    for (const other of listLiveItems(model)) {
      const getLoss = (name, sinceMs) =>
        sumBefore(other, sinceMs)[name] - sumAfter(other, sinceMs)[name];
      other.initialKm += getLoss('km');
      other.initialH += getLoss('hours');
      for (const reminder of other.reminders)
        reminder.carriedKm += getLoss('km', getReminderStartMs(model, other, reminder));
    }
    model.frozenUntilMs = clock.getTimeMs();
    return services.equipment.deleteEquipment(item.id);
  },
};

export async function swapWheelset(world) {
  const { services, model, random } = world;
  const [wheelset, bike] = ['wheelset', 'bike'].map(type =>
    random.pick(listActiveItems(model, type)),
  );
  const timeMs = drawEventTimeMs(world);
  const origin = wheelset && timeMs && getHolder(model, wheelset, timeMs);
  if (!wheelset || !bike || !timeMs || origin === bike) return null;
  const result = await services.equipment.swapWheelset({
    wheelsetId: wheelset.id,
    bikeId: bike.id,
    timeMs,
  });
  const removals = ['wheelset', 'wheel', 'tyre']
    .flatMap(type => listActiveItems(model, type))
    .filter(part => getHolder(model, part, timeMs) === bike)
    .map(part => ({
      part,
      parentId: part.type === 'wheelset' && origin?.retiredAtMs === null ? origin.id : null,
    }));
  await addMove(world, timeMs, [{ part: wheelset, parentId: bike.id }, ...removals]);
  return result;
}

export async function correctMoveTime(world) {
  const { services, model, random } = world;
  const move = random.pick(
    model.moves.filter(
      ({ moveId, isFirst, timeMs }) => moveId && !isFirst && !(timeMs <= model.frozenUntilMs),
    ),
  );
  const timeMs = drawEventTimeMs(world);
  if (!move || !timeMs) return null;
  const result = await services.equipment.setMoveTime(move.moveId, timeMs);
  move.timeMs = timeMs;
  return result;
}
