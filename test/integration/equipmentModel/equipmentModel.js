// A plain model of equipment, which shares no code with the services. It replays every move to find
// what was on a bike when an activity started.

const THRESHOLDS = { warning: 0.9, replace: 1 };
const STATUS_RANKS = { fine: 0, warning: 1, replace: 2, service: 1 };
export const SLOT_TYPES = ['shoe', 'bike', 'wheelset'];

export const createModel = () => ({ items: [], moves: [], activities: [], statusesById: {} });

export const findItem = ({ items }, id) => items.find(item => item.id === id);

export const listLiveItems = ({ items }) => items.filter(item => !item.isDeleted);

const isRetiredAt = (item, timeMs) => timeMs >= (item.retiredAtMs ?? Infinity);

export const findSuccessor = (model, item) =>
  listLiveItems(model)
    .filter(({ predecessorId }) => predecessorId === item.id)
    .sort((a, b) => (a.startDate + a.id < b.startDate + b.id ? 1 : -1))[0];

export function findHeir(model, item, timeMs) {
  return item && isRetiredAt(item, timeMs)
    ? findHeir(model, findSuccessor(model, item), timeMs)
    : item;
}

/** Returns `listChain(item)`: the item and everything that holds it at `timeMs`, the outermost last. */
export function replayMoves(model, timeMs) {
  const parents = new Map();
  const listChain = item => (parents.get(item) ? [item, ...listChain(parents.get(item))] : [item]);
  const resolveHolder = (holder, eventMs) =>
    holder?.type === 'bike' ? holder : findHeir(model, holder, eventMs);

  function takeOffRivals(part) {
    for (const type of ['wheelset', 'chain', 'cassette']) {
      const chains = model.items
        .filter(item => item.type === type && listChain(item).at(-1) === listChain(part).at(-1))
        .map(listChain);
      const newChain = chains.find(chain => chain.includes(part));
      for (const [rival, holder] of newChain ? chains.filter(chain => !chain.includes(part)) : []) {
        const losesWheel =
          part.type !== type && holder.type === 'wheel' && !newChain.includes(holder);
        parents.delete(losesWheel ? holder : rival);
      }
    }
  }

  function applyEvent({ timeMs: eventMs, retiredItem, placements }) {
    if (retiredItem) {
      parents.delete(retiredItem);
      for (const [child, holder] of parents) parents.set(child, resolveHolder(holder, eventMs));
      return;
    }
    const parts = placements.map(({ partId, parentId }) => {
      const part = findItem(model, partId);
      const holder = resolveHolder(findItem(model, parentId), eventMs);
      parents.set(part, isRetiredAt(part, eventMs) ? undefined : holder);
      return part;
    });
    parts.filter(part => parents.get(part)).forEach(takeOffRivals);
  }

  const retirements = model.items
    .filter(({ retiredAtMs }) => retiredAtMs !== null)
    .map(retiredItem => ({ timeMs: retiredItem.retiredAtMs, retiredItem }));
  [...retirements, ...model.moves]
    .filter(event => event.timeMs <= timeMs)
    .sort((a, b) => a.timeMs - b.timeMs)
    .forEach(applyEvent);
  return listChain;
}

/** The items that `activity` wears. */
function listUsedItems(model, { startTimeMs, equipmentIds, isIndoor }) {
  const listChain = replayMoves(model, startTimeMs);
  const isLinked = item => !item.isDeleted && equipmentIds.includes(item.id);
  const wheelset = model.items.find(item => item.type === 'wheelset' && isLinked(item));
  const bringsCassette = model.items.some(
    item => item.type === 'cassette' && listChain(item).includes(wheelset),
  );
  const swappedTypes = wheelset ? ['wheelset', 'wheel', 'tyre', bringsCassette && 'cassette'] : [];
  return listLiveItems(model).filter(item => {
    const chain = listChain(item);
    const isSwappedOut = chain.at(-1).type === 'bike' && swappedTypes.includes(chain.at(-2)?.type);
    const holders = chain.slice(1, isSwappedOut ? -1 : undefined);
    return isLinked(item) || ((item.countsIndoor || !isIndoor) && holders.some(isLinked));
  });
}

