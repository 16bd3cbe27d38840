// The mapping between an activity record and its rows.
import { describeActivity } from '@lapwing/shared/activity/activityRecord.js';
import { getFixTimeMs } from '@lapwing/shared/activity/duplicates.js';
import { buildListColumns } from './list/listColumns.js';

export const LINK_TABLES = [
  { tableName: 'activity_sources', columnName: 'sourceId', field: 'sourceIds' },
  { tableName: 'activity_tags', columnName: 'tag', field: 'tags' },
  { tableName: 'activity_equipment', columnName: 'equipmentId', field: 'equipmentIds' },
];

/** The unit separator, which joins the values of a link table in one column. */
export const LINK_SEPARATOR_CODE = 31;

const splitLinks = text => text?.split(String.fromCharCode(LINK_SEPARATOR_CODE)).sort() ?? [];

// These mappings are literals because an object that gains this many properties one by one becomes
// a hash table, which is several times slower to build and to copy.

export function toActivityRow(record) {
  const activity = describeActivity(record);
  return {
    id: record.id,
    updatedAtMs: record.updatedAtMs,
    updatedBy: record.updatedBy,
    deleted: Number(record.deleted),
    isPurged: Number(record.isPurged),
    source: record.source,
    sport: record.sport,
    subSport: record.subSport,
    isIndoor: Number(record.isIndoor),
    trainingLoad: record.trainingLoad,
    routeOutline: record.measurement.route?.outline,
    startTimeMs: activity.startTimeMs,
    utcOffsetS: activity.utcOffsetS,
    localDate: activity.localDate,
    elapsedS: activity.elapsedS,
    durationS: activity.durationS,
    movingTimeS: activity.movingTimeS,
    distanceM: activity.distanceM,
    ascentM: activity.ascentM,
    avgSpeedMps: activity.avgSpeedMps,
    avgHr: activity.avgHr,
    avgPowerW: activity.avgPowerW,
    weatherTempC: activity.weatherTempC,
    title: activity.title,
    place: activity.place,
    ...buildListColumns(activity),
  };
}

/** The columns of `activity_details` that a record and a row hold under the same name. */
const pickDetailFields = source => ({
  lookedUpPlace: source.lookedUpPlace,
  editedTitle: source.editedTitle,
  editedPlace: source.editedPlace,
  editedStartTimeMs: source.editedStartTimeMs,
  editedUtcOffsetS: source.editedUtcOffsetS,
  editedDistanceM: source.editedDistanceM,
  editedDurationS: source.editedDurationS,
  rpe: source.rpe,
  notes: source.notes,
});

export const toDetailRowWithoutMeasurement = record => ({
  activityId: record.id,
  ...pickDetailFields(record),
});

export function toDetailRow(record) {
  const { measurement } = record;
  const { firstFix, bounds } = measurement.route ?? {};
  return {
    activityId: record.id,
    measuredStartTimeMs: measurement.startTimeMs,
    firstFixTimeMs: getFixTimeMs(measurement, 'firstFix'),
    trackId: measurement.trackId,
    measurement: JSON.stringify(measurement),
    lat: firstFix?.lat,
    lon: firstFix?.lon,
    minLat: bounds?.minLat,
    maxLat: bounds?.maxLat,
    minLon: bounds?.minLon,
    maxLon: bounds?.maxLon,
    ...pickDetailFields(record),
  };
}

/** The columns that toActivityRecord needs, beside the fields of LINK_TABLES. */
export const RECORD_COLUMNS_SQL = `id, updatedAtMs, updatedBy, deleted, isPurged, source, sport,
  subSport, isIndoor, trainingLoad, measurement, ${Object.keys(pickDetailFields({}))}`;

export const toActivityRecord = row => ({
  id: row.id,
  updatedAtMs: row.updatedAtMs,
  updatedBy: row.updatedBy,
  deleted: Boolean(row.deleted),
  isPurged: Boolean(row.isPurged),
  source: row.source,
  sport: row.sport,
  subSport: row.subSport,
  isIndoor: Boolean(row.isIndoor),
  trainingLoad: row.trainingLoad,
  measurement: JSON.parse(row.measurement),
  sourceIds: splitLinks(row.sourceIds),
  tags: splitLinks(row.tags),
  equipmentIds: splitLinks(row.equipmentIds),
  ...pickDetailFields(row),
});
