import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Text } from '../../../../components/content/Text.jsx';
import { TextButton } from '../../../../components/controls/TextButton.jsx';
import { useListView } from '../../../../data/list/listView.js';
import { useCountText } from '../../../../i18n/useCountText.js';
import { createStyles } from '../../../../theme/createStyles.js';
import { useTheme } from '../../../../theme/ThemeProvider.jsx';
import { useActivityCountText } from '../useActivityCountText.js';

const RAMP_SIZE = { width: 88, height: 6 };
const MAX_FONT_SCALE = 1.2;

function HeatLegend() {
  const { t } = useTranslation('views');
  const styles = useStyles();
  const { heat } = useTheme().colors;
  const gradientId = useId();
  return (
    <View aria-hidden>
      <Svg {...RAMP_SIZE}>
        <Defs>
          <LinearGradient id={gradientId}>
            {heat.map((color, index) => (
              <Stop key={color} offset={index / (heat.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect {...RAMP_SIZE} rx={3} fill={`url(#${gradientId})`} />
      </Svg>
      <View style={styles.legendLabels}>
        {[t('map.once'), t('map.often')].map(text => (
          <Text
            key={text}
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {text}
          </Text>
        ))}
      </View>
    </View>
  );
}

/** Accounts for every match: in view, elsewhere, indoors or without a route. `view` is null until drawn. */
export function HeatSummary({ contents: { pathIds, indoorCount, unmappedCount }, view, onRetry }) {
  const { t } = useTranslation('views');
  const styles = useStyles();
  const { clearFilter } = useListView();
  const getCountText = useCountText('views');
  const getActivityCountText = useActivityCountText();

  function describeState() {
    if (pathIds.length + indoorCount + unmappedCount === 0)
      return {
        title: t('list:noMatches.title'),
        trailing: <TextButton label={t('list:noMatches.clear')} onPress={clearFilter} />,
      };
    if (pathIds.length === 0) return { title: t('map.noRoutes') };
    if (view?.hasFailed)
      return {
        title: t('map.failed'),
        trailing: <TextButton label={t('actions.retry')} onPress={onRetry} />,
      };
    const title = view
      ? t('map.inView', { activities: getActivityCountText(view.visibleCount) })
      : t('map.drawing');
    return { title, trailing: <HeatLegend /> };
  }

  const { title, trailing } = describeState();
  const counts = {
    elsewhere: pathIds.length - view?.visibleCount,
    indoors: indoorCount,
    withoutRoute: unmappedCount,
  };
  const caption = Object.entries(counts)
    .flatMap(([key, count]) => (count > 0 ? getCountText(`map.${key}`, count) : []))
    .join(' · ');
  return (
    <View style={styles.summary}>
      <View accessible role="status" testID="heat-summary" style={styles.texts}>
        <Text
          weight="bold"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {Boolean(caption) && (
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {caption}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  // A fixed height, since a change would resize and redraw the map.
  summary: {
    height: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
  legendLabels: { flexDirection: 'row', justifyContent: 'space-between', marginTop: spacing.xs },
}));
