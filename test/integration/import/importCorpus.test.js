import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import {
  HAS_CORPUS,
  MISSING_CORPUS_MESSAGE,
  getCorpusPath,
  listCorpusEntries,
  listDuplicatePairs,
} from '../../support/corpus.js';
import { createImportHarness } from '../../support/import/createImportHarness.js';

const TOLERANCES = {
  startTime: () => 2000,
  elapsedS: value => Math.max(3, 0.005 * value),
  timerS: value => Math.max(3, 0.005 * value),
  distanceM: (value, { distanceSource }) =>
    distanceSource === 'gps' ? 0.02 * value : Math.max(1, 0.005 * value),
  ascentM: () => 1,
  maxHr: () => 1,
  avgHr: () => 2,
  avgPowerW: value => Math.max(1, 0.02 * value),
  pointCount: value => Math.max(2, 0.01 * value),
};

function listDeviations(activity, expectedActivity) {
  const { distanceSource, startTime, ...expectedFields } = expectedActivity;
  const expectedValues = { ...expectedFields, startTime: startTime && Date.parse(startTime) };
  const { startTimeMs, durationS, lat } = activity;
  const values = { ...activity, startTime: startTimeMs, timerS: durationS, hasGps: lat !== null };
  const isMatch = (field, expected) =>
    values[field] === expected ||
    Math.abs((values[field] ?? NaN) - expected) <=
      TOLERANCES[field]?.(expected, { distanceSource });
  return Object.entries(expectedValues)
    .filter(([field, expected]) => expected !== null && !isMatch(field, expected))
    .map(([field, expected]) => `${field} is ${values[field]}, expected ${expected}`);
}

async function importCorpusFiles(names) {
  const { importContents } = await createImportHarness();
  const entries = names.map(name => [name, readFileSync(getCorpusPath(name))]);
  return (await importContents(Object.fromEntries(entries))).files;
}

describe('the corpus of real files', () => {
  it('has entries', ({ skip }) => {
    skip(!HAS_CORPUS, MISSING_CORPUS_MESSAGE);
    expect(listCorpusEntries()).not.toHaveLength(0);
  });

  it.for(listCorpusEntries().map(entry => [entry.file, entry]))(
    'gives the expected result for %s',
    async ([file, { expectedOutcome, activities: expectedActivities }]) => {
      const [{ status, reason, activities, items }] = await importCorpusFiles([file]);
      if (items && expectedOutcome !== 'import') {
        expect([status, activities]).toEqual(['imported', []]);
        return;
      }
      if (expectedOutcome === 'reject' || (expectedOutcome === 'either' && status === 'failed')) {
        expect(reason).toMatch(/^(empty_file|no_activity)$/);
        return;
      }
      expect(activities).toHaveLength(expectedActivities.length);
      expect(
        activities.flatMap((activity, index) =>
          listDeviations(activity, expectedActivities[index]),
        ),
      ).toEqual([]);
    },
  );

  it.for(listDuplicatePairs().flatMap(pair => [pair, pair.toReversed()]))(
    'stores %s and then %s once',
    async pair => {
      const [first, second] = await importCorpusFiles(pair);
      expect([first.status, second.status]).toEqual(['imported', 'skipped']);
      expect(second.activities.map(({ id }) => id)).toEqual(first.activities.map(({ id }) => id));
    },
  );
});
