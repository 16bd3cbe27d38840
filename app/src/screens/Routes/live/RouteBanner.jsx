import { SECONDS_PER_MINUTE } from '@lapwing/shared/constants/time.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/content/Text.jsx';
import { useIsNarrow } from '../../../components/layout/useIsNarrow.js';
import { describeLead, getDistanceQuantity } from '../../../i18n/routeText.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { getToneColors } from '../../../theme/colors.js';
import { useTheme } from '../../../theme/ThemeProvider.jsx';
import { spacing } from '../../../theme/tokens.js';

/** `{tone, title, detail}`, or null while the athlete simply follows the route. */
function useBannerContent({ status, wayBack, race }) {
  const { t } = useTranslation('routes');
  const { formatDate, formatDuration, formatQuantity, formatShortDuration } = useFormatter();
  if (wayBack) {
    const { distanceM, compassPoint } = wayBack;
    const distance = formatQuantity(getDistanceQuantity(distanceM), distanceM);
    return {
      tone: status === 'off' ? 'danger' : 'accent',
      title: t(`live.${status}`),
      detail: t('live.wayBack', { distance, direction: t(`compass.${compassPoint}`) }),
    };
  }
  const finish = status === 'finished' ? { tone: 'success', title: t('live.finished') } : null;
  if (!race || race.leadS === null) return finish;
  const { standing, lead, rival } = describeLead(
    race.leadS,
    race.isBest ? t('race.bestRival') : formatDate(race.localDate),
    timeS => (timeS < SECONDS_PER_MINUTE ? formatShortDuration : formatDuration)(timeS),
  );
  if (finish) return { ...finish, detail: `${lead} ${rival}` };
  return { tone: standing === 'behind' ? 'warning' : 'success', title: lead, detail: rival };
}

/** The way back, the lead or the finish, for the route guide's snapshot `guidance`. */
export function RouteBanner({ guidance, isCompact = false, style }) {
  const { colors } = useTheme();
  const variant = useIsNarrow() ? 'title' : 'headline';
  const content = useBannerContent(guidance);
  if (!content) return null;
  const { text, container } = getToneColors(colors, content.tone);
  return (
    <View accessible style={[styles.banner, { backgroundColor: container }, style]}>
      <Text variant={isCompact ? 'subtitle' : variant} color={text} isTabular>
        {content.title}
      </Text>
      {content.detail && (
        <Text weight="bold" color={text} maxFontSizeMultiplier={1.4}>
          {content.detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: spacing.xs,
    padding: 9,
  },
});
