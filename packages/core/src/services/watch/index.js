import { healthImportSchema } from '@lapwing/shared/schemas/healthImport.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { z } from 'zod';
import { createHealthChecker } from './createHealthChecker.js';
import { createHealthConnection } from './createHealthConnection.js';
import { createHealthState } from './createHealthState.js';
import { createRangeImporter } from './createRangeImporter.js';
import { createWorkoutImporter } from './createWorkoutImporter.js';
import { createWorkoutLog } from './createWorkoutLog.js';
import { LATE_DATA_PERIOD_MS } from './planWorkout.js';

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
    await connection.connect(clock.getTimeMs() - LATE_DATA_PERIOD_MS);
    if (healthStore.hasBackgroundDelivery) await notificationService.requestPermission();
    await checker.requestCheck({ isManual: true });
  }

  /** Resolves `{importedCount, skippedCount, failedCount, sampleCount, isCancelled, workouts}`. */
  async function importRange(request) {
    const range = parseInput(healthImportSchema, request);
    const nowMs = clock.getTimeMs();
    const isFirstConnection = !(await healthState.connection.read());
    await connection.connect(nowMs);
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
