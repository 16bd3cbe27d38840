const SPEED_FACTORS_BY_KIND = { warmUp: 0.9, work: 1.2, recovery: 0.7, coolDown: 0.85 };
const STATE_NAMES_BY_METRIC = { pace: 'speedMps', hr: 'hr', power: 'powerW', cadence: 'cadence' };
const MISS_FRACTION = 0.1;

function chooseValue({ min, max }, adherence) {
  const upperBound = max ?? min * (1 + MISS_FRACTION);
  if (adherence === 'low') return min * (1 - MISS_FRACTION);
  return adherence === 'high' ? upperBound * (1 + MISS_FRACTION) : (min + upperBound) / 2;
}

/**
 * What an athlete whose usual speed is `speedMps` does in a workout's `step`: `speedMps`, and the `hr`,
 * `powerW` or `cadence` of its target. `adherence` is 'onTarget', 'low' or 'high'.
 */
export function chooseEffort(step, adherence, speedMps) {
  const effort = { speedMps: speedMps * (SPEED_FACTORS_BY_KIND[step?.kind] ?? 1) };
  if (speedMps > 0 && Number.isFinite(step?.target?.min)) {
    effort[STATE_NAMES_BY_METRIC[step.target.metric]] = chooseValue(step.target, adherence);
  }
  return effort;
}

/** Returns `getState(timeS)`, the state of a once-a-second `motion` at any increasing time. */
export function createMotionPlayer(motion) {
  let from = motion.next().value;
  let to = motion.next().value;
  let fromTimeS = 0;
  return function getState(timeS) {
    for (; fromTimeS + 1 <= timeS; fromTimeS += 1) [from, to] = [to, motion.next().value];
    const interpolateValue = name => from[name] + (timeS - fromTimeS) * (to[name] - from[name]);
    return { ...from, lat: interpolateValue('lat'), lon: interpolateValue('lon') };
  };
}
