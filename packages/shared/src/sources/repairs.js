// Translates repairs into values for the fields of a group's sources, and back. A `part` is a result of
// listActivityParts, and `measurement` is that of its activity.
import { sumBy } from 'es-toolkit/math';
import { pick } from 'es-toolkit/object';
import { isMetricSeries } from '../chart/trackOverview.js';
import { groupBy } from '../collections.js';
import { LapwingError } from '../LapwingError.js';
import { getEditTimeMs, getValue, listEntries } from '../records/fields.js';
import { getEndS, getTimerTimeMs } from './cutTotals.js';
import { CORRECTION_NAMES, isBetweenSplits, listGroupCuts, listJoins } from './deriveActivity.js';
import { getPeriod, getSampleCount } from './describeSource.js';
import { ALL_TIME, getOverlapMs, intersectIntervals, toInterval } from './intervals.js';

/** A repair leaves at least this much timer time. */
export const MIN_KEPT_TIME_S = 1;

// What the second part of a split takes over from the first.
const INHERITED_FIELD_PATTERN =
  /^(title|sport|isIndoor|rpe|startTimeMs|distanceM|durationS|ascentM|isExcluded)$|^(tag|equipment|retiredEquipment|ignored):/;

/** The interval of `range`. At an end of the activity it is open, and so covers later data there. */
export function toOpenInterval(measurement, range) {
  const { startMs, endMs } = toInterval(measurement.startTimeMs, range);
  return {
    startMs: range.startS > 0 ? startMs : ALL_TIME.startMs,
    endMs: range.endS < getEndS(measurement) ? endMs : ALL_TIME.endMs,
  };
}

export function assertTimerTime(measurement, removedIntervals) {
  const keptMs = getTimerTimeMs(measurement, removedIntervals);
  if (keptMs >= MIN_KEPT_TIME_S * 1000) return;
  throw new LapwingError('empty_trim_range', `keptMs ${keptMs} is below ${MIN_KEPT_TIME_S} s`);
}

/** Removes what `part` has of `intervals`, as the repair `repairId`. */
export const buildCutValues = (part, intervals, repairId) =>
  Object.fromEntries(
    intervals
      .flatMap(interval => intersectIntervals(interval, part.interval))
      .map((cut, index) => [`cut:${repairId}.${index}`, cut]),
  );

/** The `edits` and `automaticValues` of a split. An inherited value is an edit only if it was one. */
export function planSplit({ record, groupRecord }, boundaryMs) {
  const scope = `@${boundaryMs}/`;
  // An earlier split at this time may have left values behind.
  const earlierNames = listEntries(groupRecord, scope).map(([name]) => name);
  const plan = { edits: { [`split:${boundaryMs}`]: boundaryMs }, automaticValues: {} };
  for (const name of [...Object.keys(record.fields), ...earlierNames]) {
    if (!INHERITED_FIELD_PATTERN.test(name)) continue;
    const isEdit = getEditTimeMs(record, name) || getEditTimeMs(groupRecord, scope + name);
    plan[isEdit ? 'edits' : 'automaticValues'][scope + name] = getValue(record, name);
  }
  return plan;
}

/** `lat` stands for the route, and `distM` for a sensor's distance, which the route can replace. */
export function listIgnorableSeries({ recipe: { sources, kind } }, { seriesNames, route }) {
  const hasOdometer = sources.some(({ measurement }) => getSampleCount(measurement, 'distM') > 0);
  return [
    ...seriesNames.filter(name => isMetricSeries(name) && name !== 'speedMps'),
    ...(route && hasOdometer ? ['distM'] : []),
    ...(route ? ['lat'] : []),
  ].filter(name => !kind.ignoredSeriesNames?.includes(name));
}

const clearFields = names => Object.fromEntries(names.map(name => [name, null]));

/** Reverts those cuts and splits of the part's group that touch none of `sources`. */
export function buildOutsideRevertValues({ groupRecord }, sources) {
  const periods = sources.map(({ measurement }) => getPeriod(measurement));
  const listNames = (prefix, isInside) =>
    listEntries(groupRecord, prefix)
      .filter(([, value]) => !periods.some(period => isInside(value, period)))
      .map(([key]) => prefix + key);
  return clearFields([
    ...listNames('cut:', getOverlapMs),
    ...listNames('split:', (timeMs, { startMs, endMs }) => timeMs > startMs && timeMs < endMs),
  ]);
}

