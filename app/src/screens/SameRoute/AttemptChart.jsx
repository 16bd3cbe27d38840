import { toDate } from '@lapwing/shared/analysis/dateSeries.js';
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { fitTrend } from '@lapwing/shared/paths/attempts.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { buildDayAxis } from '../../components/chart/axisTicks.js';
import { SeriesChart } from '../../components/chart/SeriesChart.jsx';
import { findNearestIndex } from '../../components/chart/seriesGeometry.js';
import { Card } from '../../components/content/Card.jsx';
import { Text } from '../../components/content/Text.jsx';
import { SegmentedControl } from '../../components/controls/SegmentedControl.jsx';
import { SpreadRow } from '../../components/layout/SpreadRow.jsx';
import { useFormatter } from '../../i18n/useFormatter.js';
import { applyOpacity } from '../../theme/colors.js';
import { useTheme } from '../../theme/ThemeProvider.jsx';
import { spacing } from '../../theme/tokens.js';

const FIELDS_BY_QUANTITY = { speed: 'avgSpeedMps', heartRate: 'avgHr' };
const MAX_LARGE_DOT_COUNT = 80;
const X_MARGIN_RATIO = 0.03;

/** A series of separate dots. */
const buildDots = (points, style) => ({
  ...style,
  x: points.map(({ x }) => x),
  y: points.map(({ y }) => y),
  breakIndexes: [...points.keys()],
});

function buildChart(attempts, { sport, quantity, formatter, colors }) {
  const unit = formatter.getUnit(quantity, sport);
  const field = FIELDS_BY_QUANTITY[quantity];
  const points = attempts
    .filter(attempt => attempt[field] > 0)
    .map(attempt => ({
      attempt,
      x: attempt.localStartMs / MILLISECONDS_PER_DAY,
      y: unit.fromStored(attempt[field]),
    }))
    .reverse();
  const trend = fitTrend(points);
  const color = colors.metrics[quantity];
  const [firstX, lastX] = [points[0].x, points.at(-1).x];
  const marginX = Math.max(1, X_MARGIN_RATIO * (lastX - firstX));
  const paceAxis = {
    isInverted: true,
    kind: 'duration',
    minSpan: 10,
    formatTick: value => formatter.formatDuration(value),
  };
  const series = [
    {
      ...buildDots(trend ?? [], { key: 'trend', color: applyOpacity(color, 0.3), lineWidth: 5 }),
      breakIndexes: [],
      hasCursor: false,
    },
    buildDots(points, {
      key: 'attempts',
      color,
      lineWidth: points.length > MAX_LARGE_DOT_COUNT ? 4 : 7,
    }),
    buildDots(
      points.filter(({ attempt }) => attempt.rank === 1),
      { key: 'best', color: colors.warning, lineWidth: 10 },
    ),
  ];
  return {
    unit,
    points,
    trend,
    series: series.filter(({ x }) => x.length > 0),
    xAxis: buildDayAxis([firstX - marginX, lastX + marginX], formatter.formatDate),
    yAxes: [{ side: 'left', minSpan: 2, ...(unit.isPace && paceAxis) }],
  };
}

function QuantityChart({ sport, attempts, quantities, quantity, onQuantityChange }) {
  const { t } = useTranslation('views');
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { formatDate, formatNumber, formatQuantity } = formatter;
  const [cursorX, setCursorX] = useState(null);
  const { unit, points, trend, ...chartProps } = useMemo(
    () => buildChart(attempts, { sport, quantity, formatter, colors }),
    [attempts, sport, quantity, formatter, colors],
  );
  const getMetricText = name =>
    t(`sameRoute.metrics.${formatter.getUnit(name, sport).isPace ? 'pace' : name}`);

  function describeTrend([first, last]) {
    const change = Number((last.y - first.y).toFixed(unit.fractionDigits));
    const keys =
      quantity === 'speed' ? ['slower', 'steady', 'faster'] : ['lower', 'steady', 'higher'];
    const key = keys[1 + Math.sign(unit.isPace ? -change : change)];
    const value = `${formatNumber(Math.abs(change), unit)} ${unit.isPace ? t('units.s') : ''}${unit.label}`;
    const month = formatDate(toDate(first.x), { style: 'monthYear' });
    return {
      children: t(`sameRoute.trend.${key}`, { value, month }),
      color: key === 'faster' ? 'successText' : 'textSecondary',
    };
  }

  const { x, attempt } =
    cursorX === null
      ? (points.find(point => point.attempt.rank === 1) ?? points.at(-1))
      : points[
          findNearestIndex(
            points.map(point => point.x),
            cursorX,
          )
        ];
  const tooltip = [
    ...(attempt.rank === 1 ? [{ text: t('sameRoute.best'), color: 'warning' }] : []),
    { text: formatQuantity(quantity, attempt[FIELDS_BY_QUANTITY[quantity]], { sport }) },
    { text: formatDate(attempt.localDate) },
  ];
  return (
    <Card style={styles.card}>
      <SpreadRow>
        <Text
          variant="label"
          color="textSecondary"
        >{`${getMetricText(quantity)}, ${unit.label}`}</Text>
        {trend && <Text variant="small" weight="bold" {...describeTrend(trend)} />}
      </SpreadRow>
      <SeriesChart
        {...chartProps}
        label={t('sameRoute.chart', { metric: getMetricText(quantity) })}
        height={130}
        cursorX={x}
        tooltip={tooltip}
        onCursorChange={setCursorX}
      />
      {quantities.length > 1 && (
        <SegmentedControl
          label={t('sameRoute.metric')}
          options={quantities.map(value => ({ value, label: getMetricText(value) }))}
          value={quantity}
          onChange={onQuantityChange}
        />
      )}
    </Card>
  );
}

/** The pace or heart rate of each attempt over time. `attempts` are newest first. */
export function AttemptChart({ sport, attempts }) {
  const [chosenQuantity, setChosenQuantity] = useState(null);
  const quantities = Object.keys(FIELDS_BY_QUANTITY).filter(name =>
    attempts.some(attempt => attempt[FIELDS_BY_QUANTITY[name]] > 0),
  );
  if (quantities.length === 0) return null;
  const quantity = quantities.includes(chosenQuantity) ? chosenQuantity : quantities[0];
  return (
    <QuantityChart
      {...{ sport, attempts, quantities, quantity }}
      onQuantityChange={setChosenQuantity}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, paddingBottom: spacing.sm },
});
