/** Sorts pauses, joins those that overlap and drops empty ones. */
export function normalizePauses(pauses) {
  const mergedPauses = [];
  for (const { startS, endS } of [...pauses].sort((a, b) => a.startS - b.startS)) {
    const lastPause = mergedPauses[mergedPauses.length - 1];
    if (lastPause && startS <= lastPause.endS) lastPause.endS = Math.max(lastPause.endS, endS);
    else if (endS > startS) mergedPauses.push({ startS, endS });
  }
  return mergedPauses;
}

/** The time that normalized `pauses` take out of the range `startS`..`endS`. */
export function sumPausedTimeS(pauses, startS, endS) {
  return pauses.reduce(
    (sum, pause) => sum + Math.max(0, Math.min(endS, pause.endS) - Math.max(startS, pause.startS)),
    0,
  );
}

/** One flag for each point: 1 where a pause or segment break separates it from the previous one. */
export function buildBreakFlags(times, { pauses, breakIndexes }) {
  const breakFlags = new Uint8Array(times.length);
  for (const index of breakIndexes) breakFlags[index] = 1;
  if (pauses.length === 0) return breakFlags;
  let pauseIndex = 0;
  for (let index = 1, { length } = times; index < length; index++) {
    const previousTimeS = times[index - 1];
    while (pauseIndex > 0 && pauses[pauseIndex - 1].endS > previousTimeS) pauseIndex--;
    while (pauseIndex < pauses.length && pauses[pauseIndex].endS <= previousTimeS) pauseIndex++;
    if (pauseIndex < pauses.length && pauses[pauseIndex].startS < times[index]) {
      breakFlags[index] = 1;
    }
  }
  return breakFlags;
}

export function listFlaggedIndexes(flags) {
  const indexes = [];
  for (let index = flags.indexOf(1); index >= 0; index = flags.indexOf(1, index + 1)) {
    indexes.push(index);
  }
  return indexes;
}

// A JIT optimizes a loop sooner when it is entered often than when it runs long.
const MAX_RANGE_LENGTH = 1024;

/** Calls `visitRange(startIndex, endIndex)` for consecutive parts that have no break inside them. */
export function forEachUnbrokenRange(breakFlags, startIndex, endIndex, visitRange) {
  for (let index = startIndex; index < endIndex;) {
    const limitIndex = Math.min(endIndex, index + MAX_RANGE_LENGTH);
    const breakIndex = breakFlags.subarray(0, limitIndex).indexOf(1, index + 1);
    const nextIndex = breakIndex < 0 ? limitIndex : breakIndex;
    visitRange(index, nextIndex);
    index = nextIndex;
  }
}

/** The time since the start, `pauses` included, at which the timer reached `durationS`. */
export const findElapsedS = (pauses, durationS) =>
  pauses.reduce(
    (timeS, { startS, endS }) => (startS < timeS ? timeS + endS - startS : timeS),
    durationS,
  );
