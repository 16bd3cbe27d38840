// A record is `{id, fields}`, and a field is `[value, timeMs, deviceId, editTimeMs]`. `timeMs` and
// `deviceId` are its version. `editTimeMs` is null unless the user wrote the value. Records are
// immutable, and each function returns the given record itself if it changes nothing.
import { isEqual } from 'es-toolkit/predicate';
import { compareTexts } from '../collections.js';

const ABSENT_FIELD = [null, 0, '', null];

export const createRecord = id => ({ id, fields: {} });

const getField = (record, name) => record.fields[name] ?? ABSENT_FIELD;

export const getValue = (record, name) => getField(record, name)[0];
export const getVersionTimeMs = (record, name) => getField(record, name)[1];
export const getEditTimeMs = (record, name) => getField(record, name)[3];

/** `[key, value]` for each field `<prefix><key>` of `record` that is not null. */
export function listEntries(record, prefix) {
  const entries = [];
  for (const name in record.fields) {
    const value = name.startsWith(prefix) ? getValue(record, name) : null;
    if (value !== null) entries.push([name.slice(prefix.length), value]);
  }
  return entries.sort(([a], [b]) => compareTexts(a, b));
}

export const listValues = (record, prefix) => listEntries(record, prefix).map(([, value]) => value);

const compareFields = (a, b) =>
  a[1] - b[1] || compareTexts(a[2], b[2]) || compareTexts(JSON.stringify(a), JSON.stringify(b));

/** `entries` are `[name, field]`. */
export function replaceFields(record, entries) {
  if (entries.length === 0) return record;
  const fields = { ...record.fields };
  for (const [name, field] of entries) fields[name] = field;
  return { id: record.id, fields };
}

/** The only conflict rule: the later version of each field, and of equal ones the greater JSON. */
export const mergeRecord = (record, other) =>
  replaceFields(
    record,
    Object.entries(other.fields).filter(
      ([name, field]) => !record.fields[name] || compareFields(field, record.fields[name]) > 0,
    ),
  );

const getNextTimeMs = (record, name, { timeMs }) =>
  Math.max(timeMs, getVersionTimeMs(record, name) + 1);

/** Writes `values` at `version`, or later than a replaced field if the clock is behind that. */
export const writeFields = (record, values, version, { isEdit = true } = {}) =>
  replaceFields(
    record,
    Object.entries(values).map(([name, value]) => {
      const timeMs = getNextTimeMs(record, name, version);
      return [name, [value, timeMs, version.deviceId, isEdit ? timeMs : null]];
    }),
  );

// Without a device id, devices that make the same automatic write hold the same field.
const AUTOMATIC_VERSION = { timeMs: 1, deviceId: '' };

/** Writes those of `values` that differ and that the user has not set. Versions count 1, 2, 3. */
export function writeAutomaticFields(record, values) {
  const entries = Object.entries(values).filter(
    ([name, value]) =>
      getEditTimeMs(record, name) === null && !isEqual(value, getValue(record, name)),
  );
  return writeFields(record, Object.fromEntries(entries), AUTOMATIC_VERSION, { isEdit: false });
}

/** `[{name, field, previousField}]` for each field that `record` has changed. */
export const listFieldChanges = (previousRecord, { fields }) =>
  Object.keys(fields)
    .filter(name => fields[name] !== previousRecord.fields[name])
    .map(name => ({ name, field: fields[name], previousField: getField(previousRecord, name) }));

/** Writes back the value and edit time from before each of `changes`, unless it has changed since. */
export const revertFields = (record, changes, version) =>
  replaceFields(
    record,
    changes
      .filter(
        ({ name, field }) =>
          field[3] === getEditTimeMs(record, name) && isEqual(field[0], getValue(record, name)),
      )
      .map(({ name, previousField }) => [
        name,
        [
          previousField[0],
          getNextTimeMs(record, name, version),
          version.deviceId,
          previousField[3],
        ],
      ]),
  );
