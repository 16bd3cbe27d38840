import { z } from 'zod';
import { KILOGRAMS_PER_POUND, METRES_PER_KILOMETRE, METRES_PER_MILE } from '../../calc/units.js';
import { appendToGroup } from '../../collections.js';
import {
  MILLISECONDS_PER_DAY,
  SECONDS_PER_HOUR,
  SECONDS_PER_MINUTE,
} from '../../constants/time.js';
import { formatLabel } from '../../formats/labels.js';
import { findSportByName } from '../../formats/sportNames.js';
import { parseInput } from '../../schemas/parseInput.js';
import { createMissingValueError, createValueError } from '../rowErrors.js';

const MAX_WORKOUT_DAY_COUNT = 31;

// The units that a user may type after a number, for `row.getQuantity`.
export const SECONDS_BY_UNIT = {
  '': 1,
  s: 1,
  sec: 1,
  min: SECONDS_PER_MINUTE,
  h: SECONDS_PER_HOUR,
};
export const METRES_BY_UNIT = {
  '': 1,
  mm: 0.001,
  m: 1,
  km: METRES_PER_KILOMETRE,
  mi: METRES_PER_MILE,
};
export const BEATS_BY_UNIT = { '': 1, bpm: 1 };
export const KILOGRAMS_BY_UNIT = {
  '': 1,
  kg: 1,
  g: 0.001,
  lb: KILOGRAMS_PER_POUND,
  lbs: KILOGRAMS_PER_POUND,
};

// The layouts are undocumented and change, so an unexpected value becomes null.
export const defineOptional = schema => schema.nullish().catch(null);
export const numberSchema = z.union([z.number(), z.string().trim().min(1).pipe(z.coerce.number())]);
export const optionalNumber = defineOptional(numberSchema);
export const optionalText = defineOptional(z.string());
export const optionalId = defineOptional(z.union([z.string(), z.number()]));

export const scaleValue = (value, factor) => (value == null ? null : value * factor);

function findRejectedValue(input, output) {
  if (output === null) return [undefined, null, '', 'NaN'].includes(input) ? undefined : input;
  if (output?.constructor !== Object) return undefined;
  return Object.keys(output)
    .map(key => findRejectedValue(input?.[key], output[key]))
    .find(value => value !== undefined);
}

const throwError = error => {
  throw error;
};

/** Parses a JSON item, and passes `onError` the first value that `defineOptional` has made null. */
export function parseItem(schema, item, onError = throwError) {
  const parsedItem = parseInput(schema, item, 'damaged_row');
  const rejectedValue = findRejectedValue(item, parsedItem);
  if (rejectedValue !== undefined) onError(createValueError('invalid_value', rejectedValue));
  return parsedItem;
}

/** A Map from each id to its name, for a list such as "1 running, 24 25 xc skiing". */
export const parseNamesById = text =>
  new Map(
    [...text.matchAll(/((?:\d+ )+)([^,]+)/g)].flatMap(([, idsText, name]) =>
      idsText.match(/\d+/g).map(id => [Number(id), name]),
    ),
  );

/** A draft's sport fields. A name that states no known sport is kept as the title. */
export function describeSport(sportName) {
  const isNamed = /\D/.test(sportName) && !/^other$/i.test(sportName);
  return (
    findSportByName(sportName) ?? { title: isNamed ? formatLabel(sportName.toLowerCase()) : null }
  );
}

/** A reading for aggregateDailySamples. A time without an offset is a wall-clock time. */
export function buildReading(type, { timeMs, utcOffsetS }, value) {
  return { type, startMs: timeMs, endMs: timeMs, utcOffsetS: utcOffsetS ?? 0, value };
}

/** Older trackers measure no REM sleep. A night that lacks one of the other two stages throws. */
export function sumSleepStagesS(lightS, deepS, remS) {
  const asleepS = (lightS ?? 0) + (deepS ?? 0) + (remS ?? 0);
  const shortestS = Math.min(lightS ?? 0, deepS ?? 0, remS ?? 0);
  if (shortestS < 0) throw createValueError('impossible_value', shortestS);
  if (asleepS > 0 && (lightS == null || deepS == null))
    throw createMissingValueError('sleep_stage');
  return asleepS;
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

export const getListedPeriod = ({ draft }) => ({
  startMs: draft.startTimeMs,
  endMs: draft.startTimeMs + draft.deviceTotals.elapsedS * 1000,
});

/** Resolves a Map from each day of listDayNumbers to the `listings` that touch it. */
export async function indexByDay(listings, yieldIfDue) {
  const listingsByDay = new Map();
  for (const listing of listings) {
    for (const day of listDayNumbers(getListedPeriod(listing)))
      appendToGroup(listingsByDay, day, listing);
    await yieldIfDue();
  }
  return listingsByDay;
}
