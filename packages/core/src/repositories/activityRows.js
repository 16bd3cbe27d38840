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

const RECORD_COLUMNS = [
  'id',
  'source',
  'sport',
  'subSport',
  'trainingLoad',
  'updatedAtMs',
  'updatedBy',
];
const FLAG_COLUMNS = ['isIndoor', 'deleted', 'isPurged'];
const SUMMARY_COLUMNS = [
  'startTimeMs',
  'utcOffsetS',
  'localDate',
  'elapsedS',
  'durationS',
  'movingTimeS',
  'distanceM',
  'ascentM',
  'avgSpeedMps',
  'avgHr',
  'avgPowerW',
  'weatherTempC',
  'title',
  'place',
];
const DETAIL_COLUMNS = [
  'lookedUpPlace',
  'editedTitle',
  'editedPlace',
  'editedStartTimeMs',
  'editedUtcOffsetS',
  'editedDistanceM',
  'editedDurationS',
  'rpe',
  'notes',
];

/** The columns that toActivityRecord needs, beside the fields of LINK_TABLES. */
export const STORED_COLUMNS = [
  ...RECORD_COLUMNS,
  ...FLAG_COLUMNS,
  ...DETAIL_COLUMNS,
  'measurement',
];

function copyFields(target, source, fields, convertValue = value => value) {
  for (const field of fields) target[field] = convertValue(source[field]);
  return target;
}

export function toActivityRow(record) {
  const row = copyFields({}, record, RECORD_COLUMNS);
  row.routeOutline = record.measurement.route?.outline;
  copyFields(row, record, FLAG_COLUMNS, Number);
  const activity = describeActivity(record);
  return Object.assign(copyFields(row, activity, SUMMARY_COLUMNS), buildListColumns(activity));
}

export function toDetailRow(record) {
  const { measurement } = record;
  const { route } = measurement;
  const row = {
    activityId: record.id,
    measuredStartTimeMs: measurement.startTimeMs,
    firstFixTimeMs: getFixTimeMs(measurement, 'firstFix'),
    trackId: measurement.trackId,
    measurement: JSON.stringify(measurement),
  };
  copyFields(row, route?.firstFix ?? {}, ['lat', 'lon']);
  copyFields(row, route?.bounds ?? {}, ['minLat', 'maxLat', 'minLon', 'maxLon']);
  return copyFields(row, record, DETAIL_COLUMNS);
}

export function toActivityRecord(row) {
  const record = { measurement: JSON.parse(row.measurement) };
  copyFields(record, row, RECORD_COLUMNS);
  copyFields(record, row, FLAG_COLUMNS, Boolean);
  for (const { field } of LINK_TABLES) {
    record[field] = row[field]?.split(String.fromCharCode(LINK_SEPARATOR_CODE)).sort() ?? [];
  }
  return copyFields(record, row, DETAIL_COLUMNS);
}
