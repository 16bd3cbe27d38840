import { once } from 'es-toolkit/function';
import { mean, sumBy } from 'es-toolkit/math';
import { SERIES_DEFINITIONS } from '../../constants/series.js';
import { getElevationJumpLimits } from '../elevationProfile.js';
import { findPowerSpikes } from './powerOutliers.js';
import { findExtremes, findSpikes, findStuckRuns, findZeroDropouts } from './sampleOutliers.js';

const HR_SPIKE_LIMITS = {
  minChange: 22,
  maxRate: 2,
  maxDurationS: 30,
  maxEdgeS: 5,
  maxSustainedValue: 200,
};
const MIN_HR = 25;
const HR_PEAK_LIMITS = { maxValue: 220, margin: 30 };
const HR_STUCK_LIMITS = { minDurationS: 60, minLengthRatio: 40 };
const POWER_STUCK_LIMITS = { minDurationS: 15, minLengthRatio: 14 };
// A constant value needs less time to prove a fault if jumps separate it from its neighbours.
const PLATEAU_LIMITS = { minDurationS: 15, minLengthRatio: 6 };
const MIN_POWER_PLATEAU_W = 200;
const MAX_IDLE_POWER_W = 10;
const MAX_POWER_DRIFT_W = 3;
// A trainer that holds the power does so for at least this share of a session, or this often.
const MIN_CONTROLLED_FRACTION = 0.2;
const MIN_CONTROLLED_RUN_COUNT = 3;
const ELEVATION_SPIKE_LIMITS = { maxDurationS: 300, maxEdgeS: 60 };
const ELEVATION_STUCK_LIMITS = { minDurationS: 60, minLengthRatio: 12 };
const MAX_FILLED_S = 120;
// Nearer to sea level, an elevation of 0 can be real.
const MIN_ELEVATION_DROPOUT_M = 30;

/** By how much a constant run lies above the samples next to it; negative if below them all. */
function measurePlateauHeight(values, { startIndex, endIndex }) {
  const heights = [values[startIndex - 1], values[endIndex]]
    .filter(Number.isFinite)
    .map(neighbour => values[startIndex] - neighbour);
  if (heights.length === 0) return 0;
  return Math.max(0, Math.min(...heights)) + Math.min(0, Math.max(...heights));
}

function findStuckHr({ t, hr }) {
  const isFar = difference => Math.abs(difference) > HR_SPIKE_LIMITS.minChange;
  const getMeanHr = once(() => mean(hr.filter(Number.isFinite)));
  const isFaulty = run =>
    isFar(measurePlateauHeight(hr, run)) && isFar(hr[run.startIndex] - getMeanHr());
  return [
    ...findStuckRuns(t, hr, HR_STUCK_LIMITS),
    ...findStuckRuns(t, hr, { ...PLATEAU_LIMITS, isFaulty }),
  ];
}

function findStuckPower({ t, powerW, cadence }, { isIndoor }) {
  const runs = findStuckRuns(t, powerW, {
    ...POWER_STUCK_LIMITS,
    // A watch's running power is constant at a steady pace, and then drifts on.
    isFaulty: ({ startIndex, endIndex }) =>
      powerW[startIndex] > MAX_IDLE_POWER_W &&
      !(Math.abs(powerW[endIndex] - powerW[startIndex]) <= MAX_POWER_DRIFT_W),
  });
  const plateaus = findStuckRuns(t, powerW, {
    ...PLATEAU_LIMITS,
    isFaulty: run => measurePlateauHeight(powerW, run) > MIN_POWER_PLATEAU_W,
  });
  if (!isIndoor) return [...runs, ...plateaus];
  const isControlled =
    runs.length >= MIN_CONTROLLED_RUN_COUNT ||
    sumBy(runs, run => run.endIndex - run.startIndex) >= MIN_CONTROLLED_FRACTION * t.length;
  // A trainer can hold one power for minutes, but the rider does not hold one cadence.
  const hasStuckCadence = ({ startIndex, endIndex }) =>
    cadence && new Set(cadence.subarray(startIndex + 1, endIndex)).size === 1;
  return [...runs.filter(hasStuckCadence), ...(isControlled ? [] : plateaus)];
}

