import { computeDistanceM } from '@lapwing/shared/calc/geo.js';
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { expect, it } from 'vitest';
import {
  getCorpusPath,
  HAS_CORPUS,
  listSharedRoutePairs,
  MISSING_CORPUS_MESSAGE,
} from '../../support/corpus.js';
import { createImportHarness } from '../../support/import/createImportHarness.js';

const RANGE = { startS: 300, endS: 400 };
const MIN_TIME_S = 50;
const MAX_TIME_S = 200;
const TOLERANCE_S = 5;

function readFix({ lat, lon }, index) {
  const heading = [lat[index + 1] - lat[index - 1], lon[index + 1] - lon[index - 1]];
  return { position: [lat[index], lon[index]], heading };
}

/** The times at which `series` comes nearest to a fix while heading the same way. */
function listApproachTimes(series, { position, heading }) {
  const { t, lat, lon } = series;
  const distancesM = t.map((_, index) => computeDistanceM(lat[index], lon[index], ...position));
  return t.filter((_, index) => {
    const [latDelta, lonDelta] = readFix(series, index).heading;
    const nearestM = Math.min(25, ...distancesM.slice(Math.max(0, index - 5), index + 6));
    return distancesM[index] === nearestM && latDelta * heading[0] + lonDelta * heading[1] > 0;
  });
}

// These files never leave their route, so each start that an end follows in time is an effort.
function listExpectedTimes(series, sourceSeries) {
  const [startTimes, endTimes] = Object.values(RANGE).map(timeS =>
    listApproachTimes(
      series,
      readFix(
        sourceSeries,
        sourceSeries.t.findIndex(t => t >= timeS - 1),
      ),
    ),
  );
  return startTimes
    .map(startS => endTimes.find(endS => endS > startS + MIN_TIME_S) - startS)
    .filter(timeS => timeS < MAX_TIME_S);
}

it('finds every lap in both files of each shared route', async ({ skip }) => {
  skip(!HAS_CORPUS, MISSING_CORPUS_MESSAGE);
  for (const files of listSharedRoutePairs()) {
    const { services, importContents } = await createImportHarness();
    const { activities } = await importContents(
      Object.fromEntries(files.map(file => [basename(file), readFileSync(getCorpusPath(file))])),
    );
    const input = { activityId: activities[0].id, name: 'Shared', ...RANGE };
    const sourceSeries = await services.activities.getOverviewSeries(input.activityId);
    await services.segments.createSegment(input);
    await services.tasks.waitForJobs();

    for (const { id } of activities) {
      const expectedTimesS = listExpectedTimes(
        await services.activities.getOverviewSeries(id),
        sourceSeries,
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
