import { joinValueAndUnit } from '../../i18n/numberFormat.js';

// How each value of an activity or lap is shown. A `quantity` is one of those in calc/units.js.
const FIELD_FORMATS = {
  distanceM: { quantity: 'distance' },
  movingTimeS: { isDuration: true },
  durationS: { isDuration: true },
  elapsedS: { isDuration: true },
  avgSpeedMps: { quantity: 'speed', colorName: 'speed' },
  avgHr: { quantity: 'heartRate', colorName: 'heartRate' },
  maxHr: { quantity: 'heartRate', colorName: 'heartRate' },
  ascentM: { quantity: 'elevation', colorName: 'elevation' },
  descentM: { quantity: 'elevation' },
  avgPowerW: { quantity: 'power', colorName: 'power' },
  maxPowerW: { quantity: 'power' },
  normalizedPowerW: { quantity: 'power' },
  avgCadence: { quantity: 'cadence', colorName: 'cadence' },
  calories: { quantity: 'energy' },
  trainingLoad: {},
  rpe: {},
  weatherTempC: { quantity: 'temperature' },
};

const SUMMARY_FIELD_COUNT = 3;
const METRIC_FIELDS = ['avgHr', 'maxHr', 'ascentM', 'avgPowerW', 'avgCadence', 'trainingLoad'];

/** `activity[field]`, or null where it stores 0 for what was not measured. A route can have no ascent. */
export function getMeasuredValue(activity, field) {
  const isFlatRoute = field === 'ascentM' && activity.ascentM === 0 && activity.lat !== null;
  return activity[field] > 0 || isFlatRoute ? activity[field] : null;
}

/** The fields for which `totals`, an activity or a lap, has a value. */
export const listPresentFields = totals =>
  Object.keys(FIELD_FORMATS).filter(field => Number.isFinite(totals[field]));

export function listSummaryFields(activity) {
  if (activity.distanceM > 0) return ['distanceM', 'movingTimeS', 'avgSpeedMps'];
  const optionalFields = ['avgHr', 'avgPowerW', 'calories'].filter(field => activity[field] > 0);
  return ['durationS', ...optionalFields].slice(0, SUMMARY_FIELD_COUNT);
}

export function listMetricFields(activity) {
  const summaryFields = listSummaryFields(activity);
  return METRIC_FIELDS.filter(
    field => getMeasuredValue(activity, field) !== null && !summaryFields.includes(field),
  );
}

/** Returns `{label, quantity, isDuration, colorName}`. */
export function describeField(field, { sport, formatter, t }) {
  const { quantity, isDuration, colorName } = FIELD_FORMATS[field];
  const isPace = quantity && formatter.getUnit(quantity, sport).isPace;
  return { label: t(`fields.${isPace ? 'avgPace' : field}`), quantity, isDuration, colorName };
}

/** A list rounds a distance to three digits; an activity's own distance has a fourth. */
function getDistanceFractionDigits(distanceM, { sport, formatter }) {
  const { fractionDigits, fromStored } = formatter.getUnit('distance', sport);
  return fromStored(distanceM) < 100 ? fractionDigits : Math.min(fractionDigits, 1);
}

/** Returns `{field, label, value, unit, text, colorName}`. */
export function describeValue(field, storedValue, format) {
  const { sport, formatter } = format;
  const { label, quantity, isDuration, colorName } = describeField(field, format);
  const formatUnitless = isDuration ? formatter.formatDuration : formatter.formatNumber;
  const fractionDigits =
    field === 'distanceM' ? getDistanceFractionDigits(storedValue, format) : undefined;
  const { value, unit } = quantity
    ? formatter.formatQuantityParts(quantity, storedValue, { sport, fractionDigits })
    : { value: formatUnitless(storedValue), unit: '' };
  return { field, label, value, unit, text: joinValueAndUnit({ value, unit }), colorName };
}
