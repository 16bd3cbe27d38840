// `format` is from useValueFormat.
import { describeValue } from '../../components/activity/activityValues.js';
import { describeMetric } from '../../components/activity/metrics.js';

// A drift of a few metres says less about a range than its time does.
const MIN_NAMED_SPEED_MPS = 0.3;

/** How much a range holds: its distance or, if it has next to none, its time. */
export function describeAmount({ distanceM, durationS }, format) {
  const field = distanceM > MIN_NAMED_SPEED_MPS * durationS ? 'distanceM' : 'durationS';
  return describeValue(field, { distanceM, durationS }[field], format).text;
}

/** The name of a series that can be ignored. */
export const getSeriesLabel = (seriesName, { seriesInfo }, format) =>
  ['lat', 'distM'].includes(seriesName)
    ? format.t(`repair:seriesNames.${seriesName}`)
    : describeMetric(seriesName, seriesInfo, format).label;
