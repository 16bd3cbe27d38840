// Merges two versions of the activity with one id.
import { isSubset } from 'es-toolkit/array';
import { combineSourceIds, EMPTY_USER_FIELDS, toTombstone } from '../activity/activityRecord.js';
import { survivesTombstone } from './removals.js';
import {
  compareVersions,
  createAutomaticVersion,
  createCombinedVersion,
  getDeviceId,
  pickVersion,
  selectLatest,
} from './versions.js';

const TIE_BREAKING_FIELDS = ['deleted', ...Object.keys(EMPTY_USER_FIELDS), 'source', 'sourceIds'];

/** The form in which a record leaves the device: no derived data, and a tombstone if deleted. */
export function toPortableActivity(record) {
  const portableRecord = record.deleted && !record.isPurged ? toTombstone(record) : { ...record };
  delete portableRecord.trainingLoad;
  return portableRecord;
}

function mergeMeasuredFields(latest, other) {
  const measurement = selectLatest(latest.measurement, other.measurement, ['trackId']);
  // A trim is an edit, so data that another device has added by itself does not undo it.
  if (latest.measurement.isTrimmed && !measurement.isTrimmed) {
    return { measurement: { ...latest.measurement, ...createAutomaticVersion(measurement) } };
  }
  const [lookedUpPlace = null] = [latest, other]
    .filter(record => record.measurement.trackId === measurement.trackId)
    .flatMap(record => record.lookedUpPlace ?? [])
    .sort();
  return { measurement, lookedUpPlace };
}

// Source ids are added without a new version. Only an undo removes them, and it supersedes `other`.
function mergeSourceIds(latest, other) {
  const isOtherSuperseded =
    compareVersions(latest, other) > 0 &&
    compareVersions(latest.measurement, other.measurement) >= 0;
  if (isOtherSuperseded) return latest.sourceIds;
  return combineSourceIds(latest, other);
}

/** The record to store: the latest user fields with the latest measurement. */
export function mergeActivityVersions(stored, incoming) {
  const isIncomingLatest =
    selectLatest(toPortableActivity(stored), incoming, TIE_BREAKING_FIELDS) === incoming;
  const [latest, other] = isIncomingLatest ? [incoming, stored] : [stored, incoming];
  if (latest.deleted && !other.deleted && survivesTombstone(other, latest)) {
    return { ...other, ...createCombinedVersion(latest) };
  }
  const canUndoDeletion = stored.deleted && !stored.isPurged;
  if (latest.deleted && canUndoDeletion) return { ...stored, ...pickVersion(latest) };
  if (latest.deleted || other.isPurged) return latest;
  return {
    ...latest,
    ...mergeMeasuredFields(latest, other),
    sourceIds: mergeSourceIds(latest, other),
  };
}

/**
 * The one of `versions` whose measurement `merged` has dropped although it may hold data of its own,
 * because two devices completed the activity. A device's later measurement supersedes its earlier one.
 */
export function findConcurrentVersion(merged, versions) {
  const isKept = ({ measurement }) => measurement.trackId === merged.measurement.trackId;
  const [kept, dropped] = isKept(versions[0]) ? versions : [...versions].reverse();
  if (versions.some(({ deleted }) => deleted) || isKept(dropped)) return null;
  if (getDeviceId(kept.measurement) === getDeviceId(dropped.measurement)) return null;
  const isContained =
    isSubset(kept.sourceIds, dropped.sourceIds) &&
    isSubset(kept.measurement.seriesNames, dropped.measurement.seriesNames);
  return isContained ? null : dropped;
}
