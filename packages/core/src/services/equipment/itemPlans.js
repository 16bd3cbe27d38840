// Pure functions from a catalog to the patches that equipmentStore.applyChange writes.
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { getDayStartMs, getLocalDate } from '@lapwing/shared/calc/localTime.js';
import { releaseDefaults } from '@lapwing/shared/equipment/defaultEquipment.js';
import { pickItemFields } from '@lapwing/shared/equipment/equipmentSchemas.js';
import { areAlternatives, isMountable } from '@lapwing/shared/equipment/equipmentTypes.js';
import { v4 as createUuid } from 'uuid';
import { getLastBikeId, listPeriods } from './catalogLookup.js';
import { planMounts, planMoveTimeChange, resolveRetirementTimeMs } from './mountPlans.js';

const getMountTimeMs = (startDate, clock) =>
  Math.min(getDayStartMs(startDate, clock.getUtcOffsetS), Math.floor(clock.getTimeMs()));

export function planCreation(catalog, { bikeId, ...item }, clock) {
  const placements = bikeId === null ? [] : [{ part: item, bikeId }];
  return {
    items: [item, ...releaseDefaults(catalog.items, item)],
    mounts: planMounts(catalog, placements, getMountTimeMs(item.startDate, clock)),
  };
}

function assertTypeAllowsMounts({ periods }, { id, type }) {
  const isIncompatible = ({ partId, bikeId }) =>
    (partId === id && !isMountable({ type })) || (bikeId === id && type !== 'bike');
  if (periods.some(isIncompatible)) {
    throw new LapwingError(
      'equipment_type_in_use',
      `type ${type} does not fit the mounts of ${id}`,
    );
  }
}

// A part that was mounted by itself on its start date is mounted from the new start date.
function planStartDateChange(catalog, item, startDate, clock) {
  const [period] = listPeriods(catalog, item.id);
  const followsStartDate =
    period &&
    startDate !== item.startDate &&
    getLocalDate(clock, period.fromMs) === item.startDate &&
    catalog.periods.every(other => other === period || other.moveId !== period.moveId);
  return followsStartDate
    ? planMoveTimeChange(catalog, period.moveId, getMountTimeMs(startDate, clock), clock)
    : { items: [], mounts: [] };
}

export function planUpdate(catalog, item, fields, clock) {
  const patch = { ...fields, id: item.id };
  assertTypeAllowsMounts(catalog, patch);
  const { items, mounts } = planStartDateChange(catalog, item, fields.startDate, clock);
  const released = item.retiredAtMs === null ? releaseDefaults(catalog.items, patch) : [];
  return { items: [...items, patch, ...released], mounts };
}

/** Retires `item`. A new one takes over its limits, defaults, reminders and place on a bike. */
export function planReplacement(catalog, item, { id, timeMs: requestedTimeMs, ...fields }, clock) {
  const timeMs = resolveRetirementTimeMs(catalog, item, requestedTimeMs, clock);
  const successor = {
    ...pickItemFields(item),
    id,
    name: fields.name ?? item.name,
    price: fields.price === undefined ? item.price : fields.price,
    startDate: getLocalDate(clock, timeMs),
    initialKm: 0,
    initialH: 0,
    notes: '',
    predecessorId: item.id,
  };
  const bikeId = getLastBikeId(catalog, item);
  return {
    items: [{ id: item.id, retiredAtMs: timeMs }, successor],
    mounts: planMounts(catalog, bikeId ? [{ part: successor, bikeId }] : [], timeMs),
    reminders: catalog.reminders
      .filter(reminder => reminder.equipmentId === item.id)
      .map(reminder => ({ ...reminder, id: createUuid(), equipmentId: id, createdAtMs: timeMs })),
  };
}

/** Brings `item` back, on the shelf and without the defaults that another item now has. */
export function planReinstatement(catalog, item) {
  if (item.retiredAtMs === null) return {};
  const takenKinds = catalog.items
    .filter(other => areAlternatives(item, other) || other.predecessorId === item.id)
    .flatMap(other => (other.retiredAtMs === null ? other.defaultFor : []));
  const defaultFor = item.defaultFor.filter(kind => !takenKinds.includes(kind));
  const placements = isMountable(item) ? [{ part: item, bikeId: null }] : [];
  return {
    items: [{ id: item.id, retiredAtMs: null, defaultFor }],
    mounts: planMounts(catalog, placements, item.retiredAtMs),
  };
}
