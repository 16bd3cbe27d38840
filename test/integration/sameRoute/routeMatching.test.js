import { readFileSync } from 'node:fs';
import { buildPath } from '@lapwing/shared/paths/buildPath.js';
import { createSameRouteMatcher } from '@lapwing/shared/paths/sameRoute.js';
import { normalizeSeries } from '@lapwing/shared/track/normalizeSeries.js';
import { expect, test } from 'vitest';
import { getCorpusPath, HAS_CORPUS, MISSING_CORPUS_MESSAGE } from '../../support/corpus.js';
import { readActivityFile } from '../../support/import/readActivityFile.js';
import { simulateRouteFamily } from '../../support/sameRoute/simulateRoutes.js';

// The matcher's constants were chosen on seeds below 1,400.
const FIRST_SEED = 10_000;
const RUN_COUNT = Number(process.env.SAME_ROUTE_RUN_COUNT ?? 60);

function isSameRoute(series, otherSeries) {
  const { isCandidate, isMatch } = createSameRouteMatcher(buildPath(series).path);
  const other = buildPath(otherSeries);
  return isCandidate(other) && isMatch(other.path);
}

test('precision and recall reach 98% on noisy routes with near misses', async ({ annotate }) => {
  const results = Array.from({ length: RUN_COUNT }, (_, index) => {
    const { reference, variants } = simulateRouteFamily(FIRST_SEED + index);
    return variants.map(({ isSame, series }) => ({
      isSame,
      isMatched: isSameRoute(reference, series),
    }));
  }).flat();
  const countResults = isCounted => results.filter(isCounted).length;
  const correctCount = countResults(({ isSame, isMatched }) => isSame && isMatched);
  const precision = correctCount / countResults(({ isMatched }) => isMatched);
  const recall = correctCount / countResults(({ isSame }) => isSame);
  await annotate(JSON.stringify({ pairCount: results.length, precision, recall }));
  expect(precision).toBeGreaterThanOrEqual(0.98);
  expect(recall).toBeGreaterThanOrEqual(0.98);
}, 600_000);

test.for([
  ['fit/garmin-edge520-ride-circuit-1.fit', 'fit/garmin-edge520-ride-circuit-2.fit', true],
  ['fit/garmin-edge520-ride-circuit-1.fit', 'fit/garmin-edge520-ride-circuit-3.fit', false],
  ['fit/garmin-edge520-ride-circuit-2.fit', 'fit/garmin-edge520-ride-circuit-3.fit', false],
  ['gpx/gaiagps-summit-trail-1.gpx', 'gpx/gaiagps-summit-trail-2.gpx', true],
])('%s and %s are the same route: %s', ([file, otherFile, expected], { skip }) => {
  skip(!HAS_CORPUS, MISSING_CORPUS_MESSAGE);
  const [series, otherSeries] = [file, otherFile].map(name =>
    normalizeSeries(readActivityFile(readFileSync(getCorpusPath(name))).drafts[0].series),
  );
  expect(isSameRoute(series, otherSeries)).toBe(expected);
  expect(isSameRoute(otherSeries, series)).toBe(expected);
});
