// The steps from which commands on activities are built. Each takes a transaction of recordStore, and
// a part is a result of listActivityParts.
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { writeAutomaticFields, writeFields } from '@lapwing/shared/records/fields.js';
import { activityIdSchema } from '@lapwing/shared/schemas/activityChanges.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { createEditPlanner } from '@lapwing/shared/sources/activityEdits.js';
import { LINK_PREFIX } from '@lapwing/shared/sources/groupSources.js';
import { buildCutValues } from '@lapwing/shared/sources/repairs.js';
import { mapKeys } from 'es-toolkit/object';
import { v4 as createUuid } from 'uuid';
import { sourceTable } from '../../repositories/sources.js';

export const createNotFoundError = activityId =>
  new LapwingError('activity_not_found', `activityId ${activityId} does not exist`);

export async function readLivePart(transaction, activityId) {
  const [part] = await transaction.activities.readParts([parseInput(activityIdSchema, activityId)]);
  if (part) return part;
  throw createNotFoundError(activityId);
}

/** Replaces the record of each of `sources` by `updateRecord(record)`. */
export function updateSources(transaction, sources, updateRecord) {
  for (const { id } of sources)
    transaction.putRecord(sourceTable, updateRecord(transaction.getRecord(sourceTable, id)));
}

/** Writes `values` to each of `sources`, as the user's edit. */
export const editSources = (transaction, sources, values) =>
  updateSources(transaction, sources, record => writeFields(record, values, transaction.version));

export const editGroup = (transaction, part, values) =>
  editSources(transaction, part.recipe.sources, values);

const addScope = (values, scope) => (scope ? mapKeys(values, (_, name) => scope + name) : values);

/** As editGroup, for `values` that concern only this part of a split group. */
export const editPart = (transaction, part, values) =>
  editGroup(transaction, part, addScope(values, part.scope));

/** As editPart, for `values` that the user has not chosen, and that replace no edit. */
export const writeAutomaticValues = (transaction, part, values) =>
  updateSources(transaction, part.recipe.sources, record =>
    writeAutomaticFields(record, addScope(values, part.scope)),
  );

/**
 * Applies `getChanges(part)`, named as in describeActivity, to each of `activityIds` that is live.
 * Resolves the number of activities that changed.
 */
export async function editActivities(transaction, activityIds, getChanges, equipmentItems) {
  const planEdit = createEditPlanner(equipmentItems);
  let changedCount = 0;
  for (const part of await transaction.activities.readParts(activityIds)) {
    const { edits, automaticValues } = planEdit(part, getChanges(part));
    if (Object.keys(edits).length === 0) continue;
    changedCount++;
    if (automaticValues) writeAutomaticValues(transaction, part, automaticValues);
    editPart(transaction, part, edits);
  }
  return changedCount;
}

/** Links each source of one of `sourceLists` to each of every other, as `same` or `distinct`. */
export function linkSources(transaction, sourceLists, link) {
  for (const sources of sourceLists) {
    const others = sourceLists.filter(list => list !== sources).flat();
    const values = Object.fromEntries(others.map(({ id }) => [LINK_PREFIX + id, link]));
    editSources(transaction, sources, values);
  }
}

/** Removes what `part` has of `intervals`, as one repair. */
export const cutPart = (transaction, part, intervals) =>
  editGroup(transaction, part, buildCutValues(part, intervals, createUuid()));