/** Returns `sumActivities(item, sinceMs)`, the `{km, hours, count}` that count for it from then on. */
export function measureUsage(model) {
  const uses = model.activities.map(activity => [activity, listUsedItems(model, activity)]);
  return function sumActivities(item, sinceMs = 0) {
    const totals = { km: 0, hours: 0, count: 0 };
    for (const [{ startTimeMs, distanceM, movingTimeS }, usedItems] of uses) {
      if (!usedItems.includes(item) || startTimeMs < sinceMs) continue;
      totals.km += distanceM / 1000;
      totals.hours += movingTimeS / 3600;
      totals.count += 1;
    }
    return totals;
  };
}

const matchesRule = ({ sport, subSport, tag, sensor, untilMs = Infinity }, activity) =>
  activity.startTimeMs < untilMs &&
  (!sport || sport === activity.sport) &&
  (!subSport || subSport === activity.subSport) &&
  (!tag || activity.tags.includes(tag)) &&
  (!sensor || activity.sensors.some(({ id }) => id === sensor.id));

const countDetails = ({ subSport, tag, sensor }) => [subSport, tag, sensor].filter(Boolean).length;

export const isSameRule = (a, b) =>
  ['sport', 'subSport', 'tag'].every(name => a[name] === b[name]) && a.sensor?.id === b.sensor?.id;

/** The item of `type` that the rules give `activity`, if any. */
export function applyRules(model, type, activity) {
  const matches = listLiveItems(model)
    .filter(item => item.type === type && (type === 'shoe') === (activity.sport === 'run'))
    .filter(item => Date.parse(item.startDate) <= activity.startTimeMs)
    .filter(item => !isRetiredAt(item, activity.startTimeMs))
    .flatMap(item =>
      item.rules.filter(rule => matchesRule(rule, activity)).map(rule => ({ item, rule })),
    );
  const isTooEarly = ({ item, rule }) =>
    matches.some(
      other =>
        other.item.id === item.predecessorId ||
        (other.item !== item &&
          isSameRule(other.rule, rule) &&
          other.rule.untilMs < (rule.untilMs ?? Infinity)),
    );
  const getRank = ({ item, rule }) => `${countDetails(rule)} ${item.startDate} ${item.id}`;
  return matches
    .filter(match => !isTooEarly(match))
    .sort((a, b) => (getRank(a) < getRank(b) ? 1 : -1))[0]?.item;
}

export function computeItemState(sumActivities, item) {
  const { km, hours, count } = sumActivities(item);
  const [usedKm, usedH] = [item.initialKm + km, item.initialH + hours];
  const fraction = Math.max(usedKm / item.limitKm, usedH / (item.limitH ?? Infinity));
  const status =
    Object.keys(THRESHOLDS).findLast(name => fraction > THRESHOLDS[name] - 1e-9) ?? 'fine';
  return { usedKm, usedH, activityCount: count, status };
}

/** A reminder that a successor took over runs from the replacement, whenever that is now. */
export const getReminderStartMs = (model, item, { sinceMs }) =>
  sinceMs ?? findItem(model, item.predecessorId).retiredAtMs;

/** "<equipmentId> <kind>" for each threshold that was crossed since the last call. */
export function takeExpectedNotices(model, sumActivities) {
  const listChain = replayMoves(model, Number.MAX_VALUE);
  const alerts = listLiveItems(model)
    .filter(item =>
      listChain(item).every(holder => holder.retiredAtMs === null || holder.isDeleted),
    )
    .flatMap(item => [
      { item, id: item.id, status: computeItemState(sumActivities, item).status },
      ...item.reminders.map(({ name, intervalKm, sinceMs, carriedKm }) => ({
        item,
        id: `${item.id} ${name}`,
        status:
          carriedKm + sumActivities(item, getReminderStartMs(model, item, { sinceMs })).km >
          intervalKm - 1e-9
            ? 'service'
            : 'fine',
      })),
    ]);
  const crossings = alerts.filter(
    ({ id, status }) => STATUS_RANKS[status] > STATUS_RANKS[model.statusesById[id] ?? 'fine'],
  );
  model.statusesById = Object.fromEntries(alerts.map(({ id, status }) => [id, status]));
  return crossings.map(({ item, status }) => `${item.id} ${status}`);
}
