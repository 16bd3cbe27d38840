import { clamp } from 'es-toolkit/math';
import { getUnit } from '../calc/units.js';
import { MAX_START_TIME_MS, MIN_START_TIME_MS } from '../constants/limits.js';
import { createLapCounter } from './createLapCounter.js';
import { createMotionFilter } from './createMotionFilter.js';
import { createReportBuilder } from './createReportBuilder.js';
import { createStopwatch } from './createStopwatch.js';
import { createTrackBuilder } from './createTrackBuilder.js';
import { createFixTimeResolver } from './gps/createFixTimeResolver.js';
import { MIN_GAP_S } from './gps/gpsQuality.js';
import { SPORT_PROFILES } from './gps/sportProfiles.js';

const AUTO_PAUSE_DELAY_S = 3;

const getUnitDistanceM = unitSystem => unitSystem && getUnit('distance', unitSystem).toStored(1);

// A literal gives every fix one shape, which keeps the filter's property reads fast.
const toFilterInput = ({ lat, lon, accuracyM, altitudeM, altitudeAccuracyM, speedMps }, t) => ({
  t,
  lat,
  lon,
  accuracyM,
  altitudeM,
  altitudeAccuracyM,
  speedMps,
});

function addAverageSpeed(totals) {
  const movingTimeS = Math.round(totals.movingTimeS);
  return { ...totals, avgSpeedMps: movingTimeS > 0 ? totals.distanceM / movingTimeS : null };
}

/** True for the states in which a recording takes fixes and sensor readings. */
export const isCapturing = status => status === 'recording' || status === 'autoPaused';

/**
 * The state machine of one recording. Its state depends only on the entries `{type, t, timeMs, …}`
 * that it is given, with `t` in seconds since the start, so replaying stored entries restores it
 * exactly. `status` is 'recording', 'autoPaused', 'paused' or 'interrupted'.
 */
