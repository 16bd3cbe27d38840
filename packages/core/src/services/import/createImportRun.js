import { groupBy } from '@lapwing/shared/collections.js';
import { describeError } from '@lapwing/shared/describeError.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { applyLapwingSummary } from '@lapwing/shared/export/lapwingSummary.js';
import { createActivityFileReader } from '@lapwing/shared/formats/activityFileReader.js';
import { assertFileSize } from '@lapwing/shared/formats/fileLimits.js';
import { TRIVIAL_ROUTE_CODES } from '@lapwing/shared/routes/routeGeometry.js';
import { validateDraft } from '@lapwing/shared/schemas/activityDraft.js';
import { pick } from 'es-toolkit/object';
import { createTimeSlicer } from '../../runtime/createTimeSlicer.js';
import { createDraftQueue } from './createDraftQueue.js';

// Parsing blocks the UI, so its slices are small.
const PARSE_BYTE_COUNT = 2 ** 15;
const PRE_SAVE_SLICE_DURATION_MS = 10;

export const isCancellation = error => error.code === 'import_cancelled';

// The result of a large archive lists every activity, so it keeps only what a result line shows.
const toActivityLine = activity =>
  pick(activity, ['id', 'sport', 'subSport', 'title', 'localDate', 'distanceM', 'durationS']);

const getBaseName = ({ name }) => name?.split('/').pop();

/** A file is imported when any of its activities is; a skipped file lists what it matched. */
function describeOutcomes(drafts, outcomes, { partialReason, cause }) {
  // A row that is linked to its file is no further activity.
  const fileOutcomes = outcomes.filter((_, index) => drafts[index].linkedSourceIds.length === 0);
  const importedOutcomes = fileOutcomes.filter(({ status }) => status === 'imported');
  const listedOutcomes = importedOutcomes.length > 0 ? importedOutcomes : fileOutcomes;
  const [{ status, reason }] = listedOutcomes;
  return {
    status,
    reason: reason ?? partialReason,
    ...(!reason && cause && { cause }),
    isCompleted: status === 'skipped' && outcomes.some(({ isCompleted }) => isCompleted),
    isMerged: listedOutcomes.some(({ isMerged }) => isMerged),
    isRestored: listedOutcomes.some(({ isRestored }) => isRestored),
    activities: listedOutcomes.flatMap(({ activity }) =>
      activity ? toActivityLine(activity) : [],
    ),
  };
}

/**
 * The progress and result of one import. An item, `{path, name, row?}`, is whatever gets a result
 * line: a file, an archive's entry, or a row of an account export.
 */
