import {
  correctPartTotals,
  getDistanceScale,
  scaleSeriesDistance,
} from '@lapwing/shared/activity/corrections.js';
import { computeSplits } from '@lapwing/shared/activity/splits.js';
import { computeExtent } from '@lapwing/shared/chart/computeExtent.js';
import { buildTrackOverview, isMetricSeries } from '@lapwing/shared/chart/trackOverview.js';
import { timeRangeSchema } from '@lapwing/shared/schemas/fields.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { findPointIndexes } from '@lapwing/shared/sources/cutTotals.js';
import { ALL_TIME, subtractIntervals } from '@lapwing/shared/sources/intervals.js';
import { toOpenInterval } from '@lapwing/shared/sources/repairs.js';
import { averageColumn } from '@lapwing/shared/track/averages.js';
import { mapSeries, toSerializableSeries } from '@lapwing/shared/track/mapSeries.js';
import { toMonotonicTimes } from '@lapwing/shared/track/monotonicTimes.js';
import { buildBreakFlags } from '@lapwing/shared/track/pauses.js';
import { z } from 'zod';
import { createStepRunner, createTimeSlicer } from '../../runtime/createTimeSlicer.js';

// A speed is derived from the points around it, which those at the ends of a range need too.
const MARGIN_POINT_COUNT = 20;
const MIN_SPLIT_DISTANCE_M = 50;
const splitDistanceSchema = z.number().min(MIN_SPLIT_DISTANCE_M);

const timeColumnsByTrack = new WeakMap();

/** The monotonic times `t` and the `breakFlags` of the whole `track`, computed once for all ranges. */
function getTimeColumns(track, measurement) {
  if (!timeColumnsByTrack.has(track)) {
    timeColumnsByTrack.set(track, {
      t: toMonotonicTimes(track.series.t),
      breakFlags: buildBreakFlags(track.series.t, measurement),
    });
  }
  return timeColumnsByTrack.get(track);
}

/** Figures that need every point of a track, which is why no screen waits for them to open. */
export function createDetailService({ activityReader }) {
  async function readTrack(activityId) {
    const activity = await activityReader.readActivity(activityId);
    const track = await activityReader.readTrack(activity);
    const correctSeries = series => scaleSeriesDistance(series, getDistanceScale(activity));
    const runSteps = createStepRunner(activity.measurement.pointCount);
    return { activity, track, correctSeries, runSteps };
  }

  return {
    /** Derives and caches the whole track, so that a later request reads only the points of its range. */
    async preloadTrack(activityId) {
      const { activity, track } = await readTrack(activityId);
      getTimeColumns(track, activity.measurement);
    },

    /** Automatic laps of `splitDistanceM`, with the fields of a stored lap. */
    async listSplits(activityId, splitDistanceM) {
      const distanceM = parseInput(splitDistanceSchema, splitDistanceM);
      const { activity, track, correctSeries, runSteps } = await readTrack(activityId);
      return runSteps(computeSplits.inSteps(correctSeries(track.series), activity, distanceM));
    },

    /** The totals of `{startS, endS}`, as keeping only that would give them; null inside a pause. */
    async measureRange(activityId, input) {
      const range = parseInput(timeRangeSchema, input);
      const { activity, track, runSteps } = await readTrack(activityId);
      const outside = subtractIntervals(ALL_TIME, [toOpenInterval(activity.measurement, range)]);
      const totals = await runSteps(track.measureWithout(outside));
      return totals && correctPartTotals(activity, totals);
    },

    /** As `activities.getOverviewSeries`, for `{startS, endS}` and a margin on either side. */
    async getRangeSeries(activityId, input) {
      const range = parseInput(timeRangeSchema, input);
      const { activity, track, correctSeries } = await readTrack(activityId);
      const { t, breakFlags } = getTimeColumns(track, activity.measurement);
      const [firstIndex, lastIndex] = findPointIndexes(t, range);
      const selectRange = column =>
        column.subarray(
          Math.max(0, firstIndex - MARGIN_POINT_COUNT),
          lastIndex + 1 + MARGIN_POINT_COUNT,
        );
      const series = mapSeries({ ...track.series, t }, selectRange);
      const runSteps = createStepRunner(series.t.length);
      const overview = await runSteps(buildTrackOverview.inSteps(series, selectRange(breakFlags)));
      return toSerializableSeries(correctSeries(overview));
    },

    /** `[{seriesName, min, mean, max}]` for each stored series but time, position and distance. */
    async listSeriesStatistics(activityId) {
      const yieldIfDue = createTimeSlicer();
      const { track, correctSeries } = await readTrack(activityId);
      const series = correctSeries(track.series);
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
