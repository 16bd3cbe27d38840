import { clamp } from 'es-toolkit/math';

/** Clamps to 0..100. NaN, which 0 of 0 items gives, is 0. */
export function toPercent(fraction) {
  return clamp(fraction * 100 || 0, 0, 100);
}

/** Returns the accessibility props of a progress indicator. */
export function getProgressProps(fraction, label) {
  if (!label) return {};
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(toPercent(fraction)),
  };
}
