// An entry is a picked file or a file in a ZIP: `{path, name, byteCount, streamChunks}`. A scope
// describes what holds it: its `depth` in archives, and the `exportImport` of the nearest account
// export that lists activities.
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { getEntryKind, mayHoldExportData } from '@lapwing/shared/archives/accountExports.js';
import { applySuuntoSport } from '@lapwing/shared/archives/exports/suuntoExport.js';
import {
  isZip,
  visitZipEntries,
  ZIP_SIGNATURE_BYTE_COUNT,
} from '@lapwing/shared/archives/zipReader.js';
import { BACKUP_IMPORT_CODE, isManifestName } from '@lapwing/shared/export/backupFormat.js';
import { NO_ACTIVITY_CODES } from '@lapwing/shared/formats/activityFileReader.js';
import { assertCount, assertExpansion } from '@lapwing/shared/formats/fileLimits.js';
import { isStreetMap, STREET_MAP_SIGNATURE } from '../maps/inspectStreetMap.js';
import { bufferSmallFile, openFile } from './openFile.js';
import { startExportImport } from './startExportImport.js';

const MAX_ARCHIVE_DEPTH = 4;
const FILE_KINDS = ['activity', 'archive', 'unknown'];

// A device's directory holds settings and monitoring files, and an export also plans.
const DEVICE_FILE_CODES = ['no_activity'];
const UNKNOWN_FILE_CODES = [
  'unsupported_format',
  'empty_file',
  'file_too_large',
  'expansion_too_large',
  'unsafe_xml',
];

/** Returns `guardEntry(entry)`, which counts what entries expand to against one picked archive. */
function createExpansionGuard(rootByteCount) {
  let expandedByteCount = 0;
  return function guardEntry(entry) {
    // An entry that is read repeatedly counts once.
    let countedByteCount = 0;
    async function streamChunks(onChunk) {
      expandedByteCount -= countedByteCount;
      countedByteCount = 0;
      assertExpansion(rootByteCount, expandedByteCount + entry.byteCount);
      await entry.streamChunks(chunk => {
        countedByteCount += chunk.length;
        expandedByteCount += chunk.length;
        return onChunk(chunk);
      });
    }
    return { ...entry, streamChunks };
  };
}

