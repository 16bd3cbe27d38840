import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { describeValue } from '../../../components/activity/activityValues.js';
import { DataTable } from '../../../components/content/DataTable.jsx';
import { TextButton } from '../../../components/controls/TextButton.jsx';
import { spacing } from '../../../theme/tokens.js';
import { useCursor, useTrack } from '../track/trackModel.js';

const INITIAL_ROW_COUNT = 12;
const PAGE_ROW_COUNT = 100;

function buildRow(lap, { timeField, lastField }, format) {
  const timeS = lap[timeField] || lap.durationS;
  return {
    key: lap.index,
    number: lap.index + 1,
    distance: describeValue('distanceM', lap.distanceM, format).text,
    time: format.formatter.formatDuration(timeS),
    speed: describeValue('avgSpeedMps', lap.distanceM / timeS, format).value,
    last: describeValue(lastField, lap[lastField], format).value,
  };
}

function listColumns({ title, laps, lastField }, format) {
  const { t, formatter, sport } = format;
  const hasDistance = laps.some(lap => lap.distanceM > 0);
  const lastUnit = describeValue(lastField, 0, format).unit;
  const { isPace, label: unit } = formatter.getUnit('speed', sport);
  const speedTitle = isPace ? t('labelWithUnit', { label: t('series.pace'), unit }) : unit;
  return [
    { key: 'number', title, isBold: true },
    hasDistance && { key: 'distance', title: t('fields.distanceM'), flex: 1.2 },
    { key: 'time', title: t('chart.time'), flex: 1.1 },
    hasDistance && { key: 'speed', title: speedTitle, isBold: true, flex: 1.05 },
    { key: 'last', title: t(`laps.columns.${lastField}`, { unit: lastUnit }) },
  ].filter(Boolean);
}

/** Highlights the lap under the chart's cursor. */
export function LapsTable(props) {
  const { title, laps } = props;
  const { overview, format } = useTrack();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  // All hidden laps map to the index `rowCount`, so scrubbing through them causes no render.
  const candidateLaps = laps.slice(0, rowCount + 1);
  const cursorLapIndex = useCursor(index =>
    candidateLaps.findLastIndex(lap => lap.startS <= overview.t[index]),
  );
  const nextRowCount = Math.min(PAGE_ROW_COUNT, laps.length - rowCount);
  return (
    <>
      <DataTable
        label={title}
        columns={listColumns(props, format)}
        rows={laps.slice(0, rowCount).map(lap => buildRow(lap, props, format))}
        highlightedRowKey={cursorLapIndex}
        style={styles.table}
      />
      {nextRowCount > 0 && (
        <TextButton
          label={format.t('laps.showMore', { count: nextRowCount })}
          onPress={() => setRowCount(rowCount + nextRowCount)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ table: { paddingHorizontal: spacing.md } });
