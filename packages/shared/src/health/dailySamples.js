// A reading is `{id, type, startMs, endMs, value, utcOffsetS?}`. One of type sleepH is an interval
// of sleep and needs no value. A sample is `{date, type, value}`, one for each local date and type.
import { mean, sum } from 'es-toolkit/math';
import { toLocalDate } from '../calc/localTime.js';
import { roundOrNull } from '../calc/rounding.js';
import { groupBy } from '../collections.js';
import { SECONDS_PER_HOUR } from '../constants/time.js';
import { HEALTH_SAMPLE_RANGES } from '../schemas/healthSample.js';
import { normalizePauses as mergeIntervals } from '../track/pauses.js';

// Sleep that ends after 18:00 belongs to the night that ends on the next date.
const SLEEP_DATE_SHIFT_S = 6 * SECONDS_PER_HOUR;

const getLast = values => values[values.length - 1];

// A watch revises the resting heart rate during the day, so the last value is the best.
const DAILY_REDUCERS = { restHr: getLast, weight: getLast, hrv: mean, sleepH: sum };

/** Every device derives the same id, so sync keeps one value for each date and type. */
export const getSampleId = ({ type, date }) => `${type}:${date}`;

export function hasPlausibleValue({ type, value }) {
  const { min, max } = HEALTH_SAMPLE_RANGES[type];
  return value >= min && value <= max;
}

function mergeSleepReadings(readings) {
  const offsetsByEndS = new Map(
    readings.map(({ endMs, utcOffsetS }) => [endMs / 1000, utcOffsetS]),
  );
  const intervals = readings.map(({ startMs, endMs }) => ({
    startS: startMs / 1000,
    endS: endMs / 1000,
  }));
  return mergeIntervals(intervals).map(({ startS, endS }) => ({
    type: 'sleepH',
    endMs: endS * 1000,
    value: (endS - startS) / SECONDS_PER_HOUR,
    utcOffsetS: offsetsByEndS.get(endS),
  }));
}

export function getReadingDate({ type, startMs, endMs, utcOffsetS }, getUtcOffsetS) {
  const [timeMs, shiftS] = type === 'sleepH' ? [endMs, SLEEP_DATE_SHIFT_S] : [startMs, 0];
  return toLocalDate(timeMs, (utcOffsetS ?? getUtcOffsetS(timeMs)) + shiftS);
}

/**
 * Reduces `readings`, in any order and from any number of sources, to samples. Time that several
 * sources report as sleep counts once. `getUtcOffsetS(timeMs)` serves readings without an offset.
 */
export function aggregateDailySamples(readings, getUtcOffsetS) {
  const isSleep = ({ type }) => type === 'sleepH';
  const orderedReadings = [
    ...readings
      .filter(reading => !isSleep(reading) && hasPlausibleValue(reading))
      .sort((a, b) => a.endMs - b.endMs),
    ...mergeSleepReadings(readings.filter(isSleep)),
  ];
  const getDate = reading => getReadingDate(reading, getUtcOffsetS);
  const groups = groupBy(orderedReadings, reading => reading.type + getDate(reading));
  return [...groups.values()].map(group => {
    const [{ type }] = group;
    const dailyValue = DAILY_REDUCERS[type](group.map(({ value }) => value));
    return { date: getDate(group[0]), type, value: roundOrNull(dailyValue, 2) };
  });
}
