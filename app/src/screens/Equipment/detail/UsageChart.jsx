import { DAYS_PER_WEEK, MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { hasShortHistory } from '@lapwing/shared/equipment/usageHistory.js';
import { getPrimaryMeasure, MEASURE_FIELDS } from '@lapwing/shared/equipment/wear.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { buildDayAxis } from '../../../components/chart/axisTicks.js';
import { SeriesChart } from '../../../components/chart/SeriesChart.jsx';
import { SectionLabel } from '../../../components/layout/SectionLabel.jsx';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { useTheme } from '../../../theme/ThemeProvider.jsx';

const toDay = timeMs => timeMs / MILLISECONDS_PER_DAY;

/** Usage stays level between two activities. A long history has no point for each, so it is sloped. */
function listChartPoints(item) {
  const { usageSeries } = item;
  if (!hasShortHistory(item)) return usageSeries;
  return usageSeries.flatMap((point, index) =>
    index === 0 ? point : [{ ...usageSeries[index - 1], timeMs: point.timeMs }, point],
  );
}

function buildChartProps(item, { t, colors, formatter }) {
  const fields = MEASURE_FIELDS[getPrimaryMeasure(item)];
  const unit = formatter.getUnit(fields.quantity);
  const points = listChartPoints(item);
  const x = points.map(point => toDay(point.timeMs));
  const y = points.map(point => unit.fromStored(point[fields.used]));
  const series = [{ key: 'used', color: colors.accentText, x, y, isFilled: true }];
  if (item.dueAtMs) {
    const dueDay = Math.max(toDay(item.dueAtMs), x.at(-1));
    const dueAmount =
      y.at(-1) + (unit.fromStored(item[fields.weekly]) / DAYS_PER_WEEK) * (dueDay - x.at(-1));
    const line = { x: [x.at(-1), dueDay], y: [y.at(-1), dueAmount] };
    series.push({ key: 'forecast', color: colors.warning, isDashed: true, ...line });
  }
  const domain = [x[0], Math.max(series.at(-1).x.at(-1), x[0] + 1)];
  return {
    label: t('detail.usage', { unit: unit.label }),
    series,
    xAxis: buildDayAxis(domain, formatter.formatDate),
    yAxes: [
      {
        side: 'left',
        includesZero: true,
        minSpan: 10,
        formatTick: value => formatter.formatNumber(value),
      },
    ],
    limitLines: item.wear
      ? [{ y: unit.fromStored(item.wear.limit), color: colors.dangerText, label: t('form.limit') }]
      : [],
  };
}

/** Usage over time, with the limit and the forecast. Empty until the item has an activity. */
export function UsageChart({ item }) {
  const { t } = useTranslation('equipment');
  const { colors } = useTheme();
  const formatter = useFormatter();
  const chartProps = useMemo(
    () => buildChartProps(item, { t, colors, formatter }),
    [item, t, colors, formatter],
  );
  if (item.activityCount === 0) return null;
  return (
    <>
      <SectionLabel
        title={chartProps.label}
        caption={item.dueAtMs ? t('detail.forecastLegend') : undefined}
      />
      <SeriesChart {...chartProps} />
    </>
  );
}
