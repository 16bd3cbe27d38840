import { createAccountServices } from '../connections/createAccountServices.js';
import { createFileSourceServices } from '../connections/createFileSourceServices.js';

/** Browser storage belongs to an origin, whose port changes at each start, so the host stores. */
export function createWindowStorageServices({ adapters, runtime: { events } }) {
  return {
    windowStorage: {
      ...adapters.keyValueStorage,
      /** Passes the `settings` that the window `windowId` changed to the other windows. */
      publishSettings: async (windowId, settings) =>
        events.emit({ type: 'deviceSettingsChange', windowId, settings }),
    },
  };
}

const createRegionServices = ({ adapters: { locale } }) => ({
  region: { setRegionCode: async regionCode => locale.setRegionCode(regionCode) },
});

/**
 * The features that only the desktop has. Each takes the core's `{adapters, runtime, stores}`
 * and returns `{serviceName: {asyncMethods}}`, which the window's proxy then offers.
 */
export const HOST_FEATURE_FACTORIES = [
  createWindowStorageServices,
  createRegionServices,
  createAccountServices,
  createFileSourceServices,
];
