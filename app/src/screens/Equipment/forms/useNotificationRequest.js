import { showErrorToast } from '../../../components/overlay/Toast.jsx';
import { useChangeEquipment } from '../../../data/equipment/equipmentApi.js';

/** Returns a function that asks for permission to warn through the system's notifications. */
export function useNotificationRequest() {
  const changeEquipment = useChangeEquipment();
  return () => void changeEquipment('requestNotificationPermission').catch(showErrorToast);
}
