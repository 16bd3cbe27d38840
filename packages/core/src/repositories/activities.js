// A stored activity is the result of deriveActivity with its `trainingLoad`, and with `isStale` while
// its measurement awaits the recalculation job. An entry is `{activity, previous}`.
import { describeActivity } from '@lapwing/shared/activity/describeActivity.js';
import { appendToGroup, groupBy, listIds } from '@lapwing/shared/collections.js';
import { parseActivityId } from '@lapwing/shared/sources/deriveActivity.js';
import { uniqBy } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import {
  buildDeleteStatements,
  buildInsertStatements,
  buildStatementsForIds,
  buildUpdateStatements,
  queryRowsForIds,
} from '../db/statements.js';
import { parseStoredJson } from '../db/storedValues.js';
import { buildListColumns, buildTagsKey, encodeTagKeys } from './list/listColumns.js';
import { ROW_COLUMNS_SQL, toListRow } from './list/pages.js';

const LINK_TABLES = [
  { tableName: 'activity_tags', columnName: 'tag', field: 'tags' },
  { tableName: 'activity_equipment', columnName: 'equipmentId', field: 'equipmentIds' },
  { tableName: 'activity_chosen_slots', columnName: 'slot', field: 'chosenSlots' },
];
const DISMISSAL_TABLE = {
  tableName: 'activity_dismissals',
  columnName: 'dismissal',
  field: 'dismissals',
};

// No tag or id contains a control character.
export const LINK_COLUMNS_SQL = `activities.id, updatedAtMs, ${LINK_TABLES.map(
  ({ tableName, columnName, field }) => `(SELECT group_concat(${columnName}, char(10))
    FROM ${tableName} link WHERE link.activityId = activities.id) AS ${field}`,
)}`;

export const toLinks = ({ id, updatedAtMs, tags, equipmentIds, chosenSlots }) => ({
  id,
  updatedAtMs,
  tags: tags?.split('\n').sort() ?? [],
  equipmentIds: equipmentIds?.split('\n').sort() ?? [],
  chosenSlots: chosenSlots?.split('\n').sort() ?? [],
});

const toActivity = (database, row) =>
  Object.assign(parseStoredJson(database, row.fields), toLinks(row), {
    measurement: parseStoredJson(database, row.measurement),
  });

/** `{id, deleted, title, localDate}` of the activity with exactly this id, or undefined. */
export async function readActivityLabel(database, id) {
  const sql = 'SELECT id, deleted, title, localDate FROM activities WHERE id = ?';
  return (await database.queryRows(sql, [id]))[0];
}

/** What deriveLinks last gave for `activityIds`. */
export async function readActivityLinks(database, activityIds) {
  const buildSql = placeholders =>
    `SELECT ${LINK_COLUMNS_SQL} FROM activities WHERE id IN (${placeholders})`;
  return (await queryRowsForIds(database, activityIds, buildSql)).map(toLinks);
}

export async function readGroupActivities(database, groupIds) {
  const buildSql = placeholders => `SELECT ${LINK_COLUMNS_SQL}, fields, measurement
    FROM activity_details CROSS JOIN activities ON id = activityId WHERE groupId IN (${placeholders})`;
  return (await queryRowsForIds(database, groupIds, buildSql)).map(row =>
    toActivity(database, row),
  );
}

/** Rows of the live activities that `activityIds` open. `requestedId` is the id that opened each. */
async function queryLiveActivities(database, activityIds, columnsSql) {
  const buildSql =
    placeholders => `SELECT sources.id || ?1 AS requestedId, ${columnsSql} FROM sources
    CROSS JOIN activities ON activities.id = sources.groupId || ?1
    CROSS JOIN activity_details ON activityId = activities.id
    WHERE +deleted = 0 AND sources.id IN (${placeholders})`;
  const idsBySuffix = groupBy(activityIds.map(parseActivityId), ({ partSuffix }) => partSuffix);
  const results = [...idsBySuffix].map(([partSuffix, ids]) =>
    queryRowsForIds(
      database,
      ids.map(({ sourceId }) => sourceId),
      // The suffix is empty, or `@` and digits.
      placeholders => buildSql(placeholders).replaceAll('?1', `'${partSuffix}'`),
    ),
  );
  return (await Promise.all(results)).flat();
}

