import { strToU8, unzipSync, zipSync } from 'fflate';
import { fileURLToPath } from 'node:url';
import Papa from 'papaparse';
import { buildFileActivity, buildFit, buildGpx } from '../activityFiles.js';

// The inflater of zip.js corrupts run.gpx with this ending, so it imports only with the polyfill.
const GPX_ENDING = `<!--${Array.from({ length: 16_000 }, (_, index) => Math.round(1e4 * Math.sin(index / 10)))}-->`;

export const SAMPLE_ARCHIVE = zipSync({
  'run.gpx': strToU8(buildGpx(buildFileActivity({ title: 'Café loop' })) + GPX_ENDING),
  'ride.fit': buildFit(buildFileActivity({ sport: 'ride', startTime: '2026-05-04T07:00:00Z' })),
});

/** The spreadsheet in the backup that the phone double was last asked to share. */
export async function readSharedActivityRows({ RNFS, output }) {
  const content = await RNFS.read(fileURLToPath(output.sharedUrls.at(-1)), 0, 0, 'base64');
  const bytes = unzipSync(Buffer.from(content, 'base64'))['activities.csv'];
  return Papa.parse(Buffer.from(bytes).toString(), { header: true, skipEmptyLines: true }).data;
}
