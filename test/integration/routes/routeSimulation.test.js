import { createAttemptTracer } from '@lapwing/shared/routes/race.js';
import { buildGeometry } from '@lapwing/shared/routes/routeGeometry.js';
import { RoutePath } from '@lapwing/shared/routes/RoutePath.js';
import { median, sumBy } from 'es-toolkit/math';
import { describe, expect, it } from 'vitest';
import { createRandom } from '../../support/gps/simulateOuting.js';
import { followShape } from '../../support/routes/followShape.js';
import { ROUTE_SHAPES, toColumns, traceCorners } from '../../support/routes/routeShapes.js';

const RUN_COUNT = Number(process.env.ROUTE_SIMULATION_RUN_COUNT ?? 2);
const FIRST_SEED = Number(process.env.LAPWING_SIMULATION_SEED ?? 0);
const DEPARTURE_M = 75;

const listCues = ({ cues }, type) => cues.filter(cue => cue.type === type);

/**
 * The cases alternate between a planned route and one taken from a recording, open sky and city
 * noise, and a receiver with and without speed. All outings of a case draw from one generator.
 */
function createCase(shapeName, firstSeed, index) {
  const random = createRandom(firstSeed + 1000 * shapeName.length + index);
  const shape = ROUTE_SHAPES[shapeName](random);
  const isCity = shapeName.startsWith('city') || index % 8 >= 6;
  const options = {
    random,
    sigmaM: isCity ? 6 : 3,
    missingSpeed: index % 4 === 1 ? null : undefined,
  };
  const attempt = followShape(shape, options);
  const geometry = buildGeometry(index % 2 ? attempt.draft.series : toColumns(shape));
  return { seed: index, shapeName, shape, attempt, options: { ...options, route: { geometry } } };
}

/** Up to 700 m without fixes, in half of the cases around the turn of an out-and-back. */
function drawGap(random) {
  const startM = random() < 0.5 ? 2500 + 500 * random() : 500 + 4000 * random();
  return { startM, endM: startM + 100 + 600 * random() };
}

const SCENARIOS = [
  ['from the start', () => ({})],
  ['from midway', random => ({ startM: Math.floor(200 + 5000 * random()) })],
  ['through a tunnel', random => ({ gap: drawGap(random) })],
  ['across a kill', random => ({ gap: { ...drawGap(random), isKill: true } })],
];

/** The seconds of an outing in which the progress is over 150 m from the truth. */
function measureWrongTimeS({ samples }, shape, startM = 0) {
  // GPS drift stretches parts of a route that was recorded, by up to 100 m.
  const isWrong = ({ progressM, lengthM, trueM }) =>
    Math.abs((progressM * shape.length) / lengthM - startM - trueM) > 150;
  return samples.filter(isWrong).length;
}

function followScenario({ seed, shapeName, shape, options }, drawScenario) {
  const scenario = drawScenario(options.random);
  // All laps look alike, so an athlete who joins one is on the first.
  const startM = (scenario.startM ?? 0) % (shapeName === 'trackLaps' ? 350 : Infinity);
  const sport = seed % 3 === 2 && shapeName !== 'trackLaps' ? 'ride' : 'run';
  const outing = followShape(shape.slice(startM), { ...options, gap: scenario.gap, sport });
  return {
    seed,
    hasGap: 'gap' in scenario,
    sampleCount: outing.samples.length,
    falseCueCount: listCues(outing, 'offRoute').length,
    wrongTimeS: measureWrongTimeS(outing, shape, startM),
  };
}

/** `shape` with an excursion to a point DEPARTURE_M from all of it, reached at `departureM`. */
function addDeparture(shape, random) {
  for (;;) {
    const index = Math.floor(300 + random() * (shape.length - 600));
    const angle = 2 * Math.PI * random();
    const origin = [shape[index].eastM, shape[index].northM];
    const target = [origin[0] + 76 * Math.cos(angle), origin[1] + 76 * Math.sin(angle)];
    const isFar = ({ eastM, northM }) =>
      Math.hypot(eastM - target[0], northM - target[1]) >= DEPARTURE_M;
    if (!shape.every(isFar)) continue;
    const excursion = traceCorners([origin, target, origin]);
    return { path: shape.toSpliced(index, 0, ...excursion), departureM: index + DEPARTURE_M };
  }
}

