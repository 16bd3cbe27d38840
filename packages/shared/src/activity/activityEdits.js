import { MAX_NOTES_LENGTH, MAX_TAG_COUNT } from '../constants/limits.js';
import {
  combineSourceIds,
  describeActivity,
  EMPTY_USER_FIELDS,
  normalizeUserFields,
} from './activityRecord.js';
import { normalizeTags } from './tags.js';

const OVERRIDE_FIELDS = {
  title: 'editedTitle',
  place: 'editedPlace',
  startTimeMs: 'editedStartTimeMs',
  utcOffsetS: 'editedUtcOffsetS',
  distanceM: 'editedDistanceM',
  durationS: 'editedDurationS',
};

/**
 * Applies `changes`, named as in describeActivity. An unchanged value is no edit, and empty text or
 * the original value removes an earlier one.
 */
export function applyActivityChanges(record, changes) {
  const nextRecord = { ...record };
  for (const [field, value] of Object.entries(changes)) {
    if (value === undefined) continue;
    const overrideField = OVERRIDE_FIELDS[field];
    if (overrideField) {
      if (value === describeActivity(record)[field]) continue;
      const originalValue = describeActivity({ ...record, [overrideField]: null })[field];
      nextRecord[overrideField] = value === '' || value === originalValue ? null : value;
    } else {
      nextRecord[field] = value;
    }
  }
  return normalizeUserFields(nextRecord);
}

function mergeNotes(notes, otherNotes) {
  if (notes.includes(otherNotes)) return notes;
  if (otherNotes.includes(notes)) return otherNotes;
  return `${notes}\n\n${otherNotes}`.slice(0, MAX_NOTES_LENGTH);
}

/** Gives `record` the source ids, links and edits of `other`; its own edits take precedence. */
export function mergeUserFields(record, other) {
  const isSportUnknown = record.sport === 'other' && record.measurement.sport === 'other';
  const isOnlyOtherSportEdited =
    record.sport === record.measurement.sport && other.sport !== other.measurement.sport;
  const merged = {
    ...record,
    sourceIds: combineSourceIds(record, other),
    notes: mergeNotes(record.notes, other.notes),
    tags: normalizeTags([...record.tags, ...other.tags]).slice(0, MAX_TAG_COUNT),
    equipmentIds: [...record.equipmentIds, ...other.equipmentIds],
  };
  if (isSportUnknown || isOnlyOtherSportEdited) {
    merged.sport = other.sport;
    merged.isIndoor ||= other.isIndoor;
  }
  for (const field of ['subSport', 'rpe', ...Object.values(OVERRIDE_FIELDS)]) {
    merged[field] ??= other[field];
  }
  return normalizeUserFields(merged);
}

/** Differs once `record` has been edited, merged or given another source, on any device. */
export const getRevision = ({ updatedAtMs, updatedBy, sourceIds }) =>
  [updatedAtMs, updatedBy, sourceIds.length].join();

/** When the user last edited `record`; 0 if not since it was measured. */
export const getEditTimeMs = ({ updatedAtMs, measurement }) =>
  updatedAtMs > measurement.updatedAtMs ? updatedAtMs : 0;

// A record that was measured again may hold earlier edits, so it ranks above an untouched one.
export const getEditRank = record =>
  getEditTimeMs(record) || Number(record.updatedAtMs < record.measurement.updatedAtMs);

/**
 * Where both have a title or another single value, the one that the user edited last keeps it.
 * `equipmentIds` is left as it is, because combining it needs the items' types.
 */
export function adoptLaterEdits(record, other) {
  if (getEditRank(other) <= getEditRank(record)) return record;
  const merged = mergeUserFields(other, record);
  const userFields = Object.keys(EMPTY_USER_FIELDS).map(field => [field, merged[field]]);
  return { ...record, ...Object.fromEntries(userFields), equipmentIds: record.equipmentIds };
}

/** The factor by which a corrected distance, as after a treadmill run, stretches points and laps. */
export function getDistanceScale({ editedDistanceM, measurement }) {
  const { distanceM } = measurement.totals;
  return editedDistanceM !== null && distanceM > 0 ? editedDistanceM / distanceM : 1;
}

export function scaleSeriesDistance(series, scale) {
  if (scale === 1) return series;
  const scaledSeries = { ...series };
  for (const seriesName of ['distM', 'speedMps']) {
    if (series[seriesName])
      scaledSeries[seriesName] = series[seriesName].map(value => value * scale);
  }
  return scaledSeries;
}
