import { getDistanceScale, scaleSeriesDistance } from '@lapwing/shared/activity/activityEdits.js';
import { describeActivity } from '@lapwing/shared/activity/activityRecord.js';
import {
  buildTrackOverview,
  MAX_UNREDUCED_POINT_COUNT,
} from '@lapwing/shared/chart/trackOverview.js';
import {
  activityChangesSchema,
  activityIdsSchema,
} from '@lapwing/shared/schemas/activityChanges.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { toSerializableSeries } from '@lapwing/shared/track/mapSeries.js';
import { buildBreakFlags } from '@lapwing/shared/track/pauses.js';
import { z } from 'zod';
import { readBests, readZoneTimes } from '../../repositories/derivedData.js';
import { readLaps, readSeries, readStoredOverview } from '../../repositories/tracks.js';

const deleteOptionsSchema = z.strictObject({ extendsPreviousUndo: z.boolean() }).optional();
const draftsSchema = z.array(z.unknown());

export function createActivityService({ database, activityStore, entitlementStore }) {
  async function readOverview(measurement) {
    if (measurement.pointCount > MAX_UNREDUCED_POINT_COUNT) {
      return readStoredOverview(database, measurement.trackId);
    }
    const series = await readSeries(database, measurement.trackId);
    return buildTrackOverview(series, buildBreakFlags(series.t, measurement));
  }

  async function readCorrectedSeries(activityId, readColumns) {
    const record = await activityStore.readLiveRecord(activityId);
    const series = await readColumns(record.measurement);
    return toSerializableSeries(scaleSeriesDistance(series, getDistanceScale(record)));
  }

  async function changesEquipment(activityId, { equipmentIds }) {
    if (!equipmentIds) return false;
    const record = await activityStore.readLiveRecord(activityId);
    return [...equipmentIds].sort().join() !== record.equipmentIds.join();
  }

  return {
    /** Stores drafts, as the user's own action: `[{status, reason, isCompleted, activity}]`. */
    async saveDrafts(drafts) {
      const outcomes = await activityStore.saveDrafts(parseInput(draftsSchema, drafts));
      return outcomes.map(({ status, reason, isCompleted, activity }) => ({
        status,
        reason,
        isCompleted,
        activity,
      }));
    },

    /** Everything about an activity but its points. */
    async getActivity(activityId) {
      const record = await activityStore.readLiveRecord(activityId);
      const { trackId, seriesNames, seriesInfo, pauses, extras, recordingReport, route } =
        record.measurement;
      const [laps, bests, zoneTimes] = await Promise.all([
        readLaps(database, trackId),
        readBests(database, activityId),
        readZoneTimes(database, activityId),
      ]);
      const distanceScale = getDistanceScale(record);
      return {
        ...describeActivity(record),
        laps: laps.map(lap => ({ ...lap, distanceM: lap.distanceM * distanceScale })),
        bests,
        zoneTimes,
        trackId,
        seriesNames,
        seriesInfo,
        pauses,
        extras,
        recordingReport,
        measuredElapsedS: record.measurement.totals.elapsedS,
        bounds: route?.bounds ?? null,
      };
    },

    /** Every point, as one array for each series. */
    getSeries: activityId =>
      readCorrectedSeries(activityId, ({ trackId }) => readSeries(database, trackId)),

    /** The points that buildTrackOverview selects, at a cost that does not grow with the track. */
    getOverviewSeries: activityId => readCorrectedSeries(activityId, readOverview),

    async updateActivity(activityId, input) {
      const changes = parseInput(activityChangesSchema, input);
      if (await changesEquipment(activityId, changes)) await entitlementStore.assertPro();
      return activityStore.updateActivity(activityId, changes);
    },

    /** Returns `{undoId, deletedCount}`; `undoId` is for `undo.undoChange`. */
    deleteActivities: async (activityIds, options) =>
      activityStore.deleteActivities(
        parseInput(activityIdsSchema, activityIds),
        parseInput(deleteOptionsSchema, options),
      ),
  };
}
