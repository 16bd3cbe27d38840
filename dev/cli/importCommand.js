import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** Expands a directory to the files below it, hidden ones left out. A missing path stays listed. */
function listFilePaths(path) {
  if (!statSync(path, { throwIfNoEntry: false })?.isDirectory()) return [path];
  return readdirSync(path, { recursive: true, withFileTypes: true })
    .filter(entry => !entry.isDirectory() && !entry.name.startsWith('.'))
    .map(entry => join(entry.parentPath, entry.name))
    .sort();
}

export async function runImportCommand({ services, operands }) {
  if (operands.length === 0) throw new Error('import requires at least one PATH');
  const request = { files: operands.flatMap(listFilePaths).map(path => ({ path })) };
  const { importedCount, skippedCount, failedCount, files } =
    await services.fileImport.importFiles(request);
  await services.tasks.waitForJobs();

  // A later file of the batch, or the place lookup, may have completed an activity since.
  async function readStoredActivity(summary) {
    const activity = await services.activities.getActivity(summary.id);
    return Object.fromEntries([...Object.keys(summary), 'bests'].map(key => [key, activity[key]]));
  }

  const describeFile = async ({ path, status, reason, activities }) => ({
    path,
    status,
    reason,
    activities: await Promise.all(activities.map(readStoredActivity)),
  });
  for (const { path, message } of files) if (message) console.error(`${path}: ${message}`);
  return {
    importedCount,
    skippedCount,
    failedCount,
    files: await Promise.all(files.map(describeFile)),
  };
}
