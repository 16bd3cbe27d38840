import { defaultExclude, defineConfig } from 'vitest/config';

// `vi.mock` affects only modules that are not loaded yet, so these files need a process of their own.
const MODULE_MOCKING_FILES = ['test/integration/connections/fileSources.test.js'];

// These run on the phone's database adapter, which is the stricter one. The rest use the desktop's.
const CORE_FILES = 'packages/core/**/*.test.js';

// Vitest runs every *.test.js file. Jest runs the component tests, which are *.test.jsx.
const defineProject = test => ({ extends: true, test });

export default defineConfig({
  test: {
    testTimeout: 300_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
    reporters: 'dot',
    // Files share a process, because loading the services again for each takes as long as its tests.
    isolate: false,
    maxWorkers: '100%',
    // Fewer garbage collections, and none on further threads.
    execArgv: [
      '--min-semi-space-size=64',
      '--max-semi-space-size=64',
      '--initial-old-space-size=700',
      '--single-threaded-gc',
    ],
    // Node runs the rules and services faster than Vite's module runner does.
    server: { deps: { external: [/\/packages\/(core|shared)\/src\/.*(?<!\.test)\.js$/] } },
    restoreMocks: true,
    unstubEnvs: true,
    setupFiles: 'test/vitest.setup.js',
    projects: [
      defineProject({
        name: 'main',
        include: ['**/*.test.js'],
        exclude: [...defaultExclude, CORE_FILES, ...MODULE_MOCKING_FILES],
      }),
      defineProject({
        name: 'core-phone',
        include: [CORE_FILES],
        env: { LAPWING_TEST_DATABASE: 'phone' },
      }),
      defineProject({ name: 'isolated', include: MODULE_MOCKING_FILES, isolate: true }),
    ],
  },
});
