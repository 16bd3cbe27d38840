// Projects the results of summarizeItem to a later time, at their recent rates of use.
import { sumBy } from 'es-toolkit/math';
import { DAYS_PER_WEEK, MILLISECONDS_PER_DAY } from '../constants/time.js';
import { listAllTasks } from './maintenance.js';
import { MEASURE_FIELDS } from './wear.js';

const MILLISECONDS_PER_WEEK = DAYS_PER_WEEK * MILLISECONDS_PER_DAY;

const listGauges = item =>
  Object.entries(MEASURE_FIELDS)
    .map(([measure, { used, limit, weekly }]) => ({
      measure,
      used: item[used],
      limit: item[limit],
      ratePerMs: item[weekly] / MILLISECONDS_PER_WEEK,
    }))
    .filter(({ limit }) => limit !== null);

/** Each replacement is taken to last as long as the limit, so a distant time can need several. */
function projectReplacement(task, timeMs, nowMs) {
  const { item } = task;
  const gauges = listGauges(item)
    .map(gauge => ({ ...gauge, projected: gauge.used + gauge.ratePerMs * (timeMs - nowMs) }))
    .sort((a, b) => b.projected / b.limit - a.projected / a.limit);
  const lifetimeMs = Math.min(...gauges.map(({ limit, ratePerMs }) => limit / ratePerMs));
  const replacementCount = 1 + Math.floor((timeMs - (item.limitAtMs ?? nowMs)) / lifetimeMs);
  const cost = item.price === null ? null : item.price * replacementCount;
  return { ...task, gauge: gauges[0], replacementCount, cost };
}

/**
 * What lies ahead until `timeMs`, the earliest first. `replacements` and `services` are tasks from
 * listMaintenanceTasks, the former with `gauge: {measure, used, projected, limit}`, `replacementCount`
 * and `cost`. Of the other items with a limit, `fine` have a forecast and `unknown` have none.
 */
export function projectWear(items, timeMs, nowMs) {
  const getTimeMs = task => (task.status === 'replace' ? nowMs : (task.limitAtMs ?? Infinity));
  const tasks = listAllTasks(items);
  const dueTasks = tasks
    .filter(task => getTimeMs(task) <= timeMs)
    .sort((a, b) => getTimeMs(a) - getTimeMs(b));
  const replacements = dueTasks
    .filter(task => !task.reminder)
    .map(task => projectReplacement(task, timeMs, nowMs));
  const otherTasks = tasks.filter(task => !task.reminder && !dueTasks.includes(task));
  return {
    replacements,
    services: dueTasks.filter(task => task.reminder),
    fine: otherTasks.filter(task => task.limitAtMs !== null),
    unknown: otherTasks.filter(task => task.limitAtMs === null),
    cost: sumBy(replacements, ({ cost }) => cost ?? 0),
    unpricedCount: replacements.filter(({ cost }) => cost === null).length,
  };
}
