import { pickBy } from 'es-toolkit/object';
import { computeExtent } from '../chart/computeExtent.js';
import { isDownhillSport, isVirtualSport } from '../constants/sports.js';
import { defineSteps } from '../steps.js';
import { cleanSeries } from './cleaning/cleanSeries.js';
import { removeDistanceJumps } from './cleaning/distanceJumps.js';
import { createTrackMeter } from './createTrackMeter.js';
import { computeDistances } from './distances.js';
import { buildElevationProfile } from './elevationProfile.js';
import { findImpossibleRanges } from './impossibleRanges.js';
import { removeLifts } from './lifts.js';
import { toMonotonicTimes } from './monotonicTimes.js';
import { measureTrackedParts } from './signalGaps.js';
import { clearStalledSpeeds, extendStalledDistances, hasDisplacement } from './stalledSeries.js';

/** In water, and indoors without a simulated course, a change of elevation is the sensor's drift. */
function hasTerrain({ t, lat, lon }, draft) {
  if (draft.sport === 'swim') return false;
  return !draft.isIndoor || isVirtualSport(draft) || hasDisplacement({ lat, lon }, 0, t.length);
}

/**
 * Cleans the normalized `sourceSeries` of `draft`, which stay as they are, and gives each point its
 * distance. Returns the resulting `series` with a `meter` for them, and what was found on the way.
 * `uncleanedMeter` measures with the sensors' outliers and the lifts, and is null without any.
 */
export const deriveTrack = defineSteps(function* (sourceSeries, breakFlags, draft) {
  const { sport, deviceTotals, isCleaningDisabled } = draft;
  const t = toMonotonicTimes(sourceSeries.t);
  const {
    series: source,
    cleanedPointCounts,
    positionStepsM,
  } = isCleaningDisabled
    ? { series: { ...sourceSeries, t }, cleanedPointCounts: {} }
    : yield* cleanSeries.inSteps({ ...sourceSeries, t }, draft);
  extendStalledDistances(source, breakFlags, { sport, deviceDistanceM: deviceTotals.distanceM });
  clearStalledSpeeds(source);
  yield;

  const distM = computeDistances(source, breakFlags, sport, positionStepsM);
  yield;
  if (distM && !isCleaningDisabled) {
    const stepCount = removeDistanceJumps(t, distM, breakFlags, sport);
    cleanedPointCounts.position = Math.max(cleanedPointCounts.position ?? 0, stepCount);
  }
  yield;
  const profile = hasTerrain(source, draft)
    ? yield* buildElevationProfile.inSteps(source, breakFlags, sport)
    : null;
  const uncleaned = { series: { t, hr: sourceSeries.hr, powerW: sourceSeries.powerW } };
  if (isDownhillSport(draft) && distM && profile) {
    uncleaned.series.distM = distM.slice();
    uncleaned.profile = { ...profile };
    removeLifts(t, distM, profile);
  }
  const hasChangedTotals = cleanedPointCounts.hr || cleanedPointCounts.powerW || uncleaned.profile;

  const series = { ...source, distM };
  if (!(distM?.at(-1) > 0)) delete series.distM;
  // Positions that never move still show that no time was spent moving.
  const meter = yield* createTrackMeter.inSteps({ ...source, distM }, breakFlags, {
    sport,
    hasPositions: Boolean(source.lat),
    profile,
  });
  const impossibleRanges = yield* findImpossibleRanges.inSteps(series, sport, profile);
  return {
    series: { ...series, t: sourceSeries.t },
    meter,
    uncleanedMeter: hasChangedTotals
      ? yield* createTrackMeter.inSteps(uncleaned.series, breakFlags, {
          sport,
          profile: uncleaned.profile,
        })
      : null,
    lastTimeS: Math.max(
      0,
      t === sourceSeries.t ? (t.at(-1) ?? 0) : computeExtent([sourceSeries.t])[1],
    ),
    lastMonotonicTimeS: t.at(-1) ?? 0,
    cleanedPointCounts: pickBy(cleanedPointCounts, count => count > 0),
    impossibleRanges,
    tracked: measureTrackedParts(source, { series, breakFlags, meter }),
  };
});
