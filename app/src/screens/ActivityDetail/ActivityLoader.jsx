import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDeleteActivities } from '../../components/activity/useDeleteActivities.js';
import { NavigationBar } from '../../components/layout/NavigationBar.jsx';
import { useOverlay } from '../../components/overlay/useOverlay.js';
import { ErrorState } from '../../components/status/ErrorState.jsx';
import { LoadingState } from '../../components/status/LoadingState.jsx';
import { useServices } from '../../data/dependencies.js';
import { useGetActivityQuery, useGetOverviewSeriesQuery } from '../../data/detail/detailApi.js';
import { useListActivityEffortsQuery } from '../../data/segments/segmentsApi.js';
import { useGetAthleteProfileQuery } from '../../data/settings/athleteApi.js';
import { useEntitlement } from '../../data/subscription/subscriptionApi.js';
import { useFindWithheldRouteQuery } from '../../data/watch/healthApi.js';
import { ExportActivitySheet } from '../Backup/ExportActivitySheet.jsx';
import { useCompareActivities } from '../Compare/useCompareActivities.js';
import { TrackContext, useTrackModel } from './track/trackModel.js';

/** The `{icon, label, onPress}` of each action, by name. */
function useActivityActions({ id: activityId }, { onExport, onDeleted }) {
  const { t } = useTranslation('detail');
  const navigation = useNavigation();
  const deleteActivities = useDeleteActivities();
  const compareActivities = useCompareActivities();
  return {
    compare: {
      icon: 'compare-horizontal',
      label: t('analysis:compare.title'),
      onPress: () => compareActivities([activityId]),
    },
    edit: {
      icon: 'pencil-outline',
      label: t('actions.edit'),
      onPress: () => navigation.navigate('ActivityEdit', { activityId }),
    },
    export: { icon: 'export-variant', label: t('backup:activity.action'), onPress: onExport },
    delete: {
      icon: 'trash-can-outline',
      label: t('actions.delete'),
      async onPress() {
        if (await deleteActivities([activityId])) onDeleted();
      },
    },
  };
}

/** Preloads the queries that set the height of a section, so that nothing moves once it is shown. */
function useAreSectionsLoading(activityId) {
  return [
    useGetAthleteProfileQuery(),
    useListActivityEffortsQuery(activityId, { skip: useEntitlement().status === 'none' }),
    useFindWithheldRouteQuery(activityId, { skip: !useServices().health }),
  ].some(query => query.isLoading);
}

function LoadedActivity({ activity, overview, onClose, children }) {
  const exportSheet = useOverlay();
  const actions = useActivityActions(activity, { onExport: exportSheet.open, onDeleted: onClose });
  return (
    <TrackContext value={useTrackModel(activity, overview)}>
      {children({ activity, actions, onClose })}
      <ExportActivitySheet
        activity={activity}
        isVisible={exportSheet.isVisible}
        onClose={exportSheet.close}
      />
    </TrackContext>
  );
}

/**
 * Loads an activity for a layout, `children({activity, actions, onClose})`, and provides its
 * TrackContext. `onClose` is called by Back (Close with `isPane`), and after a deletion.
 */
export function ActivityLoader({ activityId, isPane = false, onClose, children }) {
  const queries = [useGetActivityQuery(activityId), useGetOverviewSeriesQuery(activityId)];
  const [activity, overview] = queries.map(query => query.currentData);
  const error = queries.find(query => query.isError)?.error;
  const areSectionsLoading = useAreSectionsLoading(activityId);

  if (activity && overview && !areSectionsLoading && !error) {
    return (
      <LoadedActivity key={activityId} activity={activity} overview={overview} onClose={onClose}>
        {children}
      </LoadedActivity>
    );
  }
  const canRetry = error?.code !== 'activity_not_found';
  const refetchAll = () => queries.forEach(query => query.refetch());
  return (
    <>
      <NavigationBar isModal={isPane} onBack={onClose} />
      {error ? (
        <ErrorState error={error} onRetry={canRetry ? refetchAll : null} />
      ) : (
        <LoadingState />
      )}
    </>
  );
}
