import { linkLegs } from '@lapwing/shared/list/multisport.js';
import { linkRelease1Legs } from '@lapwing/shared/records/release1Records.js';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { buildDraft } from '../support/buildDraft.js';
import { getCorpusPath, HAS_CORPUS, MISSING_CORPUS_MESSAGE } from '../support/corpus.js';
import { createImportHarness, importEntries } from '../support/import/createImportHarness.js';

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

// Each activity lasts 30 minutes, and is followed by the minutes until the next.
test.each([
  ['swim 5 ride 15 run', ['triathlon', 'triathlon', 'triathlon']],
  ['run 2 ride 2 run', ['duathlon', 'duathlon', 'duathlon']],
  ['swim 90 ride -0.5 run 3 ride', [null, 'brick', 'brick', null]],
  ['ride 16 run', [null, null]],
  ['ride 5 swim 10 ride', [null, null, null]],
])('the separate recordings "%s" are legs of %j', async (plan, expectedKinds) => {
  const { services } = await createImportHarness();
  let startTimeMs = Date.parse('2026-05-03T23:00Z');
  const drafts = [...plan.matchAll(/([a-z]+) ?([-.\d]*)/g)].map(([, sport, gapMinutes]) => {
    const draft = buildDraft({ sport, startTimeMs, durationS: 1800, distanceM: 1500 });
    startTimeMs += (30 + Number(gapMinutes)) * 60_000;
    return draft;
  });
  const outcomes = await services.activities.saveDrafts(drafts);
  const events = await Promise.all(
    outcomes.map(({ activity }) => services.list.getMultisport(activity.id)),
  );
  expect(events.map(event => event?.kind ?? null)).toEqual(expectedKinds);
});

test("the legs of Garmin's multisport race are a race, without its transitions", async () => {
  const summarizedActivitiesExport = [
    ['multi_sport', 0, 62, 1],
    ['cycling', 0, 40],
    ['transition_v2', 40, 2],
    ['running', 42, 20],
    ['walking', 62, 10],
  ].map(([activityType, startMinute, minuteCount, eventTypeId = 9], index) => ({
    activityId: index + 1,
    activityType,
    eventTypeId,
    startTimeGmt: Date.UTC(2026, 4, 3, 7, startMinute),
    duration: minuteCount * 60_000,
    distance: minuteCount * 20_000,
  }));
  const { activities, harness } = await importEntries({
    'user_0_summarizedActivities.json': [{ summarizedActivitiesExport }],
  });
  expect(activities.map(({ race }) => Boolean(race))).toEqual([true, true, false]);
  expect(await harness.services.list.getMultisport(activities[0].id)).toMatchObject({
    kind: 'brick',
    overallTimeS: 3720,
    transitionTimeS: 120,
  });
});

test('the exercises of a Polar session are linked', async () => {
  const exercises = [
    ['OPEN_WATER_SWIMMING', '09:00', '09:30'],
    ['RUNNING', '09:33', '10:03'],
  ].map(([sport, startTime, stopTime]) => ({
    sport,
    startTime: `2024-03-02T${startTime}:00.000`,
    stopTime: `2024-03-02T${stopTime}:00.000`,
    duration: 'PT1800S',
    distance: 1500,
  }));
  const { activities, harness } = await importEntries({ 'training-session-1.json': { exercises } });
  expect(await harness.services.list.getMultisport(activities[1].multisport.key)).toMatchObject({
    overallTimeS: 3780,
    transitionTimeS: 180,
  });
});
