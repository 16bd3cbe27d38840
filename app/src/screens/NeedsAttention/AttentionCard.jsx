import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit/math';
import { StyleSheet, View } from 'react-native';
import { describeValue } from '../../components/activity/activityValues.js';
import { SportIcon } from '../../components/activity/SportIcon.jsx';
import { useValueFormat } from '../../components/activity/useValueFormat.js';
import { Badge } from '../../components/content/Badge.jsx';
import { Card } from '../../components/content/Card.jsx';
import { Icon } from '../../components/content/Icon.jsx';
import { Text } from '../../components/content/Text.jsx';
import { Button, ButtonRow } from '../../components/controls/Button.jsx';
import { Touchable } from '../../components/controls/Touchable.jsx';
import { useUndoableChange } from '../../components/overlay/useUndoToast.js';
import { spacing } from '../../theme/tokens.js';
import {
  ContinuationPreview,
  IdlePreview,
  MotionPreview,
  OverlapPreview,
  useAttentionTexts,
  VehiclePreview,
} from './ProposalPreviews.jsx';

const TEXT_NAMES = ['title', 'caption', 'accept', 'accepted', 'dismiss', 'dismissed', 'choose'];

const DEFINITIONS_BY_REASON = {
  continuation: { Preview: ContinuationPreview, acceptIcon: 'call-merge' },
  vehicle: { Preview: VehiclePreview, acceptIcon: 'content-cut' },
  idle: { Preview: IdlePreview, acceptIcon: 'content-cut' },
  speed: { Preview: MotionPreview, acceptIcon: 'check' },
  guessedSport: { Preview: MotionPreview, acceptIcon: 'check' },
  overlap: { Preview: OverlapPreview, acceptIcon: 'source-merge' },
  partialOverlap: { Preview: OverlapPreview },
};

/** The i18next context that says where the cuts of `proposal` lie. */
function locateCuts({ ranges, axisEndS }) {
  if (ranges.length > 1) return 'inside';
  if (ranges[0].endS >= axisEndS) return 'end';
  return ranges[0].startS === 0 ? 'start' : 'inside';
}

/** The values for the texts of `item`. */
function describeItem({ activities, proposal, suggestedSport }, format) {
  const { formatter, sport, t } = format;
  const [{ title, startTimeMs, utcOffsetS }] = activities;
  const field = activities[0].distanceM > 0 ? 'distanceM' : 'durationS';
  const total = sumBy(activities, activity => activity[field]);
  return {
    title,
    date: formatter.formatDate(startTimeMs, { utcOffsetS }),
    sport: t(`repair:attention.sports.${sport}`),
    suggestedSport: suggestedSport && t(`sports.${suggestedSport}`),
    fileCount: activities.length,
    total: describeValue(field, total, format).text,
    ...(activities.length === 2 && { context: 'pair' }),
    ...(proposal && {
      context: locateCuts(proposal),
      time: formatter.formatDuration(activities[0].durationS - proposal.totals.durationS),
      speed: formatter.formatQuantity('speed', proposal.speedMps, { fractionDigits: 0 }),
    }),
  };
}

/** Leads to the proposed range in Repair, where it can be adjusted, or else to the activity. */
function ItemLink({ item: { activities, proposal }, children }) {
  const { navigate } = useNavigation();
  const [{ id: activityId, sport, subSport }] = activities;
  const openItem = () =>
    proposal
      ? navigate('Repair', { activityId, range: proposal.ranges[0], methodName: 'removeRange' })
      : navigate('ActivityDetail', { activityId });
  return (
    <Touchable onPress={openItem} style={styles.link}>
      <SportIcon hasTile sport={sport} subSport={subSport} size={40} />
      <View style={styles.linkTexts}>{children}</View>
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
}

function DecisionButton({ methodPath, itemId, doneMessage, ...buttonProps }) {
  const { applyChange, isLoading } = useUndoableChange();
  const handlePress = () => applyChange(doneMessage, methodPath, itemId);
  return <Button isCompact {...buttonProps} isLoading={isLoading} onPress={handlePress} />;
}

/** `onChooseSport(activityId)` opens the choice of another sport than the guessed one. */
export function AttentionCard({ item, onChooseSport, style }) {
  const { id, reason, activities } = item;
  const t = useAttentionTexts();
  const { navigate } = useNavigation();
  const format = useValueFormat(activities[0].sport);
  const values = describeItem(item, format);
  const texts = Object.fromEntries(TEXT_NAMES.map(name => [name, t(`${reason}.${name}`, values)]));
  const { Preview, acceptIcon } = DEFINITIONS_BY_REASON[reason];
  const heading = (
    <View>
      <Text role="heading" aria-level={3} variant="subtitle">
        {texts.title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {texts.caption}
      </Text>
    </View>
  );
  return (
    <Card style={style}>
      {Preview === OverlapPreview ? heading : <ItemLink item={item}>{heading}</ItemLink>}
      <Preview item={item} format={format} />
      {item.changesBest && (
        <Badge tone="warning" icon="trophy" label={t('changesBest')} style={styles.badge} />
      )}
      <ButtonRow>
        {reason === 'guessedSport' ? (
          <Button
            isCompact
            variant="tonal"
            label={texts.choose}
            onPress={() => onChooseSport(activities[0].id)}
          />
        ) : (
          <DecisionButton
            variant="tonal"
            methodPath="attention.dismissItem"
            itemId={id}
            label={texts.dismiss}
            doneMessage={texts.dismissed}
          />
        )}
        {reason === 'speed' && (
          <Button
            isCompact
            variant="tonal"
            label={format.t('actions.edit')}
            onPress={() => navigate('ActivityEdit', { activityId: activities[0].id })}
          />
        )}
        {acceptIcon && (
          <DecisionButton
            icon={acceptIcon}
            methodPath="attention.acceptItem"
            itemId={id}
            label={texts.accept}
            doneMessage={texts.accepted}
          />
        )}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  linkTexts: { flex: 1 },
  badge: { alignSelf: 'flex-start' },
});
