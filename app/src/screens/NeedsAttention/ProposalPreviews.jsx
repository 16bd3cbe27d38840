// Each preview takes an `item` of `attention.listItems`, and the `format` of its first activity.
import { subtractIntervals, toInterval } from '@lapwing/shared/sources/intervals.js';
import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit/array';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeValue } from '../../components/activity/activityValues.js';
import { listRowMetrics } from '../../components/activity/describeRow.js';
import { SportIcon } from '../../components/activity/SportIcon.jsx';
import { Icon } from '../../components/content/Icon.jsx';
import { ListGroup, ListRow } from '../../components/content/ListRow.jsx';
import { MetricRow } from '../../components/content/Metric.jsx';
import { Text } from '../../components/content/Text.jsx';
import { Touchable } from '../../components/controls/Touchable.jsx';
import { SpreadRow } from '../../components/layout/SpreadRow.jsx';
import { joinValueAndUnit } from '../../i18n/numberFormat.js';
import { createStyles } from '../../theme/createStyles.js';
import { RouteSketch } from './RouteSketch.jsx';

const MOTION_FIELDS = ['distanceM', 'durationS', 'avgSpeedMps', 'avgCadence'];

export const useAttentionTexts = () => useTranslation('repair', { keyPrefix: 'attention' }).t;

const getEndTimeMs = ({ startTimeMs, elapsedS }) => startTimeMs + 1000 * elapsedS;

/** The totals that the proposal changes, before and after. */
function TotalsChange({ item: { activities, proposal }, format }) {
  const t = useAttentionTexts();
  return (
    <SpreadRow>
      {Object.entries(proposal.totals).map(([field, value]) => {
        const before = describeValue(field, activities[0][field], format);
        const after = describeValue(field, value, format);
        return (
          <Text key={field} variant="small" color="textSecondary" isTabular>
            {t(`totals.${field}`)}
            {before.value === after.value ? ' ' : t('before', before)}
            <Text variant="small" weight="bold" isTabular>
              {after.text}
            </Text>
          </Text>
        );
      })}
    </SpreadRow>
  );
}

function ClockTimes({ activities, format, label }) {
  const [{ startTimeMs, utcOffsetS }] = activities;
  const dateOptions = { style: 'time', utcOffsetS };
  const textProps = { variant: 'caption', maxFontSizeMultiplier: 1.3 };
  const renderTime = timeMs => (
    <Text {...textProps} color="textSecondary">
      {format.formatter.formatDate(timeMs, dateOptions)}
    </Text>
  );
  return (
    <MetricRow>
      {renderTime(startTimeMs)}
      <Text {...textProps} weight="bold">
        {label}
      </Text>
      {renderTime(getEndTimeMs(activities.at(-1)))}
    </MetricRow>
  );
}

export function VehiclePreview({ item, format }) {
  const t = useAttentionTexts();
  return (
    <>
      <RouteSketch sketch={item.proposal.sketch} sport={format.sport} label={t('vehicle.sketch')} />
      <TotalsChange item={item} format={format} />
    </>
  );
}

export function IdlePreview({ item, format }) {
  const styles = useStyles();
  const { ranges, axisEndS } = item.proposal;
  const cuts = ranges.map(range => toInterval(0, range));
  const keptIntervals = subtractIntervals(toInterval(0, { startS: 0, endS: axisEndS }), cuts);
  const renderInterval = interval => (
    <View
      key={interval.startMs}
      style={[
        styles.piece,
        cuts.includes(interval) && styles.removedPiece,
        { flexGrow: interval.endMs - interval.startMs },
      ]}
    >
      {cuts.includes(interval) ? (
        <Icon name="timer-sand" size={16} color="textSecondary" />
      ) : (
        <SportIcon sport={format.sport} subSport={item.activities[0].subSport} size={16} />
      )}
    </View>
  );
  return (
    <>
      <View style={styles.timeline}>
        <View style={styles.pieces}>
          {sortBy([...cuts, ...keptIntervals], [({ startMs }) => startMs]).map(renderInterval)}
        </View>
        <ClockTimes activities={item.activities} format={format} />
      </View>
      <TotalsChange item={item} format={format} />
    </>
  );
}

export function ContinuationPreview({ item: { activities }, format }) {
  const t = useAttentionTexts();
  const styles = useStyles();
  const { navigate } = useNavigation();
  const gapsMs = activities
    .slice(1)
    .map(({ startTimeMs }, index) => startTimeMs - getEndTimeMs(activities[index]));
  const gapS = Math.round(Math.max(0, ...gapsMs) / 1000);
  const gap = gapS < 100 ? t('seconds', { gapS }) : t('minutes', { gapMin: Math.round(gapS / 60) });
  const renderPiece = (activity, index) => (
    <Fragment key={activity.id}>
      {index > 0 && <Icon name="dots-horizontal" color="accentText" />}
      <Touchable
        onPress={() => navigate('ActivityDetail', { activityId: activity.id })}
        style={{ flexGrow: activity.elapsedS }}
      >
        <View style={styles.piece}>
          <Text variant="caption" weight="bold" color="accentText" maxFontSizeMultiplier={1.4}>
            {listRowMetrics(format.formatter, { ...activity, avgHr: null })
              .map(joinValueAndUnit)
              .join(' · ')}
          </Text>
        </View>
      </Touchable>
    </Fragment>
  );
  return (
    <View style={styles.pressableTimeline}>
      <View style={styles.pieces}>{activities.map(renderPiece)}</View>
      <ClockTimes
        activities={activities}
        format={format}
        label={t('continuation.gap', { gap, count: gapsMs.length })}
      />
    </View>
  );
}

/** The values by which a sport is recognized. A speed compares across sports, which a pace does not. */
export function MotionPreview({ item: { activities }, format }) {
  const [activity] = activities;
  const speedFormat = { ...format, sport: 'other' };
  return (
    <MetricRow>
      {MOTION_FIELDS.filter(field => activity[field] > 0).map(field => {
        const fieldFormat = field === 'avgSpeedMps' ? speedFormat : format;
        const { value, unit } = describeValue(field, activity[field], fieldFormat);
        return (
          <Text key={field} variant="small" color="textSecondary">
            <Text variant="small" weight="bold">
              {value}
            </Text>
            {` ${unit}`}
          </Text>
        );
      })}
    </MetricRow>
  );
}

export function OverlapPreview({ item: { activities }, format: { formatter } }) {
  const { t } = useTranslation('list');
  const { navigate } = useNavigation();
  function renderActivity(activity) {
    const { id, title, sport, subSport, source, startTimeMs, utcOffsetS } = activity;
    const start = formatter.formatDate(startTimeMs, { style: 'time', utcOffsetS });
    const captionLines = [
      [start, t(`sources.${source}`)],
      listRowMetrics(formatter, activity).map(joinValueAndUnit),
    ];
    return (
      <ListRow
        key={id}
        leading={<SportIcon hasTile sport={sport} subSport={subSport} />}
        title={title}
        caption={captionLines.map(parts => parts.join(' · ')).join('\n')}
        onPress={() => navigate('ActivityDetail', { activityId: id })}
      />
    );
  }
  return <ListGroup>{activities.map(renderActivity)}</ListGroup>;
}

const useStyles = createStyles(({ colors, spacing }) => ({
  timeline: { gap: spacing.xxs },
  // The pieces' touch targets extend into the gap above them.
  pressableTimeline: { marginTop: -spacing.sm },
  pieces: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xxs },
  piece: {
    minHeight: 28,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: spacing.sm,
    backgroundColor: colors.accentContainer,
  },
  removedPiece: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
}));
