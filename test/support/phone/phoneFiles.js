import { strToU8, unzipSync, zipSync } from 'fflate';
import { fileURLToPath } from 'node:url';
import Papa from 'papaparse';
import { buildFileActivity, buildFit, buildGpx } from '../activityFiles.js';

export const SAMPLE_ARCHIVE = zipSync({
  'run.gpx': strToU8(buildGpx(buildFileActivity({ title: 'Café loop' }))),
  'ride.fit': buildFit(buildFileActivity({ sport: 'ride', startTime: '2026-05-04T07:00:00Z' })),
});

/** The spreadsheet in the backup that the phone double was last asked to share. */
export async function readSharedActivityRows({ RNFS, output }) {
  const content = await RNFS.read(fileURLToPath(output.sharedUrls.at(-1)), 0, 0, 'base64');
  const bytes = unzipSync(Buffer.from(content, 'base64'))['activities.csv'];
  return Papa.parse(Buffer.from(bytes).toString(), { header: true, skipEmptyLines: true }).data;
}
