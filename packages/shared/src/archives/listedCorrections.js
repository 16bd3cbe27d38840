// A service keeps the file as it was uploaded. What the user changed shows only in its list.
import { computeDistanceM } from '../calc/geo.js';

// Services round times, and differ by a few seconds about when an activity ends.
const TIME_TOLERANCE_S = 10;
const DISTANCE_TOLERANCE_M = 10;
// A service can count from when the device was started, and its file from the first position.
const MAX_START_DELAY_MS = 30 * 60_000;
// Of a distance that the service has computed from the file's points.
const RECOMPUTED_DISTANCE_TOLERANCE = 0.01;

/** The distance of the points between two times of a file's series. */
function sumDistanceM({ t = [], distM, lat, lon }, startS = -Infinity, endS = Infinity) {
  const hasOdometer = distM?.some(value => value > 0);
  let [sumM, previous] = [0, null];
  for (let index = 0; index < t.length; index++) {
    const hasValue = hasOdometer ? Number.isFinite(distM[index]) : Boolean(lat?.[index]);
    if (!hasValue || t[index] < startS || t[index] > endS) continue;
    previous ??= index;
    sumM += hasOdometer
      ? Math.max(0, distM[index] - distM[previous])
      : computeDistanceM(lat[previous], lon[previous], lat[index], lon[index]);
    previous = index;
  }
  return sumM;
}

/** A file's own totals, or else those of its raw points. */
export function getFileTotals({ deviceTotals = {}, series = {} }) {
  const elapsedS = deviceTotals.elapsedS || series.t?.at(-1) || deviceTotals.durationS;
  return {
    elapsedS,
    durationS: deviceTotals.durationS || elapsedS,
    get distanceM() {
      return deviceTotals.distanceM || sumDistanceM(series);
    },
  };
}

/** The listed period, if it is a part of the file's and has the listed distance. */
function findKeptRange({ startTimeMs, deviceTotals: listed }, fileDraft) {
  const { series = {} } = fileDraft;
  const file = getFileTotals(fileDraft);
  const startS = (startTimeMs - fileDraft.startTimeMs) / 1000;
  const endS = startS + listed.elapsedS;
  const isPart =
    series.t?.length > 0 &&
    listed.elapsedS > 0 &&
    listed.elapsedS < Math.min(file.elapsedS, series.t.at(-1) - series.t[0]) - TIME_TOLERANCE_S &&
    startS > -TIME_TOLERANCE_S &&
    endS < series.t.at(-1) + TIME_TOLERANCE_S;
  // Some rows give the timer time as the elapsed time.
  const isTimerTime = Math.abs(listed.elapsedS - file.durationS) < TIME_TOLERANCE_S;
  if (!isPart) return null;
  const getErrorM = distanceM => Math.abs(distanceM - listed.distanceM);
  const isConfirmed =
    listed.distanceM > 0 && file.distanceM > 0
      ? getErrorM(sumDistanceM(series, startS, endS)) <= getErrorM(file.distanceM)
      : !isTimerTime;
  return isConfirmed ? { startMs: startTimeMs, endMs: startTimeMs + listed.elapsedS * 1000 } : null;
}

/**
 * A draft's `corrections` that turn `fileDraft` into what `listedDraft` says. A service that does not
 * copy the device's totals recomputes the distance of a route, which is no correction.
 */
export function findListedCorrections(listedDraft, fileDraft, { copiesDeviceTotals }) {
  const keptRange = findKeptRange(listedDraft, fileDraft);
  if (keptRange) return { keptRange };

  const { startTimeMs, utcOffsetS, deviceTotals: listed } = listedDraft;
  const { deviceTotals: device = {}, series = {} } = fileDraft;
  const corrections = {};
  const isMoved = Math.abs(startTimeMs - fileDraft.startTimeMs) > MAX_START_DELAY_MS;
  if (copiesDeviceTotals && isMoved) corrections.start = { startTimeMs, utcOffsetS };
  const isCopied = name => copiesDeviceTotals && device[name] > 0 && listed[name] > 0;
  if (isCopied('durationS') && Math.abs(listed.durationS - device.durationS) > TIME_TOLERANCE_S)
    corrections.durationS = listed.durationS;
  if (isCopied('distanceM') || (listed.distanceM > 0 && !series.lat?.some(Boolean))) {
    const { distanceM } = getFileTotals(fileDraft);
    const toleranceM = isCopied('distanceM') ? 0 : RECOMPUTED_DISTANCE_TOLERANCE * distanceM;
    if (Math.abs(listed.distanceM - distanceM) > Math.max(toleranceM, DISTANCE_TOLERANCE_M))
      corrections.distanceM = listed.distanceM;
  }
  return corrections;
}
