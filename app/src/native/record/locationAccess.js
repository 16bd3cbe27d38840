const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';
const PERMISSION_DENIED = 1;
const POSITION_UNAVAILABLE = 2;
const SETTINGS_NOT_SATISFIED = 5;

// iOS prompts once, so after a refusal only Settings can grant access.
const ACCESS_BY_IOS_STATUS = {
  granted: 'granted',
  denied: 'blocked',
  restricted: 'blocked',
  disabled: 'servicesOff',
};

export function createIosLocationAccess({ Geolocation, Linking }) {
  let pendingRequest = null;

  // The library has no call that only reads the status. This one prompts only while it is undetermined.
  async function requestAccess() {
    // A second call during the prompt would leave the first one pending for good.
    pendingRequest ??= Geolocation.requestAuthorization('whenInUse').finally(() => {
      pendingRequest = null;
    });
    return ACCESS_BY_IOS_STATUS[await pendingRequest];
  }

  return {
    requestAccess,
    getAccess: requestAccess,
    openSettings: () => Linking.openSettings(),
    mapWatchError({ code, message }) {
      if (code === PERMISSION_DENIED) return 'blocked';
      // A temporary loss of signal has the same code, so only the message tells them apart.
      return message === 'Location service is turned off' ? 'servicesOff' : null;
    },
  };
}

export function createAndroidLocationAccess({ PermissionsAndroid, Linking }) {
  let isBlocked = false;

  async function getAccess() {
    if (await PermissionsAndroid.check(FINE_LOCATION)) return 'granted';
    if (await PermissionsAndroid.check(COARSE_LOCATION)) return 'approximate';
    return isBlocked ? 'blocked' : 'denied';
  }

  return {
    getAccess,
    async requestAccess() {
      const results = await PermissionsAndroid.requestMultiple([FINE_LOCATION, COARSE_LOCATION]);
      isBlocked = results[FINE_LOCATION] === 'never_ask_again';
      return getAccess();
    },
    openSettings: access =>
      access === 'servicesOff'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),
    mapWatchError({ code }) {
      if (code === PERMISSION_DENIED) return 'denied';
      return [POSITION_UNAVAILABLE, SETTINGS_NOT_SATISFIED].includes(code) ? 'servicesOff' : null;
    },
  };
}
