import { groupBy, listIds } from '@lapwing/shared/collections.js';
import { writeAutomaticFields } from '@lapwing/shared/records/fields.js';
import { DELETION_PREFIX } from '@lapwing/shared/records/liveness.js';
import { listActivityParts, parseActivityId } from '@lapwing/shared/sources/deriveActivity.js';
import { compareImportOrder, describeSource } from '@lapwing/shared/sources/describeSource.js';
import {
  createSourceIndex,
  groupSources,
  listMatchKeys,
} from '@lapwing/shared/sources/groupSources.js';
import { uniq } from 'es-toolkit/array';
import { readGroupMembers, readSourceIdsByKeys, sourceTable } from '../../repositories/sources.js';

const hasMeasurement = ({ measurement }) => measurement !== null;

/** Reads sources and their groups, with the changes that `transaction` has made so far. */
export function createSourceReader(database, transaction) {
  const sourcesByRecord = new WeakMap();
  const indexedSources = new WeakSet();
  const index = createSourceIndex();
  const searchedKeys = new Set();
  // The stored `{id, groupId, trackId}` of each source that was asked for, or null.
  const membersById = new Map();
  const memberIdsByGroupId = new Map();

  /** The result of describeSource for a source that has been read. */
  function getSource(id) {
    const record = transaction.getRecord(sourceTable, id);
    if (!sourcesByRecord.has(record)) sourcesByRecord.set(record, describeSource(record));
    return sourcesByRecord.get(record);
  }

  function indexSource(id) {
    const source = getSource(id);
    if (source.identity && !indexedSources.has(source)) index.addSource(source);
    indexedSources.add(source);
    return source;
  }

  /** A createSourceIndex that has at least every source with one of `matchKeys`. */
  async function readIndex(matchKeys) {
    const newKeys = uniq(matchKeys).filter(key => !searchedKeys.has(key));
    for (const key of newKeys) searchedKeys.add(key);
    await transaction.readRecords(sourceTable, await readSourceIdsByKeys(database, newKeys));
    transaction.listReadIds(sourceTable).forEach(indexSource);
    return index;
  }

  /** Replaces a source, also in the index, and returns it. */
  function putSource(record) {
    transaction.putRecord(sourceTable, { id: record.id, fields: record.fields });
    return indexSource(record.id);
  }

  /** The sources with `sourceIds` and those that were grouped with them before the transaction. */
  async function readStoredGroups(sourceIds) {
    const unreadIds = sourceIds.filter(id => !membersById.has(id));
    for (const id of unreadIds) membersById.set(id, null);
    const members = await readGroupMembers(database, unreadIds);
    for (const member of members) membersById.set(member.id, member);
    for (const [groupId, group] of groupBy(members, member => member.groupId))
      memberIdsByGroupId.set(groupId, listIds(group));
    const ids = uniq(
      sourceIds.flatMap(id => memberIdsByGroupId.get(membersById.get(id)?.groupId) ?? id),
    );
    await transaction.readRecords(sourceTable, ids);
    return ids.map(getSource);
  }

  /** Ends the deletion that a source took from its duplicates, once one of them is live again. */
  function clearInheritedDeletion(source) {
    const imports = source.imports.filter(({ deletion }) => deletion?.isInherited);
    if (imports.length === 0 || !index.listMatches(source).some(({ other }) => other.isLive))
      return;
    const entries = imports.map(({ batchId }) => [DELETION_PREFIX + batchId, null]);
    const restored = putSource(writeAutomaticFields(source, Object.fromEntries(entries)));
    for (const { other } of index.listMatches(restored))
      clearInheritedDeletion(getSource(other.id));
  }

  /** `{ids, groups}` of everything whose grouping can depend on `sourceIds`, grouped anew. */
  async function regroupSources(sourceIds) {
    const ids = new Set();
    for (let frontierIds = sourceIds; frontierIds.length > 0;) {
      const sources = (await readStoredGroups(frontierIds)).filter(({ id }) => !ids.has(id));
      for (const { id } of sources) ids.add(id);
      const measuredSources = sources.filter(hasMeasurement);
      await readIndex(measuredSources.flatMap(listMatchKeys));
      const others = measuredSources.flatMap(index.listMatches).map(({ other }) => other);
      frontierIds = listIds(others).filter(id => !ids.has(id));
    }
    for (const id of ids) clearInheritedDeletion(getSource(id));
    return { ids: [...ids], groups: groupSources([...ids].map(getSource).filter(hasMeasurement)) };
  }

  /** The same for changes that cannot affect grouping. */
  async function readGroups(sourceIds) {
    const sources = await readStoredGroups(sourceIds);
    const groups = groupBy(sources.filter(hasMeasurement), ({ id }) => membersById.get(id).groupId);
    return {
      ids: listIds(sources),
      groups: [...groups.values()].map(group => group.sort(compareImportOrder)),
    };
  }

  /** The parts, from listActivityParts, that `activityIds` open. `isDeleted` null includes all. */
  async function readParts(activityIds, { isDeleted = false } = {}) {
    const requests = activityIds.map(parseActivityId);
    const { groups } = await readGroups(requests.map(({ sourceId }) => sourceId));
    const partIds = new Set(
      requests.map(({ sourceId, partSuffix }) => membersById.get(sourceId)?.groupId + partSuffix),
    );
    return groups
      .filter(([{ isLive }]) => isLive !== isDeleted)
      .flatMap(listActivityParts)
      .filter(({ id }) => partIds.has(id));
  }

  const getStoredMember = id => membersById.get(id);
  return {
    getSource,
    getStoredMember,
    putSource,
    readIndex,
    readGroups,
    regroupSources,
    readParts,
  };
}
