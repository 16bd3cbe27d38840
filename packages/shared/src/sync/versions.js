// A version is `{updatedAtMs, updatedBy}`: the time of an edit and the id of the device that made it.

/** Appended to `updatedBy` for each change that the app makes by itself. */
export const AUTOMATIC_CHANGE_SUFFIX = '+';
// Each of these sorts after any run of the suffixes above it.
const COMBINATION_SUFFIX = '=';
const AUTOMATIC_DELETION_SUFFIX = '~';

const compareValues = (a, b) => Number(a > b) - Number(a < b);

export const pickVersion = ({ updatedAtMs, updatedBy }) => ({ updatedAtMs, updatedBy });

export const getDeviceId = ({ updatedBy }) => updatedBy.split(/[+=~]/)[0];

/** Positive if `a` has the later version, negative if `b` has. */
export function compareVersions(a, b) {
  return a.updatedAtMs - b.updatedAtMs || compareValues(a.updatedBy, b.updatedBy);
}

/**
 * The version of a change that the app makes by itself. It is later than the given version, but
 * earlier than any edit or deletion that another device makes on top of that version.
 */
export function createAutomaticVersion({ updatedAtMs, updatedBy }) {
  return { updatedAtMs, updatedBy: updatedBy + AUTOMATIC_CHANGE_SUFFIX };
}

/** As createAutomaticVersion, for a record that was merged with another device's copy. */
export function createCombinedVersion({ updatedAtMs, updatedBy }) {
  return { updatedAtMs, updatedBy: updatedBy + COMBINATION_SUFFIX };
}

export const countCombinations = ({ updatedBy }) => updatedBy.split(COMBINATION_SUFFIX).length - 1;

/** As createAutomaticVersion, but also later than every automatic change to the given version. */
export function createAutomaticDeletionVersion({ updatedAtMs, updatedBy }) {
  return { updatedAtMs, updatedBy: updatedBy + AUTOMATIC_DELETION_SUFFIX };
}

export const isAutomaticDeletion = ({ updatedBy }) => updatedBy.endsWith(AUTOMATIC_DELETION_SUFFIX);

/**
 * The one of `a` and `b` with the later version. Automatic changes on two devices can give equal
 * versions, so the values of `fields` break a tie, and every device selects the same one.
 */
export function selectLatest(a, b, fields = []) {
  const serializeFields = record => JSON.stringify(fields.map(field => record[field]));
  const order = compareVersions(a, b) || compareValues(serializeFields(a), serializeFields(b));
  return order >= 0 ? a : b;
}
