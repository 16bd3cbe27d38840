import { readFileSync } from 'node:fs';
import { range, sum, sumBy } from 'es-toolkit/math';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildDraft } from '../../support/buildDraft.js';
import {
  getCorpusPath,
  HAS_CORPUS,
  listCorpusEntries,
  MISSING_CORPUS_MESSAGE,
} from '../../support/corpus.js';
import { readActivityFile } from '../../support/import/readActivityFile.js';
import { listChanges, selectResults } from '../../support/numbers/compareNumbers.js';
import { deriveNumbers } from '../../support/numbers/deriveNumbers.js';
import { generateTrack, toDraft } from '../../support/numbers/generateTrack.js';
import { plantOutliers } from '../../support/numbers/plantOutliers.js';

const TRACK_COUNT = Number(process.env.TRACK_RUN_COUNT ?? 24);
const FIRST_SEED = Number(process.env.TRACK_SEED ?? 0);
const AVERAGE_NAMES_BY_SERIES = { hr: 'avgHr', powerW: 'avgPowerW', cadence: 'avgCadence' };

function expectBetween(value, min, max, name) {
  expect(value, name).toBeGreaterThanOrEqual(min);
  expect(value, name).toBeLessThanOrEqual(max);
}

const expectWithin = (value, expected, fraction, name) =>
  expectBetween(value, expected * (1 - fraction), expected * (1 + fraction), name);

function expectInvariants(numbers) {
  const { movingTimeS, durationS, elapsedS, distanceM, series, measurement } = numbers;
  expectBetween(durationS, movingTimeS, elapsedS, 'durationS');
  for (const [seriesName, name] of Object.entries(AVERAGE_NAMES_BY_SERIES)) {
    const values = series[seriesName]?.filter(Number.isFinite).sort();
    if (values?.at(-1) > 0) expectBetween(numbers[name], values[0], values.at(-1), name);
  }
  const splits = numbers.listSplits(measurement.sport === 'swim' ? 100 : 1000);
  const coveredFraction = sumBy(splits, split => split.distanceM) / distanceM;
  if (!(Math.abs(coveredFraction - 1) < 0.02)) return;
  expect(sumBy(splits, split => split.movingTimeS)).toBeCloseTo(movingTimeS, 3);
  expectWithin(
    sumBy(splits, split => split.elapsedS),
    elapsedS,
    0.01,
    'elapsedS',
  );
  if (numbers.ascentM > 10)
    expect(sumBy(splits, split => split.ascentM)).toBeCloseTo(numbers.ascentM, 3);
  const speedsMps = splits.map(split => split.distanceM / split.movingTimeS / coveredFraction);
  expectBetween(numbers.avgSpeedMps, Math.min(...speedsMps) - 1e-9, Math.max(...speedsMps) + 1e-9);
}

const deriveCorpusFile = file =>
  readActivityFile(readFileSync(getCorpusPath(file))).drafts.map(draft => deriveNumbers(draft));

describe('real files', () => {
  const files = listCorpusEntries().flatMap(entry =>
    entry.expectedOutcome === 'import' ? entry.file : [],
  );
  it.for(files)('%s has consistent numbers', file =>
    deriveCorpusFile(file).forEach(expectInvariants),
  );

  const getSwimPaceS = ({ avgSpeedMps }) => 100 / avgSpeedMps;
  const STEEP_RUN = 'gpx/strava-run-bom-undeclared-prefixes.gpx';
  const UNTIMED_SWIM = 'fit/garmin-fr910xt-pool-swim-untimed-records.fit';
  it.for([
    // The second kilometre holds a rest of five minutes.
    [STEEP_RUN, 'split 2, elapsed', ({ listSplits }) => listSplits(1000)[1].elapsedS, 1245, 1255],
    [STEEP_RUN, 'split 2, moving', ({ listSplits }) => listSplits(1000)[1].movingTimeS, 890, 980],
    [
      STEEP_RUN,
      'lead of the best',
      ({ avgSpeedMps, bests }) => 1000 / avgSpeedMps - bests['1km'],
      1,
      600,
    ],
    [
      'fit/garmin-fr920xt-pool-swim-chained-hr.fit',
      'split 10',
      ({ listSplits }) => listSplits(100)[9].movingTimeS,
      183,
      183,
    ],
    [UNTIMED_SWIM, 'pace', getSwimPaceS, 106, 106],
    [UNTIMED_SWIM, 'split 1', ({ listSplits }) => listSplits(100)[0].movingTimeS, 109, 110],
    [UNTIMED_SWIM, 'best', ({ bests }) => bests['1km'], 1060, 1140],
    ['fit/polar-pacer-pro-swim.fit', 'pace', getSwimPaceS, 150, 165],
    ['fit/garmin-fenix3-open-water-chained-hr.fit', 'pace', getSwimPaceS, 148, 148],
    ['tcx/navigr8-ride-no-lap-totals.tcx', 'best minute', ({ bests }) => bests['1min'], 150, 400],
    // Its power is estimated from the speed, and it ends with a drive.
    ['tcx/navigr8-ride-no-lap-totals.tcx', 'best 5 s', ({ bests }) => bests['5s'], 400, 800],
    [
      'fit/garmin-edge500-ride-time-jump.fit',
      'longest best',
      ({ bests }) => Math.max(...Object.values(bests)),
      1,
      7057,
    ],
    ['gpx/gaiagps-summit-trail-2.gpx', 'ascent', ({ ascentM }) => ascentM, 540, 640],
  ])('%s: %s', ([file, , getValue, min, max], { skip }) => {
    skip(!HAS_CORPUS, MISSING_CORPUS_MESSAGE);
    expectBetween(Math.round(getValue(deriveCorpusFile(file)[0])), min, max);
  });
});

