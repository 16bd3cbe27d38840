import { LapwingError } from '../LapwingError.js';
import { linkLegs } from '../list/multisport.js';
import { buildFileKey, parseOriginKey } from '../sources/originKeys.js';
import { concatBytes } from './concatBytes.js';
import { createContentHasher } from './createContentHasher.js';
import { assertFileSize } from './fileLimits.js';
import { isFitHeader } from './fit/fitDecoder.js';
import { createFitReader } from './fit/fitReader.js';
import { createGzipReader, isGzip } from './gzipReader.js';
import { resolveSport } from './resolveSport.js';
import { createXmlReader } from './xml/xmlReader.js';
import { isXml } from './xml/xmlText.js';

// Enough for any signature, and for an XML declaration after leading whitespace.
const HEAD_BYTE_COUNT = 512;

// A download of a .gz file is sometimes compressed once more in transit.
const MAX_GZIP_DEPTH = 2;

/** The errors of a valid file that holds something else, such as a route, a plan or settings. */
export const NO_ACTIVITY_CODES = ['no_activity'];

const describeLeg = ({ sport, startTimeMs, deviceTotals, series }) => ({
  sport,
  startTimeMs,
  elapsedS: deviceTotals?.elapsedS ?? series?.t?.at(-1) ?? deviceTotals?.durationS ?? 0,
});

function linkDrafts(drafts) {
  const { familyKey } = parseOriginKey(drafts[0].sourceId);
  linkLegs(familyKey, drafts.map(describeLeg)).forEach((link, legIndex) => {
    if (link) drafts[legIndex].multisport = link;
  });
}

function selectReader(head, gzipDepth) {
  if (head.length === 0) throw new LapwingError('empty_file', 'The file has 0 bytes');
  if (isFitHeader(head, 0)) return createFitReader();
  if (isGzip(head) && gzipDepth < MAX_GZIP_DEPTH) {
    return createGzipReader(createDetectingReader(gzipDepth + 1));
  }
  if (isXml(head)) return createXmlReader(head);
  throw new LapwingError('unsupported_format', 'The file has no FIT, XML or gzip signature');
}

function assertHasContent({ drafts, items, isTruncated }) {
  if (drafts.length + items.length > 0) return;
  throw isTruncated
    ? new LapwingError('damaged_file', 'The file is unreadable before its first activity')
    : new LapwingError('no_activity', 'The file has no recorded points or totals');
}

function createDetectingReader(gzipDepth) {
  let head = new Uint8Array(0);
  let byteCount = 0;
  const hasher = createContentHasher();
  let reader = null;

  function startReader() {
    reader = selectReader(head.subarray(0, HEAD_BYTE_COUNT), gzipDepth);
    reader.write(head);
  }

  return {
    write(bytes) {
      assertFileSize((byteCount += bytes.length));
      hasher.addBytes(bytes);
      if (reader) return reader.write(bytes);
      head = concatBytes(head, bytes);
      if (head.length >= HEAD_BYTE_COUNT) startReader();
    },

    end() {
      if (!reader) startReader();
      const result = reader.end();
      // 32 bits suffice, since only files of one length could collide.
      const file = { hash: hasher.getHash(), byteCount, legCount: result.drafts.length };
      result.drafts.forEach((draft, legIndex) => {
        draft.sourceId ??= buildFileKey({ ...file, legIndex });
      });
      return result;
    },
  };
}

/**
 * Reads one FIT, GPX or TCX file, gzipped or not, whose format it takes from the content.
 *
 * Call `write(bytes)` for each chunk, then `end()`, which returns `{drafts, isTruncated}`: at least
 * one ActivityDraft without `source`, in start order, and whether a damaged or missing part of the
 * file was left out. A draft's `sourceId` identifies the uncompressed content, and its `summaryText`
 * is for applyLapwingSummary. Both throw a LapwingError once the file is known to be unusable.
 *
 * The result's `items`, `[{kind, name, …}]`, are the file's routes and workouts, as far as `itemKinds`
 * has "route" and "workout". With any, `drafts` can be empty. A workout beside an activity is its plan,
 * and no item. `hasOmittedSeries` says that the file exceeds the limit of custom series.
 */
export function createActivityFileReader({ itemKinds = [] } = {}) {
  const reader = createDetectingReader(0);
  return {
    write: reader.write,
    end() {
      const { buildItems, ...result } = reader.end();
      result.items = itemKinds
        .filter(kind => kind === 'route' || result.drafts.length === 0)
        .flatMap(kind => buildItems?.(kind) ?? []);
      assertHasContent(result);
      const drafts = result.drafts.map(({ sportHints, ...draft }) =>
        Object.assign(draft, resolveSport(draft, sportHints)),
      );
      if (drafts.length > 1) linkDrafts(drafts);
      return { ...result, drafts };
    },
  };
}