/** A Map from each of `activityIds` that opens a live activity to that activity's own id. */
export async function resolveActivityIds(database, activityIds) {
  const rows = await queryLiveActivities(database, activityIds, 'activities.id');
  return new Map(rows.map(({ requestedId, id }) => [requestedId, id]));
}

export const countLiveActivities = async (database, activityIds) =>
  new Set((await resolveActivityIds(database, activityIds)).values()).size;

/** The live activities that `activityIds` open, in no particular order and without deleted items. */
export async function readActivities(database, activityIds) {
  const columnsSql = `${LINK_COLUMNS_SQL}, fields, measurement, (
    SELECT group_concat(equipmentId) FROM activity_equipment link
    WHERE link.activityId = activities.id AND +equipmentId NOT IN (SELECT id FROM equipment)
  ) AS deletedItemIds`;
  const activities = (await queryLiveActivities(database, activityIds, columnsSql)).map(row => {
    const activity = toActivity(database, row);
    const deletedIds = row.deletedItemIds?.split(',') ?? [];
    activity.equipmentIds = activity.equipmentIds.filter(id => !deletedIds.includes(id));
    return activity;
  });
  return uniqBy(activities, ({ id }) => id);
}

/** List rows with `deletedAtMs`, the latest deletion first. */
export async function readDeletedRows(database, limit) {
  const sql = `SELECT ${ROW_COLUMNS_SQL}, (
      SELECT MAX(deletedAtMs) FROM activity_details CROSS JOIN sources USING (groupId)
      CROSS JOIN records ON tableName = 'sources' AND records.id = sources.id
      WHERE activityId = activities.id
    ) AS deletedAtMs
    FROM activities INDEXED BY activities_deleted WHERE deleted = 1
    ORDER BY deletedAtMs DESC, startTimeMs DESC LIMIT CAST(? AS INTEGER)`;
  return (await database.queryRows(sql, [limit])).map(toListRow);
}

export async function readDeletedIds(database) {
  const rows = await database.queryRows('SELECT id FROM activities WHERE deleted = 1', []);
  return listIds(rows);
}

// These mappings are literals because an object that gains this many properties one by one becomes
// a hash table, which is several times slower to build and to copy.
function toActivityRow(storedActivity) {
  const activity = describeActivity(storedActivity);
  return {
    id: activity.id,
    deleted: Number(activity.deleted),
    source: activity.source,
    sport: activity.sport,
    subSport: activity.subSport,
    customSportName: activity.customSportName,
    isSportGuessed: Number(activity.isSportGuessed),
    isIndoor: Number(activity.isIndoor),
    trainingLoad: activity.trainingLoad,
    routeOutline: storedActivity.measurement.route?.outline,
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
    avgCadence: activity.avgCadence,
    weatherTempC: activity.weatherTempC,
    rpe: activity.rpe,
    deviceName: activity.deviceName,
    isRace: Number(activity.race !== null),
    multisportKey: activity.multisport?.key,
    updatedAtMs: storedActivity.updatedAtMs,
    title: activity.title,
    place: activity.place,
    ...buildListColumns(activity),
  };
}

const toFieldsRow = activity => ({
  activityId: activity.id,
  hardware: JSON.stringify({ deviceNames: activity.deviceNames, sensors: activity.sensors }),
  fields: JSON.stringify({
    ...activity,
    measurement: undefined,
    updatedAtMs: undefined,
    tags: undefined,
    equipmentIds: undefined,
    chosenSlots: undefined,
  }),
});

function toDetailRow(activity) {
  const firstFix = activity.measurement.route?.firstFix;
  return {
    ...toFieldsRow(activity),
    groupId: activity.groupId,
    measurement: JSON.stringify(activity.measurement),
    lat: firstFix?.lat,
    lon: firstFix?.lon,
  };
}

