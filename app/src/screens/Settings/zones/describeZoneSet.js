import { i18n } from '../../../i18n/i18n.js';

const QUANTITIES_BY_METRIC = { hr: 'heartRate', power: 'power', pace: 'speed' };

/**
 * Describes a zone set in the user's terms: its `quantity`, the string key `metricName` ("speed"
 * for a sport that has no pace), its `bounds` as shown, and each zone's `{from, to, unit}` as text.
 */
export function describeZoneSet({ sport, metric, bounds: storedBounds }, formatter) {
  const quantity = QUANTITIES_BY_METRIC[metric];
  const unit = formatter.getUnit(quantity, sport);
  const formatValue = value => formatter.formatQuantityParts(quantity, value, { sport }).value;

  // Heart rate and power are sampled as integers, so a zone from 132.4 bpm starts at 133.
  const isInteger = metric !== 'pace';
  const bounds = isInteger ? storedBounds?.map(Math.ceil) : storedBounds;
  const ranges = bounds?.map((bound, index) => {
    const nextBound = bounds[index + 1];
    const to = nextBound === undefined ? null : formatValue(isInteger ? nextBound - 1 : nextBound);
    return { from: formatValue(bound), to, unit: unit.label };
  });

  const metricName = isInteger || unit.isPace ? metric : 'speed';
  return { quantity, metricName, isInteger, bounds, ranges };
}

export function formatZoneSetTitle({ sport, metric }, formatter) {
  const { metricName } = describeZoneSet({ sport, metric }, formatter);
  return i18n.t('settings:zones.editorTitle', {
    sport: i18n.t(`sports.${sport}`),
    title: i18n.t(`settings:zones.metrics.${metricName}.title`),
  });
}
