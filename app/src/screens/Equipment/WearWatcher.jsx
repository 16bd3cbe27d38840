import { describeWearNotices } from '@lapwing/shared/equipment/wearNotices.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '../../components/overlay/Toast.jsx';
import { useServiceEvent, useServices } from '../../data/dependencies.js';

/** Shows each crossed threshold as a toast, on whichever screen is open. */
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

  const takeNotices = () =>
    void services.equipment.takeWearNotices().then(showNotices, showErrorToast);
  const takeInitialNotices = useEffectEvent(takeNotices);
  useEffect(() => takeInitialNotices(), []);
  useServiceEvent('wearNoticesAvailable', takeNotices);
  return null;
}
