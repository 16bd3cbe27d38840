import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '../../components/overlay/Toast.jsx';
import { Notice } from '../../components/status/Notice.jsx';
import { useServices } from '../../data/dependencies.js';
import { useFindWithheldRouteQuery, useImportRouteMutation } from '../../data/watch/healthApi.js';

/** Offers the system's prompt for the route of one workout. */
export function RouteConsentNotice({ workoutId, style }) {
  const { t } = useTranslation('watch');
  const [importRoute, { isLoading }] = useImportRouteMutation();
  const showOutcome = isAdded =>
    isAdded && showToast({ tone: 'success', message: t('route.added') });
  return (
    <Notice
      icon="map-marker-path"
      message={t('route.withheld')}
      actionLabel={!isLoading && t('route.allow')}
      onActionPress={() => importRoute(workoutId).unwrap().then(showOutcome, showErrorToast)}
      style={style}
    />
  );
}

/** The same offer for an activity. Nothing is shown unless its route is being withheld. */
export function WithheldRouteNotice({ activityId }) {
  const { data: workoutId } = useFindWithheldRouteQuery(activityId, {
    skip: !useServices().health,
  });
  return workoutId ? <RouteConsentNotice workoutId={workoutId} /> : null;
}
