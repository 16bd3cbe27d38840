import {
  buildFileDeleteStatements,
  buildFileWriteStatements,
  readFailedFiles,
  readFileSignatures,
} from '@lapwing/core/repositories/connections/sourceFiles.js';
import { isCancellation } from '@lapwing/core/services/import/createImportRun.js';
import { describeError } from '@lapwing/shared/describeError.js';
import { NO_ACTIVITY_CODES } from '@lapwing/shared/formats/activityFileReader.js';
import { chunk } from 'es-toolkit/array';
import { importSourceFiles } from './importSourceFiles.js';
import { listActivityFiles } from './listActivityFiles.js';

// A file is read once its size and time have stayed the same for this long.
const DEBOUNCE_MS = 2000;
const RETRY_DELAY_MS = 60_000;
const SCAN_INTERVAL_MS = 30_000;
const BATCH_SIZE = 50;

// These errors do not depend on the file's content, so the file is retried.
const TRANSIENT_CODES = [
  'file_incomplete',
  'file_error',
  'storage_full',
  'database_error',
  'database_damaged',
];
const SILENT_CODES = ['file_incomplete', 'empty_file', ...NO_ACTIVITY_CODES];

const getLineError = ({ status, reason, details }) =>
  status === 'failed' && !SILENT_CODES.includes(reason) ? { code: reason, details } : null;

/**
 * Imports the new files of one device or directory while it is present. It only ever reads them.
 * `onImport(importedCount)` follows each stored batch, with the count of that scan so far.
 */
export function createSourceScanner(dependencies, source, { onChange, onImport }) {
  const { database, clock, taskRunner, reportError } = dependencies;
  let status = { pendingCount: 0, error: null };
  // The files that are not stored yet, as `{path, signature, readyAtMs, error}` by path.
  let pendingFiles = new Map();
  let nextScanMs = -Infinity;
  let isStopped = false;

  function updateStatus(scanError) {
    const fileError = [...pendingFiles.values()].find(({ error }) => error)?.error;
    const nextStatus = { pendingCount: pendingFiles.size, error: scanError ?? fileError ?? null };
    const isChanged = JSON.stringify(nextStatus) !== JSON.stringify(status);
    status = nextStatus;
    if (isChanged) onChange();
  }

  /** Removing an unreadable file also removes its error. */
  async function clearMissingFailures(listedFiles) {
    const listedPaths = new Set(listedFiles.map(({ path }) => path));
    const failedPaths = (await readFailedFiles(database, source.id)).map(({ path }) => path);
    const missingPaths = failedPaths.filter(path => !listedPaths.has(path));
    if (missingPaths.length === 0) return;
    await database.executeBatch(buildFileDeleteStatements(source.id, missingPaths));
    onChange();
  }

  async function listReadyFiles() {
    const storedSignatures = await readFileSignatures(database, source.id);
    const startMs = clock.getMonotonicTimeMs();
    const listedFiles = await listActivityFiles(source.path);
    await clearMissingFailures(listedFiles);
    const newFiles = listedFiles.filter(
      ({ path, signature }) => storedSignatures.get(path) !== signature,
    );
    const readyAtMs = clock.getMonotonicTimeMs() + DEBOUNCE_MS;
    const files = newFiles.map(file => {
      const previous = pendingFiles.get(file.path);
      return previous?.signature === file.signature ? previous : { ...file, readyAtMs };
    });
    pendingFiles = new Map(files.map(file => [file.path, file]));
    return files.filter(file => file.readyAtMs <= startMs);
  }

  /** Resolves the number of new activities. */
  async function importBatch(files, task) {
    const lines = await importSourceFiles(dependencies, { source, files, task });
    const finishedFiles = [];
    lines.forEach((line, index) => {
      const file = Object.assign(files[index], { error: getLineError(line) });
      if (!TRANSIENT_CODES.includes(line.reason)) finishedFiles.push(file);
      else file.readyAtMs = clock.getMonotonicTimeMs() + RETRY_DELAY_MS;
    });
    await database.executeBatch(buildFileWriteStatements(source.id, finishedFiles));
    finishedFiles.forEach(({ path }) => pendingFiles.delete(path));
    return lines.flatMap(line => (line.status === 'imported' ? line.activities : [])).length;
  }

  async function importFiles(files, runnerTask) {
    const task = { ...runnerTask, isCancelled: () => isStopped || runnerTask.isCancelled() };
    let importedCount = 0;
    for (const batch of chunk(files, BATCH_SIZE)) {
      importedCount += await importBatch(batch, task);
      if (importedCount > 0) await onImport(importedCount);
      updateStatus();
    }
  }

  async function scanFiles() {
    try {
      const files = await listReadyFiles();
      updateStatus();
      if (files.length === 0) return;
      await taskRunner.runTask({ kind: 'deviceImport' }, task => importFiles(files, task));
    } catch (error) {
      pendingFiles.clear();
      if (!isCancellation(error)) updateStatus(describeError(error, reportError));
    } finally {
      nextScanMs = clock.getMonotonicTimeMs() + SCAN_INTERVAL_MS;
      pendingFiles.forEach(({ readyAtMs }) => (nextScanMs = Math.min(nextScanMs, readyAtMs)));
    }
  }

  return {
    path: source.path,
    scanFiles,
    isDue: () => clock.getMonotonicTimeMs() >= nextScanMs,
    getStatus: () => status,
    stopImport: () => void (isStopped = true),
  };
}
