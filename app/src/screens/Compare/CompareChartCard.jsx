import { computeLead, getCommonDistanceM } from '@lapwing/shared/analysis/comparison.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MissingDataCard } from '../../components/analysis/MissingData.jsx';
import { SeriesChart } from '../../components/chart/SeriesChart.jsx';
import { Card } from '../../components/content/Card.jsx';
import { Dot } from '../../components/content/Dot.jsx';
import { Footnote } from '../../components/content/Footnote.jsx';
import { Text } from '../../components/content/Text.jsx';
import { RadioChips } from '../../components/controls/RadioChips.jsx';
import { spacing } from '../../theme/tokens.js';
import { buildCompareChart, listComparedMetrics, listCursorItems } from './buildCompareChart.js';

// Keeps the readout's rows, and so the chart, from moving while the values change.
const MIN_VALUE_WIDTH = 124;

function describeLead(entries, distanceM, { t, formatter }) {
  const lead = computeLead(
    entries.map(({ track }) => track),
    distanceM,
  );
  if (!lead) return t('compare.noLead');
  if (Math.round(lead.leadS) === 0) return t('compare.level');
  const { letter } = entries[lead.trackIndex];
  return t('compare.lead', { letter, time: formatter.formatDuration(lead.leadS) });
}

function CursorReadout({ positionText, leadText, items }) {
  const minWidth = MIN_VALUE_WIDTH * useWindowDimensions().fontScale;
  return (
    <View accessible style={styles.readout}>
      <Footnote message={positionText} />
      {leadText && (
        <Text variant="subtitle" weight="extraBold" isTabular>
          {leadText}
        </Text>
      )}
      <View style={styles.values}>
        {items.map(({ color, text }) => (
          <View key={color} style={[styles.value, { minWidth }]}>
            <Dot color={color} />
            <Text variant="small" weight="bold" isTabular>
              {text}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

/** `recordedEntries` are those with a line in any series; they decide the alignment and the lead. */
function OverlayChart({ metric, recordedEntries, format }) {
  const { t } = useTranslation('analysis');
  const { formatter, sport } = format;
  const commonDistanceM = getCommonDistanceM(recordedEntries.map(({ track }) => track));
  const isByDistance = commonDistanceM > 0;
  const chartProps = useMemo(
    () => buildCompareChart(metric, isByDistance ? 'distance' : 'time', format),
    [metric, isByDistance, format],
  );
  const [chosenX, setChosenX] = useState(null);
  const endXs = chartProps.series.map(({ x }) => x.at(-1));
  const cursorX = Math.min(chosenX ?? Math.min(...endXs) / 2, Math.max(...endXs));

  const distanceM = formatter.getUnit('distance', sport).toStored(cursorX);
  const positionText = t('compare.position', {
    position: isByDistance
      ? formatter.formatQuantity('distance', distanceM, { sport })
      : formatter.formatDuration(cursorX),
  });
  const hasLead = isByDistance && recordedEntries.length > 1;
  const leadText = hasLead && describeLead(recordedEntries, distanceM, { t, formatter });
  const items = listCursorItems(metric, chartProps.series, cursorX);
  const spokenTexts = [positionText, leadText, ...items.map(({ text }) => text)];
  return (
    <>
      <CursorReadout positionText={positionText} leadText={leadText} items={items} />
      <SeriesChart
        {...chartProps}
        label={t('compare.chart')}
        height={190}
        cursorX={cursorX}
        valueText={spokenTexts.filter(Boolean).join(', ')}
        onCursorChange={setChosenX}
      />
      {!isByDistance && <Footnote message={t('compare.byTime')} />}
    </>
  );
}

export function CompareChartCard({ entries, format }) {
  const { t } = useTranslation('analysis');
  const metrics = useMemo(() => listComparedMetrics(entries, format), [entries, format]);
  const [chosenName, setChosenName] = useState(null);
  if (metrics.length === 0) return <MissingDataCard message={t('compare.noSeries')} />;

  const maxLineCount = Math.max(...metrics.map(metric => metric.entries.length));
  const shownMetric =
    metrics.find(({ name }) => name === chosenName) ??
    metrics.find(metric => metric.entries.length === maxLineCount);
  const recordedEntries = [...new Set(metrics.flatMap(metric => metric.entries))];
  const missingLetters = entries
    .filter(entry => !shownMetric.entries.includes(entry))
    .map(({ letter }) => letter);
  return (
    <Card style={styles.card}>
      <View role="radiogroup" aria-label={t('compare.series')}>
        <RadioChips
          isScrollable
          options={metrics.map(({ name, label }) => ({ value: name, label }))}
          value={shownMetric.name}
          onChange={setChosenName}
        />
      </View>
      <OverlayChart metric={shownMetric} recordedEntries={recordedEntries} format={format} />
      {missingLetters.length > 0 && (
        <Footnote
          message={t('compare.missingSeries', {
            series: shownMetric.label,
            letters: missingLetters.join(', '),
          })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.sm },
  readout: { gap: 2 },
  values: { flexDirection: 'row', flexWrap: 'wrap' },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
