import { buildMapPage } from '@lapwing/app/map/buildMapPage.mjs';
import react from '@vitejs/plugin-react';

// Libraries choose their browser implementation with the .web.js suffix.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.jsx', '.json'];

/** The Vite settings that run the React Native app in a browser through react-native-web. */
export async function createViteConfig({ root, mode }) {
  await buildMapPage();
  return {
    root,
    plugins: [react()],
    define: { global: 'globalThis', __DEV__: mode !== 'production' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
    // The bundle is loaded from the user's own computer, so its size needs no splitting.
    build: { chunkSizeWarningLimit: Infinity, reportCompressedSize: false },
  };
}
