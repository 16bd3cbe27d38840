// Values in words, because speech engines misread abbreviations and take "4:00" for a time of day.
import { roundOrNull } from '@lapwing/shared/calc/rounding.js';
import { getUnit } from '@lapwing/shared/calc/units.js';
import { SECONDS_PER_MINUTE } from '@lapwing/shared/constants/time.js';
import { getLengthUnit } from '@lapwing/shared/workouts/lengthUnits.js';
import { splitDuration } from './durationFormat.js';
import { i18n } from './i18n.js';

const t = i18n.getFixedT(null, 'record', 'speech');

export function spellDuration(durationS) {
  return Object.entries(splitDuration(durationS))
    .filter(([, count]) => count > 0)
    .map(([unitName, count]) => t(unitName, { count }))
    .join(' ');
}

/** Returns "2.5 miles" for a `unit` of distance. */
export const spellDistance = (distanceM, unit, fractionDigits = unit.fractionDigits) =>
  t(unit.name, { count: roundOrNull(unit.fromStored(distanceM), fractionDigits) });

/** The `{type, value}` of a step or lap. */
export const spellLength = ({ type, value }, { unitSystem, sport }) =>
  type === 'time'
    ? spellDuration(value)
    : spellDistance(value, getLengthUnit(value, unitSystem, sport));

function spellNumber(storedValue, unit) {
  const value = roundOrNull(unit.fromStored(storedValue), unit.fractionDigits);
  if (!unit.isPace) return value;
  const seconds = value % SECONDS_PER_MINUTE;
  const minutes = (value - seconds) / SECONDS_PER_MINUTE;
  if (seconds === 0 || minutes === 0) return spellDuration(value);
  return t(seconds < 10 ? 'paceWithZero' : 'pace', { minutes, seconds });
}

/** Returns "4 oh 5 to 4 15 per kilometre" for one or two `storedValues`. */
export function spellQuantity(quantity, storedValues, { unitSystem, sport }) {
  const unit = getUnit(quantity, unitSystem, sport);
  const numbers = storedValues.map(value => spellNumber(value, unit));
  const [from, to = from] = unit.isPace ? numbers.reverse() : numbers;
  return t(`units.${unit.name}`, { value: from === to ? from : t('range', { from, to }) });
}
