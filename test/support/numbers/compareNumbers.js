import { pick } from 'es-toolkit/object';

const TOTAL_NAMES = [
  ...['durationS', 'movingTimeS', 'distanceM', 'ascentM', 'descentM'],
  ...['avgHr', 'maxHr', 'avgPowerW', 'maxPowerW'],
];
const MAX_CHANGE_FRACTION = 0.02;

/** The totals and bests of a result of deriveNumbers, by name. */
export const selectResults = numbers => ({ ...pick(numbers, TOTAL_NAMES), ...numbers.bests });

/** Whether `value` is within 2% of one of `references`, or lies between them. Any can be missing. */
function isWithinTolerance(value, references) {
  const known = references.filter(Number.isFinite);
  if (!Number.isFinite(value)) return known.length < references.length;
  return (
    value >= (1 - MAX_CHANGE_FRACTION) * Math.min(...known) &&
    value <= (1 + MAX_CHANGE_FRACTION) * Math.max(...known)
  );
}

/** The `{name, value, expected}` of each of `results` that differs by over 2% from the range of its `references`. */
export function listChanges(results, ...references) {
  return Object.keys(Object.assign({}, results, ...references)).flatMap(name => {
    const expected = references.map(reference => reference[name]);
    return isWithinTolerance(results[name], expected)
      ? []
      : { name, value: results[name], expected };
  });
}
