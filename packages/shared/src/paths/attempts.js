import { meanBy, sumBy } from 'es-toolkit/math';

const MIN_TREND_POINT_COUNT = 4;

/**
 * Adds its `rank` by timer time to each attempt, or null unless it `isRanked`. Of equal times the
 * earlier attempt ranks first.
 */
export function rankAttempts(attempts) {
  const ranking = attempts
    .filter(({ isRanked }) => isRanked)
    .sort((a, b) => a.durationS - b.durationS || a.startTimeMs - b.startTimeMs);
  const ranks = new Map(ranking.map((attempt, index) => [attempt, index + 1]));
  return attempts.map(attempt => ({ ...attempt, rank: ranks.get(attempt) ?? null }));
}

/** The least-squares line through `[{x, y}]` at its first and last `x`; null for too few points. */
export function fitTrend(points) {
  const [meanX, meanY] = [meanBy(points, ({ x }) => x), meanBy(points, ({ y }) => y)];
  const slope =
    sumBy(points, ({ x, y }) => (x - meanX) * (y - meanY)) /
    sumBy(points, ({ x }) => (x - meanX) ** 2);
  if (points.length < MIN_TREND_POINT_COUNT || !Number.isFinite(slope)) return null;
  return [points[0], points.at(-1)].map(({ x }) => ({ x, y: meanY + slope * (x - meanX) }));
}
