import { existsSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

// Of an activity's lists and objects, only these are printed.
const LIST_FIELDS = ['tags', 'equipmentIds', 'bests'];

/** Expands a directory to the files below it, hidden ones left out. A missing path stays listed. */
function listFiles(path) {
  if (!existsSync(path) || !statSync(path).isDirectory()) return [{ path }];
  return readdirSync(path, { recursive: true, withFileTypes: true })
    .filter(entry => !entry.isDirectory() && !entry.name.startsWith('.'))
    .map(entry => join(entry.parentPath, entry.name))
    .sort()
    .map(filePath => ({ path: filePath, isInDirectory: true }));
}

export async function runImportCommand({ services, operands }) {
  if (operands.length === 0) throw new Error('import requires at least one PATH');
  const request = { files: operands.flatMap(listFiles) };
  const result = await services.fileImport.importFiles(request);
  await services.tasks.waitForJobs();

  async function readStoredActivity({ id }) {
    const entries = Object.entries(await services.activities.getActivity(id));
    return Object.fromEntries(
      entries.filter(([key, value]) => LIST_FIELDS.includes(key) || !(value instanceof Object)),
    );
  }

  const describeFile = async ({ path, row, status, reason, cause, activities, items }) => ({
    path,
    title: row?.title,
    date: row?.localDate,
    status,
    reason,
    cause: cause?.code,
    activities: await Promise.all(activities.map(readStoredActivity)),
    items,
  });
  for (const { path, message } of result.files) if (message) console.error(`${path}: ${message}`);
  return {
    ...Object.fromEntries(Object.entries(result).filter(([key]) => key.endsWith('Count'))),
    files: await Promise.all(result.files.map(describeFile)),
  };
}
