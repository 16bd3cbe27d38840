import { generateDemoDrafts } from './generateDemoDrafts.js';

const BATCH_SIZE = 500;
const REAL_SIZE_BATCH_SIZE = 100;

async function saveConcurrently({ activities }, drafts, concurrency) {
  const partSize = Math.ceil(drafts.length / concurrency);
  const saves = Array.from({ length: concurrency }, (_, index) =>
    activities.saveDrafts(drafts.slice(index * partSize, (index + 1) * partSize)),
  );
  return (await Promise.all(saves)).flat();
}

/**
 * Stores the drafts of `generateDemoDrafts(options)` and resolves `{importedCount}`. Where the database
 * has its own thread, a `concurrency` of 2 prepares one transaction while another is written.
 */
export async function seedDemoData(services, { onProgress, concurrency = 1, ...options }) {
  const batchSize = options.isRealSize ? REAL_SIZE_BATCH_SIZE : BATCH_SIZE;
  const batch = [];
  let draftCount = 0;
  let importedCount = 0;
  for (const draft of generateDemoDrafts(options)) {
    batch.push(draft);
    if (++draftCount < options.count && batch.length < batchSize) continue;
    const outcomes = await saveConcurrently(services, batch.splice(0), concurrency);
    importedCount += outcomes.filter(({ status }) => status === 'imported').length;
    onProgress?.(draftCount);
  }
  return { importedCount };
}
