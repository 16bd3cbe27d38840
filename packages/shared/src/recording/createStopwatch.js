import { roundTimeS } from './createTrackBuilder.js';

/** The pauses of a recording. Every time is in seconds since its start, pauses included. */
export function createStopwatch() {
  const pauses = [];
  let pausedTimeS = 0;
  let pauseStartS = null;
  let isPauseAutomatic = false;
  // Time that counts although the app was not running: in all, and just before the current pause.
  let totalDowntimeS = 0;
  let lastDowntimeS = 0;

  /** The last moment up to `timeS` at which the stopwatch ran. */
  const getEndS = timeS => pauseStartS ?? roundTimeS(timeS);

  return {
    getEndS,
    listPauses: () => pauses,

    getTimes(timeS) {
      const t = getEndS(timeS);
      return { t, durationS: t - pausedTimeS, capturedS: t - pausedTimeS - totalDowntimeS };
    },

    /** `isAutomatic` is true for a pause that the user did not ask for. */
    pause(timeS, isAutomatic) {
      pauseStartS = getEndS(timeS);
      isPauseAutomatic = isAutomatic;
    },

    /** Counts the first `durationS` of the current pause as downtime, replacing an earlier value. */
    setDowntime(durationS) {
      const changeS = roundTimeS(durationS) - lastDowntimeS;
      pauseStartS = roundTimeS(pauseStartS + changeS);
      totalDowntimeS += changeS;
      lastDowntimeS += changeS;
    },

    resume(timeS) {
      const endS = roundTimeS(timeS);
      if (pauseStartS !== null && endS > pauseStartS) {
        pauses.push({ startS: pauseStartS, endS, ...(isPauseAutomatic && { isAutomatic: true }) });
        pausedTimeS += endS - pauseStartS;
      }
      pauseStartS = null;
      lastDowntimeS = 0;
    },
  };
}
