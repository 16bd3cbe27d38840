import { build, mergeConfig } from 'vite';
import { createViteConfig } from './createViteConfig.js';

const [outputDirectory] = process.argv.slice(2);
const config = await createViteConfig({ root: import.meta.dirname, mode: 'production' });

await build(
  mergeConfig(config, { logLevel: 'warn', build: { outDir: outputDirectory, emptyOutDir: true } }),
);
