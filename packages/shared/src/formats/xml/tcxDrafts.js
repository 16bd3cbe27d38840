import { sumBy } from 'es-toolkit/math';
import { SECONDS_PER_DAY } from '../../constants/time.js';
import { findSportByName } from '../sportNames.js';
import { alignLapTimes, repairLapTotals, shiftFirstLap } from './tcxLaps.js';

const MIN_AVERAGE_COVERAGE = 0.9;
const MAX_TITLE_NOTES_LENGTH = 60;

// A cumulative distance drops at most once a lap, where some devices reset it.
const MAX_DROP_RATIO = 0.9;
const MIN_DROP_FRACTION = 0.2;
const MIN_DROP_COUNT = 5;

const sumLaps = (laps, getValue) => sumBy(laps, lap => getValue(lap) || 0);

function combineLapTotals(laps, series) {
  const getSum = name => sumLaps(laps, lap => lap[name]) || null;
  // The points are the better source of a value that the laps have for only part of the time.
  const selectMeasuredLaps = (name, seriesName) => {
    // A lap's heart rate or cadence of 0 is missing, whereas its power of 0 is a value.
    const measuredLaps = laps.filter(lap => lap[name] >= (seriesName === 'powerW' ? 0 : 1));
    const coverage = sumLaps(measuredLaps, lap => lap.durationS) / getSum('durationS');
    return coverage < MIN_AVERAGE_COVERAGE && series[seriesName] ? [] : measuredLaps;
  };
  const getMaximum = (name, seriesName) =>
    selectMeasuredLaps(name, seriesName).reduce((max, lap) => Math.max(max, lap[name]), 0) || null;
  const getAverage = (name, seriesName) => {
    const measuredLaps = selectMeasuredLaps(name, seriesName);
    const weightedSum = sumLaps(measuredLaps, lap => lap[name] * lap.durationS);
    return weightedSum / sumLaps(measuredLaps, lap => lap.durationS) || null;
  };
  return {
    durationS: getSum('durationS'),
    distanceM: getSum('distanceM'),
    calories: getSum('calories'),
    avgHr: getAverage('avgHr', 'hr'),
    avgCadence: getAverage('avgCadence', 'cadence'),
    avgPowerW: getAverage('avgPowerW', 'powerW'),
    maxHr: getMaximum('maxHr', 'hr'),
    maxPowerW: getMaximum('maxPowerW', 'powerW'),
  };
}

/** Makes `distM` cumulative, in place, if each value is the distance since the previous point. */
function accumulateStepDistances({ distM = [] }, lapCount) {
  let dropCount = 0;
  for (let index = 1; index < distM.length; index++) {
    if (distM[index] > 0 && distM[index] < MAX_DROP_RATIO * distM[index - 1]) dropCount++;
  }
  if (dropCount - lapCount < Math.max(MIN_DROP_COUNT, MIN_DROP_FRACTION * distM.length)) return;
  for (let index = 1; index < distM.length; index++) {
    distM[index] = (distM[index] || 0) + (distM[index - 1] || 0);
  }
}

/** Returns the draft of one `Activity` element, or null when it has no time or no content. */
export function buildTcxDraft(activity, { firstTimeS, maxTimeS, clockShiftS, getDraftFields }) {
  const { sportName, planName, id, notes, deviceName, summaryText } = activity;
  const statedLaps = alignLapTimes(shiftFirstLap(activity.laps, firstTimeS, clockShiftS), {
    firstTimeS,
    maxTimeS,
  });
  const hasPoints = firstTimeS !== undefined;
  const isPlausible = time =>
    time && (!hasPoints || (time.timeS > firstTimeS - SECONDS_PER_DAY && time.timeS <= maxTimeS));
  const statedStart = statedLaps[0]?.startTime ?? (hasPoints ? null : id);
  const startTimeS = isPlausible(statedStart) ? statedStart.timeS : firstTimeS;
  if (startTimeS === undefined || !(hasPoints || statedLaps.some(lap => lap.durationS)))
    return null;

  const fields = getDraftFields(startTimeS);
  // The schema knows only running and biking; Polar names any other sport in the plan.
  const statedSport = findSportByName(sportName) ?? findSportByName(planName);
  // TCX has no title, and some apps write it as the notes.
  const title = notes?.length <= MAX_TITLE_NOTES_LENGTH ? notes : planName;
  let nextStartS = 0;
  const laps = statedLaps.map(({ startTime, ...lap }) => {
    const statedS = startTime?.timeS - startTimeS;
    const startS = statedS >= 0 && (!hasPoints || isPlausible(startTime)) ? statedS : nextStartS;
    nextStartS = startS + (lap.durationS ?? 0);
    return { ...lap, startS };
  });
  if (hasPoints) {
    accumulateStepDistances(fields.series, laps.length);
    repairLapTotals(laps, { ...fields, sport: statedSport?.sport ?? 'other' });
  }
  const totals = combineLapTotals(laps, fields.series);
  const stepCount = sumLaps(laps, lap => lap.stepCount);
  return {
    ...fields,
    sportHints: { statedSport, title, creatorNames: [deviceName] },
    utcOffsetS: fields.utcOffsetS ?? statedStart?.utcOffsetS,
    notes,
    deviceName,
    summaryText,
    deviceTotals: { ...totals, elapsedS: Math.max(maxTimeS - startTimeS, totals.durationS) },
    laps,
    extras: stepCount > 0 ? [{ key: 'Steps', value: stepCount }] : [],
  };
}
