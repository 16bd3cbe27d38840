/** Adds up activities, or groups of them that have their own `count`. */
export function sumTotals(items) {
  const totals = { count: 0, distanceM: 0, durationS: 0, ascentM: 0 };
  for (const { count = 1, distanceM, durationS, ascentM } of items) {
    totals.count += count;
    totals.distanceM += distanceM;
    totals.durationS += durationS;
    totals.ascentM += ascentM ?? 0;
  }
  return totals;
}
