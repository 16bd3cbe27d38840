import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { Text } from '../../../components/content/Text.jsx';
import { createStyles } from '../../../theme/createStyles.js';
import { useTheme } from '../../../theme/ThemeProvider.jsx';
import { STATUS_TONES } from '../WearIndicators.jsx';

const LIMIT_PERCENT = 74;
const MAX_DOT_PERCENT = 99;
const BAR_HEIGHT = 14;
const LEGEND_MARK_COUNTS = { used: 1, projected: 3, limit: 1 };
const TRACK_PROPS = { y: 4, height: 6, rx: 3 };
const DOT_PROPS = {
  y1: 7,
  y2: 7,
  strokeWidth: 4,
  strokeLinecap: 'round',
  strokeDasharray: '0.1 7',
};

/** The use so far, the forecast as dots, and a mark at the limit. */
export function ForecastBar({ gauge: { used, projected, limit }, status }) {
  const { colors } = useTheme();
  const color = colors[STATUS_TONES[status]];
  const toPosition = (amount, maxPercent = MAX_DOT_PERCENT) =>
    `${Math.min(maxPercent, (amount / limit) * LIMIT_PERCENT)}%`;
  const renderDots = (fromAmount, toAmount, stroke) =>
    toAmount > fromAmount && (
      <Line
        {...DOT_PROPS}
        x1={toPosition(fromAmount)}
        x2={toPosition(toAmount)}
        stroke={stroke}
        strokeDashoffset={1}
      />
    );
  return (
    <Svg aria-hidden width="100%" height={BAR_HEIGHT}>
      <Rect {...TRACK_PROPS} width="100%" fill={colors.surfaceVariant} />
      <Rect {...TRACK_PROPS} width={toPosition(used, 100)} fill={color} />
      {renderDots(used, limit, color)}
      {renderDots(Math.max(used, limit), projected, colors.danger)}
      <Rect x={toPosition(limit)} width={2} height={BAR_HEIGHT} rx={1} fill={colors.text} />
    </Svg>
  );
}

export function ForecastLegend() {
  const { t } = useTranslation('equipment');
  const styles = useStyles();
  const renderEntry = ([name, markCount]) => (
    <View key={name} style={styles.entry}>
      {Array.from({ length: markCount }, (_, index) => (
        <View key={index} style={[styles.mark, styles[name]]} />
      ))}
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {t(`forecast.legend.${name}`)}
      </Text>
    </View>
  );
  return (
    <View aria-hidden style={styles.legend}>
      {Object.entries(LEGEND_MARK_COUNTS).map(renderEntry)}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  label: { marginLeft: 2 },
  mark: { borderRadius: radii.pill, backgroundColor: colors.outline },
  used: { width: 14, height: 6 },
  projected: { width: 4, height: 4 },
  limit: { width: 2, height: 12, backgroundColor: colors.text },
}));
