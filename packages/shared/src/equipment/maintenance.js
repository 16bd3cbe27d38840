// Everything here takes the results of summarizeItem.
import { compareTexts } from '../collections.js';
import { compareUrgency } from './wear.js';

/** Everything on `holder`, parts on parts included. */
export const listParts = (items, holder) =>
  items.filter(item => item.holderIds.includes(holder.id));

export const listActiveBikes = items =>
  items
    .filter(item => item.type === 'bike' && !item.retired)
    .sort((a, b) => compareTexts(`${a.startDate} ${a.name}`, `${b.startDate} ${b.name}`));

/**
 * The replacements and services that lie ahead for `item` and its parts, the most urgent first:
 * `{id, item, reminder, status, wear, dueAtMs}`, where `reminder` is null for a replacement.
 */
export function listMaintenanceTasks(items, item) {
  const toTask = (owner, reminder) => {
    const { id, status, wear, limitAtMs, dueAtMs } = reminder ?? owner;
    return { id, item: owner, reminder, status, wear, limitAtMs, dueAtMs };
  };
  return (item.retired ? [] : [item, ...listParts(items, item)])
    .flatMap(owner => [null, ...owner.reminders].map(reminder => toTask(owner, reminder)))
    .filter(task => task.wear)
    .sort(compareUrgency);
}

/** A replacement needs attention from 90%, a service only once it is due. */
const isAlert = ({ reminder, status }) => (reminder ? status === 'replace' : status !== 'fine');

const listUnmountedItems = items => items.filter(item => item.parentId === null);

/** The tasks of everything in use. The parts on a retired bike have none. */
export const listAllTasks = items =>
  listUnmountedItems(items)
    .flatMap(item => listMaintenanceTasks(items, item))
    .sort(compareUrgency);

export const listAlerts = items => listAllTasks(items).filter(isAlert);

/** The first of `tasks` that needs attention, or else the most worn item's replacement. */
const findLeadingTask = tasks =>
  tasks.find(isAlert) ?? tasks.find(task => !task.reminder) ?? tasks[0] ?? null;

function compareDueTimes(a, b) {
  if (a.status === 'replace' || b.status === 'replace') return compareUrgency(a, b);
  if (a.dueAtMs && b.dueAtMs) return a.dueAtMs - b.dueAtMs;
  const getRemaining = ({ wear }) => wear.limit - wear.used;
  return a.wear.measure === b.wear.measure
    ? getRemaining(a) - getRemaining(b)
    : compareUrgency(a, b);
}

/** The one of `tasks` that is due first. One without a forecast is compared by what it has left. */
export const findNextTask = tasks =>
  tasks.reduce((next, task) => (!next || compareDueTimes(task, next) < 0 ? task : next), null);

/** The list's sections of `{item, partCount, task}`. A mounted part appears through its bike. */
export function groupItems(items) {
  const entries = listUnmountedItems(items)
    .map(item => ({
      item,
      partCount: listParts(items, item).length,
      task: findLeadingTask(listMaintenanceTasks(items, item)),
    }))
    .sort((a, b) => compareUrgency(a.task ?? a.item, b.task ?? b.item));
  const needsAttention = ({ task }) => task !== null && isAlert(task);
  return {
    attention: entries.filter(needsAttention),
    fine: entries.filter(entry => entry.task !== null && !needsAttention(entry)),
    unlimited: entries.filter(({ item, task }) => task === null && !item.retired),
    retired: entries
      .filter(({ item }) => item.retired)
      .sort((a, b) => b.item.retiredAtMs - a.item.retiredAtMs),
  };
}
