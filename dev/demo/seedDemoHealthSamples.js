import { toLocalDate } from '@lapwing/shared/calc/localTime.js';
import { roundOrNull } from '@lapwing/shared/calc/rounding.js';
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { randomLcg, randomNormal } from 'd3-random';

const DAY_COUNT = 730;
const CYCLE_DAY_COUNT = 180;

// A value follows a sine wave of `amplitude`, with noise, and exists on `coverage` of the days.
const SAMPLE_MODELS = [
  { type: 'restHr', mean: 51, amplitude: 3, noise: 1.1, coverage: 0.95, decimalCount: 0 },
  { type: 'weight', mean: 71, amplitude: 1.2, noise: 0.25, coverage: 0.8, decimalCount: 1 },
  { type: 'hrv', mean: 64, amplitude: -8, noise: 5, coverage: 0.92, decimalCount: 0 },
  { type: 'sleepH', mean: 7.4, amplitude: 0.2, noise: 0.6, coverage: 0.92, decimalCount: 2 },
];

/** Stores two years of daily health values. A day that already has a value keeps it. */
export function seedDemoHealthSamples(services, { seed = 1, nowMs = Date.now() } = {}) {
  const random = randomLcg(seed);
  const drawNoise = randomNormal.source(random)();
  const samples = [];
  for (let dayOffset = 1; dayOffset <= DAY_COUNT; dayOffset++) {
    const date = toLocalDate(nowMs - dayOffset * MILLISECONDS_PER_DAY, 0);
    const wave = Math.sin((2 * Math.PI * dayOffset) / CYCLE_DAY_COUNT);
    for (const { type, mean, amplitude, noise, coverage, decimalCount } of SAMPLE_MODELS) {
      const value = roundOrNull(mean + amplitude * wave + noise * drawNoise(), decimalCount);
      if (random() < coverage) samples.push({ date, type, value });
    }
  }
  return services.healthSamples.addMissingSamples(samples);
}
