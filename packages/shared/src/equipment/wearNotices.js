import { getDayStartMs, getLocalDate } from '../calc/localTime.js';
import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_HOUR } from '../constants/time.js';
import { isSpare } from './equipmentTypes.js';
import { listActiveBikes, listAllTasks } from './maintenance.js';

const MAX_LISTED_NAME_COUNT = 4;

// The notices about wear, and the plan of those that the system shows while the app is closed. `items`
// are results of summarizeItem.

const NOTICE_TIME_OF_DAY_MS = 9 * MILLISECONDS_PER_HOUR;
const LEAD_TIME_MS = 14 * MILLISECONDS_PER_DAY;
const REARM_TIME_MS = 2 * LEAD_TIME_MS;
// iOS keeps 64 pending notifications of an app.
const MAX_NOTICE_COUNT = 60;

/** A part's name, with what holds it unless that is the only bike. */
export function getNoticeName({ name, holderIds }, items) {
  const holderNames = holderIds
    .map(holderId => items.find(({ id }) => id === holderId))
    .filter(({ type }) => type !== 'bike' || listActiveBikes(items).length > 1)
    .slice(0, 2)
    .map(holder => holder.name);
  return holderNames.length > 0 ? `${name} (${holderNames.join(', ')})` : name;
}

/** One message for `notices`: the i18next key of its `title` and `body`, and their values. */
export function describeWearNotices(notices) {
  if (notices.length === 1) {
    return { messageKey: `equipment:notices.${notices[0].kind}`, values: notices[0] };
  }
  const names = notices.map(notice => notice.reminderName ?? notice.name);
  const suffix = names.length > MAX_LISTED_NAME_COUNT ? '…' : '';
  return {
    messageKey: 'equipment:notices.summary',
    values: {
      count: names.length,
      names: names.slice(0, MAX_LISTED_NAME_COUNT).join(', ') + suffix,
    },
  };
}

/** The first 09:00 after `timeMs`. */
function getNextMorningMs(timeMs, clock) {
  const getMorningMs = dayTimeMs =>
    getDayStartMs(getLocalDate(clock, dayTimeMs), clock.getUtcOffsetS) + NOTICE_TIME_OF_DAY_MS;
  const morningMs = getMorningMs(timeMs);
  return morningMs > timeMs ? morningMs : getMorningMs(morningMs + MILLISECONDS_PER_DAY);
}

/** Whether a replacement that was announced has moved so far away that it is to be announced again. */
export const isForecastRearmed = (item, nowMs) => item.limitAtMs > nowMs + REARM_TIME_MS;

/**
 * `[{taskId, timeMs, messageKey, values}]`, the earliest first: each reminder by months when it falls
 * due, and each predicted replacement two weeks ahead, unless it is among `announcedIds`.
 */
export function planScheduledNotices(items, announcedIds, clock) {
  const isOnShelf = item => isSpare(items.find(({ id }) => id === item.holderIds.at(-1)) ?? item);

  function planNotice({ id: taskId, item, reminder, status, dueAtMs }) {
    if (status === 'replace') return [];
    const name = getNoticeName(item, items);
    if (reminder?.calendarDueAtMs) {
      return {
        taskId,
        timeMs: getNextMorningMs(reminder.calendarDueAtMs, clock),
        messageKey: 'equipment:notices.service',
        values: { name, reminderName: reminder.name },
      };
    }
    if (reminder || dueAtMs === null || announcedIds.includes(taskId) || isOnShelf(item)) return [];
    const leadStartMs = dueAtMs - LEAD_TIME_MS - MILLISECONDS_PER_DAY;
    const timeMs = getNextMorningMs(Math.max(clock.getTimeMs(), leadStartMs), clock);
    const count = Math.max(1, Math.floor((dueAtMs - timeMs) / MILLISECONDS_PER_DAY));
    return { taskId, timeMs, messageKey: 'equipment:notices.forecast', values: { name, count } };
  }

  return listAllTasks(items)
    .flatMap(planNotice)
    .sort((a, b) => a.timeMs - b.timeMs)
    .slice(0, MAX_NOTICE_COUNT);
}
