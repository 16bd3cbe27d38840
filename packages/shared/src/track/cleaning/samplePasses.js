import { once } from 'es-toolkit/function';
import { clamp, mean, sumBy } from 'es-toolkit/math';
import { SERIES_DEFINITIONS } from '../../constants/series.js';
import { MIN_REVERSAL_M } from '../AscentAccumulator.js';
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
const ELEVATION_DROPOUT_LIMITS = { minValue: 30, minEdgeValue: MIN_REVERSAL_M };
const SLOPE_SPANS_S = [3, 15];
// A change within a spike is the terrain's if it is less than this share of the spike's height.
const MAX_TERRAIN_FRACTION = 0.1;
const MAX_EXTRAPOLATED_S = 5;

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
  const isPlateau = run =>
    isFar(measurePlateauHeight(hr, run)) && isFar(hr[run.startIndex] - getMeanHr());
  // The pulse went on while the value was held, so only the end of the run is a jump.
  const isHeld = ({ startIndex, endIndex }) =>
    !isFar(hr[startIndex] - hr[startIndex - 1]) && isFar(hr[endIndex] - hr[startIndex]);
  const isFaulty = run => isPlateau(run) || isHeld(run);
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
  ...findZeroDropouts(eleM, ELEVATION_DROPOUT_LIMITS),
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
      if (previousIndex >= 0 && t[clearedIndexes.at(-1)] - t[clearedIndexes[0]] <= MAX_FILLED_S)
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

const roundElevationM = elevationM =>
  Math.round(elevationM * SERIES_DEFINITIONS.eleM.scale) / SERIES_DEFINITIONS.eleM.scale;

/**
 * The rate of climb before `index` in `direction` -1 and after it in 1, as far as a short and a long
 * span agree on it.
 */
function measureClimbRate(t, values, index, direction) {
  const rates = SLOPE_SPANS_S.map(spanS => {
    let otherIndex = index + direction;
    while (Math.abs(t[otherIndex] - t[index]) < spanS || Number.isNaN(values[otherIndex])) {
      otherIndex += direction;
    }
    return (values[otherIndex] - values[index]) / (t[otherIndex] - t[index]) || 0;
  });
  return clamp(0, Math.min(...rates), Math.max(...rates));
}

/**
 * Joins the neighbours of a gap. Elevations that were only displaced keep their shape, and each jump
 * becomes a step at the rate next to it. Those steps take as much of the remaining height as they can.
 */
function fillElevationGap({ t, eleM }, values, indexes, { minChange, maxRate }) {
  const [startIndex, endIndex] = [indexes[0], indexes.at(-1)];
  const rates = [
    measureClimbRate(t, values, startIndex, -1),
    measureClimbRate(t, values, endIndex, 1),
  ];
  const noiseM = Math.min(
    minChange,
    MAX_TERRAIN_FRACTION * Math.abs(eleM[indexes[1]] - eleM[startIndex]),
  );
  const steps = indexes.slice(1).map((index, position) => {
    const durationS = t[index] - t[indexes[position]];
    const changeM = eleM[index] - eleM[indexes[position]];
    const isEdge = position === 0 || index === endIndex;
    if (!isEdge && Math.abs(changeM) <= noiseM + maxRate * durationS)
      return { index, durationS, changeM, unknownS: 0 };
    const expectedM = rates[position === 0 ? 0 : 1] * Math.min(durationS, MAX_EXTRAPOLATED_S);
    return { index, durationS, changeM: expectedM, unknownS: durationS };
  });
  const remainderM = eleM[endIndex] - eleM[startIndex] - sumBy(steps, step => step.changeM);
  const unknownS = sumBy(steps, step => step.unknownS);
  const stepRate = clamp(remainderM / (unknownS || Infinity), -maxRate, maxRate);
  const driftRate = (remainderM - stepRate * unknownS) / (t[endIndex] - t[startIndex] || Infinity);
  let elevationM = eleM[startIndex];
  for (const step of steps.slice(0, -1)) {
    elevationM += step.changeM + stepRate * step.unknownS + driftRate * step.durationS;
    values[step.index] = roundElevationM(elevationM);
  }
}

/** Continues the slope from `index` to the cleared elevation at `edgeIndex`, if that is near. */
function extendElevations(t, values, index, edgeIndex) {
  const intervalS = t[edgeIndex] - t[index];
  if (edgeIndex === index || !(Math.abs(intervalS) <= MAX_EXTRAPOLATED_S)) return;
  const rate = measureClimbRate(t, values, index, Math.sign(index - edgeIndex));
  values[edgeIndex] = roundElevationM(values[index] + rate * intervalS);
}

function fillElevationGaps(series, values, sport) {
  const limits = getElevationJumpLimits(sport);
  for (const indexes of listClearedGaps(series.t, values, series.eleM)) {
    fillElevationGap(series, values, indexes, limits);
  }
  const { t, eleM } = series;
  extendElevations(t, values, values.findIndex(Number.isFinite), eleM.findIndex(Number.isFinite));
  extendElevations(
    t,
    values,
    values.findLastIndex(Number.isFinite),
    eleM.findLastIndex(Number.isFinite),
  );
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
