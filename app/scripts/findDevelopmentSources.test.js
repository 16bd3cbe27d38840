import { expect, it } from 'vitest';
import { findDevelopmentSources } from './findDevelopmentSources.mjs';

const REPOSITORY_DIRECTORY = '/home/dev/test/lapwing';
const findInSourceMap = source =>
  findDevelopmentSources([`${REPOSITORY_DIRECTORY}/${source}`], REPOSITORY_DIRECTORY);

it.each([
  'dev/adapters/createDatabase.js',
  'test/fakes/createFakeClock.js',
  'bench/run.js',
  'node_modules/@lapwing/test/fakes/createFakeClock.js',
  'packages/core/src/createServices.test.js',
  'app/src/App.test.jsx',
])('reports %s', source => {
  expect(findInSourceMap(source)).toEqual([source]);
});

it.each([
  'app/index.js',
  'packages/shared/src/devices/latest.js',
  'node_modules/react-native/src/private/dev/menu.js',
])('allows %s', source => {
  expect(findInSourceMap(source)).toEqual([]);
});
