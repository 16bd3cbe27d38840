import { getLocalDate } from '@lapwing/shared/calc/localTime.js';
import { listIds } from '@lapwing/shared/collections.js';
import { SPORTS } from '@lapwing/shared/constants/sports.js';
import {
  listActivityKinds,
  listItemSports,
  listOwnKinds,
  parseActivityKind,
  selectDefaultItems,
} from '@lapwing/shared/equipment/defaultEquipment.js';
import { assignmentSchema } from '@lapwing/shared/equipment/equipmentSchemas.js';
import { areAlternatives } from '@lapwing/shared/equipment/equipmentTypes.js';
import { idSchema, timeMsSchema } from '@lapwing/shared/schemas/fields.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { Mutex } from 'async-mutex';
import { compact, difference } from 'es-toolkit/array';
import { z } from 'zod';
import { readCatalog } from '../../repositories/equipment/catalog.js';
import { equipmentTable } from '../../repositories/equipment/tables.js';
import {
  readUnlinkedActivities,
  readUnlinkedTotals,
} from '../../repositories/equipment/unlinkedActivities.js';
import { readLocalValue, writeLocalValue } from '../../repositories/localState.js';
import { listPeriods, requireRecord } from './catalogLookup.js';

// For each sport, the time up to which the user has dismissed activities without equipment.
const DISMISSALS_KEY = 'missingEquipmentDismissals';

const sportSchema = z.enum(SPORTS);
const replacedIdsSchema = z.array(idSchema).default([]);
const plannedActivitySchema = z.object({
  sport: sportSchema,
  isIndoor: z.boolean().default(false),
  startTimeMs: timeMsSchema.optional(),
});

const listAlternativeIds = (items, item) =>
  listIds(items.filter(other => areAlternatives(item, other)));

function buildPastActivitySearch(catalog, equipmentId, replacedIds) {
  const item = requireRecord(catalog.items, equipmentId);
  // A part that has been mounted gets its activities from the bike.
  if (listPeriods(catalog, item.id).length > 0) return { scopes: [] };
  const kinds = item.defaultFor.length > 0 ? item.defaultFor : listOwnKinds(item);
  const bounds = { fromDate: item.startDate, toMs: item.retiredAtMs };
  const keptIds = difference(
    listAlternativeIds(catalog.items, item),
    parseInput(replacedIdsSchema, replacedIds),
  );
  return {
    scopes: kinds.map(kind => ({ ...parseActivityKind(kind), ...bounds })),
    equipmentIds: compact([item.id, item.predecessorId, ...keptIds]),
  };
}

/** Links between activities and items. `edits` are the methods that need Pro. */
export function createEquipmentLinker({
  database,
  clock,
  events,
  equipmentStore,
  entitlementStore,
}) {
  const { applyUndoableChange } = equipmentStore;
  const dismissalMutex = new Mutex();

  async function buildMissingEquipmentSearch() {
    if (!(await entitlementStore.getEntitlement()).pro) return { scopes: [] };
    const [items, dismissals] = await Promise.all([
      equipmentTable.readAll(database),
      readLocalValue(database, DISMISSALS_KEY),
    ]);
    const scopes = SPORTS.flatMap(sport => {
      const [fromDate] = items
        .filter(item => item.retiredAtMs === null && listItemSports(item).includes(sport))
        .map(item => item.startDate)
        .sort();
      const toScope = kind => ({
        ...parseActivityKind(kind),
        fromDate,
        fromMs: dismissals?.[sport],
      });
      return fromDate ? listActivityKinds(sport).map(toScope) : [];
    });
    return { scopes };
  }

  function planAssignment({ items }, { activityIds, equipmentIds: addedIds }) {
    const alternativeIds = addedIds.flatMap(id =>
      listAlternativeIds(items, requireRecord(items, id)),
    );
    const removedIds = addedIds.length > 0 ? difference(alternativeIds, addedIds) : listIds(items);
    return { links: [{ activityIds, addedIds, removedIds }] };
  }

  const queries = {
    /** The ids that an activity of `{sport, isIndoor, startTimeMs?}` would be linked to. */
    async getDefaultEquipmentIds(input) {
      const { startTimeMs = clock.getTimeMs(), ...kind } = parseInput(plannedActivitySchema, input);
      const localDate = getLocalDate(clock, startTimeMs);
      const items = await equipmentTable.readAll(database);
      return listIds(selectDefaultItems(items, { ...kind, startTimeMs, localDate }));
    },

    /** `{activityCount, distanceM, movingTimeS}` of what linkPastActivities would link. */
    async getPastActivityTotals(equipmentId, replacedIds) {
      const search = buildPastActivitySearch(await readCatalog(database), equipmentId, replacedIds);
      return readUnlinkedTotals(database, search);
    },

    countMissingEquipment: async () =>
      (await readUnlinkedTotals(database, await buildMissingEquipmentSearch())).activityCount,

    /** The activities without equipment since the earliest active item of their sport started. */
    listMissingEquipment: async () =>
      readUnlinkedActivities(database, await buildMissingEquipmentSearch()),
  };

  const edits = {
    /**
     * Links the activities since the item's start date that have no other shoes or bike, or only one
     * of `replacedIds`, which they lose. Resolves `{undoId}`.
     */
    linkPastActivities: (equipmentId, replacedIds) =>
      applyUndoableChange(async catalog => {
        const search = buildPastActivitySearch(catalog, equipmentId, replacedIds);
        const activityIds = listIds(await readUnlinkedActivities(database, search));
        return planAssignment(catalog, { activityIds, equipmentIds: [equipmentId] });
      }),

    /**
     * Links `equipmentIds` in place of other shoes or bikes; an empty list removes every link.
     * Resolves `{undoId}`.
     */
    assignEquipment: input =>
      applyUndoableChange(catalog => planAssignment(catalog, parseInput(assignmentSchema, input))),

    dismissMissingEquipment: sport =>
      dismissalMutex.runExclusive(async () => {
        const dismissals = {
          ...(await readLocalValue(database, DISMISSALS_KEY)),
          [parseInput(sportSchema, sport)]: clock.getTimeMs(),
        };
        await writeLocalValue(database, DISMISSALS_KEY, dismissals);
        events.emitChange('equipment');
      }),
  };

  return { queries, edits };
}
