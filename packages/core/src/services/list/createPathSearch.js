import { isPathInArea, listWorldCopies } from '@lapwing/shared/paths/area.js';
import { rankAttempts } from '@lapwing/shared/paths/attempts.js';
import { createSameRouteMatcher } from '@lapwing/shared/paths/sameRoute.js';
import { chunk } from 'es-toolkit/array';
import { matchRouteSport } from '../../repositories/list/filterConditions.js';
import {
  matchPathBounds,
  matchPathRanges,
  readCandidatePathIds,
  readPathRows,
  readPaths,
} from '../../repositories/list/paths.js';
import { createTimeSlicer } from '../../runtime/createTimeSlicer.js';

const BATCH_SIZE = 500;
const MAX_CACHED_SEARCH_COUNT = 8;
const EMPTY_RESULT = { pathIds: [], lastPathId: 0 };

/**
 * The searches that SQL alone cannot do. A result is kept, and later extended by the paths added since,
 * so the pages, totals and counts of one filter decode each path once.
 */
export function createPathSearch({ database, dataDeletion }) {
  const resultsByKey = new Map();
  dataDeletion.afterReset(() => resultsByKey.clear());

  async function extendResult(result, condition, isMatch) {
    const yieldIfDue = createTimeSlicer();
    const { pathIds: candidateIds, lastPathId } = await readCandidatePathIds(
      database,
      condition,
      result.lastPathId,
    );
    const pathIds = [...result.pathIds];
    for (const batch of chunk(candidateIds, BATCH_SIZE)) {
      for (const row of await readPaths(database, batch)) {
        if (isMatch(row)) pathIds.push(row.pathId);
        await yieldIfDue();
      }
    }
    return { pathIds, lastPathId: Math.max(lastPathId, result.lastPathId) };
  }

  /** The result may include paths that have been deleted since. */
  async function findPathIds(key, condition, isMatch) {
    const previous = resultsByKey.get(key) ?? Promise.resolve(EMPTY_RESULT);
    const result = previous.then(value => extendResult(value, condition, isMatch));
    resultsByKey.delete(key);
    resultsByKey.set(
      key,
      result.catch(() => previous),
    );
    if (resultsByKey.size > MAX_CACHED_SEARCH_COUNT)
      resultsByKey.delete([...resultsByKey.keys()][0]);
    return (await result).pathIds;
  }

  /** The paths on the same route as `path`, of any sport. */
  async function findOnRoute({ path }) {
    const matcher = createSameRouteMatcher(path);
    if (!matcher) return [];
    return findPathIds(path, matchPathRanges(matcher.ranges), row => matcher.isMatch(row.path));
  }

  return {
    findOnRoute,

    findInArea(area) {
      const copies = listWorldCopies(area);
      return findPathIds(JSON.stringify(area), matchPathBounds(area), ({ path, west, east }) =>
        copies.some(copy => west <= copy.east && east >= copy.west && isPathInArea(path, copy)),
      );
    },

    /** The list rows of the activities on `route` (see routeSchema), newest first, with their `rank`. */
    async listAttempts(route) {
      const condition = matchRouteSport(route);
      return rankAttempts(await readPathRows(database, await findOnRoute(route), { condition }));
    },
  };
}
