// A connector holds one service's endpoints and mappings. The engine does everything else.
//   id, apiUrl
//   authentication       defineOAuth's result, or `{renewTokens(sendRequest, credentials)}` for a key
//   listActivities       (account, {sinceMs, page}) resolves `{items, nextPage}`; `sinceMs` is null
//                        for all history, and a falsy `nextPage` ends the list
//   idSchema             parses a listed item to its id
//   summarySchema        parses a listed item to the fields of an ActivityDraft
// and, where the service has or needs them:
//   downloadTrack        (account, itemId, summary) resolves the drafts with the activity's samples
//   healthSources        `[{kind, listReadings}]`, one for each type of health sample, which fail
//                        separately; (account, {fromMs, toMs, fromDate, toDate}) resolves readings
//   quotas               `[{requestCount, periodMs}]`, which the engine's requests never exceed
//   findErrorCode        (body) names an error that its status alone does not explain
//   registerUser         (account) runs once after a sign-in
//   getHeaders           (credentials) gives further headers for each API request
//   assertReply          (reply) throws for an error that arrives with status 200
//   getRetryTimeMs       (headers, nowMs) says when a rate limit ends
//   checkIntervalMs, hasSegments, copiesDeviceTotals (see findListedCorrections)
import { fitbitConnector } from './fitbit.js';
import { garminConnector } from './garmin.js';
import { polarConnector } from './polar.js';
import { stravaConnector } from './strava.js';
import { suuntoConnector } from './suunto.js';
import { withingsConnector } from './withings.js';

export const CONNECTORS = [
  garminConnector,
  stravaConnector,
  suuntoConnector,
  polarConnector,
  withingsConnector,
  fitbitConnector,
];
