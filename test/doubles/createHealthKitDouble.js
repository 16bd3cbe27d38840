const PREFIX = 'HKQuantityTypeIdentifier';
const ALL_TIME = { startMs: -Infinity, endMs: Infinity };
const ACTIVITY_TYPES = {
  run: 37,
  ride: 13,
  swim: 46,
  walk: 52,
  hike: 24,
  row: 35,
  strength: 50,
  other: 57,
};
// For each identifier, the device's name for it and the unit that the device's values are in.
const QUANTITIES = {
  HeartRate: ['hr', 'count/min'],
  RunningPower: ['powerW', 'W'],
  CyclingPower: ['powerW', 'W'],
  CyclingCadence: ['cadence', 'count/min'],
  StepCount: ['stepCount', 'count'],
  DistanceWalkingRunning: ['distanceM', 'm'],
  DistanceCycling: ['distanceM', 'm'],
  DistanceSwimming: ['distanceM', 'm'],
  RestingHeartRate: ['restHr', 'count/min'],
  BodyMass: ['weight', 'kg'],
  HeartRateVariabilitySDNN: ['hrv', 'ms'],
};
const SOURCE_REVISION = { source: { name: 'Workout', bundleIdentifier: 'com.apple.health.watch' } };

const toDates = ({ startMs, endMs = startMs }) => ({
  startDate: new Date(startMs),
  endDate: new Date(endMs),
});
const toRange = ({ date }) => ({
  startMs: Number(date.startDate),
  endMs: Number(date.endDate ?? Infinity),
});
const toQuantity = (quantity, unit) => (quantity == null ? undefined : { quantity, unit });
const toSample = sample => ({
  uuid: sample.id,
  ...toDates(sample),
  quantity: sample.value,
  sourceRevision: SOURCE_REVISION,
});
// The watch's core sleep, and the phone's time in bed around it.
const toSleepSamples = reading => [
  { ...toDates({ ...reading, startMs: reading.startMs - 600_000 }), value: 0 },
  { uuid: reading.id, ...toDates(reading), value: 3 },
];
const createError = (code, text) =>
  new Error(`Error Domain=com.apple.healthkit Code=${code} "${text}"`);

/** The JSON form of the HKWorkout for a workout of the fake device. */
export function toHealthKitWorkout(workout) {
  const { totals, pauses, legs } = workout;
  const pausedMs = pauses.reduce((sum, pause) => sum + pause.endMs - pause.startMs, 0);
  return {
    uuid: workout.id,
    ...toDates(workout),
    workoutActivityType: legs.length > 0 ? 82 : ACTIVITY_TYPES[workout.sport],
    duration: toQuantity((workout.endMs - workout.startMs - pausedMs) / 1000, 's'),
    totalDistance: toQuantity(totals.distanceM, 'meters'),
    totalEnergyBurned: toQuantity(totals.calories, 'kcal'),
    events: [
      ...pauses.flatMap(({ startMs, endMs }) => [
        { type: 1, ...toDates({ startMs }) },
        { type: 2, ...toDates({ startMs: endMs }) },
      ]),
      ...workout.laps.map(lap => ({ type: 3, ...toDates(lap) })),
    ],
    activities: (legs.length > 0 ? legs : [workout]).map(leg => ({
      ...toDates(leg),
      activityType: ACTIVITY_TYPES[leg.sport],
    })),
    metadata: {
      HKIndoorWorkout: workout.isIndoor,
      HKTimeZone: `Etc/GMT-${workout.utcOffsetS / 3600}`,
      HKWeatherTemperature: toQuantity(workout.weatherTempC, 'degC'),
      HKElevationAscended: toQuantity(totals.ascentM, 'm'),
    },
    device: { name: workout.deviceName },
    sourceRevision: SOURCE_REVISION,
  };
}

const toLocation = ({ timeMs, lat, lon, eleM }) => ({
  date: new Date(timeMs),
  latitude: lat,
  longitude: lon,
  altitude: eleM ?? 0,
  horizontalAccuracy: 3,
  verticalAccuracy: eleM === null ? -1 : 2,
  speed: -1,
});

