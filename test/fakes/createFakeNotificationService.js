import { createObservableValue } from '@lapwing/shared/createObservableValue.js';

const omitIds = (list, ids) => list.getValue().filter(({ id }) => !ids.includes(id));

/**
 * A `notificationService` that keeps what it was asked to show or schedule. As on a phone, it does
 * neither until `requestPermission` has been answered with yes, unless `isPermitted` starts as true.
 */
export function createFakeNotificationService({ isPermitted = false } = {}) {
  const notifications = createObservableValue([]);
  const scheduledNotifications = createObservableValue([]);
  let permissionAnswer = true;

  function addNotification(list, notification) {
    if (isPermitted) list.setValue([...omitIds(list, [notification.id]), notification]);
    return isPermitted;
  }
  const cancelScheduled = ids =>
    scheduledNotifications.setValue(omitIds(scheduledNotifications, ids));

  return {
    async requestPermission() {
      isPermitted = permissionAnswer;
      return isPermitted;
    },
    showNotification: async notification => addNotification(notifications, notification),
    scheduleNotification: async notification =>
      addNotification(scheduledNotifications, notification),
    listScheduledIds: async () => scheduledNotifications.getValue().map(({ id }) => id),
    cancelScheduledNotifications: async ids => cancelScheduled(ids),

    setPermissionAnswer(answer) {
      permissionAnswer = answer;
      isPermitted &&= answer;
    },
    /** Shows what is scheduled up to `timeMs`, as the system would. */
    showScheduledUntil(timeMs) {
      const due = scheduledNotifications.getValue().filter(scheduled => scheduled.timeMs <= timeMs);
      if (due.length > 0) cancelScheduled(due.map(({ id }) => id));
      for (const notification of due) addNotification(notifications, notification);
    },
    scheduledNotifications,
    getNotifications: notifications.getValue,
    subscribe: notifications.subscribe,
  };
}
