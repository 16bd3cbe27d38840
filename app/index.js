import './src/native/polyfills.js';
import { createServices } from '@lapwing/core';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { AppRoot } from './src/AppRoot.jsx';
import { createBaseAdapters } from './src/native/createBaseAdapters.js';
import { createDependencyLoader } from './src/native/createDependencyLoader.js';
import { createFeatureAdapters } from './src/native/createFeatureAdapters.js';
import { createRecordAdapters } from './src/native/createRecordAdapters.js';

const loadDependencies = createDependencyLoader(createServices, [
  createBaseAdapters,
  createRecordAdapters,
  createFeatureAdapters,
]);

// A headless start renders nothing, so loading cannot wait for AppRoot.
loadDependencies().catch(console.error);

function Lapwing() {
  return createElement(AppRoot, { loadDependencies });
}

AppRegistry.registerComponent(appName, () => Lapwing);
