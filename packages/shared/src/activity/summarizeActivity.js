import { roundOrNull } from '../calc/rounding.js';
import { getPositionOffsetS } from '../calc/timeZone.js';
import { accumulateSeries } from '../track/accumulateSeries.js';
import { averageColumn } from '../track/averageColumn.js';
import { normalizeSeries } from '../track/normalizeSeries.js';
import { buildBreakFlags, normalizePauses, sumPausedTimeS } from '../track/pauses.js';
import { computeNormalizedPowerW } from '../track/power.js';
import { describeRoute } from '../track/route.js';
import { clearStalledSpeeds, extendStalledDistances } from '../track/stalledSeries.js';
import { normalizeFootCadence } from './footCadence.js';
import { resolveTotals } from './resolveTotals.js';
import { summarizeLaps } from './summarizeLaps.js';

// What the user typed is kept as it is; an implausible speed is flagged, not corrected.
function getTypedTotals({ source, deviceTotals }) {
  if (source !== 'manual' || !deviceTotals.durationS) return {};
  const durationS = Math.round(deviceTotals.durationS);
  const distanceM = deviceTotals.distanceM ?? 0;
  return { elapsedS: durationS, durationS, movingTimeS: durationS, distanceM };
}

// At a finer precision than the points' times, a pause would overlap the step next to it.
const roundPause = ({ startS, endS }) => ({
  startS: roundOrNull(startS, 1),
  endS: roundOrNull(endS, 1),
});

function computeHrCoverage(series, hrTimeS, { avgHr, durationS }) {
  if (avgHr === null) return 0;
  return series.hr && durationS > 0 ? roundOrNull(Math.min(1, hrTimeS / durationS), 3) : 1;
}

function resolveUtcOffsetS({ utcOffsetS, startTimeMs }, route, getDeviceOffsetS) {
  return (
    utcOffsetS ??
    (route && getPositionOffsetS(route.firstFix.lat, route.firstFix.lon, startTimeMs)) ??
    getDeviceOffsetS(startTimeMs)
  );
}

/**
 * Turns a validated draft into its `measurement` (everything but the user's own fields, as JSON
 * values) and its `track` (normalized series and laps). Neither depends on the athlete's profile.
 */
export function summarizeActivity(sourceDraft, getDeviceOffsetS) {
  const draft = normalizeFootCadence(sourceDraft);
  const { sport, breakIndexes, deviceTotals, hasFinalTotals } = draft;
  const series = normalizeSeries(draft.series);
  const pauses = normalizePauses(draft.pauses.map(roundPause));
  const breakFlags = buildBreakFlags(series.t, { pauses, breakIndexes });
  extendStalledDistances(series, breakFlags, { sport, deviceDistanceM: deviceTotals.distanceM });
  clearStalledSpeeds(series);
  const { totals: computed, distancesM } = accumulateSeries(series, breakFlags, sport);
  if (computed.distanceM > 0) series.distM = distancesM;
  else delete series.distM;

  const getPausedTimeS = elapsedS => sumPausedTimeS(pauses, 0, elapsedS);
  const totals = {
    ...resolveTotals({ device: deviceTotals, computed, sport, getPausedTimeS, hasFinalTotals }),
    ...getTypedTotals(draft),
  };
  const { elapsedS } = totals;
  const laps = summarizeLaps(draft.laps, {
    series,
    breakFlags,
    pauses,
    sport,
    elapsedS,
    computed,
    hasFinalTotals,
  });
  const route = describeRoute(series);
  // In a swim the sensor measures the water.
  const sensorTempC =
    sport === 'swim' ? null : series.tempC && averageColumn(series.t, series.tempC).getMean();
  const measurement = {
    sport,
    startTimeMs: draft.startTimeMs,
    utcOffsetS: resolveUtcOffsetS(draft, route, getDeviceOffsetS),
    sourceUtcOffsetS: draft.utcOffsetS,
    totals,
    deviceTotals,
    hrCoverage: computeHrCoverage(series, computed.hrTimeS, totals),
    normalizedPowerW: roundOrNull(computeNormalizedPowerW(series, breakFlags), 1),
    weatherTempC: roundOrNull(draft.weatherTempC ?? sensorTempC, 1),
    deviceName: draft.deviceName || null,
    pointCount: series.t.length,
    lapCount: laps.length,
    seriesNames: Object.keys(series),
    seriesInfo: draft.seriesInfo,
    pauses,
    breakIndexes,
    route,
    extras: draft.extras,
    recordingReport: draft.recordingReport,
  };
  return { measurement, track: { series, laps } };
}

/** The inverse of summarizeActivity: the measured part of a draft, to be merged or trimmed. */
export function toMeasuredDraft({ measurement, track }) {
  const { sport, startTimeMs, deviceTotals, weatherTempC, deviceName, seriesInfo } = measurement;
  const { pauses, breakIndexes, extras, recordingReport, sourceUtcOffsetS } = measurement;
  return {
    ...track,
    sport,
    startTimeMs,
    utcOffsetS: sourceUtcOffsetS,
    deviceTotals,
    weatherTempC,
    deviceName,
    seriesInfo,
    pauses,
    breakIndexes,
    extras,
    recordingReport,
  };
}
