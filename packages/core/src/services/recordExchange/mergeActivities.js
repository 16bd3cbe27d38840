import { indexById } from '@lapwing/shared/collections.js';
import {
  findConcurrentVersion,
  mergeActivityVersions,
  toPortableActivity,
} from '@lapwing/shared/sync/activityVersions.js';
import { createAutomaticVersion, selectLatest } from '@lapwing/shared/sync/versions.js';
import { isEqual } from 'es-toolkit/predicate';
import { equipmentTable } from '../../repositories/equipment/tables.js';
import { createRecordMerger } from '../activities/createRecordMerger.js';
import { resolveDuplicates } from './resolveDuplicates.js';

// Deleting equipment removes its links without a new edit time, so restoring it restores them too.
function isLostSinceBackup(stored, incoming) {
  const hasLostLinks =
    stored.updatedAtMs === incoming.updatedAtMs &&
    incoming.equipmentIds.some(id => !stored.equipmentIds.includes(id));
  return !incoming.deleted && (stored.deleted || hasLostLinks);
}

function mergeWithStored({ createVersion }, stored, incoming, { isRestore }) {
  if (!stored) return { ...incoming };
  if (isRestore && incoming.deleted) return stored;
  const isRestored = isRestore && isLostSinceBackup(stored, incoming);
  const version = isRestored ? createVersion(selectLatest(stored, incoming)) : {};
  return mergeActivityVersions(stored, { ...incoming, ...version });
}

const getTrackId = record => record?.measurement.trackId ?? null;

/** The write entry for `incoming`, or null if that needs a track that is not in `tracksById`. */
async function buildEntry(context, previousRecord, incoming, options) {
  const getTrack = version => options.tracksById.get(getTrackId(version));
  const record = mergeWithStored(context, previousRecord, incoming, options);
  const concurrent = previousRecord && findConcurrentVersion(record, [previousRecord, incoming]);
  const lacksTrack = version =>
    ![null, getTrackId(previousRecord)].includes(getTrackId(version)) && !getTrack(version);
  if ([record, concurrent].some(lacksTrack)) return null;
  if (!concurrent) return { record, previousRecord, track: getTrack(record) };

  const merger = createRecordMerger(context, {
    readTrack: version => getTrack(version) ?? context.activityStore.readTrack(version),
  });
  const { measurement, sourceIds } = concurrent;
  const merged = await merger.buildMergedEntry(record, { ...record, measurement, sourceIds });
  return { record: merged.record, previousRecord, track: merged.track ?? getTrack(record) };
}

async function unlinkDeletedEquipment(database, entries) {
  const linkedIds = new Set(entries.flatMap(({ record }) => record.equipmentIds));
  const itemsById = indexById(await equipmentTable.readByIds(database, [...linkedIds]));
  for (const entry of entries.filter(({ record }) => !record.deleted)) {
    const { record } = entry;
    const equipmentIds = record.equipmentIds.filter(id => !itemsById.get(id)?.deleted);
    if (equipmentIds.length === record.equipmentIds.length) continue;
    entry.record = { ...record, equipmentIds, ...createAutomaticVersion(record) };
  }
}

const isChanged = ({ record, previousRecord }) =>
  !previousRecord || !isEqual(toPortableActivity(record), toPortableActivity(previousRecord));

/**
 * Merges validated activities in one transaction, apart from the `deferredRecords`, which need a
 * track that is not in `options.tracksById`. The caller holds `runExclusive`.
 */
export async function mergeActivities(context, incomingRecords, options) {
  const { database, activityStore } = context;
  const incomingById = indexById(incomingRecords);
  const storedById = indexById(await activityStore.readRecords([...incomingById.keys()]));
  const entriesById = new Map();
  const deferredRecords = [];
  for (const incoming of incomingRecords) {
    const entry = await buildEntry(context, storedById.get(incoming.id), incoming, options);
    if (entry) entriesById.set(incoming.id, entry);
    else deferredRecords.push(incoming);
  }
  await resolveDuplicates(context, entriesById, options);
  await unlinkDeletedEquipment(database, [...entriesById.values()]);

  const entries = [...entriesById.values()].filter(isChanged);
  if (entries.length > 0) await activityStore.writeEntries(entries);
  const writes = entries.map(({ record }) => ({
    tableName: 'activities',
    id: record.id,
    deleted: record.deleted,
    isCopy: isEqual(toPortableActivity(record), incomingById.get(record.id)),
  }));
  return { writes, deferredRecords };
}
