import { listIds } from '@lapwing/shared/collections.js';
import { isForecastRearmed, planScheduledNotices } from '@lapwing/shared/equipment/wearNotices.js';
import { difference, union } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { readLocalValue, writeLocalValue } from '../../repositories/localState.js';

// The `notices` that the system holds, and the items whose predicted replacement it has announced.
const SCHEDULE_KEY = 'equipmentSchedule';
const EMPTY_SCHEDULE = { notices: [], announcedIds: [] };
const ID_PREFIX = 'equipment-scheduled-';

/** Keeps the system's scheduled notifications equal to planScheduledNotices. */
export function createNoticeScheduler({ notificationService, database, clock }) {
  // A forced stop on Android removes the alarms but not the list of them.
  let isFirstUpdate = true;

  /** Takes the active items' summaries, and resolves the task ids of the notices shown since the last call. */
  return async function updateSchedule(items) {
    const [storedSchedule, scheduledIds] = await Promise.all([
      readLocalValue(database, SCHEDULE_KEY),
      notificationService.listScheduledIds(),
    ]);
    const schedule = storedSchedule ?? EMPTY_SCHEDULE;
    const pendingIds = scheduledIds.filter(id => id.startsWith(ID_PREFIX));
    const nowMs = clock.getTimeMs();
    const shownIds = schedule.notices
      .filter(({ id, timeMs }) => timeMs <= nowMs && !pendingIds.includes(id))
      .map(({ taskId }) => taskId);
    const announcedIds = union(schedule.announcedIds, shownIds).filter(id =>
      items.some(item => item.id === id && !isForecastRearmed(item, nowMs)),
    );

    const plannedNotices = planScheduledNotices(items, announcedIds, clock).map(notice => ({
      ...notice,
      id: ID_PREFIX + notice.taskId,
    }));
    const obsoleteIds = difference(pendingIds, listIds(plannedNotices));
    if (obsoleteIds.length > 0) await notificationService.cancelScheduledNotifications(obsoleteIds);
    const notices = [];
    for (const notice of plannedNotices) {
      const isCurrent =
        !isFirstUpdate &&
        pendingIds.includes(notice.id) &&
        schedule.notices.some(other => isEqual(other, notice));
      if (!isCurrent && !(await notificationService.scheduleNotification(notice))) break;
      notices.push(notice);
    }
    if (!isEqual({ notices, announcedIds }, schedule))
      await writeLocalValue(database, SCHEDULE_KEY, { notices, announcedIds });
    isFirstUpdate = false;
    return shownIds;
  };
}
