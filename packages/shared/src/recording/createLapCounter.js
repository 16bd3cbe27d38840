import { MAX_LAP_COUNT } from '../constants/limits.js';

const START_MARK = {
  t: 0,
  durationS: 0,
  // The part of `durationS` during which the app was running.
  capturedS: 0,
  movingTimeS: 0,
  distanceM: 0,
  ascentM: 0,
  descentM: 0,
  hrSum: 0,
  hrTimeS: 0,
  powerSum: 0,
  powerTimeS: 0,
  cadenceSum: 0,
  cadenceTimeS: 0,
};
const MIN_LAP_DURATION_S = 1;

/** The total of a mark that measures each type of lap length. */
export const TOTAL_NAMES_BY_LENGTH_TYPE = { time: 'capturedS', distance: 'distanceM' };

/** The mark between `from` and `to` whose total `name` is `value`. */
function interpolateMark(from, to, name, value) {
  const fraction = (value - from[name]) / (to[name] - from[name]) || 0;
  const mark = {};
  for (const key in START_MARK) {
    const fromValue = from[key] ?? 0;
    mark[key] = to[key] === null ? null : fromValue + fraction * (to[key] - fromValue);
  }
  return Object.assign(mark, { [name]: value });
}

/** The times of the moment `ageS` before `mark`, given that the timer ran in between. */
const rewindTimes = ({ t, durationS, capturedS }, ageS) => ({
  t: t - ageS,
  durationS: durationS - ageS,
  capturedS: capturedS - ageS,
});

function describeLap(startMark, endMark) {
  const getDifference = name =>
    endMark[name] === null ? null : endMark[name] - (startMark[name] ?? 0);
  const computeMean = (sumName, timeName) =>
    getDifference(timeName) >= MIN_LAP_DURATION_S
      ? getDifference(sumName) / getDifference(timeName)
      : null;
  return {
    startS: startMark.t,
    elapsedS: getDifference('t'),
    // Rounding the marks, not their difference, makes the laps add up to the whole.
    durationS: Math.round(endMark.durationS) - Math.round(startMark.durationS),
    movingTimeS: getDifference('movingTimeS'),
    distanceM: getDifference('distanceM'),
    ascentM: getDifference('ascentM'),
    descentM: getDifference('descentM'),
    avgSpeedMps: computeMean('distanceM', 'movingTimeS'),
    avgHr: computeMean('hrSum', 'hrTimeS'),
    avgPowerW: computeMean('powerSum', 'powerTimeS'),
    avgCadence: computeMean('cadenceSum', 'cadenceTimeS'),
  };
}

/**
 * Divides a recording into laps. A mark holds the running totals at time `t`, as `START_MARK`.
 *
 * For the current lap, `getLength()` gives the `{type, value}` at which it ends by itself, or null,
 * and `getFields()` what it is stored with. `onLapEnd(lap, endMark)` follows each lap, including one
 * of under a second, which is not stored.
 */
export function createLapCounter({ getLength, getFields, onLapEnd }) {
  const startMarks = [START_MARK];
  const endedLapFields = [];
  let pointMark = START_MARK;
  let checkedMark = START_MARK;

  const getCurrentLap = mark => ({
    ...describeLap(startMarks.at(-1), mark),
    number: startMarks.length,
  });

  function endLap(mark, fields) {
    const lap = { ...getCurrentLap(mark), ...fields };
    const isTooShort = mark.durationS - startMarks.at(-1).durationS < MIN_LAP_DURATION_S;
    if (!isTooShort && startMarks.length < MAX_LAP_COUNT) {
      endedLapFields.push({ ...getFields?.(), ...fields });
      startMarks.push(mark);
    }
    checkedMark = mark;
    onLapEnd(lap, mark);
  }

  // A length that is set in mid-lap, and is already exceeded, applies at its next multiple.
  function findCrossing(mark) {
    const length = getLength();
    if (!length) return null;
    const name = TOTAL_NAMES_BY_LENGTH_TYPE[length.type];
    let value = startMarks.at(-1)[name] + length.value;
    while (value <= checkedMark[name]) value += length.value;
    if (value > mark[name]) return null;
    const crossing = interpolateMark(checkedMark, mark, name, value);
    if (length.type === 'distance') return crossing;
    return Object.assign(crossing, rewindTimes(mark, mark[name] - value));
  }

  function endDueLaps(mark) {
    for (let crossing; (crossing = findCrossing(mark));) endLap(crossing);
  }

  // The distance at a lap that was started between two points, as in a tunnel, is known only now.
  function completeStartMarks(mark) {
    for (let index = startMarks.length - 1; startMarks[index].t > pointMark.t; index -= 1) {
      const { durationS } = startMarks[index];
      if (durationS > mark.durationS) continue;
      const { movingTimeS, distanceM, ascentM, descentM } = interpolateMark(
        pointMark,
        mark,
        'durationS',
        durationS,
      );
      startMarks[index] = { ...startMarks[index], movingTimeS, distanceM, ascentM, descentM };
    }
  }

  return {
    endLap,
    getCurrentLap,
    getStartMark: () => startMarks.at(-1),

    /** Ends the laps whose length is reached on the way to the point at `mark`. */
    advanceToPoint(mark) {
      completeStartMarks(mark);
      checkedMark = startMarks.at(-1).t > pointMark.t ? startMarks.at(-1) : pointMark;
      endDueLaps(mark);
      pointMark = checkedMark = mark;
    },

    /** Ends the laps whose length is reached by the time of `mark`, which follows the last point. */
    advanceToTime(mark) {
      endDueLaps(mark);
      checkedMark = mark;
    },

    /** The laps of a recording that ended at `endMark`; none if it has neither divisions nor a step. */
    listLaps(endMark) {
      const marks = startMarks.filter(
        mark => endMark.durationS - mark.durationS >= MIN_LAP_DURATION_S,
      );
      const laps = marks.map((mark, index) => ({
        ...describeLap(mark, marks[index + 1] ?? endMark),
        // The stored averages come from the points, together with the maximums.
        avgHr: null,
        avgPowerW: null,
        isManual: false,
        ...(endedLapFields[index] ?? getFields?.()),
      }));
      return laps.length > 1 || laps[0]?.step ? laps : [];
    },
  };
}
