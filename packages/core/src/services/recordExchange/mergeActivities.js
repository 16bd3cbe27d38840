import { indexById } from '@lapwing/shared/collections.js';
import {
  mergeActivityVersions,
  toPortableActivity,
} from '@lapwing/shared/sync/activityVersions.js';
import { createAutomaticVersion, selectLatest } from '@lapwing/shared/sync/versions.js';
import isEqual from 'fast-deep-equal';
import { equipmentTable } from '../../repositories/equipment/tables.js';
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
    const previousRecord = storedById.get(incoming.id);
    const record = mergeWithStored(context, previousRecord, incoming, options);
    const { trackId } = record.measurement;
    const needsTrack = trackId !== null && trackId !== previousRecord?.measurement.trackId;
    const track = options.tracksById.get(trackId);
    if (needsTrack && !track) deferredRecords.push(incoming);
    else entriesById.set(record.id, { record, previousRecord, track });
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
