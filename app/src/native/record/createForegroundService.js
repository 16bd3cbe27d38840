import { escape as escapeHtml } from 'es-toolkit/string';
import { NOTIFICATION_ICON } from './createNotificationService.js';

const NOTIFICATION_ID = 'recording';
const ACTION_PRESS_EVENT = 2;
const LOW_IMPORTANCE = 2;
const PUBLIC_VISIBILITY = 1;
const LOCATION_TYPE = 8;
const CONNECTED_DEVICE_TYPE = 16;

/**
 * The `foregroundService` adapter over react-native-notify-kit. It keeps a recording alive on Android;
 * on iOS the background modes do that, and it shows nothing. It registers the library's handlers, so it
 * must be created at startup. `describeStatus(status)` returns the notification's text.
 */
export function createForegroundService({ LapwingPower, notifee, Platform, describeStatus }) {
  const listeners = new Set();
  let runningTask = null;

  async function handleEvent({ type, detail }) {
    if (type !== ACTION_PRESS_EVENT || detail.notification?.id !== NOTIFICATION_ID) return;
    await Promise.all([...listeners].map(listener => listener(detail.pressAction.id)));
  }

  notifee.registerForegroundService(async () => runningTask?.promise);
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    /** Starts or updates the service. A type whose permission is missing would crash the app. */
    async showStatus(status) {
      if (Platform.OS !== 'android') return;
      const { channelName, title, body, actions, isTimerRunning } = describeStatus(status);
      const isStarting = !runningTask;
      if (isStarting) {
        await notifee.createChannel({
          id: NOTIFICATION_ID,
          name: channelName,
          importance: LOW_IMPORTANCE,
        });
        runningTask = {};
        runningTask.promise = new Promise(resolve => (runningTask.resolve = resolve));
        // The service alone lets the processor sleep, which stops timers and delays fixes.
        LapwingPower.setWakeLockHeld(true);
      }
      await notifee.displayNotification({
        id: NOTIFICATION_ID,
        // The library parses it as HTML, and it can hold the user's name for a sport.
        title: escapeHtml(title),
        body,
        android: {
          channelId: NOTIFICATION_ID,
          smallIcon: NOTIFICATION_ICON,
          asForegroundService: true,
          foregroundServiceTypes: [
            ...(status.usesLocation ? [LOCATION_TYPE] : []),
            ...(status.usesSensors ? [CONNECTED_DEVICE_TYPE] : []),
          ],
          ongoing: true,
          onlyAlertOnce: true,
          visibility: PUBLIC_VISIBILITY,
          // The system counts the seconds, because each update starts a headless task.
          showChronometer: isTimerRunning,
          showTimestamp: isTimerRunning,
          timestamp: Date.now() - status.durationS * 1000,
          actions: actions.map(({ id, label }) => ({ title: label, pressAction: { id } })),
        },
      });
      // The service runs without this permission, but Android 13 and later then hide its notification.
      if (isStarting) await notifee.requestPermission();
    },

    async stop() {
      if (!runningTask) return;
      runningTask.resolve();
      runningTask = null;
      LapwingPower.setWakeLockHeld(false);
      await notifee.stopForegroundService();
    },

    /** `listener` gets 'pause', 'resume' or 'lap' when that button of the notification is pressed. */
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
