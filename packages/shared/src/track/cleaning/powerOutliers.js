import { difference, partition } from 'es-toolkit/array';
import { getMaxPowerW } from '../../calc/humanLimits.js';

// One hard pedal stroke or stride reaches any lower power.
const MIN_SURGE_W = 700;
const MAX_SPIKE_S = 3;
const SPIKE_NEIGHBOUR_RATIO = 2.5;
const SPIKE_MARGIN_W = 300;
// A brief surge up to this many times the activity's longer ones is within the athlete's reach.
const PROVEN_POWER_RATIO = 1.2;
// A lone sample among sparse ones can stand for a whole sprint of up to this power.
const MAX_ORDINARY_SPRINT_W = 1500;
const SPIKE_PER_SPRINT_RATIO = 2;
const MAX_SAMPLE_W = getMaxPowerW(4);
const MAX_IMPOSSIBLE_SAMPLE_FRACTION = 0.25;
const MAX_FAULT_INTERVAL_S = 30;

/** A spike within an ordinary sprint is dropped by itself, and says nothing about the other samples. */
function listSpikeIndexes(t, powerW, indexes) {
  const [highIndexes, ordinaryIndexes] = partition(
    indexes,
    index => powerW[index] > MAX_ORDINARY_SPRINT_W,
  );
  const sprintW = ordinaryIndexes.reduce((peakW, index) => Math.max(peakW, powerW[index]), 0);
  const minSpikeW = Math.min(MAX_SAMPLE_W, SPIKE_PER_SPRINT_RATIO * sprintW);
  const isSpike =
    sprintW > 0 &&
    t[highIndexes.at(-1)] - t[highIndexes[0]] < MAX_SPIKE_S &&
    highIndexes.every(index => powerW[index] > minSpikeW);
  return isSpike ? highIndexes : [];
}

/** Each run of samples of MIN_SURGE_W or more. Missing samples do not end one. */
function listSurges(t, powerW) {
  const surges = [];
  const minSurgeW = MIN_SURGE_W;
  for (let index = 0, { length } = powerW; index < length; index++) {
    if (!(powerW[index] >= minSurgeW)) continue;
    const startIndex = index;
    let previousIndex = index - 1;
    while (Number.isNaN(powerW[previousIndex])) previousIndex--;
    const indexes = [];
    for (; index < length && !(powerW[index] < minSurgeW); index++) {
      if (powerW[index] > 0) indexes.push(index);
    }
    const spikeIndexes = listSpikeIndexes(t, powerW, indexes);
    const ownIndexes = difference(indexes, spikeIndexes);
    const impossibleIndexes = ownIndexes.filter(sampleIndex => powerW[sampleIndex] > MAX_SAMPLE_W);
    const samplesW = ownIndexes.map(sampleIndex => powerW[sampleIndex]);
    surges.push({
      startIndex,
      endIndex: indexes.at(-1) + 1,
      spanS: t[indexes.at(-1)] - t[startIndex],
      intervalS: t[startIndex] - (t[startIndex - 1] ?? t[startIndex]),
      peakW: samplesW.reduce((peakW, sampleW) => Math.max(peakW, sampleW)),
      meanW: samplesW.reduce((sumW, sampleW) => sumW + sampleW) / samplesW.length,
      neighbourW: Math.max(powerW[previousIndex] ?? 0, powerW[index] ?? 0),
      faultyIndexes: [...spikeIndexes, ...impossibleIndexes],
      impossibleFraction: impossibleIndexes.length / indexes.length,
    });
  }
  return surges;
}

const isImpossible = ({ meanW, spanS, impossibleFraction }) =>
  meanW > getMaxPowerW(spanS) || impossibleFraction > MAX_IMPOSSIBLE_SAMPLE_FRACTION;

const isAbrupt = ({ spanS, intervalS, peakW, meanW, neighbourW }) =>
  (spanS < MAX_SPIKE_S || (meanW === peakW && peakW > MAX_ORDINARY_SPRINT_W)) &&
  peakW > SPIKE_NEIGHBOUR_RATIO * neighbourW + SPIKE_MARGIN_W &&
  (intervalS <= MAX_SPIKE_S || peakW > MAX_ORDINARY_SPRINT_W);

/** The impossible `surges`, and those that follow closely on each other around a lasting one. */
function selectFaultySurges(t, surges) {
  const clusters = [];
  surges.forEach((surge, index) => {
    const intervalS = t[surge.startIndex] - t[surges[index - 1]?.endIndex - 1];
    if (intervalS <= MAX_FAULT_INTERVAL_S) clusters.at(-1).push(surge);
    else clusters.push([surge]);
  });
  const isLastingFault = surge => isImpossible(surge) && surge.spanS > MAX_SPIKE_S;
  return new Set(
    clusters.flatMap(cluster =>
      cluster.some(isLastingFault) ? cluster : cluster.filter(isImpossible),
    ),
  );
}

/** The `{startIndex, endIndex}` of spikes, and of surges that no human can hold for their duration. */
export function findPowerSpikes(t, powerW) {
  const allSurges = listSurges(t, powerW);
  const faultySurges = selectFaultySurges(t, allSurges);
  const surges = allSurges.filter(surge => !faultySurges.has(surge));
  const [abruptSurges, sprints] = partition(surges, isAbrupt);
  const provenW = sprints.reduce((maxW, { meanW }) => Math.max(maxW, meanW), 0);
  return [
    ...faultySurges,
    ...abruptSurges.filter(({ peakW }) => peakW > PROVEN_POWER_RATIO * provenW),
    ...surges
      .flatMap(({ faultyIndexes }) => faultyIndexes)
      .map(index => ({ startIndex: index, endIndex: index + 1 })),
  ];
}
