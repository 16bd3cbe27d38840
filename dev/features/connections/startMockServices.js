import { once } from 'node:events';
import express from 'express';
import { createMockAccount } from './createMockAccount.js';
import { fitbitMock } from './mocks/fitbit.js';
import { garminMock } from './mocks/garmin.js';
import { polarMock } from './mocks/polar.js';
import { stravaMock } from './mocks/strava.js';
import { suuntoMock } from './mocks/suunto.js';
import { withingsMock } from './mocks/withings.js';

const MOCKS = {
  garmin: garminMock,
  strava: stravaMock,
  suunto: suuntoMock,
  polar: polarMock,
  withings: withingsMock,
  fitbit: fitbitMock,
};

function addMock(app, serviceId) {
  const account = createMockAccount();
  const router = express.Router().use((request, response, next) => {
    account.requestUrls.push(request.url);
    return account.interceptor ? account.interceptor(request, response, next) : next();
  });
  MOCKS[serviceId].addRoutes(router, account);
  app.use(`/${serviceId}`, router);
  return account;
}

/**
 * Serves the six services on loopback. Resolves their `accounts` by service id, `close`, and the
 * `serviceGateway` that turns https://<host>/<path> into /<serviceId>/<host>/<path> on this server.
 */
export async function startMockServices() {
  const app = express().use(express.urlencoded(), express.json());
  const serviceIds = Object.keys(MOCKS);
  const accounts = Object.fromEntries(serviceIds.map(id => [id, addMock(app, id)]));
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;

  function resolveUrl({ host, pathname, search }) {
    const serviceId = serviceIds.find(id => MOCKS[id].hostPattern.test(host));
    return new URL(`${origin}/${serviceId}/${host}${pathname}${search}`);
  }

  return {
    accounts,
    serviceGateway: { resolveUrl, redirectPort: 0, retryDelayMs: 1 },
    close: () => server.close().closeAllConnections(),
  };
}
