// The rules by which two sources hold one workout. Every rule is symmetric.
import { range } from 'es-toolkit/math';
import { computeSeparationM } from '../calc/geo.js';
import { MILLISECONDS_PER_HOUR } from '../constants/time.js';
import { getValue } from '../records/fields.js';
import { parseOriginKey } from '../sources/originKeys.js';
import { haveCompatibleSports, isSameWorkout } from '../sources/overlap.js';

export const START_TOLERANCE_MS = 60_000;
const FIX_TOLERANCE_MS = 10_000;
const DISTANCE_TOLERANCE = 0.02;
const FIX_TOLERANCE_M = 5;

const BUCKET_MS = 4 * MILLISECONDS_PER_HOUR;
const MAX_BUCKET_COUNT = 42;

/**
 * What the rules read of a source from describeSource. The corrected start and distance count
 * beside the measured ones, so a correction never admits a second copy.
 */
export function toMatchProfile(source) {
  const { identity, measurement } = source;
  const { startTimeMs } = measurement ?? identity;
  const { elapsedS, distanceM, endpoints } = measurement?.summary ?? identity;
  const listValues = (name, value) => [value, getValue(source, name)?.value ?? value];
  return {
    origins: identity.originKeys.map(parseOriginKey),
    source: identity.source,
    listedBy: identity.listedBy,
    sport: identity.sport,
    subSport: measurement?.subSport,
    isSportGuessed: measurement?.isSportGuessed,
    pauses: measurement?.pauses ?? [],
    startTimeMs,
    elapsedS,
    startTimesMs: listValues('startTimeMs', startTimeMs),
    distancesM: listValues('distanceM', distanceM),
    endpoints: endpoints?.map(({ t, lat, lon }) => ({ lat, lon, timeMs: startTimeMs + t * 1000 })),
  };
}

/** Two sources can be duplicates only if they share one of these keys. */
export function listDuplicateKeys({ origins, startTimeMs, elapsedS, startTimesMs, endpoints }) {
  const keys = new Set(origins.map(({ familyKey }) => familyKey));
  function addBuckets(timeMs, durationMs = 0) {
    const firstIndex = Math.floor(timeMs / BUCKET_MS);
    const lastIndex = Math.floor((timeMs + Math.max(durationMs, START_TOLERANCE_MS)) / BUCKET_MS);
    const endIndex = Math.min(lastIndex + 1, firstIndex + MAX_BUCKET_COUNT);
    for (const index of range(firstIndex, endIndex)) keys.add(String(index));
  }
  addBuckets(startTimeMs, elapsedS * 1000);
  addBuckets(startTimesMs[1]);
  if (endpoints) addBuckets(endpoints[0].timeMs);
  return [...keys];
}

const hasMatchingPair = (values, otherValues, isMatch) =>
  values.some(value => otherValues.some(otherValue => isMatch(value, otherValue)));

const haveSameOrigin = (a, b) =>
  hasMatchingPair(a.origins, b.origins, (origin, other) => origin.legKey === other.legKey);

const isSameDistance = (distanceM, otherM) =>
  Math.abs(distanceM - otherM) <= DISTANCE_TOLERANCE * Math.max(distanceM, otherM);

const haveSameStartAndDistance = (a, b) =>
  hasMatchingPair(
    a.startTimesMs,
    b.startTimesMs,
    (timeMs, otherMs) => Math.abs(timeMs - otherMs) <= START_TOLERANCE_MS,
  ) &&
  hasMatchingPair(
    a.distancesM,
    b.distancesM,
    (distanceM, otherM) =>
      isSameDistance(distanceM, otherM) && (distanceM > 0 || a.sport === b.sport),
  );

const haveSameEndpoints = ({ endpoints }, { endpoints: otherEndpoints }) =>
  Boolean(endpoints && otherEndpoints) &&
  endpoints.every(
    (fix, index) =>
      Math.abs(fix.timeMs - otherEndpoints[index].timeMs) <= FIX_TOLERANCE_MS &&
      computeSeparationM(fix, otherEndpoints[index]) <= FIX_TOLERANCE_M,
  );

const isRecordedTwice = (a, b) =>
  (a.source === 'recorded' || b.source === 'recorded') &&
  a.source !== 'manual' &&
  b.source !== 'manual' &&
  isSameWorkout(a, b);

/** Whether one recorder, one service or the user has put the two down as separate activities. */
export const areSeparateEntries = (a, b) =>
  !haveSameOrigin(a, b) &&
  ((a.listedBy !== null && a.listedBy === b.listedBy) ||
    (a.source === 'recorded' && b.source === 'recorded') ||
    (a.source === 'manual' &&
      b.source === 'manual' &&
      (a.origins.length + b.origins.length === 0 || !haveCompatibleSports(a, b))));

/** The rule that makes two profiles duplicates, or null. */
export function findDuplicateReason(a, b) {
  if (haveSameOrigin(a, b)) return 'same_source';
  if (areSeparateEntries(a, b)) return null;
  if (haveSameStartAndDistance(a, b)) return 'same_start_and_distance';
  if (haveSameEndpoints(a, b)) return 'same_endpoints';
  return isRecordedTwice(a, b) ? 'recorded_twice' : null;
}
