import { readAccountExports } from '@lapwing/shared/archives/accountExports.js';
import { resolveEquipment } from '@lapwing/shared/archives/exportEquipment.js';
import { getFileTotals } from '@lapwing/shared/archives/listedCorrections.js';
import {
  createListingMatcher,
  toLinkedDraft,
  toListedDraft,
} from '@lapwing/shared/archives/matchListings.js';
import { toLocalDate } from '@lapwing/shared/calc/localTime.js';
import { MAX_TITLE_LENGTH } from '@lapwing/shared/constants/limits.js';
import { aggregateDailySamples } from '@lapwing/shared/health/dailySamples.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { createTimeSlicer } from '../../runtime/createTimeSlicer.js';
import { isCancellation } from './createImportRun.js';

// Unpacking and parsing one part of an entry can itself take 25 ms without a JIT.
const ENTRY_SLICE_DURATION_MS = 12;

/** Stores an export's equipment and gives each item its `id` and `isNew`. */
async function saveEquipment({ equipmentStore, clock }, run, contents) {
  const { equipment } = contents;
  if (equipment.length === 0) return;
  const storedItems = await equipmentStore.importItems(
    resolveEquipment(contents, clock),
    run.batch,
  );
  equipment.forEach((item, index) => Object.assign(item, storedItems[index]));

  const newIds = [...new Set(storedItems.filter(({ isNew }) => isNew).map(({ id }) => id))];
  run.counts.equipmentCount += newIds.length;
}

async function saveDefaults({ equipmentStore }, run, equipment) {
  const items = equipment.filter(item => item.isNew && item.defaultFor?.length > 0);
  if (items.length === 0) return;
  // The export's own activities without gear must not get these defaults.
  await run.flushDrafts();
  // The narrower default goes first: the bike for Virtual Ride before the bike for every ride.
  await equipmentStore.importDefaults(
    items.sort((a, b) => a.defaultFor.length - b.defaultFor.length),
  );
}

async function saveReadings({ healthSampleStore, clock }, run, readingsByMonth) {
  for (const readings of readingsByMonth.values()) {
    const samples = aggregateDailySamples(readings, clock.getUtcOffsetS);
    run.counts.sampleCount += (
      await healthSampleStore.addMissingSamples(samples, run.batch)
    ).length;
    await run.yieldIfDue();
  }
}

/**
 * Reads the account exports among `entries` and stores their equipment. Pass each activity file that
 * accompanies them to `importFile`, then call `finishImport` for the activities without a file and
 * the health values. Every listing gets exactly one line in the result.
 */
export async function startExportImport(dependencies, run, entries) {
  const { getUtcOffsetS } = dependencies.clock;
  const { yieldIfDue, catchFailure } = run;
  const initialLineCount = run.files.length;
  const yieldEntrySlice = createTimeSlicer(ENTRY_SLICE_DURATION_MS);
  const contents = await readAccountExports(
    entries.map(entry => ({ ...entry, yieldIfDue: () => yieldEntrySlice().then(yieldIfDue) })),
    { catchFailure, yieldIfDue, getUtcOffsetS },
  );
  const { listings, equipment, readingsByMonth } = contents;
  const hasData = listings.length + equipment.length + readingsByMonth.size > 0;
  const isUnused = !hasData && run.files.length === initialLineCount;
  const knownPaths = new Set(contents.knownEntries.map(({ path }) => path));
  const matcher = createListingMatcher();
  const fileErrorsByListing = new Map();
  const queuedListings = new Set();
  for (const listing of listings) {
    matcher.addListing(listing);
    await yieldIfDue();
  }
  await saveEquipment(dependencies, run, contents);

  /** The line of an activity without a file has its `row`, by which the screen names it. */
  function toItem({ entry, rowNumber, draft }) {
    const { sport, subSport, customSportName, startTimeMs, utcOffsetS } = draft;
    const title = draft.title?.slice(0, MAX_TITLE_LENGTH);
    const localDate =
      startTimeMs && toLocalDate(startTimeMs, utcOffsetS ?? getUtcOffsetS(startTimeMs));
    return {
      path: rowNumber ? `${entry.path}:${rowNumber}` : entry.path,
      name: entry.name,
      row: { rowNumber, title, sport, subSport, customSportName, localDate },
    };
  }

  async function queueFile(entry, { drafts, ...result }) {
    const draftListings = matcher.matchFile(entry.name, drafts);
    // The legs that the export does not list share the line of the first that it does.
    const unlistedDrafts = drafts.filter((_, index) => !draftListings[index]);
    if (unlistedDrafts.length === drafts.length)
      return run.queueDrafts(entry, { drafts, ...result });
    for (const [index, listing] of draftListings.entries()) {
      if (!listing) continue;
      const cause = listing.error ?? listing.warning;
      listing.addFileDistance?.(getFileTotals(drafts[index]).distanceM);
      await run.queueDrafts(entry, {
        drafts: [drafts[index], toLinkedDraft(listing, drafts[index]), ...unlistedDrafts.splice(0)],
        partialReason: result.partialReason ?? (cause && 'incomplete_row'),
        cause,
      });
      queuedListings.add(listing);
    }
  }

  async function importFile(entry, readFile) {
    const namedListings = matcher.listNamedListings(entry.name);
    try {
      // The file of a listed activity is no route, even if it lacks times.
      const result = await readFile({ itemKinds: namedListings.length > 0 ? [] : ['route'] });
      if (result.drafts.length > 0) await queueFile(entry, result);
      await run.importAccompanyingRoutes(entry, result.items);
    } catch (error) {
      if (isCancellation(error) || namedListings.length === 0) throw error;
      for (const listing of namedListings) fileErrorsByListing.set(listing, error);
    }
  }

  async function importListing(listing, item) {
    const drafts = listing.error ? [] : await listing.buildDrafts();
    if (listing.error) throw listing.error;
    await run.queueDrafts(item, {
      drafts: drafts.map(draft => toListedDraft(listing, draft)),
      partialReason: listing.fileName ? 'totals_only' : listing.warning && 'incomplete_row',
      cause: fileErrorsByListing.get(listing) ?? listing.warning,
    });
  }

  async function finishImport() {
    const remainingListings = listings.filter(listing => !queuedListings.has(listing));
    run.progress.totalCount += remainingListings.length;
    for (const listing of remainingListings) {
      const item = toItem(listing);
      if (listing.skipReason) run.addSkippedLine(item, listing.skipReason);
      else await catchFailure(item, () => importListing(listing, item));
      run.progress.completedCount++;
    }
    await saveDefaults(dependencies, run, equipment);
    await saveReadings(dependencies, run, readingsByMonth);
  }

  return {
    hasData,
    hasListings: listings.length > 0,
    isKnown: ({ path }) => knownPaths.has(path),
    importFile,
    finishImport,

    /** For a picked file, such as a day's heart rates, that means nothing without the others. */
    reportIfUnused(item) {
      if (isUnused)
        run.addFailedLine(item, new LapwingError('archive_part', `${item.name} lists nothing`));
    },
  };
}
