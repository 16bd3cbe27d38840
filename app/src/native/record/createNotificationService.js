const AUTHORIZED_STATUS = 1;
const TIMESTAMP_TRIGGER_TYPE = 0;
// AlarmType.SET_AND_ALLOW_WHILE_IDLE fires in Doze, and needs no permission for exact alarms.
const INEXACT_IDLE_ALARM_TYPE = 1;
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

  /** Resolves false, without prompting, if notifications are not permitted. */
  async function sendNotification({ id, messageKey, values }, deliverNotification) {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus < AUTHORIZED_STATUS) return false;
    await notifee.createChannel({ id: CHANNEL_ID, name: translate('record:channels.notices') });
    await deliverNotification({
      id,
      title: formatText(`${messageKey}.title`, values),
      body: formatText(`${messageKey}.body`, values),
      android: { channelId: CHANNEL_ID, smallIcon: NOTIFICATION_ICON },
    });
    return true;
  }

  return {
    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus >= AUTHORIZED_STATUS;
    },

    showNotification: message =>
      sendNotification(message, notification => notifee.displayNotification(notification)),

    /** The system shows it at the future `timeMs`. It replaces a scheduled one with the same `id`. */
    scheduleNotification: message =>
      sendNotification(message, notification =>
        notifee.createTriggerNotification(notification, {
          type: TIMESTAMP_TRIGGER_TYPE,
          timestamp: message.timeMs,
          alarmManager: { type: INEXACT_IDLE_ALARM_TYPE },
        }),
      ),

    /** The ids of the scheduled notifications that have not been shown yet. */
    listScheduledIds: () => notifee.getTriggerNotificationIds(),

    cancelScheduledNotifications: ids => notifee.cancelTriggerNotifications(ids),
  };
}
