import { buildPath } from '@lapwing/shared/paths/buildPath.js';
import { createAttemptTracer } from '@lapwing/shared/routes/race.js';
import { summarizeGeometry } from '@lapwing/shared/routes/routeGeometry.js';
import { RoutePath } from '@lapwing/shared/routes/RoutePath.js';
import { attemptRequestSchema, planRequestSchema } from '@lapwing/shared/routes/routeSchemas.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { pick } from 'es-toolkit/object';
import { createTimeSlicer } from '../../runtime/createTimeSlicer.js';
import { readActivityAsRoute, readRoute } from './createRouteService.js';

const MAX_RIVAL_COUNT = 100;
const POINTS_PER_SLICE = 500;

/** Prepares what the recorder follows and races, for a stored route or the route of an activity. */
export function createRoutePlanner({
  database,
  activityReader,
  pathSearch,
  sameRoute,
  entitlementStore,
}) {
  async function readPath({ routeId, activityId }) {
    if (activityId) return (await sameRoute.getMatches(activityId))?.route.path;
    const { geometry } = await readRoute(database, routeId);
    return buildPath(new RoutePath(geometry.polyline))?.path;
  }

  async function readRankedAttempts({ sport, ...source }) {
    const path = await readPath(source);
    const attempts = path ? await pathSearch.listAttempts({ sport, isVirtual: false, path }) : [];
    return attempts.filter(({ rank }) => rank !== null).sort((a, b) => a.rank - b.rank);
  }

  async function traceAttempt(activityId, { polyline }) {
    const activity = await activityReader.readActivity(activityId);
    const { series } = await activityReader.readTrack(activity);
    const tracer = createAttemptTracer(new RoutePath(polyline), series, activity.measurement);
    const yieldIfDue = createTimeSlicer();
    for (let index = 0; index < series.t.length; index += POINTS_PER_SLICE) {
      tracer.addPoints(index, Math.min(series.t.length, index + POINTS_PER_SLICE));
      await yieldIfDue();
    }
    return tracer.buildTrace();
  }

  async function prepareRival(request, geometry) {
    await entitlementStore.assertPro();
    const attempts = await readRankedAttempts(request);
    const attempt = attempts.find(({ id }) => id === request.rival) ?? attempts[0];
    const trace = attempt && (await traceAttempt(attempt.id, geometry));
    return trace ? { isBest: attempt === attempts[0], localDate: attempt.localDate, trace } : null;
  }

  async function readSource({ routeId, activityId }) {
    if (routeId) return readRoute(database, routeId);
    const { geometry } = await readActivityAsRoute(activityReader, activityId);
    return { name: (await sameRoute.getMatches(activityId))?.name ?? null, geometry };
  }

  return {
    /** `{attemptCount, attempts}`, the fastest first. Without Pro, `attempts` is empty. */
    async listAttempts(input) {
      const attempts = await readRankedAttempts(parseInput(attemptRequestSchema, input));
      const { status } = await entitlementStore.getEntitlement();
      return {
        attemptCount: attempts.length,
        attempts: attempts
          .slice(0, status === 'active' ? MAX_RIVAL_COUNT : 0)
          .map(attempt => pick(attempt, ['id', 'localDate', 'durationS'])),
      };
    },

    /** The recorder's `route`, with its summary. A `rival` that is no attempt gives the best one. */
    async getPlan(input) {
      const request = parseInput(planRequestSchema, input);
      const { name, geometry } = await readSource(request);
      const rival = request.rival === 'none' ? null : await prepareRival(request, geometry);
      return { name, geometry, rival, ...summarizeGeometry(geometry) };
    },
  };
}
