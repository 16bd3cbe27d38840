import { toUsage } from '@lapwing/shared/equipment/summarizeItem.js';
import { getInitialUsage, hasReachedStatus } from '@lapwing/shared/equipment/usageHistory.js';
import { clipRanges } from '@lapwing/shared/equipment/usageRanges.js';
import { readUsageTotals } from '../../repositories/equipment/usage.js';
import { readUsagePoints } from './readUsagePoints.js';

const isAtLimit = (item, usage) => hasReachedStatus(item, usage, 'replace');

/**
 * Returns `readLimitTimes(requests)`, which takes `{item, ranges}` for each item at its limit and
 * resolves a Map from its id to the start of the activity that took it there. A search reads the item's
 * whole history, so the previous result is tried first: two sums show whether it is still right.
 */
export function createLimitTimeReader(database) {
  let previousTimesById = new Map();

  async function verifyPreviousTimes(requests) {
    const checks = requests
      .map(request => ({ ...request, timeMs: previousTimesById.get(request.item.id) }))
      .filter(({ timeMs }) => timeMs !== undefined)
      .map(({ item, ranges, timeMs }) => {
        const rangeLists = [timeMs, timeMs + 1].map(toMs => clipRanges(ranges, 0, toMs));
        return { item, timeMs, rangeLists };
      });
    const getTotals = await readUsageTotals(
      database,
      checks.flatMap(({ rangeLists }) => rangeLists),
    );
    const isCrossing = ({ item, rangeLists: [before, after] }) =>
      !isAtLimit(item, toUsage(getTotals(before), item)) &&
      isAtLimit(item, toUsage(getTotals(after), item));
    return new Map(checks.filter(isCrossing).map(({ item, timeMs }) => [item.id, timeMs]));
  }

  return async function readLimitTimes(requests) {
    const timesById = await verifyPreviousTimes(requests);
    const searches = requests.filter(
      ({ item }) => !timesById.has(item.id) && !isAtLimit(item, getInitialUsage(item)),
    );
    const pointLists = await readUsagePoints(database, searches);
    searches.forEach(({ item }, index) =>
      timesById.set(item.id, pointLists[index].find(point => isAtLimit(item, point))?.timeMs),
    );
    previousTimesById = timesById;
    return timesById;
  };
}
