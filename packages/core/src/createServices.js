import { migrateDatabase } from './db/migrate.js';
import { createRuntime } from './runtime/createRuntime.js';
import { createActivityService } from './services/activities/createActivityService.js';
import { createActivityStore } from './services/activities/createActivityStore.js';
import { createAthleteService } from './services/athlete/createAthleteService.js';
import { createAthleteStore } from './services/athlete/createAthleteStore.js';
import { createEquipmentStore } from './services/equipment/createEquipmentStore.js';
import { createEntitlementStore } from './services/subscription/createEntitlementStore.js';
import { createHealthSampleStore } from './services/healthSamples/createHealthSampleStore.js';
import { createRecordExchange } from './services/recordExchange/createRecordExchange.js';
import { createAnalysisServices } from './services/analysis/index.js';
import { createBackupServices } from './services/backup/index.js';
import { createDetailServices } from './services/detail/index.js';
import { createEquipmentServices } from './services/equipment/index.js';
import { createImportServices } from './services/import/index.js';
import { createListServices } from './services/list/index.js';
import { createRecordServices } from './services/record/index.js';
import { createSegmentsServices } from './services/segments/index.js';
import { createSubscriptionServices } from './services/subscription/index.js';
import { createSyncServices } from './services/sync/index.js';
import { createWatchServices } from './services/watch/index.js';

const FEATURE_FACTORIES = [
  createSubscriptionServices,
  createImportServices,
  createListServices,
  createDetailServices,
  createRecordServices,
  createWatchServices,
  createEquipmentServices,
  createAnalysisServices,
  createSegmentsServices,
  createBackupServices,
  createSyncServices,
];

/**
 * Opens the library on `adapters` and returns `{subscribe, close, <service>: {<method>}}`. Every
 * service method is async and takes and returns JSON values. A feature whose adapter the host lacks
 * contributes no service. `hostFeatureFactories` add the features that need the host's own modules.
 */
export async function createServices(adapters, hostFeatureFactories = []) {
  await migrateDatabase(adapters.database);
  const runtime = await createRuntime(adapters);
  const athleteStore = createAthleteStore(runtime);
  const activityStore = createActivityStore({ ...runtime, athleteStore });
  const healthSampleStore = createHealthSampleStore(runtime);

  const services = {};
  const context = {
    ...runtime,
    athleteStore,
    activityStore,
    healthSampleStore,
    entitlementStore: createEntitlementStore(runtime),
    equipmentStore: createEquipmentStore(runtime),
    recordExchange: createRecordExchange({ ...runtime, activityStore }),
    services,
  };
  Object.assign(services, {
    subscribe: runtime.events.subscribe,
    close: runtime.lifecycle.stop,
    tasks: {
      cancelTask: async taskId => runtime.taskRunner.cancelTask(taskId),
      waitForJobs: runtime.jobQueue.waitUntilIdle,
    },
    undo: { undoChange: runtime.undoRegistry.undoChange },
    activities: createActivityService(context),
    athlete: createAthleteService(context),
    healthSamples: {
      listSamples: healthSampleStore.listSamples,
      addMissingSamples: healthSampleStore.addMissingSamples,
    },
  });
  for (const createFeature of [...FEATURE_FACTORIES, ...hostFeatureFactories]) {
    Object.assign(services, createFeature(context));
  }

  await runtime.lifecycle.start();
  return services;
}
