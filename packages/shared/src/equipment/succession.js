// Replace retires an item and creates one that names it as `predecessorId`.
import { compareTexts } from '../collections.js';

export const isRetiredAt = ({ retiredAtMs }, timeMs) =>
  retiredAtMs !== null && timeMs >= retiredAtMs;

export const compareRecency = (a, b) =>
  compareTexts(a.startDate, b.startDate) || compareTexts(a.id, b.id);

/** Two devices can each have replaced `item`. The later successor then counts. */
export const findSuccessor = (items, item) =>
  items
    .filter(other => other.predecessorId === item.id)
    .sort(compareRecency)
    .at(-1);

/** `item`, or the first of its successors that is not retired at `timeMs`, if there is one. */
export function findItemInService(items, item, timeMs) {
  const lineage = new Set([item]);
  for (const member of lineage) {
    if (!member || !isRetiredAt(member, timeMs)) return member;
    lineage.add(findSuccessor(items, member));
  }
  return undefined;
}
