import { toMonotonicTimes } from '../track/monotonicTimes.js';

const MIN_CLOSED_PAUSE_S = 600;
// A shorter pause, as a share of the recorded time, leaves the rest of the chart enough room.
const MIN_CLOSED_PAUSE_FRACTION = 0.25;

/**
 * The time axis of an overview: its times without the very long pauses and clock jumps, which
 * would squeeze everything that was recorded into a sliver. The result never decreases.
 */
export function closeUpPauses({ t, isGap }) {
  const times = toMonotonicTimes(t);
  const getIntervalS = index => (index > 0 ? times[index] - times[index - 1] : 0);
  const recordedS = times.reduce(
    (sumS, _, index) => sumS + (isGap[index] ? 0 : getIntervalS(index)),
    0,
  );
  const maxPauseS = Math.max(MIN_CLOSED_PAUSE_S, MIN_CLOSED_PAUSE_FRACTION * recordedS);
  let closedS = 0;
  return Array.from(times, (timeS, index) => {
    if (isGap[index] && recordedS > 0 && getIntervalS(index) > maxPauseS)
      closedS += getIntervalS(index);
    return timeS - closedS;
  });
}
