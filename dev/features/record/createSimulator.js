import { listTrackFixes } from '@lapwing/test/support/gps/listTrackFixes.js';
import { CRUISE_SPEEDS_MPS, simulateMotion } from '@lapwing/test/support/gps/simulateMotion.js';
import { createRandom } from '@lapwing/test/support/gps/simulateOuting.js';
import { chooseEffort, createMotionPlayer, listStreetFixes, replayTrack } from './athleteMotion.js';
import { createMeasurementEmitter } from './createMeasurementEmitter.js';
import { createRouteSteering } from './createRouteSteering.js';
import { createStoredState } from './createStoredState.js';

const TICK_INTERVAL_MS = 100;
const HILL_HEIGHT_M = 40;

function createRouteMotion(routeName, sport) {
  if (routeName === 'streets') return replayTrack(listStreetFixes(CRUISE_SPEEDS_MPS[sport]));
  const random = createRandom(1);
  return simulateMotion({ routeName, sport, random, hasStops: false, hillHeightM: HILL_HEIGHT_M });
}

/**
 * Moves an athlete along the route of `settings` while a recording is in progress, one step for each
 * second of the injected clock. At other times the athlete waits at the route's start.
 */
export function createSimulator(adapters, settings) {
  const { clock } = adapters;
  const emitMeasurements = createMeasurementEmitter(adapters);
  const progress = createStoredState('dev:routeProgress', {
    recordingId: null,
    sport: 'run',
    stepCount: 0,
  });
  const routeSteering = createRouteSteering();
  let activityFixes = null;
  let nextStepTimeMs = 0;
  let workoutStep = null;
  let getRouteState;
  let state;

  function restoreMotion() {
    const { sport, stepCount } = progress.getValue();
    const motion = activityFixes
      ? replayTrack(activityFixes)
      : createRouteMotion(
          settings.getValue().routeName,
          sport in CRUISE_SPEEDS_MPS ? sport : 'walk',
        );
    getRouteState = createMotionPlayer(motion);
    state = getRouteState(stepCount);
  }

  function restartRoute(changes) {
    progress.updateValue({ ...changes, stepCount: 0 });
    restoreMotion();
  }

  function runStep() {
    const { recordingId, sport, stepCount } = progress.getValue();
    const isMoving = recordingId !== null && settings.getValue().isMoving;
    if (isMoving) {
      const { speedMps } = getRouteState(stepCount);
      const effort = chooseEffort(workoutStep, settings.getValue().adherence, speedMps);
      const nextStepCount = stepCount + (effort.speedMps / speedMps || 1);
      state = { ...getRouteState(nextStepCount), ...(workoutStep && effort) };
      progress.updateValue({ stepCount: nextStepCount });
    }
    const athleteState = routeSteering.steerAthlete(
      isMoving ? state : { ...state, speedMps: 0 },
      settings.getValue().isOffRoute,
    );
    emitMeasurements(athleteState, { ...settings.getValue(), sport });
  }

  function fastForward(durationMs) {
    // A throttled background tab misses steps, which are not made up for.
    nextStepTimeMs = Math.max(nextStepTimeMs, clock.getMonotonicTimeMs() - 5 * TICK_INTERVAL_MS);
    let remainingMs = durationMs;
    for (;;) {
      const waitMs = Math.max(0, nextStepTimeMs - clock.getMonotonicTimeMs());
      if (waitMs > remainingMs) return clock.advanceTime(remainingMs);
      clock.advanceTime(waitMs);
      remainingMs -= waitMs;
      nextStepTimeMs += 1000;
      runStep();
    }
  }

  function handleTick() {
    const speedFactor = progress.getValue().recordingId ? settings.getValue().speedFactor : 1;
    fastForward((speedFactor - 1) * TICK_INTERVAL_MS);
  }

  function handleRecorderState({ recording }) {
    routeSteering.handleRecording(recording);
    const recordingId = recording?.id ?? null;
    const sport = recording?.sport;
    const previous = progress.getValue();
    workoutStep = recording?.guidance.workout?.step;
    if (recordingId !== previous.recordingId || sport !== previous.sport)
      restartRoute({ recordingId, sport });
  }

  async function loadActivityFixes(services, activityId) {
    const fixes = listTrackFixes(await services.activities.getSeries(activityId));
    if (fixes.length === 0) throw new Error('This activity has no route.');
    activityFixes = fixes;
  }

  function selectRoute(routeName) {
    activityFixes = null;
    settings.updateValue({ routeName, activityId: null });
    restartRoute();
  }

  // No state is published while time is skipped, so the athlete goes by what is spoken.
  adapters.speechService.cues.subscribe(cues => {
    if (cues.at(-1).type === 'step') workoutStep = cues.at(-1).step;
  });

  restoreMotion();
  return {
    fastForward,
    selectRoute,

    async selectActivity(services, activityId) {
      await loadActivityFixes(services, activityId);
      settings.updateValue({ activityId });
      restartRoute();
    },

    /** Starts following the recorder of `services`. Returns the function that stops it. */
    followRecorder(services) {
      const { activityId, routeName } = settings.getValue();
      if (activityId)
        loadActivityFixes(services, activityId).then(restoreMotion, () => selectRoute(routeName));
      const intervalId = setInterval(handleTick, TICK_INTERVAL_MS);
      const unsubscribe = services.subscribe(
        event => event.type === 'recorderState' && handleRecorderState(event.state),
      );
      return () => {
        clearInterval(intervalId);
        unsubscribe();
      };
    },
  };
}
