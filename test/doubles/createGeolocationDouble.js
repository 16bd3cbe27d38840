const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const IOS_STATUS_BY_ACCESS = { denied: 'denied', blocked: 'denied', servicesOff: 'disabled' };
const ANDROID_RESULT_BY_ACCESS = { granted: 'granted', blocked: 'never_ask_again' };

/** react-native-geolocation-service and PermissionsAndroid as they behave on `os`. */
export function createGeolocationDouble(os) {
  const watches = [];
  const unknownValue = os === 'ios' ? -1 : 0;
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
    emitFix(fix) {
      const coords = {
        latitude: fix.lat,
        longitude: fix.lon,
        accuracy: fix.accuracyM ?? unknownValue,
        altitude: fix.altitudeM ?? 0,
        altitudeAccuracy: fix.altitudeAccuracyM ?? unknownValue,
        speed: fix.speedMps ?? unknownValue,
        heading: unknownValue,
      };
      const position = { timestamp: fix.timeMs, coords };
      watches.forEach(watch => watch?.isStarted && watch.onPosition(position));
    },
  };
}
