import { fitbitExport } from './exports/fitbitExport.js';
import { garminExport } from './exports/garminExport.js';
import { polarExport } from './exports/polarExport.js';
import { stravaExport } from './exports/stravaExport.js';
import { withingsExport } from './exports/withingsExport.js';

const ACCOUNT_EXPORTS = [stravaExport, garminExport, polarExport, withingsExport, fitbitExport];

// The first match wins. An entry that matches none is "unknown", and its content decides.
const ENTRY_KIND_PATTERNS = [
  ['hidden', /(^|\/)(__MACOSX\/|\.[^/]*$)/],
  ['archive', /\.zip$/i],
  ['activity', /\.(fit|gpx|tcx)(\.gz)?$/i],
  ...ACCOUNT_EXPORTS.flatMap(({ entryPatterns }) =>
    entryPatterns.map(pattern => ['export', pattern]),
  ),
  ['unrelated', /\.(jpe?g|png|gif|heic|webp|mp4|mov|pdf|html?|csv|json)$/i],
];

export const getEntryKind = entryName =>
  ENTRY_KIND_PATTERNS.find(([, pattern]) => pattern.test(entryName))?.[0] ?? 'unknown';

/**
 * Resolves what the entries of kind "export" hold: `listings` (see listings.js), `equipment`, and
 * health `readings`, to which building a listing's drafts may add.
 *
 * `archive.listEntries(pattern)` returns those entries by name, `archive.readEntries(pattern, read)`
 * awaits `read(entry)` for each and reports its failure, and `archive.getUtcOffsetS(timeMs)` is the
 * device's offset.
 */
export async function readAccountExports(archive) {
  const contents = { listings: [], equipment: [], readings: [] };
  for (const { readContents } of ACCOUNT_EXPORTS) await readContents(archive, contents);
  return contents;
}
