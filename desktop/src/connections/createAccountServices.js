import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { z } from 'zod';
import { CONNECTORS } from './connectors/index.js';
import { stravaConnector } from './connectors/strava.js';
import { createStravaSegmentSource } from './connectors/stravaSegments.js';
import { createAccount } from './engine/createAccount.js';
import { buildRedirectUrl, createAuthorizer } from './engine/createAuthorizer.js';
import { createConnection } from './engine/createConnection.js';
import { repeatWhileOpen } from './repeatWhileOpen.js';
import { callbackSchema, CREDENTIAL_SCHEMAS, serviceIdSchema } from './schemas.js';

const SCHEDULE_INTERVAL_MS = 20_000;

const disconnectSchema = z.object({ deletesData: z.boolean().default(false) }).prefault({});

/** The adapters that are built on `secureStore`, `clock` and `serviceGateway`. */
export function createAccountAdapters(adapters) {
  const serviceAccounts = CONNECTORS.map(connector => createAccount(adapters, connector));
  const stravaAccount = serviceAccounts.find(({ connector }) => connector === stravaConnector);
  return { serviceAccounts, segmentSource: createStravaSegmentSource(stravaAccount) };
}

/** Imports from the user's accounts at other services. No method resolves a key or a token. */
export function createAccountServices({ adapters, runtime, stores }) {
  const { database, clock } = adapters;
  const { events, lifecycle, reportError, dataDeletion, taskRunner } = runtime;
  const { recordStore, draftSaver, healthSampleStore } = stores;
  const importDependencies = {
    database,
    clock,
    events,
    lifecycle,
    reportError,
    taskRunner,
    recordStore,
    draftSaver,
    healthSampleStore,
  };
  const authorizer = createAuthorizer({ adapters, events, reportError });
  const connections = adapters.serviceAccounts.map(account =>
    createConnection(importDependencies, account),
  );
  const mapConnections = operation => Promise.all(connections.map(operation));
  const usesOAuth = ({ account }) => 'startAuthorization' in account.connector.authentication;

  function getConnection(unvalidatedId) {
    const serviceId = parseInput(serviceIdSchema, unvalidatedId);
    return connections.find(({ account }) => account.connector.id === serviceId);
  }

  // One service's long import must not delay the others, so none is awaited.
  repeatWhileOpen({ lifecycle, reportError }, SCHEDULE_INTERVAL_MS, async () =>
    connections.forEach(connection => connection.importIfDue().catch(reportError)),
  );
  lifecycle.onStop(async () => {
    await authorizer.cancelAuthorization();
    await mapConnections(connection => connection.stopImport());
  });
  dataDeletion.beforeDelete(async () => {
    await authorizer.cancelAuthorization();
    await mapConnections(connection => connection.disconnectService({ deletesData: false }));
  });

  const accounts = {
    getStatus: async () => ({
      redirectUrl: buildRedirectUrl(adapters.serviceGateway.redirectPort),
      services: await mapConnections(async connection => ({
        ...(await connection.getStatus()),
        ...authorizer.getStatus(connection),
        usesOAuth: usesOAuth(connection),
      })),
    }),

    /**
     * Resolves the URL of the consent page that the user must now open, or null if the service has
     * none. Without `input`, a connected service signs in again with its stored credentials.
     */
    async connectService(serviceId, input) {
      const connection = getConnection(serviceId);
      const isRenewal = !input && usesOAuth(connection) && (await connection.account.isConnected());
      const credentials = isRenewal ? null : parseInput(CREDENTIAL_SCHEMAS[serviceId], input);
      if (usesOAuth(connection)) return authorizer.startAuthorization(connection, credentials);
      await connection.account.connectWithKey(credentials);
      await connection.restartImport();
      return null;
    },

    /** For a redirect to the user's own address, which the user pastes. */
    completeAuthorization: async input =>
      authorizer.handleCallback(new URL(parseInput(callbackSchema, input).callbackUrl)),
    cancelAuthorization: authorizer.cancelAuthorization,

    /** Resolves when the import has ended. The status has its result. */
    importNow: async serviceId => getConnection(serviceId).importNow(),
    countData: async serviceId => getConnection(serviceId).countData(),
    disconnectService: async (serviceId, options) =>
      getConnection(serviceId).disconnectService(parseInput(disconnectSchema, options)),
  };
  return { accounts };
}
