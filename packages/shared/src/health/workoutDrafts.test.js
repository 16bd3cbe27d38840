import {
  buildAmounts,
  buildInterval,
  buildSamples,
  buildWorkout,
} from '@lapwing/test/support/health/buildWorkout.js';
import { describe, expect, it } from 'vitest';
import { summarizeActivity } from '../activity/summarizeActivity.js';
import { validateDraft } from '../schemas/activityDraft.js';
import { buildWorkoutDrafts, isDraftComplete } from './workoutDrafts.js';

const run = buildWorkout();
const buildDraft = fields => buildWorkoutDrafts({ ...run, ...fields })[0];
const summarizeWorkout = fields =>
  summarizeActivity(validateDraft(buildDraft(fields)), () => 0).measurement;

describe('buildWorkoutDrafts', () => {
  it('keeps the heart rate from before the first fix', () => {
    const hr = buildSamples(run, 5, t => (t <= 300 ? 100 : 160));
    const { totals, route } = summarizeWorkout({ route: run.route.slice(300), samples: { hr } });
    expect([totals.avgHr, route.firstFix.t]).toEqual([130, 300]);
  });

  it('leaves out samples during a pause and around the workout', () => {
    const isActive = t => (t >= 60 && t <= 260) || (t >= 460 && t <= 660);
    const hr = buildSamples(buildInterval(run, -60, 700), 5, t => (isActive(t) ? 150 : 200));
    const { totals } = summarizeWorkout({
      pauses: [buildInterval(run, 200, 400)],
      samples: { hr },
      totals: {},
    });
    expect(totals).toMatchObject({
      durationS: 400,
      maxHr: 150,
      distanceM: expect.closeTo(1200, 0),
    });
  });

  it('spreads condensed samples over their intervals', () => {
    const hr = [
      buildInterval(run, 0, 450, { value: 140 }),
      buildInterval(run, 450, 600, { value: 180 }),
    ];
    const { totals, hrCoverage } = summarizeWorkout({ samples: { hr } });
    expect(totals.avgHr).toBe(150);
    expect(hrCoverage).toBeGreaterThan(0.95);
  });

  it('counts distance once when an app writes the total, its parts and the whole day', () => {
    const distanceM = [
      buildInterval(run, -3000, 4000, { value: 9000 }),
      ...buildAmounts(run, 60, 180),
      buildInterval(run, 0, 600, { value: 1800 }),
    ];
    const measurement = summarizeWorkout({ route: [], totals: {}, samples: { distanceM } });
    expect(measurement.totals.distanceM).toBe(1800);
  });

  it('orders a route that arrives in several parts', () => {
    const route = [...run.route.slice(300), ...run.route.slice(0, 300)];
    expect(summarizeWorkout({ route, totals: {} }).totals.distanceM).toBeCloseTo(1800, 0);
  });

  it('keeps a workout that has only its times', () => {
    expect(summarizeWorkout({ route: [], samples: {}, totals: {} })).toMatchObject({
      pointCount: 0,
      totals: { durationS: 600, movingTimeS: 600, distanceM: 0, avgHr: null },
    });
  });
});

it.each([
  [true, {}],
  [false, { route: [] }],
  [true, { route: [], isIndoor: true }],
  [false, { samples: { hr: run.samples.hr.slice(0, 60) } }],
])('isDraftComplete is %s for case %#', (expected, fields) => {
  expect(isDraftComplete(buildDraft(fields))).toBe(expected);
});
