import { useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { buildChartModel, listTooltipItems } from '../../../components/activity/buildChartModel.js';
import { SeriesChart } from '../../../components/chart/SeriesChart.jsx';
import { findNearestIndex } from '../../../components/chart/seriesGeometry.js';
import { Card } from '../../../components/content/Card.jsx';
import { Footnote } from '../../../components/content/Footnote.jsx';
import { createStyles } from '../../../theme/createStyles.js';
import { ActivityMap } from './ActivityMap.jsx';
import { ChartControls } from './ChartControls.jsx';
import { useCursor, useTrack } from './trackModel.js';

function ActivityChart() {
  const styles = useStyles();
  const track = useTrack();
  const { cursor, format } = track;
  const cursorIndex = useCursor();
  const { x, ...chartProps } = useMemo(() => buildChartModel(track), [track]);
  const moveCursor = useCallback(value => cursor.setValue(findNearestIndex(x, value)), [cursor, x]);
  return (
    <View>
      {cursorIndex === null && (
        <Footnote isCentered message={format.t('chart.hint')} style={styles.hint} />
      )}
      <SeriesChart
        {...chartProps}
        label={format.t('chart.label')}
        cursorX={x[cursorIndex]}
        cursorIndex={cursorIndex}
        onCursorChange={moveCursor}
        tooltip={listTooltipItems(track, cursorIndex)}
      />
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
      <View style={styles.chart}>
        <ChartControls />
        <ActivityChart />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: { overflow: 'hidden', gap: 0, padding: 0 },
  map: { height: 160, backgroundColor: colors.mapLand },
  chart: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  hint: { position: 'absolute', top: spacing.xxs, left: 0, right: 0 },
}));
