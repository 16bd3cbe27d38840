import { summarizeGeometry } from '@lapwing/shared/routes/routeGeometry.js';
import { planRequestSchema } from '@lapwing/shared/routes/routeSchemas.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { readActivityAsRoute, readRoute } from './createRouteService.js';

/** Prepares what the recorder follows, for a stored route or the route of an activity. */
export const createRoutePlanner = ({ database, activityReader }) => ({
  async getPlan(input) {
    const { routeId, activityId } = parseInput(planRequestSchema, input);
    const { name, geometry } = await (routeId
      ? readRoute(database, routeId)
      : readActivityAsRoute(activityReader, activityId));
    return { name, geometry, rival: null, ...summarizeGeometry(geometry) };
  },
});
