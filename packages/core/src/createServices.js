import { isDamageError } from '@lapwing/shared/storage/storageErrors.js';
import { pick } from 'es-toolkit/object';
import { migrateDatabase } from './db/migrate.js';
import { createRuntime } from './runtime/createRuntime.js';
import { createActivityReader } from './services/activities/createActivityReader.js';
import { createDraftSaver } from './services/activities/createDraftSaver.js';
import { createActivityServices } from './services/activities/index.js';
import { createAnalysisService } from './services/analysis/createAnalysisService.js';
import { createCompareService } from './services/analysis/createCompareService.js';
import { createAthleteService } from './services/athlete/createAthleteService.js';
import { createAthleteStore } from './services/athlete/createAthleteStore.js';
import { createBackupServices } from './services/backup/index.js';
import { createDateService } from './services/createDateService.js';
import { createEquipmentStore } from './services/equipment/createEquipmentStore.js';
import { createEquipmentService } from './services/equipment/index.js';
import { createHealthSampleStore } from './services/healthSamples/createHealthSampleStore.js';
import { createPastImportService } from './services/import/createPastImportService.js';
import { createFileImportService } from './services/import/index.js';
import { createPathSearch } from './services/list/createPathSearch.js';
import { createListServices } from './services/list/index.js';
import { createMapService, createStreetMapInstaller } from './services/maps/createMapService.js';
import { registerPlaceWorker } from './services/places/registerPlaceWorker.js';
import { createRecorderServices } from './services/recorder/index.js';
import { createRecordExchange } from './services/records/createRecordExchange.js';
import { createRecordStore } from './services/records/createRecordStore.js';
import { upgradeLibrary } from './services/records/upgradeLibrary.js';
import { createRoutePlanner } from './services/routes/createRoutePlanner.js';
import {
  createRouteItemImporter,
  createRouteService,
} from './services/routes/createRouteService.js';
import { createSegmentsServices } from './services/segments/index.js';
import { createBilling } from './services/subscription/createBilling.js';
import { createEntitlementStore } from './services/subscription/createEntitlementStore.js';
import { createSyncServices } from './services/sync/index.js';
import { createWatchServices } from './services/watch/index.js';
import {
  createWorkoutItemImporter,
  createWorkoutService,
} from './services/workouts/createWorkoutService.js';

const RECORDER_ADAPTER_NAMES = [
  'appStateMonitor',
  'foregroundService',
  'locationProvider',
  'notificationService',
  'sensorProvider',
  'speechService',
  'vibrator',
];

async function openStores(adapters, runtime) {
  const { database, clock } = adapters;
  const { deviceId, events, lifecycle, jobQueue, runExclusive, commit } = runtime;
  const athleteStore = createAthleteStore({ database, events });
  const recordStore = createRecordStore({
    database,
    clock,
    deviceId,
    lifecycle,
    jobQueue,
    runExclusive,
    commit,
    athleteStore,
  });
  await upgradeLibrary({ database, recordStore, onProgress: adapters.reportUpgradeProgress });
  return {
    athleteStore,
    recordStore,
    recordExchange: createRecordExchange({ database, runExclusive, recordStore }),
    activityReader: createActivityReader({ database }),
    draftSaver: createDraftSaver({ database, clock, events, commit, recordStore }),
    pathSearch: createPathSearch({ database, dataDeletion: runtime.dataDeletion }),
    equipmentStore: createEquipmentStore({ database, clock, recordStore }),
    healthSampleStore: createHealthSampleStore({ database, recordStore }),
    entitlementStore: createEntitlementStore({ database, clock, events }),
  };
}

