import { getDistanceScale, scaleSeriesDistance } from '@lapwing/shared/activity/corrections.js';
import { computeSplits } from '@lapwing/shared/activity/splits.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { averageColumn } from '@lapwing/shared/track/averageColumn.js';
import { computeExtent } from '@lapwing/shared/chart/computeExtent.js';
import { isMetricSeries } from '@lapwing/shared/chart/trackOverview.js';
import { z } from 'zod';
import { createTimeSlicer } from '../../runtime/createTimeSlicer.js';

const MIN_SPLIT_DISTANCE_M = 50;
const splitDistanceSchema = z.number().min(MIN_SPLIT_DISTANCE_M);

/** Figures that need every point of a track, which is why no screen waits for them to open. */
export function createDetailService({ activityReader }) {
  async function readCorrectedTrack(activityId) {
    const record = await activityReader.readActivity(activityId);
    const { series } = await activityReader.readTrack(record);
    return { record, series: scaleSeriesDistance(series, getDistanceScale(record)) };
  }

  return {
    /** Automatic laps of `splitDistanceM`, with the fields of a stored lap. */
    async listSplits(activityId, splitDistanceM) {
      const distanceM = parseInput(splitDistanceSchema, splitDistanceM);
      const { record, series } = await readCorrectedTrack(activityId);
      return computeSplits(series, record, distanceM);
    },

    /** `[{seriesName, min, mean, max}]` for each stored series but time, position and distance. */
    async listSeriesStatistics(activityId) {
      const yieldIfDue = createTimeSlicer();
      const { series } = await readCorrectedTrack(activityId);
      const statistics = [];
      for (const seriesName of Object.keys(series).filter(isMetricSeries)) {
        await yieldIfDue();
        const column = series[seriesName];
        const [min, max] = computeExtent([column]) ?? [null, null];
        statistics.push({ seriesName, min, mean: averageColumn(series.t, column).getMean(), max });
      }
      return statistics;
    },
  };
}
