import { clamp } from 'es-toolkit/math';
import { useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { buildChartModel, listTooltipItems } from '../../../components/activity/buildChartModel.js';
import { findNearestIndex } from '../../../components/chart/seriesGeometry.js';
import { Card } from '../../../components/content/Card.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { createStyles } from '../../../theme/createStyles.js';
import { RangeBar } from '../range/RangeBar.jsx';
import { RangeChart } from '../range/RangeChart.jsx';
import { ActivityMap } from './ActivityMap.jsx';
import { ChartControls } from './ChartControls.jsx';
import { useCursor, useTrack } from './trackModel.js';

/** The chart of the chosen series. Scrubbing it moves the track's cursor. */
export function CursorChart({ isStacked, height }) {
  const styles = useStyles();
  const track = useTrack();
  const { cursor, format, shownIndexes } = track;
  const model = useMemo(() => buildChartModel(track, { isStacked }), [track, isStacked]);
  const { x } = model;
  const { startIndex = 0, endIndex = x.length - 1 } = shownIndexes ?? {};
  const cursorIndex = useCursor(index => (index >= startIndex && index <= endIndex ? index : null));
  const moveCursor = useCallback(
    value => cursor.setValue(clamp(findNearestIndex(x, value), startIndex, endIndex)),
    [cursor, x, startIndex, endIndex],
  );
  return (
    <View>
      {cursorIndex === null && (
        <Text
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.hint}
        >
          {format.t('chart.hint')}
        </Text>
      )}
      <RangeChart
        track={track}
        model={model}
        height={height}
        label={format.t('chart.label')}
        cursorX={x[cursorIndex]}
        cursorIndex={cursorIndex - startIndex}
        onCursorChange={moveCursor}
        tooltip={listTooltipItems(track, cursorIndex)}
      />
    </View>
  );
}

/** The chart between its controls and its selection. */
export function ActivityChart({ style }) {
  return (
    <View style={style}>
      <ChartControls />
      <CursorChart />
      <RangeBar />
    </View>
  );
}

/** The chart, below a small map so that the cursor and its marker are on screen together. */
export function ChartCard({ isMapMounted }) {
  const styles = useStyles();
  const { hasMap, format } = useTrack();
  return (
    <Card style={styles.card}>
      {hasMap && (
        <View style={styles.map}>
          {isMapMounted && <ActivityMap label={format.t('map.chartLabel')} style={styles.map} />}
        </View>
      )}
      <ActivityChart style={styles.chart} />
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  hint: { position: 'absolute', top: spacing.xxs, left: 0, right: 0 },
  card: { overflow: 'hidden', gap: 0, padding: 0 },
  map: { height: 160, backgroundColor: colors.mapLand },
  chart: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
}));
