/** Each service's own pages: where to request the archive, to create a key, and its API terms. */
export const SERVICE_LINKS = {
  garmin: {
    archiveUrl: 'https://www.garmin.com/account/datamanagement/',
    keyUrl: 'https://connect.garmin.com/app/settings/personalApiToken',
    termsUrl: 'https://developer.garmin.com/gc-developer-program/personal/personal-faq/',
  },
  strava: {
    archiveUrl: 'https://www.strava.com/account',
    keyUrl: 'https://www.strava.com/settings/api',
    termsUrl: 'https://www.strava.com/legal/api',
  },
  suunto: {
    archiveUrl: 'https://www.suunto.com/Support/',
    keyUrl: 'https://apizone.suunto.com/how-to-start',
    termsUrl: 'https://apizone.suunto.com/faq',
  },
  polar: {
    archiveUrl: 'https://account.polar.com/',
    keyUrl: 'https://admin.polaraccesslink.com/',
    termsUrl: 'https://www.polar.com/en/legal/polar-api-agreement',
  },
  withings: {
    archiveUrl: 'https://healthmate.withings.com/',
    keyUrl: 'https://developer.withings.com/dashboard/',
    termsUrl: 'https://www.withings.com/us/en/legal/api-terms-of-use',
  },
  fitbit: {
    archiveUrl: 'https://takeout.google.com/',
    keyUrl: 'https://console.cloud.google.com/apis/credentials',
    termsUrl: 'https://developers.google.com/health/policies/health-api-developer-user-data-policy',
  },
};
