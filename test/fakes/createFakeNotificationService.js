import { createObservableValue } from '@lapwing/shared/createObservableValue.js';

/**
 * A `notificationService` that keeps what it was asked to show. As on a phone, it shows nothing
 * until `requestPermission` has been answered with yes, unless `isPermitted` starts as true.
 */
export function createFakeNotificationService({ isPermitted = false } = {}) {
  const notifications = createObservableValue([]);
  let permissionAnswer = true;
  return {
    async requestPermission() {
      isPermitted = permissionAnswer;
      return isPermitted;
    },
    async showNotification(notification) {
      if (!isPermitted) return false;
      const others = notifications.getValue().filter(({ id }) => id !== notification.id);
      notifications.setValue([...others, notification]);
      return true;
    },

    setPermissionAnswer(answer) {
      permissionAnswer = answer;
      isPermitted &&= answer;
    },
    getNotifications: notifications.getValue,
    subscribe: notifications.subscribe,
  };
}
