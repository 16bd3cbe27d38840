const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const IOS_STATUS_BY_ACCESS = { denied: 'denied', blocked: 'denied', servicesOff: 'disabled' };
const ANDROID_RESULT_BY_ACCESS = { granted: 'granted', blocked: 'never_ask_again' };
// The height of EGM96's sea level above the ellipsoid at 51.45° N 2.58° W, where tests have altitudes.
const GEOID_HEIGHT_M = 49.95;

/** react-native-geolocation-service and PermissionsAndroid as they behave on `os`. */
export function createGeolocationDouble(os) {
  const watches = [];
  const unknownValue = os === 'ios' ? -1 : 0;
  const altitudeOffsetM = os === 'ios' ? 0 : GEOID_HEIGHT_M;
  let access = 'granted';
  let resolveAuthorization;

  const isPermitted = name =>
    ['granted', 'servicesOff'].includes(access) ||
    (access === 'approximate' && name !== FINE_LOCATION);
  const emitError = error => watches.forEach(watch => watch?.onError(error));
  const servicesOffError = {
    code: 2,
    message: os === 'ios' ? 'Location service is turned off' : 'Unable to retrieve location.',
  };

  const libraries = {
    Platform: { OS: os },
    Geolocation: {
      async requestAuthorization() {
        if (os !== 'ios') throw 'requestAuthorization is only for iOS';
        // The native module keeps only the latest caller's promise.
        queueMicrotask(() => resolveAuthorization(IOS_STATUS_BY_ACCESS[access] ?? 'granted'));
        return new Promise(resolve => (resolveAuthorization = resolve));
      },
      watchPosition(onPosition, onError, options) {
        // Android requests updates only after its check of the settings has passed.
        const isStarted = os === 'ios' || access !== 'servicesOff';
        if (!isStarted) queueMicrotask(() => onError(servicesOffError));
        // The first id is 0.
        return watches.push({ onPosition, onError, options, isStarted }) - 1;
      },
      clearWatch: watchId => void (watches[watchId] = null),
    },
    PermissionsAndroid: {
      check: async name => isPermitted(name),
      requestMultiple: async names =>
        Object.fromEntries(
          names.map(name => [
            name,
            isPermitted(name) ? 'granted' : (ANDROID_RESULT_BY_ACCESS[access] ?? 'denied'),
          ]),
        ),
    },
  };

  return {
    libraries,
    emitError,
    getWatchOptions: () => watches.find(Boolean).options,
    isWatching: () => watches.some(Boolean),
    setAccess(nextAccess) {
      access = nextAccess;
      if (access === 'blocked') emitError({ code: 1, message: 'Location permission denied' });
      if (access === 'servicesOff') emitError(servicesOffError);
    },
    /** iOS reports `fix.roadPosition`, if there is one, unless the activity type rules roads out. */
    emitFix(fix) {
      const activityType = watches.find(Boolean)?.options.activityType;
      const snapsToRoad = os === 'ios' && activityType !== 'otherNavigation';
      const { lat, lon } = (snapsToRoad && fix.roadPosition) || fix;
      const coords = {
        latitude: lat,
        longitude: lon,
        accuracy: fix.accuracyM ?? unknownValue,
        altitude: fix.altitudeM == null ? 0 : fix.altitudeM + altitudeOffsetM,
        altitudeAccuracy: fix.altitudeAccuracyM ?? unknownValue,
        speed: fix.speedMps ?? unknownValue,
        heading: unknownValue,
      };
      const position = { timestamp: fix.timeMs, coords };
      watches.forEach(watch => watch?.isStarted && watch.onPosition(position));
    },
  };
}
