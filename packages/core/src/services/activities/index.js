import { RECALCULATION_JOB, REVISION_JOB } from '../../repositories/jobs.js';
import { createActivityService } from './createActivityService.js';
import { createDeletionServices } from './createDeletionServices.js';
import { createDetailService } from './createDetailService.js';
import { createRepairService } from './createRepairService.js';
import { createSourcesService } from './createSourcesService.js';
import { reviseMigratedSources } from './reviseMigratedSources.js';

// Each batch delays other writes, and its commit makes the screens and the wear check read again.
const RECALCULATION_BATCH_SIZE = 50;

export function createActivityServices({
  database,
  clock,
  jobQueue,
  recordStore,
  activityReader,
  entitlementStore,
}) {
  jobQueue.registerWorker({
    type: RECALCULATION_JOB,
    batchSize: RECALCULATION_BATCH_SIZE,
    handleJobs: activityIds =>
      recordStore.runTransaction(transaction =>
        transaction.activities.addRecalculations(activityIds),
      ),
  });
  jobQueue.registerWorker({
    type: REVISION_JOB,
    batchSize: RECALCULATION_BATCH_SIZE,
    handleJobs: (sourceIds, { yieldIfDue }) =>
      recordStore.runTransaction(transaction =>
        reviseMigratedSources({ database, clock, yieldIfDue }, transaction, sourceIds),
      ),
  });
  const { deleteActivities, recentlyDeleted } = createDeletionServices({
    database,
    clock,
    recordStore,
  });
  return {
    activities: {
      ...createActivityService({ database, clock, recordStore, activityReader, entitlementStore }),
      deleteActivities,
    },
    recentlyDeleted,
    detail: createDetailService({ activityReader }),
    sources: createSourcesService({ recordStore, activityReader }),
    repair: createRepairService({ clock, recordStore, activityReader }),
  };
}
