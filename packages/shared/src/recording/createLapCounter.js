import { MAX_LAP_COUNT } from '../constants/limits.js';

const START_MARK = { t: 0, durationS: 0, movingTimeS: 0, distanceM: 0, ascentM: 0, descentM: 0 };
const MIN_LAP_DURATION_S = 1;

const combineMarks = (from, to, combineValues) =>
  Object.fromEntries(
    Object.keys(START_MARK).map(name => [
      name,
      to[name] === null ? null : combineValues(from[name] ?? 0, to[name]),
    ]),
  );

/** The mark between `from` and `to` whose total `name` is `value`. */
function interpolateMark(from, to, name, value) {
  const fraction = (value - from[name]) / (to[name] - from[name]);
  const interpolateValue = (fromValue, toValue) => fromValue + fraction * (toValue - fromValue);
  return { ...combineMarks(from, to, interpolateValue), [name]: value };
}

function describeLap(startMark, endMark) {
  const { t: elapsedS, ...totals } = combineMarks(startMark, endMark, (from, to) => to - from);
  // Rounding the marks, not their difference, makes the laps add up to the whole.
  const durationS = Math.round(endMark.durationS) - Math.round(startMark.durationS);
  return { ...totals, startS: startMark.t, elapsedS, durationS };
}

/** Divides a recording into laps. A mark holds the running totals at time `t`, as `START_MARK`. */
export function createLapCounter() {
  const startMarks = [START_MARK];
  let previousMark = START_MARK;

  function startLap(mark) {
    const isTooShort = mark.durationS - startMarks.at(-1).durationS < MIN_LAP_DURATION_S;
    if (!isTooShort && startMarks.length < MAX_LAP_COUNT) startMarks.push(mark);
  }

  function findCrossing(mark, lapDistanceM) {
    const startM = startMarks.at(-1).distanceM;
    const passedCount = Math.floor((previousMark.distanceM - startM) / lapDistanceM);
    const distanceM = startM + (passedCount + 1) * lapDistanceM;
    if (distanceM > mark.distanceM || distanceM <= previousMark.distanceM) return null;
    return interpolateMark(previousMark, mark, 'distanceM', distanceM);
  }

  // The distance at a lap that was started between two points, as in a tunnel, is known only now.
  function completeStartMarks(mark) {
    for (let index = startMarks.length - 1; startMarks[index].t > previousMark.t; index -= 1) {
      const { t, durationS } = startMarks[index];
      if (durationS >= mark.durationS) continue;
      startMarks[index] = { ...interpolateMark(previousMark, mark, 'durationS', durationS), t };
    }
  }

  return {
    startLap,

    /**
     * Ends a lap at each exact `lapDistanceM` (null for none) passed on the way to `mark`, and calls
     * `onLap(lap, endMark)` for it.
     */
    advanceTo(mark, lapDistanceM, onLap) {
      completeStartMarks(mark);
      let crossing;
      while (lapDistanceM && (crossing = findCrossing(mark, lapDistanceM))) {
        onLap?.(describeLap(startMarks.at(-1), crossing), crossing);
        startLap(crossing);
        previousMark = crossing;
      }
      previousMark = mark;
    },

    getCurrentLap: mark => ({ ...describeLap(startMarks.at(-1), mark), number: startMarks.length }),

    /** The laps of a recording that ended at `endMark`; none if it was never divided. */
    listLaps(endMark) {
      const marks = startMarks.filter(
        mark => endMark.durationS - mark.durationS >= MIN_LAP_DURATION_S,
      );
      if (marks.length < 2) return [];
      return marks.map((mark, index) => describeLap(mark, marks[index + 1] ?? endMark));
    },
  };
}
