// Each function returns the props of ListRows.
import { describeValue, listPresentFields } from '../../../components/activity/activityValues.js';
import {
  describeMetric,
  formatRawValue,
  listMetricNames,
} from '../../../components/activity/metrics.js';

const COORDINATE_FRACTION_DIGITS = 5;

export function listTotalRows(activity, format) {
  // 0 stands for a missing load, and for the distance, speed and climb of a stationary activity.
  const isZeroShown = field =>
    field === 'weatherTempC' || (activity.distanceM > 0 && field !== 'trainingLoad');
  const isShown = field => activity[field] !== 0 || isZeroShown(field);
  return listPresentFields(activity)
    .filter(isShown)
    .map(field => {
      const { label, text } = describeValue(field, activity[field], format);
      return { title: label, value: text };
    });
}

// The totals hold the averages of these series, by the device's rules or those for moving time.
export const TOTAL_FIELDS_BY_SERIES = new Map([
  ['hr', 'avgHr'],
  ['speedMps', 'avgSpeedMps'],
  ['powerW', 'avgPowerW'],
  ['cadence', 'avgCadence'],
]);

export function listSeriesRows(statistics, activity, format) {
  const statisticsByName = new Map(statistics.map(entry => [entry.seriesName, entry]));
  return listMetricNames([...statisticsByName.keys()]).map(name => {
    const { min, mean, max } = statisticsByName.get(name);
    const { label, isPace, formatValue } = describeMetric(name, activity.seriesInfo, format);
    const range = { min: formatValue(min), max: formatValue(max) };
    return {
      title: label,
      caption: format.t(isPace ? 'allData.fastest' : 'allData.range', range),
      value: formatValue(activity[TOTAL_FIELDS_BY_SERIES.get(name)] ?? mean),
    };
  });
}

export function listExtraRows({ extras }, { formatter }) {
  return extras.map(({ key, value, unit }) => ({
    title: key,
    value: formatRawValue(value, unit, formatter),
  }));
}

export function listOriginRows(activity, { t, formatter }) {
  const { sport, subSport, isIndoor, startTimeMs, utcOffsetS, lat, lon } = activity;
  const formatCount = count => count > 0 && formatter.formatNumber(count);
  const sportLabels = [
    t(`sports.${sport}`),
    activity.customSportName ?? (subSport && t(`subSports.${subSport}`)),
    isIndoor && t('allData.indoor'),
    activity.isSportGuessed && t('guessedSport.label'),
  ];
  const valuesByKey = {
    sport: sportLabels.filter(Boolean).join(' · '),
    startTime: formatter.formatDate(startTimeMs, { style: 'dateTime', utcOffsetS }),
    // Minutes in place of seconds make the duration read as hours and minutes.
    timeZone: `UTC${utcOffsetS ? formatter.formatDuration(utcOffsetS / 60, { isSigned: true }) : ''}`,
    place: activity.place,
    startPosition:
      lat !== null && [lat, lon].map(value => value.toFixed(COORDINATE_FRACTION_DIGITS)).join(', '),
    source: t(`allData.sources.${activity.source}`),
    deviceName: activity.deviceName,
    pointCount: formatCount(activity.pointCount),
    lapCount: formatCount(activity.lapCount),
    pauseCount: formatCount(activity.pauses.length),
    updatedAt: formatter.formatDate(activity.updatedAt, { style: 'dateTime' }),
  };
  return Object.entries(valuesByKey)
    .filter(([, value]) => value)
    .map(([key, value]) => ({ title: t(`allData.fields.${key}`), value }));
}
