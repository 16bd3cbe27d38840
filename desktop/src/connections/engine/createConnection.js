import {
  buildQueueClearStatement,
  summarizeQueue,
} from '@lapwing/core/repositories/connections/serviceItems.js';
import { buildLocalValueStatement, readLocalValue } from '@lapwing/core/repositories/localState.js';
import { MILLISECONDS_PER_DAY, SECONDS_PER_HOUR } from '@lapwing/shared/constants/time.js';
import { describeError } from '@lapwing/shared/describeError.js';
import { Mutex } from 'async-mutex';
import { pick } from 'es-toolkit/object';
import { isConnectionError } from './httpRequests.js';
import { importActivities } from './importActivities.js';
import { importHealthSamples } from './importHealthSamples.js';
import { countServiceData, deleteServiceData } from './serviceData.js';

const CHECK_INTERVAL_MS = SECONDS_PER_HOUR * 1000;
// The delay after a failed check doubles between these multiples of the connector's interval.
const [MIN_DELAY_FACTOR, MAX_DELAY_FACTOR] = [1 / 4, 4];

function computeRetryDelayMs({ checkIntervalMs = CHECK_INTERVAL_MS }, failureCount) {
  const factor = Math.min(MIN_DELAY_FACTOR * 2 ** failureCount, MAX_DELAY_FACTOR);
  return Math.min(factor * checkIntervalMs, MILLISECONDS_PER_DAY);
}

/** A service's own reset time is trusted for a day, or for the period of its longest quota. */
const getMaxWaitMs = ({ quotas = [] }) =>
  Math.max(MILLISECONDS_PER_DAY, ...quotas.map(({ periodMs }) => periodMs));

/** A connection's cursors and latest result. `statements` join the transaction of an update. */
function createStateStore({ database, events }, serviceId) {
  const key = `connection.${serviceId}`;
  const readState = async () => (await readLocalValue(database, key)) ?? {};
  async function writeState(state, statements = []) {
    await database.executeBatch([buildLocalValueStatement(key, state), ...statements]);
    events.emitChange('connections');
  }
  return {
    readState,
    writeState,
    updateState: async (changes, statements) =>
      writeState({ ...(await readState()), ...changes }, statements),
  };
}

/** The imports from one account. They never overlap each other or a disconnect. */
export function createConnection(dependencies, account) {
  const { database, clock, events, taskRunner, reportError } = dependencies;
  const { connector } = account;
  const stateStore = createStateStore(dependencies, connector.id);
  const mutex = new Mutex();
  let isImporting = false;

  /** Resolves the `{kind, cause}` of each kind of data that failed while the connection works. */
  async function importEachKind(run) {
    const imports = [
      ['activities', () => importActivities(dependencies, run)],
      ...(connector.healthSources ?? []).map(source => [
        source.kind,
        () => importHealthSamples(dependencies, run, source),
      ]),
    ];
    const failures = [];
    for (const [kind, importKind] of imports) {
      await importKind().catch(cause => {
        if (isConnectionError(cause)) throw cause;
        failures.push({ kind, cause });
      });
    }
    // An early retry can help a list that failed, but not one that the user has not allowed.
    const [{ kind, cause } = {}] = failures;
    const isListBroken = kind === 'activities' && cause.code !== 'service_forbidden';
    if (isListBroken || failures.length === imports.length) throw cause;
    return failures;
  }

  async function importAll(run) {
    if (connector.registerUser && !(await stateStore.readState()).isRegistered) {
      await connector.registerUser(account);
      await stateStore.updateState({ isRegistered: true });
    }
    const kindErrors = (await importEachKind(run)).map(({ kind, cause }) => ({
      kind,
      ...describeError(cause, reportError),
    }));
    if (run.task.isCancelled()) return;
    const checkedAtMs = clock.getTimeMs();
    const nextCheckAtMs = checkedAtMs + (connector.checkIntervalMs ?? CHECK_INTERVAL_MS);
    await stateStore.updateState({ checkedAtMs, nextCheckAtMs, kindErrors, failureCount: 0 });
  }

  async function storeFailure(cause) {
    if (cause.code === 'request_cancelled') return;
    const error = describeError(cause, reportError);
    const retryAtMs = error.code === 'service_rate_limited' && error.details.retryAtMs;
    const nowMs = clock.getTimeMs();
    const { failureCount = 0 } = await stateStore.readState();
    const schedule = retryAtMs
      ? { nextCheckAtMs: Math.min(retryAtMs, nowMs + getMaxWaitMs(connector)) }
      : {
          nextCheckAtMs: nowMs + computeRetryDelayMs(connector, failureCount),
          failureCount: failureCount + 1,
        };
    await stateStore.updateState({ error, ...schedule });
  }

  async function isDue(isManual) {
    if (!(await account.isConnected())) return false;
    const { nextCheckAtMs, error } = await stateStore.readState();
    if (isManual && error?.code !== 'service_rate_limited') return true;
    return error?.code !== 'service_unauthorized' && !(nextCheckAtMs > clock.getTimeMs());
  }

  async function runImport(isManual) {
    if (!(await isDue(isManual)) || dependencies.lifecycle.isStopped()) return;
    isImporting = true;
    try {
      // Without a next check, an import that the host's exit interrupts resumes at the next start.
      await stateStore.updateState({ error: null, nextCheckAtMs: null });
      await taskRunner.runTask({ kind: 'serviceImport', onCancel: account.abortRequests }, task =>
        importAll({ account, stateStore, task, isManual }).catch(storeFailure),
      );
    } finally {
      isImporting = false;
      events.emitChange('connections');
    }
  }

  const resetState = () => stateStore.writeState({}, [buildQueueClearStatement(connector.id)]);

  return {
    account,
    importNow: () => mutex.runExclusive(() => runImport(true)),

    async importIfDue() {
      if (!mutex.isLocked()) await mutex.runExclusive(() => runImport(false));
    },

    /** Follows a sign-in, which may be to another account than before. */
    async restartImport() {
      account.abortRequests();
      await mutex.runExclusive(resetState);
      mutex.runExclusive(() => runImport(false)).catch(reportError);
    },

    stopImport() {
      account.abortRequests();
      return mutex.waitForUnlock();
    },

    async disconnectService({ deletesData }) {
      await account.disconnectAccount();
      await mutex.runExclusive(async () => {
        if (deletesData) await deleteServiceData(dependencies, connector);
        await resetState();
      });
    },

    countData: () => countServiceData(dependencies, connector),

    async getStatus() {
      const status = { id: connector.id, isConnected: await account.isConnected() };
      if (!status.isConnected) return status;
      const { kindErrors = [], ...state } = await stateStore.readState();
      const queue = await summarizeQueue(database, connector.id);
      const shownState = pick(state, ['checkedAtMs', 'nextCheckAtMs', 'lastImport', 'error']);
      return { ...status, ...queue, ...shownState, isImporting, kindErrors };
    },
  };
}
