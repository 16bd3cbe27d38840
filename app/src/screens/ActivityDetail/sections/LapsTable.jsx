import { useState } from 'react';
import { DataTable } from '../../../components/DataTable.jsx';
import { TextButton } from '../../../components/TextButton.jsx';
import { describeValue } from '../activityValues.js';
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
    last: describeValue(lastField, lap[lastField], format).text,
  };
}

function listColumns({ title, laps, lastField }, { t, formatter, sport }) {
  const hasDistance = laps.some(lap => lap.distanceM > 0);
  const { isPace, label: unit } = formatter.getUnit('speed', sport);
  const speedTitle = isPace ? t('labelWithUnit', { label: t('series.pace'), unit }) : unit;
  return [
    { key: 'number', title, isBold: true, flex: 0.9 },
    hasDistance && { key: 'distance', title: t('fields.distanceM'), flex: 1.1 },
    { key: 'time', title: t('chart.time') },
    hasDistance && { key: 'speed', title: speedTitle, isBold: true, flex: 1.1 },
    { key: 'last', title: t(`fields.${lastField}`), flex: 1.2 },
  ].filter(Boolean);
}

/** Highlights the lap under the chart's cursor. */
export function LapsTable(props) {
  const { title, laps } = props;
  const { overview, format } = useTrack();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const cursorLapIndex = useCursor(index => {
    const lapIndex = laps.findLastIndex(lap => lap.startS <= overview.t[index]);
    return Math.min(lapIndex, rowCount);
  });
  const nextRowCount = Math.min(PAGE_ROW_COUNT, laps.length - rowCount);
  return (
    <>
      <DataTable
        label={title}
        columns={listColumns(props, format)}
        rows={laps.slice(0, rowCount).map(lap => buildRow(lap, props, format))}
        highlightedRowKey={cursorLapIndex}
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
