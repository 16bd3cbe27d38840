import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getSportIcon } from '../../../components/activity/SportIcon.jsx';
import { Badge } from '../../../components/content/Badge.jsx';
import { IconButton } from '../../../components/controls/IconButton.jsx';
import { HasTabBarContext, Screen } from '../../../components/layout/Screen.jsx';
import { useHiddenTabBar } from '../../../components/layout/useHiddenTabBar.js';
import { useIsNarrow } from '../../../components/layout/useIsNarrow.js';
import { Notice } from '../../../components/status/Notice.jsx';
import { HEADER_HEIGHT, spacing } from '../../../theme/tokens.js';
import { GpsBadge } from '../GpsBadge.jsx';

/** The page of a recording in progress, which takes the place of the tab bar. */
export function RecordingFrame({
  recording: { sport, subSport, status },
  writeErrorCode,
  isLocked,
  gpsQuality,
  headerActions,
  footer,
  children,
}) {
  const { t } = useTranslation('record');
  const navigation = useNavigation();
  useHiddenTabBar(true);
  // A narrow header has room for one badge: a poor signal while recording, and otherwise the status.
  const isNarrow = useIsNarrow();
  const hasGpsBadge =
    Boolean(gpsQuality) && (!isNarrow || (status === 'recording' && gpsQuality !== 'strong'));
  const header = (
    <View style={styles.header}>
      <IconButton
        icon="chevron-down"
        label={t('live.minimize')}
        isDisabled={isLocked}
        onPress={() => navigation.navigate('Activities')}
      />
      <View role="status" style={styles.status}>
        {!(isNarrow && hasGpsBadge) && (
          <Badge
            icon={getSportIcon({ sport, subSport })}
            tone={status === 'recording' ? 'danger' : 'warning'}
            label={t(`status.${status}`)}
          />
        )}
        {hasGpsBadge && <GpsBadge quality={gpsQuality} isStandalone />}
      </View>
      {headerActions}
    </View>
  );
  return (
    <HasTabBarContext value={false}>
      <Screen hasGradient={false} header={header} footer={footer} contentStyle={styles.content}>
        {writeErrorCode && (
          <Notice tone="danger" message={t(`writeErrors.${writeErrorCode}.body`)} />
        )}
        {children}
      </Screen>
    </HasTabBarContext>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: 14,
  },
  status: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 2,
    paddingVertical: spacing.xs,
  },
  content: { paddingTop: 0, paddingBottom: spacing.sm },
});
