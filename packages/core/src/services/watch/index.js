import { healthImportSchema } from '@lapwing/shared/schemas/healthImport.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { z } from 'zod';
import {
  buildLocalValueStatement,
  readLocalValue,
  writeLocalValue,
} from '../../repositories/localState.js';
import { createHealthChecker } from './createHealthChecker.js';
import { createHealthConnection } from './createHealthConnection.js';
import { createRangeImporter } from './createRangeImporter.js';
import { createWorkoutImporter, LATE_DATA_PERIOD_MS } from './createWorkoutImporter.js';
import { createWorkoutLog } from './createWorkoutLog.js';

/** The stored state of health import. Each value is null until it is first written. */
function createHealthState({ database, events }) {
  const defineValue = key => ({
    read: () => readLocalValue(database, key),
    write: value => writeLocalValue(database, key, value),
    buildStatement: value => buildLocalValueStatement(key, value),
  });

  return {
    /** `{isAutomatic, scanStartMs}` */
    connection: defineValue('healthConnection'),
    /** `{cursor, verifiedAtMs}` */
    changeFeed: defineValue('healthChangeFeed'),
    /** `{timeMs, newCount}` of the last check that finished, and the `error` of a later one. */
    lastCheck: defineValue('healthLastCheck'),
    /** `{startMs, endMs, batch, summary}` of the latest import by date range. `summary` is set at its end. */
    rangeImport: defineValue('healthRangeImport'),

    announceChange: () => events.emitChange('healthImport'),
  };
}

export function createWatchServices(coreDependencies) {
  const { adapters, clock } = coreDependencies;
  const { healthStore, notificationService } = adapters;
  const healthState = createHealthState(coreDependencies);
  const workoutImporter = createWorkoutImporter(coreDependencies);
  const dependencies = { ...coreDependencies, healthState, workoutImporter };
  const checker = createHealthChecker(dependencies);
  const rangeImporter = createRangeImporter(dependencies);
  const connection = createHealthConnection(dependencies, { checker, rangeImporter });

  async function getStatus() {
    const [access, storedConnection, lastCheck, interruptedImport] = await Promise.all([
      healthStore.getAccess(),
      healthState.connection.read(),
      healthState.lastCheck.read(),
      rangeImporter.readInterruptedCounts(),
    ]);
    return {
      storeName: healthStore.name,
      access,
      isConnected: storedConnection !== null && access.status !== 'notRequested',
      isAutomatic: storedConnection?.isAutomatic ?? false,
      isChecking: checker.isChecking(),
      lastCheck,
      interruptedImport,
    };
  }

  /** Asks for permission, then imports the past week. */
  async function connect() {
    await connection.connectStore(clock.getTimeMs() - LATE_DATA_PERIOD_MS);
    if (healthStore.hasBackgroundDelivery) await notificationService.requestPermission();
    await checker.requestCheck({ isManual: true });
  }

  /** Resolves `{importedCount, skippedCount, failedCount, sampleCount, isCancelled, workouts}`. */
  async function importRange(request) {
    const range = parseInput(healthImportSchema, request);
    const nowMs = clock.getTimeMs();
    const isFirstConnection = !(await healthState.connection.read());
    await connection.connectStore(nowMs);
    if (isFirstConnection) {
      // The cursor reports the workouts that are still on the watch when they arrive.
      const cursor = await healthStore.createCursor(nowMs - LATE_DATA_PERIOD_MS);
      await healthState.changeFeed.write({ cursor, verifiedAtMs: nowMs });
    }
    return rangeImporter.importRange(range);
  }

  return {
    health: {
      ...createWorkoutLog(dependencies),
      getStatus,
      connect,
      setAutomaticImport: async isAutomatic =>
        connection.setAutomaticImport(parseInput(z.boolean(), isAutomatic)),
      checkNow: () => checker.requestCheck({ isManual: true }),
      importRange,
      resumeImport: rangeImporter.resumeImport,
      discardImport: rangeImporter.discardImport,
      undoImport: rangeImporter.undoImport,
      getImportResult: rangeImporter.readResult,
      openSettings: async () => void (await healthStore.openSettings()),
    },
  };
}
