import { groupBy, listIds } from '@lapwing/shared/collections.js';
import { createRecord, getValue, mergeRecord } from '@lapwing/shared/records/fields.js';
import { hasLiveImport } from '@lapwing/shared/records/liveness.js';
import {
  describeSkippedActivity,
  describeSkippedRecord,
  getItemKey,
  toSkippedItem,
} from '@lapwing/shared/records/skippedItems.js';
import { parseActivityId } from '@lapwing/shared/sources/deriveActivity.js';
import { openSqlitePages } from '@lapwing/shared/storage/sqlitePages.js';
import { entitlementSchema } from '@lapwing/shared/subscription/entitlement.js';
import { countChunks } from '@lapwing/shared/sync/encodedTracks.js';
import { CHUNK_POINT_COUNT, isValidChunk } from '@lapwing/shared/track/trackCodec.js';
import { compact, maxBy, uniq } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { isPlainObject } from 'es-toolkit/predicate';
import { attempt } from 'es-toolkit/util';
import { validate as isUuid } from 'uuid';
import { INITIAL_SCHEMA } from '../../db/migrations/001-initial/index.js';
import { SOURCES_SCHEMA } from '../../db/migrations/003-sources/index.js';
import { equipmentTable } from '../../repositories/equipment/tables.js';
import { RECORD_TABLES } from '../../repositories/recordTables.js';
import { sourceTable } from '../../repositories/sources.js';
import { isolateFailures } from '../../runtime/isolateFailures.js';
import { openFile } from '../import/openFile.js';
import { MAX_BATCH_RECORD_COUNT } from '../records/createRecordExchange.js';
import {
  readRelease1Labels,
  readRelease1Laps,
  RELEASE1_ACTIVITY_SHAPE,
  RELEASE1_SHAPES,
  salvageRelease1Records,
} from './salvageRelease1.js';
import { defineTableShape, scanRows } from './scanRows.js';

const RECORD_SHAPE = defineTableShape(SOURCES_SCHEMA, 'records', { keyLength: 2 });
const ACTIVITY_SHAPE = defineTableShape(SOURCES_SCHEMA, 'activities', { isOpenEnded: true });
const CHUNK_SHAPE = defineTableShape(INITIAL_SCHEMA, 'track_chunks', { isOpenEnded: true });
// `local_values` has this shape too.
const MEASUREMENT_SHAPE = defineTableShape(SOURCES_SCHEMA, 'record_measurements');
// So has `recording_entries` this one. No key is in both tables.
const LAP_SHAPE = defineTableShape(SOURCES_SCHEMA, 'track_laps');
const SHAPES = [RECORD_SHAPE, ACTIVITY_SHAPE, CHUNK_SHAPE, MEASUREMENT_SHAPE, LAP_SHAPE];

/** Null unless `text` is JSON. */
const parseJson = text => attempt(() => JSON.parse(text))[1];

const readJsonValues = async (scan, key) =>
  compact((await scan.readRows(MEASUREMENT_SHAPE, key)).map(row => parseJson(row.measurement)));

/** The values of `rows` of LAP_SHAPE, from index 0 up to the first that is missing. */
function toSequence(rows) {
  const rowsByIndex = groupBy(rows, row => row.lapIndex);
  const values = [];
  for (;;) {
    const value = rowsByIndex
      .get(values.length)
      ?.map(row => parseJson(row.lap))
      .find(isPlainObject);
    if (!value) return values;
    values.push(value);
  }
}

/** The latest readable version, or undefined. */
async function readStoredRecord(scan, table, id) {
  const rows = (await scan.readRows(RECORD_SHAPE, `${table.tableName} ${id}`))
    .map(row => ({ ...row, fields: parseJson(row.fields) }))
    .filter(({ fields }) => isPlainObject(fields) && Object.values(fields).every(Array.isArray));
  const latest = maxBy(rows, row => row.changeSeq);
  if (!latest) return undefined;
  const measurements =
    table === sourceTable && !latest.isPurged ? await readJsonValues(scan, id) : [];
  return measurements
    .map(measurement => ({ id, fields: { measurement } }))
    .reduce(mergeRecord, { id, fields: latest.fields });
}

/** Undefined unless every chunk and lap is intact. */
async function readTrack(scan, { trackId, pointCount, lapCount, sampleCounts }) {
  const rows = await scan.readRows(CHUNK_SHAPE, trackId);
  const lapRows = [
    ...(await scan.readRows(LAP_SHAPE, trackId)),
    ...(await readRelease1Laps(scan, trackId)),
  ];
  const laps = toSequence(lapRows);
  const seriesNames = sampleCounts.map(([name]) => name);
  const chunks = range(countChunks(pointCount)).map(index => {
    const count = Math.min(CHUNK_POINT_COUNT, pointCount - index * CHUNK_POINT_COUNT);
    return rows.find(
      row =>
        row.chunkIndex === index && !row.isOverview && isValidChunk(row.data, count, seriesNames),
    )?.data;
  });
  return chunks.every(Boolean) && laps.length === lapCount
    ? { id: trackId, laps, chunks }
    : undefined;
}

/** The entries of a recording that was in progress. `startTimesMs` are those of the saved sources. */
async function readRecordingEntries(scan, startTimesMs, task) {
  // A recording's id is a UUID, unlike that of a track.
  for (const key of scan.listKeys(LAP_SHAPE).filter(isUuid)) {
    await task.yieldIfDue();
    if (scan.isDeleted(LAP_SHAPE, key)) continue;
    const entries = toSequence(await scan.readRows(LAP_SHAPE, key));
    if (entries[0]?.type === 'start' && !startTimesMs.has(entries[0].timeMs)) return entries;
  }
  return [];
}

