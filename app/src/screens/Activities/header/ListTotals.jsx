import { SECONDS_PER_HOUR } from '@lapwing/shared/constants/time.js';
import { sumBy } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { Metric, MetricRow } from '../../../components/content/Metric.jsx';
import { useOnlySport } from '../../../data/list/listView.js';
import { useFormatter } from '../../../i18n/useFormatter.js';

const MAX_EXACT_DURATION_S = 100 * SECONDS_PER_HOUR;
const LARGE_CHARACTER_WIDTH = 13;
const MIN_COLUMN_WIDTH = 64;
const TOTAL_GAP_WIDTH = 24;

const estimateWidth = metrics =>
  TOTAL_GAP_WIDTH +
  sumBy(metrics, ({ value, unit = '' }) =>
    Math.max(MIN_COLUMN_WIDTH, (value.length + unit.length / 2) * LARGE_CHARACTER_WIDTH),
  );

/**
 * With `outOfCount`, the count reads as a part of that many activities. The figures
 * are smaller where large ones would not fit `width`.
 */
export function ListTotals({ totals = {}, outOfCount, width = Infinity }) {
  const { t } = useTranslation('list');
  const { formatNumber, formatDuration, formatQuantityParts, getUnit } = useFormatter();
  const sport = useOnlySport();
  const describeQuantity = (name, quantity, value) => ({
    name,
    caption: `${t(`totals.${name}`)}, ${getUnit(quantity, sport).label}`,
    value: formatQuantityParts(quantity, value, { sport }).value,
  });
  const metrics = [
    {
      name: 'count',
      caption: t('totals.count'),
      value: formatNumber(totals.count),
      unit:
        totals.count < outOfCount ? t('totals.outOf', { countText: formatNumber(outOfCount) }) : '',
    },
    describeQuantity('distance', 'distance', totals.distanceM),
    totals.durationS < MAX_EXACT_DURATION_S
      ? { name: 'time', caption: t('totals.time'), value: formatDuration(totals.durationS) }
      : describeQuantity('time', 'hours', totals.durationS),
    describeQuantity('ascent', 'elevation', totals.ascentM),
  ];
  const variant = estimateWidth(metrics) <= width ? 'title' : 'subtitle';
  return (
    <MetricRow>
      {metrics.map(({ name, ...metricProps }) => (
        <Metric key={name} testID={`total-${name}`} variant={variant} {...metricProps} />
      ))}
    </MetricRow>
  );
}
