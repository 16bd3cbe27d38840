import { COMPARED_SERIES_NAMES, MAX_COMPARED_COUNT } from '@lapwing/shared/analysis/comparison.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { z } from 'zod';
import { resolveActivityIds } from '../../repositories/activities.js';

const TRACK_SERIES_NAMES = ['t', 'distM', 'isGap', ...COMPARED_SERIES_NAMES];

const trayIdsSchema = z.array(z.string()).max(MAX_COMPARED_COUNT);

export function createCompareService({ database, activities }) {
  async function listLiveIds(activityIds) {
    const resolvedIds = await resolveActivityIds(database, parseInput(trayIdsSchema, activityIds));
    return activityIds.filter(activityId => resolvedIds.get(activityId) === activityId);
  }

  async function readEntry(activityId) {
    const [activity, overview] = await Promise.all([
      activities.getActivity(activityId),
      activities.getOverviewSeries(activityId),
    ]);
    const columns = Object.entries(overview).filter(([name]) => TRACK_SERIES_NAMES.includes(name));
    return { activity, track: Object.fromEntries(columns) };
  }

  return {
    /** `activityIds` without those that were deleted or merged away. */
    listLiveIds,

    /** `[{activity, track}]` for listLiveIds(activityIds); `track` holds overview series. */
    listEntries: async activityIds => Promise.all((await listLiveIds(activityIds)).map(readEntry)),
  };
}
