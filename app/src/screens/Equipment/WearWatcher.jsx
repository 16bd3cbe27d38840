import { describeWearNotices } from '@lapwing/shared/equipment/wearNotices.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { hasPendingToast, showErrorToast, showToast } from '../../components/overlay/Toast.jsx';
import { useServices } from '../../data/dependencies.js';

// Changes that follow each other within this delay share one toast.
const NOTICE_DELAY_MS = 800;

/**
 * Shows the crossed thresholds as one toast, on whichever screen is open. They are taken only when
 * it can appear, so that an Undo on the previous toast leaves no false warning.
 */
export function WearWatcher() {
  const { t } = useTranslation('equipment');
  const navigation = useNavigation();
  const services = useServices();

  function showNotices(notices) {
    if (notices.length === 0) return;
    const { messageKey, values } = describeWearNotices(notices);
    showToast({
      title: t(`${messageKey}.title`, values),
      message: t(`${messageKey}.body`, values),
      tone: notices.some(({ kind }) => kind === 'replace') ? 'danger' : 'warning',
      actionLabel: t('notices.view'),
      onActionPress: () =>
        notices.length === 1
          ? navigation.navigate('EquipmentDetail', { equipmentId: notices[0].equipmentId })
          : navigation.navigate('Equipment'),
      isQueued: true,
    });
  }

  const takeNotices = useEffectEvent(
    () => void services.equipment.takeWearNotices().then(showNotices, showErrorToast),
  );
  useEffect(() => {
    // es-toolkit's debounce drops a call that its own callback makes.
    let timeoutId;
    function scheduleNotices() {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(
        () => (hasPendingToast() ? scheduleNotices() : takeNotices()),
        NOTICE_DELAY_MS,
      );
    }
    const unsubscribe = services.subscribe(
      ({ type }) => type === 'wearNoticesAvailable' && scheduleNotices(),
    );
    takeNotices();
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
    };
  }, [services]);
  return null;
}
