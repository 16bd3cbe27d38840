import { generateDemoDrafts } from './generateDemoDrafts.js';

const BATCH_SIZE = 500;

/** Stores the drafts of `generateDemoDrafts(options)` and resolves `{importedCount}`. */
export async function seedDemoData(services, { onProgress, ...options }) {
  const batch = [];
  let draftCount = 0;
  let importedCount = 0;
  for (const draft of generateDemoDrafts(options)) {
    batch.push(draft);
    if (++draftCount < options.count && batch.length < BATCH_SIZE) continue;
    const outcomes = await services.activities.saveDrafts(batch.splice(0));
    importedCount += outcomes.filter(({ status }) => status === 'imported').length;
    onProgress?.(draftCount);
  }
  return { importedCount };
}
