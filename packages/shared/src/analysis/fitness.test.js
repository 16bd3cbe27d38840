// The expected values come from the closed form: load + (initial - load) * e^(-days / N).
import { expect, test } from 'vitest';
import {
  computeFitnessStates,
  computeForecast,
  getMaxPlannedLoad,
  listLoadPresets,
  roundFitnessState,
} from './fitness.js';

const expectState = (fitness, fatigue) => ({
  fitness: expect.closeTo(fitness, 3),
  fatigue: expect.closeTo(fatigue, 3),
  form: expect.closeTo(fitness - fatigue, 3),
});

test('under a constant load, each average reaches 63% of it after its own number of days', () => {
  const states = computeFitnessStates(Array(42).fill(100));
  expect(states[0]).toEqual(expectState(2.3528, 13.3122));
  expect(states[6]).toEqual(expectState(15.3518, 63.2121));
  expect(states[41]).toEqual(expectState(63.2121, 99.7521));
});

test('a day without an activity has a load of 0', () => {
  expect(computeFitnessStates([120, null, 0, 60]).at(-1)).toEqual(expectState(4.0405, 18.3938));
});

test.each([
  { fitness: 74, fatigue: 86, load: 45, dayOffset: 18, form: 15.7583 },
  { fitness: 74, fatigue: 86, load: 0, dayOffset: 16, form: 41.8113 },
  { fitness: 74, fatigue: 40, load: 90, dayOffset: 1, form: 27.7203 },
  { fitness: 20, fatigue: 150, load: 0, dayOffset: 28, form: 7.521 },
  { fitness: 50, fatigue: 50, load: 50, dayOffset: 1, form: 0 },
])(
  'from fitness $fitness and fatigue $fatigue, a load of $load peaks on day $dayOffset',
  ({ load, dayOffset, form, ...currentState }) => {
    const { states, peak } = computeForecast(currentState, load);
    expect(states).toHaveLength(28);
    expect(peak).toEqual({ dayOffset, form: expect.closeTo(form, 3) });
  },
);

test('presets and the limit of the planned load follow fitness', () => {
  expect(listLoadPresets(74.2).map(({ load }) => load)).toEqual([0, 45, 74, 89]);
  expect(listLoadPresets(0.2)).toEqual([{ name: 'rest', load: 0 }]);
  expect([0, 75, 76, 130].map(getMaxPlannedLoad)).toEqual([150, 150, 200, 300]);
});

test('predicts no peak from training that has decayed to nothing', () => {
  expect(computeForecast({ fitness: 0.01, fatigue: 0 }, 0).peak).toBeNull();
});

test('the rounded form is the rounded fitness less the rounded fatigue', () => {
  const state = { fitness: 50.4, fatigue: 40.6, form: 9.8 };
  expect(roundFitnessState(state)).toEqual({ fitness: 50, fatigue: 41, form: 9 });
});
