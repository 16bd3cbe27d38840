import { toDate, toDay } from '@lapwing/shared/analysis/dateSeries.js';
import { shiftDate } from '@lapwing/shared/list/periods.js';
import { range as listIntegers } from 'es-toolkit/math';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { buildDayAxis } from '../../../../components/chart/axisTicks.js';
import { SeriesChart } from '../../../../components/chart/SeriesChart.jsx';
import { findNearestIndex } from '../../../../components/chart/seriesGeometry.js';
import { Card } from '../../../../components/content/Card.jsx';
import { Dot } from '../../../../components/content/Dot.jsx';
import { Text } from '../../../../components/content/Text.jsx';
import { useFormatter } from '../../../../i18n/useFormatter.js';
import { useTheme } from '../../../../theme/ThemeProvider.jsx';
import { spacing } from '../../../../theme/tokens.js';
import { ChartHeading } from './ChartHeading.jsx';
import { findUnit, useTotalsFormat } from './useTotalsFormat.js';

// In the displayed unit. A smaller lead would read as 0.
const MIN_LEADS = { distanceM: 0.005, durationS: 0.05, ascentM: 0.5 };
const STANDING_COLORS = { ahead: 'successText', behind: 'warningText', level: 'text' };

function buildXAxis(range, formatDate) {
  const domain = [range.fromDate, range.toDate].map(toDay);
  const formatDay = (day, style) => formatDate(toDate(day), { style });
  const unit = findUnit(range);
  if (unit === 'week')
    return {
      domain,
      ticks: listIntegers(domain[0], domain[1] + 1),
      formatTick: day => formatDay(day, 'weekday'),
    };
  if (unit !== 'year') return buildDayAxis(domain, formatDate, domain[0]);
  const ticks = listIntegers(12).map(index => toDay(shiftDate(range.fromDate, 'month', index)));
  return { domain, ticks, formatTick: day => formatDay(day, 'month')[0] };
}

/** The cumulative line of a period beside that of the one before. The cursor starts at today. */
export function ComparisonCard({ comparison, field, today, height, style }) {
  const { t } = useTranslation('views');
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const { range, previousRange, dates, current, previous, onlySport } = comparison;
  const { formatRange, formatTotals, getValue, yAxes } = useTotalsFormat(field, today, onlySport);
  const color = colors.sports[onlySport] ?? colors.accentText;
  const [cursor, setCursor] = useState(null);
  const { days, ...chartProps } = useMemo(() => {
    const x = dates.map(toDay);
    return {
      days: x.slice(0, current.length),
      xAxis: buildXAxis(range, formatDate),
      series: [
        { key: 'previous', color: colors.outline, x, y: previous.map(getValue) },
        {
          key: 'current',
          color,
          x: x.slice(0, current.length),
          y: current.map(getValue),
          isFilled: true,
          lineWidth: 2.5,
        },
      ],
    };
  }, [range, dates, current, previous, color, colors, formatDate, getValue]);

  const index = cursor?.comparison === comparison ? cursor.index : current.length - 1;
  const lead = current[index][field] - previous[index][field];
  const leadTotals = { [field]: Math.abs(lead) };
  const direction = lead > 0 ? 'ahead' : 'behind';
  const standing = getValue(leadTotals) < MIN_LEADS[field] ? 'level' : direction;

  function describePreviousPeriod() {
    const unit = findUnit(range);
    if (!unit) return t('totals.previous.days');
    if (today >= range.fromDate && today < range.toDate) return t(`totals.previous.${unit}`);
    return unit === 'week' ? t('totals.previous.weekBefore') : formatRange(previousRange);
  }

  const leadText = t(`totals.${standing}`, { value: formatTotals(leadTotals) });
  const periodText = t(`totals.against.${standing}`, { period: describePreviousPeriod() });
  const untilText = t('totals.until', { date: formatDate(dates[index], { style: 'dayMonth' }) });
  const renderLegendItem = (dotColor, itemRange, totals) => (
    <View accessible style={styles.legendItem}>
      <Dot color={dotColor} size={7} />
      <Text variant="caption" color="textSecondary">
        {formatRange(itemRange)}
      </Text>
      <Text variant="caption" weight="bold" isTabular>
        {formatTotals(totals)}
      </Text>
    </View>
  );
  return (
    <Card style={style}>
      <ChartHeading
        title={
          <>
            <Text variant="subtitle" color={STANDING_COLORS[standing]}>
              {leadText}
            </Text>
            {` ${periodText}`}
          </>
        }
      >
        <Text variant="caption" color="textSecondary" style={styles.until}>
          {untilText}
        </Text>
      </ChartHeading>
      <View style={styles.legend}>
        {renderLegendItem(color, range, current[index])}
        {renderLegendItem(colors.outline, previousRange, previous[index])}
      </View>
      <SeriesChart
        {...chartProps}
        label={t('totals.comparison', { field: t(`totals.fields.${field}`) })}
        yAxes={yAxes}
        height={height}
        cursorX={days[index]}
        valueText={`${untilText}, ${leadText} ${periodText}`}
        onCursorChange={day => setCursor({ comparison, index: findNearestIndex(days, day) })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  until: { paddingVertical: spacing.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, marginTop: -spacing.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
