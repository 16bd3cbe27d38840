import { getUnitRange, PERIOD_UNITS } from '@lapwing/shared/list/periods.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../i18n/useFormatter.js';

export const TOTALS_QUANTITIES = {
  distanceM: 'distance',
  durationS: 'hours',
  ascentM: 'elevation',
};

/** The week, month or year that `range` is, if any. */
export const findUnit = ({ fromDate, toDate }) =>
  PERIOD_UNITS.find(unit => {
    const unitRange = getUnitRange(unit, fromDate, new Date(fromDate).getUTCDay());
    return unitRange.fromDate === fromDate && unitRange.toDate === toDate;
  });

/** How the cards of Totals show the `field` of a totals object in the units of `sport`, and name a range of dates. */
export function useTotalsFormat(field, today, sport) {
  const { t } = useTranslation('list');
  const formatter = useFormatter();
  return useMemo(() => {
    const { formatDate, formatNumber, formatQuantity, getUnit } = formatter;
    const quantity = TOTALS_QUANTITIES[field];
    const { fromStored } = getUnit(quantity, sport);
    const formatTick = value =>
      formatNumber(value, { fractionDigits: Number.isInteger(value) ? 0 : 1 });

    function formatRange(range) {
      const { fromDate, toDate } = range;
      const unit = findUnit(range);
      const isThisYear = toDate.slice(0, 4) === today.slice(0, 4);
      if (unit === 'year') return fromDate.slice(0, 4);
      if (unit === 'month')
        return formatDate(fromDate, { style: isThisYear ? 'longMonth' : 'monthYear' });
      const isOneYear = unit === 'week' || fromDate.slice(0, 4) === toDate.slice(0, 4);
      return t('range.between', {
        min: formatDate(fromDate, { style: isOneYear ? 'dayMonth' : 'date' }),
        max: formatDate(toDate, { style: isThisYear && isOneYear ? 'dayMonth' : 'date' }),
      });
    }

    return {
      formatRange,
      getValue: totals => fromStored(totals[field]),
      formatTotals: totals =>
        formatQuantity(quantity, totals[field], {
          sport,
          fractionDigits: totals[field] ? undefined : 0,
        }),
      yAxes: [{ side: 'left', includesZero: true, minSpan: 1, formatTick }],
    };
  }, [field, sport, formatter, t, today]);
}
