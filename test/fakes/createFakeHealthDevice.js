import { createObservableValue } from '@lapwing/shared/createObservableValue.js';

const DEFAULT_SETTINGS = {
  isInstalled: true,
  wasAsked: false,
  // The user's answers to the permission prompt and to the prompt for one route.
  isAllowed: true,
  deniedTypes: [],
  isRouteAllowed: true,
  isLocked: false,
  failingIds: [],
};

/**
 * A phone's health database and the user's choices about it. The fake `healthStore` and the doubles
 * of both health libraries each present it in their own form.
 */
export function createFakeHealthDevice(initialSettings) {
  const settings = createObservableValue({ ...DEFAULT_SETTINGS, ...initialSettings });
  const deliveryCount = createObservableValue(0);
  const workoutsById = new Map();
  const readingsById = new Map();
  const heartRateSamples = [];
  const changes = [];
  let epoch = crypto.randomUUID();

  const isReadable = typeName => {
    const { wasAsked, isAllowed, deniedTypes } = settings.getValue();
    return wasAsked && isAllowed && !deniedTypes.includes(typeName);
  };
  const startsIn = range => item => item.startMs >= range.startMs && item.startMs < range.endMs;
  const deliverChanges = () => deliveryCount.setValue(deliveryCount.getValue() + 1);

  function getWorkout(workoutId) {
    const { loadDetails, ...stored } = workoutsById.get(workoutId) ?? {};
    if (!stored.id) return null;
    const workout = { ...loadDetails?.(), ...stored };
    const samples = Object.entries(workout.samples).filter(([name]) => isReadable(name));
    return { ...workout, samples: Object.fromEntries(samples) };
  }

  return {
    getSettings: settings.getValue,
    subscribeToSettings: settings.subscribe,
    updateSettings: changedSettings =>
      settings.setValue({ ...settings.getValue(), ...changedSettings }),
    isReadable,

    /** Adds or replaces workouts. One with `loadDetails()` builds its other fields when it is read. */
    saveWorkouts(workouts, { isDelivered = true } = {}) {
      for (const workout of workouts) {
        workoutsById.set(workout.id, workout);
        changes.push({ workout });
      }
      if (isDelivered) deliverChanges();
    },
    /** Adds a route or samples as HealthKit does, without a change to the workout itself. */
    amendWorkout(workoutId, fields) {
      workoutsById.set(workoutId, { ...workoutsById.get(workoutId), ...fields });
      deliverChanges();
    },
    deleteWorkout: workoutId => void workoutsById.delete(workoutId),
    addReadings(newReadings) {
      for (const fields of newReadings) {
        const reading = { id: `reading-${changes.length}`, ...fields };
        readingsById.set(reading.id, reading);
        changes.push({ reading });
      }
    },
    deleteReading(readingId) {
      changes.push({ reading: readingsById.get(readingId) });
      readingsById.delete(readingId);
    },
    /** Heart rate that the watch measured outside a workout. */
    addHeartRate: samples => void heartRateSamples.push(...samples),
    expireCursors() {
      epoch = crypto.randomUUID();
    },

    getWorkout,
    listWorkouts: range =>
      [...workoutsById.values()].filter(startsIn(range)).sort((a, b) => a.startMs - b.startMs),
    listReadings: range =>
      [...readingsById.values()].filter(startsIn(range)).filter(({ type }) => isReadable(type)),
    listHeartRate: range => (isReadable('hr') ? heartRateSamples.filter(startsIn(range)) : []),
    subscribeToDeliveries: deliveryCount.subscribe,

    getEndPosition: () => ({ epoch, index: changes.length }),
    /** Up to `limit` of the changes that `isMatch` accepts. Null if `position` has expired. */
    readChanges({ position = { epoch, index: 0 }, limit, isMatch = () => true }) {
      if (position.epoch !== epoch) return null;
      const page = [];
      let { index } = position;
      for (; index < changes.length && page.length < limit; index++) {
        const { workout, reading } = changes[index];
        const isVisible = workout
          ? workoutsById.has(workout.id) && isReadable('workout')
          : isReadable(reading.type);
        if (isVisible && isMatch(changes[index])) page.push(changes[index]);
      }
      const readings = page.flatMap(({ reading }) => reading ?? []);
      return {
        workouts: page.flatMap(({ workout }) => workout ?? []),
        readings: readings.filter(({ id }) => readingsById.has(id)),
        deletedIds: readings.map(({ id }) => id).filter(id => !readingsById.has(id)),
        position: { epoch, index },
        hasMore: index < changes.length,
      };
    },
  };
}
