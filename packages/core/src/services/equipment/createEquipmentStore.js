import { listVacantKinds } from '@lapwing/shared/equipment/defaultEquipment.js';
import {
  getInitialItemFields,
  itemFieldsSchema,
  limitKmSchema,
  MAX_NAME_LENGTH,
} from '@lapwing/shared/equipment/equipmentSchemas.js';
import { hasSameIdentity } from '@lapwing/shared/equipment/equipmentTypes.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { v4 as createUuid } from 'uuid';
import { readCatalog } from '../../repositories/equipment/catalog.js';
import { EQUIPMENT_TABLES } from '../../repositories/equipment/tables.js';
import { planDeletion } from './planDeletion.js';

function parseImportedItem({ name, type, sport, startDate, limitKm }) {
  return parseInput(itemFieldsSchema, {
    ...getInitialItemFields(type, startDate),
    name: name.trim().slice(0, MAX_NAME_LENGTH),
    sport,
    // Other services write 0 for "no limit".
    limitKm: limitKmSchema.catch(null).parse(limitKm),
  });
}

/**
 * Writes equipment records, without the entitlement guard. A change is a list of patches for each
 * key of EQUIPMENT_TABLES; a patch is `{id, ...fields}`, with every field if the record is new.
 */
export function createEquipmentStore(runtime) {
  const { database, undoRegistry, createVersion, runExclusive, commit } = runtime;
  runtime.recordTables.push(...Object.values(EQUIPMENT_TABLES));

  async function planTableWrite([tableKey, patches]) {
    const table = EQUIPMENT_TABLES[tableKey];
    const storedRecords = await table.readByIds(
      database,
      patches.map(({ id }) => id),
    );
    const recordsById = new Map(storedRecords.map(record => [record.id, record]));
    const inversePatches = [];
    for (const patch of patches) {
      const previous = recordsById.get(patch.id);
      recordsById.set(patch.id, {
        deleted: false,
        ...previous,
        ...patch,
        ...createVersion(previous),
      });
      inversePatches.unshift(
        previous
          ? Object.fromEntries(Object.keys(patch).map(field => [field, previous[field]]))
          : { id: patch.id, deleted: true },
      );
    }
    return {
      tableKey,
      inversePatches,
      statements: table.buildWriteStatements([...recordsById.values()]),
    };
  }

  /** Writes the change that `planChange(catalog)` returns, and resolves its inverse. */
  const applyChange = planChange =>
    runExclusive(async () => {
      const change = await planChange(await readCatalog(database));
      const writes = await Promise.all(Object.entries(change).map(planTableWrite));
      const removesLinks = change.items?.some(patch => patch.deleted);
      await commit(
        writes.flatMap(write => write.statements),
        { topics: removesLinks ? ['equipment', 'activities'] : ['equipment'] },
      );
      return Object.fromEntries(writes.map(write => [write.tableKey, write.inversePatches]));
    });

  return {
    applyChange,

    /** As applyChange, but resolves `{undoId}`. */
    async applyUndoableChange(planChange) {
      const inverseChange = await applyChange(planChange);
      return {
        undoId: undoRegistry.registerUndo({ undo: () => applyChange(() => inverseChange) }),
      };
    },

    /**
     * Resolves `{id, isNew}` for each `{name, type, sport, startDate, limitKm, retiredAtMs}`. An
     * item with the same type and name, in any letter case, is reused unchanged.
     */
    async importItems(importedItems) {
      const results = [];
      await applyChange(({ items }) => {
        const newItems = [];
        for (const importedItem of importedItems) {
          const fields = parseImportedItem(importedItem);
          const match = [...items, ...newItems].find(item => hasSameIdentity(item, fields));
          const id = match?.id ?? createUuid();
          const { retiredAtMs } = importedItem;
          if (!match) newItems.push({ ...fields, id, retiredAtMs });
          results.push({ id, isNew: !match });
        }
        return { items: newItems };
      });
      return results;
    },

    /** Gives each `{id, type, defaultFor}` those of its defaults that no alternative in use holds. */
    async importDefaults(importedItems) {
      for (const { id, type, defaultFor } of importedItems) {
        await applyChange(({ items }) => ({
          items: [{ id, defaultFor: listVacantKinds(items, { id, type }, defaultFor) }],
        }));
      }
    },

    /** Their activities stay. */
    async deleteItems(equipmentIds) {
      await applyChange(catalog => planDeletion(database, catalog, equipmentIds));
    },
  };
}
