// Derives activities from a group of sources. Only measureActivity, which runs between the two
// functions here, needs tracks. Its result stands for as long as a part's getRecipeKey does.
import { sortBy, uniq, uniqBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { normalizePlace } from '../activity/normalizePlace.js';
import { roundOrNull } from '../calc/rounding.js';
import { compareTexts } from '../collections.js';
import { PHONE_DEVICE_NAME } from '../constants/hardware.js';
import { isPoolSwim, pickSportFields } from '../constants/sports.js';
import { SLOT_PREFIX } from '../equipment/equipmentTypes.js';
import {
  getEditTimeMs,
  getValue,
  getVersionTimeMs,
  listEntries,
  listValues,
  replaceFields,
} from '../records/fields.js';
import { getPeriod, isManualEntry } from './describeSource.js';
import { LINK_PREFIX } from './groupSources.js';
import { ALL_TIME, subtractIntervals, sumLengthsMs, toInterval } from './intervals.js';
import { omitSupersededSources } from './migratedSources.js';
import { isSportUnknown } from './overlap.js';
import { findLookedUpPlace } from './placeKeys.js';
import { planSources } from './planSources.js';

export const CORRECTION_NAMES = ['startTimeMs', 'distanceM', 'durationS', 'ascentM'];

const MIN_PART_DURATION_MS = 1000;
const PART_ID_PATTERN = /^(.*?)(@\d+)?$/s;
const PART_NOTE_PATTERN = /^@(?<timeMs>\d+)\/note:(?<key>.*)$/s;

/** An activity's id is that of any of its sources, then `@<boundaryMs>` if it follows a split. */
export function parseActivityId(activityId) {
  const [, sourceId, partSuffix = ''] = PART_ID_PATTERN.exec(activityId);
  return { sourceId, partSuffix };
}

const listMeasurements = sources => sources.map(({ measurement }) => measurement);

/** The order in which automatic values count: a service's row, a recording, the rest, a manual entry. */
function getAutomaticRank({ measurement }) {
  if (measurement.isListing) return 0;
  if (measurement.source === 'recorded') return 1;
  return isManualEntry(measurement) ? 3 : 2;
}

/** A record with the latest edit of each field in `sources`, or else its first automatic value. */
function resolveFields(sources) {
  if (sources.length === 1) return sources[0];
  const resolved = { fields: {} };
  for (const source of sources) {
    for (const [name, field] of Object.entries(source.fields)) {
      const editTimeMs = getEditTimeMs(source, name);
      const [value, resolvedValue] = [getValue(source, name), getValue(resolved, name)];
      const order =
        editTimeMs - getEditTimeMs(resolved, name) ||
        (editTimeMs === null
          ? Number(resolvedValue === null)
          : compareTexts(JSON.stringify(value), JSON.stringify(resolvedValue)));
      if (order > 0) resolved.fields[name] = field;
    }
  }
  return resolved;
}

/** `[key, join]` for each join of activities that are all still in `group`, the earliest first. */
export const listJoins = (groupRecord, group) =>
  sortBy(
    listEntries(groupRecord, 'join:').filter(([, { sourceIdLists }]) =>
      sourceIdLists.every(sourceIds => group.some(({ id }) => sourceIds.includes(id))),
    ),
    [([key]) => getEditTimeMs(groupRecord, `join:${key}`)],
  );

/** A correction from before a join is that of one of its activities, and gives way to the join's own. */
function applyJoinCorrections(groupRecord, [key, { corrections }]) {
  const [, ...version] = groupRecord.fields[`join:${key}`];
  const isEarlier = name =>
    getEditTimeMs(groupRecord, name) <= getEditTimeMs(groupRecord, `join:${key}`);
  const toEntry = name => [name, [corrections[name] ?? null, ...version]];
  return replaceFields(groupRecord, CORRECTION_NAMES.filter(isEarlier).map(toEntry));
}

export function isBetweenSplits(record, { startMs, endMs }) {
  const boundariesMs = [...Object.values(ALL_TIME), ...listValues(record, 'split:')];
  return boundariesMs.includes(startMs) && boundariesMs.includes(endMs);
}

/** Each cut with its `key`. `isWholePart` marks the deletion of a part between splits. */
export const listGroupCuts = record =>
  listEntries(record, 'cut:').map(([key, cut]) => ({
    ...cut,
    key,
    isWholePart: isBetweenSplits(record, cut),
  }));

function selectScope({ fields }, scope) {
  const entries = Object.entries(fields).filter(([name]) => name.startsWith(scope));
  return {
    fields: Object.fromEntries(entries.map(([name, field]) => [name.slice(scope.length), field])),
  };
}

/**
 * `record` with the notes of each part inside `interval` whose split has been reverted. They get keys
 * of their own, so a stored field with such a key can only be the edit that cleared the note.
 */
function addRejoinedNotes(record, { fields }, interval) {
  const names = Object.keys(fields);
  const partNames = names.filter(name => name[0] === '@');
  const entries = partNames.flatMap(name => {
    const match = PART_NOTE_PATTERN.exec(name)?.groups;
    if (!match || match.timeMs <= interval.startMs || match.timeMs >= interval.endMs) return [];
    const noteName = `note:${match.timeMs}.${match.key}`;
    return names.some(other => other.endsWith(noteName)) ? [] : [[noteName, fields[name]]];
  });
  return replaceFields(record, entries);
}

function resolveKind(record, measurements, [timelineMeasurement]) {
  const stated = measurements.find(measurement => !isSportUnknown(measurement));
  const { sport } =
    stated ?? measurements.find(({ isSportGuessed }) => isSportGuessed) ?? measurements[0];
  const matches = measurements.filter(measurement => measurement.sport === sport);
  const editedSport = getValue(record, 'sport');
  // A phone without location access records as indoors what a watch recorded outdoors.
  const impliesIndoor = measurement =>
    measurement.isIndoor &&
    (measurement === timelineMeasurement ||
      measurement.isListing ||
      !timelineMeasurement.summary.endpoints);
  const sportFields = pickSportFields(
    editedSport ?? matches.find(({ subSport }) => subSport) ?? matches[0],
  );
  return {
    sport: sportFields.sport,
    subSport: sportFields.subSport,
    customSportName: sportFields.customSportName,
    isSportGuessed: !editedSport && !stated && matches[0].isSportGuessed,
    isIndoor:
      isPoolSwim(sportFields) || (getValue(record, 'isIndoor') ?? measurements.some(impliesIndoor)),
  };
}

/** `[{partSuffix, interval, cuts}]` for each part between splits that has timer time left. */
function listPartCuts(record, timelineMeasurements) {
  const cuts = listValues(record, 'cut:');
  const boundariesMs = listValues(record, 'split:').sort((a, b) => a - b);
  const wholePart = { partSuffix: '', interval: ALL_TIME, cuts: [] };
  if (cuts.length + boundariesMs.length === 0) return [wholePart];

  const hasTimerTime = removedIntervals =>
    timelineMeasurements.some(measurement => {
      const pauses = measurement.pauses.map(pause => toInterval(measurement.startTimeMs, pause));
      const kept = subtractIntervals(getPeriod(measurement), [...removedIntervals, ...pauses]);
      return sumLengthsMs(kept) >= MIN_PART_DURATION_MS;
    });
  const listParts = removedIntervals =>
    [ALL_TIME.startMs, ...boundariesMs]
      .map((startMs, index) => {
        const interval = { startMs, endMs: boundariesMs[index] ?? ALL_TIME.endMs };
        const keptIntervals = subtractIntervals(interval, removedIntervals);
        return {
          partSuffix: index > 0 ? `@${startMs}` : '',
          interval,
          cuts: subtractIntervals(ALL_TIME, keptIntervals),
        };
      })
      .filter(part => hasTimerTime(part.cuts));
  // Cuts that would leave nothing are ignored.
  return [listParts(cuts), listParts([]), [wholePart]].find(parts => parts.length > 0);
}

/**
 * The activities of a group from groupSources. A part's `record` has its resolved fields. They are
 * stored in every source under the prefix `scope`, apart from those of the whole group, which
 * `groupRecord` has.
 */
function resolveParts(group) {
  const rankedSources = group.length > 1 ? sortBy(group, [getAutomaticRank]) : group;
  const resolved = resolveFields(rankedSources);
  const groupRecord =
    group.length > 1 ? listJoins(resolved, group).reduce(applyJoinCorrections, resolved) : resolved;
  const plan =
    group.length > 1
      ? planSources(omitSupersededSources(group), name => getValue(groupRecord, `choice:${name}`))
      : null;
  const timelineSources =
    plan?.timelineIds.map(id => group.find(source => source.id === id)) ?? rankedSources;
  const timelineMeasurements = listMeasurements(timelineSources);
  const parts = listPartCuts(groupRecord, timelineMeasurements).map(
    ({ partSuffix, interval, cuts }) => {
      const scope = partSuffix && `${partSuffix}/`;
      const ownRecord = scope ? selectScope(groupRecord, scope) : groupRecord;
      const record = addRejoinedNotes(ownRecord, groupRecord, interval);
      return { id: group[0].id + partSuffix, scope, interval, record, cuts };
    },
  );
  return { parts, rankedSources, groupRecord, plan, timelineMeasurements };
}

/** The parts of resolveParts, each with the `recipe` by which measureActivity measures it. */
export function listActivityParts(group) {
  const { parts, rankedSources, groupRecord, plan, timelineMeasurements } = resolveParts(group);
  const groupCuts = listGroupCuts(groupRecord);
  return parts.map(({ id, scope, interval, record, cuts }) => {
    const kind = resolveKind(
      record,
      listMeasurements(omitSupersededSources(rankedSources)),
      timelineMeasurements,
    );
    kind.isCleaningDisabled = getValue(groupRecord, 'isCleaningDisabled') ?? false;
    const ignoredSeriesNames = listEntries(record, 'ignored:').map(([seriesName]) => seriesName);
    if (ignoredSeriesNames.length > 0) kind.ignoredSeriesNames = ignoredSeriesNames;
    const movedCorrections = CORRECTION_NAMES.filter(
      name => getValue(record, name) && !isEqual(getValue(record, name).cuts ?? cuts, cuts),
    ).map(name => [name, getValue(record, name)]);
    const recipe = { sources: group, plan, kind, cuts, groupCuts, movedCorrections };
    return { id, scope, interval, record, groupRecord, rankedSources, recipe };
  });
}

export const getRecipeKey = ({ record, recipe: { sources, plan, kind, cuts, groupCuts } }) =>
  JSON.stringify([
    plan ?? sources[0].id,
    Object.values(kind),
    cuts,
    groupCuts,
    CORRECTION_NAMES.map(name => getValue(record, name)),
    getValue(record, 'isExcluded'),
  ]);

// The versions of these two are a quality, not a time.
const UNTIMED_NAMES = ['measurement', 'identity'];

function getLastChangeTimeMs(sources) {
  let timeMs = 0;
  for (const source of sources) {
    for (const name in source.fields)
      if (!UNTIMED_NAMES.includes(name)) timeMs = Math.max(timeMs, getVersionTimeMs(source, name));
  }
  return timeMs;
}

/** Every distinct note, in the order in which they were written. */
export function getNotes(record) {
  const entries = listEntries(record, 'note:').sort(
    ([a], [b]) => getEditTimeMs(record, `note:${a}`) - getEditTimeMs(record, `note:${b}`),
  );
  return uniq(entries.map(([, text]) => text)).join('\n\n');
}

export const getTags = record => listValues(record, 'tag:').sort();

export const getEquipmentIds = record => uniq(listValues(record, SLOT_PREFIX)).sort();

const getChosenSlots = record =>
  Object.keys(record.fields)
    .filter(name => name.startsWith(SLOT_PREFIX) && getEditTimeMs(record, name) !== null)
    .map(name => name.slice(SLOT_PREFIX.length))
    .sort();

/** A part's links, the slots that the user has decided, and the hardware that rules can name. */
export function describeEquipmentUse({ record, recipe: { sources } }) {
  const measurements = listMeasurements(sources);
  const getDeviceName = ({ source, deviceName }) =>
    source === 'recorded' ? PHONE_DEVICE_NAME : deviceName || [];
  return {
    equipmentIds: getEquipmentIds(record),
    chosenSlots: getChosenSlots(record),
    deviceNames: uniq(measurements.flatMap(getDeviceName)),
    sensors: uniqBy(
      measurements.flatMap(({ sensors }) => sensors ?? []),
      ({ id }) => id,
    ),
  };
}

/** The fields that affect nothing but the result of deriveLinks. */
export const LINKS_FIELD_PATTERN = /^(@\d+\/)?(tag|equipment):/;

/** The tags and equipment of each part. They are edited in bulk, so they can be derived alone. */
export const deriveLinks = group =>
  resolveParts(group).parts.map(({ id, record }) => ({
    id,
    updatedAtMs: getLastChangeTimeMs(group),
    tags: getTags(record),
    equipmentIds: getEquipmentIds(record),
    chosenSlots: getChosenSlots(record),
  }));

/** The activity of a part. Each `edited` value overrides a generated or measured one unless null. */
export function deriveActivity(part, measurement) {
  const { id, record, groupRecord, rankedSources, recipe } = part;
  const { sources, kind } = recipe;
  const adjustments = measurement.correctionAdjustments ?? {};
  const start = getValue(record, 'startTimeMs');
  function getCorrection(name, decimalCount) {
    const value = getValue(record, name)?.value ?? null;
    return name in adjustments && value
      ? roundOrNull(value * adjustments[name], decimalCount)
      : value;
  }
  const distinctIds = sources.flatMap(source =>
    listEntries(source, LINK_PREFIX).flatMap(([otherId, link]) =>
      link === 'distinct' && getEditTimeMs(source, LINK_PREFIX + otherId) ? otherId : [],
    ),
  );
  return {
    id,
    groupId: sources[0].id,
    recipeKey: getRecipeKey(part),
    deleted: !sources[0].isLive,
    updatedAtMs: getLastChangeTimeMs(sources),
    source: (sources.find(({ identity }) => identity.source !== 'manual') ?? sources[0]).identity
      .source,
    sourceId: rankedSources.flatMap(({ identity }) => identity.originKeys)[0] ?? null,
    sport: kind.sport,
    subSport: kind.subSport,
    customSportName: kind.customSportName,
    isSportGuessed: kind.isSportGuessed,
    isIndoor: kind.isIndoor,
    isExcluded: getValue(record, 'isExcluded') ?? false,
    // Of several copies of an event, every leg must follow the same one: that with the most legs.
    multisport:
      sources
        .flatMap(source => source.measurement.multisport ?? [])
        .sort((a, b) => b.legCount - a.legCount || compareTexts(a.key, b.key))[0] ?? null,
    notes: getNotes(record),
    tags: getTags(record),
    ...describeEquipmentUse({ record, recipe }),
    rpe: getValue(record, 'rpe'),
    race: getValue(record, 'race'),
    dismissals: uniq([...listEntries(record, 'dismissal:').map(([key]) => key), ...distinctIds]),
    lookedUpPlace: findLookedUpPlace(listEntries(groupRecord, 'place:'), { ...kind, measurement }),
    editedTitle: getValue(record, 'title'),
    editedPlace: normalizePlace(getValue(record, 'place')),
    editedStartTimeMs: start && start.value + (adjustments.startTimeMs ?? 0),
    editedUtcOffsetS: start && start.utcOffsetS,
    editedDistanceM: getCorrection('distanceM', 2),
    editedDurationS: getCorrection('durationS', 0),
    editedAscentM: getCorrection('ascentM', 1),
    measurement,
  };
}
