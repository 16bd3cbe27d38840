import { View } from 'react-native';
import { describeValue, listSummaryFields } from '../../components/activity/activityValues.js';
import { RaceBadge } from '../../components/activity/RaceBadge.jsx';
import { SportIcon } from '../../components/activity/SportIcon.jsx';
import { useValueFormat } from '../../components/activity/useValueFormat.js';
import { Metric, MetricRow } from '../../components/content/Metric.jsx';
import { Text } from '../../components/content/Text.jsx';
import { Button } from '../../components/controls/Button.jsx';
import { IconButton } from '../../components/controls/IconButton.jsx';
import { useIsNarrow } from '../../components/layout/useIsNarrow.js';
import { useOverlay } from '../../components/overlay/useOverlay.js';
import { getSportLabel } from '../../i18n/getSportLabel.js';
import { createStyles } from '../../theme/createStyles.js';
import { DarkThemeProvider } from '../../theme/ThemeProvider.jsx';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens.js';
import { FullScreenMap } from './track/FullScreenMap.jsx';
import { SummaryMap } from './track/SummaryMap.jsx';
import { useTrack } from './track/trackModel.js';

const TITLE_CHARACTER_WIDTH = 12;

/** The sport, start and place. */
export function ActivityOrigin({ activity }) {
  const { sport, startTimeMs, utcOffsetS, place } = activity;
  const styles = useStyles();
  const { t, formatter } = useValueFormat(sport);
  const startTime = formatter.formatDate(startTimeMs, { style: 'weekdayDateTime', utcOffsetS });
  return (
    <View style={styles.origin}>
      <View accessible role="img" aria-label={getSportLabel(activity, t)}>
        <SportIcon sport={sport} subSport={activity.subSport} size={16} />
      </View>
      <Text variant="caption" color="textSecondary" style={styles.fill}>
        {[startTime, place].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

/** The start, place and title. `children` stand beside a title of up to two lines, or else below it. */
export function SummaryHeading({ activity, children }) {
  const styles = useStyles();
  const flexBasis = (activity.title.length * TITLE_CHARACTER_WIDTH) / 2;
  return (
    <View style={styles.heading}>
      <ActivityOrigin activity={activity} />
      <View style={styles.titleRow}>
        <Text role="heading" variant="title" style={[styles.title, { flexBasis }]}>
          {activity.title}
        </Text>
        {children}
      </View>
      <RaceBadge race={activity.race} style={styles.badge} />
    </View>
  );
}

export function SummaryTotals({ activity }) {
  const format = useValueFormat(activity.sport);
  const variant = useIsNarrow() ? 'title' : 'headline';
  return (
    <MetricRow>
      {listSummaryFields(activity).map(field => {
        const { label, value, unit } = describeValue(field, activity[field], format);
        return (
          <Metric
            key={field}
            testID={`summary-${field}`}
            caption={unit ? format.t('labelWithUnit', { label, unit }) : label}
            value={value}
            variant={variant}
          />
        );
      })}
    </MetricRow>
  );
}

export function SummaryActions({ actions: { compare, ...otherActions } }) {
  const styles = useStyles();
  const icon = useIsNarrow() ? undefined : compare.icon;
  return (
    <View style={styles.actions}>
      <Button {...compare} icon={icon} isCompact style={styles.mainAction} />
      <View style={styles.actions}>
        {Object.values(otherActions).map(action => (
          <IconButton key={action.label} {...action} variant="tonal" size={TOUCH_TARGET_SIZE} />
        ))}
      </View>
    </View>
  );
}

function SummaryPanel({ backButton, mapProps, children }) {
  const styles = useStyles();
  const { hasMap } = useTrack();
  return (
    <View style={styles.card}>
      <View style={styles.backButton}>{backButton}</View>
      {hasMap ? <SummaryMap {...mapProps} /> : <View style={styles.backButtonSpace} />}
      {children}
    </View>
  );
}

/** The dark card of `children` below the map, if there is one, with `backButton` in its corner. */
export function SummaryCard({ mapProps, ...panelProps }) {
  const fullScreenMap = useOverlay();
  return (
    <>
      <DarkThemeProvider>
        <SummaryPanel {...panelProps} mapProps={{ ...mapProps, onExpand: fullScreenMap.open }} />
      </DarkThemeProvider>
      {fullScreenMap.isVisible && <FullScreenMap onClose={fullScreenMap.close} />}
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { overflow: 'hidden', borderRadius: radii.sheet, backgroundColor: colors.surface },
  backButton: { position: 'absolute', zIndex: 1, top: 10, left: 10 },
  backButtonSpace: { height: TOUCH_TARGET_SIZE + spacing.sm },
  heading: { gap: 2 },
  origin: { flexDirection: 'row', gap: spacing.xs },
  badge: { alignSelf: 'flex-start' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  mainAction: { flexGrow: 1 },
  title: { flexGrow: 1, flexShrink: 1 },
  fill: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xxs },
}));
