import { roundTimeS } from './createTrackBuilder.js';

/** The pauses of a recording. Every time is in seconds since its start, pauses included. */
export function createStopwatch() {
  const pauses = [];
  let pausedTimeS = 0;
  let pauseStartS = null;

  /** The last moment up to `timeS` at which the stopwatch ran. */
  const getEndS = timeS => pauseStartS ?? roundTimeS(timeS);

  return {
    getEndS,
    getDurationS: timeS => getEndS(timeS) - pausedTimeS,
    listPauses: () => pauses,

    pause(timeS) {
      pauseStartS = getEndS(timeS);
    },

    resume(timeS) {
      const endS = roundTimeS(timeS);
      if (pauseStartS !== null && endS > pauseStartS) {
        pauses.push({ startS: pauseStartS, endS });
        pausedTimeS += endS - pauseStartS;
      }
      pauseStartS = null;
    },
  };
}
