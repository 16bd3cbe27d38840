import { getToday } from '@lapwing/shared/calc/localTime.js';
import {
  getInitialItemFields,
  itemFieldsSchema,
  moveSchema,
  newItemSchema,
  pickItemFields,
  replacementSchema,
} from '@lapwing/shared/equipment/equipmentSchemas.js';
import { timeMsSchema } from '@lapwing/shared/schemas/fields.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { addLinkTransfers } from './addLinkTransfers.js';
import { requireActiveItem, requireRecord } from './catalogLookup.js';
import { planCreation, planReinstatement, planReplacement, planUpdate } from './itemPlans.js';
import { planMove, planMoveTimeChange, planRetirement } from './mountPlans.js';
import { planDeletion } from './planDeletion.js';

const typeSchema = itemFieldsSchema.pick({ type: true }).loose();
const changesSchema = z.looseObject({});

/** The user's edits of items and mounts. Unless stated otherwise, each resolves `{undoId}`. */
export function createItemMethods({ database, clock, equipmentStore }, reader) {
  const { applyChange } = equipmentStore;
  const applyUndoableChange = planChange =>
    equipmentStore.applyUndoableChange(catalog =>
      addLinkTransfers(database, catalog, planChange(catalog)),
    );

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
      const changes = parseInput(changesSchema, input);
      await applyChange(catalog => {
        const item = requireRecord(catalog.items, equipmentId);
        const fields = parseInput(itemFieldsSchema, { ...pickItemFields(item), ...changes });
        return planUpdate(catalog, item, fields, clock);
      });
      return reader.getEquipment(equipmentId);
    },

    deleteEquipment: equipmentId =>
      equipmentStore.applyUndoableChange(catalog =>
        planDeletion(database, catalog, [requireRecord(catalog.items, equipmentId).id]),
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

    /** `{placements: [{partId, bikeId}], timeMs?}` as one move. */
    moveParts: input =>
      applyUndoableChange(catalog => planMove(catalog, parseInput(moveSchema, input), clock)),

    setMoveTime: (moveId, timeMs) =>
      applyUndoableChange(catalog =>
        planMoveTimeChange(catalog, moveId, parseInput(timeMsSchema, timeMs), clock),
      ),

    deleteMove: moveId =>
      applyUndoableChange(({ periods }) => {
        requireRecord(periods, moveId, 'moveId');
        const movedPeriods = periods.filter(period => period.moveId === moveId);
        return { mounts: movedPeriods.map(({ id }) => ({ id, deleted: true })) };
      }),
  };
}
