const AUTHORIZED_STATUS = 1;
const CHANNEL_ID = 'notices';
export const NOTIFICATION_ICON = 'ic_notification';

/**
 * The `notificationService` adapter over react-native-notify-kit. The core has no user-facing text,
 * so `translate(key, values)` supplies `<messageKey>.title` and `<messageKey>.body`.
 */
export function createNotificationService(notifee, translate) {
  return {
    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus >= AUTHORIZED_STATUS;
    },

    /** Resolves false, without prompting, if notifications are not permitted. */
    async showNotification({ id, messageKey, values }) {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      if (authorizationStatus < AUTHORIZED_STATUS) return false;
      await notifee.createChannel({ id: CHANNEL_ID, name: translate('record.channels.notices') });
      await notifee.displayNotification({
        id,
        title: translate(`${messageKey}.title`, values),
        body: translate(`${messageKey}.body`, values),
        android: { channelId: CHANNEL_ID, smallIcon: NOTIFICATION_ICON },
      });
      return true;
    },
  };
}
