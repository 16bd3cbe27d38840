const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const IOS_STATUS_BY_ACCESS = { denied: 'denied', blocked: 'denied', servicesOff: 'disabled' };
const ANDROID_RESULT_BY_ACCESS = { granted: 'granted', blocked: 'never_ask_again' };

/** react-native-geolocation-service and PermissionsAndroid as they behave on `os`. */
export function createGeolocationDouble(os) {
  const watches = [];
  const unknownValue = os === 'ios' ? -1 : 0;
  let access = 'granted';

  const isPermitted = name =>
    ['granted', 'servicesOff'].includes(access) ||
    (access === 'approximate' && name !== FINE_LOCATION);
  const emitError = error => watches.forEach(watch => watch?.onError(error));

  const libraries = {
    Platform: { OS: os },
    Geolocation: {
      async requestAuthorization() {
        if (os !== 'ios') throw 'requestAuthorization is only for iOS';
        return IOS_STATUS_BY_ACCESS[access] ?? 'granted';
      },
      // The first id is 0.
      watchPosition: (onPosition, onError, options) =>
        watches.push({ onPosition, onError, options }) - 1,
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
      if (access !== 'servicesOff') return;
      const message =
        os === 'ios' ? 'Location service is turned off' : 'Unable to retrieve location.';
      emitError({ code: 2, message });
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
      watches.forEach(watch => watch?.onPosition({ timestamp: fix.timeMs, coords }));
    },
  };
}
