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
import { timeMsSchema } from '@lapwing/shared/schemas/fields.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { z } from 'zod';
import { readCatalog } from '../../repositories/equipment/catalog.js';
import { equipmentTable } from '../../repositories/equipment/tables.js';
import {
  countUnlinkedActivities,
  readUnlinkedActivities,
} from '../../repositories/equipment/unlinkedActivities.js';
import { buildLocalValueStatement, readLocalValue } from '../../repositories/localState.js';
import { listPeriods, requireRecord } from './catalogLookup.js';
import { createLinkWriter } from './createLinkWriter.js';

// For each sport, the time up to which the user has dismissed activities without equipment.
const DISMISSALS_KEY = 'missingEquipmentDismissals';

const sportSchema = z.enum(SPORTS);
const plannedActivitySchema = z.object({
  sport: sportSchema,
  isIndoor: z.boolean().default(false),
  startTimeMs: timeMsSchema.optional(),
});

/** Links between activities and items. `edits` are the methods that need Pro. */
export function createEquipmentLinker(context) {
  const { database, clock, activityStore, entitlementStore, runExclusive, commit } = context;
  const changeLinks = createLinkWriter(context);

  async function resolveDefaultIds(activities) {
    const items = await equipmentTable.readAll(database);
    return activities.map(activity => listIds(selectDefaultItems(items, activity)));
  }
  activityStore.setDefaultEquipmentResolver(resolveDefaultIds);

  async function buildPastActivitySearch(equipmentId) {
    const catalog = await readCatalog(database);
    const item = requireRecord(catalog.items, equipmentId);
    // A part that has been mounted gets its activities from the bike.
    if (listPeriods(catalog, item.id).length > 0) return { scopes: [] };
    const kinds = item.defaultFor.length > 0 ? item.defaultFor : listOwnKinds(item);
    const bounds = { fromDate: item.startDate, toMs: item.retiredAtMs };
    return { item, scopes: kinds.map(kind => ({ ...parseActivityKind(kind), ...bounds })) };
  }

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

  const queries = {
    /** The ids that an activity of `{sport, isIndoor, startTimeMs?}` would be linked to. */
    async getDefaultEquipmentIds(input) {
      const { startTimeMs = clock.getTimeMs(), ...kind } = parseInput(plannedActivitySchema, input);
      const localDate = getLocalDate(clock, startTimeMs);
      return (await resolveDefaultIds([{ ...kind, startTimeMs, localDate }]))[0];
    },

    /** How many activities linkPastActivities would link. */
    countPastActivities: async equipmentId =>
      countUnlinkedActivities(database, await buildPastActivitySearch(equipmentId)),

    countMissingEquipment: async () =>
      countUnlinkedActivities(database, await buildMissingEquipmentSearch()),

    /** The activities without equipment since the earliest active item of their sport started. */
    listMissingEquipment: async () =>
      readUnlinkedActivities(database, await buildMissingEquipmentSearch()),
  };

  const edits = {
    /** Resolves `{undoId, changedCount}`. */
    async linkPastActivities(equipmentId) {
      const search = await buildPastActivitySearch(equipmentId);
      const activityIds = listIds(await readUnlinkedActivities(database, search));
      return changeLinks(activityIds, { addedIds: [equipmentId], removedIds: [] });
    },

    /**
     * Links `equipmentIds` in place of other shoes or bikes; an empty list removes every link.
     * Resolves `{undoId, changedCount}`.
     */
    async assignEquipment(input) {
      const { activityIds, equipmentIds } = parseInput(assignmentSchema, input);
      const items = await equipmentTable.readAll(database);
      const assignedItems = equipmentIds.map(id => requireRecord(items, id));
      const isDisplaced = item =>
        assignedItems.length === 0 || assignedItems.some(other => areAlternatives(item, other));
      const removedIds = listIds(
        items.filter(item => !assignedItems.includes(item) && isDisplaced(item)),
      );
      return changeLinks(activityIds, { addedIds: equipmentIds, removedIds });
    },

    dismissMissingEquipment: sport =>
      runExclusive(async () => {
        const dismissals = {
          ...(await readLocalValue(database, DISMISSALS_KEY)),
          [parseInput(sportSchema, sport)]: clock.getTimeMs(),
        };
        await commit([buildLocalValueStatement(DISMISSALS_KEY, dismissals)], {
          topics: ['equipment'],
        });
      }),
  };

  return { queries, edits };
}
