// Release 1 stored what its readers made of a file. The rules that later readers added are applied to
// that where it holds enough, and otherwise when the file is imported again.
import { cloneDeep, mapValues, omit, pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { computeDistanceM } from '../calc/geo.js';
import { isVirtualSport, pickSportFields } from '../constants/sports.js';
import { findClockCorrection } from '../formats/firstFixClock.js';
import { removeInheritedSeries } from '../formats/fit/fitLegSeries.js';
import { resolveSport } from '../formats/resolveSport.js';
import { getValue } from '../records/fields.js';
import { getOriginName, parseOriginKey } from './originKeys.js';

const COMPARED_STEP_COUNT = 200;
// The precision of stored positions and distances.
const MAX_STEP_DIFFERENCE_M = 0.02;
const MIN_MATCHING_STEP_FRACTION = 0.9;

/** Release 1 stored the distance that it computed from the positions as if a device had measured it. */
export function hasComputedDistances({ isMigrated }, { lat, lon, distM }) {
  if (!isMigrated || !lat || !distM) return false;
  const stride = Math.ceil(lat.length / COMPARED_STEP_COUNT);
  let stepCount = 0;
  let matchCount = 0;
  for (let index = 1; index < lat.length; index += stride) {
    const stepM = computeDistanceM(lat[index - 1], lon[index - 1], lat[index], lon[index]);
    if (!(stepM > 0)) continue;
    stepCount++;
    if (Math.abs(distM[index] - distM[index - 1] - stepM) <= MAX_STEP_DIFFERENCE_M) matchCount++;
  }
  return matchCount > MIN_MATCHING_STEP_FRACTION * stepCount;
}

const toKind = fields => ({
  ...pickSportFields(fields),
  isIndoor: Boolean(fields.isIndoor),
  isSportGuessed: Boolean(fields.isSportGuessed),
});

/** Release 1 kept a file's sub-sport and `isIndoor` among the user's fields. */
function readStoredKind(source) {
  const { measurement } = source;
  const sportField = getValue(source, 'sport');
  return toKind({
    ...measurement,
    ...(sportField?.sport === measurement.sport && !measurement.subSport && sportField),
    isIndoor: measurement.isIndoor || getValue(source, 'isIndoor'),
  });
}

/** Whether reviseDraft can change the source. The user chose the sport of a recording or an entry. */
export const isRevisable = ({ measurement, identity }) =>
  measurement.isMigrated &&
  identity.source !== 'recorded' &&
  identity.originKeys.length > 0 &&
  (measurement.source === 'file' || measurement.sport === 'other');

function reviseKind(source, draft) {
  const kind = readStoredKind(source);
  // Distances that release 1 interpolated between the walls would hide a pool.
  const hasLapDistances =
    !draft.series.lat && draft.laps.length > 1 && draft.deviceTotals.distanceM;
  const series = draft.pointCount > 0 ? omit(draft.series, hasLapDistances ? ['distM'] : []) : {};
  const revised = resolveSport(
    { ...draft, series },
    {
      statedSport: kind.sport === 'other' && !kind.subSport ? null : kind,
      title: getValue(source, 'title'),
      creatorNames: [draft.deviceName],
    },
  );
  // A service stated some sport that release 1 lacked, and skiing must not become running.
  const isFile = source.identity.originKeys.every(key => getOriginName(key) === 'file');
  if (revised.isSportGuessed && !isFile) return kind;
  return toKind({ ...revised, isIndoor: revised.isIndoor || kind.isIndoor });
}

/** Closes up the step at which a clock that was behind took the time of the first fix. */
function correctClock(draft) {
  const { series, pauses, breakIndexes } = draft;
  const { pointCount, shiftS } = (series.t && findClockCorrection(series)) ?? {};
  if (!(shiftS > 0) || breakIndexes.includes(pointCount)) return draft;
  const middleS = series.t[pointCount] - shiftS / 2;
  if (pauses.some(({ startS, endS }) => startS < middleS && endS > middleS)) return draft;
  const shiftTime = timeS => (timeS > Math.max(middleS, shiftS) ? timeS - shiftS : timeS);
  const shiftTimes = values => ({
    ...values,
    ...mapValues(pick(values, ['startS', 'endS', 'elapsedS', 'durationS']), shiftTime),
  });
  return {
    ...draft,
    startTimeMs: Math.round(draft.startTimeMs + shiftS * 1000),
    series: { ...series, t: series.t.map(shiftTime) },
    pauses: pauses.map(shiftTimes),
    laps: draft.laps.map(shiftTimes),
    deviceTotals: shiftTimes(draft.deviceTotals),
  };
}

function omitInheritedSeries(draft) {
  if (!draft.multisport || draft.source !== 'file') return draft;
  const leg = cloneDeep(draft);
  removeInheritedSeries(leg, leg.sport);
  return isEqual(Object.keys(leg.series), Object.keys(draft.series)) ? draft : leg;
}

/**
 * The draft that today's readers would give for a source and its `track`, or null if the source
 * agrees with it. Its `series` is the track's unless the track has to be replaced.
 */
export function reviseDraft(source, { series, laps }) {
  const draft = omitInheritedSeries(correctClock({ ...source.measurement, series, laps }));
  const kind = reviseKind(source, draft);
  const isUnchanged =
    draft.series === series &&
    isEqual(kind, readStoredKind(source)) &&
    // The stored time zone is that of the game's world.
    isVirtualSport(kind) === isVirtualSport(draft);
  return isUnchanged ? null : { ...draft, ...kind };
}

/** Whether the `measurement` of a file says something else than release 1 stored in `source`. */
export function correctsMigratedSource(measurement, source) {
  if (!source.measurement.isMigrated || measurement.source !== 'file') return false;
  const listComparedValues = ({
    startTimeMs,
    pointCount,
    lapCount,
    sampleCounts,
    deviceTotals,
  }) => [
    [startTimeMs, pointCount, lapCount, deviceTotals.distanceM ?? null],
    sampleCounts.map(([name]) => name).filter(name => name !== 'distM'),
  ];
  return !(
    isEqual(listComparedValues(measurement), listComparedValues(source.measurement)) &&
    isEqual(toKind(measurement), readStoredKind(source)) &&
    (measurement.weatherTempC === null || source.measurement.weatherTempC !== null)
  );
}

/** `group` without each migrated source whose files and rows have all been read again. */
export function omitSupersededSources(group) {
  const currentSources = group.filter(({ measurement }) => !measurement.isMigrated);
  const isFile = ({ measurement }) => measurement.source === 'file' && !measurement.isListing;
  if (currentSources.length === group.length || !currentSources.some(isFile)) return group;
  const listLegKeys = ({ identity }) => identity.originKeys.map(key => parseOriginKey(key).legKey);
  const currentKeys = currentSources.flatMap(listLegKeys);
  const isSuperseded = source =>
    source.measurement.isMigrated &&
    source.identity.originKeys.length > 0 &&
    listLegKeys(source).every(key => currentKeys.includes(key));
  return group.filter(source => !isSuperseded(source));
}
