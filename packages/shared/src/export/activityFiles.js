import { getDistanceScale, scaleSeriesDistance } from '../activity/corrections.js';
import { describeActivity } from '../activity/describeActivity.js';
import { toPathSegment } from '../storage/toPathSegment.js';
import { buildBreakFlags } from '../track/pauses.js';
import { generateGpx } from './gpxWriter.js';
import { generateTcx } from './tcxWriter.js';

const MAX_TITLE_CODE_POINT_COUNT = 40;

/** By file extension. `generateText` takes the result of toExportedActivity. */
export const ACTIVITY_FILE_FORMATS = {
  gpx: { mimeType: 'application/gpx+xml', generateText: generateGpx },
  tcx: { mimeType: 'application/vnd.garmin.tcx+xml', generateText: generateTcx },
};

/** A record and its stored track, with the user's corrections applied. */
export function toExportedActivity(record, { series, laps }) {
  const distanceScale = getDistanceScale(record);
  return {
    activity: describeActivity(record),
    series: scaleSeriesDistance(series, distanceScale),
    laps: laps.map((lap, index) => ({ ...lap, index, distanceM: lap.distanceM * distanceScale })),
    pauses: record.measurement.pauses,
    breakFlags: buildBreakFlags(series.t, record.measurement),
  };
}

/** Such as "2026-06-01 Morning run.gpx". A `copyNumber` above 1 tells equal names apart. */
export function buildActivityFileName({ localDate, title }, format, copyNumber = 1) {
  const shortTitle = Array.from(title).slice(0, MAX_TITLE_CODE_POINT_COUNT).join('').trim();
  const suffix = copyNumber > 1 ? ` (${copyNumber})` : '';
  return toPathSegment(`${localDate} ${shortTitle}${suffix}.${format}`.normalize());
}
