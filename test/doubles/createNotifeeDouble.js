const UNDETERMINED = -1;
const ACTION_PRESS_EVENT = 2;
const TIMESTAMP_TRIGGER_TYPE = 0;
const DELIVERED_EVENT = 3;

/** react-native-notify-kit, with the checks that make the real one throw. */
export function createNotifeeDouble() {
  const channelIds = new Set();
  const notifications = new Map();
  const triggersById = new Map();
  let authorizationStatus = UNDETERMINED;
  let permissionAnswer = true;
  let isTaskRunning = false;
  let isOptimized = true;
  let postCount = 0;
  let runTask;
  let handleBackgroundEvent;

  const findServiceNotification = () =>
    [...notifications.values()].find(({ android }) => android?.asForegroundService);

  const notifee = {
    registerForegroundService: runner => void (runTask = runner),
    onBackgroundEvent: handler => void (handleBackgroundEvent = handler),
    onForegroundEvent: () => () => {},
    getNotificationSettings: async () => ({ authorizationStatus }),
    async requestPermission() {
      authorizationStatus = Number(permissionAnswer);
      return { authorizationStatus };
    },
    isBatteryOptimizationEnabled: async () => isOptimized,
    // The user exempts the app there.
    openBatteryOptimizationSettings: async () => void (isOptimized = false),
    createChannel: async ({ id }) => void channelIds.add(id),
    async displayNotification(notification) {
      const { channelId, asForegroundService, foregroundServiceTypes } = notification.android ?? {};
      if (channelId && !channelIds.has(channelId))
        throw new Error(`channelId ${channelId} does not exist`);
      if (foregroundServiceTypes?.length === 0) throw new Error('foregroundServiceTypes is empty');
      notifications.set(notification.id, notification);
      postCount += 1;
      // In the background, each post starts a headless task for this event.
      handleBackgroundEvent?.({ type: DELIVERED_EVENT, detail: { notification } });
      if (!asForegroundService || isTaskRunning) return;
      isTaskRunning = true;
      runTask(notification).then(() => (isTaskRunning = false));
    },
    // The library validates before it returns a promise.
    createTriggerNotification(notification, trigger) {
      if (trigger.type !== TIMESTAMP_TRIGGER_TYPE) throw new Error('Unknown trigger type');
      if (!(trigger.timestamp > Date.now()))
        throw new Error("'trigger.timestamp' date must be in the future.");
      triggersById.set(notification.id, { notification, trigger });
      return Promise.resolve(notification.id);
    },
    getTriggerNotificationIds: async () => [...triggersById.keys()],
    cancelTriggerNotifications: async ids => ids.forEach(id => triggersById.delete(id)),
    stopForegroundService: async () => void notifications.delete(findServiceNotification().id),
  };

  return {
    notifee,
    isTaskRunning: () => isTaskRunning,
    getNotifications: () => [...notifications.values()],
    listTriggers: () => [...triggersById.values()],
    async showScheduledUntil(timeMs) {
      for (const [id, { notification, trigger }] of triggersById) {
        if (trigger.timestamp > timeMs) continue;
        triggersById.delete(id);
        await notifee.displayNotification(notification);
      }
    },
    setPermissionAnswer: answer => void (permissionAnswer = answer),
    getPostCount: () => postCount,
    pressAction(index) {
      const notification = findServiceNotification();
      const { pressAction } = notification.android.actions[index];
      return handleBackgroundEvent({
        type: ACTION_PRESS_EVENT,
        detail: { notification, pressAction },
      });
    },
  };
}