/** Imports the `pickedFiles`, `{path, name, isInDirectory}`, into `run`, as if they were in one ZIP. */
export async function importPickedFiles(dependencies, run, pickedFiles) {
  const { fileSystem } = dependencies;
  let exportCount = 0;
  const countResults = () => run.files.length + exportCount;

  async function importActivityEntry(entry, { exportImport }) {
    const readFile = async options => {
      const result = await run.readActivityFile(entry, options);
      return { ...result, drafts: result.drafts.map(draft => applySuuntoSport(draft, entry.name)) };
    };
    // The result of an account export accounts for its activities alone.
    if (exportImport) return exportImport.importFile(entry, readFile);
    const result = await readFile({ itemKinds: ['route', 'workout'] });
    if (result.drafts.length === 0) return run.importItems(entry, result);
    await run.queueDrafts(entry, result);
    await run.importAccompanyingRoutes(entry, result.items);
  }

  async function importStreetMap(entry) {
    const id = await dependencies.addStreetMap(entry, fraction => {
      run.progress.fileFraction = fraction;
      return run.yieldIfDue();
    });
    run.addItemLine(entry, { items: [{ kind: 'streetMap', id, name: entry.name }] });
  }

  // Reading a ZIP needs random access, so a nested one is copied out, never under its own name.
  async function importNestedArchive(entry, scope) {
    assertCount('archive_too_deep', 'archiveDepth', scope.depth + 1, MAX_ARCHIVE_DEPTH);
    const temporaryPath = await fileSystem.createTemporaryFile('nested.zip');
    try {
      await entry.streamChunks(async chunk => {
        run.progress.unpackedFraction += chunk.length / entry.byteCount;
        await run.yieldIfDue();
        await fileSystem.appendChunk(temporaryPath, chunk);
      });
      await importArchive(entry.path, await openFile(fileSystem, temporaryPath), scope);
    } finally {
      await fileSystem.deleteFile(temporaryPath);
    }
  }

  /** Awaits `importFile()` for an entry that the user has not chosen, if it may hold activities. */
  async function importIfRelevant(entry, { exportImport, depth }, importFile) {
    const kind = getEntryKind(entry.name);
    const deviceCodes = depth > 0 ? DEVICE_FILE_CODES : [];
    const isIgnored = ({ code }) =>
      (exportImport ? NO_ACTIVITY_CODES : deviceCodes).includes(code) ||
      (kind === 'unknown' && UNKNOWN_FILE_CODES.includes(code));
    if (FILE_KINDS.includes(kind)) await run.catchFailure(entry, importFile, isIgnored);
    else if (kind !== 'hidden') run.counts.ignoredCount++;
  }

  async function importArchive(path, file, outerScope) {
    const guardEntry = outerScope.guardEntry ?? createExpansionGuard(file.byteCount);
    const visitEntries = visitEntry =>
      visitZipEntries(file, async entry => {
        await visitEntry(guardEntry({ ...entry, path: `${path}/${entry.name}` }));
        await run.yieldIfDue();
      });
    const isFile = ({ name }) => FILE_KINDS.includes(getEntryKind(name));

    const exportEntries = [];
    await visitEntries(entry => {
      if (isManifestName(entry.name))
        throw new LapwingError(BACKUP_IMPORT_CODE, `entry ${entry.name} marks a backup`);
      if (mayHoldExportData(entry.name)) exportEntries.push(entry);
      if (isFile(entry)) run.progress.totalCount++;
    });
    const exportImport = await startExportImport(dependencies, run, exportEntries);
    if (exportImport.hasData) exportCount++;
    const scope = {
      guardEntry,
      depth: outerScope.depth + 1,
      exportImport: exportImport.hasListings ? exportImport : outerScope.exportImport,
    };
    await visitEntries(async entry => {
      const importEntry =
        getEntryKind(entry.name) === 'archive' ? importNestedArchive : importActivityEntry;
      if (!exportImport.isKnown(entry))
        await importIfRelevant(entry, scope, () => importEntry(entry, scope));
      if (isFile(entry)) run.progress.completedCount++;
    });
    await exportImport.finishImport();
  }

  async function importPickedFile({ path, name }, scope) {
    const file = await bufferSmallFile(await openFile(fileSystem, path));
    const head = await file.readChunk(
      0,
      Math.max(ZIP_SIGNATURE_BYTE_COUNT, STREET_MAP_SIGNATURE.length),
    );
    if (isStreetMap(head)) {
      await importStreetMap({ path, name });
      return;
    }
    if (!isZip(head)) {
      await importActivityEntry({ ...file, path, name }, scope);
      return;
    }
    const initialCount = countResults();
    await importArchive(path, file, scope);
    if (countResults() === initialCount && !scope.exportImport)
      throw new LapwingError('empty_archive', 'No entry is an activity file or part of an export');
  }

  const exportEntries = [];
  for (const { path, name } of pickedFiles.filter(file => mayHoldExportData(file.name))) {
    // A file that cannot be opened is reported when its turn comes below.
    const file = await openFile(fileSystem, path).catch(() => null);
    if (file) exportEntries.push({ ...file, path, name });
  }
  run.progress.totalCount = pickedFiles.length;
  const exportImport = await startExportImport(dependencies, run, exportEntries);
  const scope = { depth: 0, exportImport: exportImport.hasListings ? exportImport : null };
  for (const file of pickedFiles) {
    const importFile = () => importPickedFile(file, scope);
    if (exportImport.isKnown(file)) exportImport.reportIfUnused(file);
    else if (file.isInDirectory || scope.exportImport)
      await importIfRelevant(file, scope, importFile);
    else await run.catchFailure(file, importFile);
    run.progress.completedCount++;
  }
  await exportImport.finishImport();
}
