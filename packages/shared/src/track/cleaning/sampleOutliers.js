// Each function lists faulty samples of one column as `{startIndex, endIndex}`, the end exclusive.
import { mean } from 'es-toolkit/math';

// Jumps have returned to the series' level once their sum is less than this share of the first.
const MAX_RETURN_FRACTION = 0.5;
// Within this part of that share, they are of the same size.
const EQUAL_JUMP_FRACTION = 0.2;
const MAX_SPIKE_JUMP_COUNT = 8;
// A jump of more than this many times the first belongs to another fault.
const MAX_RELATED_JUMP_RATIO = 4;
// The highest rate of change rarely lasts longer, so a change that needs more time is a doubtful jump.
const MAX_STEEP_CHANGE_S = 10;
// A few samples are a spike if they are reached and left at this share of the highest rate, on average.
const MIN_SPIKE_RATE_FRACTION = 1 / 3;
const MIN_NOISE_JUMP_COUNT = 20;
const MIN_JUMP_PER_MEDIAN_CHANGE = 8;
// A series that changes less often is made of constant blocks, such as lap averages or targets.
const MIN_CHANGE_COUNT = 30;
const MAX_LIVE_RUN_LENGTH = 10;
// Keeps a stuck run from making itself look usual.
const MAX_COUNTED_RUN_LENGTH = 40;
const MAX_EDGE_FRACTION = 0.1;
const LEVEL_SAMPLE_COUNT = 150;
// A peak has faded once less than this share of its jump is left.
const FADED_PEAK_FRACTION = 0.25;
const MAX_PEAK_S = 600;

function listJumps(t, values, { minChange, maxRate }) {
  const jumps = [];
  const minFall = -minChange;
  let previous = NaN;
  for (let index = 0, { length } = values; index < length; index++) {
    const value = values[index];
    const change = value - previous;
    if (change <= minChange && change >= minFall) previous = value;
    else if (value === value) {
      let previousIndex = index - 1;
      while (Number.isNaN(values[previousIndex])) previousIndex--;
      const intervalS = t[index] - t[previousIndex];
      const neededS = (Math.abs(change) - minChange) / maxRate;
      if (neededS > Math.min(intervalS, MAX_STEEP_CHANGE_S)) {
        const rateFraction = neededS / intervalS;
        jumps.push({ index, previousIndex, change, rateFraction, isDoubtful: rateFraction <= 1 });
      }
      previous = value;
    }
  }
  return jumps;
}

// In an erratic series, only the jumps that are far larger than its usual changes stand out.
function listUnusualJumps(t, values, limits) {
  const jumps = listJumps(t, values, limits);
  if (jumps.length <= MIN_NOISE_JUMP_COUNT) return jumps;
  const changes = values.map((value, index) => Math.abs(value - values[index - 1])).filter(Boolean);
  const medianChange = changes.sort()[changes.length >> 1];
  // A series that changes only in jumps has no noise.
  const noise = medianChange <= limits.minChange ? medianChange : 0;
  return jumps.filter(({ change }) => Math.abs(change) > MIN_JUMP_PER_MEDIAN_CHANGE * noise);
}

/** Two doubtful jumps prove a spike only around a few seconds of samples. */
const isProvenSpike = (t, first, last) =>
  !first.isDoubtful ||
  !last.isDoubtful ||
  (t[last.previousIndex] - t[first.index] <= MAX_STEEP_CHANGE_S &&
    (first.rateFraction + last.rateFraction) / 2 >= MIN_SPIKE_RATE_FRACTION);

