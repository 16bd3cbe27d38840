import { listAlerts } from '@lapwing/shared/equipment/maintenance.js';
import { getStatusRank } from '@lapwing/shared/equipment/wear.js';
import { describeWearNotices, getNoticeName } from '@lapwing/shared/equipment/wearNotices.js';
import { Mutex } from 'async-mutex';
import { readLocalValue, writeLocalValue } from '../../repositories/localState.js';
import { coalesceCalls } from '../../runtime/coalesceCalls.js';
import { createNoticeScheduler } from './createNoticeScheduler.js';

// The status that the user was last told of, by item or reminder id. Each device has its own.
const NOTIFIED_STATUSES_KEY = 'equipmentNotifiedStatuses';

const toStatusesById = alerts => Object.fromEntries(alerts.map(({ id, status }) => [id, status]));

const toNotice = ({ item, reminder, status, wear }, items) => ({
  kind: reminder ? 'service' : status,
  equipmentId: item.id,
  name: getNoticeName(item, items),
  reminderName: reminder?.name ?? null,
  percent: wear.percent,
});

/**
 * Tells the user once of each crossed threshold. A crossing stays outstanding until a screen has
 * taken it or the system has shown it. Nothing here uses a timer, which stops in the background;
 * what falls due while the app is closed is scheduled with the system.
 */
export function createWearMonitor(
  { adapters, database, clock, events, lifecycle, reportError, taskRunner, entitlementStore },
  reader,
) {
  const { notificationService } = adapters;
  const mutex = new Mutex();
  const updateSchedule = createNoticeScheduler({ notificationService, database, clock });
  let isCheckDeferred = false;

  /** `deliverNotices(notices)` resolves whether the user has been told. */
  async function processCrossings(deliverNotices) {
    // A bulk import is a task, so its crossings are delivered together when it ends.
    isCheckDeferred = taskRunner.hasRunningTasks();
    if (lifecycle.isStopped() || isCheckDeferred) return [];
    const hasSubscribed = (await entitlementStore.getEntitlement()).status !== 'none';
    const items = hasSubscribed ? await reader.listActiveSummaries() : [];
    const shownIds = (await updateSchedule(items).catch(reportError)) ?? [];
    if (!hasSubscribed) return [];
    const alerts = listAlerts(items);
    const notified = (await readLocalValue(database, NOTIFIED_STATUSES_KEY)) ?? {};
    const isCrossing = ({ id, status, reminder }) =>
      getStatusRank(status) > getStatusRank(notified[id]) && !(reminder && shownIds.includes(id));
    const notices = alerts.filter(isCrossing).map(alert => toNotice(alert, items));
    const isDelivered = notices.length > 0 && (await deliverNotices(notices));

    // Storing a status that has fallen re-arms its threshold.
    const keepNotifiedStatus = alert =>
      isCrossing(alert) ? { ...alert, status: notified[alert.id] } : alert;
    const nextNotified = toStatusesById(isDelivered ? alerts : alerts.map(keepNotifiedStatus));
    if (JSON.stringify(nextNotified) !== JSON.stringify(notified)) {
      await writeLocalValue(database, NOTIFIED_STATUSES_KEY, nextNotified);
    }
    return notices;
  }

  function announceNotices(notices) {
    if (adapters.appStateMonitor.isForeground()) {
      events.emit({ type: 'wearNoticesAvailable' });
      return false;
    }
    const id = `equipment-${notices[0].equipmentId}`;
    return notificationService.showNotification({ id, ...describeWearNotices(notices) });
  }

  const checkWear = coalesceCalls(mutex, () => processCrossings(announceNotices));
  const startCheck = () => void checkWear().catch(reportError);
  events.subscribeToTopics(['usage', 'equipment', 'entitlement', 'date'], startCheck);
  events.subscribe(
    ({ type, isFinished }) =>
      type === 'taskProgress' && isFinished && isCheckDeferred && startCheck(),
  );
  lifecycle.onStop(
    adapters.appStateMonitor.subscribe(isForeground => isForeground && startCheck()),
  );
  lifecycle.onStop(() => mutex.waitForUnlock());

  return {
    /** Resolves once the thresholds have been checked against every change made so far. */
    checkWear,

    /** The outstanding `[{kind, equipmentId, name, reminderName, percent}]`, each returned once. */
    takeWearNotices: () => mutex.runExclusive(() => processCrossings(() => true)),

    async requestNotificationPermission() {
      const isPermitted = await notificationService.requestPermission();
      if (isPermitted) await checkWear();
      return isPermitted;
    },
  };
}
