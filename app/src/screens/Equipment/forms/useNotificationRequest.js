import { showErrorToast } from '../../../components/overlay/Toast.jsx';
import { useServiceCall } from '../../../data/api.js';

/** Returns a function that asks for permission to warn through the system's notifications. */
export function useNotificationRequest() {
  const callService = useServiceCall();
  return () => void callService('equipment.requestNotificationPermission').catch(showErrorToast);
}
