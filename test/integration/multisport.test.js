import { linkLegs } from '@lapwing/shared/list/multisport.js';
import { linkRelease1Legs } from '@lapwing/shared/records/release1Records.js';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { getCorpusPath, HAS_CORPUS, MISSING_CORPUS_MESSAGE } from '../support/corpus.js';
import { createImportHarness } from '../support/import/createImportHarness.js';

const HOUR_MS = 3_600_000;

test('two copies of a real triathlon are one event, whose legs count once each', async ({
  skip,
}) => {
  skip(!HAS_CORPUS, MISSING_CORPUS_MESSAGE);
  const { services, importContents } = await createImportHarness();
  const readCopy = order =>
    readFileSync(getCorpusPath(`fit/garmin-fr255-triathlon-summary-${order}.fit`));
  await importContents({ 'a.fit': readCopy('first'), 'b.fit': readCopy('last') });
  const { rows } = await services.list.getPage();
  const event = await services.list.getMultisport(rows[0].multisportKey);
  expect(event.kind).toBe('triathlon');
  expect(event.legs.map(({ id }) => id)).toEqual(rows.map(({ id }) => id).reverse());
  expect(event.transitionTimeS).toBeGreaterThan(0);
  expect(event.legs.reduce((sumS, leg) => sumS + leg.elapsedS, event.transitionTimeS)).toBe(
    event.overallTimeS,
  );
});

test.each([
  ['run', 1.1, true],
  ['ride', 1.1, false],
  ['run', 24, false],
])('a ride and a %s %d hours later in one file are an event: %s', (sport, hourCount, expected) => {
  const [link] = linkLegs('key', [
    { sport: 'ride', startTimeMs: 0, elapsedS: 3600 },
    { sport, startTimeMs: hourCount * HOUR_MS, elapsedS: 600 },
  ]);
  expect(link).toEqual(expected ? { key: 'key', legIndex: 0, legCount: 2 } : null);
});

test('legs that release 1 imported are linked by their origin', () => {
  const activities = [
    ['file:7:900:1700000000000:1', 'run', 1],
    ['file:7:900:1700000000000:0', 'ride', 0],
    ['file:8:900:1700000000000:0', 'swim', 2],
    ['health:AB-12:0', 'swim', 5],
    ['health:AB-12:1', 'run', 6],
  ].map(([sourceId, sport, hour]) => ({
    sourceIds: [sourceId],
    measurement: { sport, startTimeMs: hour * HOUR_MS, totals: { elapsedS: 3500 } },
  }));
  expect(linkRelease1Legs(activities).map(({ measurement }) => measurement.multisport)).toEqual([
    { key: 'file:7:900', legIndex: 1, legCount: 2 },
    { key: 'file:7:900', legIndex: 0, legCount: 2 },
    undefined,
    { key: 'health:AB-12', legIndex: 0, legCount: 2 },
    { key: 'health:AB-12', legIndex: 1, legCount: 2 },
  ]);
});
