import { meanBy, range } from 'es-toolkit/math';
import { expect, it } from 'vitest';
import { ROUTE_NAMES } from '../../support/gps/routes.js';
import { simulateIntervals } from '../../support/recorder/simulateIntervals.js';

const RUN_COUNT = Number(process.env.GUIDANCE_RUN_COUNT ?? ROUTE_NAMES.length);
const PACE_S = 250;

const simulateRuns = options =>
  range(RUN_COUNT).map(index =>
    simulateIntervals({
      seed: index + 1,
      routeName: ROUTE_NAMES[index % ROUTE_NAMES.length],
      paceS: PACE_S,
      ...options,
    }),
  );

it('ends 1000 m steps within 1%, with at most one false cue in 10 repetitions', () => {
  const runs = simulateRuns();
  expect(runs.flat()).toHaveLength(10 * RUN_COUNT);
  for (const repetitions of runs) {
    expect(meanBy(repetitions, ({ distanceM }) => Math.abs(distanceM - 1000))).toBeLessThan(10);
  }
  expect(runs.flat().flatMap(({ cueTimesS }) => cueTimesS).length).toBeLessThanOrEqual(RUN_COUNT);
});

it.each([25, -25])('tells a runner who is %i s/km off the middle within 30 s', offsetS => {
  const repetitions = simulateRuns({ offsetS }).flat();
  expect(meanBy(repetitions, ({ cueTimesS }) => Number(cueTimesS[0] <= 30))).toBeGreaterThan(0.99);
  expect(Math.max(...repetitions.map(({ cueTimesS }) => cueTimesS.length))).toBeLessThanOrEqual(3);
});
