import { createServices } from '@lapwing/core';
import { observeDatabase } from '@lapwing/test/support/observeDatabase.js';
import { createBaseAdapters } from './adapters/createBaseAdapters.js';
import { createDevelopmentServices } from './demo/createDevelopmentServices.js';
import { createRecordFeature } from './features/record/index.js';
import { createSegmentsFeature } from './features/segments/index.js';
import { createSubscriptionFeature } from './features/subscription/index.js';
import { createSyncFeature } from './features/sync/index.js';
import { createWatchFeature } from './features/watch/index.js';
import { DemoDataSection } from './panel/DemoDataSection.jsx';
import { DeviceSection } from './panel/DeviceSection.jsx';
import { ImportSection } from './panel/ImportSection.jsx';
import { StorageSection } from './panel/StorageSection.jsx';

// Each factory receives the adapters of those before it. createRecordFeature provides the clock.
const FEATURE_FACTORIES = [
  createRecordFeature,
  createWatchFeature,
  createSubscriptionFeature,
  createSegmentsFeature,
  createSyncFeature,
];

/** Builds the browser's stand-in adapters, the real services on them, and the panel's sections. */
export async function createDependencies({ onWaitingForLock, reportUpgradeProgress }) {
  const { coreAdapters, platformAdapters } = await createBaseAdapters({ onWaitingForLock });
  // Benchmarks read the call count.
  coreAdapters.database = observeDatabase(coreAdapters.database);
  const panelSections = [{ title: 'Demo data', Component: DemoDataSection }];
  for (const createFeature of FEATURE_FACTORIES) {
    const feature = await createFeature({ coreAdapters, platformAdapters });
    Object.assign(coreAdapters, feature.coreAdapters);
    Object.assign(platformAdapters, feature.platformAdapters);
    panelSections.push(...(feature.panelSections ?? []));
  }
  panelSections.push(
    { title: 'Other apps', Component: ImportSection },
    { title: 'Device', Component: DeviceSection },
    { title: 'Storage', Component: StorageSection },
  );
  const services = await createServices({ ...coreAdapters, reportUpgradeProgress }, [
    createDevelopmentServices,
  ]);
  return { services, coreAdapters, platformAdapters, panelSections };
}
