import { addMonths } from '@lapwing/shared/calc/addMonths.js';
import { toLocalDate } from '@lapwing/shared/calc/localTime.js';
import { listItemSports } from '@lapwing/shared/equipment/activityKinds.js';
import { DEMO_EQUIPMENT } from './demoEquipment.js';

const HISTORY_MONTH_COUNT = 15;

/**
 * Splits `activities`, which are latest first, among the generations of an item, oldest first.
 * `initialKm` is what a generation's activities lack of its usage.
 */
function splitIntoGenerations(activities, { fields: { limitKm }, wear }) {
  if (!limitKm) return [{ activities, initialKm: 0 }];
  const generations = [{ activities: [], initialKm: limitKm * wear }];
  for (const activity of activities) {
    const distanceKm = activity.distanceM / 1000;
    if (distanceKm > generations[0].initialKm)
      generations.unshift({ activities: [], initialKm: limitKm });
    generations[0].activities.push(activity);
    generations[0].initialKm -= distanceKm;
  }
  return generations;
}

async function replayHistory(equipment, firstItem, definition, activities) {
  let equipmentId = firstItem.id;
  for (const [index, generation] of splitIntoGenerations(activities, definition).entries()) {
    if (index > 0) {
      // `index` keeps two replacements on one day in order.
      const timeMs = Date.parse(`${generation.activities.at(-1).localDate}T00:00`) + index;
      ({ equipmentId } = await equipment.replaceEquipment(equipmentId, { timeMs }));
    }
    await equipment.updateEquipment(equipmentId, {
      initialKm: Math.round(generation.initialKm / 10) * 10,
    });
    if (firstItem.parentId === null) {
      const activityIds = generation.activities.map(({ id }) => id);
      await equipment.assignEquipment({ activityIds, equipmentIds: [equipmentId] });
    }
  }
  // The limit comes last, so that earlier generations raise no notices.
  await equipment.updateEquipment(equipmentId, { limitKm: definition.fields.limitKm ?? null });
  if (definition.reminder) await equipment.createReminder(equipmentId, definition.reminder);
}

/** Subscribes, then gives the recent demo activities shoes, bikes and parts, unless there are some. */
export async function seedEquipment({ billing, equipment, subscription }) {
  if ((await equipment.listEquipment()).length > 0) return;
  if (!(await subscription.getEntitlement()).pro) await billing.purchase();
  const startDate = toLocalDate(addMonths(Date.now(), -HISTORY_MONTH_COUNT), 0);
  const createItem = ({ fields }, parentId) =>
    equipment.createEquipment({ ...fields, limitKm: null, startDate, parentId });

  async function seedParts(holder, { parts = [] }, holderActivities) {
    for (const definition of parts) {
      const part = await createItem(definition, definition.isSpare ? null : holder.id);
      const activities = definition.isSpare ? [] : holderActivities;
      await replayHistory(equipment, part, definition, activities);
      await seedParts(part, definition, activities);
      for (const { id: activityId } of holderActivities.slice(0, definition.rideCount ?? 0))
        await equipment.swapWheelset({ wheelsetId: part.id, activityId });
    }
  }

  for (const definition of DEMO_EQUIPMENT) {
    const item = await createItem(definition);
    const activities = (await equipment.listMissingEquipment()).filter(
      ({ sport, title }) =>
        listItemSports(item).includes(sport) && definition.titlePattern.test(title),
    );
    await replayHistory(equipment, item, definition, activities);
    await seedParts(item, definition, activities);
  }
}
