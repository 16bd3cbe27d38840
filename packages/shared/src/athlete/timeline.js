// A timeline is `[{startDate, value}]` in date order. Its first entry has the `startDate` null, and
// covers all time before the second. Adjacent entries differ in value.
import { sortBy, uniq } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { z } from 'zod';
import { addDays } from '../analysis/dateSeries.js';

export const profileDateSchema = z.iso.date();

const toSortKey = startDate => startDate ?? '';

/** The timeline of `entries`, which have distinct start dates. */
function buildTimeline(entries) {
  const [first, ...others] = sortBy(entries, [({ startDate }) => toSortKey(startDate)]).filter(
    ({ value }, index, sorted) => index === 0 || !isEqual(value, sorted[index - 1].value),
  );
  return [{ startDate: null, value: first.value }, ...others];
}

/** A `date` of null gives the earliest value. */
export const getValueOn = (timeline, date) =>
  timeline.findLast(({ startDate }) => toSortKey(startDate) <= toSortKey(date)).value;

/** The last day before the first change after `date`, or null if there is none. */
export function findEndDate(timeline, date) {
  const next = timeline.find(({ startDate }) => toSortKey(startDate) > toSortKey(date));
  return next ? addDays(next.startDate, -1) : null;
}

const omitEntry = (timeline, startDate) => timeline.filter(entry => entry.startDate !== startDate);

/** Sets `value` from `startDate` until the next entry, or for all time if `startDate` is null. */
export const applyChange = (timeline, { startDate, value }) =>
  buildTimeline([...(startDate ? omitEntry(timeline, startDate) : []), { startDate, value }]);

/** The previous entry takes over the period; for the first entry, the next one does. */
export const deleteEntry = (timeline, startDate, defaultValue = null) =>
  buildTimeline(
    timeline.length > 1 ? omitEntry(timeline, startDate) : [{ startDate, value: defaultValue }],
  );

export const replaceEntry = (timeline, startDate, entry) =>
  buildTimeline([...omitEntry(timeline, startDate), entry]);

/** Sets `value` for all time up to `endDate`, which must lie inside the first entry's period. */
export const prependEntry = ([first, ...others], { endDate, value }) =>
  buildTimeline([
    { startDate: null, value },
    { ...first, startDate: addDays(endDate, 1) },
    ...others,
  ]);

export const listStartDates = timelines =>
  sortBy(uniq(timelines.flat().map(({ startDate }) => startDate)), [toSortKey]);

/** `{startDate, endDate}` of each period in which two timelines differ. Null is an open end. */
export function listChangedPeriods(timeline, other) {
  const changes = buildTimeline(
    listStartDates([timeline, other]).map(startDate => ({
      startDate,
      value: !isEqual(getValueOn(timeline, startDate), getValueOn(other, startDate)),
    })),
  );
  return changes
    .filter(({ value }) => value)
    .map(({ startDate }) => ({ startDate, endDate: findEndDate(changes, startDate) }));
}

// A record stores the first value as the field `<name>`, and each later one as `{value}` in the
// field `<name>:<startDate>`. Changes on different dates therefore merge.

function listDatedFields(fieldValues, name) {
  const prefix = `${name}:`;
  return Object.keys(fieldValues)
    .filter(fieldName => fieldName.startsWith(prefix) && fieldValues[fieldName])
    .map(fieldName => ({ fieldName, startDate: fieldName.slice(prefix.length) }))
    .filter(({ startDate }) => profileDateSchema.safeParse(startDate).success);
}

export const readTimeline = (fieldValues, name) =>
  buildTimeline([
    { startDate: null, value: fieldValues[name] ?? null },
    ...listDatedFields(fieldValues, name).map(({ fieldName, startDate }) => ({
      startDate,
      value: fieldValues[fieldName].value,
    })),
  ]);

/** The field values that replace the timeline `name` of `fieldValues`. */
export const buildTimelineValues = (fieldValues, name, [first, ...others]) =>
  Object.fromEntries([
    ...listDatedFields(fieldValues, name).map(({ fieldName }) => [fieldName, null]),
    [name, first.value],
    ...others.map(({ startDate, value }) => [`${name}:${startDate}`, { value }]),
  ]);