/** Updates only the columns that some entry changes, which leaves the other indexes alone. */
function buildPatchStatements(tableName, entries, toRow) {
  const rows = entries.map(({ activity }) => toRow(activity));
  const previousRows = entries.map(({ previous }) => toRow(previous));
  const columnNames = Object.keys(rows[0] ?? {}).filter(
    (name, columnIndex) =>
      columnIndex === 0 || rows.some((row, index) => row[name] !== previousRows[index][name]),
  );
  const patchRows = rows.map(row => pick(row, columnNames));
  return buildUpdateStatements(tableName, patchRows);
}

function buildLinkStatements({ tableName, columnName, field }, entries) {
  const addedRows = [];
  const unlinkedIdsByValue = new Map();
  for (const { activity, previous } of entries) {
    const [values, previousValues] = [activity[field], previous?.[field] ?? []];
    for (const value of values)
      if (!previousValues.includes(value))
        addedRows.push({ activityId: activity.id, [columnName]: value });
    for (const value of previousValues)
      if (!values.includes(value)) appendToGroup(unlinkedIdsByValue, value, activity.id);
  }
  const buildSql = placeholders =>
    `DELETE FROM ${tableName} WHERE ${columnName} = ? AND activityId IN (${placeholders})`;
  return [
    ...[...unlinkedIdsByValue].flatMap(([value, ids]) =>
      buildStatementsForIds(ids, buildSql, [value]),
    ),
    ...buildInsertStatements(tableName, addedRows),
  ];
}

/** For entries whose `activity` and `previous` are only the results of deriveLinks. */
export function buildLinkWriteStatements(entries) {
  const buildSql = placeholders => `UPDATE activities SET updatedAtMs = ?, tagKeys = ?, tagsKey = ?,
    searchText = substr(searchText, 1, instr(searchText, char(10))) || ? WHERE id IN (${placeholders})`;
  const groups = groupBy(
    entries.map(({ activity }) => activity),
    ({ updatedAtMs, tags }) => `${updatedAtMs} ${tags.join('\n')}`,
  );
  return [
    ...[...groups.values()].flatMap(group => {
      const [{ updatedAtMs, tags }] = group;
      const values = [
        updatedAtMs,
        encodeTagKeys(tags),
        buildTagsKey(tags),
        buildTagsKey(tags) ?? '',
      ];
      return buildStatementsForIds(listIds(group), buildSql, values);
    }),
    ...LINK_TABLES.flatMap(linkTable => buildLinkStatements(linkTable, entries)),
  ];
}

export function buildActivityWriteStatements(entries) {
  const listActivities = isMatch => entries.filter(isMatch).map(({ activity }) => activity);
  const keepsMeasurement = ({ activity, previous }) =>
    activity.measurement === previous?.measurement;
  const detailRows = listActivities(entry => !keepsMeasurement(entry)).map(toDetailRow);
  const updatedEntries = entries.filter(({ previous }) => previous);
  return [
    ...buildInsertStatements(
      'activities',
      listActivities(entry => !entry.previous).map(toActivityRow),
    ),
    ...buildPatchStatements('activities', updatedEntries, toActivityRow),
    ...buildInsertStatements('activity_details', detailRows, { onConflict: 'REPLACE' }),
    ...buildUpdateStatements('activity_details', listActivities(keepsMeasurement).map(toFieldsRow)),
    ...[...LINK_TABLES, DISMISSAL_TABLE].flatMap(linkTable =>
      buildLinkStatements(linkTable, entries),
    ),
  ];
}

export const buildActivityDeleteStatements = activityIds => [
  ...[
    ...[...LINK_TABLES, DISMISSAL_TABLE].map(({ tableName }) => tableName),
    'activity_details',
    'place_answers',
  ].flatMap(tableName => buildDeleteStatements(tableName, 'activityId', activityIds)),
  ...buildDeleteStatements('activities', 'id', activityIds),
];
