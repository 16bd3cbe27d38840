import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { showErrorToast } from '../../components/overlay/Toast.jsx';
import { useServices } from '../../data/dependencies.js';
import { setIndoor, updateRecordSettings } from '../../data/record/recordSettingsSlice.js';
import { chooseRoute } from '../../data/routes/routeChoiceSlice.js';
import { useEntitlement } from '../../data/subscription/subscriptionApi.js';

/** Commands that show their own errors. A `source` is `{routeId}` or `{activityId}`. */
export function useRouteCommands() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { recorder, routes } = useServices();
  const rival = useEntitlement().canEdit ? 'best' : 'none';

  /** Guides the recording in progress, or else prepares the next one, optionally for `sport`. */
  async function followRoute(source, sport) {
    const { recording } = await recorder.getState();
    if (recording) {
      await recorder.setRoute(await routes.getPlan({ ...source, sport: recording.sport, rival }));
    } else {
      if (sport) dispatch(updateRecordSettings({ sport }));
      dispatch(setIndoor(false));
      dispatch(chooseRoute(source));
    }
    navigation.navigate('Record');
  }

  async function saveActivityAsRoute(activityId) {
    navigation.navigate('RouteDetail', { routeId: await routes.createFromActivity(activityId) });
  }

  return {
    followRoute: (source, sport) => followRoute(source, sport).catch(showErrorToast),
    stopFollowing: () => recorder.setRoute(null).catch(showErrorToast),
    returnToStart: () => recorder.returnToStart().catch(showErrorToast),
    saveActivityAsRoute: activityId => saveActivityAsRoute(activityId).catch(showErrorToast),
  };
}
