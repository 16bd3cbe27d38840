import { CONNECTORS } from './connectors/index.js';
import { stravaConnector } from './connectors/strava.js';
import { createStravaSegmentSource } from './connectors/stravaSegments.js';
import { createAccount } from './engine/createAccount.js';

/** The adapters that are built on `secureStore`, `clock` and `serviceGateway`. */
export function createAccountAdapters(adapters) {
  const serviceAccounts = CONNECTORS.map(connector => createAccount(adapters, connector));
  const stravaAccount = serviceAccounts.find(({ connector }) => connector === stravaConnector);
  return { serviceAccounts, segmentSource: createStravaSegmentSource(stravaAccount) };
}
