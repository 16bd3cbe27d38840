import { mergeUserFields } from '@lapwing/shared/activity/activityEdits.js';
import { mergeSummaries } from '@lapwing/shared/activity/mergeSummaries.js';
import { computeSeparationM } from '@lapwing/shared/calc/geo.js';
import isEqual from 'fast-deep-equal';
import { v4 as createUuid } from 'uuid';

const SAME_PLACE_RADIUS_M = 500;

function hasSameStartPosition(measurement, otherMeasurement) {
  const [a, b] = [measurement.route?.firstFix, otherMeasurement.route?.firstFix];
  return a && b && computeSeparationM(a, b) <= SAME_PLACE_RADIUS_M;
}

const hasSameSources = ({ sourceIds }, other) =>
  sourceIds.length > 0 && isEqual(sourceIds, other.sourceIds);

// The user chose a recording's equipment, while its copy from the watch only got the defaults.
function selectRecordedEquipment(records) {
  const recording = records.find(({ source }) => source === 'recorded');
  const hasWatchCopy = records.some(({ source }) => source === 'health');
  return hasWatchCopy && recording?.equipmentIds.length > 0
    ? { equipmentIds: recording.equipmentIds }
    : {};
}

/** Builds write entries that give a record another measurement. Nothing here writes. */
export function createRecordMerger({ createVersion }, reader) {
  /** Gives a measurement from summarizeActivity its track id and a version after `previous`. */
  function stampMeasurement(measurement, previous) {
    const hasTrack = measurement.pointCount > 0 || measurement.lapCount > 0;
    return { ...measurement, trackId: hasTrack ? createUuid() : null, ...createVersion(previous) };
  }

  function buildRemeasuredEntry(record, { measurement, track }) {
    const keepsPlace = hasSameStartPosition(measurement, record.measurement);
    return {
      previousRecord: record,
      track,
      record: {
        ...record,
        measurement: stampMeasurement(measurement, record.measurement),
        lookedUpPlace: keepsPlace ? record.lookedUpPlace : null,
      },
    };
  }

  /**
   * The entry that completes the stored `record` with the data, links and edits of `other`. It has
   * a `track` only if the measurement gained something, and keeps the user fields' version.
   */
  async function buildMergedEntry(record, other, otherTrack) {
    const summary = mergeSummaries(
      { measurement: record.measurement, track: await reader.readTrack(record) },
      { measurement: other.measurement, track: otherTrack ?? (await reader.readTrack(other)) },
      { isRevision: hasSameSources(record, other) },
    );
    const mergedRecord = {
      ...mergeUserFields(record, other),
      ...selectRecordedEquipment([record, other]),
    };
    const entry = summary ? buildRemeasuredEntry(mergedRecord, summary) : { record: mergedRecord };
    return { ...entry, previousRecord: record };
  }

  return { stampMeasurement, buildRemeasuredEntry, buildMergedEntry };
}
