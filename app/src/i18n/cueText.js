import { getUnit } from '@lapwing/shared/calc/units.js';
import { TARGET_METRICS } from '@lapwing/shared/workouts/workoutSchema.js';
import { compact } from 'es-toolkit/array';
import { i18n } from './i18n.js';
import { ROUTE_DESCRIBERS_BY_TYPE } from './routeText.js';
import { spellDistance, spellDuration, spellLength, spellQuantity } from './spokenValues.js';
import { getMetricName, getStepTitle, getZoneName } from './workoutText.js';

const t = i18n.getFixedT(null, 'record');

const joinSentences = sentences =>
  compact(sentences)
    .map(text => t('speech.sentence', { text }))
    .join(' ');

const spellMetric = (metric, values, cue) =>
  t('speech.metric', {
    name: getMetricName(metric, cue.sport),
    value: spellQuantity(TARGET_METRICS[metric].quantity, values, cue),
  });

function describeTarget(target, cue) {
  const { metric, zone, min, max, minPercent, maxPercent } = target;
  if (zone !== null) return getZoneName(target, cue.sport);
  if (min !== null) return spellMetric(metric, [min, max], cue);
  return t(`speech.percent.${metric}`, { minPercent, maxPercent });
}

// What the step did not prescribe is the result: the time of a distance, or the distance of a time.
function listResultSentences({ step, durationS, distanceM, metric, value, verdict }, cue) {
  const isTimed = step.length?.type === 'time';
  const unit = getUnit(distanceM < 1000 ? 'shortDistance' : 'distance', cue.unitSystem, cue.sport);
  const amount =
    isTimed && distanceM > 0 ? spellDistance(distanceM, unit) : spellDuration(durationS);
  return [
    t(step.repetition ? 'speech.lastRepetition' : 'speech.lastStep', { amount }),
    value !== null && spellMetric(metric, [value], cue),
    verdict && t(`workouts:verdicts.${verdict}`, { context: metric }),
  ];
}

const listStepSentences = (step, cue) => [
  getStepTitle(step),
  step.length ? spellLength(step.length, cue) : t('speech.untilLap'),
  step.target && describeTarget(step.target, cue),
];

function describeLap(cue) {
  const { number, durationS, distanceM, avgSpeedMps, avgHr, avgPowerW } = cue.lap;
  return joinSentences([
    t('live.lap', { number }),
    spellDuration(durationS),
    distanceM && spellDistance(distanceM, getUnit('distance', cue.unitSystem, cue.sport)),
    avgSpeedMps && spellMetric('pace', [avgSpeedMps], cue),
    avgPowerW && spellMetric('power', [avgPowerW], cue),
    avgHr && spellMetric('hr', [avgHr], cue),
  ]);
}

const describeDeviation = (key, cue) =>
  joinSentences([
    t(`${key}.${cue.direction}`, { context: cue.metric }),
    cue.value && spellMetric(cue.metric, [cue.value], cue),
  ]);

const DESCRIBERS_BY_TYPE = {
  ...ROUTE_DESCRIBERS_BY_TYPE,
  split: ({ sport, unitSystem, distanceM, durationS, splitDurationS }) =>
    t('speech.split', {
      distance: spellDistance(distanceM, getUnit('distance', unitSystem, sport), 1),
      splitTime: spellDuration(splitDurationS),
      totalTime: spellDuration(durationS),
    }),
  lap: describeLap,
  limit: cue => describeDeviation('limits.exceeded', cue),
  step: cue =>
    joinSentences([
      ...(cue.step ? listStepSentences(cue.step, cue) : [t('workouts:live.complete')]),
      ...(cue.result ? listResultSentences(cue.result, cue) : []),
    ]),
  remainder: cue => t('speech.remainder', { length: spellLength(cue.length, cue) }),
  countdown: ({ count }) => String(count),
  offTarget: cue => describeDeviation('workouts:advice', cue),
};

/** What is spoken for one of the recorder's cues. */
export const describeCue = cue => DESCRIBERS_BY_TYPE[cue.type](cue);
