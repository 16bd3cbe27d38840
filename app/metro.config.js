const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The other workspaces and the hoisted node_modules are outside the project root.
  watchFolders: [path.resolve(__dirname, '..')],
});
