import { indexById, listIds } from '@lapwing/shared/collections.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { leaderboardOptionsSchema } from '@lapwing/shared/segments/segmentSchemas.js';
import { describeRoute } from '@lapwing/shared/track/route.js';
import {
  readActivityEfforts,
  readLeaderboard,
  readSegmentRows,
} from '../../repositories/segments/rankings.js';
import { segmentTable } from '../../repositories/segments/segmentTable.js';

/** All segments, or only `segmentId`, with their statistics and points. */
async function readSegments(database, segmentId) {
  const rows = await readSegmentRows(database, segmentId);
  const segmentsById = indexById(await segmentTable.readByIds(database, listIds(rows)));
  return rows
    .filter(row => segmentsById.has(row.id))
    .map(row => ({
      ...row,
      ...segmentsById.get(row.id),
      createdAt: new Date(row.createdAtMs).toISOString(),
    }));
}

function toListItem({ points, ...segment }) {
  const series = { t: [], lat: points.map(([lat]) => lat), lon: points.map(([, lon]) => lon) };
  return { ...segment, routeOutline: describeRoute(series).outline };
}

export async function readLiveSegment(database, segmentId) {
  const [segment] = await readSegments(database, String(segmentId));
  if (segment) return segment;
  throw new LapwingError('segment_not_found', `segmentId ${segmentId} does not exist`);
}

export const createSegmentQueries = ({ database }) => ({
  /** Every segment, newest first, with a `routeOutline` instead of its points. */
  listSegments: async () => (await readSegments(database)).map(toListItem),

  /** A segment with its fastest `efforts`, at most `options.limit` of its `effortCount`. */
  async getSegment(segmentId, options) {
    const { limit } = parseInput(leaderboardOptionsSchema, options);
    const [segment, efforts] = await Promise.all([
      readLiveSegment(database, segmentId),
      readLeaderboard(database, String(segmentId), limit),
    ]);
    return { ...segment, efforts };
  },

  listActivityEfforts: async activityId => readActivityEfforts(database, String(activityId)),
});
