import { createAccountServices } from '../../connections/createAccountServices.js';
import { createFileSourceServices } from '../../connections/createFileSourceServices.js';
import { createWindowStorageServices } from './createWindowStorageServices.js';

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
