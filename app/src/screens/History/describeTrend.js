import { DAYS_PER_WEEK, SECONDS_PER_HOUR } from '@lapwing/shared/constants/time.js';

/** How History draws the date series `name`: `{color, formatValue, fromStored?, barInterval?}`. */
export function describeTrend(name, { t, colors, formatter }) {
  const describeQuantity = quantity => ({
    fromStored: formatter.getUnit(quantity).fromStored,
    formatValue: value => formatter.formatQuantity(quantity, value),
  });
  const trends = {
    load: {
      color: colors.accentText,
      formatValue: formatter.formatNumber,
      barInterval: DAYS_PER_WEEK,
    },
    restHr: { color: colors.metrics.heartRate, ...describeQuantity('heartRate') },
    weight: { color: colors.sports.swim, ...describeQuantity('weight') },
    hrv: {
      color: colors.sports.walk,
      formatValue: value => `${formatter.formatNumber(value)} ${t('history.milliseconds')}`,
    },
    sleepH: {
      color: colors.sports.row,
      formatValue: hours => formatter.formatShortDuration(hours * SECONDS_PER_HOUR),
    },
    tempC: { color: colors.sports.strength, ...describeQuantity('temperature') },
  };
  return trends[name];
}
