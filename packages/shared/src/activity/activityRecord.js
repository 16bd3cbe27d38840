// An activity record is the stored and synced form of an activity. It has two parts with separate
// versions, so that what the app adds never overwrites an edit: the user's fields (`updatedAtMs`,
// `updatedBy`) and the `measurement` (`measurement.updatedAtMs`, `measurement.updatedBy`).
// `lookedUpPlace` follows from the measurement's first position and has no version.
import { union } from 'es-toolkit/array';
import { toLocalDate } from '../calc/localTime.js';
import { SUB_SPORTS_BY_SPORT } from '../constants/sports.js';
import { validateDraft } from '../schemas/activityDraft.js';
import { buildDefaultTitle } from './defaultTitle.js';
import { summarizeActivity } from './summarizeActivity.js';
import { normalizeTags } from './tags.js';

/** The user's fields. Each `edited` field overrides a generated or measured value unless null. */
export const EMPTY_USER_FIELDS = {
  sport: 'other',
  subSport: null,
  isIndoor: false,
  notes: '',
  tags: [],
  rpe: null,
  equipmentIds: [],
  editedTitle: null,
  editedPlace: null,
  editedStartTimeMs: null,
  editedUtcOffsetS: null,
  editedDistanceM: null,
  editedDurationS: null,
};

/** Restores the invariants of the user's fields after any of them has changed. */
export function normalizeUserFields(record) {
  return {
    ...record,
    subSport: SUB_SPORTS_BY_SPORT[record.sport].includes(record.subSport) ? record.subSport : null,
    tags: normalizeTags(record.tags),
    equipmentIds: [...new Set(record.equipmentIds)].sort(),
  };
}

export const combineSourceIds = (record, other) => union(record.sourceIds, other.sourceIds).sort();

/** A record without versions, from a validated draft and its measurement. */
export function createActivityRecord(id, draft, measurement) {
  return normalizeUserFields({
    ...EMPTY_USER_FIELDS,
    id,
    source: draft.source,
    sourceIds: draft.sourceId ? [draft.sourceId] : [],
    sport: draft.sport,
    subSport: draft.subSport,
    isIndoor: draft.isIndoor,
    notes: draft.notes ?? '',
    tags: draft.tags,
    rpe: draft.rpe,
    equipmentIds: draft.equipmentIds ?? [],
    editedTitle: draft.title || null,
    editedPlace: draft.place || null,
    measurement,
    lookedUpPlace: null,
    deleted: false,
    isPurged: false,
  });
}

/** The activity as screens, exports and the list see it: the measurement with the edits applied. */
export function describeActivity(record) {
  const { measurement, sport } = record;
  const { totals, route } = measurement;
  const utcOffsetS = record.editedUtcOffsetS ?? measurement.utcOffsetS;
  const startTimeMs = record.editedStartTimeMs ?? measurement.startTimeMs;
  const distanceM = record.editedDistanceM ?? totals.distanceM;
  const durationS = record.editedDurationS ?? totals.durationS;
  const movingTimeS = record.editedDurationS ?? totals.movingTimeS;
  const speedTimeS = movingTimeS || durationS;
  // V8 is several times slower when a literal of this size starts with the spread.
  return {
    id: record.id,
    ...totals,
    sport,
    subSport: record.subSport,
    isIndoor: record.isIndoor,
    startTime: new Date(startTimeMs).toISOString(),
    startTimeMs,
    utcOffsetS,
    localDate: toLocalDate(startTimeMs, utcOffsetS),
    elapsedS: totals.elapsedS + durationS - totals.durationS,
    durationS,
    movingTimeS,
    distanceM,
    avgSpeedMps: distanceM > 0 && speedTimeS > 0 ? distanceM / speedTimeS : null,
    normalizedPowerW: measurement.normalizedPowerW,
    title: record.editedTitle ?? buildDefaultTitle({ sport, startTimeMs, utcOffsetS }),
    notes: record.notes,
    tags: record.tags,
    place: record.editedPlace ?? record.lookedUpPlace,
    lat: route?.firstFix.lat ?? null,
    lon: route?.firstFix.lon ?? null,
    source: record.source,
    sourceId: record.sourceIds[0] ?? null,
    equipmentIds: record.equipmentIds,
    trainingLoad: record.trainingLoad,
    rpe: record.rpe,
    weatherTempC: measurement.weatherTempC,
    deviceName: measurement.deviceName,
    pointCount: measurement.pointCount,
    lapCount: measurement.lapCount,
    updatedAt: new Date(record.updatedAtMs).toISOString(),
    deleted: record.deleted,
  };
}

/** What remains of a deleted activity: enough to recognize a copy, but no location or text. */
export function toTombstone(record) {
  const { id, source, sourceIds, sport, updatedAtMs, updatedBy, measurement } = record;
  const draft = validateDraft({ source, sport, startTimeMs: measurement.startTimeMs });
  const emptyMeasurement = summarizeActivity(draft, () => 0).measurement;
  const tombstone = createActivityRecord(id, draft, {
    ...emptyMeasurement,
    totals: { ...emptyMeasurement.totals, distanceM: measurement.totals.distanceM },
    trackId: null,
    // The oldest possible version, so that any copy that still has its data is preferred.
    updatedAtMs: 0,
    updatedBy,
  });
  return { ...tombstone, sourceIds, updatedAtMs, updatedBy, deleted: true, isPurged: true };
}
