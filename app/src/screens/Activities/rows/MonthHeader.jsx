import { useWindowDimensions, View } from 'react-native';
import { Text } from '../../../components/content/Text.jsx';
import { useOnlySport } from '../../../data/list/listView.js';
import { useCountText } from '../../../i18n/useCountText.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { createStyles } from '../../../theme/createStyles.js';

const MAX_FONT_SCALE = 1.3;
// The window width that all three totals need at a font scale of 1.
const MIN_WIDTH_WITH_DURATION = 300;

/** `totals` is undefined until the summary has loaded. */
export function MonthHeader({ month, totals, style, ...viewProps }) {
  const styles = useStyles();
  const getCountText = useCountText('list');
  const { formatDate, formatQuantity, formatShortDuration } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const showsDuration = width / Math.min(fontScale, MAX_FONT_SCALE) >= MIN_WIDTH_WITH_DURATION;
  const sport = useOnlySport();
  const totalTexts = totals
    ? [
        getCountText('activityCount', totals.count),
        totals.distanceM > 0 && formatQuantity('distance', totals.distanceM, { sport }),
        showsDuration && formatShortDuration(totals.durationS),
      ]
    : [];
  const monthText = formatDate(month, { style: 'monthYear' });
  return (
    <View {...viewProps} style={[styles.header, style]}>
      <Text role="heading" aria-level={2} variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {monthText}
      </Text>
      <Text
        variant="caption"
        color="textSecondary"
        align="right"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.totals}
      >
        {totalTexts.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  header: {
    height: 30,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    backgroundColor: colors.background,
  },
  totals: { flex: 1 },
}));
