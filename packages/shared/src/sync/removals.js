// A removal deletes an activity that the user did not choose to delete: its import was undone, or
// it was merged into another activity. It must preserve what another device has added meanwhile, so
// its version lists what it removed: `updatedBy` ends in `~MEASUREMENT_TIME.CHECKSUM.CHECKSUM~`.
import CRC32 from 'crc-32';
import { countCombinations, createAutomaticDeletionVersion, getDeviceId } from './versions.js';

// Keeps `updatedBy` within the length that recordSchemas.js accepts.
const MAX_CHECKSUM_COUNT = 16;
const UNDO_MARK = '_';
const REMOVAL_PATTERN = /~(\d+)\.([\w.]+)~$/;

// A recording, and an activity that the user has merged in, are more than copies of the workout.
const INDEPENDENT_SOURCE_PATTERN = /^(recording|merged):/;

const computeChecksum = id => (CRC32.str(id) >>> 0).toString(36);

const listChecksums = ({ measurement, sourceIds }) =>
  [getDeviceId(measurement), ...sourceIds].slice(0, MAX_CHECKSUM_COUNT).map(computeChecksum);

/**
 * `record` as deleted by a removal; with `isUndo`, by undoing its import. Without source ids, its
 * tombstone deletes no other copy.
 */
export function toRemovedRecord(record, { isUndo = false } = {}) {
  const { updatedBy } = createAutomaticDeletionVersion(record);
  const contents = [record.measurement.updatedAtMs, ...listChecksums(record)].join('.');
  const mark = isUndo ? UNDO_MARK : '';
  return { ...record, updatedBy: `${updatedBy}${contents}${mark}~`, deleted: true, sourceIds: [] };
}

/** Whether a tombstone is the undo of an import that had none of the sources of `record`. */
export const isUndoOfOtherSource = ({ updatedBy }, record) =>
  updatedBy.endsWith(`${UNDO_MARK}~`) &&
  !record.sourceIds.some(id => updatedBy.includes(computeChecksum(id)));

function survivesRemoval(record, tombstone, [, measuredAtMs, checksums]) {
  return (
    record.measurement.updatedAtMs > Number(measuredAtMs) ||
    listChecksums(record).some(checksum => !checksums.includes(checksum)) ||
    (record.updatedAtMs === tombstone.updatedAtMs &&
      countCombinations(record) > countCombinations(tombstone))
  );
}

function survivesUserDeletion(record, { source, sourceIds }) {
  const isByUser = sourceIds.length > 0 || source === 'manual';
  return (
    isByUser &&
    record.sourceIds.some(id => INDEPENDENT_SOURCE_PATTERN.test(id) && !sourceIds.includes(id))
  );
}

/** Whether the live `record` holds something that its later `tombstone` was not meant to delete. */
export function survivesTombstone(record, tombstone) {
  const match = tombstone.updatedBy.match(REMOVAL_PATTERN);
  return match
    ? survivesRemoval(record, tombstone, match)
    : survivesUserDeletion(record, tombstone);
}
