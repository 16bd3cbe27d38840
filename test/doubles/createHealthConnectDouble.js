const ALL_TIME = { startMs: -Infinity, endMs: Infinity };
const CHANGE_PAGE_SIZE = 10;
const WATCH_ORIGIN = 'com.example.watch';
const EXERCISE_TYPES = {
  run: 56,
  ride: 8,
  swim: 73,
  walk: 79,
  hike: 37,
  row: 53,
  strength: 70,
  other: 83,
};

const toTime = timeMs => new Date(timeMs).toISOString();
const toTimes = ({ startMs, endMs }) => ({ startTime: toTime(startMs), endTime: toTime(endMs) });
const toLength = lengthM => ({ inMeters: lengthM ?? 0 });
const createError = (code, message) => Object.assign(new Error(message), { code });

// For each record type, the device's name for it and the fields that hold a value.
const SERIES_TYPES = {
  HeartRate: ['hr', value => ({ beatsPerMinute: value })],
  Power: ['powerW', value => ({ power: { inWatts: value } })],
  CyclingPedalingCadence: ['cadence', value => ({ revolutionsPerMinute: value })],
  StepsCadence: ['cadence', value => ({ rate: 2 * value })],
};
const AMOUNT_TYPES = {
  Distance: ['distanceM', value => ({ distance: toLength(value) })],
  ElevationGained: ['ascentM', value => ({ elevation: toLength(value) })],
  TotalCaloriesBurned: [
    'calories',
    value => ({ energy: { inKilocalories: value, inCalories: 1000 * value } }),
  ],
};
const DAILY_TYPES = {
  RestingHeartRate: ['restHr', value => ({ beatsPerMinute: value })],
  Weight: ['weight', value => ({ weight: { inKilograms: value, inGrams: 1000 * value } })],
  HeartRateVariabilityRmssd: ['hrv', value => ({ heartRateVariabilityMillis: value })],
  SleepSession: ['sleepH'],
};
const RECORD_TYPES = {
  ExerciseSession: ['workout'],
  ...SERIES_TYPES,
  ...AMOUNT_TYPES,
  ...DAILY_TYPES,
};

const toLocations = route =>
  route.map(({ timeMs, lat, lon, eleM }) => ({
    time: toTime(timeMs),
    latitude: lat,
    longitude: lon,
    altitude: toLength(eleM),
  }));

function toExerciseRoute({ route, needsRouteConsent }) {
  if (needsRouteConsent) return { type: 'CONSENT_REQUIRED', route: [] };
  return { type: route.length > 0 ? 'DATA' : 'NO_DATA', route: toLocations(route) };
}

/** The ExerciseSession record for a workout of the fake device. */
export function toExerciseSession(workout) {
  return {
    ...toTimes(workout),
    recordType: 'ExerciseSession',
    exerciseType: EXERCISE_TYPES[workout.sport] + Number(workout.isIndoor),
    title: workout.title ?? null,
    notes: null,
    startZoneOffset: { totalSeconds: workout.utcOffsetS },
    laps: workout.laps.map(lap => ({ ...toTimes(lap), length: toLength(lap.distanceM) })),
    segments: workout.pauses.map(pause => ({ ...toTimes(pause), segmentType: 39 })),
    exerciseRoute: toExerciseRoute(workout),
    metadata: {
      id: workout.id,
      dataOrigin: WATCH_ORIGIN,
      device: { manufacturer: null, model: workout.deviceName },
    },
  };
}

function toDailyRecord(reading) {
  const [recordType, [, toFields]] = Object.entries(DAILY_TYPES).find(
    ([, [name]]) => name === reading.type,
  );
  const header = { recordType, metadata: { id: reading.id } };
  if (toFields)
    return {
      ...header,
      time: toTime(reading.startMs),
      zoneOffset: null,
      ...toFields(reading.value),
    };
  const awake = { startMs: reading.endMs, endMs: reading.endMs + 600_000 };
  const stages = [
    { ...toTimes(reading), stage: 4 },
    { ...toTimes(awake), stage: 1 },
  ];
  return {
    ...header,
    ...toTimes({ ...reading, endMs: awake.endMs }),
    endZoneOffset: null,
    stages,
  };
}

