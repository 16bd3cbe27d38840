import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listRowMetrics } from '../../components/activity/describeRow.js';
import { SportIcon } from '../../components/activity/SportIcon.jsx';
import { Card } from '../../components/content/Card.jsx';
import { ListGroup, ListRow } from '../../components/content/ListRow.jsx';
import { Text } from '../../components/content/Text.jsx';
import { Button, ButtonRow } from '../../components/controls/Button.jsx';
import { showErrorToast } from '../../components/overlay/Toast.jsx';
import { useUndoToast } from '../../components/overlay/useUndoToast.js';
import { useEditActivitiesMutation } from '../../data/list/activityChangesApi.js';
import {
  useDismissAttentionItemMutation,
  useMergeActivitiesMutation,
} from '../../data/list/listApi.js';
import { joinValueAndUnit } from '../../i18n/numberFormat.js';
import { useFormatter } from '../../i18n/useFormatter.js';

/** Runs an RTK Query `mutation` with `argument`, then offers Undo with `doneMessage`. */
function FixButton({ mutation, argument, doneMessage, ...buttonProps }) {
  const [runMutation, { isLoading }] = mutation;
  const showUndoToast = useUndoToast();
  const applyFix = () =>
    runMutation(argument)
      .unwrap()
      .then(({ undoId }) => showUndoToast({ undoId, message: doneMessage }), showErrorToast);
  return <Button isCompact {...buttonProps} isLoading={isLoading} onPress={applyFix} />;
}

function ActivityLink({ activity }) {
  const { t } = useTranslation('list');
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { id, title, sport, source, startTimeMs, utcOffsetS } = activity;
  const captionLines = [
    [formatter.formatDate(startTimeMs, { style: 'dateTime', utcOffsetS }), t(`sources.${source}`)],
    listRowMetrics(formatter, activity).map(joinValueAndUnit),
  ];
  return (
    <ListRow
      leading={<SportIcon hasTile sport={sport} subSport={activity.subSport} />}
      title={title}
      caption={captionLines.map(parts => parts.join(' · ')).join('\n')}
      onPress={() => navigation.navigate('ActivityDetail', { activityId: id })}
    />
  );
}

export function AttentionCard({ item: { id, reason, activities, suggestedSport }, style }) {
  const { t } = useTranslation('list');
  const navigation = useNavigation();
  const { formatQuantity } = useFormatter();
  const mergeMutation = useMergeActivitiesMutation();
  const editMutation = useEditActivitiesMutation();
  const dismissMutation = useDismissAttentionItemMutation();
  const activityIds = activities.map(activity => activity.id);
  const texts = t(`attention.${reason}`, {
    returnObjects: true,
    speed: formatQuantity('speed', activities[0].avgSpeedMps),
    sport: t(`sports.${activities[0].sport}`).toLowerCase(),
    suggestedSport: suggestedSport && t(`sports.${suggestedSport}`),
  });
  const fix = {
    overlap: { mutation: mergeMutation, argument: activityIds },
    speed: { mutation: editMutation, argument: { activityIds, edit: { sport: suggestedSport } } },
  }[reason];
  return (
    <Card style={style}>
      <View>
        <Text role="heading" aria-level={2} variant="subtitle">
          {texts.title}
        </Text>
        <Text variant="small" color="textSecondary">
          {texts.message}
        </Text>
      </View>
      <ListGroup>
        {activities.map(activity => (
          <ActivityLink key={activity.id} activity={activity} />
        ))}
      </ListGroup>
      <ButtonRow>
        <FixButton
          mutation={dismissMutation}
          argument={id}
          variant="tonal"
          label={texts.dismiss}
          doneMessage={texts.dismissed}
        />
        {reason === 'speed' && (
          <Button
            isCompact
            variant="tonal"
            label={t('actions.edit')}
            onPress={() => navigation.navigate('ActivityEdit', { activityId: activityIds[0] })}
          />
        )}
        {fix && <FixButton {...fix} label={texts.fix} doneMessage={texts.fixed} />}
      </ButtonRow>
    </Card>
  );
}
