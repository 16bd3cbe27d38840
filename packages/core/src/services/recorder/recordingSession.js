import { createRecording } from '@lapwing/shared/recording/createRecording.js';
import { Mutex } from 'async-mutex';
import { v4 as createUuid } from 'uuid';
import {
  buildEntryDeleteStatements,
  insertEntries,
  readEntryPage,
  readUnfinishedRecordingId,
} from '../../repositories/recordingEntries.js';

// A session joins a recording's state machine to its journal and to the monotonic clock.

// Bounds the cost of a failed attempt, however long the disk has been full.
const MAX_BATCH_SIZE = 300;
const RETRY_DELAY_MS = 5000;

const readClocks = clock => ({
  timeMs: Math.round(clock.getTimeMs()),
  uptimeMs: Math.round(clock.getMonotonicTimeMs()),
});

/** The time between two readings of the clocks. Only after a reboot does the wall clock decide. */
function measureDowntimeMs(before, after) {
  const wallTimeMs = after.timeMs - before.timeMs;
  const hasRebooted =
    before.bootId && after.bootId
      ? before.bootId !== after.bootId
      : after.uptimeMs < before.uptimeMs || wallTimeMs >= after.uptimeMs;
  return hasRebooted ? Math.max(wallTimeMs, after.uptimeMs) : after.uptimeMs - before.uptimeMs;
}

/**
 * Writes a recording's entries in order, each as it arrives. Entries that cannot be written stay in
 * memory and are retried with the next entry, or after a delay if none comes.
 */
function createJournal({ database, lifecycle, storageReserve }, recordingId, storedCount) {
  const mutex = new Mutex();
  const pendingEntries = [];
  let writeErrorCode = null;
  let retryTimeoutId = null;
  let isClosed = false;

  async function writePendingEntries() {
    clearTimeout(retryTimeoutId);
    try {
      while (pendingEntries.length > 0 && !isClosed) {
        const entries = pendingEntries.slice(0, MAX_BATCH_SIZE);
        await insertEntries(database, recordingId, storedCount, entries);
        pendingEntries.splice(0, entries.length);
        storedCount += entries.length;
      }
      writeErrorCode = null;
    } catch (error) {
      if (error.code === 'storage_full' && (await storageReserve.releaseSpace()))
        return writePendingEntries();
      writeErrorCode = error.code === 'storage_full' ? error.code : 'database_error';
      if (!lifecycle.isStopped()) retryTimeoutId = setTimeout(flush, RETRY_DELAY_MS);
    }
  }

  /** Resolves after an attempt to write every entry so far. It never rejects. */
  const flush = () => mutex.runExclusive(writePendingEntries);

  return {
    flush,
    getWriteErrorCode: () => writeErrorCode,

    appendEntry(entry) {
      pendingEntries.push(entry);
      return flush();
    },

    /** Ends the journal if `commit(deleteStatements)` succeeds, and resolves its result. */
    close: commit =>
      mutex.runExclusive(async () => {
        const result = await commit(buildEntryDeleteStatements(recordingId));
        isClosed = true;
        clearTimeout(retryTimeoutId);
        return result;
      }),
  };
}

function createSession(dependencies, { recording, storedCount, startUptimeMs }) {
  const { adapters, clock, reportError } = dependencies;
  const journal = createJournal(dependencies, recording.id, storedCount);
  const toTimeS = ({ uptimeMs }) => (uptimeMs - startUptimeMs) / 1000;
  const getTimeS = () => toTimeS(readClocks(clock));
  let lastEntryTimeS = getTimeS();

  function playCues(cues) {
    for (const cue of cues) adapters.speechService.announceCue(cue).catch(reportError);
    const pulseCount = Math.max(0, ...cues.map(cue => cue.pulseCount ?? 0));
    if (pulseCount > 0) adapters.vibrator.vibrate(pulseCount);
  }

  // An interruption completes the replay, so what it causes happened before the process ended.
  function commitEntry(entry) {
    const cues = recording.applyEntry(entry);
    if (cues.length > 0 && entry.type !== 'interruption') playCues(cues);
    return journal.appendEntry(entry);
  }

  return {
    recording,
    journal,
    commitEntry,
    getSnapshot: () => recording.getSnapshot(getTimeS()),
    getIdleTimeS: () => getTimeS() - lastEntryTimeS,

    /** Takes effect at once, and resolves after the attempt to store it. */
    addEntry(type, fields) {
      const clocks = readClocks(clock);
      lastEntryTimeS = toTimeS(clocks);
      return commitEntry({ type, t: lastEntryTimeS, ...clocks, ...fields });
    },
  };
}

export function startSession(dependencies, setup) {
  const clocks = readClocks(dependencies.clock);
  const utcOffsetS = dependencies.clock.getUtcOffsetS(clocks.timeMs);
  const bootId = dependencies.clock.getBootId();
  const entry = { type: 'start', t: 0, ...clocks, bootId, ...setup, id: createUuid(), utcOffsetS };
  const recording = createRecording(entry);
  const session = createSession(dependencies, {
    recording,
    storedCount: 0,
    startUptimeMs: clocks.uptimeMs,
  });
  session.commitEntry(entry);
  return session;
}

/** Applies the stored entries before `endS`. `nextEntry` is the first that it left out. */
async function replayJournal(database, recordingId, endS = Infinity) {
  let recording = null;
  let lastEntry = null;
  // The first entry of each process has it.
  let bootId = null;
  let storedCount = 0;
  for (;;) {
    const entries = await readEntryPage(database, recordingId, storedCount);
    if (entries.length === 0)
      return { recording, lastEntry: { ...lastEntry, bootId }, storedCount };
    recording ??= createRecording(entries[0]);
    for (const entry of entries) {
      if (entry.t >= endS) return { recording, nextEntry: entry };
      recording.applyEntry(entry);
      bootId = entry.bootId ?? bootId;
    }
    lastEntry = entries.at(-1);
    storedCount += entries.length;
  }
}

/** The stored recording as if it had been finished at `endS`. */
export async function replayUntil(database, recordingId, endS) {
  const { recording, nextEntry } = await replayJournal(database, recordingId, endS);
  recording.endAt(endS, nextEntry);
  return recording;
}

/** The session that an earlier process left unfinished, as 'interrupted'; null if there is none. */
export async function restoreSession(dependencies) {
  const recordingId = await readUnfinishedRecordingId(dependencies.database);
  if (!recordingId) return null;
  const { recording, lastEntry, storedCount } = await replayJournal(
    dependencies.database,
    recordingId,
  );
  const bootId = dependencies.clock.getBootId();
  const clocks = { ...readClocks(dependencies.clock), bootId };
  const elapsedMs = Math.round(lastEntry.t * 1000) + measureDowntimeMs(lastEntry, clocks);
  const startUptimeMs = clocks.uptimeMs - elapsedMs;
  const session = createSession(dependencies, { recording, storedCount, startUptimeMs });
  await session.addEntry('interruption', { bootId });
  return session;
}
