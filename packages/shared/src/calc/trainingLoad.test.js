import { expect, test } from 'vitest';
import { computeTrainingLoad } from './trainingLoad.js';

const PROFILE = { restHr: 50, maxHr: 190, ftpW: 250 };
const HOUR = { durationS: 3600, avgHr: null, hrCoverage: 0, normalizedPowerW: null, rpe: null };

test.each([
  ['heart rate', { avgHr: 150, hrCoverage: 1, normalizedPowerW: 250, rpe: 5 }, 108.1],
  ['heart rate above the maximum', { avgHr: 210, hrCoverage: 1 }, 261.9],
  ['heart rate below rest', { avgHr: 40, hrCoverage: 1 }, 0],
  [
    'power when heart rate covers under half',
    { avgHr: 150, hrCoverage: 0.4, normalizedPowerW: 250 },
    100,
  ],
  ['effort when heart rate covers under half', { avgHr: 150, hrCoverage: 0.4, rpe: 5 }, 30],
  ['partial heart rate alone', { avgHr: 150, hrCoverage: 0.25 }, 27],
  ['no data', {}, 0],
])('load from %s', (_, effort, expectedLoad) => {
  expect(computeTrainingLoad({ ...HOUR, ...effort }, PROFILE)).toBeCloseTo(expectedLoad, 1);
});

test('power gives no load without a threshold', () => {
  expect(computeTrainingLoad({ ...HOUR, normalizedPowerW: 250 }, { ...PROFILE, ftpW: null })).toBe(
    0,
  );
});
