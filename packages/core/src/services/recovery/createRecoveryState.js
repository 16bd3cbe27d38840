import { getItemKey } from '@lapwing/shared/records/skippedItems.js';
import { CHANGE_TOPICS } from '@lapwing/shared/constants/changeTopics.js';
import { ignoreDamage } from '@lapwing/shared/storage/storageErrors.js';
import { Mutex } from 'async-mutex';
import { differenceBy } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import { RECOVERY_KEY } from '../../db/createLibraryFile.js';
import { readLocalValue, writeLocalValue } from '../../repositories/localState.js';
import { hasRecords, readStoredKeys } from '../../repositories/records.js';

/** Notices that the library is damaged or has vanished, and remembers that until the user has acted. */
export function createRecoveryState({
  libraryFile,
  database,
  events,
  lifecycle,
  reportError,
  dataDeletion,
  taskRunner,
  runExclusive,
  recordStore,
}) {
  const mutex = new Mutex();
  let isMarkedUsed = false;

  async function writeState(value) {
    await writeLocalValue(database, RECOVERY_KEY, value);
    events.emitChange('recovery');
  }

  async function writeMarker(isUsed) {
    await libraryFile.setUsed(isUsed);
    isMarkedUsed = isUsed;
  }

  async function inspectLibrary() {
    const [isUsed, stored] = await Promise.all([
      hasRecords(database),
      readLocalValue(database, RECOVERY_KEY),
    ]);
    if (stored?.state === 'damaged') libraryFile.isDamaged.setValue(true);
    if (!isUsed && !stored && (await libraryFile.isUsed())) await writeState({ state: 'missing' });
    await writeMarker(isUsed);
  }

  const runInBackground = operation =>
    void mutex.runExclusive(operation).catch(ignoreDamage).catch(reportError);

  lifecycle.onStop(() => mutex.waitForUnlock());
  if (libraryFile.recoversAtStart) {
    // This runs before any start handler can import something.
    runInBackground(inspectLibrary);
    const markIfUsed = async () =>
      !isMarkedUsed && (await hasRecords(database)) && writeMarker(true);
    lifecycle.onStop(events.subscribeToTopics(['activities'], () => runInBackground(markIfUsed)));
  }
  lifecycle.onStop(
    libraryFile.isDamaged.subscribe(isDamaged => {
      // The write can fail too. The damage is then found again after a restart.
      if (isDamaged) writeLocalValue(database, RECOVERY_KEY, { state: 'damaged' }).catch(noop);
      events.emitChange('recovery');
    }),
  );
  dataDeletion.afterDelete(async () => {
    await libraryFile.deleteDamagedFiles();
    await mutex.runExclusive(() => writeMarker(false));
    events.emitChange('recovery');
  });

  /** `{state, skippedItems}`. An item that has come back since the recovery is no longer listed. */
  async function readState() {
    await mutex.waitForUnlock();
    const stored = await readLocalValue(database, RECOVERY_KEY).catch(ignoreDamage);
    const items = stored?.skippedItems ?? [];
    const storedKeys = await readStoredKeys(database, items).catch(ignoreDamage);
    return {
      state: libraryFile.isDamaged.getValue() ? 'damaged' : (stored?.state ?? 'ok'),
      skippedItems: differenceBy(items, storedKeys ?? [], getItemKey),
    };
  }

  const isDamaged = async () => (await readState()).state === 'damaged';

  return {
    readState,
    writeState,

    /** Ends the notices about a library that has been set aside or is missing. */
    async finishRecovery() {
      const { state } = await readState();
      if (state === 'setAside' || state === 'missing') await writeState({ state: 'ok' });
    },

    /** Resolves whether the file was damaged, and so has been set aside. */
    async setAsideIfDamaged() {
      if (!(await isDamaged())) return false;
      await taskRunner.cancelAllTasks();
      await runExclusive(async () => (await isDamaged()) && libraryFile.setAside());
      recordStore.clearUndoEntries();
      await dataDeletion.runResetHandlers();
      events.emit({ type: 'change', topics: CHANGE_TOPICS });
      return true;
    },
  };
}
