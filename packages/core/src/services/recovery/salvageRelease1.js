// Damage can stop the conversion of a library of release 1, before migration 3 or after it.
import { ZONE_METRICS } from '@lapwing/shared/constants/training.js';
import { toSkippedItem } from '@lapwing/shared/records/skippedItems.js';
import { maxBy, uniq } from 'es-toolkit/array';
import { mapValues, omit } from 'es-toolkit/object';
import { attempt } from 'es-toolkit/util';
import { validate as isUuid } from 'uuid';
import { INITIAL_SCHEMA } from '../../db/migrations/001-initial/index.js';
import { REPLACED_TABLE_NAMES } from '../../db/migrations/003-sources/records.js';
import { decodeRelease1Row, LIST_SEPARATOR } from '../../repositories/release1Tables.js';
import { isolateFailures } from '../../runtime/isolateFailures.js';
import { convertRelease1Records } from '../records/upgradeLibrary.js';
import { defineShape, defineTableShape, parseColumns } from './scanRows.js';

const ORIGIN_KEY_PATTERN =
  /^(api|demo|file|fitbit|garmin|health|merged|polar|recording|strava|watched|withings):/;

// For the tables whose columns have the same types as those of another.
const ROW_TESTS_BY_TABLE = {
  zone_sets: ({ metric }) => ZONE_METRICS.includes(metric),
  saved_views: ({ listFilter }) => !ZONE_METRICS.includes(listFilter),
  equipment_mounts: ({ bikeId }) => bikeId === null || isUuid(bikeId),
  equipment_service_log: ({ name }) => !isUuid(name),
  activity_sources: ({ sourceId }) => ORIGIN_KEY_PATTERN.test(sourceId),
  activity_equipment: ({ equipmentId }) => isUuid(equipmentId),
  activity_tags: ({ tag }) => !isUuid(tag) && !ORIGIN_KEY_PATTERN.test(tag),
};

const defineTreeShape = name =>
  defineTableShape(INITIAL_SCHEMA, name, {
    treeNames: [name, `release1_${name}`],
    isOwnRow: ROW_TESTS_BY_TABLE[name],
  });

const TABLE_SHAPES = REPLACED_TABLE_NAMES.map(tableName => [tableName, defineTreeShape(tableName)]);

const LINK_SHAPES = mapValues(
  { sourceIds: 'activity_sources', tags: 'activity_tags', equipmentIds: 'activity_equipment' },
  defineTreeShape,
);

export const RELEASE1_ACTIVITY_SHAPE = defineTableShape(INITIAL_SCHEMA, 'activities');
const DETAIL_SHAPE = defineTableShape(INITIAL_SCHEMA, 'activity_details');
const LAP_SHAPE = defineTableShape(INITIAL_SCHEMA, 'laps');

// Migration 3 joins an activity's rows into one of `release1_activities`.
const JOINED_SHAPE = defineShape(
  [
    ...RELEASE1_ACTIVITY_SHAPE.columns.slice(0, 10).filter(({ name }) => name !== 'changeSeq'),
    ...DETAIL_SHAPE.columns,
    ...parseColumns('sourceIds TEXT, tags TEXT, equipmentIds TEXT'),
  ],
  { treeNames: ['release1_activities'] },
);

export const RELEASE1_SHAPES = [
  ...TABLE_SHAPES.map(([, shape]) => shape),
  ...Object.values(LINK_SHAPES),
  RELEASE1_ACTIVITY_SHAPE,
  DETAIL_SHAPE,
  LAP_SHAPE,
  JOINED_SHAPE,
];

const selectLatest = rows => maxBy(rows, row => row.changeSeq ?? 0);

async function joinActivityRows(readRows, id) {
  const activity = selectLatest(await readRows(RELEASE1_ACTIVITY_SHAPE, id));
  const [details] = await readRows(DETAIL_SHAPE, id);
  if (!activity || !details) return undefined;
  const row = { ...activity, ...details };
  for (const [name, shape] of Object.entries(LINK_SHAPES)) {
    const values = (await readRows(shape, id)).map(link => Object.values(link)[1]);
    row[name] = uniq(values).join(LIST_SEPARATOR) || null;
  }
  return Object.fromEntries(JOINED_SHAPE.columns.map(({ name }) => [name, row[name]]));
}

/**
 * `[{table, records}]` for the unconverted rows that `scan`, from scanRows, has found. Once `isMigrated`,
 * the tables that migration 3 drops are only remains in free pages. `equipmentItems` are the converted items.
 */
export async function salvageRelease1Records(scan, { isMigrated, equipmentItems }) {
  const readRows = (shape, id) => scan.readRows(shape, id, { isTableExpected: !isMigrated });
  const results = [];
  const items = [...equipmentItems];
  async function convertRows(
    tableName,
    shape,
    readRow = id => readRows(shape, id).then(selectLatest),
  ) {
    const records = [];
    for (const id of scan.listKeys(shape)) {
      const row = await readRow(id);
      const [, record] = attempt(() => row && decodeRelease1Row({}, row));
      if (record) records.push(record);
    }
    if (tableName === 'equipment') items.push(...records);
    await isolateFailures(records, batch =>
      results.push(convertRelease1Records(tableName, batch, items)),
    );
  }
  for (const [tableName, shape] of TABLE_SHAPES) await convertRows(tableName, shape);
  const resultCount = results.length;
  await convertRows('activities', JOINED_SHAPE);
  if (!isMigrated && results.length === resultCount)
    await convertRows('activities', RELEASE1_ACTIVITY_SHAPE, id => joinActivityRows(readRows, id));
  return results;
}

/** The items for the activities that have their details, but are not among `listedIds`. */
export async function readRelease1Labels(scan, listedIds) {
  const items = [];
  for (const id of scan.listKeys(DETAIL_SHAPE).filter(key => !listedIds.has(key))) {
    const [row] = await scan.readRows(DETAIL_SHAPE, id);
    const [, measurement] = attempt(() => JSON.parse(row.measurement));
    const fields = {
      title: [row?.editedTitle],
      measurement: [{ ...measurement, summary: measurement }],
    };
    items.push(toSkippedItem('sources', { id, fields }));
  }
  return items;
}

/** A track's laps as rows of `track_laps`. */
export const readRelease1Laps = async (scan, trackId) =>
  (await scan.readRows(LAP_SHAPE, trackId)).map(row => ({
    lapIndex: row.lapIndex,
    lap: JSON.stringify(omit(row, ['trackId', 'lapIndex'])),
  }));
