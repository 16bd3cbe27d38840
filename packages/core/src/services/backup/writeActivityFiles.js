import { indexById } from '@lapwing/shared/collections.js';
import {
  ACTIVITY_FILE_FORMATS,
  buildActivityFileName,
  toExportedActivity,
} from '@lapwing/shared/export/activityFiles.js';
import { decodeChunks } from '@lapwing/shared/track/trackCodec.js';
import { readEncodedTracks } from '../../repositories/tracks.js';
import { visitListPages } from './visitListPages.js';

// A page's records and encoded tracks stay in memory until its last file is written.
const PAGE_SIZE = 16;
const EMPTY_TRACK = { chunks: [], laps: [] };

async function readPage({ activityStore, database }, activityIds) {
  const records = (await activityStore.readRecords(activityIds)).filter(({ deleted }) => !deleted);
  const trackIds = records.flatMap(({ measurement }) => measurement.trackId ?? []);
  return {
    records,
    tracksById: indexById(await readEncodedTracks(database, trackIds)),
  };
}

/** `usedNames` are in lower case, because most file systems ignore letter case. */
function reserveEntryName(usedNames, activity, format) {
  const [year] = activity.localDate.split('-');
  for (let copyNumber = 1; ; copyNumber++) {
    const name = `activities/${year}/${buildActivityFileName(activity, format, copyNumber)}`;
    if (usedNames.has(name.toLowerCase())) continue;
    usedNames.add(name.toLowerCase());
    return name;
  }
}

/** Adds each activity as GPX or, if it has no route, as TCX. Calls `onProgress(fileCount)`. */
export function writeActivityFiles(context, zipWriter, onProgress) {
  const usedNames = new Set();
  return visitListPages(context, { limit: PAGE_SIZE }, async activityIds => {
    const page = await context.runExclusive(() => readPage(context, activityIds));
    for (const record of page.records) {
      const { trackId, route } = record.measurement;
      const { chunks, laps } = page.tracksById.get(trackId) ?? EMPTY_TRACK;
      const exported = toExportedActivity(record, { series: decodeChunks(chunks), laps });
      const format = route ? 'gpx' : 'tcx';
      const { generateText } = ACTIVITY_FILE_FORMATS[format];
      const name = reserveEntryName(usedNames, exported.activity, format);
      await zipWriter.addEntry(name, async writeText => {
        for (const text of generateText(exported)) await writeText(text);
      });
      onProgress(usedNames.size);
    }
  });
}
