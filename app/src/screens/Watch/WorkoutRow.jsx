import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SportIcon } from '../../components/activity/SportIcon.jsx';
import { Badge } from '../../components/content/Badge.jsx';
import { ListRow } from '../../components/content/ListRow.jsx';
import { showErrorToast } from '../../components/overlay/Toast.jsx';
import { useRetryWorkoutMutation } from '../../data/watch/healthApi.js';
import { getErrorText } from '../../i18n/getErrorText.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { formatWorkout } from './formatWorkout.js';
import { useDayFormatter } from './useDayFormatter.js';

const BADGES_BY_OUTCOME = {
  new: { tone: 'accent', icon: 'star-four-points' },
  imported: { tone: 'success', icon: 'check' },
  merged: { tone: 'success', icon: 'call-merge' },
  duplicate: { icon: 'content-duplicate' },
  deleted: { icon: 'trash-can-outline' },
  failed: { tone: 'danger', icon: 'refresh' },
};

/** Opens the workout's activity or, if it failed, tries it again. */
export function WorkoutRow({ workout }) {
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
