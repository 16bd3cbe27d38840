import {
  buildFileDeleteStatements,
  buildFileWriteStatements,
  readFailedFiles,
  readFileSignatures,
} from '@lapwing/core/repositories/connections/sourceFiles.js';
import { createImportRun, isCancellation } from '@lapwing/core/services/import/createImportRun.js';
import { SECONDS_PER_MINUTE } from '@lapwing/shared/constants/time.js';
import { describeError } from '@lapwing/shared/describeError.js';
import { NO_ACTIVITY_CODES } from '@lapwing/shared/formats/activityFileReader.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { chunk } from 'es-toolkit/array';
import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { listActivityFiles, readSignature } from './sourceDirectories.js';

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

// A program that records can pause this long between two writes.
const MAX_WRITE_PAUSE_MS = 10 * SECONDS_PER_MINUTE * 1000;

async function readDrafts(run, absolutePath, signature, nowMs) {
  const { size, mtimeMs } = await stat(absolutePath);
  async function streamChunks(onChunk) {
    const stream = createReadStream(absolutePath);
    for await (const chunk of stream) await onChunk(chunk);
    if (stream.bytesRead !== size || (await readSignature(absolutePath)) !== signature) {
      throw new LapwingError('file_incomplete', `path "${absolutePath}" changed while it was read`);
    }
  }
  const result = await run.readActivityFile({ byteCount: size, streamChunks });
  if (result.partialReason === 'truncated' && Math.abs(nowMs - mtimeMs) < MAX_WRITE_PAUSE_MS) {
    throw new LapwingError(
      'file_incomplete',
      `path "${absolutePath}" is truncated, and mtimeMs ${mtimeMs} is recent`,
    );
  }
  return result;
}

function rethrowFileError(cause) {
  throw cause.syscall ? new LapwingError('file_error', cause.message, { cause }) : cause;
}

/** Imports `files` of a source, and resolves createImportRun's result line for each, in order. */
export async function importSourceFiles(
  { clock, reportError, draftSaver },
  { source, files, task },
) {
  const batch = draftSaver.startBatch('device', source.name);
  const run = createImportRun(
    { draftSaver, reportError },
    { task, batch, saveOptions: { isAutomatic: true } },
  );

  async function importFile({ path, signature }) {
    const reading = readDrafts(run, join(source.path, path), signature, clock.getTimeMs());
    const result = await reading.catch(rethrowFileError);
    // The id follows from the path, so a file that has grown completes its activity.
    const pathHash = createHash('sha256').update(`${source.id}/${path}`).digest('base64url');
    result.drafts.forEach((draft, index) => {
      draft.sourceId = ['watched', pathHash, draft.startTimeMs, index].join(':');
    });
    await run.queueDrafts({ path }, result);
  }

  try {
    for (const file of files) await run.catchFailure(file, () => importFile(file));
  } finally {
    // No save may outlive a cancelled task, since the database is then cleared or closed.
    await run.finishBatch();
  }
  return run.files;
}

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
