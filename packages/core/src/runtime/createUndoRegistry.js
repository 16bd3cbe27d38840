import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { UNDO_WINDOW_MS } from '@lapwing/shared/constants/time.js';
import { v4 as createUuid } from 'uuid';

// The notice that offers Undo appears after the change and takes a moment to disappear.
const GRACE_PERIOD_MS = 2000;

export function createUndoRegistry({ lifecycle, reportError }) {
  const entriesById = new Map();

  function clearEntries() {
    entriesById.forEach(({ timer }) => clearTimeout(timer));
    entriesById.clear();
  }
  lifecycle.onStop(clearEntries);

  return {
    clearEntries,

    /** Returns the `undoId` that runs `undo`. If it goes unused, `onExpire` runs instead. */
    registerUndo({ undo, onExpire }) {
      const undoId = createUuid();
      const timer = setTimeout(() => {
        entriesById.delete(undoId);
        onExpire?.().catch(reportError);
      }, UNDO_WINDOW_MS + GRACE_PERIOD_MS);
      entriesById.set(undoId, { undo, timer });
      return undoId;
    },

    /** Removes an entry without running it. Returns whether it was still registered. */
    unregisterUndo(undoId) {
      clearTimeout(entriesById.get(undoId)?.timer);
      return entriesById.delete(undoId);
    },

    async undoChange(undoId) {
      const entry = entriesById.get(undoId);
      if (!entry) throw new LapwingError('undo_expired', `undoId ${undoId} is unknown or expired`);
      entriesById.delete(undoId);
      clearTimeout(entry.timer);
      try {
        await entry.undo();
      } catch (error) {
        entriesById.set(undoId, entry);
        throw error;
      }
    },
  };
}
