import { mapValues } from 'es-toolkit/object';
import { pickSportFields } from '../constants/sports.js';
import { SECONDS_PER_HOUR } from '../constants/time.js';
import { recordingOptionsSchema } from '../schemas/recording.js';
import { createLaps } from './createLaps.js';
import { createMotionFilter } from './createMotionFilter.js';
import { createStopwatch } from './createStopwatch.js';
import { createTrackBuilder, roundTimeS } from './createTrackBuilder.js';
import { createFixTimeResolver } from './gps/createFixTimeResolver.js';
import { MIN_GAP_S } from './gps/gpsQuality.js';
import { SPORT_PROFILES } from './gps/sportProfiles.js';
import { GUIDE_FACTORIES } from './guides/index.js';
import { createReportBuilder } from './recordingReport.js';

const AUTO_PAUSE_DELAY_S = 3;
// A time-only recording that is reopened later than this is taken to have been forgotten.
const MAX_COUNTED_DOWNTIME_S = 3 * SECONDS_PER_HOUR;

// A journal of an earlier release lacks the newer options.
const DEFAULT_OPTIONS = recordingOptionsSchema.parse({});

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
 * The state machine of one sport in a recording. Times are in seconds since the leg's start.
 * `status` is 'recording', 'autoPaused', 'paused' or 'interrupted'.
 */
