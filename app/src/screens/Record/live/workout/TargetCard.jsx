import { getAcceptedRange } from '@lapwing/shared/workouts/workoutSteps.js';
import { uniq } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../../components/content/Card.jsx';
import { Icon } from '../../../../components/content/Icon.jsx';
import { Text } from '../../../../components/content/Text.jsx';
import { useIsNarrow } from '../../../../components/layout/useIsNarrow.js';
import { getToneColors } from '../../../../theme/colors.js';
import { createStyles } from '../../../../theme/createStyles.js';
import { useTheme } from '../../../../theme/ThemeProvider.jsx';
import { useWorkoutFormat } from '../../../Workouts/useWorkoutFormat.js';

const ADVICE_STYLES = {
  onTarget: { tone: 'success', icon: 'check-bold' },
  low: { tone: 'warning', icon: 'arrow-up-bold' },
  high: { tone: 'warning', icon: 'arrow-down-bold' },
};
// The top zone has no upper bound, and is drawn as if it were this much wider than its lower one.
const OPEN_RANGE_RATIO = 1.1;

const ScaleLabel = props => <Text maxFontSizeMultiplier={1.3} {...props} />;

function AdvicePill({ state, metric }) {
  const { t } = useTranslation('workouts');
  const { tone = 'neutral', icon } = ADVICE_STYLES[state] ?? {};
  const { text, container } = getToneColors(useTheme().colors, tone);
  const variant = useIsNarrow() ? 'subtitle' : 'title';
  return (
    <View role="status" style={[useStyles().pill, { backgroundColor: container }]}>
      {icon && <Icon name={icon} color={text} />}
      <Text variant={variant} color={text}>
        {state ? t(`advice.${state}`, { context: metric }) : t('live.noReading')}
      </Text>
    </View>
  );
}

/** Three bands, of which the middle one is the target, with a marker at `value`. */
function TargetScale({ target: { metric, min, max }, range, value, sport }) {
  const { t } = useTranslation('workouts');
  const styles = useStyles();
  const { formatMetricParts } = useWorkoutFormat(sport);
  const width = (max === null ? OPEN_RANGE_RATIO * min : range.max) - range.min;
  const percent = clamp((100 * (1 + (value - range.min) / width)) / 3, 1, 99);
  const bounds = uniq([min, max]);
  return (
    <View style={styles.scale}>
      <View style={styles.bands}>
        <View style={styles.band} />
        <View style={[styles.band, styles.targetBand]} />
        <View style={[styles.band, max === null && styles.targetBand]} />
        {value !== null && <View style={[styles.marker, { left: `${percent}%` }]} />}
      </View>
      <View style={styles.row}>
        <ScaleLabel variant="small" color="textSecondary" style={styles.endLabel}>
          {t('live.lower', { context: metric })}
        </ScaleLabel>
        {bounds.map(bound => (
          <ScaleLabel key={bound} weight="bold" align="center" isTabular style={styles.boundLabel}>
            {bound !== null && formatMetricParts(metric, bound).value}
          </ScaleLabel>
        ))}
        <ScaleLabel variant="small" color="textSecondary" align="right" style={styles.endLabel}>
          {t('live.higher', { context: metric })}
        </ScaleLabel>
      </View>
    </View>
  );
}

/** The value of a step's `target`, the target in words, and what to do about the difference. */
export function TargetCard({ target, reading: { value, state }, sport }) {
  const styles = useStyles();
  const { formatMetricParts, formatTarget } = useWorkoutFormat(sport);
  const range = getAcceptedRange(target);
  const valueParts = formatMetricParts(target.metric, value);
  return (
    <Card style={styles.card}>
      <Text variant="small" color="textSecondary">
        {formatTarget(target)}
      </Text>
      <View style={[styles.row, styles.valueRow]}>
        <Text variant="displayLarge" isTabular>
          {valueParts.value}
        </Text>
        {range && <AdvicePill state={state} metric={target.metric} />}
      </View>
      {range && <TargetScale target={target} range={range} value={value} sport={sport} />}
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { gap: 0, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  valueRow: { flexWrap: 'wrap' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  scale: { gap: spacing.xxs, marginTop: spacing.sm },
  bands: { height: 32, flexDirection: 'row', alignItems: 'center', gap: 3 },
  band: { flex: 1, height: 12, borderRadius: radii.pill, backgroundColor: colors.mapTrack },
  targetBand: { height: 20, backgroundColor: colors.success },
  marker: {
    position: 'absolute',
    width: 10,
    height: 32,
    marginLeft: -5,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  endLabel: { minWidth: '17%' },
  boundLabel: { flex: 1 },
}));
