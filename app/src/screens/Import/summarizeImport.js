import { countBy, groupBy, orderBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { isPartial } from './importStatuses.js';

const MAX_SPORT_COUNT = 3;
// What the user may have to act on comes first.
const SECTION_KEYS = ['failed', 'partial', 'skipped', 'imported'];

export function getOutcome({ isCancelled, importedCount, skippedCount, failedCount, undoId }) {
  if (isCancelled) return 'cancelled';
  if (importedCount > 0 || undoId) return 'finished';
  return failedCount > 0 && skippedCount === 0 ? 'failed' : 'unchanged';
}

/** `[sport, count]`, most frequent first. The sports that do not fit count as "other". */
function countSports(activities) {
  const counts = countBy(activities, ({ sport }) => sport);
  const entries = Object.entries(counts).sort((first, second) => second[1] - first[1]);
  if (entries.length <= MAX_SPORT_COUNT) return entries;
  const namedEntries = entries.filter(([sport]) => sport !== 'other').slice(0, MAX_SPORT_COUNT - 1);
  const namedCount = sumBy(namedEntries, ([, count]) => count);
  return [...namedEntries, ['other', activities.length - namedCount]];
}

/** What an import added. `months` holds the first and, if it differs, the last, as YYYY-MM. */
export function summarizeImport(result) {
  const activities = result.files.flatMap(file =>
    file.status === 'imported' ? file.activities : [],
  );
  const months = [...new Set(activities.map(({ localDate }) => localDate.slice(0, 7)))].sort();
  return {
    outcome: getOutcome(result),
    months: months.length > 2 ? [months[0], months.at(-1)] : months,
    sportCounts: countSports(activities),
    distanceM: sumBy(activities, ({ distanceM }) => distanceM),
  };
}

/** The result lines as the `{key, data}` sections of a list, newest activity first. */
export function buildResultSections(files) {
  const sortedFiles = orderBy(files, [file => file.activities[0]?.localDate ?? ''], ['desc']);
  const filesByKey = groupBy(sortedFiles, file => (isPartial(file) ? 'partial' : file.status));
  return SECTION_KEYS.filter(key => filesByKey[key]).map(key => ({ key, data: filesByKey[key] }));
}
