import { trimDraft } from '@lapwing/shared/recording/trimDraft.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { trimRangeSchema } from '@lapwing/shared/schemas/recording.js';

export function createTrimService({ activityStore, undoRegistry }) {
  return {
    /** Keeps only `{startS, endS}` of the activity. Resolves `{undoId}` for `undo.undoChange`. */
    async trimActivity(activityId, input) {
      const { startS, endS } = parseInput(trimRangeSchema, input);
      const { measurement } = await activityStore.readLiveRecord(activityId);
      const { elapsedS } = measurement.totals;
      // `elapsedS` is rounded, so a range that reaches it must keep the fraction beyond it.
      const resolveEndS = ({ series }) =>
        endS < elapsedS ? endS : Math.max(elapsedS, series.t?.at(-1) ?? 0);
      const change = await activityStore.remeasureActivity(
        activityId,
        draft => trimDraft(draft, { startS, endS: resolveEndS(draft) }),
        { isTrim: true },
      );
      const undo = () => activityStore.revertChanges([change]);
      return { undoId: undoRegistry.registerUndo({ undo }) };
    },
  };
}
