import { z } from 'zod';
import { KILOGRAMS_PER_POUND } from '../../calc/units.js';
import {
  MILLISECONDS_PER_DAY,
  SECONDS_PER_HOUR,
  SECONDS_PER_MINUTE,
} from '../../constants/time.js';
import { formatLabel } from '../../formats/labels.js';
import { classifySportName } from '../../formats/sportNames.js';

const MAX_WORKOUT_DAY_COUNT = 31;

// The units that a user may type after a number, for `row.getQuantity`.
export const SECONDS_BY_UNIT = {
  '': 1,
  s: 1,
  sec: 1,
  min: SECONDS_PER_MINUTE,
  h: SECONDS_PER_HOUR,
};
export const KILOGRAMS_BY_UNIT = {
  '': 1,
  kg: 1,
  g: 0.001,
  lb: KILOGRAMS_PER_POUND,
  lbs: KILOGRAMS_PER_POUND,
};

// The layouts are undocumented and change, so an unexpected value becomes null.
export const defineOptional = schema => schema.nullish().catch(null);
export const optionalNumber = defineOptional(
  z.union([z.number(), z.string().min(1).pipe(z.coerce.number())]),
);
export const optionalText = defineOptional(z.string());
export const optionalId = defineOptional(z.union([z.string(), z.number()]));

export const scaleValue = (value, factor) => (value == null ? null : value * factor);

/** A draft's sport fields, and a title that keeps the name of a sport that Lapwing does not have. */
export function describeSport(sportName) {
  const fields = classifySportName(sportName);
  const isNamed = fields.sport === 'other' && /\D/.test(sportName);
  return { ...fields, title: isNamed ? formatLabel(sportName.toLowerCase()) : null };
}

/** A reading for aggregateDailySamples. A time without an offset is a wall-clock time. */
export function buildReading(type, { timeMs, utcOffsetS }, value) {
  return { type, startMs: timeMs, endMs: timeMs, utcOffsetS: utcOffsetS ?? 0, value };
}

export function buildSleepReading(endTime, asleepS) {
  return { ...buildReading('sleepH', endTime), startMs: endTime.timeMs - asleepS * 1000 };
}

/** The UTC days, counted from 1970, that a workout touches. */
export function listDayNumbers({ startMs, endMs }) {
  const [firstDay, lastDay] = [startMs, endMs].map(timeMs =>
    Math.floor(timeMs / MILLISECONDS_PER_DAY),
  );
  const length = Math.min(lastDay - firstDay + 1, MAX_WORKOUT_DAY_COUNT);
  return Array.from({ length }, (_, index) => firstDay + index);
}
