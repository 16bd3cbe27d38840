import { defineConfig } from 'vitest/config';

// Vitest runs every *.test.js file. Jest runs the component tests, which are *.test.jsx.
const defineProject = (name, directory, env) => ({
  extends: true,
  test: { name, env, include: [`${directory}/**/*.test.js`] },
});

export default defineConfig({
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      defineProject('shared', 'packages/shared'),
      defineProject('core', 'packages/core'),
      defineProject('core-phone', 'packages/core', { LAPWING_TEST_DATABASE: 'phone' }),
      defineProject('app', 'app'),
      defineProject('server', 'server'),
      defineProject('desktop', 'desktop'),
      defineProject('dev', 'dev'),
      defineProject('integration', 'test'),
    ],
  },
});
