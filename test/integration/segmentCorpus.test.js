import { computeDistanceM } from '@lapwing/shared/calc/geo.js';
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { expect, it } from 'vitest';
import {
  getCorpusPath,
  HAS_CORPUS,
  listSharedRoutePairs,
  MISSING_CORPUS_MESSAGE,
} from '../support/corpus.js';
import { createImportHarness } from '../support/createImportHarness.js';

const RANGE = { startS: 300, endS: 400 };
const TOLERANCE_S = 5;

/** The time of the nearest point in each run of points within 25 m of `position`. */
function listApproachTimes({ t, lat, lon }, position) {
  const distancesM = t.map((_, index) => computeDistanceM(lat[index], lon[index], ...position));
  const nearestIndexes = [];
  distancesM.forEach((distanceM, index) => {
    if (distanceM > 25) return;
    if (!(distancesM[index - 1] <= 25)) nearestIndexes.push(index);
    else if (distanceM < distancesM[nearestIndexes.at(-1)]) nearestIndexes.splice(-1, 1, index);
  });
  return nearestIndexes.map(index => t[index]);
}

// These files never leave their route, so each start that an end follows is an effort.
function listExpectedTimes(series, points) {
  const endTimes = listApproachTimes(series, points.at(-1));
  return listApproachTimes(series, points[0])
    .map(startS => endTimes.find(endS => endS > startS) - startS)
    .filter(Number.isFinite);
}

it('finds every lap in both files of each shared route', async ({ skip }) => {
  skip(!HAS_CORPUS, MISSING_CORPUS_MESSAGE);
  for (const files of listSharedRoutePairs()) {
    const { services, importContents } = await createImportHarness();
    const { activities } = await importContents(
      Object.fromEntries(files.map(file => [basename(file), readFileSync(getCorpusPath(file))])),
    );
    const input = { activityId: activities[0].id, name: 'Shared', ...RANGE };
    const { points } = await services.segments.createSegment(input);
    await services.tasks.waitForJobs();

    for (const { id } of activities) {
      const expectedTimesS = listExpectedTimes(
        await services.activities.getOverviewSeries(id),
        points,
      );
      const efforts = await services.segments.listActivityEfforts(id);
      expect(expectedTimesS.length).toBeGreaterThan(1);
      expect(efforts).toHaveLength(expectedTimesS.length);
      efforts.forEach(({ elapsedS }, index) =>
        expect(Math.abs(elapsedS - expectedTimesS[index])).toBeLessThanOrEqual(TOLERANCE_S),
      );
    }
  }
});
