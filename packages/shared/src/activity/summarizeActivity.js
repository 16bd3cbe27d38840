import { roundOrNull } from '../calc/rounding.js';
import { getPositionOffsetS } from '../calc/timeZone.js';
import { isVirtualSport } from '../constants/sports.js';
import { defineSteps } from '../steps.js';
import { averageColumn } from '../track/averages.js';
import { deriveTrack } from '../track/deriveTrack.js';
import { normalizeSeries } from '../track/normalizeSeries.js';
import { buildBreakFlags, normalizePauses, sumPausedTimeS } from '../track/pauses.js';
import { computeNormalizedPowerW } from '../track/power.js';
import { describeRoute } from '../track/route.js';
import { describeSignalGap } from '../track/signalGaps.js';
import { normalizeFootCadence } from './footCadence.js';
import { MAX_PLAUSIBLE_SPEED_MPS } from './implausibleSpeed.js';
import { resolveTotals, selectTrustedTotals } from './resolveTotals.js';
import { summarizeLaps } from './summarizeLaps.js';

const ERRATIC_MOVING_FRACTION = 0.5;
const ERRATIC_SPEED_FRACTION = 0.7;

/** Distance that only comes in bursts, which no position or speed confirms, does not show the stops. */
function hasErraticDistance({ lat, speedMps }, computed, { sport, deviceTotals }) {
  const { distanceM, movingTimeS, elapsedS } = computed;
  const maxSpeedMps = MAX_PLAUSIBLE_SPEED_MPS[sport] ?? MAX_PLAUSIBLE_SPEED_MPS.run;
  return (
    !lat &&
    !speedMps &&
    movingTimeS < ERRATIC_MOVING_FRACTION * elapsedS &&
    (deviceTotals.distanceM || distanceM) > ERRATIC_SPEED_FRACTION * maxSpeedMps * movingTimeS
  );
}

// What the user typed is kept as it is; an implausible speed is flagged, not corrected.
function getTypedTotals({ source, isListing, deviceTotals }) {
  if (source !== 'manual' || !deviceTotals.durationS) return {};
  const durationS = Math.round(deviceTotals.durationS);
  const distanceM = deviceTotals.distanceM ?? 0;
  const elapsedS = Math.max(durationS, isListing ? Math.round(deviceTotals.elapsedS ?? 0) : 0);
  return { elapsedS, durationS, movingTimeS: durationS, distanceM };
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

// A virtual activity's positions are those of the game's world.
function resolveUtcOffsetS(draft, route, getDeviceOffsetS) {
  const { utcOffsetS, startTimeMs } = draft;
  const fix = isVirtualSport(draft) ? null : route?.firstFix;
  return (
    utcOffsetS ??
    (fix && getPositionOffsetS(fix.lat, fix.lon, startTimeMs)) ??
    getDeviceOffsetS(startTimeMs)
  );
}

/**
 * Turns a validated draft into its `measurement` (everything but the user's own fields, as JSON
 * values) and its `track` (cleaned series and laps). Neither depends on the athlete's profile.
 * `meter` is the track's createTrackMeter, and `pointTotals` is what that gives for all points.
 * In `trackedRanges`, distance was being measured. `sourceDistM` is the odometer before cleaning.
 */
export const summarizeActivity = defineSteps(function* (sourceDraft, getDeviceOffsetS) {
  const draft = normalizeFootCadence(sourceDraft);
  const { sport, breakIndexes, hasFinalTotals } = draft;
  const sourceSeries = yield* normalizeSeries.inSteps(draft.series);
  const pauses = normalizePauses(draft.pauses.map(roundPause));
  const breakFlags = buildBreakFlags(sourceSeries.t, { pauses, breakIndexes });
  yield;
  const derived = yield* deriveTrack.inSteps(sourceSeries, breakFlags, draft);
  yield;
  const { series, meter, uncleanedMeter, tracked } = derived;
  const lastIndex = series.t.length - 1;
  const computed = Object.assign(yield* meter.measurePoints.inSteps(0, lastIndex), {
    elapsedS: derived.lastTimeS,
    stationaryTimeS: tracked.timeS - tracked.movingTimeS,
  });
  if (hasErraticDistance(series, computed, draft)) computed.movingTimeS = null;
  const uncleaned = uncleanedMeter && (yield* uncleanedMeter.measurePoints.inSteps(0, lastIndex));
  const deviceTotals = selectTrustedTotals(draft.deviceTotals, computed, uncleaned);

  const getPausedTimeS = elapsedS => sumPausedTimeS(pauses, 0, elapsedS);
  const rules = { sport, hasFinalTotals, isPoolSwim: sport === 'swim' && !series.lat };
  const totals = {
    ...resolveTotals({ device: deviceTotals, computed, getPausedTimeS, ...rules }),
    ...getTypedTotals(draft),
  };
  const { elapsedS } = totals;
  const laps = yield* summarizeLaps.inSteps(draft.laps, { ...derived, ...rules, pauses, elapsedS });
  const normalizedPowerW = yield* computeNormalizedPowerW.inSteps(series, breakFlags);
  const route = describeRoute(series);
  yield;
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
    normalizedPowerW: roundOrNull(normalizedPowerW, 1),
    weatherTempC: roundOrNull(draft.weatherTempC ?? sensorTempC, 1),
    deviceName: draft.deviceName || null,
    // A device's elapsed time can end before its last point.
    endS: Math.max(elapsedS, derived.lastMonotonicTimeS),
    pointCount: series.t.length,
    lapCount: laps.length,
    seriesNames: Object.keys(series),
    seriesInfo: draft.seriesInfo,
    pauses,
    breakIndexes,
    route,
    signalGap: route && describeSignalGap(totals, tracked),
    cleanedPointCounts: derived.cleanedPointCounts,
    impossibleRanges: derived.impossibleRanges,
    extras: draft.extras,
    recordingReport: draft.recordingReport,
  };
  return {
    measurement,
    track: { series, laps },
    meter,
    pointTotals: computed,
    sourceDistM: sourceSeries.distM,
    trackedRanges: tracked.ranges,
  };
});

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
