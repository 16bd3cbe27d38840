import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { validateDraft } from '@lapwing/shared/schemas/activityDraft.js';
import { createImportUndoLog } from './createImportUndoLog.js';
import { readSource } from './readSource.js';

/** A file is imported when any of its activities is; a skipped file lists what it matched. */
function describeOutcomes(outcomes, isTruncated) {
  const importedOutcomes = outcomes.filter(({ status }) => status === 'imported');
  const listedOutcomes = importedOutcomes.length > 0 ? importedOutcomes : outcomes;
  const [{ status, reason }] = listedOutcomes;
  return {
    status,
    reason: reason ?? (isTruncated ? 'truncated' : null),
    isCompleted: listedOutcomes.some(({ isCompleted }) => isCompleted),
    activities: listedOutcomes.map(({ activity }) => activity),
  };
}

/**
 * Imports activity files from any origin. A source is `{path, name, getSize(), readChunk(offset,
 * length), draftOverrides?}`.
 */
export function createSourceImporter(context) {
  const { activityStore, reportError } = context;
  const { startBatch, undoImport } = createImportUndoLog(context);

  function describeFailure(error) {
    const isExpected = error instanceof LapwingError;
    if (!isExpected) reportError(error);
    const { code, details } = isExpected ? error : { code: 'unexpected', details: {} };
    return { status: 'failed', reason: code, details, message: error.message, activities: [] };
  }

  async function importSource(source, { task, batch, saveOptions, reportFraction }) {
    const content = await readSource(source, task, reportFraction);
    if (!content) return null;
    // One invalid leg fails the file before any other leg is stored.
    const drafts = content.drafts.map(draft =>
      validateDraft({ source: 'file', ...draft, ...source.draftOverrides }),
    );
    const outcomes = await activityStore.saveDrafts(drafts, saveOptions);
    batch.addOutcomes(outcomes);
    return describeOutcomes(outcomes, content.isTruncated);
  }

  /** The counts are of files. After a cancellation, `files` lacks those that were not finished. */
  async function importSources(sources, task, saveOptions) {
    const batch = startBatch();
    const counts = { importedCount: 0, skippedCount: 0, failedCount: 0 };
    const files = [];
    for (const source of sources) {
      const { path, name } = source;
      const progress = {
        ...counts,
        name,
        completedCount: files.length,
        totalCount: sources.length,
      };
      const reportFraction = fileFraction => task.reportProgress({ ...progress, fileFraction });
      reportFraction(0);
      const options = { task, batch, saveOptions, reportFraction };
      const file =
        !task.isCancelled() && (await importSource(source, options).catch(describeFailure));
      if (!file) break;
      files.push({ path, name, ...file });
      counts[`${file.status}Count`]++;
    }
    const isCancelled = files.length < sources.length;
    return { ...counts, files, isCancelled, undoId: batch.getUndoId() };
  }

  return { importSources, undoImport };
}
