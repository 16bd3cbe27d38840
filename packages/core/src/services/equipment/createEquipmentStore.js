import { indexById, listIds } from '@lapwing/shared/collections.js';
import { listUnassignedKinds } from '@lapwing/shared/equipment/defaultEquipment.js';
import {
  getInitialItemFields,
  itemFieldsSchema,
  limitKmSchema,
  MAX_NAME_LENGTH,
} from '@lapwing/shared/equipment/equipmentSchemas.js';
import { hasSameIdentity } from '@lapwing/shared/equipment/equipmentTypes.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import {
  createAutomaticDeletionVersion,
  createAutomaticVersion,
} from '@lapwing/shared/sync/versions.js';
import { uniq } from 'es-toolkit/array';
import { v5 as createNameUuid } from 'uuid';
import { readCatalog } from '../../repositories/equipment/catalog.js';
import {
  buildLinkChangeStatements,
  readLinkedEquipmentIds,
} from '../../repositories/equipment/links.js';
import { EQUIPMENT_TABLES } from '../../repositories/equipment/tables.js';
import { planDeletion } from './planDeletion.js';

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

/**
 * Writes equipment records, without the entitlement guard. A change is a list of patches for each
 * key of EQUIPMENT_TABLES; a patch is `{id, ...fields}`, with every field if the record is new.
 * It can also have `links`, `[{equipmentId, isLinked, activityIds}]`.
 */
export function createEquipmentStore(runtime) {
  const { database, deviceId, undoRegistry, createVersion, runExclusive, commit } = runtime;
  runtime.recordTables.push(...Object.values(EQUIPMENT_TABLES));

  // An import must not overwrite what the user has done to the item on another device.
  const createImportVersion = previous =>
    previous ? createAutomaticVersion(previous) : { updatedAtMs: 0, updatedBy: deviceId };
  const createImportUndoVersion = (previous, patch) =>
    patch.deleted ? createAutomaticDeletionVersion(previous) : createVersion(previous);

  async function planTableWrite([tableKey, patches], createPatchVersion) {
    const table = EQUIPMENT_TABLES[tableKey];
    const storedRecords = await table.readByIds(database, listIds(patches));
    const recordsById = indexById(storedRecords);
    const inversePatches = [];
    for (const patch of patches) {
      const previous = recordsById.get(patch.id);
      recordsById.set(patch.id, {
        deleted: false,
        ...previous,
        ...patch,
        ...createPatchVersion(previous, patch),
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
  const applyChange = (planChange, createPatchVersion = createVersion) =>
    runExclusive(async () => {
      const { links = [], ...change } = await planChange(await readCatalog(database));
      const writes = await Promise.all(
        Object.entries(change).map(entry => planTableWrite(entry, createPatchVersion)),
      );
      const activityIds = uniq(links.flatMap(link => link.activityIds));
      const changesLinks = activityIds.length > 0 || change.items?.some(patch => patch.deleted);
      await commit(
        [
          ...writes.flatMap(write => write.statements),
          ...buildLinkChangeStatements(links, createVersion()),
        ],
        { topics: changesLinks ? ['equipment', 'activities'] : ['equipment'], activityIds },
      );
      return {
        ...Object.fromEntries(writes.map(write => [write.tableKey, write.inversePatches])),
        links: links.map(link => ({ ...link, isLinked: !link.isLinked })),
      };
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
     * Resolves `{id, isNew}` for each `{name, type, sport, startDate, limitKm, retiredAtMs}`. An item
     * with the same type and name, in any letter case, is reused unchanged, as is one that was
     * imported under that name and renamed.
     */
    async importItems(importedItems) {
      const results = [];
      await applyChange(({ items }) => {
        const newItems = [];
        for (const importedItem of importedItems) {
          const fields = parseImportedItem(importedItem);
          const importedId = getImportedItemId(fields);
          const match =
            [...items, ...newItems].find(item => hasSameIdentity(item, fields)) ??
            items.find(item => item.id === importedId);
          const id = match?.id ?? importedId;
          const { retiredAtMs } = importedItem;
          if (!match) newItems.push({ ...fields, id, retiredAtMs, deleted: false });
          results.push({ id, isNew: !match });
        }
        return { items: newItems };
      }, createImportVersion);
      return results;
    },

    /** Gives each `{id, type, defaultFor}` those of its defaults that no alternative in use holds. */
    async importDefaults(importedItems) {
      for (const { id, type, defaultFor } of importedItems) {
        await applyChange(
          ({ items }) => ({
            items: [{ id, defaultFor: listUnassignedKinds(items, { id, type }, defaultFor) }],
          }),
          createImportVersion,
        );
      }
    },

    /** Reverts importItems, except for the items that a remaining activity uses. */
    async deleteImportedItems(equipmentIds) {
      await applyChange(async catalog => {
        const linkedIds = await readLinkedEquipmentIds(database, equipmentIds);
        const unusedIds = equipmentIds.filter(id => !linkedIds.includes(id));
        return planDeletion(database, catalog, unusedIds);
      }, createImportUndoVersion);
    },
  };
}
