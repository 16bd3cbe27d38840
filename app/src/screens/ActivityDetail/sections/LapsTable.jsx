import { sumBy } from 'es-toolkit/math';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeValue } from '../../../components/activity/activityValues.js';
import { DataTable, MAX_TABLE_FONT_SCALE } from '../../../components/content/DataTable.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { TextButton } from '../../../components/controls/TextButton.jsx';
import { useIsNarrow } from '../../../components/layout/useIsNarrow.js';
import { ProgressBar } from '../../../components/progress/ProgressBar.jsx';
import { useTheme } from '../../../theme/ThemeProvider.jsx';
import { spacing } from '../../../theme/tokens.js';
import { useRangeSelection } from '../range/selection.js';
import { useCursor, useTrack } from '../track/trackModel.js';

const INITIAL_ROW_COUNT = 12;
const PAGE_ROW_COUNT = 100;

/** Adds to each lap its `endS`, `timeS` and `number`. A rest repeats the number of the lap before it. */
function numberLaps({ laps, timeField }, axisEndS) {
  let number = 0;
  return laps.map((lap, index) => ({
    ...lap,
    endS: laps[index + 1]?.startS ?? axisEndS,
    timeS: lap[timeField] || lap.durationS,
    number: lap.isRest ? number : ++number,
  }));
}

function LapName({ lap: { number, stroke, isRest }, t }) {
  const context = useIsNarrow() && 'narrow';
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_TABLE_FONT_SCALE };
  return (
    <View style={styles.name}>
      {!isRest && (
        <Text variant="small" weight="bold" {...textProps}>
          {number}
        </Text>
      )}
      <Text variant="caption" color="textSecondary" {...textProps}>
        {isRest ? t('laps.rest') : t(`laps.strokes.${stroke}`, { context })}
      </Text>
    </View>
  );
}

function buildCells(lap, lastField, format) {
  const { isRest, distanceM, timeS } = lap;
  return {
    number: lap.stroke || isRest ? <LapName lap={lap} t={format.t} /> : lap.number,
    distance: isRest ? '' : describeValue('distanceM', distanceM, format).text,
    time: format.formatter.formatDuration(timeS),
    speed: isRest ? '' : describeValue('avgSpeedMps', distanceM / timeS, format).value,
    last: describeValue(lastField, lap[lastField], format).value,
  };
}

function listColumns({ kind, laps, lastField, hasBars }, format, isNarrow) {
  const { t, formatter, sport } = format;
  const hasDistance = laps.some(lap => lap.distanceM > 0);
  const hasLongNames = !isNarrow && laps.some(lap => lap.stroke);
  const lastUnit = describeValue(lastField, 0, format).unit;
  const { isPace, label: unit } = formatter.getUnit('speed', sport);
  const speedTitle = isPace ? t('labelWithUnit', { label: t('series.pace'), unit }) : unit;
  return [
    { key: 'number', title: t(`laps.${kind}`), isBold: true, flex: hasLongNames ? 1.5 : 1 },
    hasDistance && { key: 'distance', title: t('fields.distanceM'), flex: 1.2 },
    { key: 'time', title: t('chart.time'), flex: 1.1 },
    hasDistance && hasBars && !hasLongNames && { key: 'bar', title: '', flex: 0.7 },
    hasDistance && { key: 'speed', title: speedTitle, isBold: true, flex: isNarrow ? 1.05 : 1.25 },
    { key: 'last', title: t(`laps.columns.${lastField}`, { unit: lastUnit }) },
  ].filter(Boolean);
}

const isLapSelected = (lap, selection) =>
  Boolean(selection) && lap.startS >= selection.startS && lap.endS <= selection.endS;

/** A press adds the laps up to `pressedLap`. On a selected lap it keeps only that, or else clears it. */
function selectLaps(laps, pressedLap, selection, getLabel) {
  const selectedLaps = laps.filter(lap => isLapSelected(lap, selection));
  const isExtended = !selectedLaps.includes(pressedLap);
  const indexes = [pressedLap, ...(isExtended ? selectedLaps : [])].map(({ index }) => index);
  const nextLaps = laps.slice(Math.min(...indexes), Math.max(...indexes) + 1);
  const [{ startS }, { endS }] = [nextLaps[0], nextLaps.at(-1)];
  if ((!isExtended && selectedLaps.length === 1) || !(startS < endS)) return null;
  const sumField = field => sumBy(nextLaps, lap => lap[field]);
  const numbers = nextLaps.filter(lap => !lap.isRest).map(lap => lap.number);
  const lapTotals = { distanceM: sumField('distanceM'), durationS: sumField('durationS') };
  return { startS, endS, lapTotals, label: getLabel(numbers) };
}

/** Highlights the lap under the chart's cursor. Pressing laps selects their range. */
export function LapsTable(props) {
  const { kind, lastField } = props;
  const { activity, times, selection, format } = useTrack();
  const { t } = format;
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  // All hidden laps map to the index `rowCount`, so scrubbing through them causes no render.
  const laps = numberLaps({ ...props, laps: props.laps.slice(0, rowCount + 1) }, activity.axisEndS);
  const shownLaps = laps.slice(0, rowCount);
  const cursorLapIndex = useCursor(index => laps.findLastIndex(lap => lap.startS <= times[index]));
  const selectedFlags = useRangeSelection(value =>
    shownLaps.map(lap => Number(isLapSelected(lap, value))).join(''),
  );
  const maxSpeedMps = Math.max(
    ...shownLaps.map(lap => lap.distanceM / lap.timeS).filter(Number.isFinite),
  );
  const getLabel = numbers =>
    numbers.length > 0
      ? t(`repair:range.${kind}`, {
          count: numbers.length,
          first: numbers[0],
          last: numbers.at(-1),
        })
      : t('laps.rest');

  function buildRow(lap) {
    const isSelected = selectedFlags[lap.index] === '1';
    const fraction = lap.distanceM / lap.timeS / maxSpeedMps || 0;
    const color = isSelected ? colors.accentText : colors.metrics.speed;
    return {
      ...buildCells(lap, lastField, format),
      key: lap.index,
      bar: <ProgressBar fraction={fraction} color={color} height={6} style={styles.bar} />,
      isSelected,
      onPress: () => selection.setValue(selectLaps(shownLaps, lap, selection.getValue(), getLabel)),
    };
  }

  const nextRowCount = Math.min(PAGE_ROW_COUNT, props.laps.length - rowCount);
  return (
    <>
      <DataTable
        label={t(`laps.${kind}`)}
        columns={listColumns(props, format, isNarrow)}
        rows={shownLaps.map(buildRow)}
        highlightedRowKey={cursorLapIndex}
        style={styles.table}
      />
      {nextRowCount > 0 && (
        <TextButton
          label={t('laps.showMore', { count: nextRowCount })}
          onPress={() => setRowCount(rowCount + nextRowCount)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  table: { paddingHorizontal: spacing.md },
  name: { flexShrink: 1 },
  bar: { flex: 1, marginLeft: spacing.xxs },
});
