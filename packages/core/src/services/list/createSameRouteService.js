import { compareTexts } from '@lapwing/shared/collections.js';
import { SPORTS } from '@lapwing/shared/constants/sports.js';
import {
  createSameRouteMatcher,
  routeNameSchema,
  routeSchema,
} from '@lapwing/shared/paths/sameRoute.js';
import { activityIdSchema } from '@lapwing/shared/schemas/activityChanges.js';
import { latSchema, lonSchema } from '@lapwing/shared/schemas/fields.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { pick } from 'es-toolkit/object';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { resolveActivityIds } from '../../repositories/activities.js';
import { matchRouteSport } from '../../repositories/list/filterConditions.js';
import { readActivityRoute, readNearbyPaths } from '../../repositories/list/paths.js';
import { routeNameTable } from '../../repositories/list/tables.js';
import { createTimeSlicer } from '../../runtime/createTimeSlicer.js';

const NEARBY_ACTIVITY_COUNT = 100;
const MAX_USUAL_ROUTE_COUNT = 5;

const nearbyRequestSchema = z.strictObject({
  sport: z.enum(SPORTS),
  lat: latSchema,
  lon: lonSchema,
  radiusM: z.number().positive().max(100_000),
});

/** The records among `records` that name `route`. Two devices may each have made one. */
function selectNameRecords(records, { sport, isVirtual, path }) {
  const matcher = records.length > 0 && createSameRouteMatcher(path);
  const isSameRoute = ({ route }) =>
    route.sport === sport && route.isVirtual === isVirtual && matcher?.isMatch(route.path);
  return records.filter(isSameRoute).sort((a, b) => compareTexts(a.id, b.id));
}

/** A `route` is a value of routeSchema. Matches and names are free; ranks and attempts need Pro. */
export function createSameRouteService({ database, pathSearch, recordStore, entitlementStore }) {
  const readNameRecords = async route =>
    selectNameRecords(await routeNameTable.readAll(database), route);
  const readName = async route => (await readNameRecords(route))[0]?.name ?? null;
  const hasHadPro = async () => (await entitlementStore.getEntitlement()).status !== 'none';

  async function readRoute(requestedId) {
    const ids = await resolveActivityIds(database, [parseInput(activityIdSchema, requestedId)]);
    const activityId = ids.get(requestedId);
    const route = activityId && (await readActivityRoute(database, activityId));
    const attempts = route ? await pathSearch.listAttempts(route) : [];
    return attempts.length > 0
      ? { activityId, route, name: await readName(route), attempts }
      : null;
  }

  return {
    /** `{route, name, count, rank, rankedCount}` of an activity, or null if it has no route. */
    async getMatches(activityId) {
      const result = await readRoute(activityId);
      if (!result) return null;
      const { route, name, attempts } = result;
      const ownAttempt = attempts.find(({ id }) => id === result.activityId);
      return {
        route,
        name,
        count: attempts.length,
        rank: ((await hasHadPro()) && ownAttempt?.rank) || null,
        rankedCount: attempts.filter(({ rank }) => rank !== null).length,
      };
    },

    /** `{activityId, route, name, attempts}`, newest first, or null. */
    async getAttempts(activityId) {
      if (!(await hasHadPro())) await entitlementStore.assertPro();
      return readRoute(activityId);
    },

    getName: async route => readName(parseInput(routeSchema, route)),

    /** An empty name removes it. */
    setName: (unvalidatedRoute, unvalidatedName) =>
      recordStore.runTransaction(async transaction => {
        const route = parseInput(routeSchema, unvalidatedRoute);
        const name = parseInput(routeNameSchema, unvalidatedName);
        const records = await readNameRecords(route);
        const namedRecords = name ? [{ id: createUuid(), route, ...records.shift(), name }] : [];
        const deletions = records.map(({ id }) => ({ id, deleted: true }));
        await transaction.writePatches(routeNameTable, [...namedRecords, ...deletions], {
          isImmediate: true,
        });
      }),

    /**
     * `[{activityId, name, attemptCount, distanceM, routeOutline}]` for the routes that recur among the
     * latest activities that start near a position, the most frequent first.
     */
    async listUsualRoutes(request) {
      const { sport, ...position } = parseInput(nearbyRequestSchema, request);
      const condition = matchRouteSport({ sport, isVirtual: false });
      const yieldIfDue = createTimeSlicer();
      const groups = [];
      for (const row of await readNearbyPaths(database, {
        ...position,
        condition,
        limit: NEARBY_ACTIVITY_COUNT,
      })) {
        const group = groups.find(
          ({ matcher }) => matcher?.isCandidate(row) && matcher.isMatch(row.path),
        );
        if (group) group.count++;
        else groups.push({ row, matcher: createSameRouteMatcher(row.path), count: 1 });
        await yieldIfDue();
      }
      const usualRoutes = [];
      const repeatedGroups = groups
        .filter(({ count }) => count > 1)
        .sort((a, b) => b.count - a.count);
      for (const { row } of repeatedGroups.slice(0, MAX_USUAL_ROUTE_COUNT)) {
        const route = { sport, isVirtual: false, path: row.path };
        usualRoutes.push({
          ...pick(row, ['activityId', 'distanceM', 'routeOutline']),
          name: await readName(route),
          attemptCount: (await pathSearch.listAttempts(route)).length,
        });
      }
      return usualRoutes;
    },
  };
}
