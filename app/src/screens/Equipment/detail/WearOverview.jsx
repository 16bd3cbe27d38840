import { getPrimaryMeasure, MEASURE_FIELDS } from '@lapwing/shared/equipment/wear.js';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/content/Badge.jsx';
import { Footnote } from '../../../components/content/Footnote.jsx';
import { Metric, MetricRow } from '../../../components/content/Metric.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { SpreadRow } from '../../../components/layout/SpreadRow.jsx';
import { useWearText } from '../equipmentTexts.js';
import { WearBadge, WearBar } from '../WearIndicators.jsx';
import { UsageChart } from './UsageChart.jsx';

function WearForecast({ item, measure }) {
  const { t } = useTranslation('equipment');
  const { formatAmountParts, formatDay } = useWearText();
  const { wear, status, dueAtMs } = item;
  const weeklyAmount = item[MEASURE_FIELDS[measure].weekly];
  return (
    <>
      <MetricRow>
        <Metric
          caption={t(status === 'replace' ? 'detail.overLimit' : 'detail.remaining')}
          {...formatAmountParts(measure, Math.abs(wear.limit - wear.used))}
        />
        {weeklyAmount !== null && (
          <Metric
            caption={t('detail.weeklyAverage')}
            {...formatAmountParts(measure, weeklyAmount)}
          />
        )}
        {dueAtMs !== null && (
          <Metric caption={t('detail.replaceAround')} value={formatDay(dueAtMs)} />
        )}
      </MetricRow>
      {dueAtMs === null && status !== 'replace' && (
        <Footnote message={t(item.limitAtMs ? 'detail.farForecast' : 'detail.noForecast')} />
      )}
    </>
  );
}

/** The gauge, the forecast and the chart of a result of getEquipment. */
export function WearOverview({ item }) {
  const { t } = useTranslation('equipment');
  const { formatAmountParts, formatLimit } = useWearText();
  const measure = getPrimaryMeasure(item);
  const used = formatAmountParts(measure, item[MEASURE_FIELDS[measure].used]);
  return (
    <>
      <SpreadRow>
        <Text variant="display">
          {used.value}
          <Text
            variant="subtitle"
            weight="medium"
            color="textSecondary"
            maxFontSizeMultiplier={1.4}
          >
            {` ${item.wear ? formatLimit(item.wear) : used.unit}`}
          </Text>
        </Text>
        {item.retired ? <Badge label={t('status.retired')} /> : <WearBadge task={item} />}
      </SpreadRow>
      <WearBar task={item} />
      {item.wear && !item.retired && <WearForecast item={item} measure={measure} />}
      <UsageChart item={item} />
    </>
  );
}
