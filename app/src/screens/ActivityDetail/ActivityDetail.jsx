import { NavigationBar } from '../../components/layout/NavigationBar.jsx';
import { ErrorState } from '../../components/status/ErrorState.jsx';
import { LoadingState } from '../../components/status/LoadingState.jsx';
import { useServices } from '../../data/dependencies.js';
import { useGetActivityQuery, useGetOverviewSeriesQuery } from '../../data/detail/detailApi.js';
import { useListActivityEffortsQuery } from '../../data/segments/segmentsApi.js';
import { useGetAthleteProfileQuery } from '../../data/settings/athleteApi.js';
import { useEntitlement } from '../../data/subscription/useEntitlement.js';
import { useFindWithheldRouteQuery } from '../../data/watch/healthApi.js';
import { DetailContent } from './DetailContent.jsx';

/** Preloads the queries that set the height of a section, so that nothing moves once it is shown. */
function useAreSectionsLoading(activityId) {
  return [
    useGetAthleteProfileQuery(),
    useListActivityEffortsQuery(activityId, { skip: useEntitlement().status === 'none' }),
    useFindWithheldRouteQuery(activityId, { skip: !useServices().health }),
  ].some(query => query.isLoading);
}

/**
 * An activity in full. It fills its parent, which is a screen or, with `isPane`, a pane beside a
 * table. `onClose` is called by Back or Close, and after the activity is deleted.
 */
export function ActivityDetail({ activityId, isPane = false, onClose }) {
  const queries = [useGetActivityQuery(activityId), useGetOverviewSeriesQuery(activityId)];
  const [activity, overview] = queries.map(query => query.currentData);
  const error = queries.find(query => query.isError)?.error;
  const areSectionsLoading = useAreSectionsLoading(activityId);

  if (activity && overview && !areSectionsLoading && !error) {
    return (
      <DetailContent
        key={activityId}
        activity={activity}
        overview={overview}
        isPane={isPane}
        onClose={onClose}
      />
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
