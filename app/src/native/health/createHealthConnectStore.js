import { selectLargestGroup } from '@lapwing/shared/collections.js';
import {
  DAILY_TYPES,
  HEART_RATE_TYPE,
  toInterval,
  toReadings,
  toRoute,
  toWorkout,
  toWorkoutHeader,
  WORKOUT_QUANTITY_TYPES,
} from './healthConnectRecords.js';
import { mapHealthErrors } from './mapHealthErrors.js';

const SESSION_RECORD_TYPE = 'ExerciseSession';
const OPTIONAL_TYPES = [HEART_RATE_TYPE, ...WORKOUT_QUANTITY_TYPES, ...DAILY_TYPES];
const listRecordTypes = types => [
  SESSION_RECORD_TYPE,
  ...types.map(({ recordType }) => recordType),
];

// Requesting ExerciseRoute crashes the library; routes are granted in their own prompt.
const PERMISSIONS = [...listRecordTypes(OPTIONAL_TYPES), 'ReadHealthDataHistory'].map(
  recordType => ({
    accessType: 'read',
    recordType,
  }),
);
const ACCESS_STATUSES_BY_SDK_STATUS = { 1: 'unavailable', 2: 'notInstalled' };
const STORE_LISTING_URL = 'market://details?id=com.google.android.apps.healthdata';
// A session carries its whole route.
const SESSION_PAGE_SIZE = 20;
// A query matches a record by its start, and a series can start well before the workout.
const SERIES_LOOKBACK_MS = 3_600_000;
const POLL_INTERVAL_MS = 120_000;

const overlapsRange = (sample, { startMs, endMs }) =>
  sample.endMs >= startMs && sample.startMs <= endMs;

