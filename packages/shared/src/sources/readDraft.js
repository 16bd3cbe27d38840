// A reading is what a draft contributes to a source: `{draft, measurement, identity, track, summary}`.
import { sumBy } from 'es-toolkit/math';
import { omit, pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { pickSportFields } from '../constants/sports.js';
import { hashTexts } from '../formats/createContentHasher.js';
import { getValue, getVersionTimeMs, writeFields } from '../records/fields.js';
import { buildSeekIndexes } from '../segments/seekIndex.js';
import { getCoveredTimeS } from '../track/averages.js';
import { normalizeSeries } from '../track/normalizeSeries.js';
import { encodeChunks } from '../track/trackCodec.js';
import { buildCorrectionValues } from './activityEdits.js';
import { getSampleCount } from './describeSource.js';
import { ALL_TIME, subtractIntervals } from './intervals.js';
import { summarizeSource } from './measureActivity.js';
import { getOriginName } from './originKeys.js';
import { READING_NAMES } from './sourceType.js';

// Rises with each release whose readers get more out of the same origin.
const READER_VERSION = 1;
const READER_VERSION_WEIGHT = 1e10;
// Leaves room for revisions that change values without adding samples.
const SAMPLE_WEIGHT = 100;

function countSamples(column) {
  if (!column.includes(NaN)) return column.length;
  let count = 0;
  for (let index = 0; index < column.length; index++) if (column[index] === column[index]) count++;
  return count;
}

// A recording's laps are the user's own unless they say otherwise.
const isOwnLap = ({ isManual, step }, source) =>
  Boolean(step || (isManual ?? source === 'recorded'));

/** The `summary` of a source, from the `measurement` that summarizeActivity gives it. */
export const toSourceSummary = ({ utcOffsetS, totals, route }, { routeTimeS, hasOwnLaps }) => ({
  utcOffsetS,
  elapsedS: totals.elapsedS,
  durationS: totals.durationS,
  distanceM: totals.distanceM,
  routeTimeS,
  endpoints: route && [route.firstFix, route.lastFix],
  hasOwnLaps,
});

export function toIdentity(
  originKeys,
  { source, sport, startTimeMs, isListing, pointCount, summary },
) {
  const isListed = isListing && pointCount === 0 && originKeys.length > 0;
  const listedBy = isListed ? getOriginName(originKeys[0]) : null;
  const { elapsedS, distanceM } = summary;
  return { originKeys, source, listedBy, sport, startTimeMs, elapsedS, distanceM };
}

/** The steps to the reading of a validated draft. Its track is stored as it is, and never cleaned. */
export function* readDraft(draft, getDeviceOffsetS) {
  const { laps } = draft;
  const series = yield* normalizeSeries.inSteps(draft.series);
  const encodedChunks = yield* encodeChunks.inSteps(series);
  const chunks = encodedChunks.map(({ text }) => text);
  const hash = yield* hashTexts.inSteps([...chunks, JSON.stringify(laps)]);
  // With the start time in the id, only tracks of one start and length could collide.
  const contentId = `${draft.startTimeMs.toString(36)}-${hash}`;
  const trackId = chunks.length + laps.length > 0 ? contentId : null;
  const seekIndexes = yield* buildSeekIndexes.inSteps(series, encodedChunks);
  const track = { id: trackId, series, laps, chunks, seekIndexes };
  const sampleCounts = [];
  for (const [name, column] of Object.entries(series)) {
    sampleCounts.push([name, countSamples(column)]);
    yield;
  }
  const routeTimeS = Math.round(getCoveredTimeS(series, 'lat'));
  const { isSportGuessed, isIndoor } = draft;
  const kind = { ...pickSportFields(draft), isSportGuessed, isIndoor, isCleaningDisabled: false };
  const summary = yield* summarizeSource.inSteps(draft, track, kind, getDeviceOffsetS);
  const measurement = {
    ...pick(draft, READING_NAMES),
    trackId,
    pointCount: series.t.length,
    lapCount: laps.length,
    sampleCounts,
    summary: toSourceSummary(summary.measurement, {
      routeTimeS,
      hasOwnLaps: laps.some(lap => isOwnLap(lap, draft.source)),
    }),
    isMigrated: draft.isMigrated ?? false,
  };
  const identity = toIdentity(draft.sourceId ? [draft.sourceId] : [], measurement);
  return { draft, measurement, identity, track, summary };
}

const getQuality = ({ sampleCounts, lapCount, deviceTotals }) =>
  READER_VERSION * READER_VERSION_WEIGHT +
  SAMPLE_WEIGHT *
    (sumBy(sampleCounts, ([, count]) => count) +
      lapCount +
      Object.values(deviceTotals).filter(Boolean).length);

/** Whether `measurement` has more of any series, or a total or laps, than `other`. */
export const addsSamples = (measurement, other) =>
  measurement.sampleCounts.some(([name, count]) => count > getSampleCount(other, name)) ||
  measurement.lapCount > other.lapCount ||
  Object.entries(measurement.deviceTotals).some(
    ([name, value]) => value && !other.deviceTotals[name],
  );

export const hasAllSeries = (measurement, other) =>
  other.sampleCounts.every(([name, count]) => count === 0 || getSampleCount(measurement, name) > 0);

/** Stores a reading, whose version is its quality, unless `record` has the same or a better one. */
export function writeReading(record, { measurement, identity }) {
  const stored = getValue(record, 'measurement');
  const quality = getQuality(measurement);
  const isWorse = quality + SAMPLE_WEIGHT <= getVersionTimeMs(record, 'measurement');
  const omitSummary = value => omit(value, ['summary']);
  if (stored && (isWorse || isEqual(omitSummary(stored), omitSummary(measurement)))) return record;
  // The device's time zone may have changed since the first reading.
  const { utcOffsetS } = (stored && !measurement.summary.endpoints ? stored : measurement).summary;
  const values = {
    measurement: { ...measurement, summary: { ...measurement.summary, utcOffsetS } },
    identity,
  };
  return writeFields(record, values, { timeMs: quality, deviceId: '' }, { isEdit: false });
}

/** The fields that keep only `interval`. `key` tells them from other cuts. */
export const buildCropValues = (key, interval) =>
  Object.fromEntries(
    subtractIntervals(ALL_TIME, [interval]).map((cut, index) => [`cut:${key}.${index}`, cut]),
  );

/** The fields for what the user has corrected at the service that lists the activity. */
export function buildListedCorrectionValues({ start, keptRange, distanceM, durationS }) {
  const cropValues = keptRange ? buildCropValues('listed', keptRange) : {};
  const totals = { distanceM: distanceM ?? undefined, durationS: durationS ?? undefined };
  return {
    ...cropValues,
    ...buildCorrectionValues({ ...start, ...totals }, Object.values(cropValues)),
  };
}
