const AUTHORIZED_STATUS = 1;
const CHANNEL_ID = 'notices';
export const NOTIFICATION_ICON = 'ic_notification';

const escapeHtml = text => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

/**
 * The `notificationService` adapter over react-native-notify-kit. The core has no user-facing text,
 * so `translate(key, values)` supplies `<messageKey>.title` and `<messageKey>.body`.
 */
export function createNotificationService({ notifee, Platform, translate }) {
  // On Android the library parses title and body as HTML, and they can hold the user's text.
  const formatText = (key, values) =>
    Platform.OS === 'android' ? escapeHtml(translate(key, values)) : translate(key, values);

  return {
    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus >= AUTHORIZED_STATUS;
    },

    /** Resolves false, without prompting, if notifications are not permitted. */
    async showNotification({ id, messageKey, values }) {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      if (authorizationStatus < AUTHORIZED_STATUS) return false;
      await notifee.createChannel({ id: CHANNEL_ID, name: translate('record:channels.notices') });
      await notifee.displayNotification({
        id,
        title: formatText(`${messageKey}.title`, values),
        body: formatText(`${messageKey}.body`, values),
        android: { channelId: CHANNEL_ID, smallIcon: NOTIFICATION_ICON },
      });
      return true;
    },
  };
}
