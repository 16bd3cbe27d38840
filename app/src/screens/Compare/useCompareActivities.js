import { planTray } from '@lapwing/shared/analysis/comparison.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { showErrorToast, showToast } from '../../components/overlay/Toast.jsx';
import { selectTrayIds, setTrayIds } from '../../data/analysis/analysisSlice.js';
import { useServices } from '../../data/dependencies.js';

/**
 * Returns `compareActivities(activityIds)`, which puts them in the tray and opens Compare, or says why
 * they do not fit. It resolves whether they did.
 */
export function useCompareActivities() {
  const { t } = useTranslation('analysis');
  const navigation = useNavigation();
  const { compare } = useServices();
  const store = useStore();
  const openCompare = () => navigation.navigate('Compare', undefined, { pop: true });

  const showLimitToast = activityIds =>
    showToast(
      activityIds.length > 1
        ? { message: t('compare.selectionTooLarge') }
        : {
            message: t('compare.trayFull'),
            actionLabel: t('compare.open'),
            onActionPress: openCompare,
          },
    );

  return async function compareActivities(activityIds) {
    try {
      const liveIds = await compare.listLiveIds(selectTrayIds(store.getState()));
      const trayIds = planTray(liveIds, activityIds);
      if (trayIds) {
        store.dispatch(setTrayIds(trayIds));
        openCompare();
        return true;
      }
      showLimitToast(activityIds);
    } catch (error) {
      showErrorToast(error);
    }
    return false;
  };
}
