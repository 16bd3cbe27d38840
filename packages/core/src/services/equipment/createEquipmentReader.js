import { getDayStartMs } from '@lapwing/shared/calc/localTime.js';
import { getRecentStartMs, summarizeItem } from '@lapwing/shared/equipment/summarizeItem.js';
import {
  accumulateUsage,
  buildHistory,
  buildUsageSeries,
  findCrossingPoint,
  listPredecessors,
} from '@lapwing/shared/equipment/usageHistory.js';
import { buildUsageRanges } from '@lapwing/shared/equipment/usageRanges.js';
import { compareUrgency } from '@lapwing/shared/equipment/wear.js';
import { readCatalog } from '../../repositories/equipment/catalog.js';
import { readCountedActivities, readUsageTotals } from '../../repositories/equipment/usage.js';
import { getLastBikeId, listPeriods, requireRecord } from './catalogLookup.js';

function getIntervalStartMs({ serviceEntries }, reminder) {
  const entries = serviceEntries.filter(entry => entry.reminderId === reminder.id);
  return entries.length > 0
    ? Math.max(...entries.map(entry => entry.timeMs))
    : reminder.createdAtMs;
}

function planUsageRead(catalog, item, nowMs) {
  const periods = listPeriods(catalog, item.id);
  const intervals = catalog.reminders
    .filter(reminder => reminder.equipmentId === item.id)
    .map(reminder => {
      const sinceMs = getIntervalStartMs(catalog, reminder);
      return { reminder, sinceMs, ranges: buildUsageRanges(item, periods, sinceMs) };
    });
  return {
    item,
    intervals,
    ranges: buildUsageRanges(item, periods),
    recentRanges: buildUsageRanges(item, periods, getRecentStartMs(item, nowMs)),
  };
}

const compareItems = (a, b) =>
  a.retired - b.retired || compareUrgency(a, b) || (a.name < b.name ? -1 : 1);

/** Derives usage from the activities on every read. Nothing is counted up or cached. */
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

  const readUsagePoints = async item =>
    accumulateUsage(item, await readCountedActivities(database, item.id));

  async function listSummaries() {
    const catalog = await readCatalog(database);
    return summarizeItems(catalog, catalog.items);
  }

  async function addLimitTime(item) {
    const isOverLimit = item.status === 'replace' && !item.retired;
    const points = isOverLimit ? await readUsagePoints(item) : [];
    return {
      ...item,
      limitReachedAtMs: findCrossingPoint(item, points, 'replace')?.timeMs ?? null,
    };
  }

  return {
    listSummaries,

    /** Every item with its usage, status and reminders: the most urgent first, retired ones last. */
    listEquipment: async () =>
      Promise.all((await listSummaries()).sort(compareItems).map(addLimitTime)),

    /** One item, with its `usageSeries`, `history` and `predecessors`. */
    async getEquipment(equipmentId) {
      const catalog = await readCatalog(database);
      const item = requireRecord(catalog.items, equipmentId);
      const [[summary, ...predecessors], points] = await Promise.all([
        summarizeItems(catalog, [item, ...listPredecessors(catalog.items, item)]),
        readUsagePoints(item),
      ]);
      const startMs = getDayStartMs(item.startDate, clock.getUtcOffsetS);
      const endMs = item.retiredAtMs ?? clock.getTimeMs();
      return {
        ...summary,
        predecessors,
        usageSeries: buildUsageSeries(item, points, { startMs, endMs }),
        history: buildHistory(catalog, item, points, startMs),
      };
    },
  };
}
