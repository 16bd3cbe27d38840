import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '../../components/overlay/Toast.jsx';
import { useServiceEvent, useServices } from '../../data/dependencies.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { WorkoutEquipmentChips } from '../Equipment/linking/WorkoutEquipmentChips.jsx';
import { formatCounts } from '../Import/importStatuses.js';
import { formatWorkout } from './watchTexts.js';

/** Announces new and merged workouts, and an import by date range that ends off screen. */
export function WorkoutWatcher() {
  const { t } = useTranslation('watch');
  const { t: translateImport } = useTranslation('import');
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { health } = useServices();

  const showNotice = (texts, ...destination) =>
    showToast({
      tone: 'accent',
      icon: 'watch',
      actionLabel: t('notification.view'),
      ...texts,
      onActionPress: () => navigation.navigate(...destination),
      isQueued: true,
    });

  function showMerge({ id: activityId, title }) {
    const texts = {
      title: t('sources:merged.title'),
      message: t('sources:merged.message', { title }),
      actionLabel: t('sources:merged.action'),
    };
    showNotice(texts, 'Sources', { activityId });
  }
  useServiceEvent('recordingMerged', ({ activity }) => showMerge(activity));

  function showActivities(activities) {
    const [activity] = activities;
    const title = t('notification.title', { count: activities.length });
    if (activities.length > 1) showNotice({ message: title }, 'Watch');
    else if (activity?.isMerged) showMerge(activity);
    else if (activity) {
      const message = formatWorkout(activity.title, activity, formatter);
      const footer = <WorkoutEquipmentChips activityId={activity.id} />;
      showNotice({ title, message, footer }, 'ActivityDetail', { activityId: activity.id });
    }
  }

  const announceWorkouts = () => health?.takeAnnouncements().then(showActivities, showErrorToast);
  useServiceEvent('healthCheckFinished', announceWorkouts);
  // The check at start can finish before this component mounts.
  const handleMount = useEffectEvent(announceWorkouts);
  useEffect(() => void handleMount(), []);

  useServiceEvent('healthImportFinished', counts => {
    if (navigation.getCurrentRoute().name === 'HealthImport') return;
    showNotice({ message: formatCounts(counts, translateImport) }, 'HealthImport', {
      showsResult: true,
    });
  });

  return null;
}
