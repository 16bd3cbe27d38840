import { createViteConfig } from '@lapwing/desktop/window/createViteConfig.js';
import { defineConfig, mergeConfig } from 'vite';

export default defineConfig(async ({ mode }) =>
  mergeConfig(await createViteConfig({ root: import.meta.dirname, mode }), {
    // Pre-bundling would separate the library from its .wasm file.
    optimizeDeps: { exclude: ['@sqlite.org/sqlite-wasm'] },
    worker: { format: 'es' },
    server: { host: '127.0.0.1' },
  }),
);