function followDeparture({ seed, shape, options }) {
  const { path, departureM } = addDeparture(shape, options.random);
  const { cues, samples } = followShape(path, options);
  const routeCues = cues.filter(({ type }) => type.endsWith('Route'));
  const excursionM = path.length - shape.length;
  const laterSamples = samples.filter(({ trueM }) => trueM > departureM + excursionM);
  return {
    seed,
    cueTypes: routeCues.map(({ type }) => type),
    delayS: routeCues[0]?.t - samples.find(({ trueM }) => trueM >= departureM).t,
    wrongTimeS: measureWrongTimeS({ samples: laterSamples }, shape, -excursionM),
  };
}

const listWrongSeeds = outings =>
  outings.filter(({ wrongTimeS }) => wrongTimeS > 60).map(({ seed }) => seed);

describe.each(Object.keys(ROUTE_SHAPES))('following %s under GPS noise', shapeName => {
  let cachedCases;
  const getCases = () =>
    (cachedCases ??= Array.from({ length: RUN_COUNT }, (_, index) =>
      createCase(shapeName, FIRST_SEED, index),
    ));

  it.for(SCENARIOS)(
    'keeps the progress %s, without a false cue',
    async ([, drawScenario], { annotate }) => {
      const outings = getCases().map(testCase => followScenario(testCase, drawScenario));
      const hourCount = sumBy(outings, ({ sampleCount }) => sampleCount) / 3600;
      const falseCueCount = sumBy(outings, outing => outing.falseCueCount);
      const wrongSeeds = listWrongSeeds(outings);
      await annotate(
        `${falseCueCount} false cues in ${hourCount.toFixed(0)} hours; wrong progress in ${wrongSeeds.length} outings`,
      );
      expect(falseCueCount).toBeLessThanOrEqual(0.01 * hourCount);
      // Only the earlier pace tells how many laps a gap hid, and a stop inside it takes half a lap.
      const isAmbiguous = shapeName === 'trackLaps' && outings[0].hasGap;
      expect(wrongSeeds.slice(isAmbiguous ? 0.05 * RUN_COUNT : 0)).toEqual([]);
    },
  );

  it('announces a departure of 75 m within 20 s, and the return, once each', async ({
    annotate,
  }) => {
    const outings = getCases().map(followDeparture);
    const delaysS = outings.map(({ delayS }) => delayS);
    await annotate(`longest delay ${Math.max(...delaysS)} s`);
    for (const { seed, cueTypes } of outings) {
      expect(cueTypes, `seed ${seed}`).toEqual(['offRoute', 'onRoute']);
    }
    expect(listWrongSeeds(outings)).toEqual([]);
    expect(Math.max(...delaysS)).toBeLessThanOrEqual(20);
  });

  it('measures the lead with a median error under 3 s', async ({ annotate }) => {
    const errorsS = getCases().flatMap(({ shape, attempt, options }) => {
      const { geometry } = options.route;
      const { series, pauses } = attempt.draft;
      const tracer = createAttemptTracer(new RoutePath(geometry.polyline), series, { pauses });
      tracer.addPoints(0, series.t.length);
      const rival = { isBest: true, localDate: '2026-06-01', trace: tracer.buildTrace() };
      const { samples } = followShape(shape, { ...options, route: { geometry, rival } });
      let index = 1;
      return samples.map(({ t, trueM, race }) => {
        while (attempt.samples[index].trueM < trueM) index++;
        const [before, after] = attempt.samples.slice(index - 1, index + 1);
        const rivalTimeS = before.t + (trueM - before.trueM) / (after.trueM - before.trueM);
        return Math.abs(race.leadS - (rivalTimeS - t));
      });
    });
    await annotate(`median error ${median(errorsS).toFixed(2)} s`);
    expect(median(errorsS)).toBeLessThan(3);
  });
});

describe('rare outings', () => {
  const RARE_SEED = 100_000;

  it.each([
    ['a recorded route whose first fix is a jump', 'trackLaps', 285, 1],
    ['a start midway where drift favours a later lap', 'trackLaps', 207, 2],
    ['a tunnel whose laps only the later pace tells', 'trackLaps', 337, 3],
    ['a stop just after a tunnel', 'switchbacks', 40, 3],
  ])('keeps the progress on %s', (description, shapeName, index, scenarioCount) => {
    const testCase = createCase(shapeName, RARE_SEED, index);
    const outings = SCENARIOS.slice(0, scenarioCount).map(([, drawScenario]) =>
      followScenario(testCase, drawScenario),
    );
    expect(listWrongSeeds(outings)).toEqual([]);
  });
});
