import { useState } from 'react';
import { View } from 'react-native';
import { describeValue, listSummaryFields } from '../../components/activity/activityValues.js';
import { SportIcon } from '../../components/activity/SportIcon.jsx';
import { useValueFormat } from '../../components/activity/useValueFormat.js';
import { Metric, MetricRow } from '../../components/content/Metric.jsx';
import { Text } from '../../components/content/Text.jsx';
import { Button } from '../../components/controls/Button.jsx';
import { IconButton } from '../../components/controls/IconButton.jsx';
import { BackButton } from '../../components/layout/BackButton.jsx';
import { useIsNarrow } from '../../components/layout/useIsNarrow.js';
import { createStyles } from '../../theme/createStyles.js';
import { DarkThemeProvider } from '../../theme/ThemeProvider.jsx';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens.js';
import { FullScreenMap } from './track/FullScreenMap.jsx';
import { SummaryMap } from './track/SummaryMap.jsx';
import { useTrack } from './track/trackModel.js';

function Heading({ activity: { sport, startTimeMs, utcOffsetS, place, title } }) {
  const styles = useStyles();
  const { t, formatter } = useValueFormat(sport);
  const startTime = formatter.formatDate(startTimeMs, { style: 'weekdayDateTime', utcOffsetS });
  return (
    <View style={styles.heading}>
      <View style={styles.origin}>
        <View accessible role="img" aria-label={t(`sports.${sport}`)}>
          <SportIcon sport={sport} size={16} />
        </View>
        <Text variant="caption" color="textSecondary" style={styles.fill}>
          {[startTime, place].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Text role="heading" variant="title">
        {title}
      </Text>
    </View>
  );
}

function Totals({ activity }) {
  const format = useValueFormat(activity.sport);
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
            variant="headline"
          />
        );
      })}
    </MetricRow>
  );
}

function Actions({ actions: [mainAction, ...otherActions] }) {
  const styles = useStyles();
  const hasIcon = !useIsNarrow();
  return (
    <View style={styles.actions}>
      <Button
        {...mainAction}
        icon={hasIcon ? mainAction.icon : undefined}
        isCompact
        style={styles.mainAction}
      />
      <View style={styles.actions}>
        {otherActions.map(action => (
          <IconButton key={action.label} {...action} variant="tonal" size={TOUCH_TARGET_SIZE} />
        ))}
      </View>
    </View>
  );
}

function SummaryPanel({ activity, actions, isPane, onClose, ...mapProps }) {
  const styles = useStyles();
  const { hasMap } = useTrack();
  return (
    <View style={styles.card}>
      <View style={styles.backButton}>
        {onClose && <BackButton isClose={isPane} onPress={onClose} />}
      </View>
      {hasMap ? <SummaryMap {...mapProps} /> : <View style={styles.backButtonSpace} />}
      <View style={styles.body}>
        <Heading activity={activity} />
        <Totals activity={activity} />
        <Actions actions={actions} />
      </View>
    </View>
  );
}

/** The map, title, main totals and actions. The first of `actions` is the primary button. */
export function SummaryCard(props) {
  const [isMapExpanded, setIsMapExpanded] = useState(false);
  return (
    <>
      <DarkThemeProvider>
        <SummaryPanel {...props} onExpand={() => setIsMapExpanded(true)} />
      </DarkThemeProvider>
      {isMapExpanded && <FullScreenMap onClose={() => setIsMapExpanded(false)} />}
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: {
    overflow: 'hidden',
    marginHorizontal: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  backButton: { position: 'absolute', zIndex: 1, top: 10, left: 10 },
  backButtonSpace: { height: TOUCH_TARGET_SIZE + spacing.sm },
  body: { gap: spacing.md, padding: spacing.xl, paddingTop: spacing.lg },
  heading: { gap: 2 },
  origin: { flexDirection: 'row', gap: spacing.xs },
  fill: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignItems: 'center',
    gap: spacing.sm,
  },
  mainAction: { flexGrow: 1 },
}));
