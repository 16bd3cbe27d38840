import { getDayStartMs } from '@lapwing/shared/calc/localTime.js';
import { getRecentStartMs, summarizeItem } from '@lapwing/shared/equipment/summarizeItem.js';
import {
  buildHistory,
  buildUsageSeries,
  listCrossings,
  listEvents,
  listPredecessors,
} from '@lapwing/shared/equipment/usageHistory.js';
import {
  buildUsageRanges,
  clipRanges,
  splitRanges,
} from '@lapwing/shared/equipment/usageRanges.js';
import { compareUrgency } from '@lapwing/shared/equipment/wear.js';
import { readCatalog } from '../../repositories/equipment/catalog.js';
import { readUsageTotals } from '../../repositories/equipment/usage.js';
import { getLastBikeId, listPeriods, requireRecord } from './catalogLookup.js';
import { readUsagePoints } from './readUsagePoints.js';

const listRanges = (catalog, item) => buildUsageRanges(item, listPeriods(catalog, item.id));

function getIntervalStartMs({ serviceEntries }, reminder) {
  const entries = serviceEntries.filter(entry => entry.reminderId === reminder.id);
  return entries.length > 0
    ? Math.max(...entries.map(entry => entry.timeMs))
    : reminder.createdAtMs;
}

function planUsageRead(catalog, item, nowMs) {
  const ranges = listRanges(catalog, item);
  const intervals = catalog.reminders
    .filter(reminder => reminder.equipmentId === item.id)
    .map(reminder => {
      const sinceMs = getIntervalStartMs(catalog, reminder);
      return { reminder, sinceMs, ranges: clipRanges(ranges, sinceMs) };
    });
  return {
    item,
    intervals,
    ranges,
    recentRanges: clipRanges(ranges, getRecentStartMs(item, nowMs)),
  };
}

const compareItems = (a, b) =>
  a.retired - b.retired || compareUrgency(a, b) || (a.name < b.name ? -1 : 1);

/** Derives usage from the activities on every read. Nothing is incremented. */
export function createEquipmentReader({ database, clock }) {
  async function summarizeItems(catalog, items) {
    const nowMs = clock.getTimeMs();
    const reads = items.map(item => planUsageRead(catalog, item, nowMs));
    const getTotals = await readUsageTotals(
      database,
      reads.flatMap(read => [
        read.ranges,
        read.recentRanges,
        ...read.intervals.map(({ ranges }) => ranges),
      ]),
    );
    return reads.map(({ item, ranges, recentRanges, intervals }) => {
      const usage = {
        bikeId: item.retiredAtMs === null ? getLastBikeId(catalog, item) : null,
        totals: getTotals(ranges),
        recentTotals: getTotals(recentRanges),
        intervals: intervals.map(interval => ({ ...interval, totals: getTotals(interval.ranges) })),
      };
      return summarizeItem(item, usage, nowMs);
    });
  }

  return {
    /** Every item with its usage, status and reminders. */
    async listSummaries() {
      const catalog = await readCatalog(database);
      return summarizeItems(catalog, catalog.items);
    },

    /** The summaries with `limitReachedAtMs`: the most urgent first, retired ones last. */
    async listEquipment() {
      const catalog = await readCatalog(database);
      const items = await summarizeItems(catalog, catalog.items);
      const overLimitItems = items.filter(item => item.status === 'replace' && !item.retired);
      const pointLists = await readUsagePoints(
        database,
        overLimitItems.map(item => ({ item, ranges: listRanges(catalog, item) })),
      );
      return items.sort(compareItems).map(item => {
        const crossings = listCrossings(item, pointLists[overLimitItems.indexOf(item)] ?? []);
        const limitCrossing = crossings.find(({ kind }) => kind === 'replace');
        return { ...item, limitReachedAtMs: limitCrossing?.timeMs ?? null };
      });
    },

    /** One item, with its `usageSeries`, `history` and `predecessors`. */
    async getEquipment(equipmentId) {
      const catalog = await readCatalog(database);
      const record = requireRecord(catalog.items, equipmentId);
      const records = [record, ...listPredecessors(catalog.items, record)];
      const [item, ...predecessors] = await summarizeItems(catalog, records);
      const startMs = getDayStartMs(item.startDate, clock.getUtcOffsetS);
      const endMs = item.retiredAtMs ?? clock.getTimeMs();
      const events = listEvents(catalog, item, startMs);
      const eventTimesMs = events.map(event => event.timeMs);
      const ranges = splitRanges(listRanges(catalog, item), eventTimesMs);
      const [points] = await readUsagePoints(database, [{ item, ranges }]);
      return {
        ...item,
        predecessors,
        usageSeries: buildUsageSeries(item, points, { startMs, endMs }),
        history: buildHistory(item, events, points),
      };
    },
  };
}
