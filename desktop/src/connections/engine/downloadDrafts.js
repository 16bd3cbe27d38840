import { buildApiSourceId } from '@lapwing/core/repositories/connections/serviceData.js';
import { applyListedFields } from '@lapwing/shared/archives/listings.js';
import { isZip, visitZipEntries } from '@lapwing/shared/archives/zipReader.js';
import { applyLapwingSummary } from '@lapwing/shared/export/lapwingSummary.js';
import {
  createActivityFileReader,
  NO_ACTIVITY_CODES,
} from '@lapwing/shared/formats/activityFileReader.js';
import { validateDraft } from '@lapwing/shared/schemas/activityDraft.js';
import { parseReply } from './httpRequests.js';

// An activity that was entered by hand has no file or samples.
const NO_TRACK_CODES = ['service_not_found', ...NO_ACTIVITY_CODES];

/** The drafts in a reply that is a FIT, GPX or TCX file, or a ZIP of such files. */
export async function readFileDrafts({ status, body }) {
  if (status === 204) return [];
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

function combineDrafts({ startTimeMs, deviceTotals, ...fields }, trackDrafts) {
  // The legs of a multisport file each have their own sport and totals.
  if (trackDrafts.length > 1) return trackDrafts;
  const [draft = { sport: 'other', startTimeMs }] = trackDrafts;
  const fileTotals = Object.entries(draft.deviceTotals ?? {}).filter(([, value]) => value);
  return [
    {
      ...applyListedFields(draft, fields),
      deviceTotals: { ...deviceTotals, ...Object.fromEntries(fileTotals) },
    },
  ];
}

/** The valid drafts of a listed activity: its track, with the name and sport from the list. */
export async function downloadDrafts(account, { itemId, listing }) {
  const { connector } = account;
  const summary = parseReply(connector.summarySchema, listing);
  const trackDrafts = await connector.downloadTrack?.(account, itemId, summary).catch(error => {
    if (!NO_TRACK_CODES.includes(error.code)) throw error;
  });
  return combineDrafts(summary, trackDrafts ?? []).map((draft, index) =>
    validateDraft({
      ...draft,
      source: 'file',
      isListing: true,
      sourceId: buildApiSourceId(connector.id, itemId, index),
    }),
  );
}
