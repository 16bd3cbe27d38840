import { createAccountServices } from '../../connections/createAccountServices.js';
import { createFileSourceServices } from '../../connections/createFileSourceServices.js';
import { createWindowStorageServices } from './createWindowStorageServices.js';

/**
 * The features that only the desktop has. Like a feature of the core, each takes the core's context
 * and returns `{serviceName: {asyncMethods}}`, which the window's proxy then offers.
 */
export const HOST_FEATURE_FACTORIES = [
  createWindowStorageServices,
  createAccountServices,
  createFileSourceServices,
];