export function createLeg(setup, onCue) {
  const { sport, isIndoor, equipmentIds } = setup;
  const sportFields = pickSportFields(setup);
  let options = { ...DEFAULT_OPTIONS, ...setup.options };
  let usedSensors = [];
  let status = 'recording';
  let usesLocation = !isIndoor;
  let entryTimeS = 0;
  // The stretch since Start or Resume: `{startS, lastFixTimeS, lastMovingTimeS, lastPoint}`.
  let segment = { startS: 0 };
  // When the process was last seen capturing, until the user resumes or saves; else null.
  let interruptionStartS = null;

  const stopwatch = createStopwatch();
  const track = createTrackBuilder(setup);
  const report = createReportBuilder(setup);
  const resolveFixTime = createFixTimeResolver();
  const motionFilter = createMotionFilter(sport, handlePoint);
  const guideHost = {
    addCue: cue => onCue({ sport, unitSystem: options.unitSystem, ...cue }),
    getOptions: () => options,
    getStatus: () => status,
    getRoutePoints: track.getRoutePoints,
    hasStep: () => Boolean(laps.getStep()),
  };
  const laps = createLaps(setup, guideHost);
  const guidesByName = {
    ...mapValues(GUIDE_FACTORIES, createGuide => createGuide(setup, guideHost)),
    workout: laps.workoutGuide ?? {},
  };
  const guides = Object.values(guidesByName);

  const getMark = timeS => track.getMark(stopwatch.getTimes(timeS));
  const hasSignal = timeS => timeS - segment.lastFixTimeS < MIN_GAP_S;

  function runStopwatch(timeS) {
    stopwatch.resume(timeS);
    status = 'recording';
  }

  // Standing still is how a timed recovery is done.
  function canAutoPause() {
    const step = laps.getStep();
    return options.hasAutoPause && !(step?.kind === 'recovery' && step.length?.type === 'time');
  }

  function cancelAutoPause({ t }) {
    if (status !== 'autoPaused') return;
    track.dropReadings(t);
    runStopwatch(t);
  }

  // If the signal was lost during the stop, as in a café, the movement is taken to have begun just
  // early enough to cover `stepM` at the average speed.
  function endAutoPause(timeS, stepM) {
    const { lastPoint } = segment;
    if (timeS - lastPoint.t < MIN_GAP_S) return runStopwatch(lastPoint.t);
    const { avgSpeedMps } = addAverageSpeed(getMark(timeS));
    const speedMps = avgSpeedMps || SPORT_PROFILES[sport].slowSpeedMps;
    const startPoint = { ...lastPoint, t: Math.max(lastPoint.t, timeS - stepM / speedMps) };
    cancelAutoPause(startPoint);
    track.addGpsPoint(startPoint);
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
    stopwatch.pause(entryTimeS, true);
    status = 'autoPaused';
  }

  function handlePoint(point) {
    updateAutoPause(point);
    segment.lastPoint = point;
    if (status === 'autoPaused') return;
    track.addGpsPoint(point);
    const mark = getMark(point.t);
    laps.advanceToPoint(mark);
    for (const guide of guides) guide.handlePoint?.(point, mark);
  }

  function addFix(entry) {
    const { t, rejection } = resolveFixTime(entry, segment.startS);
    const fix = toFilterInput(entry.fix, t);
    const reason = rejection ?? motionFilter.addFix(fix);
    if (reason) return report.addRejectedFix(reason);
    report.addUsedFix(fix);
    segment.lastFixTimeS = t;
    const mark = getMark(t);
    for (const guide of guides) guide.handleFix?.(fix, mark);
    if (canAutoPause()) pauseIfStationary();
  }

  function endSegment(timeS) {
    motionFilter.endPath();
    track.endSegment(stopwatch.getEndS(timeS));
    segment = { startS: timeS };
  }

  function stopCapturing(timeS, isAutomatic) {
    endSegment(timeS);
    report.endSegment(timeS);
    stopwatch.pause(timeS, isAutomatic);
  }

  // Without location the system may end the app at any time, so that time counts.
  function countDowntime(timeS, isConfirmed) {
    if (interruptionStartS === null || usesLocation) return;
    const downtimeS = roundTimeS(timeS) - roundTimeS(interruptionStartS);
    stopwatch.setDowntime(isConfirmed || downtimeS <= MAX_COUNTED_DOWNTIME_S ? downtimeS : 0);
  }

  const entryHandlers = {
    sensor: ({ sensor }) => void (usedSensors = [...usedSensors, sensor]),
    fix: addFix,

    reading({ t, values, step }) {
      track.addReading(t, values);
      if (step) motionFilter.addStep(t, step);
    },

    lap({ t }) {
      laps.advanceToTime(getMark(t));
      laps.handleLapPress(t, getMark(t));
    },

    pause({ t }) {
      if (!isCapturing(status)) return;
      stopCapturing(t, false);
      status = 'paused';
    },

    resume({ t }) {
      if (isCapturing(status)) return;
      countDowntime(t);
      interruptionStartS = null;
      segment = { startS: t };
      report.startSegment(t);
      runStopwatch(t);
    },

    interruption({ t, isDowntimeConfirmed }, previousTimeS) {
      if (isCapturing(status)) {
        stopCapturing(previousTimeS, true);
        interruptionStartS = previousTimeS;
        report.startInterruption();
        report.extendInterruption(t - previousTimeS);
      }
      countDowntime(t, isDowntimeConfirmed);
      status = 'interrupted';
    },

    // No fix will tell when the stop ends.
    locationLost: cancelAutoPause,

    locationOff(entry) {
      if (isCapturing(status)) endSegment(entry.t);
      usesLocation = false;
      cancelAutoPause(entry);
    },

    options(entry) {
      options = { ...DEFAULT_OPTIONS, ...entry.options };
    },
  };

  /** What the user needs to say when an interrupted time-only leg ended; null for any other. */
  function describeOpenEnd({ t, durationS }) {
    if (interruptionStartS === null || usesLocation) return null;
    const toDurationS = timeS => Math.round(durationS + timeS - t);
    return {
      lastSeenDurationS: toDurationS(interruptionStartS),
      maxDurationS: toDurationS(roundTimeS(entryTimeS)),
      pauses: [...stopwatch.listPauses()],
    };
  }

  return {
    sport,
    getStatus: guideHost.getStatus,
    getOptions: guideHost.getOptions,
    usesLocation: () => usesLocation,
    hasSensor: sensorId => usedSensors.some(({ id }) => id === sensorId),
    isLapTimed: laps.isTimed,
    getRoutePoints: track.getRoutePoints,

    applyEntry(entry) {
      const previousTimeS = entryTimeS;
      entryTimeS = entry.t;
      if (interruptionStartS !== null) report.extendInterruption(entry.t - previousTimeS);
      entryHandlers[entry.type]?.(entry, previousTimeS);
      if (status === 'recording' && !hasSignal(entry.t)) {
        motionFilter.flush();
        track.appendSensorPoints(usesLocation ? entry.t - MIN_GAP_S : entry.t - 1);
      }
      const mark = getMark(entry.t);
      laps.advanceToTime(mark);
      if (!canAutoPause()) cancelAutoPause(entry);
      for (const guide of guides) guide.handleEntry?.(entry, mark);
    },

    /** What the live view shows at `timeS`, at a cost that does not grow with the recording. */
    getSnapshot(timeS) {
      const mark = getMark(timeS);
      const { lastPoint } = segment;
      const hasSpeed = timeS - lastPoint?.t < MIN_GAP_S || hasSignal(timeS);
      return {
        ...sportFields,
        isIndoor,
        equipmentIds,
        sensors: usedSensors,
        status,
        usesLocation,
        hasDistance: usesLocation || mark.distanceM > 0 || lastPoint !== undefined,
        totals: addAverageSpeed({ ...mark, durationS: Math.round(mark.durationS) }),
        lap: laps.getCurrentLap(mark),
        speedMps: hasSpeed ? (lastPoint?.speedMps ?? null) : null,
        position: Number.isFinite(lastPoint?.lat)
          ? { lat: lastPoint.lat, lon: lastPoint.lon }
          : null,
        routePointCount: track.getRoutePointCount(),
        hasTimedCues: guideHost.hasStep() || (laps.isTimed() && options.hasSpokenLaps),
        openEnd: describeOpenEnd(mark),
        guidance: mapValues(guidesByName, guide => guide.getSnapshot?.(mark) ?? null),
      };
    },

    /** The measured part of a paused leg's ActivityDraft. It ends where the pause began. */
    buildDraft() {
      const mark = getMark(entryTimeS);
      const recordingReport = report.buildReport();
      return {
        ...sportFields,
        title: setup.workout?.name,
        isIndoor: !usesLocation && recordingReport.usedFixCount === 0,
        equipmentIds,
        sensors: usedSensors,
        deviceTotals: { ...mark, elapsedS: mark.t },
        hasFinalTotals: true,
        series: track.buildSeries(mark.t),
        laps: laps.listLaps(mark),
        pauses: stopwatch.listPauses(),
        recordingReport,
      };
    },
  };
}
