import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { createImportRun } from '@lapwing/core/services/import/createImportRun.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { SECONDS_PER_MINUTE } from '@lapwing/shared/constants/time.js';
import { readSignature } from './listActivityFiles.js';

// A program that records can pause this long between two writes.
const MAX_WRITE_PAUSE_MS = 10 * SECONDS_PER_MINUTE * 1000;

async function readDrafts(run, absolutePath, signature, nowMs) {
  const { size, mtimeMs } = await stat(absolutePath);
  async function streamChunks(onChunk) {
    const stream = createReadStream(absolutePath);
    for await (const chunk of stream) await onChunk(chunk);
    if (stream.bytesRead !== size || (await readSignature(absolutePath)) !== signature) {
      throw new LapwingError('file_incomplete', 'The file changed while it was read');
    }
  }
  const result = await run.readActivityFile({ byteCount: size, streamChunks });
  if (result.partialReason === 'truncated' && Math.abs(nowMs - mtimeMs) < MAX_WRITE_PAUSE_MS) {
    throw new LapwingError('file_incomplete', 'The file is truncated and was written recently');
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