export function createImportRun(
  { draftSaver, itemImporters, reportError },
  { task, batch, saveOptions },
) {
  const counts = {
    importedCount: 0,
    skippedCount: 0,
    failedCount: 0,
    ignoredCount: 0,
    equipmentCount: 0,
    sampleCount: 0,
    routeCount: 0,
  };
  const progress = { completedCount: 0, totalCount: 0, fileFraction: 0, name: null };
  const files = [];

  /** Lets the UI run, and throws once the user has cancelled. */
  async function yieldIfDue() {
    task.reportProgress({ ...counts, ...progress });
    await task.yieldIfDue();
    if (task.isCancelled())
      throw new LapwingError('import_cancelled', `batchId ${batch.id} was cancelled`);
  }

  function addLine(item) {
    files.push({ ...pick(item, ['path', 'row']), name: getBaseName(item), activities: [] });
    return files.at(-1);
  }

  function finishLine(line, fields) {
    Object.assign(line, fields);
    counts[`${line.status}Count`]++;
  }

  function failLine(line, error) {
    const { code, ...description } = describeError(error, reportError);
    finishLine(line, { status: 'failed', reason: code, ...description });
  }

  /** Awaits `operation`. Its error gives `item` a failed line, unless `isIgnored(error)`. */
  async function catchFailure(item, operation, isIgnored) {
    try {
      Object.assign(progress, {
        name: item.row?.title || getBaseName(item),
        fileFraction: 0,
        unpackedFraction: 0,
      });
      await yieldIfDue();
      await operation();
    } catch (error) {
      if (isCancellation(error)) throw error;
      if (isIgnored?.(error)) counts.ignoredCount++;
      else failLine(addLine(item), error);
    }
  }

  /** Reads `source`, `{byteCount, streamChunks(onChunk)}`, as a FIT, GPX or TCX file. */
  async function readActivityFile({ byteCount, streamChunks }, { itemKinds } = {}) {
    assertFileSize(byteCount);
    const reader = createActivityFileReader({
      itemKinds: saveOptions.isAutomatic ? [] : itemKinds,
    });
    await streamChunks(async chunk => {
      for (let offset = 0; offset < chunk.length; offset += PARSE_BYTE_COUNT) {
        const slice = chunk.subarray(offset, offset + PARSE_BYTE_COUNT);
        await yieldIfDue();
        reader.write(slice);
        progress.fileFraction += slice.length / byteCount;
      }
    });
    const { drafts, items, isTruncated, hasOmittedSeries } = reader.end();
    const omissionReason = hasOmittedSeries ? 'too_many_series' : null;
    return {
      drafts: drafts.map(applyLapwingSummary),
      items,
      partialReason: isTruncated ? 'truncated' : omissionReason,
    };
  }

  let hasNewRecords = false;
  const draftQueue = createDraftQueue(draftSaver, {
    saveOptions: { ...saveOptions, batch },
    // A save has time slices of its own, so it must not start at the end of one of the task's.
    yieldIfDue: createTimeSlicer(PRE_SAVE_SLICE_DURATION_MS),
    onCommit(outcomes) {
      hasNewRecords ||= outcomes.some(
        ({ status, isCompleted }) => status === 'imported' || isCompleted,
      );
    },
  });

  /**
   * Adds an item's line. Its drafts are stored by the next `flushDrafts` at the latest.
   * `partialReason` says why they hold only a part of what was recorded, and the error `cause`
   * gives the details.
   */
  function queueDrafts(item, { drafts, partialReason = null, cause }) {
    // One invalid leg fails the file before any other leg is stored.
    const validDrafts = drafts.map(draft => validateDraft({ source: 'file', ...draft }));
    const line = addLine(item);
    const omission = { partialReason, cause: cause && describeError(cause, reportError) };
    return draftQueue.addGroup({
      drafts: validDrafts,
      onSaved: outcomes => finishLine(line, describeOutcomes(validDrafts, outcomes, omission)),
      onFailed: error => failLine(line, error),
    });
  }

  const addItemLine = (entry, { status = 'imported', reason = null, items }) =>
    finishLine(addLine(entry), { status, reason, items });

  /** Stores a file's `items`, which are no activities. Resolves `[{kind, id, name, status}]`. */
  async function storeItems(entry, items) {
    const outcomes = [];
    for (const [kind, kindItems] of groupBy(items, item => item.kind)) {
      const defaultName = getBaseName(entry).replace(/(.)(\.\w+)+$/, '$1');
      const options = { defaultName, batch, yieldIfDue };
      for (const outcome of await itemImporters[kind](kindItems, options))
        outcomes.push({ kind, ...outcome });
    }
    return outcomes;
  }

  /** Stores and counts `routes` that come beside activities. Only a failure gets a line. */
  async function importAccompanyingRoutes(entry, routes) {
    try {
      const outcomes = await storeItems(entry, routes);
      counts.routeCount += outcomes.filter(({ status }) => status === 'imported').length;
    } catch (error) {
      if (isCancellation(error)) throw error;
      if (!TRIVIAL_ROUTE_CODES.includes(error.code)) failLine(addLine(entry), error);
    }
  }

  /** Stores the `items` of a file without activities, and adds its line. */
  async function importItems(entry, { items, partialReason }) {
    const outcomes = await storeItems(entry, items);
    const isImported = outcomes.some(outcome => outcome.status === 'imported');
    const status = isImported ? 'imported' : 'skipped';
    hasNewRecords ||= isImported;
    const partialOutcome = outcomes.find(outcome => outcome.partialReason);
    addItemLine(entry, {
      status,
      reason: isImported ? (partialReason ?? partialOutcome?.partialReason) : 'same_source',
      items: outcomes
        .filter(outcome => outcome.status === status)
        .map(outcome => pick(outcome, ['kind', 'id', 'name'])),
    });
  }

  return {
    counts,
    progress,
    files,
    batch,
    hasChanges: () =>
      hasNewRecords || counts.equipmentCount + counts.sampleCount + counts.routeCount > 0,
    yieldIfDue,
    catchFailure,
    addFailedLine: (item, error) => failLine(addLine(item), error),
    addSkippedLine: (item, reason) => finishLine(addLine(item), { status: 'skipped', reason }),
    addItemLine,
    readActivityFile,
    importItems,
    importAccompanyingRoutes,
    queueDrafts,
    flushDrafts: draftQueue.flushGroups,
    /** Stores the remaining drafts, and the counts. */
    async finishBatch() {
      await draftQueue.flushGroups();
      await draftSaver.logResult(batch, counts).catch(error => describeError(error, reportError));
    },
  };
}
