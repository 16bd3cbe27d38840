import { createFakeHealthDevice } from '@lapwing/test/fakes/createFakeHealthDevice.js';
import { buildWorkout } from '@lapwing/test/support/health/buildWorkout.js';
import { simulateHistory, simulateWorkout } from './simulatedWorkouts.js';

const STORAGE_KEY = 'lapwing-watch';
const WORKOUT_GAP_MS = 600_000;

/** A watch and the phone's health database. Its actions are stored and replayed after a reload. */
export function createWatchSimulator(storage, clock) {
  const { settings, actions = [] } = JSON.parse(storage.getItem(STORAGE_KEY)) ?? {};
  const device = createFakeHealthDevice(settings);
  const finishedWorkouts = [];

  function simulateNonOverlappingWorkout(kind, endMs) {
    const workout = simulateWorkout({ ...kind, endMs });
    const overlapping = finishedWorkouts.find(
      other => other.startMs < endMs && other.endMs > workout.startMs,
    );
    return overlapping
      ? simulateNonOverlappingWorkout(kind, overlapping.startMs - WORKOUT_GAP_MS)
      : workout;
  }

  const handlers = {
    /** `routeDelivery` is now, later or consent. */
    finishWorkout({ sport, isIndoor, isOffRoad, routeDelivery, nowMs }) {
      const workout = {
        ...simulateNonOverlappingWorkout({ sport, isIndoor, isOffRoad }, nowMs),
        needsRouteConsent: routeDelivery === 'consent' && sport !== 'strength' && !isIndoor,
      };
      finishedWorkouts.push(workout);
      device.saveWorkouts([routeDelivery === 'later' ? { ...workout, route: [] } : workout]);
    },
    deliverRoutes() {
      for (const { id, loadDetails } of finishedWorkouts)
        device.amendWorkout(id, { route: loadDetails().route });
    },
    copyLastWorkout({ nowMs }) {
      if (finishedWorkouts.length === 0) throw new Error('Finish a workout first.');
      device.saveWorkouts([{ ...finishedWorkouts.at(-1), id: `copy-${nowMs}` }]);
    },
    /** The watch's version of a phone recording: heart rate and totals, without a route. */
    mirrorRecording({ sport, startTimeMs, elapsedS, distanceM }) {
      device.saveWorkouts([
        buildWorkout({
          sport,
          startTime: startTimeMs,
          durationS: elapsedS,
          distanceM,
          hasRoute: false,
        }),
      ]);
    },
    loadHistory({ yearCount, nowMs }) {
      const { workouts, readings } = simulateHistory(nowMs, yearCount * 365);
      device.addReadings(readings);
      device.saveWorkouts(workouts);
    },
  };

  const saveState = () =>
    storage.setItem(STORAGE_KEY, JSON.stringify({ settings: device.getSettings(), actions }));
  for (const { name, parameters } of actions) handlers[name](parameters);
  device.subscribeToSettings(saveState);

  function runAction(name, actionParameters) {
    const parameters = { ...actionParameters, nowMs: Math.round(clock.getTimeMs()) };
    handlers[name](parameters);
    actions.push({ name, parameters });
    saveState();
  }

  return { device, runAction };
}
