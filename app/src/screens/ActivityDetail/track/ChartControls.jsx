import { StyleSheet, View } from 'react-native';
import { Dot } from '../../../components/content/Dot.jsx';
import { ListGroup } from '../../../components/content/ListRow.jsx';
import { Chip, ChipRow } from '../../../components/controls/Chip.jsx';
import { SelectChip } from '../../../components/controls/SelectChip.jsx';
import { SwitchRow } from '../../../components/controls/SwitchRow.jsx';
import { BottomSheet } from '../../../components/overlay/BottomSheet.jsx';
import { useOverlay } from '../../../components/overlay/useOverlay.js';
import { spacing } from '../../../theme/tokens.js';
import { useTrack } from './trackModel.js';

const FIXED_CHIP_COUNT = 3;

function XAxisChip() {
  const { xAxisName, saveChoices, format } = useTrack();
  const { t, formatter, sport } = format;
  return (
    <View style={styles.xAxisChip}>
      <SelectChip
        label={t('chart.xAxis')}
        options={[
          { value: 'distance', label: formatter.getUnit('distance', sport).label },
          { value: 'time', label: t('chart.time') },
        ]}
        value={xAxisName}
        onChange={name => saveChoices({ xAxisName: name })}
      />
    </View>
  );
}

/** Chooses the chart's series and its x axis. With `isCompact`, one chip stands for all series. */
export function ChartControls({ isCompact = false }) {
  const { overview, metrics, plottedMetrics, seriesField, seriesNames, saveChoices, format } =
    useTrack();
  const { t } = format;
  const sheet = useOverlay();
  const isPlotted = metric => plottedMetrics.includes(metric);
  const chipMetrics = metrics.filter(
    (metric, index) => !isCompact && (index < FIXED_CHIP_COUNT || isPlotted(metric)),
  );
  const hiddenCount = metrics.length - chipMetrics.length;

  function toggleMetric(metric) {
    if (!isPlotted(metric)) saveChoices({ [seriesField]: [...seriesNames, metric.name] });
    else if (plottedMetrics.length > 1) {
      saveChoices({ [seriesField]: seriesNames.filter(name => name !== metric.name) });
    }
  }

  return (
    <ChipRow style={styles.row}>
      {chipMetrics.map(metric => (
        <Chip
          key={metric.name}
          role="checkbox"
          label={metric.name === 'hr' ? t('chart.shortHeartRate') : metric.label}
          dotColor={metric.color}
          isSelected={isPlotted(metric)}
          onPress={() => toggleMetric(metric)}
        />
      ))}
      {isCompact && (
        <Chip label={t('repair:range.charts')} trailingIcon="chevron-down" onPress={sheet.open} />
      )}
      {!isCompact && hiddenCount > 0 && (
        <Chip
          label={t('chart.hiddenCount', { count: hiddenCount })}
          aria-label={t('chart.moreSeries')}
          onPress={sheet.open}
        />
      )}
      {overview.distM && <XAxisChip />}
      <BottomSheet isVisible={sheet.isVisible} title={t('chart.seriesTitle')} onClose={sheet.close}>
        <ListGroup>
          {metrics.map(metric => (
            <SwitchRow
              key={metric.name}
              title={metric.label}
              leading={<Dot color={metric.color} />}
              value={isPlotted(metric)}
              onChange={() => toggleMetric(metric)}
            />
          ))}
        </ListGroup>
      </BottomSheet>
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.xxs },
  xAxisChip: { marginLeft: 'auto' },
});
