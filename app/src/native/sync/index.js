import { Platform } from 'react-native';
import Zeroconf from 'react-native-zeroconf';
import { createSyncTransport } from './createSyncTransport.js';

export const createSyncAdapters = () => ({
  coreAdapters: { syncTransport: createSyncTransport(Zeroconf, Platform) },
});
