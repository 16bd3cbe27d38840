const PRESET = 'module:@react-native/babel-preset';

module.exports = {
  presets: [PRESET],
  // zod uses `export * as`, which the preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  overrides: [
    {
      // These register hooks and mocks, or detect Node's globals, as they load.
      exclude: [
        '../test',
        '../node_modules/@exodus',
        '../node_modules/@react-native/jest-preset',
        /\.test\.jsx$/,
      ],
      // As with Metro's inline requires, Jest loads and transforms a module on its first use.
      env: { test: { presets: [[PRESET, { lazyImportExportTransform: () => true }]] } },
    },
  ],
};
