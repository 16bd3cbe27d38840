import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { getEntryKind, readAccountExports } from '@lapwing/shared/archives/accountExports.js';
import { applySuuntoSport } from '@lapwing/shared/archives/exports/suuntoExport.js';
import { applyListing, createListingMatcher } from '@lapwing/shared/archives/listings.js';
import { visitZipEntries } from '@lapwing/shared/archives/zipReader.js';
import { BACKUP_IMPORT_CODE, isManifestName } from '@lapwing/shared/export/backupFormat.js';
import { assertCount, assertExpansion } from '@lapwing/shared/formats/fileLimits.js';
import { NO_ACTIVITY_CODES } from '@lapwing/shared/formats/activityFileReader.js';
import { openFile } from './openFile.js';
import { saveDefaults, saveEquipment, saveReadings } from './saveExportData.js';

const MAX_ARCHIVE_DEPTH = 4;
const FILE_KINDS = ['activity', 'archive', 'unknown'];

// A device's directory holds settings and monitoring files, and an export also routes and plans.
const DEVICE_FILE_CODES = ['no_activity'];
const UNKNOWN_FILE_CODES = [
  'unsupported_format',
  'empty_file',
  'file_too_large',
  'expansion_too_large',
  'unsafe_xml',
];

const toItem = (archivePath, entryName) => ({
  path: `${archivePath}/${entryName}`,
  name: entryName.split('/').pop(),
});

/**
 * Imports one picked ZIP file into `run`. A scope, `{path, depth, catalog}`, describes that archive
 * or one nested in it; its catalog holds the listings of the nearest enclosing account export.
 */
export async function importArchive(dependencies, run, { path: rootPath, file: rootFile }) {
  const { fileSystem, clock } = dependencies;
  const initialLineCount = run.files.length;
  let expandedByteCount = 0;
  let hasExportData = false;

  /** Counts what an entry expands to against the picked file, and makes reading it cancellable. */
  const guardEntry = entry => ({
    ...entry,
    yieldIfDue: run.yieldIfDue,
    async streamChunks(onChunk) {
      assertExpansion(rootFile.byteCount, expandedByteCount + entry.byteCount);
      await entry.streamChunks(async chunk => {
        expandedByteCount += chunk.length;
        await run.yieldIfDue();
        await onChunk(chunk);
      });
    },
  });

  /** Counts the archive's files, and resolves the contents of its account export. */
  async function readExport(file, path) {
    const exportEntries = [];
    await visitZipEntries(file, async entry => {
      if (isManifestName(entry.name)) {
        throw new LapwingError(BACKUP_IMPORT_CODE, `entry ${entry.name} marks a backup`);
      }
      const kind = getEntryKind(entry.name);
      if (kind === 'export') exportEntries.push(guardEntry(entry));
      if (kind === 'unrelated') run.counts.ignoredCount++;
      if (FILE_KINDS.includes(kind)) run.progress.totalCount++;
      await run.yieldIfDue();
    });
    const listEntries = pattern => exportEntries.filter(({ name }) => pattern.test(name));
    return readAccountExports({
      listEntries,
      async readEntries(pattern, readEntry) {
        for (const entry of listEntries(pattern)) {
          await run.catchFailure(toItem(path, entry.name), () => readEntry(entry));
        }
      },
      getUtcOffsetS: timeMs => clock.getUtcOffsetS(timeMs),
    });
  }

  async function importActivityEntry(entry, item, { catalog }) {
    const { drafts, partialReason } = await run.readActivityFile(entry);
    const listings = drafts.map(draft => catalog?.findListing(entry.name, drafts, draft));
    const listedDrafts = drafts.map((draft, index) =>
      applyListing(applySuuntoSport(draft, entry.name), listings[index]),
    );
    const onSaved = outcomes =>
      listings.forEach((listing, index) => {
        if (listing) catalog.distancesByListing.set(listing, outcomes[index].activity?.distanceM);
      });
    await run.queueDrafts(item, { drafts: listedDrafts, partialReason, onSaved });
  }

  // Reading a ZIP needs random access, so a nested one is copied out, never under its own name.
  async function importNestedArchive(entry, { path }, { depth, catalog }) {
    assertCount('archive_too_deep', 'archiveDepth', depth + 1, MAX_ARCHIVE_DEPTH);
    const temporaryPath = await fileSystem.createTemporaryFile('nested.zip');
    try {
      await entry.streamChunks(chunk => {
        run.progress.unpackedFraction += chunk.length / entry.byteCount;
        return fileSystem.appendChunk(temporaryPath, chunk);
      });
      await importContents(await openFile(fileSystem, temporaryPath), {
        path,
        depth: depth + 1,
        catalog,
      });
    } finally {
      await fileSystem.deleteFile(temporaryPath);
    }
  }

  async function importEntry(entry, scope) {
    const kind = getEntryKind(entry.name);
    if (!FILE_KINDS.includes(kind)) return run.yieldIfDue();
    const item = toItem(scope.path, entry.name);
    const importItem = kind === 'archive' ? importNestedArchive : importActivityEntry;
    const isIgnored = ({ code }) =>
      (scope.catalog ? NO_ACTIVITY_CODES : DEVICE_FILE_CODES).includes(code) ||
      (kind === 'unknown' && UNKNOWN_FILE_CODES.includes(code));
    await run.catchFailure(item, () => importItem(guardEntry(entry), item, scope), isIgnored);
    run.progress.completedCount++;
  }

  async function importListing(listing, { path, catalog }) {
    const item = toItem(path, listing.name);
    await run.catchFailure(item, async () => {
      const drafts = await listing.buildDrafts(catalog.distancesByListing);
      await run.queueDrafts(item, {
        drafts: drafts.map(draft => applyListing(draft, listing)),
        partialReason: listing.fileName ? 'totals_only' : null,
      });
    });
    run.progress.completedCount++;
  }

  async function importContents(file, outerScope) {
    const contents = await readExport(file, outerScope.path);
    const { listings, equipment, readings } = contents;
    const distancesByListing = new Map();
    const catalog = { findListing: createListingMatcher(listings), distancesByListing };
    const scope = listings.length > 0 ? { ...outerScope, catalog } : outerScope;
    await saveEquipment(dependencies, run, contents);
    await visitZipEntries(file, entry => importEntry(entry, scope));
    if (listings.length > 0) await run.flushDrafts();

    const remainingListings = listings.filter(listing => !distancesByListing.has(listing));
    run.progress.totalCount += remainingListings.length;
    for (const listing of remainingListings) await importListing(listing, scope);
    await saveDefaults(dependencies, run, equipment);
    await saveReadings(dependencies, run, readings);
    hasExportData ||= equipment.length + readings.length > 0;
  }

  await importContents(rootFile, { path: rootPath, depth: 1, catalog: null });
  if (run.files.length === initialLineCount && !hasExportData) {
    throw new LapwingError(
      'empty_archive',
      'No entry is an activity file or part of an account export',
    );
  }
}