it('gives finite totals and distances that never decrease for any points', () => {
  const defineColumn = (...values) =>
    fc.array(fc.constantFrom(...values), { minLength: 14, maxLength: 14 });
  const draftArbitrary = fc.record({
    sport: fc.constantFrom('run', 'ride', 'swim'),
    breakIndexes: fc.array(fc.nat(14), { maxLength: 2 }),
    series: fc.record(
      {
        t: defineColumn(1, 1, 0, 5, -3, 40).map(steps =>
          steps.map((_, index) => sum(steps.slice(0, index))),
        ),
        lat: defineColumn(null, 60, 60.0001, 60.0002, 60.01),
        lon: defineColumn(179.9999, -179.9999),
        distM: defineColumn(null, 0, 15, 40, 90, 400),
        eleM: defineColumn(null, 0, 100, 103, 900),
        powerW: defineColumn(null, 0, 200, 3000),
      },
      { requiredKeys: ['t'], noNullPrototype: true },
    ),
  });
  const property = fc.property(draftArbitrary, fields => {
    const { measurement, series } = deriveNumbers(
      buildDraft({ durationS: null, distanceM: null, ...fields }),
    );
    expect(Object.values(measurement.totals).filter(total => !(total >= 0))).toEqual([]);
    expect(series.distM?.filter(Number.isFinite).sort()).toEqual(series.distM);
  });
  fc.assert(property, { seed: 1, numRuns: 20 * TRACK_COUNT });
});

const EDGE_CASE_SEEDS = [
  // A best next to the wrong first fix, two faults close together, and a stop inside one.
  ...[198, 602, 853],
  // A wrong first elevation on a slope.
  ...[139, 2111, 2926, 3481],
  // A stop that begins within a displaced path.
  ...[1224, 1587],
  // Wrong fixes right before and right after a stop.
  ...[2636, 3053, 3377],
  // A displaced path that begins or ends with a stop.
  ...[9_205_829, 9_206_835],
];

it.for([...range(FIRST_SEED, FIRST_SEED + TRACK_COUNT), ...EDGE_CASE_SEEDS])(
  'generated track %i keeps its numbers with outliers',
  seed => {
    const track = generateTrack(seed);
    const draft = toDraft(track);
    const clean = deriveNumbers(draft);
    expect(clean.measurement).toMatchObject({ impossibleRanges: [], signalGap: null });
    expect(clean.measurement.cleanedPointCounts).toEqual({});
    for (const name of ['distanceM', 'movingTimeS']) {
      expectWithin(clean[name], track[name], 0.005, name);
    }

    const faulty = deriveNumbers(plantOutliers(draft, seed).draft);
    [clean, faulty].forEach(expectInvariants);
    expect(listChanges(selectResults(faulty), selectResults(clean))).toEqual([]);
    for (const [name, degrees] of Object.entries(clean.measurement.route.bounds)) {
      expect(faulty.measurement.route.bounds[name], name).toBeCloseTo(degrees, 2.4);
    }
  },
);
