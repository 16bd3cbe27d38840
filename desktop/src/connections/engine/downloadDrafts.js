import { buildApiSourceId } from '@lapwing/core/repositories/connections/serviceData.js';
import { findListedCorrections } from '@lapwing/shared/archives/listedCorrections.js';
import { isZip, visitZipEntries } from '@lapwing/shared/archives/zipReader.js';
import { applyLapwingSummary } from '@lapwing/shared/export/lapwingSummary.js';
import {
  createActivityFileReader,
  NO_ACTIVITY_CODES,
} from '@lapwing/shared/formats/activityFileReader.js';
import { validateDraft } from '@lapwing/shared/schemas/activityDraft.js';
import { omit, pickBy } from 'es-toolkit/object';
import { parseReply } from './httpRequests.js';

// An activity that was entered by hand has no file or samples.
const NO_TRACK_CODES = ['service_not_found', ...NO_ACTIVITY_CODES];

/** The drafts in a reply that is a FIT, GPX or TCX file, or a ZIP of such files. */
export async function readFileDrafts({ body }) {
  if (body.length === 0) return [];
  // zip.js needs `slice` to copy, which that of a Buffer does not.
  const bytes = new Uint8Array(body);
  const drafts = [];
  async function readEntry({ streamChunks }) {
    const reader = createActivityFileReader();
    await streamChunks(chunk => reader.write(chunk));
    drafts.push(...reader.end().drafts.map(applyLapwingSummary));
  }
  const readChunk = async (offset, length) => bytes.subarray(offset, offset + length);
  if (isZip(bytes)) await visitZipEntries({ byteCount: bytes.length, readChunk }, readEntry);
  else await readEntry({ streamChunks: onChunk => onChunk(bytes) });
  return drafts;
}

/** A listed sport replaces the file's, whose sub-sport stays if the two agree. */
function selectSportFields(draft, { sport, subSport, customSportName }) {
  if (!sport) return {};
  const keepsSubSport = sport === draft.sport && !subSport;
  return { sport, isSportGuessed: false, ...(!keepsSubSport && { subSport, customSportName }) };
}

function combineDrafts(summary, trackDrafts, connector) {
  // The legs of a multisport file each have their own sport and totals.
  if (trackDrafts.length > 1) return trackDrafts;
  if (trackDrafts.length === 0) return [{ sport: 'other', ...summary }];
  const [draft] = trackDrafts;
  const fields = omit(summary, ['startTimeMs', 'sport', 'subSport', 'customSportName']);
  return [
    {
      ...draft,
      ...pickBy(fields, value => (value ?? '') !== ''),
      ...selectSportFields(draft, summary),
      isIndoor: Boolean(summary.isIndoor || draft.isIndoor),
      deviceTotals: { ...summary.deviceTotals, ...pickBy(draft.deviceTotals ?? {}, Boolean) },
      corrections: findListedCorrections(summary, draft, connector),
    },
  ];
}

/**
 * The valid `drafts` of a listed activity: its track, with the name and sport from the list. If
 * `isTrackRefused`, they have only the listed totals.
 */
export async function downloadDrafts(account, { itemId, listing }) {
  const { connector } = account;
  const summary = parseReply(connector.summarySchema, listing);
  let isTrackRefused = false;
  const trackDrafts = await connector.downloadTrack?.(account, itemId, summary).catch(error => {
    isTrackRefused = error.code === 'service_forbidden';
    if (!isTrackRefused && !NO_TRACK_CODES.includes(error.code)) throw error;
  });
  const drafts = combineDrafts(summary, trackDrafts ?? [], connector).map((draft, index) =>
    validateDraft({
      ...draft,
      source: 'file',
      isListing: true,
      sourceId: buildApiSourceId(connector.id, itemId, index),
    }),
  );
  return { drafts, isTrackRefused };
}
