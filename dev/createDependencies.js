import { createServices } from '@lapwing/core';
import { createBaseAdapters } from './adapters/createBaseAdapters.js';
import { createDevelopmentServices } from './demo/createDevelopmentServices.js';
import { createDetailFeature } from './features/detail/index.js';
import { createImportFeature } from './features/import/index.js';
import { createListFeature } from './features/list/index.js';
import { createRecordFeature } from './features/record/index.js';
import { createSegmentsFeature } from './features/segments/index.js';
import { createSubscriptionFeature } from './features/subscription/index.js';
import { createSyncFeature } from './features/sync/index.js';
import { createWatchFeature } from './features/watch/index.js';
import { DeviceSection } from './panel/DeviceSection.jsx';

// Each factory receives the adapters of those before it. createRecordFeature provides the clock.
const FEATURE_FACTORIES = [
  createListFeature,
  createRecordFeature,
  createImportFeature,
  createWatchFeature,
  createSubscriptionFeature,
  createDetailFeature,
  createSegmentsFeature,
  createSyncFeature,
];

/** Builds the browser's stand-in adapters, the real services on them, and the panel's sections. */
export async function createDependencies({ onWaitingForLock }) {
  const { coreAdapters, platformAdapters } = await createBaseAdapters({ onWaitingForLock });
  const panelSections = [];
  for (const createFeature of FEATURE_FACTORIES) {
    const feature = await createFeature({ coreAdapters, platformAdapters });
    Object.assign(coreAdapters, feature.coreAdapters);
    Object.assign(platformAdapters, feature.platformAdapters);
    panelSections.push(...(feature.panelSections ?? []));
  }
  panelSections.push({ title: 'Device', Component: DeviceSection });
  const services = await createServices(coreAdapters, [createDevelopmentServices]);
  return { services, coreAdapters, platformAdapters, panelSections };
}
