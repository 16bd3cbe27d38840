import './src/native/polyfills.js';
import { createServices } from '@lapwing/core';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { AppRoot } from './src/AppRoot.jsx';
import { createBaseAdapters } from './src/native/createBaseAdapters.js';
import { createDependencyLoader } from './src/native/createDependencyLoader.js';
import { createDetailAdapters } from './src/native/detail/index.js';
import { createListAdapters } from './src/native/list/index.js';
import { createRecordAdapters } from './src/native/record/index.js';
import { createSegmentsAdapters } from './src/native/segments/index.js';
import { createSubscriptionAdapters } from './src/native/subscription/index.js';
import { createSyncAdapters } from './src/native/sync/index.js';
import { createWatchAdapters } from './src/native/watch/index.js';

const loadDependencies = createDependencyLoader(createServices, [
  createBaseAdapters,
  createListAdapters,
  createDetailAdapters,
  createRecordAdapters,
  createWatchAdapters,
  createSubscriptionAdapters,
  createSegmentsAdapters,
  createSyncAdapters,
]);

// A headless start renders nothing, so loading cannot wait for AppRoot.
loadDependencies().catch(console.error);

function Lapwing() {
  return createElement(AppRoot, { loadDependencies });
}

AppRegistry.registerComponent(appName, () => Lapwing);
