const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = async () => {
  // The map adapter imports the built page.
  const { buildMapPage } = await import('./map/buildMapPage.mjs');
  await buildMapPage();

  return mergeConfig(getDefaultConfig(__dirname), {
    // The other workspaces and the hoisted node_modules are outside the project root.
    watchFolders: [path.resolve(__dirname, '..')],
  });
};