/** The services that every host has. */
function createLibraryServices(adapters, runtime, stores) {
  const { database, clock, locale, fileSystem, basemap, bundledStreetMaps } = adapters;
  const {
    events,
    lifecycle,
    reportError,
    dataDeletion,
    taskRunner,
    jobQueue,
    runExclusive,
    commit,
  } = runtime;
  const {
    athleteStore,
    recordStore,
    activityReader,
    draftSaver,
    equipmentStore,
    healthSampleStore,
    entitlementStore,
  } = stores;
  const activityServices = createActivityServices({
    database,
    clock,
    jobQueue,
    recordStore,
    activityReader,
    entitlementStore,
  });
  const listServices = createListServices({
    database,
    clock,
    locale,
    recordStore,
    activityReader,
    draftSaver,
    pathSearch: stores.pathSearch,
    entitlementStore,
  });
  const addStreetMap = createStreetMapInstaller({ fileSystem, database, commit, runExclusive });
  const imports = createPastImportService({ database, recordStore });
  return {
    subscribe: events.subscribe,
    close: lifecycle.stop,
    tasks: { cancelTask: async taskId => taskRunner.cancelTask(taskId) },
    undo: { undoChange: recordStore.undoChange },
    date: createDateService({
      appStateMonitor: adapters.appStateMonitor,
      clock,
      events,
      lifecycle,
    }),
    subscription: { getEntitlement: entitlementStore.getEntitlement },
    athlete: createAthleteService({ clock, recordStore, athleteStore }),
    ...activityServices,
    ...listServices,
    analysis: createAnalysisService({ database, clock, locale, healthSampleStore }),
    compare: createCompareService({ database, activities: activityServices.activities }),
    maps: createMapService({
      basemap,
      bundledStreetMaps,
      fileSystem,
      database,
      commit,
      reportError,
      addStreetMap,
    }),
    routes: {
      ...createRouteService({ database, fileSystem, recordStore, activityReader }),
      ...createRoutePlanner({
        database,
        activityReader,
        pathSearch: stores.pathSearch,
        sameRoute: listServices.sameRoute,
        entitlementStore,
      }),
    },
    workouts: createWorkoutService({ database, recordStore }),
    imports,
    fileImport: {
      ...createFileImportService({
        fileSystem,
        clock,
        lifecycle,
        reportError,
        taskRunner,
        draftSaver,
        equipmentStore,
        healthSampleStore,
        addStreetMap,
        itemImporters: {
          route: createRouteItemImporter({ recordStore }),
          workout: createWorkoutItemImporter({ recordStore }),
        },
      }),
      undoImport: imports.undoImport,
    },
    equipment: createEquipmentService({
      adapters: pick(adapters, ['appStateMonitor', 'notificationService']),
      database,
      clock,
      events,
      lifecycle,
      reportError,
      taskRunner,
      equipmentStore,
      entitlementStore,
    }),
    ...createSegmentsServices({
      segmentSource: adapters.segmentSource,
      database,
      events,
      dataDeletion,
      jobQueue,
      recordStore,
      activityReader,
      entitlementStore,
    }),
  };
}

/** The services that exist only on a host with their adapter. */
function createDeviceServices(adapters, runtime, stores, { equipment, imports }) {
  const { database, clock, billingService, placeLookup, networkMonitor } = adapters;
  const { deviceId, events, lifecycle, reportError, dataDeletion, taskRunner, jobQueue } = runtime;
  const {
    recordStore,
    recordExchange,
    activityReader,
    draftSaver,
    healthSampleStore,
    entitlementStore,
  } = stores;
  // A host without the adapter, such as the command line, leaves its jobs to the next host.
  if (placeLookup)
    registerPlaceWorker({
      placeLookup,
      networkMonitor,
      database,
      clock,
      lifecycle,
      reportError,
      jobQueue,
      recordStore,
    });
  // What a feature needs to run in the background and keep state of its own.
  const background = { database, clock, events, lifecycle, reportError, dataDeletion };
  return {
    ...(billingService && {
      billing: createBilling({
        ...background,
        adapters: pick(adapters, ['billingService', 'appStateMonitor']),
        entitlementStore,
      }),
    }),
    ...(adapters.locationProvider &&
      createRecorderServices({
        ...background,
        adapters: pick(adapters, RECORDER_ADAPTER_NAMES),
        fileSystem: adapters.fileSystem,
        draftSaver,
      })),
    ...(adapters.healthStore &&
      createWatchServices({
        ...background,
        adapters: pick(adapters, ['healthStore', 'appStateMonitor', 'notificationService']),
        taskRunner,
        jobQueue,
        activityReader,
        draftSaver,
        healthSampleStore,
        checkWear: equipment.checkWear,
        undoImport: imports.undoImport,
      })),
    ...(adapters.syncTransport &&
      createSyncServices({
        ...background,
        adapters: pick(adapters, [
          'syncTransport',
          'secureStore',
          'networkMonitor',
          'appStateMonitor',
        ]),
        deviceId,
        taskRunner,
        recordExchange,
        entitlementStore,
      })),
  };
}

/** A file that is too damaged to open is set aside, so that the app starts and can recover it. */
async function openLibrary(adapters, canSetAside = adapters.libraryFile?.recoversAtStart) {
  let runtime;
  try {
    await migrateDatabase(adapters.database);
    runtime = await createRuntime(adapters);
    return { runtime, stores: await openStores(adapters, runtime) };
  } catch (error) {
    await runtime?.lifecycle.stop();
    if (!canSetAside || !isDamageError(error)) throw error;
    await adapters.libraryFile.setAside();
    return openLibrary(adapters, false);
  }
}

/**
 * Opens the library on `adapters` and returns `{subscribe, close, <service>: {<method>}}`. Every
 * service method is async and takes and returns JSON values. Each of `hostFeatureFactories` takes
 * `{adapters, runtime, stores}`, and returns further services or further methods for these.
 */
export async function createServices(adapters, hostFeatureFactories = []) {
  const { runtime, stores } = await openLibrary(adapters);
  const services = createLibraryServices(adapters, runtime, stores);
  Object.assign(services, createDeviceServices(adapters, runtime, stores, services));
  Object.assign(services, createBackupServices(adapters, runtime, stores, services));
  for (const createFeature of hostFeatureFactories) {
    for (const [serviceName, methods] of Object.entries(
      createFeature({ adapters, runtime, stores }),
    ))
      services[serviceName] = { ...services[serviceName], ...methods };
  }

  await runtime.lifecycle.start();
  return services;
}