/** The `healthStore` adapter over react-native-health-connect. */
export function createHealthConnectStore(HealthConnect, Linking, appStateMonitor) {
  let isInitialized = false;

  // In the background, Health Connect can hide other apps' records without an error.
  async function readInForeground(promise) {
    const reply = await promise;
    if (!appStateMonitor.isForeground())
      throw new Error('isForeground() is false, so the reply may omit records');
    return reply;
  }

  // A prompt is an activity of its own, and its result arrives before the app is resumed.
  function waitUntilForeground() {
    if (appStateMonitor.isForeground()) return undefined;
    return new Promise(resolve => {
      const unsubscribe = appStateMonitor.subscribe(() => resolve(unsubscribe()));
    });
  }

  async function readGrantedRecordTypes() {
    isInitialized ||= await HealthConnect.initialize();
    const permissions = await HealthConnect.getGrantedPermissions();
    return permissions
      .filter(({ accessType }) => accessType === 'read')
      .map(({ recordType }) => recordType);
  }

  async function selectGranted(types) {
    const recordTypes = await readGrantedRecordTypes();
    return types.filter(({ recordType }) => recordTypes.includes(recordType));
  }

  /** Maps each page with `mapRecord`, as flatMap does, before it reads the next. */
  async function readRecords(recordType, { startMs, endMs }, mapRecord, options) {
    const [startTime, endTime] = [startMs, endMs].map(timeMs => new Date(timeMs).toISOString());
    const query = { timeRangeFilter: { operator: 'between', startTime, endTime }, ...options };
    const pages = [];
    let pageToken;
    do {
      const reply = await readInForeground(
        HealthConnect.readRecords(recordType, { ...query, pageToken }),
      );
      pages.push(reply.records.flatMap(mapRecord));
      pageToken = reply.pageToken;
    } while (pageToken);
    return pages.flat();
  }

  const readSessions = (range, mapSession) =>
    readRecords(SESSION_RECORD_TYPE, range, mapSession, { pageSize: SESSION_PAGE_SIZE });

  function readSamples(type, range, options) {
    const mapRecord = record =>
      type
        .readSamples(record)
        .filter(sample => overlapsRange(sample, range))
        .map(sample => ({ ...sample, dataOrigin: record.metadata.dataOrigin }));
    const queryRange = { startMs: range.startMs - SERIES_LOOKBACK_MS, endMs: range.endMs + 1 };
    return readRecords(type.recordType, queryRange, mapRecord, options);
  }

  async function getAccess() {
    const status = ACCESS_STATUSES_BY_SDK_STATUS[await HealthConnect.getSdkStatus()];
    const recordTypes = status ? [] : await readGrantedRecordTypes();
    if (!recordTypes.includes(SESSION_RECORD_TYPE)) {
      return { status: status ?? 'denied', missingTypes: [], earliestMs: null };
    }
    const missingNames = OPTIONAL_TYPES.filter(type => !recordTypes.includes(type.recordType)).map(
      ({ name }) => name,
    );
    return { status: 'granted', missingTypes: [...new Set(missingNames)], earliestMs: null };
  }

  async function requestAccess() {
    if (['denied', 'granted'].includes((await getAccess()).status)) {
      await HealthConnect.requestPermission(PERMISSIONS).finally(waitUntilForeground);
    }
    return getAccess();
  }

  // Only the source with the most samples counts, since two sensors must not alternate.
  async function readHeartRate(range) {
    const [type] = await selectGranted([HEART_RATE_TYPE]);
    return type
      ? selectLargestGroup(await readSamples(type, range), sample => sample.dataOrigin)
      : [];
  }

  // A session has no link to its samples, so they are matched by time and by the app that wrote them.
  async function readWorkout({ id, startMs }) {
    const [session] = await readSessions({ startMs, endMs: startMs + 1000 }, record =>
      record.metadata.id === id ? record : [],
    );
    if (!session) return null;
    const workout = toWorkout(session, HealthConnect.ExerciseType);
    const options = { dataOriginFilter: [session.metadata.dataOrigin] };
    const samples = { hr: await readHeartRate(workout) };
    for (const type of await selectGranted(WORKOUT_QUANTITY_TYPES)) {
      if (type.sports && !type.sports.includes(workout.sport)) continue;
      samples[type.name] = await readSamples(type, workout, options);
    }
    return { ...workout, samples };
  }

  async function readDailyReadings(range) {
    const readType = type =>
      readRecords(type.recordType, range, record => toReadings(record, type));
    return (await Promise.all((await selectGranted(DAILY_TYPES)).map(readType))).flat();
  }

  const listFeedRecordTypes = async () => listRecordTypes(await selectGranted(DAILY_TYPES));

  async function createCursor() {
    const recordTypes = await listFeedRecordTypes();
    const { nextChangesToken } = await readInForeground(HealthConnect.getChanges({ recordTypes }));
    return { recordTypes, changesToken: nextChangesToken };
  }

  async function readChanges({ recordTypes, changesToken }) {
    // A token fails for good once one of its types is revoked, and never covers a later grant.
    if (String(recordTypes) !== String(await listFeedRecordTypes())) return { isExpired: true };
    const reply = await readInForeground(HealthConnect.getChanges({ changesToken }));
    const records = reply.upsertionChanges.map(({ record }) => record);
    const isSession = ({ recordType }) => recordType === SESSION_RECORD_TYPE;
    return {
      workouts: records.filter(isSession).map(toWorkoutHeader),
      readings: records.filter(record => !isSession(record)).map(toInterval),
      deletedIds: reply.deletionChanges.map(({ recordId }) => recordId),
      cursor: { recordTypes, changesToken: reply.nextChangesToken },
      hasMore: reply.hasMore,
      isExpired: reply.changesTokenExpired,
    };
  }

  async function requestRoute(workoutId) {
    isInitialized ||= await HealthConnect.initialize();
    return HealthConnect.requestExerciseRoute(workoutId)
      .finally(waitUntilForeground)
      .then(toRoute, error => {
        // The library gives a refusal no code of its own.
        if (error.code === 'UNKNOWN_ERROR') return null;
        throw error;
      });
  }

  async function openSettings() {
    const { status } = await getAccess();
    if (status === 'notInstalled') await Linking.openURL(STORE_LISTING_URL);
    else if (status !== 'unavailable') HealthConnect.openHealthConnectSettings();
  }

  function getErrorCode({ code, message }) {
    if (!appStateMonitor.isForeground()) return 'health_background';
    if (/quota|rate limit/i.test(message)) return 'health_rate_limited';
    return code === 'PERMISSION_ERROR' ? 'health_denied' : null;
  }

  const methods = {
    getAccess,
    requestAccess,
    listWorkouts: range => readSessions(range, toWorkoutHeader),
    readWorkout,
    readHeartRate,
    readDailyReadings,
    createCursor,
    readChanges,
    requestRoute,
    openSettings,
  };

  return {
    ...mapHealthErrors(methods, getErrorCode),
    name: 'healthConnect',
    // Health Connect never notifies an app of changes, so an open app polls.
    hasBackgroundDelivery: false,
    setBackgroundDelivery: async () => {},
    subscribe(listener) {
      const intervalId = setInterval(
        () => appStateMonitor.isForeground() && listener(),
        POLL_INTERVAL_MS,
      );
      return () => clearInterval(intervalId);
    },
  };
}
