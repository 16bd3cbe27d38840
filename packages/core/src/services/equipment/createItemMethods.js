import { describeActivity } from '@lapwing/shared/activity/describeActivity.js';
import { getToday } from '@lapwing/shared/calc/localTime.js';
import { listIds } from '@lapwing/shared/collections.js';
import { isSuitable } from '@lapwing/shared/equipment/activityKinds.js';
import {
  getInitialItemFields,
  itemFieldsSchema,
  itemInputSchema,
  moveSchema,
  newItemSchema,
  replacementSchema,
  swapSchema,
} from '@lapwing/shared/equipment/equipmentSchemas.js';
import { areAlternatives } from '@lapwing/shared/equipment/equipmentTypes.js';
import { timeMsSchema } from '@lapwing/shared/schemas/fields.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { omitBy } from 'es-toolkit/object';
import { v4 as createUuid } from 'uuid';
import { readActivities } from '../../repositories/activities.js';
import { readRuleActivities } from '../../repositories/equipment/links.js';
import { createNotFoundError } from '../activities/activityEditing.js';
import { createItemError, requireActiveItem, requireRecord } from './catalogLookup.js';
import { planCreation, planReinstatement, planReplacement, planUpdate } from './itemPlans.js';
import {
  assertNotFuture,
  planEarlyUse,
  planMove,
  planMoveTimeChange,
  planRetirement,
  planSwap,
  toDeletion,
} from './mountPlans.js';
import { planDeletion } from './planDeletion.js';

const typeSchema = itemFieldsSchema.pick({ type: true }).loose();
const changesSchema = itemInputSchema.partial();

/** The user's edits of items and mounts. Unless stated otherwise, each resolves `{undoId}`. */
export function createItemMethods({ database, clock, equipmentStore }, reader) {
  const { applyChange, applyUndoableChange } = equipmentStore;

  /** An item that becomes shoes or a bike must not be the second one on any activity. */
  async function assertSlotIsFree({ items }, item) {
    const alternativeIds = listIds(items.filter(other => areAlternatives(item, other)));
    const activities = await readRuleActivities(database, { linkedId: item.id });
    const conflict = activities.find(({ equipmentIds }) =>
      equipmentIds.some(id => alternativeIds.includes(id)),
    );
    if (!conflict) return;
    const message = `activityId ${conflict.id} has another item of type ${item.type}`;
    throw createItemError('equipment_type_conflict', item, message);
  }

  async function planRideSwap(catalog, wheelset, activityId) {
    const [activity] = await readActivities(database, [activityId]);
    if (!activity) throw createNotFoundError(activityId);
    if (!isSuitable(wheelset, activity))
      throw createItemError('equipment_unsuitable', wheelset, `sport is ${activity.sport}`);
    return {
      ...planEarlyUse(catalog, wheelset, describeActivity(activity).startTimeMs, clock),
      link: { activityIds: [activityId], items: [wheelset] },
    };
  }

  return {
    /** Only `name` and `type` are required. Resolves the item. */
    async createEquipment(input) {
      const initialFields = getInitialItemFields(
        parseInput(typeSchema, input).type,
        getToday(clock),
      );
      const item = {
        ...parseInput(newItemSchema, { ...initialFields, ...input }),
        id: createUuid(),
      };
      await applyChange(catalog => planCreation(catalog, item, clock));
      return reader.getEquipment(item.id);
    },

    /** Resolves the item. */
    async updateEquipment(equipmentId, input) {
      const changes = omitBy(parseInput(changesSchema, input), value => value === undefined);
      await applyChange(async catalog => {
        const item = requireRecord(catalog.items, equipmentId);
        if (changes.type && changes.type !== item.type)
          await assertSlotIsFree(catalog, { ...item, type: changes.type });
        return planUpdate(catalog, item, changes, clock);
      });
      return reader.getEquipment(equipmentId);
    },

    deleteEquipment: equipmentId =>
      applyUndoableChange(catalog =>
        planDeletion(database, catalog, requireRecord(catalog.items, equipmentId)),
      ),

    /** For an item that is already retired, `timeMs` corrects the time. */
    retireEquipment: (equipmentId, timeMs) =>
      applyUndoableChange(catalog => {
        const item = requireRecord(catalog.items, equipmentId);
        const requestedTimeMs = parseInput(timeMsSchema.optional(), timeMs ?? undefined);
        return planRetirement(catalog, item, requestedTimeMs, clock);
      }),

    reinstateEquipment: equipmentId =>
      applyUndoableChange(catalog =>
        planReinstatement(catalog, requireRecord(catalog.items, equipmentId)),
      ),

    /** Also resolves the `equipmentId` of the new item. */
    async replaceEquipment(equipmentId, input) {
      const successor = { ...parseInput(replacementSchema, input ?? {}), id: createUuid() };
      const { undoId } = await applyUndoableChange(catalog =>
        planReplacement(catalog, requireActiveItem(catalog, equipmentId), successor, clock),
      );
      return { undoId, equipmentId: successor.id };
    },

    /** `{placements: [{partId, parentId}], timeMs?}` as one move. */
    moveParts: input =>
      applyUndoableChange(catalog => planMove(catalog, parseInput(moveSchema, input), clock)),

    /** `{wheelsetId, bikeId, timeMs?}` from that time on, or `{wheelsetId, activityId}` for one ride. */
    async swapWheelset(input) {
      const swap = parseInput(swapSchema, input);
      const { undoId } = await applyUndoableChange(catalog => {
        const wheelsets = catalog.items.filter(({ type }) => type === 'wheelset');
        const wheelset = requireRecord(wheelsets, swap.wheelsetId);
        return swap.activityId
          ? planRideSwap(catalog, wheelset, swap.activityId)
          : planSwap(catalog, swap, clock);
      });
      return { undoId };
    },

    setMoveTime: (moveId, timeMs) =>
      applyUndoableChange(catalog => {
        assertNotFuture(parseInput(timeMsSchema, timeMs), clock);
        return planMoveTimeChange(catalog, moveId, timeMs, clock);
      }),

    deleteMove: moveId =>
      applyUndoableChange(({ mounts }) => {
        requireRecord(mounts, moveId, 'moveId');
        return { mounts: mounts.filter(mount => mount.moveId === moveId).map(toDeletion) };
      }),
  };
}
