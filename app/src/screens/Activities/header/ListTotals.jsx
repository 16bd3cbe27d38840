import { SECONDS_PER_HOUR } from '@lapwing/shared/constants/time.js';
import { useTranslation } from 'react-i18next';
import { Metric, MetricRow } from '../../../components/Metric.jsx';
import { useFormatter } from '../../../i18n/useFormatter.js';

const MAX_EXACT_DURATION_S = 100 * SECONDS_PER_HOUR;

/** With `matchCount`, the totals are those of a selection out of that many activities. */
export function ListTotals({ totals = {}, matchCount }) {
  const { t } = useTranslation('list');
  const { formatNumber, formatDuration, formatQuantityParts, getUnit } = useFormatter();
  const describeTotal = (field, quantity) => ({
    caption: `${t(`totals.${field}`)}, ${getUnit(quantity).label}`,
    value: formatQuantityParts(quantity, totals[field]).value,
  });
  const time =
    totals.durationS < MAX_EXACT_DURATION_S
      ? { caption: t('totals.durationS'), value: formatDuration(totals.durationS) }
      : describeTotal('durationS', 'hours');
  const distance = describeTotal('distanceM', 'distance');
  const ascent = describeTotal('ascentM', 'elevation');
  return (
    <MetricRow>
      <Metric
        testID="total-count"
        caption={t('totals.count')}
        value={formatNumber(totals.count)}
        unit={matchCount && t('totals.outOf', { countText: formatNumber(matchCount) })}
      />
      <Metric testID="total-distance" {...distance} />
      <Metric {...time} />
      <Metric {...ascent} />
    </MetricRow>
  );
}