/** The position in `jumps` of the one that undoes that at `position` in time, or -1. */
function findReturnPosition({ t, values }, jumps, position, maxDurationS) {
  const endPosition = Math.min(jumps.length, position + MAX_SPIKE_JUMP_COUNT);
  const first = jumps[position];
  let sum = first.change;
  for (let next = position + 1; next < endPosition; next++) {
    if (t[jumps[next].previousIndex] - t[first.index] > maxDurationS) break;
    if (Math.abs(jumps[next].change) > MAX_RELATED_JUMP_RATIO * Math.abs(first.change)) break;
    sum += jumps[next].change;
    // A value that has crept back already is not brought back by a later jump of another size.
    const creep = values[jumps[next].index] - values[first.previousIndex] - sum;
    const limit = MAX_RETURN_FRACTION * Math.abs(first.change);
    const isBack = Math.abs(sum) < (Math.abs(creep) < limit ? limit : EQUAL_JUMP_FRACTION * limit);
    // The way back can take several jumps in a row.
    const following = next + 1 < endPosition && jumps[next + 1];
    const comesNearer =
      following?.previousIndex === jumps[next].index &&
      Math.abs(sum + following.change) < Math.abs(sum);
    if (isBack && !comesNearer && isProvenSpike(t, first, jumps[next])) return next;
  }
  return -1;
}

/** Whether `jump` ends nearer to the median of the following samples than it starts. */
function leadsToLevel(values, { index, previousIndex }) {
  const samples = values.slice(index, index + LEVEL_SAMPLE_COUNT).filter(Number.isFinite);
  const level = samples.sort()[samples.length >> 1];
  return Math.abs(values[index] - level) < Math.abs(values[previousIndex] - level);
}

/**
 * The samples above `jump` that build up to it or fade after it, if they last up to `maxDurationS` or
 * average over `maxSustainedValue`; else null.
 */
function findPeak(
  { t, values },
  { index, previousIndex, change },
  { maxDurationS, maxSustainedValue },
) {
  const direction = Math.sign(change);
  const peakIndex = direction > 0 ? index : previousIndex;
  const fadedValue = values[peakIndex] - (1 - FADED_PEAK_FRACTION) * Math.abs(change);
  const getSpanS = otherIndex => Math.abs(t[otherIndex] - t[peakIndex]);
  let edgeIndex = peakIndex;
  while (edgeIndex + direction in values && !(values[edgeIndex + direction] <= fadedValue)) {
    edgeIndex += direction;
    if (getSpanS(edgeIndex) > MAX_PEAK_S) return null;
  }
  const startIndex = Math.min(peakIndex, edgeIndex);
  const endIndex = Math.max(peakIndex, edgeIndex) + 1;
  const isFaulty =
    getSpanS(edgeIndex) <= maxDurationS ||
    mean(values.subarray(startIndex, endIndex).filter(Number.isFinite)) > maxSustainedValue;
  return isFaulty ? { startIndex, endIndex } : null;
}

/**
 * Samples that jump away by more than `minChange + maxRate × seconds` and jump back within
 * `maxDurationS`, and up to `maxEdgeS` of samples that a jump separates from the rest at either end.
 * With `maxSustainedValue`, also the peaks that have a jump on one side only.
 */
export function findSpikes(t, values, limits) {
  const jumps = listUnusualJumps(t, values, limits);
  if (jumps.length === 0) return [];
  const firstIndex = values.findIndex(Number.isFinite);
  let lastIndex = values.length - 1;
  while (Number.isNaN(values[lastIndex])) lastIndex--;
  const maxEdgeS = Math.min(limits.maxEdgeS, MAX_EDGE_FRACTION * (t[lastIndex] - t[firstIndex]));
  const findReturn = position =>
    findReturnPosition({ t, values }, jumps, position, limits.maxDurationS);
  const ranges = [];
  for (let position = 0; position < jumps.length; position++) {
    const { index, previousIndex, isDoubtful } = jumps[position];
    const returnPosition = findReturn(position);
    // A doubtful jump is a real change unless a jump undoes it that nothing else explains.
    if (isDoubtful && (returnPosition < 0 || findReturn(returnPosition) >= 0)) continue;
    if (t[previousIndex] - t[firstIndex] < maxEdgeS && leadsToLevel(values, jumps[position])) {
      ranges.push({ startIndex: 0, endIndex: index });
    } else if (returnPosition >= 0) {
      ranges.push({ startIndex: index, endIndex: jumps[returnPosition].index });
      position = returnPosition;
    } else if (t[lastIndex] - t[index] < maxEdgeS) {
      ranges.push({ startIndex: index, endIndex: values.length });
    } else if (limits.maxSustainedValue) {
      const peak = findPeak({ t, values }, jumps[position], limits);
      if (peak) ranges.push(peak);
    }
  }
  return ranges;
}

