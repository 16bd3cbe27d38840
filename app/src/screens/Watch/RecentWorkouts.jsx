import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SportIcon } from '../../components/activity/SportIcon.jsx';
import { Badge } from '../../components/content/Badge.jsx';
import { Card } from '../../components/content/Card.jsx';
import { Footnote } from '../../components/content/Footnote.jsx';
import { ListCard, ListRow } from '../../components/content/ListRow.jsx';
import { Text } from '../../components/content/Text.jsx';
import { SectionLabel } from '../../components/layout/SectionLabel.jsx';
import { showErrorToast } from '../../components/overlay/Toast.jsx';
import { QueryView } from '../../components/status/QueryView.jsx';
import { useRetryWorkoutMutation } from '../../data/watch/healthApi.js';
import { getErrorText } from '../../i18n/getErrorText.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { spacing } from '../../theme/tokens.js';
import { EmptyStoreNotice } from './AccessNotices.jsx';
import { RouteConsentNotice } from './RouteConsentNotice.jsx';
import { formatWorkout, useDayFormatter } from './watchTexts.js';

const EXPLAINED_OUTCOMES = ['duplicate', 'merged'];
const BADGES_BY_OUTCOME = {
  new: { tone: 'accent', icon: 'star-four-points' },
  imported: { tone: 'success', icon: 'check' },
  merged: { tone: 'success', icon: 'call-merge' },
  duplicate: { icon: 'content-duplicate' },
  deleted: { icon: 'trash-can-outline' },
  failed: { tone: 'danger', icon: 'refresh' },
};

/** Opens the workout's activity or, if it failed, tries it again. */
function WorkoutRow({ workout }) {
  const { t } = useTranslation('watch');
  const { navigate } = useNavigation();
  const formatter = useFormatter();
  const formatDay = useDayFormatter();
  const [retryWorkout] = useRetryWorkoutMutation();
  const { id, startMs, endMs, outcome, error, activity } = workout;
  const { sport, subSport } = activity ?? workout;
  const isFailed = outcome === 'failed';
  const day = formatDay(activity?.localDate ?? startMs);
  const summary = formatWorkout(
    day,
    activity ?? { durationS: (endMs - startMs) / 1000 },
    formatter,
  );

  function handlePress() {
    if (activity) navigate('ActivityDetail', { activityId: activity.id });
    else retryWorkout(id).unwrap().catch(showErrorToast);
  }

  return (
    <ListRow
      leading={<SportIcon hasTile sport={sport} subSport={subSport} />}
      title={activity?.title ?? t(`sports.${sport}`)}
      caption={isFailed ? `${summary}\n${getErrorText(error)}` : summary}
      trailing={<Badge label={t(`outcomes.${outcome}`)} {...BADGES_BY_OUTCOME[outcome]} />}
      hasChevron={false}
      onPress={activity || isFailed ? handlePress : undefined}
    />
  );
}

function WorkoutList({ workouts }) {
  const { t } = useTranslation('watch');
  const outcomes = EXPLAINED_OUTCOMES.filter(outcome =>
    workouts.some(workout => workout.outcome === outcome),
  );
  return (
    <>
      <ListCard testID="watch-workouts">
        {workouts.map(workout => (
          <Fragment key={workout.id}>
            <WorkoutRow workout={workout} />
            {workout.needsRouteConsent && (
              <RouteConsentNotice workoutId={workout.id} style={styles.notice} />
            )}
          </Fragment>
        ))}
      </ListCard>
      {outcomes.map(outcome => (
        <Footnote key={outcome} message={t(`recent.${outcome}Hint`)} />
      ))}
    </>
  );
}

export function RecentWorkouts({ query, storeName, isBlocked }) {
  const { t } = useTranslation('watch');
  const empty = (
    <>
      <Card>
        <Text color="textSecondary">{t('recent.empty')}</Text>
      </Card>
      {!isBlocked && <EmptyStoreNotice storeName={storeName} />}
    </>
  );
  return (
    <>
      <SectionLabel title={t('recent.title')} />
      <QueryView query={query} empty={empty}>
        {workouts => <WorkoutList workouts={workouts} />}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.md } });
