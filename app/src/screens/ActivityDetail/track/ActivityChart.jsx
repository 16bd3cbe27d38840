import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { buildChartModel, listTooltipItems } from '../../../components/activity/buildChartModel.js';
import { SeriesChart } from '../../../components/chart/SeriesChart.jsx';
import { findNearestIndex } from '../../../components/chart/seriesGeometry.js';
import { Footnote } from '../../../components/content/Footnote.jsx';
import { spacing } from '../../../theme/tokens.js';
import { ChartControls } from './ChartControls.jsx';
import { useCursor, useTrack } from './trackModel.js';

function CursorChart() {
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

/** The chart of the chosen series below its controls. Scrubbing it moves the track's cursor. */
export function ActivityChart({ style }) {
  return (
    <View style={style}>
      <ChartControls />
      <CursorChart />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { position: 'absolute', top: spacing.xxs, left: 0, right: 0 },
});
