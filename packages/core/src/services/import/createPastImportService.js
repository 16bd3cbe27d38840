import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { IMPORT_PREFIX, listImports, writeImport } from '@lapwing/shared/records/liveness.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { difference } from 'es-toolkit/array';
import { z } from 'zod';
import { countLiveActivities } from '../../repositories/activities.js';
import { readUsedEquipmentIds } from '../../repositories/equipment/links.js';
import { equipmentTable } from '../../repositories/equipment/tables.js';
import {
  buildBatchUndoneStatement,
  readBatch,
  readBatches,
} from '../../repositories/importBatches.js';
import { readIdsWithField } from '../../repositories/records.js';
import { RECORD_TABLES } from '../../repositories/recordTables.js';

const listOptionsSchema = z.strictObject({ limit: z.int().positive().default(100) }).prefault({});

const hasOtherImport = record =>
  listImports(record).some(({ isUndone, deletion }) => !isUndone && !deletion);

/** The imports of files, archives, the health store, devices and services that this device has made. */
export function createPastImportService({ database, recordStore }) {
  /** Resolves the ids of the records that stay because the user has edited them. */
  async function undoTableImport(transaction, table, batchId, exemptIds = []) {
    const ids = difference(
      await readIdsWithField(database, table.tableName, IMPORT_PREFIX + batchId),
      exemptIds,
    );
    await transaction.updateRecords(table, ids, record => {
      const batchImport = listImports(record).find(candidate => candidate.batchId === batchId);
      return batchImport
        ? writeImport(record, { ...batchImport, isUndone: true }, transaction.version)
        : record;
    });
    const isKept = record => table.isLive(record) && !hasOtherImport(record);
    return ids.filter(id => isKept(transaction.getRecord(table, id)));
  }

  return {
    /** `{imports, hasMore}`, the latest first. Each has its `kind`, `name`, counts and `isUndone`. */
    async listImports(options) {
      const { limit } = parseInput(listOptionsSchema, options);
      const batches = await readBatches(database, limit + 1);
      return { imports: batches.slice(0, limit), hasMore: batches.length > limit };
    },

    /**
     * Takes back what only this import added. Its activities move to Recently deleted. Resolves
     * `{keptCount}`, the number of those that stay because the user has edited them.
     */
    async undoImport(batchId) {
      const batch = await readBatch(database, String(batchId));
      if (!batch || batch.isUndone)
        throw new LapwingError('import_undo_expired', `batchId ${batchId} is unknown or undone`);
      const keptIds = await recordStore.runTransaction(async transaction => {
        const idLists = [];
        for (const table of difference(RECORD_TABLES, [equipmentTable]))
          idLists.push(await undoTableImport(transaction, table, batchId));
        return idLists.flat();
      });
      // Which items are still in use shows only once the activities are gone.
      await recordStore.runTransaction(async transaction => {
        await undoTableImport(
          transaction,
          equipmentTable,
          batchId,
          await readUsedEquipmentIds(database),
        );
        transaction.statements.push(buildBatchUndoneStatement(batchId));
        transaction.topics.add('imports');
      });
      return { keptCount: await countLiveActivities(database, keptIds) };
    },
  };
}
