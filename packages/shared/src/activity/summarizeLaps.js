import { clamp } from 'es-toolkit/math';
import { pick } from 'es-toolkit/object';
import { roundOrNull } from '../calc/rounding.js';
import { accumulateSeries } from '../track/accumulateSeries.js';
import { mapSeries } from '../track/mapSeries.js';
import { sumPausedTimeS } from '../track/pauses.js';
import { resolveTotals } from './resolveTotals.js';

const LABEL_NAMES = ['name', 'step', 'target', 'isManual'];
const TOTAL_NAMES_BY_SERIES = { distM: 'distanceM', hr: 'avgHr', powerW: 'avgPowerW' };

function isMissingTotals(lap, series) {
  return Object.entries(TOTAL_NAMES_BY_SERIES).some(
    ([seriesName, totalName]) => series[seriesName] && !lap[totalName],
  );
}

function accumulateRange({ series, breakFlags, sport }, firstIndex, lastIndex) {
  const lapSeries = mapSeries(series, column => column.subarray(firstIndex, lastIndex + 1));
  if (series.distM) {
    lapSeries.distM = lapSeries.distM.map(distanceM => distanceM - series.distM[firstIndex]);
  }
  return accumulateSeries(lapSeries, breakFlags.subarray(firstIndex), sport).totals;
}

/** Orders a draft's laps and computes from the points whatever totals they lack. */
export function summarizeLaps(draftLaps, activity) {
  const { series, pauses, sport, hasFinalTotals } = activity;
  const laps = [...draftLaps].sort((a, b) => a.startS - b.startS);
  const hasDeviceDistances = laps.some(lap => lap.distanceM > 0);
  let pointIndex = 0;
  const advanceTo = timeS => {
    while (pointIndex + 1 < series.t.length && series.t[pointIndex + 1] <= timeS) pointIndex++;
    return pointIndex;
  };
  const computeTotals = (startS, endS) =>
    startS === 0 && endS === Infinity
      ? activity.computed
      : accumulateRange(activity, advanceTo(startS), advanceTo(endS));
  return laps.map((lap, index) => {
    const startS = clamp(lap.startS, 0, activity.elapsedS);
    const endS = clamp(laps[index + 1]?.startS ?? Infinity, startS, activity.elapsedS);
    const computed = isMissingTotals(lap, series)
      ? computeTotals(startS, laps[index + 1] ? endS : Infinity)
      : {};
    // The points may credit the length before a pool swim's rest to the rest itself.
    const isRest = hasDeviceDistances && lap.distanceM === 0;
    const totals = resolveTotals({
      device: lap,
      computed: { ...computed, ...(isRest && { distanceM: 0 }), elapsedS: endS - startS },
      sport,
      hasFinalTotals,
      getPausedTimeS: elapsedS => sumPausedTimeS(pauses, startS, startS + elapsedS),
    });
    return { index, startS: roundOrNull(startS), ...totals, ...pick(lap, LABEL_NAMES) };
  });
}
