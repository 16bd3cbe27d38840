import { hasValues } from '@lapwing/shared/analysis/dateSeries.js';
import { DAYS_PER_WEEK, SECONDS_PER_HOUR } from '@lapwing/shared/constants/time.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { DateChart } from '../../components/analysis/DateChart.jsx';
import { MissingDataCard } from '../../components/analysis/MissingData.jsx';
import { useDateCursor } from '../../components/analysis/useDateCursor.js';
import { Card } from '../../components/content/Card.jsx';
import { SectionLabel } from '../../components/layout/SectionLabel.jsx';
import { useFormatter } from '../../i18n/useFormatter.js';
import { useTheme } from '../../theme/ThemeProvider.jsx';

// In the displayed unit. Keeps the noise of a steady value from filling the chart.
const MIN_Y_SPAN = 4;
const DOT_SIZE_PX = 4;

/** How History draws the date series `name`: `{color, formatValue, fromStored?, barInterval?}`. */
function describeTrend(name, { t, colors, formatter }) {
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

/** A value between two gaps, such as a weekly weigh-in, has no line and needs a larger mark. */
function buildIsolatedDots({ key, color, x, y }) {
  const isIsolated = index => !Number.isFinite(y[index - 1]) && !Number.isFinite(y[index + 1]);
  const dotY = y.map((value, index) => (isIsolated(index) ? value : null));
  return { key: `${key}Dots`, color, x, y: dotY, lineWidth: DOT_SIZE_PX };
}

function TrendCard({ name, dateSeries }) {
  const { t } = useTranslation('analysis');
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { days, cursorIndex, setCursorDay } = useDateCursor(dateSeries);
  const { formatValue, ...chartProps } = useMemo(() => {
    const trend = describeTrend(name, { t, colors, formatter });
    const { color, barInterval, fromStored = value => value } = trend;
    const y = dateSeries.values.map(value => (value === null ? null : fromStored(value)));
    const series = { key: name, color, x: days, y, barInterval };
    const formatTick = value => formatter.formatNumber(value);
    return {
      formatValue: trend.formatValue,
      series: barInterval ? [series] : [series, buildIsolatedDots(series)],
      yAxes: [
        { side: 'left', includesZero: Boolean(barInterval), minSpan: MIN_Y_SPAN, formatTick },
      ],
    };
  }, [name, dateSeries, days, t, colors, formatter]);

  const cursorValue = dateSeries.values[cursorIndex];
  return (
    <Card>
      <DateChart
        {...chartProps}
        label={t(`history.${name}.title`)}
        cursorX={days[cursorIndex]}
        valueText={cursorValue === null ? null : formatValue(cursorValue)}
        onCursorChange={setCursorDay}
      />
    </Card>
  );
}

/** The chart of the weekly load or of one daily value, or what it needs. */
export function TrendSection({ name, dateSeries }) {
  const { t } = useTranslation('analysis');
  return (
    <>
      <SectionLabel title={t(`history.${name}.title`)} />
      {hasValues(dateSeries) ? (
        <TrendCard key={dateSeries.startDate} name={name} dateSeries={dateSeries} />
      ) : (
        <MissingDataCard message={t(`history.${name}.empty`)} />
      )}
    </>
  );
}
