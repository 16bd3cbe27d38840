import { View } from 'react-native';
import { Icon } from '../../../components/content/Icon.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { Touchable } from '../../../components/controls/Touchable.jsx';
import { listTrackColors } from '../../../components/map/mapTheme.js';
import { OptionSheet } from '../../../components/overlay/OptionSheet.jsx';
import { useOverlay } from '../../../components/overlay/useOverlay.js';
import { createStyles } from '../../../theme/createStyles.js';
import { useTheme } from '../../../theme/ThemeProvider.jsx';
import { NO_COLOR_SERIES } from './chartChoices.js';
import { useTrack } from './trackModel.js';

const LegendText = props => (
  <Text variant="caption" weight="bold" maxFontSizeMultiplier={1.2} {...props} />
);

function ColorRamp() {
  const styles = useStyles();
  return (
    <View style={styles.ramp}>
      {listTrackColors(useTheme().colors).map(backgroundColor => (
        <View key={backgroundColor} style={[styles.rampStep, { backgroundColor }]} />
      ))}
    </View>
  );
}

/** Shows the range of the track's colours, and chooses the metric behind them. */
export function TrackLegend({ colorScale }) {
  const styles = useStyles();
  const { metrics, colorMetric, saveChoices, format } = useTrack();
  const { t } = format;
  const sheet = useOverlay();
  const range = colorScale && {
    metric: colorMetric.label,
    min: colorMetric.formatValue(colorScale.min).split(' ')[0],
    max: colorMetric.formatValue(colorScale.max),
  };
  const options = [
    ...metrics.map(({ name, label }) => ({ value: name, label })),
    { value: NO_COLOR_SERIES, label: t('map.oneColor') },
  ];
  return (
    <>
      <Touchable
        aria-label={range ? t('map.legend', range) : t('map.colorBy')}
        onPress={sheet.open}
        style={styles.target}
      >
        <View style={styles.legend}>
          <LegendText>{range?.min ?? t('map.oneColor')}</LegendText>
          {range && <ColorRamp />}
          {range && <LegendText>{range.max}</LegendText>}
          <Icon name="chevron-down" size={16} />
        </View>
      </Touchable>
      <OptionSheet
        isVisible={sheet.isVisible}
        title={t('map.colorBy')}
        options={options}
        value={colorMetric?.name ?? NO_COLOR_SERIES}
        onSelect={colorSeriesName => saveChoices({ colorSeriesName })}
        onClose={sheet.close}
      />
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  target: { position: 'absolute', right: spacing.md, bottom: 10 },
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  ramp: { flexDirection: 'row', overflow: 'hidden', borderRadius: radii.pill },
  rampStep: { width: 3, height: 5 },
}));