/** Reverts in the source `record` the deletion of each part that one of `liveRecords` still has. */
export function buildPartRestoreValues(record, liveRecords) {
  const listDeletions = source => listGroupCuts(source).filter(({ isWholePart }) => isWholePart);
  const hasPart = (source, interval) =>
    isBetweenSplits(source, interval) &&
    !listDeletions(source).some(cut => getOverlapMs(cut, interval) > 0);
  const cuts = listDeletions(record).filter(cut => liveRecords.some(other => hasPart(other, cut)));
  return clearFields(cuts.map(({ key }) => `cut:${key}`));
}

function classifyCuts(cuts, { interval }) {
  if (cuts.every(cut => cut.isWholePart)) return 'deletedPart';
  if (cuts.length > 1) return 'trim';
  const [{ startMs, endMs, startS, isAtEnd }] = cuts;
  if (startS === 0 || startMs === interval.startMs) return 'trimStart';
  return isAtEnd || endMs === interval.endMs ? 'trimEnd' : 'removal';
}

/**
 * `[{id, kind, editTimeMs, revertValues, ...details}]` for the repairs of the part and its group, the
 * latest first. `editTimeMs` is null for one that Lapwing or an archive made.
 */
export function listRepairs(part, { groupCuts = [], cleanedPointCounts = {} }) {
  const { scope, record, groupRecord, recipe } = part;
  const defineRepair = (id, kind, details, fieldNames = [id]) => ({
    id,
    kind,
    editTimeMs: getEditTimeMs(groupRecord, fieldNames[0]),
    revertValues: clearFields(fieldNames),
    ...details,
  });

  // The measurement lacks a cut while its recalculation is queued.
  const cuts = recipe.groupCuts
    .map(cut => groupCuts.find(({ key }) => key === cut.key) ?? cut)
    .filter(({ startS, endS }) => !(startS >= endS));
  const cutRepairs = [...groupBy(cuts, ({ key }) => key.split('.')[0])].map(([key, items]) => {
    const details = {
      ranges: items.map(cut => pick(cut, ['startS', 'endS'])),
      distanceM: sumBy(items, cut => cut.distanceM ?? 0),
      durationS: sumBy(items, cut => cut.durationS ?? 0),
    };
    const fieldNames = items.map(cut => `cut:${cut.key}`);
    return defineRepair(`cut:${key}`, classifyCuts(items, part), details, fieldNames);
  });
  const joinRepairs = listJoins(groupRecord, recipe.sources).map(([key, { sourceIdLists }]) => {
    const id = `join:${key}`;
    // A correction of the joined activity fits none of its pieces.
    const isLater = name => getEditTimeMs(groupRecord, name) > getEditTimeMs(groupRecord, id);
    return defineRepair(id, 'join', { sourceIdLists }, [id, ...CORRECTION_NAMES.filter(isLater)]);
  });
  const repairs = [
    ...cutRepairs,
    ...joinRepairs,
    ...listEntries(groupRecord, 'split:').map(([key, boundaryMs]) =>
      defineRepair(`split:${key}`, 'split', { boundaryMs }),
    ),
    ...listEntries(record, 'ignored:').map(([seriesName]) =>
      defineRepair(`${scope}ignored:${seriesName}`, 'ignoredSeries', { seriesName }),
    ),
    ...CORRECTION_NAMES.filter(name => getValue(record, name)).map(field =>
      defineRepair(scope + field, 'correction', { field }),
    ),
    getValue(record, 'isExcluded') && defineRepair(`${scope}isExcluded`, 'exclusion'),
    recipe.kind.isCleaningDisabled && defineRepair('isCleaningDisabled', 'noCleaning'),
    Object.keys(cleanedPointCounts).length > 0 &&
      defineRepair('cleaning', 'cleaning', {
        cleanedPointCounts,
        revertValues: { isCleaningDisabled: true },
      }),
  ];
  return repairs.filter(Boolean).sort((a, b) => b.editTimeMs - a.editTimeMs);
}
