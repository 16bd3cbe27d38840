export const FITNESS_DAY_COUNT = 42;
export const FATIGUE_DAY_COUNT = 7;
export const FORECAST_DAY_COUNT = 28;

/** All loads older than this together weigh e^(-730/42), under 0.000003%, so they need not be read. */
export const WARM_UP_DAY_COUNT = 730;

const FITNESS_FACTOR = 1 - Math.exp(-1 / FITNESS_DAY_COUNT);
const FATIGUE_FACTOR = 1 - Math.exp(-1 / FATIGUE_DAY_COUNT);

const PRESET_FITNESS_RATIOS = { rest: 0, taper: 0.6, hold: 1, build: 1.2 };
const DEFAULT_MAX_PLANNED_LOAD = 150;
const MAX_PLANNED_LOAD_STEP = 50;

/** The `{fitness, fatigue, form}` at the end of each day of `dailyLoads`, where null counts as 0. */
export function computeFitnessStates(dailyLoads, initialState = { fitness: 0, fatigue: 0 }) {
  let { fitness, fatigue } = initialState;
  return dailyLoads.map(load => {
    fitness += ((load ?? 0) - fitness) * FITNESS_FACTOR;
    fatigue += ((load ?? 0) - fatigue) * FATIGUE_FACTOR;
    return { fitness, fatigue, form: fitness - fatigue };
  });
}

/** A state in whole numbers, whose form is the difference of the two rounded values. */
export function roundFitnessState(state) {
  const [fitness, fatigue] = [state.fitness, state.fatigue].map(Math.round);
  return { fitness, fatigue, form: fitness - fatigue };
}

/**
 * Continues `currentState` with `plannedLoad` on each day from tomorrow. `peak` is the first day with
 * the highest form; its `dayOffset` is 1 for tomorrow. Without any fitness it is null.
 */
export function computeForecast(currentState, plannedLoad) {
  const states = computeFitnessStates(Array(FORECAST_DAY_COUNT).fill(plannedLoad), currentState);
  if (roundFitnessState(currentState).fitness === 0) return { states, peak: null };
  const forms = states.map(({ form }) => form);
  const form = Math.max(...forms);
  return { states, peak: { dayOffset: forms.indexOf(form) + 1, form } };
}

/** `[{name, load}]`: typical daily loads for `fitness`. Of presets with equal loads, the first stays. */
export function listLoadPresets(fitness) {
  return Object.entries(PRESET_FITNESS_RATIOS)
    .map(([name, ratio]) => ({ name, load: Math.round(fitness * ratio) }))
    .filter(({ load }, index, presets) => load !== presets[index - 1]?.load);
}

/** The upper limit of the planned daily load: a round number, and at least twice `fitness`. */
export function getMaxPlannedLoad(fitness) {
  const stepCount = Math.ceil((2 * fitness) / MAX_PLANNED_LOAD_STEP);
  return Math.max(DEFAULT_MAX_PLANNED_LOAD, stepCount * MAX_PLANNED_LOAD_STEP);
}
