import { selectLargestGroup } from '@lapwing/shared/collections.js';
import { createHealthKitFeed, takeWorkoutHeaders } from './createHealthKitFeed.js';
import {
  DAILY_TYPES,
  HEART_RATE_TYPE,
  ROUTE_IDENTIFIER,
  WORKOUT_IDENTIFIER,
  WORKOUT_QUANTITY_TYPES,
} from './healthKitTypes.js';
import { toInterval, toRoute, toWorkout } from './healthKitWorkout.js';
import { mapHealthErrors } from './mapHealthErrors.js';

const OBSERVED_IDENTIFIERS = [WORKOUT_IDENTIFIER, ROUTE_IDENTIFIER];
const IMMEDIATE_FREQUENCY = 1;
const SHOULD_REQUEST_STATUS = 1;
// Unspecified, core, deep and REM sleep. The other values are in bed and awake.
const ASLEEP_VALUES = [1, 3, 4, 5];
const HEALTH_APP_URL = 'x-apple-health://';

// The library passes on only the description of an HKError.
const NOT_REQUESTED_PATTERN = /healthkit Code=5\b|not determined/i;
const LOCKED_PATTERN = /healthkit Code=6\b|inaccessible/i;

const toSample = sample => ({ ...toInterval(sample), value: sample.quantity });
const getSourceName = sample => sample.sourceRevision.source.bundleIdentifier;
const toDateFilter = ({ startMs, endMs }, options) => ({
  date: { startDate: new Date(startMs), endDate: new Date(endMs), ...options },
});

/** The `healthStore` adapter over @kingstinct/react-native-healthkit. */
export function createHealthKitStore(HealthKit, Linking) {
  // Power and cadence types exist only on later versions of iOS.
  const isAvailable = ({ identifier }) => HealthKit.isObjectTypeAvailable(identifier);

  // Without `unit`, the user's preferred unit would apply. A `limit` of 0 means all.
  const queryQuantity = ({ identifier, unit }, filter) =>
    HealthKit.queryQuantitySamples(identifier, { limit: 0, ascending: true, unit, filter }).catch(
      error => {
        // An iOS update can add a type that the user has not been asked about.
        if (NOT_REQUESTED_PATTERN.test(error.message)) return [];
        throw error;
      },
    );

  async function getAccess() {
    const access = { missingTypes: [], earliestMs: null };
    if (!HealthKit.isHealthDataAvailable()) return { ...access, status: 'unavailable' };
    const toRead = [WORKOUT_IDENTIFIER];
    if ((await HealthKit.getRequestStatusForAuthorization({ toRead })) === SHOULD_REQUEST_STATUS) {
      return { ...access, status: 'notRequested' };
    }
    const earliestDates = await HealthKit.getEarliestAuthorizedSampleDates(toRead);
    const earliestMs = earliestDates[WORKOUT_IDENTIFIER]?.getTime() ?? null;
    return { ...access, status: 'undisclosed', earliestMs };
  }

  async function requestAccess() {
    if (HealthKit.isHealthDataAvailable()) {
      const types = [HEART_RATE_TYPE, ...WORKOUT_QUANTITY_TYPES, ...DAILY_TYPES].filter(
        isAvailable,
      );
      const toRead = [...OBSERVED_IDENTIFIERS, ...types.map(({ identifier }) => identifier)];
      await HealthKit.requestAuthorization({ toRead });
    }
    return getAccess();
  }

  async function listWorkouts(range) {
    const filter = toDateFilter(range, { strictStartDate: true });
    return takeWorkoutHeaders(
      await HealthKit.queryWorkoutSamples({ limit: 0, ascending: true, filter }),
    );
  }

  // Only the source with the most samples counts, since two sensors must not alternate.
  async function readHeartRate(range) {
    const samples = await queryQuantity(HEART_RATE_TYPE, toDateFilter(range));
    return selectLargestGroup(samples, getSourceName).map(toSample);
  }

  // Many apps save samples without linking them to their workout.
  async function readWorkoutQuantity(type, proxy) {
    const linkedSamples = await queryQuantity(type, { workout: proxy });
    if (linkedSamples.length > 0) return linkedSamples.map(toSample);
    if (type === HEART_RATE_TYPE) return readHeartRate(toInterval(proxy));
    const sourceName = getSourceName(proxy);
    const samples = await queryQuantity(type, toDateFilter(toInterval(proxy)));
    return samples.filter(sample => getSourceName(sample) === sourceName).map(toSample);
  }

  async function readWorkoutProxy(proxy) {
    const workout = toWorkout(proxy.toJSON(), HealthKit.WorkoutActivityType);
    const sports = [workout, ...workout.legs].flatMap(({ sport, subSport }) => [sport, subSport]);
    const samples = { hr: await readWorkoutQuantity(HEART_RATE_TYPE, proxy) };
    for (const type of WORKOUT_QUANTITY_TYPES) {
      if (!type.sports.some(sport => sports.includes(sport)) || !isAvailable(type)) continue;
      samples[type.name] = (samples[type.name] ?? []).concat(
        await readWorkoutQuantity(type, proxy),
      );
    }
    return { ...workout, samples, route: toRoute(await proxy.getWorkoutRoutes()) };
  }

  async function readWorkout({ id }) {
    const [proxy] = await HealthKit.queryWorkoutSamples({ limit: 1, filter: { uuids: [id] } });
    return proxy ? readWorkoutProxy(proxy).finally(() => proxy.dispose()) : null;
  }

  async function readDailyType(type, filter) {
    const samples = type.isCategory
      ? (await HealthKit.queryCategorySamples(type.identifier, { limit: 0, filter })).filter(
          ({ value }) => ASLEEP_VALUES.includes(value),
        )
      : await queryQuantity(type, filter);
    return samples.map(sample => ({ id: sample.uuid, type: type.name, ...toSample(sample) }));
  }

  async function readDailyReadings(range) {
    return (
      await Promise.all(DAILY_TYPES.map(type => readDailyType(type, toDateFilter(range))))
    ).flat();
  }

  async function setBackgroundDelivery(isEnabled) {
    await (isEnabled
      ? HealthKit.configureBackgroundTypes(OBSERVED_IDENTIFIERS, IMMEDIATE_FREQUENCY)
      : HealthKit.clearBackgroundTypes());
  }

  function getErrorCode({ message }) {
    if (LOCKED_PATTERN.test(message)) return 'health_locked';
    return NOT_REQUESTED_PATTERN.test(message) ? 'health_not_connected' : null;
  }

  const methods = {
    ...createHealthKitFeed(HealthKit),
    getAccess,
    requestAccess,
    listWorkouts,
    readWorkout,
    readHeartRate,
    readDailyReadings,
    setBackgroundDelivery,
    requestRoute: async () => null,
    openSettings: () => Linking.openURL(HEALTH_APP_URL),
  };

  return {
    ...mapHealthErrors(methods, getErrorCode),
    name: 'healthKit',
    hasBackgroundDelivery: true,
    /** Call it after setBackgroundDelivery, which drops the earlier listeners. */
    subscribe(listener) {
      const subscriptions = OBSERVED_IDENTIFIERS.map(identifier =>
        HealthKit.subscribeToChanges(identifier, () => listener()),
      );
      return () => subscriptions.forEach(subscription => subscription.remove());
    },
  };
}
