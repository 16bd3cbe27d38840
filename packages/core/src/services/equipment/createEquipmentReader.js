import { addDays } from '@lapwing/shared/analysis/dateSeries.js';
import { getDayStartMs, getLocalDate } from '@lapwing/shared/calc/localTime.js';
import { compareTexts } from '@lapwing/shared/collections.js';
import { dateSchema } from '@lapwing/shared/equipment/equipmentSchemas.js';
import { projectWear } from '@lapwing/shared/equipment/projectWear.js';
import { getRecentStartMs, summarizeItem } from '@lapwing/shared/equipment/summarizeItem.js';
import {
  buildHistory,
  buildUsageSeries,
  listEvents,
  listPredecessors,
} from '@lapwing/shared/equipment/usageHistory.js';
import { clipRanges, splitRanges } from '@lapwing/shared/equipment/usageRanges.js';
import { compareUrgency } from '@lapwing/shared/equipment/wear.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { compact } from 'es-toolkit/array';
import { readCatalog } from '../../repositories/equipment/catalog.js';
import { readUsageTotals } from '../../repositories/equipment/usage.js';
import {
  getInterval,
  listHolders,
  listSpans,
  listUsageRanges,
  requireRecord,
} from './catalogLookup.js';
import { createLimitTimeReader, readUsagePoints } from './usagePoints.js';

/**
 * The `{sinceMs, ranges}` that can predict the use of `item`, the best first: its own since it has been
 * on a bike, then for a new item its bike's, then its own together with its predecessor's.
 */
function listRecentUses(catalog, item, bike, nowMs) {
  if (item.retiredAtMs !== null) return [];
  const toUse = (sinceMs, owners) => {
    const ranges = owners.flatMap(owner => listUsageRanges(catalog, owner));
    const isCounted = ({ linkedId, isIndoor }) =>
      linkedId !== bike?.id || item.countsIndoor || !isIndoor;
    return { sinceMs, ranges: clipRanges(ranges.filter(isCounted), sinceMs) };
  };
  const recentStartMs = getRecentStartMs(item, nowMs);
  const firstBikeSpan = listSpans(catalog, item.id).find(
    ({ linkedId, toMs }) => toMs > recentStartMs && catalog.itemsById.get(linkedId).type === 'bike',
  );
  const predecessor = catalog.itemsById.get(item.predecessorId);
  return compact([
    toUse(Math.max(recentStartMs, firstBikeSpan?.fromMs ?? 0), [item]),
    bike && toUse(getRecentStartMs(bike, nowMs), [bike]),
    predecessor && toUse(getRecentStartMs(predecessor, nowMs), [item, predecessor]),
  ]);
}

function planUsageRead(catalog, item, { nowMs, today }) {
  const ranges = listUsageRanges(catalog, item);
  const holders = listHolders(catalog, item, today);
  const bike = holders.find(({ type }) => type === 'bike');
  const intervals = catalog.reminders
    .filter(reminder => reminder.equipmentId === item.id)
    .map(reminder => {
      const interval = getInterval(catalog, reminder);
      return { ...interval, reminder, ranges: clipRanges(ranges, interval.sinceMs) };
    });
  return {
    item,
    holders,
    ranges,
    intervals,
    recentUses: listRecentUses(catalog, item, bike, nowMs),
  };
}

const compareItems = (a, b) =>
  a.retired - b.retired || compareUrgency(a, b) || compareTexts(a.name, b.name);

/** Derives usage from the activities on every read. Nothing is incremented. */
export function createEquipmentReader({ database, clock }) {
  const readLimitTimes = createLimitTimeReader(database);

  async function summarizeItems(catalog, items) {
    const nowMs = clock.getTimeMs();
    const today = getLocalDate(clock, nowMs);
    const reads = items.map(item => planUsageRead(catalog, item, { nowMs, today }));
    const getTotals = await readUsageTotals(
      database,
      reads
        .flatMap(read => [read, ...read.recentUses, ...read.intervals])
        .map(({ ranges }) => ranges),
    );
    const addTotals = period => Object.assign(period, { totals: getTotals(period.ranges) });
    return reads.map(read => {
      [read, ...read.recentUses, ...read.intervals].forEach(addTotals);
      return summarizeItem(read.item, read, nowMs);
    });
  }

  /** Every item that is not retired, with its usage, status and reminders. */
  async function listActiveSummaries() {
    const catalog = await readCatalog(database);
    const activeItems = catalog.items.filter(item => item.retiredAtMs === null);
    return summarizeItems(catalog, activeItems);
  }

  return {
    listActiveSummaries,

    /** The result of projectWear for the end of `date`, YYYY-MM-DD, or for now if that is past. */
    async getForecast(date) {
      const nextDate = addDays(parseInput(dateSchema, date), 1);
      const nowMs = clock.getTimeMs();
      const timeMs = Math.max(nowMs, getDayStartMs(nextDate, clock.getUtcOffsetS));
      return projectWear(await listActiveSummaries(), timeMs, nowMs);
    },

    /** The summaries with `limitReachedAtMs`: the most urgent first, retired ones last. */
    async listEquipment() {
      const catalog = await readCatalog(database);
      const items = await summarizeItems(catalog, catalog.items);
      const overLimitItems = items.filter(item => item.status === 'replace' && !item.retired);
      const limitTimesById = await readLimitTimes(
        overLimitItems.map(item => ({ item, ranges: listUsageRanges(catalog, item) })),
      );
      for (const item of items) item.limitReachedAtMs = limitTimesById.get(item.id) ?? null;
      return items.sort(compareItems);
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
      const ranges = splitRanges(listUsageRanges(catalog, item), eventTimesMs);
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
