import { getDistanceScale, scaleSeriesDistance } from '@lapwing/shared/activity/activityEdits.js';
import { describeActivity } from '@lapwing/shared/activity/activityRecord.js';
import {
  buildTrackOverview,
  MAX_UNREDUCED_POINT_COUNT,
} from '@lapwing/shared/chart/trackOverview.js';
import {
  activityIdsSchema,
  activityUpdateSchema,
} from '@lapwing/shared/schemas/activityChanges.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { toSerializableSeries } from '@lapwing/shared/track/mapSeries.js';
import { buildBreakFlags } from '@lapwing/shared/track/pauses.js';
import { isEqual } from 'es-toolkit/predicate';
import { z } from 'zod';
import { readBests, readZoneTimes } from '../../repositories/derivedData.js';
import { equipmentTable } from '../../repositories/equipment/tables.js';
import { readLaps, readSeries, readStoredOverview } from '../../repositories/tracks.js';
import { requireRecord } from '../equipment/catalogLookup.js';

const deleteOptionsSchema = z.strictObject({ extendsPreviousUndo: z.boolean() }).optional();

export function createActivityService({ database, activityStore, entitlementStore }) {
  async function readOverview(measurement) {
    if (measurement.pointCount > MAX_UNREDUCED_POINT_COUNT) {
      return readStoredOverview(database, measurement.trackId);
    }
    const series = await readSeries(database, measurement.trackId);
    return buildTrackOverview(series, buildBreakFlags(series.t, measurement));
  }

  async function assertEquipmentChangeAllowed(activityId, equipmentIds) {
    const record = await activityStore.readLiveRecord(activityId);
    if (isEqual([...equipmentIds].sort(), record.equipmentIds)) return;
    await entitlementStore.assertPro();
    const addedIds = equipmentIds.filter(id => !record.equipmentIds.includes(id));
    const items = await equipmentTable.readAll(database);
    for (const id of addedIds) requireRecord(items, id);
  }

  return {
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

    /** The points that buildTrackOverview selects, at a cost that does not grow with the track. */
    async getOverviewSeries(activityId) {
      const record = await activityStore.readLiveRecord(activityId);
      const series = await readOverview(record.measurement);
      return toSerializableSeries(scaleSeriesDistance(series, getDistanceScale(record)));
    },

    async updateActivity(activityId, input) {
      const changes = parseInput(activityUpdateSchema, input);
      if (changes.equipmentIds)
        await assertEquipmentChangeAllowed(activityId, changes.equipmentIds);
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
