import { describeSource } from '@lapwing/shared/sources/describeSource.js';
import { listMatchKeys } from '@lapwing/shared/sources/groupSources.js';
import { sourceType } from '@lapwing/shared/sources/sourceType.js';
import { difference, uniq } from 'es-toolkit/array';
import {
  buildDeleteStatements,
  buildInsertStatements,
  buildStatementsForIds,
  queryRowsForIds,
} from '../db/statements.js';

export const sourceTable = { ...sourceType, tableName: 'sources', topics: ['activities'] };

/** `{id, groupId, trackId}` for each source that is grouped with one of `sourceIds`, or is one. */
export function readGroupMembers(database, sourceIds) {
  const buildSql = placeholders => `SELECT member.* FROM sources
    CROSS JOIN sources member USING (groupId) WHERE sources.id IN (${placeholders})`;
  return queryRowsForIds(database, sourceIds, buildSql);
}

/** The ids of the sources that have one of `keys` among those of listMatchKeys. */
export async function readSourceIdsByKeys(database, keys) {
  const buildSql = placeholders =>
    `SELECT sourceId FROM source_keys WHERE key IN (${placeholders})`;
  return uniq((await queryRowsForIds(database, keys, buildSql)).map(row => row.sourceId));
}

/** Keeps `source_keys` in step with `writes`, which are `{record, previousRecord}`. */
export function buildSourceKeyStatements(writes) {
  const addedRows = [];
  const deleteStatements = writes.flatMap(({ record, previousRecord }) => {
    const [keys, previousKeys] = [record, previousRecord].map(describeSource).map(listMatchKeys);
    for (const key of difference(keys, previousKeys)) addedRows.push({ key, sourceId: record.id });
    return buildStatementsForIds(
      difference(previousKeys, keys),
      placeholders => `DELETE FROM source_keys WHERE sourceId = ? AND key IN (${placeholders})`,
      [record.id],
    );
  });
  const options = { onConflict: 'IGNORE' };
  return [...deleteStatements, ...buildInsertStatements('source_keys', addedRows, options)];
}

/** Stores `members`, `{id, groupId, trackId}`, and removes the sources with `purgedIds`. */
export const buildMemberStatements = (members, purgedIds) => [
  ...buildDeleteStatements('sources', 'id', purgedIds),
  ...buildInsertStatements('sources', members, { onConflict: 'REPLACE' }),
];
