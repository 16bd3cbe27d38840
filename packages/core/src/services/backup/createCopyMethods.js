import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import {
  buildLocalValueStatement,
  buildUncopiedChangeStatement,
  MARK_COPIED_STATEMENT,
  readLocalValue,
  UNCOPIED_SINCE_KEY,
} from '../../repositories/localState.js';

const LAST_EXPORT_KEY = 'lastExportAtMs';
const DISMISSED_NOTICE_KEY = 'dismissedCopyNotice';
const NOTICE_DELAY_MS = 30 * MILLISECONDS_PER_DAY;

/** Keeps track of whether the log has a second copy. It wraps `exportBackup`. */
export function createCopyMethods({ database, clock, commit, recordStore, exportBackup }) {
  let exportedWriteCount = null;
  const writeState = statements => commit(statements, { topics: ['backup'] });
  const readUncopiedSinceMs = () => readLocalValue(database, UNCOPIED_SINCE_KEY);

  return {
    async exportBackup(input) {
      const writeCount = recordStore.getLocalWriteCount();
      const file = await exportBackup(input);
      if (file) exportedWriteCount = writeCount;
      return file;
    },

    /** A backup counts only once it has left the temporary directory, which the caller knows. */
    async markBackupSaved() {
      const timeMs = clock.getTimeMs();
      const hasLaterChanges = exportedWriteCount !== recordStore.getLocalWriteCount();
      await writeState([
        buildLocalValueStatement(LAST_EXPORT_KEY, timeMs),
        MARK_COPIED_STATEMENT,
        ...(hasLaterChanges ? [buildUncopiedChangeStatement(timeMs)] : []),
      ]);
    },

    getLastExportTime: () => readLocalValue(database, LAST_EXPORT_KEY),

    /** `{sinceMs}` once a change has been in no export or sync for 30 days, until dismissed; else null. */
    async getCopyNotice() {
      const sinceMs = await readUncopiedSinceMs();
      if (sinceMs === null || clock.getTimeMs() - sinceMs < NOTICE_DELAY_MS) return null;
      return (await readLocalValue(database, DISMISSED_NOTICE_KEY)) === sinceMs
        ? null
        : { sinceMs };
    },

    dismissCopyNotice: async () =>
      writeState([buildLocalValueStatement(DISMISSED_NOTICE_KEY, await readUncopiedSinceMs())]),
  };
}
