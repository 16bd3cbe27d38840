import { clamp } from 'es-toolkit/math';
import { pick } from 'es-toolkit/object';
import { roundOrNull } from '../calc/rounding.js';
import { defineSteps } from '../steps.js';
import { sumPausedTimeS } from '../track/pauses.js';
import { resolveTotals, selectTrustedTotals } from './resolveTotals.js';

const LABEL_NAMES = ['name', 'step', 'target', 'isManual', 'stroke', 'isRest'];
const TOTAL_NAMES_BY_SERIES = { distM: 'distanceM', hr: 'avgHr', powerW: 'avgPowerW' };

function isMissingTotals(lap, series) {
  return Object.entries(TOTAL_NAMES_BY_SERIES).some(
    ([seriesName, totalName]) => series[seriesName] && !lap[totalName],
  );
}

/** Orders a draft's laps and computes from the points whatever totals they lack. */
export const summarizeLaps = defineSteps(function* (draftLaps, activity) {
  const { series, meter, uncleanedMeter, pauses, sport, hasFinalTotals, isPoolSwim } = activity;
  const laps = [...draftLaps].sort((a, b) => a.startS - b.startS);
  const hasDeviceDistances = laps.some(lap => lap.distanceM > 0);
  let pointIndex = 0;
  const advanceTo = timeS => {
    if (timeS === Infinity) pointIndex = series.t.length - 1;
    while (pointIndex + 1 < series.t.length && series.t[pointIndex + 1] <= timeS) pointIndex++;
    return pointIndex;
  };
  const summaries = [];
  for (const [index, lap] of laps.entries()) {
    const startS = clamp(lap.startS, 0, activity.elapsedS);
    const endS = clamp(laps[index + 1]?.startS ?? Infinity, startS, activity.elapsedS);
    const needsPoints = series.t.length > 0 && (uncleanedMeter || isMissingTotals(lap, series));
    const indexes = needsPoints && [
      advanceTo(startS),
      advanceTo(laps[index + 1] ? endS : Infinity),
    ];
    const computed = needsPoints ? yield* meter.measurePoints.inSteps(...indexes) : {};
    const uncleaned = uncleanedMeter && (yield* uncleanedMeter.measurePoints.inSteps(...indexes));
    // The points may credit the length before a pool swim's rest to the rest itself.
    const isRest = hasDeviceDistances && lap.distanceM === 0;
    const totals = resolveTotals({
      device: selectTrustedTotals(lap, computed, uncleaned),
      computed: { ...computed, ...(isRest && { distanceM: 0 }), elapsedS: endS - startS },
      sport,
      hasFinalTotals,
      isPoolSwim,
      getPausedTimeS: elapsedS => sumPausedTimeS(pauses, startS, startS + elapsedS),
    });
    const labels = pick({ ...(isPoolSwim && isRest && { isRest }), ...lap }, LABEL_NAMES);
    if (labels.isRest) Object.assign(totals, { movingTimeS: 0, avgCadence: null });
    summaries.push({ index, startS: roundOrNull(startS), ...totals, ...labels });
  }
  return summaries;
});
