import { createViteConfig } from '@lapwing/desktop/window/createViteConfig.js';
import { defineConfig, mergeConfig } from 'vite';

// Vite would otherwise serve the whole repository, and with it the desktop's library in .dev-data/.
const SERVED_DIRECTORIES = ['app', 'desktop', 'dev', 'node_modules', 'packages', 'test'];

export default defineConfig(async ({ mode }) =>
  mergeConfig(await createViteConfig({ root: import.meta.dirname, mode }), {
    // Pre-bundling would separate the library from its .wasm file.
    optimizeDeps: { exclude: ['@sqlite.org/sqlite-wasm'] },
    // On a busy machine, Rolldown would warn that bundling the worker takes seconds.
    worker: { format: 'es', rolldownOptions: { checks: { bundlerTimings: false } } },
    server: { host: '127.0.0.1', fs: { allow: SERVED_DIRECTORIES.map(name => `../${name}`) } },
  }),
);
