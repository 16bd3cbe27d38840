import {
  correctTotals,
  getDistanceScale,
  scaleSeriesDistance,
} from '@lapwing/shared/activity/corrections.js';
import { computeRecordBests } from '@lapwing/shared/activity/derivedData.js';
import { computeSplits } from '@lapwing/shared/activity/splits.js';
import { summarizeActivity } from '@lapwing/shared/activity/summarizeActivity.js';
import { METRES_PER_DEGREE } from '@lapwing/shared/calc/geo.js';
import { validateDraft } from '@lapwing/shared/schemas/activityDraft.js';
import { buildDraft, buildSeries } from '../buildDraft.js';

/** A position at 60° north, where a degree of longitude is half as long as one of latitude. */
export const toPosition = (northM, eastM = 0) => ({
  lat: 60 + northM / METRES_PER_DEGREE,
  lon: 10 + (2 * eastM) / METRES_PER_DEGREE,
});

/** A draft without device totals, whose points are `getPoint(t)`. */
export const buildPointDraft = (durationS, getPoint, { intervalS, ...fields } = {}) =>
  buildDraft({
    durationS: null,
    distanceM: null,
    series: buildSeries(durationS, getPoint, intervalS),
    ...fields,
  });

/** Returns `getDistanceM(t)` for consecutive `stages`, each `[durationS, speedMps]`. */
export const followStages =
  (...stages) =>
  timeS => {
    let remainingS = timeS;
    return stages.reduce((distanceM, [durationS, speedMps]) => {
      const stageS = Math.min(durationS, remainingS);
      remainingS -= stageS;
      return distanceM + stageS * speedMps;
    }, 0);
  };

/** Every number that the app shows for `draft` with `correction`: its totals, `bests` by key, and more. */
export function deriveNumbers({ isCleaningDisabled, ...draft }, correction = {}) {
  const validDraft = { ...validateDraft(draft), isCleaningDisabled };
  const { measurement, track } = summarizeActivity(validDraft, () => 0);
  const record = {
    measurement,
    sport: draft.sport,
    subSport: draft.subSport,
    editedDistanceM: correction.distanceM,
    editedDurationS: correction.durationS,
  };
  const bests = computeRecordBests(record, track.series);
  const correctedSeries = scaleSeriesDistance(track.series, getDistanceScale(record));
  return {
    ...correctTotals(measurement, correction),
    ...track,
    measurement,
    bests: Object.fromEntries(bests.map(({ key, valueS, valueW }) => [key, valueS ?? valueW])),
    listSplits: splitDistanceM => computeSplits(correctedSeries, record, splitDistanceM),
  };
}
