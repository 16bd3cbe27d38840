// The words for a workout's parts that screens and speech have in common.
import { getUnit } from '@lapwing/shared/calc/units.js';
import { i18n } from './i18n.js';

const t = i18n.getFixedT(null, 'workouts');

/** A ride has a speed where a run has a pace. */
export function getMetricName(metric, sport) {
  const isSpeed = metric === 'pace' && !getUnit('speed', 'metric', sport).isPace;
  return t(`metrics.${isSpeed ? 'speed' : metric}`);
}

export const getZoneName = ({ metric, zone }, sport) =>
  t('target.zone', { name: getMetricName(metric, sport), zone });

/** Returns "Rep 3 of 6" for repeated work, and otherwise the step's name or kind. */
export function getStepTitle({ kind, name, repetition, repetitionCount }) {
  if (kind !== 'work' || !repetition) return name ?? t(`kinds.${kind}`);
  return t(name ? 'namedRepetition' : 'repetition', { name, repetition, repetitionCount });
}