/** @kingstinct/react-native-healthkit over a fake health device, on an iOS without rowing distance. */
export function createHealthKitDouble(device) {
  const liveProxies = new Set();
  const listenerRemovers = new Set();
  let requestedIdentifiers = [];
  let backgroundIdentifiers = [];

  function assertQueryAllowed(identifier, { limit, unit }) {
    if (typeof limit !== 'number') throw new TypeError('limit is required');
    if (!requestedIdentifiers.includes(identifier))
      throw createError(5, 'Authorization not determined');
    if (device.getSettings().isLocked)
      throw createError(6, 'Protected health data is inaccessible');
    const [typeName = 'sleepH', expectedUnit] = QUANTITIES[identifier.slice(PREFIX.length)] ?? [];
    if (unit !== expectedUnit) throw new Error(`${identifier} is in ${expectedUnit}, not ${unit}`);
    return typeName;
  }

  function createProxy({ id }) {
    const workout = device.getWorkout(id);
    const proxy = {
      ...toHealthKitWorkout(workout),
      toJSON: () => toHealthKitWorkout(workout),
      dispose: () => void liveProxies.delete(proxy),
      async getWorkoutRoutes() {
        assertQueryAllowed('HKWorkoutRouteTypeIdentifier', { limit: 0 });
        if (device.getSettings().failingIds.includes(id))
          throw new Error('Unexpected empty response');
        return workout.route.length > 0 ? [{ locations: workout.route.map(toLocation) }] : [];
      },
    };
    liveProxies.add(proxy);
    return proxy;
  }

  function queryWithAnchor({ anchor, limit, filter }, selectItem) {
    const isMatch = change => selectItem(change)?.endMs >= toRange(filter).startMs;
    const page = device.readChanges({ position: anchor && JSON.parse(anchor), limit, isMatch });
    if (!page) throw new Error('Error recreating HKQueryAnchor object');
    const deletedSamples = page.deletedIds.map(uuid => ({ uuid }));
    return [page, { deletedSamples, newAnchor: JSON.stringify(page.position) }];
  }

  const defineAnchoredQuery = toSamples => async (identifier, options) => {
    const typeName = assertQueryAllowed(identifier, options);
    const [page, reply] = queryWithAnchor(
      options,
      ({ reading }) => reading?.type === typeName && reading,
    );
    return { ...reply, samples: page.readings.flatMap(toSamples) };
  };

  const listReadings = (typeName, filter) =>
    device.listReadings(toRange(filter)).filter(({ type }) => type === typeName);

  async function configureBackgroundTypes(identifiers) {
    backgroundIdentifiers = identifiers;
    listenerRemovers.forEach(remove => remove());
    return true;
  }

  return {
    WorkoutActivityType: { 57: 'yoga' },
    isHealthDataAvailable: () => device.getSettings().isInstalled,
    isObjectTypeAvailable: identifier => identifier !== `${PREFIX}DistanceRowing`,
    getRequestStatusForAuthorization: async () => (device.getSettings().wasAsked ? 2 : 1),
    getEarliestAuthorizedSampleDates: async () => ({}),
    async requestAuthorization({ toRead, toShare }) {
      if (toShare) throw new Error('Lapwing must not ask to write');
      requestedIdentifiers = toRead;
      device.updateSettings({ wasAsked: true });
      // Also when the user refused.
      return true;
    },

    async queryWorkoutSamples({ filter, ...options }) {
      assertQueryAllowed('HKWorkoutTypeIdentifier', options);
      if (!device.isReadable('workout')) return [];
      return device
        .listWorkouts(filter.date ? toRange(filter) : ALL_TIME)
        .filter(({ id }) => filter.uuids?.includes(id) ?? true)
        .map(createProxy);
    },
    async queryWorkoutSamplesWithAnchor(options) {
      assertQueryAllowed('HKWorkoutTypeIdentifier', options);
      const [page, reply] = queryWithAnchor(options, ({ workout }) => workout);
      return { ...reply, workouts: page.workouts.map(createProxy) };
    },
    async queryQuantitySamples(identifier, { filter, ...options }) {
      const typeName = assertQueryAllowed(identifier, options);
      if (filter.workout) {
        if (!liveProxies.has(filter.workout)) throw new Error('WorkoutProxy has been disposed');
        return (device.getWorkout(filter.workout.uuid).samples[typeName] ?? []).map(toSample);
      }
      const samples =
        typeName === 'hr' ? device.listHeartRate(toRange(filter)) : listReadings(typeName, filter);
      return samples.map(toSample);
    },
    queryCategorySamples: async (identifier, options) =>
      listReadings(assertQueryAllowed(identifier, options), options.filter).flatMap(toSleepSamples),
    queryQuantitySamplesWithAnchor: defineAnchoredQuery(toSample),
    queryCategorySamplesWithAnchor: defineAnchoredQuery(toSleepSamples),

    configureBackgroundTypes,
    clearBackgroundTypes: () => configureBackgroundTypes([]),
    subscribeToChanges(typeIdentifier, callback) {
      const remove = device.subscribeToDeliveries(() => callback({ typeIdentifier }));
      listenerRemovers.add(remove);
      return { remove };
    },

    getLiveProxyCount: () => liveProxies.size,
    getBackgroundIdentifiers: () => backgroundIdentifiers,
  };
}
