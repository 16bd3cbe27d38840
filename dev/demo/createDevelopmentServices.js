import { getDistanceScale, scaleSeriesDistance } from '@lapwing/shared/activity/activityEdits.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { validateDraft } from '@lapwing/shared/schemas/activityDraft.js';
import { toSerializableSeries } from '@lapwing/shared/track/mapSeries.js';

/** A feature for createServices: direct access to the stores, for demo data, simulators and tests. */
export function createDevelopmentServices({
  activityStore,
  healthSampleStore,
  jobQueue,
  services,
}) {
  return {
    activities: {
      ...services.activities,

      /** Stores drafts, as the user's own action: `[{status, reason, isCompleted, activity}]`. */
      async saveDrafts(drafts) {
        if (!Array.isArray(drafts))
          throw new LapwingError('invalid_input', 'drafts is not an array');
        // They are stored in several transactions, so all are checked before the first.
        const outcomes = await activityStore.saveDrafts(drafts.map(validateDraft));
        return outcomes.map(({ status, reason, isCompleted, activity }) => ({
          status,
          reason,
          isCompleted,
          activity,
        }));
      },

      /** Every point, as one array for each series. */
      async getSeries(activityId) {
        const record = await activityStore.readLiveRecord(activityId);
        const { series } = await activityStore.readTrack(record);
        return toSerializableSeries(scaleSeriesDistance(series, getDistanceScale(record)));
      },
    },
    tasks: { ...services.tasks, waitForJobs: jobQueue.waitUntilIdle },
    healthSamples: {
      listSamples: healthSampleStore.listSamples,
      addMissingSamples: healthSampleStore.addMissingSamples,
    },
  };
}