/** The item that names each live source if its record is lost, from its list row or its measurement. */
async function readLabels(scan, isMigrated, task) {
  const activityShape = isMigrated ? ACTIVITY_SHAPE : RELEASE1_ACTIVITY_SHAPE;
  const labelsById = new Map();
  const listedIds = new Set();
  let activityCount = 0;
  for (const activityId of scan.listKeys(activityShape)) {
    await task.yieldIfDue();
    const rows = await scan.readRows(activityShape, activityId);
    if (rows.length === 0) continue;
    const { sourceId: id } = parseActivityId(activityId);
    listedIds.add(id);
    if (rows.some(row => row.deleted)) continue;
    labelsById.set(id, describeSkippedActivity({ ...rows[0], id }));
    activityCount += 1;
  }
  for (const id of scan.listKeys(MEASUREMENT_SHAPE).filter(key => !listedIds.has(key))) {
    const [measurement] = await readJsonValues(scan, id);
    if (measurement?.[0]?.sampleCounts)
      labelsById.set(id, toSkippedItem(sourceTable.tableName, { id, fields: { measurement } }));
  }
  if (!isMigrated)
    for (const item of await readRelease1Labels(scan, listedIds)) labelsById.set(item.id, item);
  return { labelsById, activityCount };
}

/**
 * Opens whatever is readable in the database at `path`, with its optional log at `logPath`, without
 * changing either. The result has the read methods of a record exchange. `task` is from runCancellableTask.
 */
export async function openSalvage(fileSystem, { path, logPath }, task) {
  const pages = await openSqlitePages(
    await openFile(fileSystem, path),
    logPath && (await openFile(fileSystem, logPath)),
  );
  const scan = await scanRows(pages, [...SHAPES, ...RELEASE1_SHAPES], fraction => {
    task.reportProgress({ phase: 'scanning', completedCount: fraction, totalCount: 1 });
    return task.yieldIfDue();
  });

  const recordKeys = scan.listKeys(RECORD_SHAPE);
  const listStoredIds = ({ tableName }) =>
    recordKeys.flatMap(key =>
      key.startsWith(`${tableName} `) ? key.slice(tableName.length + 1) : [],
    );
  const equipmentItems = [];
  for (const id of listStoredIds(equipmentTable))
    equipmentItems.push(
      equipmentTable.toValues(
        (await readStoredRecord(scan, equipmentTable, id)) ?? createRecord(id),
      ),
    );
  const isMigrated = RECORD_TABLES.some(table => listStoredIds(table).length > 0);
  const convertedEntries = (
    await salvageRelease1Records(scan, { isMigrated, equipmentItems: compact(equipmentItems) })
  ).flatMap(({ table: { tableName }, records }) =>
    records.map(record => ({ tableName, id: record.id, record })),
  );
  const convertedByKey = groupBy(convertedEntries, getItemKey);

  const { labelsById, activityCount } = await readLabels(scan, isMigrated, task);

  const entries = RECORD_TABLES.flatMap(table =>
    uniq([
      ...listStoredIds(table),
      ...listIds(convertedEntries.filter(({ tableName }) => tableName === table.tableName)),
      ...(table === sourceTable ? labelsById.keys() : []),
    ]).map(id => ({ table, id })),
  );
  const measurementsByTrackId = new Map();
  const startTimesMs = new Set();

  async function readChanges({ index = 0 }) {
    const batch = { recordsByTable: {}, skippedItems: [] };
    const batchEntries = entries.slice(index, index + MAX_BATCH_RECORD_COUNT);
    measurementsByTrackId.clear();
    for (const { table, id } of batchEntries) {
      await task.yieldIfDue();
      const record = (
        convertedByKey.get(getItemKey({ tableName: table.tableName, id })) ?? []
      ).reduce(
        (merged, entry) => mergeRecord(merged ?? entry.record, entry.record),
        await readStoredRecord(scan, table, id),
      );
      const measurement = record && getValue(record, 'measurement');
      if (record) startTimesMs.add(getValue(record, 'identity')?.startTimeMs);
      if (measurement) measurementsByTrackId.set(measurement.trackId, measurement);
      if (record && (measurement || table !== sourceTable || !hasLiveImport(record)))
        (batch.recordsByTable[table.tableName] ??= []).push(record);
      else if (labelsById.has(id)) batch.skippedItems.push(labelsById.get(id));
      else batch.skippedItems.push(...describeSkippedRecord(table.tableName, record ?? { id }));
    }
    return { ...batch, cursor: { index: index + batchEntries.length } };
  }

  return {
    activityCount,
    proExpiresAt:
      entitlementSchema.safeParse((await readJsonValues(scan, 'entitlement'))[0]).data?.expiresAt ??
      null,
    readChanges,
    countChanges: async () => entries.length,

    /** For the sources of the latest batch. */
    async readTracks(trackIds) {
      const tracks = [];
      await isolateFailures(uniq(trackIds), async ids => {
        const batch = [];
        for (const id of ids) batch.push(await readTrack(scan, measurementsByTrackId.get(id)));
        tracks.push(...batch);
      });
      return compact(tracks);
    },

    /** After the last batch. */
    readRecordingEntries: () => readRecordingEntries(scan, startTimesMs, task),
  };
}