/** Samples below `minValue`, and the runs over `margin` above the mean that exceed `maxValue`. */
export function findExtremes(values, { minValue = -Infinity, maxValue = Infinity, margin }) {
  const ranges = [];
  let level = null;
  for (let index = 0, { length } = values; index < length; index++) {
    const value = values[index];
    if (value < minValue) ranges.push({ startIndex: index, endIndex: index + 1 });
    if (!(value > maxValue)) continue;
    level ??= mean(values.filter(Number.isFinite)) + margin;
    let startIndex = index;
    while (values[startIndex - 1] > level) startIndex--;
    while (values[index] > level) index++;
    if (index > startIndex) ranges.push({ startIndex, endIndex: index });
  }
  return ranges;
}

/** The mean number of samples for which a live value lasts; Infinity if the series is not live. */
function measureUsualRunLength(values) {
  let runCount = 0;
  let sampleCount = 0;
  let runLength = 0;
  let previous = NaN;
  for (let index = 0, { length } = values; index < length; index++) {
    const value = values[index];
    if (value === previous) runLength++;
    else if (value) {
      if (runLength <= MAX_LIVE_RUN_LENGTH) runCount++;
      sampleCount += runLength < MAX_COUNTED_RUN_LENGTH ? runLength : MAX_COUNTED_RUN_LENGTH;
      runLength = 1;
      previous = value;
    }
  }
  return runCount >= MIN_CHANGE_COUNT ? sampleCount / runCount : Infinity;
}

/**
 * Runs of one value other than 0 that last `minDurationS`, are `minLengthRatio` times as long as
 * the series' usual runs, and pass `isFaulty(range)`.
 */
export function findStuckRuns(t, values, { minDurationS, minLengthRatio, isFaulty = () => true }) {
  const runs = [];
  // Every long enough run holds two points that are this far apart, so most points are never read.
  const stride = minLengthRatio >> 1;
  for (let index = 0, { length } = values; index + stride < length; index += stride) {
    const value = values[index];
    if (value !== values[index + stride] || value === 0) continue;
    let startIndex = index;
    while (values[startIndex - 1] === value) startIndex--;
    let endIndex = startIndex;
    let lastIndex = startIndex;
    let sampleCount = 0;
    // Points without a sample do not end the run, so that the one at `endIndex` is the next reading.
    for (; endIndex < length; endIndex++) {
      const sample = values[endIndex];
      if (sample === value) {
        lastIndex = endIndex;
        sampleCount++;
      } else if (sample === sample) break;
    }
    if (sampleCount >= minLengthRatio && t[lastIndex] - t[startIndex] >= minDurationS) {
      runs.push({ startIndex, endIndex, sampleCount });
    }
    index = Math.max(index, endIndex - stride);
  }
  const faultyRuns = runs.filter(isFaulty);
  const minLength = faultyRuns.length > 0 && minLengthRatio * measureUsualRunLength(values);
  return faultyRuns.filter(({ sampleCount }) => sampleCount >= minLength);
}

/**
 * Runs of 0 that stand for missing readings, since each neighbour is `minValue` or more away. At either
 * end, where a sensor is not ready or has stopped, `minEdgeValue` is enough.
 */
export function findZeroDropouts(values, { minValue, minEdgeValue }) {
  const ranges = [];
  for (let startIndex = values.indexOf(0); startIndex >= 0;) {
    let previousIndex = startIndex;
    let endIndex = startIndex;
    while (previousIndex >= 0 && !values[previousIndex]) previousIndex--;
    while (endIndex < values.length && !values[endIndex]) endIndex++;
    const neighbours = [values[previousIndex], values[endIndex]].filter(Number.isFinite);
    const limit = neighbours.length > 1 ? minValue : minEdgeValue;
    if (neighbours.length > 0 && neighbours.every(value => Math.abs(value) >= limit)) {
      ranges.push({ startIndex, endIndex });
    }
    startIndex = values.indexOf(0, endIndex);
  }
  return ranges;
}
