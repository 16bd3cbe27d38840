// Converts the records of release 1, from its database or a backup of format 1. There, a whole
// record has one version, `{updatedAtMs, updatedBy}`.
import { range } from 'es-toolkit/math';
import { pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { groupBy } from '../collections.js';
import { applyDefaultFor, getActivityKind } from '../equipment/activityKinds.js';
import { buildRuleValues } from '../equipment/ruleFields.js';
import { linkLegs } from '../list/multisport.js';
import { buildCorrectionValues, buildDescriptionValues } from '../sources/activityEdits.js';
import { getPeriod, isManualEntry } from '../sources/describeSource.js';
import { buildEquipmentValues } from '../sources/equipmentEdits.js';
import { LINK_PREFIX } from '../sources/groupSources.js';
import { getPositionKey } from '../sources/placeKeys.js';
import { buildCropValues, toIdentity, toSourceSummary } from '../sources/readDraft.js';
import { measurementSchema } from '../sources/sourceType.js';
import { createRecord, mergeRecord, replaceFields } from './fields.js';
import { DELETION_PREFIX, IMPORT_PREFIX } from './liveness.js';

const LEG_KEY_PATTERN = /^(file:\d+:\d+|health:[^:]+):(?:[^:]+:)?\d+$/;
const MERGED_ID_PREFIX = 'merged:';
// `updatedBy` is a device id, then a suffix for each change that the app made by itself.
const SUFFIX_PATTERN = /[+=~].*/;

function toRecord(id, values, { updatedAtMs, updatedBy }, editTimeMs = null) {
  const deviceId = updatedBy.replace(SUFFIX_PATTERN, '');
  const toEntry = ([name, value]) => [
    name,
    [value, Math.max(1, updatedAtMs), deviceId, editTimeMs],
  ];
  return replaceFields(createRecord(id), Object.entries(values).map(toEntry));
}

/**
 * The batch ids are the same on every device, so a deletion that had not synced still travels. It
 * covers only as many imports as its device knew of.
 */
function buildLivenessValues({ deleted, updatedBy }, importCount = 1) {
  // This suffix marks an undone import, or a copy that was merged into another activity.
  const isUndone = deleted && updatedBy.endsWith('~');
  return Object.fromEntries(
    range(Math.max(1, importCount)).flatMap(index => [
      [`${IMPORT_PREFIX}release1.${index}`, { importedAtMs: 0, isUndone }],
      [`${DELETION_PREFIX}release1.${index}`, deleted && !isUndone ? {} : null],
    ]),
  );
}

const omitEmpty = values => pickBy(values, value => value !== null && value !== undefined);

/** A record of a table other than activities. A default value writes no field. */
export function convertTableRecord({ bikeId: parentId, defaultFor, ...fields }, recordType) {
  const record = { ...fields, parentId };
  const rules = record.deleted ? [] : applyDefaultFor([], defaultFor ?? []);
  const entries = Object.entries(recordType.getDefaults()).map(([name, defaultValue]) => [
    name,
    record.deleted || isEqual(record[name], defaultValue) ? null : record[name],
  ]);
  return mergeRecord(
    toRecord(record.id, buildLivenessValues(record), record),
    // An item that was imported and never edited has `updatedAtMs` 0.
    toRecord(
      record.id,
      { ...omitEmpty(Object.fromEntries(entries)), ...buildRuleValues(rules) },
      record,
      record.updatedAtMs || null,
    ),
  );
}

/** Release 1 had one FTP for every sport. */
export const convertProfile = (profile, recordType) =>
  convertTableRecord({ ...profile, runFtpW: profile.ftpW, rowFtpW: profile.ftpW }, recordType);

/** The fields of the one or two sources that a dismissal from Needs attention is about. */
export function convertDismissal(dismissal) {
  if (dismissal.deleted) return [];
  const [reason, id, subject] = dismissal.id.split(':');
  const toSource = (sourceId, values) =>
    toRecord(sourceId, values, dismissal, dismissal.updatedAtMs);
  if (reason === 'speed') return [toSource(id, { [`dismissal:speed:${subject}`]: true })];
  return [
    toSource(id, { [LINK_PREFIX + subject]: 'distinct' }),
    toSource(subject, { [LINK_PREFIX + id]: 'distinct' }),
  ];
}

/** Release 1 stored any total that an archive listed, such as a distance of 1e308. */
function dropImpossibleTotals(storedTotals) {
  const totals = omitEmpty(measurementSchema.shape.deviceTotals.parse(storedTotals));
  return { elapsedS: 0, durationS: 0, distanceM: 0, ...totals };
}

function convertMeasurement({ source, measurement }) {
  const { deviceTotals, pointCount, recordingReport, route } = measurement;
  const totals = dropImpossibleTotals(measurement.totals);
  const isRecording = source === 'recorded' || recordingReport !== null;
  const converted = {
    ...measurement,
    // A manual entry that was merged with a track is no longer only what the user typed.
    source: source === 'manual' && pointCount > 0 ? 'file' : source,
    utcOffsetS: measurement.sourceUtcOffsetS,
    // Release 1 took the water's temperature for the weather.
    weatherTempC:
      measurement.sport === 'swim' && measurement.seriesNames.includes('tempC')
        ? null
        : measurement.weatherTempC,
    // A trim kept no device totals, but its track's distances are still the device's.
    deviceTotals: measurement.isTrimmed
      ? { ...deviceTotals, distanceM: totals.distanceM }
      : deviceTotals,
    // Only a file that Lapwing exported had final totals.
    hasFinalTotals:
      !isRecording && Math.round(deviceTotals.movingTimeS ?? NaN) === totals.movingTimeS,
    sampleCounts: measurement.seriesNames.map(name => [name, pointCount]),
    summary: toSourceSummary(
      { ...measurement, totals },
      {
        routeTimeS: route
          ? Math.min(totals.durationS, Math.abs(route.lastFix.t - route.firstFix.t))
          : 0,
        hasOwnLaps: isRecording,
      },
    ),
    isMigrated: true,
  };
  // A value that release 1 stored unchecked must not keep the library from opening.
  return measurementSchema.safeParse(converted).data ?? converted;
}

function convertCorrections(activity, measurement) {
  const { editedStartTimeMs: startTimeMs, editedDistanceM, editedDurationS } = activity;
  const utcOffsetS = activity.editedUtcOffsetS ?? measurement.summary.utcOffsetS;
  const totals = omitEmpty({ distanceM: editedDistanceM, durationS: editedDurationS });
  if (isManualEntry(measurement)) {
    const entries = Object.entries(totals).map(([name, value]) => [`entry:${name}`, { value }]);
    return {
      ...Object.fromEntries(entries),
      entryStart: startTimeMs && { startTimeMs, utcOffsetS },
    };
  }
  // The cuts remove nothing from a trimmed track, but keep a later copy from undoing the trim.
  const { isTrimmed } = activity.measurement;
  const cropValues = isTrimmed ? buildCropValues('release1', getPeriod(measurement)) : {};
  const changes = { ...totals, startTimeMs, utcOffsetS };
  return { ...cropValues, ...buildCorrectionValues(changes, Object.values(cropValues)) };
}

// A record that was measured again may hold earlier edits, which rank below every dated one.
function resolveEditTimeMs({ updatedAtMs, measurement }) {
  if (updatedAtMs === measurement.updatedAtMs) return null;
  return updatedAtMs > measurement.updatedAtMs ? updatedAtMs : 1;
}

/** The file or health workout that an activity of release 1 may be one leg of. */
export const findLegOrigin = ({ sourceIds = [] }) =>
  sourceIds.map(key => LEG_KEY_PATTERN.exec(key)?.[1]).find(Boolean);

/** Adds `multisport` to the measurements of those of `activities` that are the legs of one event. */
export function linkRelease1Legs(activities) {
  const linksByActivity = new Map();
  for (const [origin, group] of groupBy(activities, findLegOrigin)) {
    if (!origin || group.length === 1) continue;
    group.sort((a, b) => a.measurement.startTimeMs - b.measurement.startTimeMs);
    const legs = group.map(({ measurement }) => ({ ...measurement, ...measurement.totals }));
    linkLegs(origin, legs).forEach((link, index) => linksByActivity.set(group[index], link));
  }
  return activities.map(activity => {
    const multisport = linksByActivity.get(activity);
    return multisport
      ? { ...activity, measurement: { ...activity.measurement, multisport } }
      : activity;
  });
}

/** One source with the activity's id, origin keys, track and values. */
export function convertActivity(activity, equipmentItems) {
  const { id, source, sourceIds, sport, subSport, lookedUpPlace } = activity;
  const measurement = convertMeasurement(activity);
  const originKeys = sourceIds.filter(key => !key.startsWith(MERGED_ID_PREFIX));
  const identity = toIdentity(originKeys, { ...measurement, source });
  const liveness = toRecord(id, buildLivenessValues(activity, sourceIds.length), activity);
  if (activity.isPurged)
    return mergeRecord(liveness, toRecord(id, { identity }, activity.measurement));

  const emptyRecord = createRecord(id);
  const isSportSet = sport !== measurement.sport || subSport !== null;
  const equipmentValues = buildEquipmentValues(emptyRecord, activity.equipmentIds, equipmentItems);
  // Release 1 did not record who made a link. One that a default explains counts as a rule's.
  const isDefault = itemId =>
    equipmentItems
      .find(item => item.id === itemId)
      ?.defaultFor?.includes(getActivityKind(activity));
  const userValues = omitEmpty({
    ...buildDescriptionValues(emptyRecord, {
      ...activity,
      title: activity.editedTitle,
      place: activity.editedPlace,
    }),
    ...pickBy(equipmentValues, itemId => !isDefault(itemId)),
    ...convertCorrections(activity, measurement),
    sport: isSportSet ? { sport, subSport, customSportName: null } : null,
    isIndoor: activity.isIndoor || null,
  });
  for (const key of sourceIds.filter(sourceId => !originKeys.includes(sourceId)))
    userValues[LINK_PREFIX + key.slice(MERGED_ID_PREFIX.length)] = 'same';
  const positionKey = lookedUpPlace && getPositionKey(activity);
  return [
    liveness,
    toRecord(id, { measurement, identity }, activity.measurement),
    toRecord(id, userValues, activity, resolveEditTimeMs(activity)),
    toRecord(id, pickBy(equipmentValues, isDefault), activity),
    toRecord(id, positionKey ? { [`place:${positionKey}`]: lookedUpPlace } : {}, activity),
  ].reduce(mergeRecord);
}
