import { getDistanceScale, scaleSeriesDistance } from '@lapwing/shared/activity/corrections.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { validateDraft } from '@lapwing/shared/schemas/activityDraft.js';
import { toSerializableSeries } from '@lapwing/shared/track/mapSeries.js';

/** A feature for createServices: direct access to the stores, for demo data, simulators and tests. */
export function createDevelopmentServices({ runtime, stores }) {
  const { activityReader, draftSaver, healthSampleStore } = stores;
  return {
    activities: {
      /** Stores drafts, as the user's own action unless `options.isAutomatic`. */
      async saveDrafts(drafts, options) {
        if (!Array.isArray(drafts))
          throw new LapwingError('invalid_input', 'drafts is not an array');
        // They are stored in several transactions, so all are checked before the first.
        return draftSaver.saveDrafts(drafts.map(validateDraft), {
          isAutomatic: options?.isAutomatic,
        });
      },

      /** Every point, as one array for each series. */
      async getSeries(activityId) {
        const record = await activityReader.readActivity(activityId);
        const { series } = await activityReader.readTrack(record);
        return toSerializableSeries(scaleSeriesDistance(series, getDistanceScale(record)));
      },
    },
    tasks: { waitForJobs: runtime.jobQueue.waitUntilIdle },
    healthSamples: {
      listSamples: healthSampleStore.listSamples,
      addMissingSamples: healthSampleStore.addMissingSamples,
    },
  };
}
