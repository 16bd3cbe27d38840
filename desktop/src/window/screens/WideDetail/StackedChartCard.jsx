import { describeValue } from '@lapwing/app/src/components/activity/activityValues.js';
import { X_AXIS_HEIGHT_PX } from '@lapwing/app/src/components/chart/computeChartLayout.js';
import { TOOLTIP_HEIGHT_PX } from '@lapwing/app/src/components/chart/SeriesChart.jsx';
import { Card } from '@lapwing/app/src/components/content/Card.jsx';
import { Metric } from '@lapwing/app/src/components/content/Metric.jsx';
import { Text } from '@lapwing/app/src/components/content/Text.jsx';
import { ChipRow } from '@lapwing/app/src/components/controls/Chip.jsx';
import {
  ClearRangeButton,
  RangeActions,
  RangeTitle,
} from '@lapwing/app/src/screens/ActivityDetail/range/RangeBar.jsx';
import {
  useHighlight,
  useRangeSelection,
  useSelectionTotals,
} from '@lapwing/app/src/screens/ActivityDetail/range/selection.js';
import { TOTAL_FIELDS_BY_SERIES } from '@lapwing/app/src/screens/ActivityDetail/sections/allDataRows.js';
import { CursorChart } from '@lapwing/app/src/screens/ActivityDetail/track/ActivityChart.jsx';
import { ChartControls } from '@lapwing/app/src/screens/ActivityDetail/track/ChartControls.jsx';
import { useTrack } from '@lapwing/app/src/screens/ActivityDetail/track/trackModel.js';
import { createStyles } from '@lapwing/app/src/theme/createStyles.js';
import { computeExtent } from '@lapwing/shared/chart/computeExtent.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const MIN_ROW_HEIGHT = 76;

/** A series' average and range, in the selection or else in the whole activity. */
function SeriesSummary({ metric, totals, highlight }) {
  const { name, label, color, values, isPace, formatValue } = metric;
  const styles = useStyles();
  const { format } = useTrack();
  const field = name === 'eleM' ? 'ascentM' : TOTAL_FIELDS_BY_SERIES.get(name);
  const { value, unit } = field ? describeValue(field, totals?.[field], format) : {};
  const shownValues = highlight
    ? values.slice(highlight.startIndex, highlight.endIndex + 1)
    : values;
  const [min, max] = (computeExtent([shownValues]) ?? [null, null]).map(formatValue);
  const rangeKey = isPace ? 'allData.fastest' : 'allData.range';
  return (
    <View style={styles.row}>
      <Metric
        testID={`chart-summary-${name}`}
        caption={label}
        dotColor={color}
        value={field === 'ascentM' && unit ? `+${value}` : value}
        unit={unit}
        style={styles.summary}
      />
      <Text variant="caption" color="textSecondary" style={styles.summary}>
        {format.t(rangeKey, { min: min.split(' ')[0], max })}
      </Text>
    </View>
  );
}

/** One row for each chosen series, with one cursor and one selection across them. */
export function StackedChartCard() {
  const { t } = useTranslation('repair');
  const styles = useStyles();
  const { activity, plottedMetrics } = useTrack();
  const hasSelection = useRangeSelection(Boolean);
  const highlight = useHighlight();
  const totals = useSelectionTotals();
  const [height, setHeight] = useState(0);
  const minHeight = TOOLTIP_HEIGHT_PX + plottedMetrics.length * MIN_ROW_HEIGHT + X_AXIS_HEIGHT_PX;
  return (
    <Card style={styles.card}>
      <View style={styles.toolbar}>
        <View>
          <Text variant="label" color="textSecondary">
            {hasSelection ? t('range.selected') : t('range.whole')}
          </Text>
          {hasSelection && <RangeTitle totals={totals} />}
        </View>
        <ChipRow style={styles.chips}>
          <RangeActions />
          {hasSelection && <ClearRangeButton />}
          <ChartControls isCompact />
        </ChipRow>
      </View>
      <View
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
        style={[styles.rows, { minHeight }]}
      >
        {plottedMetrics.map(metric => (
          <SeriesSummary
            key={metric.name}
            metric={metric}
            totals={hasSelection ? totals : activity}
            highlight={highlight}
          />
        ))}
        <View style={styles.chart}>
          {height > 0 && <CursorChart isStacked height={height - TOOLTIP_HEIGHT_PX} />}
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: { flexGrow: 2, gap: 0, padding: 0, paddingBottom: spacing.xxs, overflow: 'hidden' },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingTop: spacing.xs,
  },
  chips: { flexShrink: 1, marginLeft: 'auto', columnGap: spacing.xxs },
  rows: { flexGrow: 1, paddingTop: TOOLTIP_HEIGHT_PX, paddingBottom: X_AXIS_HEIGHT_PX },
  row: { flex: 1, justifyContent: 'center', borderTopWidth: 1, borderTopColor: colors.border },
  summary: { width: 108, marginLeft: spacing.lg },
  chart: { position: 'absolute', top: 0, left: 130, right: spacing.sm },
}));
