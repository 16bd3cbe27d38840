import { getLocalDate } from '@lapwing/shared/calc/localTime.js';
import { listIds } from '@lapwing/shared/collections.js';
import { applyDefaultFor, isSuitable } from '@lapwing/shared/equipment/activityKinds.js';
import {
  getInitialItemFields,
  itemFieldsSchema,
  limitKmSchema,
  MAX_NAME_LENGTH,
} from '@lapwing/shared/equipment/equipmentSchemas.js';
import { addItemId, hasSameIdentity } from '@lapwing/shared/equipment/equipmentTypes.js';
import { buildRuleValues, listFreeRules } from '@lapwing/shared/equipment/ruleFields.js';
import { writeAutomaticFields } from '@lapwing/shared/records/fields.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { getEquipmentIds } from '@lapwing/shared/sources/deriveActivity.js';
import {
  buildConfirmationValues,
  buildEquipmentValues,
} from '@lapwing/shared/sources/equipmentEdits.js';
import { intersection } from 'es-toolkit/array';
import { v5 as createNameUuid } from 'uuid';
import { readCatalog } from '../../repositories/equipment/catalog.js';
import { EQUIPMENT_TABLES, equipmentTable } from '../../repositories/equipment/tables.js';
import { editPart, writeAutomaticValues } from '../activities/activityEditing.js';
import { createItemError } from './catalogLookup.js';

const IMPORTED_ITEM_NAMESPACE = '3f0c9a52-6b1e-4d7a-9c84-5e2b7d10a6f3';

// Devices that import the same item give it the same id, so that sync makes one record of them.
const getImportedItemId = ({ type, name }) =>
  createNameUuid(JSON.stringify([type, name.toLowerCase()]), IMPORTED_ITEM_NAMESPACE);

function parseImportedItem({ name, type, sport, startDate, limitKm }) {
  return parseInput(itemFieldsSchema, {
    ...getInitialItemFields(type, startDate),
    name: name.trim().slice(0, MAX_NAME_LENGTH),
    sport,
    // Other services write 0 for "no limit".
    limitKm: limitKmSchema.catch(null).parse(limitKm),
  });
}

/** `{previous, record}` for each record that `patches` change and that stays live. */
function applyPatches(records, patches = []) {
  return [...new Set(listIds(patches))]
    .map(id => {
      const previous = records.find(record => record.id === id) ?? {};
      const record = Object.assign({}, previous, ...patches.filter(patch => patch.id === id));
      return { previous, record };
    })
    .filter(({ record }) => !record.deleted);
}

/** Refuses a `change` after which an item is serviced or retired before its start date. */
function assertDateOrder(catalog, change, clock) {
  const isBeforeStart = (timeMs, { startDate }) => getLocalDate(clock, timeMs) < startDate;
  function assertStarted(item, timeMs, code) {
    if (!isBeforeStart(timeMs, item)) return;
    throw createItemError(code, item, `timeMs ${timeMs} is before startDate ${item.startDate}`);
  }

  for (const { previous, record: item } of applyPatches(catalog.items, change.items)) {
    if (item.retiredAtMs && item.retiredAtMs !== previous.retiredAtMs)
      assertStarted(item, item.retiredAtMs, 'equipment_time_before_start');
    if (!(item.startDate > previous.startDate)) continue;
    if (item.retiredAtMs) assertStarted(item, item.retiredAtMs, 'equipment_start_after_retirement');
    for (const entry of catalog.serviceEntries.filter(({ equipmentId }) => equipmentId === item.id))
      assertStarted(item, entry.timeMs, 'equipment_start_after_service');
  }
  for (const { record: entry } of applyPatches(catalog.serviceEntries, change.serviceEntries)) {
    const item = catalog.itemsById.get(entry.equipmentId);
    if (item) assertStarted(item, entry.timeMs, 'equipment_time_before_start');
  }
}

/** Resolves `{linkedCount, skippedSports}`, the latter with the sport of each activity left out. */
async function writeLinks(transaction, allItems, { activityIds, items, isAutomatic }) {
  const result = { linkedCount: 0, skippedSports: [] };
  for (const part of await transaction.activities.readParts(activityIds)) {
    const { record, recipe } = part;
    const suitableItems = items.filter(item => isSuitable(item, recipe.kind));
    if (suitableItems.length === 0 && items.length > 0) {
      result.skippedSports.push(recipe.kind.sport);
      continue;
    }
    result.linkedCount++;
    const equipmentIds = suitableItems.reduce(
      (ids, item) => addItemId(ids, item, allItems),
      items.length > 0 ? intersection(getEquipmentIds(record), listIds(allItems)) : [],
    );
    const values = buildEquipmentValues(record, equipmentIds, allItems);
    if (isAutomatic) writeAutomaticValues(transaction, part, values);
    else
      editPart(transaction, part, { ...buildConfirmationValues(record, suitableItems), ...values });
  }
  return result;
}

/**
 * Writes equipment records, without the entitlement guard. A change is a list of patches, as for
 * `writePatches`, for each key of EQUIPMENT_TABLES. It can also have a `link`, `{activityIds, items,
 * isAutomatic}`, which gives each activity those items that suit it, or without items removes all.
 */
export function createEquipmentStore({ database, clock, recordStore }) {
  async function writeChange(transaction, planChange) {
    const catalog = await readCatalog(database);
    const { link, ...change } = await planChange(catalog);
    assertDateOrder(catalog, change, clock);
    for (const [tableKey, patches] of Object.entries(change))
      await transaction.writePatches(EQUIPMENT_TABLES[tableKey], patches);
    return link && writeLinks(transaction, catalog.items, link);
  }

  return {
    /** Writes the change that `planChange(catalog)` returns, and resolves the result of its link. */
    applyChange: planChange =>
      recordStore.runTransaction(transaction => writeChange(transaction, planChange)),

    /** As applyChange, but resolves `{undoId}`. */
    applyUndoableChange: planChange =>
      recordStore.runUndoableTransaction(transaction => writeChange(transaction, planChange)),

    /**
     * Resolves `{id, isNew}` for each `{name, type, sport, startDate, limitKm, retiredAtMs}`. An item
     * with the same type and name, in any letter case, is reused unchanged, as is one that was
     * imported under that name and renamed.
     */
    importItems: (importedItems, batch) =>
      recordStore.runTransaction(async transaction => {
        const items = await equipmentTable.readAll(database);
        const results = [];
        for (const importedItem of importedItems) {
          const fields = {
            ...parseImportedItem(importedItem),
            retiredAtMs: importedItem.retiredAtMs,
          };
          const importedId = getImportedItemId(fields);
          const match =
            items.find(item => hasSameIdentity(item, fields)) ??
            items.find(item => item.id === importedId);
          const id = match?.id ?? importedId;
          await transaction.updateRecords(equipmentTable, [id], record =>
            transaction.addImport(match ? record : writeAutomaticFields(record, fields), batch.id),
          );
          if (!match) items.push({ ...fields, id });
          results.push({ id, isNew: !match });
        }
        transaction.addBatch(batch);
        return results;
      }),

    /** Gives each `{id, type, defaultFor}` those of its defaults that no alternative in use holds. */
    async importDefaults(importedItems) {
      for (const { id, type, defaultFor } of importedItems) {
        await recordStore.runTransaction(async transaction => {
          const items = await equipmentTable.readAll(database);
          const rules = listFreeRules(items, { id, type }, applyDefaultFor([], defaultFor));
          await transaction.updateRecords(equipmentTable, [id], record =>
            writeAutomaticFields(record, buildRuleValues(rules)),
          );
        });
      }
    },
  };
}
