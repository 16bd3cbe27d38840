import { sumBy } from 'es-toolkit/math';
import { SECONDS_PER_DAY } from '../../constants/time.js';
import { classifySportName } from '../sportNames.js';

const sumLaps = (laps, getValue) => sumBy(laps, lap => getValue(lap) || 0);

function combineLapTotals(laps) {
  const getSum = name => sumLaps(laps, lap => lap[name]) || null;
  const getMaximum = name => laps.reduce((max, lap) => Math.max(max, lap[name] || 0), 0) || null;
  // A lap's heart rate or cadence of 0 is missing, whereas its power of 0 is a value.
  const getAverage = (name, minValue) => {
    const measuredLaps = laps.filter(lap => lap[name] >= minValue);
    const weightedSum = sumLaps(measuredLaps, lap => lap[name] * lap.durationS);
    return weightedSum / sumLaps(measuredLaps, lap => lap.durationS) || null;
  };
  return {
    durationS: getSum('durationS'),
    distanceM: getSum('distanceM'),
    calories: getSum('calories'),
    avgHr: getAverage('avgHr', 1),
    avgCadence: getAverage('avgCadence', 1),
    avgPowerW: getAverage('avgPowerW', 0),
    maxHr: getMaximum('maxHr'),
    maxPowerW: getMaximum('maxPowerW'),
  };
}

/** Returns the draft of one `Activity` element, or null when it has no time or no content. */
export function buildTcxDraft(activity, { firstTimeS, maxTimeS, getDraftFields }) {
  const { laps, sportName, planName, id, notes, deviceName } = activity;
  const hasPoints = firstTimeS !== undefined;
  const isPlausible = time =>
    time && (!hasPoints || (time.timeS > firstTimeS - SECONDS_PER_DAY && time.timeS <= maxTimeS));
  const statedStart = hasPoints ? laps[0]?.startTime : (laps[0]?.startTime ?? id);
  const startTimeS = isPlausible(statedStart) ? statedStart.timeS : firstTimeS;
  const totals = combineLapTotals(laps);
  if (startTimeS === undefined || !(hasPoints || totals.durationS)) return null;

  const fields = getDraftFields(startTimeS);
  // The schema knows only running and biking; Polar names any other sport in the plan.
  const sports = [sportName, planName].map(name => classifySportName(name ?? ''));
  const stepCount = sumLaps(laps, lap => lap.stepCount);
  let nextStartS = 0;
  return {
    ...(sports.find(({ sport }) => sport !== 'other') ?? sports[0]),
    ...fields,
    utcOffsetS: fields.utcOffsetS ?? statedStart?.utcOffsetS,
    notes,
    deviceName,
    deviceTotals: { ...totals, elapsedS: Math.max(maxTimeS - startTimeS, totals.durationS) },
    laps: laps.map(({ startTime, ...lap }) => {
      const statedS = startTime?.timeS - startTimeS;
      const startS = statedS >= 0 && (!hasPoints || isPlausible(startTime)) ? statedS : nextStartS;
      nextStartS = startS + (lap.durationS ?? 0);
      return { ...lap, startS };
    }),
    extras: stepCount > 0 ? [{ key: 'Steps', value: stepCount }] : [],
  };
}
