/** Returns "`label` · 8.24 km · 39:09", leaving out a distance of 0. */
export function formatWorkout(
  label,
  { sport, distanceM, durationS },
  { formatQuantity, formatDuration },
) {
  const distance = distanceM > 0 && formatQuantity('distance', distanceM, { sport });
  return [label, distance, formatDuration(durationS)].filter(Boolean).join(' · ');
}
