import { migrateDatabase } from './db/migrate.js';
import { createRuntime } from './runtime/createRuntime.js';
import { createActivityService } from './services/activities/createActivityService.js';
import { createActivityStore } from './services/activities/createActivityStore.js';
import { createDetailService } from './services/activities/createDetailService.js';
import { createTrimService } from './services/activities/createTrimService.js';
import { createAnalysisServices } from './services/analysis/index.js';
import { createAthleteService } from './services/athlete/createAthleteService.js';
import { createAthleteStore } from './services/athlete/createAthleteStore.js';
import { createBackupServices } from './services/backup/index.js';
import { createEquipmentStore } from './services/equipment/createEquipmentStore.js';
import { createEquipmentServices } from './services/equipment/index.js';
import { createHealthSampleStore } from './services/healthSamples/createHealthSampleStore.js';
import { createImportServices } from './services/import/index.js';
import { createListServices } from './services/list/index.js';
import { createMapService } from './services/maps/createMapService.js';
import { registerPlaceWorker } from './services/places/registerPlaceWorker.js';
import { createRecordServices } from './services/record/index.js';
import { createRecordExchange } from './services/recordExchange/createRecordExchange.js';
import { createSegmentsServices } from './services/segments/index.js';
import { createEntitlementStore } from './services/subscription/createEntitlementStore.js';
import { createSubscriptionServices } from './services/subscription/index.js';
import { createSyncServices } from './services/sync/index.js';
import { createWatchServices } from './services/watch/index.js';

const FEATURE_FACTORIES = [
  createSubscriptionServices,
  createImportServices,
  createListServices,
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
    tasks: { cancelTask: async taskId => runtime.taskRunner.cancelTask(taskId) },
    undo: { undoChange: runtime.undoRegistry.undoChange },
    activities: createActivityService(context),
    detail: createDetailService(context),
    trim: createTrimService(context),
    maps: createMapService(context),
    athlete: createAthleteService(context),
  });
  registerPlaceWorker(context);
  for (const createFeature of [...FEATURE_FACTORIES, ...hostFeatureFactories]) {
    Object.assign(services, createFeature(context));
  }

  await runtime.lifecycle.start();
  return services;
}
