import { getEditRank, mergeUserFields } from '@lapwing/shared/activity/activityEdits.js';
import { mergeSummaries } from '@lapwing/shared/activity/mergeSummaries.js';
import { computeSeparationM } from '@lapwing/shared/calc/geo.js';
import { areAlternatives } from '@lapwing/shared/equipment/equipmentTypes.js';
import { isEqual } from 'es-toolkit/predicate';
import { v4 as createUuid } from 'uuid';
import { equipmentTable } from '../../repositories/equipment/tables.js';

const SAME_PLACE_RADIUS_M = 500;

function hasSameStartPosition(measurement, otherMeasurement) {
  const [a, b] = [measurement.route?.firstFix, otherMeasurement.route?.firstFix];
  return a && b && computeSeparationM(a, b) <= SAME_PLACE_RADIUS_M;
}

const hasSameSources = ({ sourceIds }, other) =>
  sourceIds.length > 0 && isEqual(sourceIds, other.sourceIds);

const isRecording = ({ source }) => source === 'recorded';

/**
 * The links of both `records`, except that one workout never links two pairs of shoes or two bikes:
 * those of a recording are kept, or else of the record that was edited last, or else of the first.
 */
async function mergeEquipmentIds(database, records) {
  const [preferred, other] = [...records].sort(
    (a, b) => isRecording(b) - isRecording(a) || getEditRank(b) - getEditRank(a),
  );
  const equipmentIds = [...new Set(records.flatMap(record => record.equipmentIds))].sort();
  const preferredIds = preferred.equipmentIds;
  if ([0, equipmentIds.length].includes(preferredIds.length)) return equipmentIds;
  // The user chose a recording's equipment, while its copy from the watch only got the defaults.
  if (isRecording(preferred) && other.source === 'health') return preferredIds;

  const items = await equipmentTable.readAll(database);
  const preferredItems = items.filter(({ id }) => preferredIds.includes(id));
  const displacedIds = items
    .filter(item => preferredItems.some(preferredItem => areAlternatives(item, preferredItem)))
    .map(({ id }) => id);
  return equipmentIds.filter(id => preferredIds.includes(id) || !displacedIds.includes(id));
}

/** Builds write entries that give a record another measurement. Nothing here writes. */
export function createRecordMerger({ database, createVersion }, reader) {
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
      equipmentIds: await mergeEquipmentIds(database, [record, other]),
    };
    const entry = summary ? buildRemeasuredEntry(mergedRecord, summary) : { record: mergedRecord };
    return { ...entry, previousRecord: record };
  }

  return { stampMeasurement, buildRemeasuredEntry, buildMergedEntry };
}
