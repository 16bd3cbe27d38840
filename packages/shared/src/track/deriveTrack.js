import { pickBy } from 'es-toolkit/object';
import { computeExtent } from '../chart/computeExtent.js';
import { isDownhillSport, isVirtualSport } from '../constants/sports.js';
import { cleanSeries } from './cleaning/cleanSeries.js';
import { removeDistanceJumps } from './cleaning/distanceJumps.js';
import { createTrackMeter } from './createTrackMeter.js';
import { computeDistances } from './distances.js';
import { buildElevationProfile } from './elevationProfile.js';
import { findImpossibleRanges } from './impossibleRanges.js';
import { removeLifts } from './lifts.js';
import { toMonotonicTimes } from './monotonicTimes.js';
import { measureTrackedParts } from './signalGaps.js';
import { clearStalledSpeeds, extendStalledDistances, hasTravelled } from './stalledSeries.js';

/** In water, and indoors without a simulated course, a change of elevation is the sensor's drift. */
function hasTerrain({ t, lat, lon }, draft) {
  if (draft.sport === 'swim') return false;
  return !draft.isIndoor || isVirtualSport(draft) || hasTravelled({ lat, lon }, 0, t.length);
}

/**
 * Cleans the normalized `sourceSeries` of `draft`, which stay as they are, and gives each point its
 * distance. Returns the resulting `series` with a `meter` for them, and what was found on the way.
 * `uncleanedMeter` measures with the sensors' outliers and the lifts, and is null without any.
 */
export function deriveTrack(sourceSeries, breakFlags, draft) {
  const { sport, deviceTotals, isCleaningDisabled } = draft;
  const t = toMonotonicTimes(sourceSeries.t);
  const {
    series: source,
    cleanedPointCounts,
    positionStepsM,
  } = isCleaningDisabled
    ? { series: { ...sourceSeries, t }, cleanedPointCounts: {} }
    : cleanSeries({ ...sourceSeries, t }, draft);
  extendStalledDistances(source, breakFlags, { sport, deviceDistanceM: deviceTotals.distanceM });
  clearStalledSpeeds(source);

  const distM = computeDistances(source, breakFlags, sport, positionStepsM);
  if (distM && !isCleaningDisabled) {
    const stepCount = removeDistanceJumps(t, distM, breakFlags, sport);
    cleanedPointCounts.position = Math.max(cleanedPointCounts.position ?? 0, stepCount);
  }
  const profile = hasTerrain(source, draft)
    ? buildElevationProfile(source, breakFlags, sport)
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
  const meter = createTrackMeter({ ...source, distM }, breakFlags, {
    sport,
    hasPositions: Boolean(source.lat),
    profile,
  });
  return {
    series: { ...series, t: sourceSeries.t },
    meter,
    uncleanedMeter: hasChangedTotals
      ? createTrackMeter(uncleaned.series, breakFlags, { sport, profile: uncleaned.profile })
      : null,
    lastTimeS: Math.max(
      0,
      t === sourceSeries.t ? (t.at(-1) ?? 0) : computeExtent([sourceSeries.t])[1],
    ),
    cleanedPointCounts: pickBy(cleanedPointCounts, count => count > 0),
    impossibleRanges: findImpossibleRanges(series, sport, profile),
    tracked: measureTrackedParts(source, { series, breakFlags, meter }),
  };
}
