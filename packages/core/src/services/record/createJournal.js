import { Mutex } from 'async-mutex';
import { buildEntryDeleteStatements, insertEntries } from '../../repositories/recordingEntries.js';

// Bounds the cost of a failed attempt, however long the disk has been full.
const MAX_BATCH_SIZE = 300;
const RETRY_DELAY_MS = 5000;

/**
 * Writes a recording's entries in order, each as it arrives. Entries that cannot be written stay in
 * memory and are retried with the next entry, or after a delay if none comes.
 */
export function createJournal({ database, lifecycle }, recordingId, storedCount) {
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
