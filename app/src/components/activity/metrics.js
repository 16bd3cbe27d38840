import { isMetricSeries } from '@lapwing/shared/chart/trackOverview.js';
import { joinValueAndUnit } from '../../i18n/numberFormat.js';

// In the order of the chart's chips. A `quantity` is one of those in calc/units.js.
const METRIC_FORMATS = new Map([
  ['hr', { quantity: 'heartRate' }],
  ['speedMps', { quantity: 'speed' }],
  ['eleM', { quantity: 'elevation' }],
  ['powerW', { quantity: 'power' }],
  ['cadence', { quantity: 'cadence' }],
  ['tempC', { quantity: 'temperature' }],
  ['stepLengthMm', { quantity: 'smallLength' }],
  ['verticalOscillationMm', { quantity: 'smallLength' }],
  ['verticalRatioPercent', { unitLabel: '%' }],
  ['groundContactTimeMs', { unitLabel: 'ms' }],
  ['groundContactBalancePercent', { unitLabel: '%' }],
  ['leftBalancePercent', { unitLabel: '%' }],
]);

const MAX_FRACTION_DIGITS = 2;

/** Formats a number or text that has no unit conversion, such as a device's own field. */
export function formatRawValue(value, unitLabel, formatter) {
  if (value === null) return formatter.formatNumber(null);
  const text = Number.isFinite(value)
    ? formatter.formatNumberInput(value, MAX_FRACTION_DIGITS)
    : value;
  return joinValueAndUnit({ value: text, unit: unitLabel });
}

/** The names of the series that can be plotted: the standard ones, then the device's own. */
export function listMetricNames(seriesNames) {
  const standardNames = [...METRIC_FORMATS.keys()].filter(name => seriesNames.includes(name));
  return [...new Set([...standardNames, ...seriesNames.filter(isMetricSeries)])];
}

/** How a series is named, converted and formatted for `sport` in the user's units. */
export function describeMetric(name, seriesInfo, { sport, formatter, t }) {
  const isStandard = METRIC_FORMATS.has(name);
  const { quantity, unitLabel = seriesInfo[name]?.unit } = METRIC_FORMATS.get(name) ?? {};
  const unit = quantity && formatter.getUnit(quantity, sport);
  const isPace = Boolean(unit?.isPace);
  return {
    name,
    quantity,
    isPace,
    isStandard,
    label: isStandard ? t(`series.${isPace ? 'pace' : name}`) : seriesInfo[name]?.label || name,
    fromStored: unit?.fromStored ?? (value => value),
    formatValue: value =>
      quantity
        ? formatter.formatQuantity(quantity, value, { sport })
        : formatRawValue(value, unitLabel, formatter),
    formatTick: value =>
      isPace ? formatter.formatDuration(value) : formatter.formatNumberInput(value),
  };
}