// Skiing descends faster than riding, but a spike has to climb as well.
const findElevationSpikes = ({ t, eleM }, { sport }) => [
  ...findZeroDropouts(eleM, MIN_ELEVATION_DROPOUT_M),
  ...findSpikes(t, eleM, {
    ...getElevationJumpLimits(sport === 'other' ? 'ride' : sport),
    ...ELEVATION_SPIKE_LIMITS,
  }),
];

function findStuckElevations({ t, eleM }, { sport }) {
  // Level ground is constant too, but does not end in a jump.
  const isFaulty = ({ endIndex }) =>
    Math.abs(eleM[endIndex] - eleM[endIndex - 1]) > getElevationJumpLimits(sport).minChange;
  return findStuckRuns(t, eleM, { ...ELEVATION_STUCK_LIMITS, isFaulty });
}

/** For each short gap that cleaning left in `values`, the indexes of its `source` samples and both neighbours. */
function listClearedGaps(t, values, source) {
  const gaps = [];
  let previousIndex = -1;
  let clearedIndexes = [];
  for (let index = 0, { length } = t; index < length; index++) {
    if (values[index] !== values[index]) {
      if (source[index] === source[index]) clearedIndexes.push(index);
      continue;
    }
    if (clearedIndexes.length > 0) {
      if (t[index] - t[previousIndex] <= MAX_FILLED_S)
        gaps.push([previousIndex, ...clearedIndexes, index]);
      clearedIndexes = [];
    }
    previousIndex = index;
  }
  return gaps;
}

/** Bests would count a gap as coasting, so it gets the lower mean of as many points before and after it. */
function fillPowerGaps({ t, powerW }, values) {
  const getMeanW = (startIndex, endIndex) =>
    mean(values.subarray(Math.max(0, startIndex), endIndex).filter(Number.isFinite));
  for (const indexes of listClearedGaps(t, values, powerW)) {
    const [startIndex, endIndex] = [indexes[0] + 1, indexes.at(-1)];
    const count = endIndex - startIndex;
    const meanW = Math.min(
      getMeanW(startIndex - count, startIndex),
      getMeanW(endIndex, endIndex + count),
    );
    for (const index of indexes.slice(1, -1)) values[index] = Math.round(meanW);
  }
}

/** Joins the neighbours of each gap. Elevations that were only displaced keep their shape. */
function fillElevationGaps({ t, eleM }, values, sport) {
  const { scale } = SERIES_DEFINITIONS.eleM;
  const { maxRate } = getElevationJumpLimits(sport);
  for (const [startIndex, ...indexes] of listClearedGaps(t, values, eleM)) {
    const endIndex = indexes.pop();
    let offsetM = 0;
    const offsetsM = indexes.map((index, position) => {
      const previousIndex = indexes[position - 1];
      const changeM = eleM[index] - eleM[previousIndex];
      if (Math.abs(changeM) <= maxRate * (t[index] - t[previousIndex])) offsetM += changeM;
      return offsetM;
    });
    const rate =
      (eleM[endIndex] - eleM[startIndex] - offsetM) / (t[endIndex] - t[startIndex] || Infinity);
    indexes.forEach((index, position) => {
      const elevationM = eleM[startIndex] + offsetsM[position] + rate * (t[index] - t[startIndex]);
      values[index] = Math.round(elevationM * scale) / scale;
    });
  }
}

/**
 * `[seriesName, findOutliers(series, kind), fillGaps?(series, values, sport)]`. Each pass gets the
 * result of the previous one, so that the edge of one fault is not taken for another.
 */
export const SAMPLE_PASSES = [
  ['hr', ({ hr }) => findExtremes(hr, { minValue: MIN_HR })],
  ['hr', findStuckHr],
  ['hr', ({ t, hr }) => findSpikes(t, hr, HR_SPIKE_LIMITS)],
  ['hr', ({ hr }) => findExtremes(hr, HR_PEAK_LIMITS)],
  ['powerW', findStuckPower, fillPowerGaps],
  ['powerW', ({ t, powerW }) => findPowerSpikes(t, powerW), fillPowerGaps],
  ['eleM', findElevationSpikes, fillElevationGaps],
  ['eleM', findStuckElevations],
];