/** react-native-health-connect over a fake health device. Its prompts put the app in the background. */
export function createHealthConnectDouble(device, appStateMonitor) {
  let isInitialized = false;
  let requestedTypes = [];

  const isGranted = recordType =>
    requestedTypes.includes(recordType) && device.isReadable(RECORD_TYPES[recordType][0]);

  function assertGranted(recordTypes) {
    if (!isInitialized) throw createError('CLIENT_NOT_INITIALIZED', 'client is not initialized');
    if (!recordTypes.every(isGranted))
      throw createError('PERMISSION_ERROR', 'Caller lacks permission');
  }

  function showPrompt() {
    appStateMonitor.setForeground(false);
    setTimeout(() => appStateMonitor.setForeground(true), 0);
  }

  async function getGrantedPermissions() {
    assertGranted([]);
    return Object.keys(RECORD_TYPES)
      .filter(isGranted)
      .map(recordType => ({ accessType: 'read', recordType }));
  }

  function listSeriesRecords([name, toFields], workouts) {
    const sampleLists = workouts.map(({ samples }) => samples[name] ?? []);
    if (name === 'hr') sampleLists.push(device.listHeartRate(ALL_TIME));
    return sampleLists
      .filter(samples => samples.length > 0)
      .map(samples => ({
        ...toTimes({ ...samples[0], endMs: samples.at(-1).endMs }),
        samples: samples.map(({ startMs, value }) => ({
          time: toTime(startMs),
          ...toFields(value),
        })),
        metadata: { dataOrigin: WATCH_ORIGIN },
      }));
  }

  // The phone's own step counter covers the same time as the watch.
  function listAmountRecords([name, toFields], workouts) {
    const toRecord = (sample, dataOrigin) => ({
      ...toTimes(sample),
      ...toFields(sample.value),
      metadata: { dataOrigin },
    });
    return workouts.flatMap(workout => {
      const samples = workout.samples[name] ?? [{ ...workout, value: workout.totals[name] }];
      return [
        toRecord({ ...workout, value: 1 }, 'com.example.pedometer'),
        ...samples.filter(({ value }) => value).map(sample => toRecord(sample, WATCH_ORIGIN)),
      ];
    });
  }

  function listRecords(recordType) {
    const workouts = device.listWorkouts(ALL_TIME).map(({ id }) => device.getWorkout(id));
    if (recordType in SERIES_TYPES) return listSeriesRecords(SERIES_TYPES[recordType], workouts);
    if (recordType in AMOUNT_TYPES) return listAmountRecords(AMOUNT_TYPES[recordType], workouts);
    return [
      ...workouts.map(toExerciseSession),
      ...device.listReadings(ALL_TIME).map(toDailyRecord),
    ].filter(record => record.recordType === recordType);
  }

  return {
    ExerciseType: { RUNNING: 56, YOGA: 83 },
    getSdkStatus: async () => (device.getSettings().isInstalled ? 3 : 2),
    async initialize() {
      if (!device.getSettings().isInstalled)
        throw createError('SERVICE_UNAVAILABLE', 'Service not available');
      return (isInitialized = true);
    },
    getGrantedPermissions,
    requestPermission(permissions) {
      requestedTypes = permissions.map(({ recordType }) => recordType);
      if (
        requestedTypes.includes('ExerciseRoute') ||
        permissions.some(({ accessType }) => accessType !== 'read')
      ) {
        throw new Error('Lapwing must not ask for ExerciseRoute or to write');
      }
      showPrompt();
      device.updateSettings({ wasAsked: true });
      return getGrantedPermissions();
    },

    async readRecords(
      recordType,
      { timeRangeFilter, dataOriginFilter, pageSize = 1000, pageToken },
    ) {
      assertGranted([recordType]);
      const records = listRecords(recordType).filter(
        ({ time, startTime = time, metadata }) =>
          appStateMonitor.isForeground() &&
          startTime >= timeRangeFilter.startTime &&
          startTime < timeRangeFilter.endTime &&
          (dataOriginFilter?.includes(metadata.dataOrigin) ?? true),
      );
      if (records.some(({ metadata }) => device.getSettings().failingIds.includes(metadata?.id))) {
        throw createError('IO_EXCEPTION', 'Read failed');
      }
      const endIndex = Number(pageToken ?? 0) + pageSize;
      return {
        records: records.slice(endIndex - pageSize, endIndex),
        pageToken: endIndex < records.length ? String(endIndex) : '',
      };
    },

    async getChanges(options) {
      const { recordTypes, position = device.getEndPosition() } = options.changesToken
        ? JSON.parse(options.changesToken)
        : options;
      assertGranted(recordTypes);
      const page = device.readChanges({ position, limit: CHANGE_PAGE_SIZE });
      const sessions = page?.workouts.map(({ id }) => toExerciseSession(device.getWorkout(id)));
      const records = page ? [...sessions, ...page.readings.map(toDailyRecord)] : [];
      return {
        upsertionChanges: records.map(record => ({ record })),
        deletionChanges: page?.deletedIds.map(recordId => ({ recordId })) ?? [],
        nextChangesToken: JSON.stringify({ recordTypes, position: page?.position }),
        hasMore: page?.hasMore ?? false,
        changesTokenExpired: !page,
      };
    },

    async requestExerciseRoute(recordId) {
      showPrompt();
      if (device.getSettings().isRouteAllowed)
        return toLocations(device.getWorkout(recordId).route);
      throw createError('UNKNOWN_ERROR', 'Request to access exercise route denied');
    },
  };
}
