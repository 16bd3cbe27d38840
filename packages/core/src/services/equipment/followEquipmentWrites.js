import { indexById, listIds } from '@lapwing/shared/collections.js';
import { createLinkTransfer } from '@lapwing/shared/equipment/linkTransfers.js';
import { getVersionTimeMs, replaceFields } from '@lapwing/shared/records/fields.js';
import { compact } from 'es-toolkit/array';
import { buildSpanStatements } from '../../repositories/equipment/catalog.js';
import { readRuleActivities } from '../../repositories/equipment/links.js';
import { EQUIPMENT_TABLES } from '../../repositories/equipment/tables.js';
import { updateSources } from '../activities/activityEditing.js';

/** The live records of `table` before and after `transaction`. */
async function readStates(database, transaction, table) {
  const previousRecords = await table.readAll(database);
  const recordsById = indexById(previousRecords);
  for (const { record } of transaction.listWrites(table))
    recordsById.set(record.id, table.toValues(record));
  return [previousRecords, compact([...recordsById.values()])];
}

async function readAffectedActivities(database, { visitedActivityIds }, scopes) {
  const activities = [];
  for (const scope of scopes) {
    const rows = await readRuleActivities(database, { ...scope, includesDeleted: true });
    // An undo has already restored the activities that its command visited.
    activities.push(rows.filter(({ id }) => scope.linkedId || !visitedActivityIds.has(id)));
  }
  for (const { id } of activities.flat()) visitedActivityIds.add(id);
  return activities.flat();
}

async function transferLinks(database, transaction, previousItems, items) {
  const { scopes, planTransfer } = createLinkTransfer(previousItems, items);
  const activities = await readAffectedActivities(database, transaction, scopes);
  const activitiesById = indexById(activities);
  const parts = await transaction.activities.readParts(listIds(activities), { isDeleted: null });
  for (const { id, record, scope, recipe } of parts) {
    const writes = [...planTransfer(record, activitiesById.get(id))];
    if (writes.length === 0) continue;
    // Just above the replaced version and without a device id, the same transfer on another device
    // writes the same field, and a choice that the user has made there outranks it.
    const toField = (source, name, { value, editTimeMs }) => [
      name,
      [value, getVersionTimeMs(source, name) + 1, '', editTimeMs],
    ];
    updateSources(transaction, recipe.sources, source =>
      replaceFields(
        source,
        writes.map(([name, write]) => toField(source, scope + name, write)),
      ),
    );
  }
}

/**
 * Adds to `transaction` what follows from its writes to items and mounts: the links that a changed
 * retirement passes on, and the spans of the parts. Commands, undo, sync and restore all come here.
 */
export async function followEquipmentWrites(database, transaction) {
  const tables = [EQUIPMENT_TABLES.items, EQUIPMENT_TABLES.mounts];
  if (tables.every(table => transaction.listWrites(table).length === 0)) return;
  const [[previousItems, items], [, mounts]] = await Promise.all(
    tables.map(table => readStates(database, transaction, table)),
  );
  transaction.statements.push(...buildSpanStatements(items, mounts));
  await transferLinks(database, transaction, previousItems, items);
}