export function createRecording(startEntry) {
  const { id, sport, isIndoor, equipmentIds, utcOffsetS, timeMs: startTimeMs } = startEntry;
  const stopwatch = createStopwatch();
  const track = createTrackBuilder(sport);
  const laps = createLapCounter();
  const splits = createLapCounter();
  const report = createReportBuilder();
  const resolveFixTime = createFixTimeResolver();
  const motionFilter = createMotionFilter(sport, handleGpsPoint);
  const completedSplits = [];
  let { options } = startEntry;
  let status = 'recording';
  let usesLocation = !isIndoor;
  let entryTimeS = 0;
  // The stretch since Start or Resume: `{startS, lastFixTimeS, lastMovingTimeS, lastPoint}`.
  let segment = { startS: 0 };

  const getMark = timeS =>
    Object.assign(track.getTotals(), {
      t: stopwatch.getEndS(timeS),
      durationS: stopwatch.getDurationS(timeS),
    });

  // If the signal was lost during the stop, as in a café, the movement is taken to have begun just
  // early enough to cover `stepM` at the average speed.
  function endAutoPause(timeS, stepM) {
    const { lastPoint } = segment;
    if (timeS - lastPoint.t < MIN_GAP_S) return runStopwatch(lastPoint.t);
    const { avgSpeedMps } = addAverageSpeed(track.getTotals());
    const speedMps = avgSpeedMps || SPORT_PROFILES[sport].slowSpeedMps;
    const startS = Math.max(lastPoint.t, timeS - stepM / speedMps);
    runStopwatch(startS);
    track.dropReadings(startS);
    track.addGpsPoint({ ...lastPoint, t: startS });
  }

  // A pause begins when the stop is detected, so the timer never runs backwards. It ends where the
  // movement began, so no distance is lost.
  function updateAutoPause({ t, isMoving, stepM }) {
    if (isMoving || stepM > 0 || !segment.lastPoint) {
      segment.lastMovingTimeS = t;
      if (status === 'autoPaused') endAutoPause(t, stepM);
    } else if (status === 'autoPaused') {
      track.dropReadings(t);
    }
  }

  function pauseIfStationary() {
    const stationaryTimeS = segment.lastPoint?.t - segment.lastMovingTimeS;
    if (status !== 'recording' || !(stationaryTimeS >= AUTO_PAUSE_DELAY_S)) return;
    track.endSegment(entryTimeS);
    stopwatch.pause(entryTimeS);
    status = 'autoPaused';
  }

  function handleGpsPoint(point) {
    updateAutoPause(point);
    segment.lastPoint = point;
    if (status === 'autoPaused') return;
    track.addGpsPoint(point);
    const mark = getMark(point.t);
    const unitSystem = options.autoLapUnitSystem ?? options.unitSystem;
    laps.advanceTo(mark, getUnitDistanceM(options.autoLapUnitSystem));
    splits.advanceTo(mark, getUnitDistanceM(unitSystem), (split, { distanceM, durationS }) => {
      completedSplits.push({ unitSystem, distanceM, durationS, splitDurationS: split.durationS });
    });
  }

  function addFix(entry) {
    const { t, rejection } = resolveFixTime(entry, segment.startS);
    const reason = rejection ?? motionFilter.addFix(toFilterInput(entry.fix, t));
    if (reason) return report.addRejectedFix(reason);
    report.addUsedFix(entry.fix);
    report.addFixInterval(t - (segment.lastFixTimeS ?? segment.startS));
    segment.lastFixTimeS = t;
    if (options.hasAutoPause) pauseIfStationary();
  }

  function runStopwatch(timeS) {
    stopwatch.resume(timeS);
    status = 'recording';
  }

  function endSegment(timeS) {
    if (!isCapturing(status)) return;
    motionFilter.endPath();
    if (usesLocation) report.addFixInterval(timeS - (segment.lastFixTimeS ?? segment.startS));
    track.endSegment(stopwatch.getEndS(timeS));
    segment = { startS: timeS };
  }

  const entryHandlers = {
    fix: addFix,
    lap: ({ t }) => laps.startLap(getMark(t)),

    reading({ t, values, step }) {
      track.addReading(t, values);
      if (step) motionFilter.addStep(t, step, segment.startS);
    },

    pause({ t }) {
      endSegment(t);
      stopwatch.pause(t);
      if (isCapturing(status)) status = 'paused';
    },

    resume({ t }) {
      if (isCapturing(status)) return;
      segment = { startS: t };
      runStopwatch(t);
    },

    // Without location the system may end the app at any time, so that time counts.
    interruption({ t }, previousTimeS) {
      if (isCapturing(status)) report.addInterruption(t - previousTimeS);
      endSegment(previousTimeS);
      if (usesLocation) stopwatch.pause(previousTimeS);
      status = 'interrupted';
    },

    locationOff({ t }) {
      endSegment(t);
      usesLocation = false;
      if (status === 'autoPaused') runStopwatch(t);
    },

    options(entry) {
      ({ options } = entry);
      if (status === 'autoPaused' && !options.hasAutoPause) runStopwatch(entry.t);
    },
  };

  const hasSignal = timeS => timeS - segment.lastFixTimeS < MIN_GAP_S;

  return {
    id,
    getStatus: () => status,
    getOptions: () => options,
    usesLocation: () => usesLocation,
    getRoutePoints: track.getRoutePoints,

    /** Returns the kilometre or mile splits that `entry` completed. A heartbeat only marks time. */
    applyEntry(entry) {
      const previousTimeS = entryTimeS;
      entryTimeS = entry.t;
      entryHandlers[entry.type]?.(entry, previousTimeS);
      if (status === 'recording' && !hasSignal(entry.t)) {
        motionFilter.flush();
        track.appendSensorPoints(usesLocation ? entry.t - MIN_GAP_S : entry.t - 1);
      }
      return completedSplits.splice(0);
    },

    /** What the live view shows at `timeS`, at a cost that does not grow with the recording. */
    getSnapshot(timeS) {
      const mark = getMark(timeS);
      const { lastPoint } = segment;
      const hasSpeed = hasSignal(timeS) || timeS - lastPoint?.t < MIN_GAP_S;
      return {
        id,
        sport,
        startTimeMs,
        status,
        usesLocation,
        hasDistance: usesLocation || mark.distanceM > 0 || lastPoint !== undefined,
        totals: addAverageSpeed({ ...mark, durationS: Math.round(mark.durationS) }),
        lap: addAverageSpeed(laps.getCurrentLap(mark)),
        speedMps: hasSpeed ? (lastPoint?.speedMps ?? null) : null,
        position: Number.isFinite(lastPoint?.lat)
          ? { lat: lastPoint.lat, lon: lastPoint.lon }
          : null,
        routePointCount: track.getRoutePointCount(),
      };
    },

    /** The ActivityDraft of a paused recording, which ends where the pause began. */
    buildDraft() {
      const mark = getMark(entryTimeS);
      const recordingReport = report.buildReport();
      return {
        source: 'recorded',
        sourceId: `recording:${id}`,
        sport,
        isIndoor: !usesLocation && recordingReport.usedFixCount === 0,
        equipmentIds,
        // A phone whose clock was reset must still be able to save.
        startTimeMs: clamp(startTimeMs, MIN_START_TIME_MS, MAX_START_TIME_MS),
        utcOffsetS,
        deviceTotals: { ...mark, elapsedS: mark.t },
        series: track.buildSeries(mark.t),
        laps: laps.listLaps(mark),
        pauses: stopwatch.listPauses(),
        recordingReport,
      };
    },
  };
}
