import { SPORTS } from '@lapwing/shared/constants/sports.js';
import { listItemSports } from '@lapwing/shared/equipment/activityKinds.js';
import { assignmentSchema } from '@lapwing/shared/equipment/equipmentSchemas.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { Mutex } from 'async-mutex';
import { uniq } from 'es-toolkit/array';
import { z } from 'zod';
import {
  countUnlinkedActivities,
  readUnlinkedActivities,
} from '../../repositories/equipment/links.js';
import { equipmentTable } from '../../repositories/equipment/tables.js';
import { readLocalValue, writeLocalValue } from '../../repositories/localState.js';
import { assertLinkable } from './catalogLookup.js';

// For each sport, the time up to which the user has dismissed activities without equipment.
const DISMISSALS_KEY = 'missingEquipmentDismissals';

const sportSchema = z.enum(SPORTS);

/** The user's links between activities and items. `edits` are the methods that need Pro. */
export function createEquipmentLinker({
  database,
  clock,
  events,
  equipmentStore,
  entitlementStore,
}) {
  const dismissalMutex = new Mutex();

  async function listMissingEquipmentScopes() {
    if (!(await entitlementStore.getEntitlement()).pro) return [];
    const [items, dismissals] = await Promise.all([
      equipmentTable.readAll(database),
      readLocalValue(database, DISMISSALS_KEY),
    ]);
    return SPORTS.flatMap(sport => {
      const [fromDate] = items
        .filter(item => item.retiredAtMs === null && listItemSports(item).includes(sport))
        .map(item => item.startDate)
        .sort();
      return fromDate ? { sport, fromDate, fromMs: dismissals?.[sport] ?? 0 } : [];
    });
  }

  const queries = {
    countMissingEquipment: async () =>
      countUnlinkedActivities(database, await listMissingEquipmentScopes()),

    /** The activities without equipment since the earliest active item of their sport started. */
    listMissingEquipment: async () =>
      readUnlinkedActivities(database, await listMissingEquipmentScopes()),
  };

  const edits = {
    /**
     * Links `equipmentIds` in place of other shoes or bikes; an empty list removes every link. An
     * activity that none of them suits is left out. Resolves `{undoId, linkedCount, skippedCount,
     * skippedSports}`.
     */
    async assignEquipment(input) {
      const { activityIds, equipmentIds } = parseInput(assignmentSchema, input);
      const result = await equipmentStore.applyUndoableChange(({ items, itemsById }) => {
        assertLinkable(items, equipmentIds);
        return { link: { activityIds, items: equipmentIds.map(id => itemsById.get(id)) } };
      });
      const { skippedSports } = result;
      return { ...result, skippedCount: skippedSports.length, skippedSports: uniq(skippedSports) };
    },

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
