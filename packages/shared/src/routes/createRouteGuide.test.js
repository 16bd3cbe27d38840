import { toColumns, toPosition, traceText } from '@lapwing/test/support/routes/routeShapes.js';
import { describe, expect, it } from 'vitest';
import { createRouteGuide } from './createRouteGuide.js';
import { createAttemptTracer } from './race.js';
import { buildGeometry, buildReturnGeometry } from './routeGeometry.js';
import { RoutePath } from './RoutePath.js';

const SPEED_MPS = 4;

const buildRoute = text => buildGeometry(toColumns(traceText(text)));

const LINE = '0,0 0,3000';
const LOOP = '0,0 0,500 500,500 500,0 0,0';
const LAP = '0,0 0,120 80,120 80,0 ';
const LAPS_WITH_EXIT = `-500,0 ${LAP.repeat(8)}0,0 0,900`;

function followRoute(geometry, text, { rival, waitS = 0 } = {}) {
  const cues = [];
  const host = { addCue: cue => cues.push(cue), getOptions: () => ({ unitSystem: 'metric' }) };
  const guide = createRouteGuide({ route: { geometry, rival } }, host);
  const offsets = traceText(text).filter((_, index) => index % SPEED_MPS === 0);
  offsets.unshift(...Array(waitS).fill(offsets[0]));
  offsets.forEach((offset, t) =>
    guide.handleFix({ t, ...toPosition(offset), accuracyM: 5 }, { durationS: t }),
  );
  const snapshot = guide.getSnapshot({ durationS: offsets.length - 1 });
  return { ...snapshot, cues, cueTypes: cues.map(({ type }) => type) };
}

describe('createRouteGuide', () => {
  it('gives the way back once', () => {
    const { status, cues, wayBack } = followRoute(buildRoute(LINE), '0,0 0,400 300,400');
    expect(cues).toMatchObject([{ type: 'offRoute', compassPoint: 'w', side: 'behind' }]);
    expect([status, Math.round(wayBack.distanceM)]).toEqual(['off', 296]);
  });

  it.each([
    ['an approach', LINE, '-900,0 -200,0', 'approaching', 0, []],
    ['a detour', LINE, '0,0 0,400 300,700 0,2000 0,2200', 'on', 2200, ['offRoute', 'onRoute']],
    ['a short excursion', LINE, '0,0 0,400 50,400 0,400 0,600', 'on', 600, ['offRoute', 'onRoute']],
    ['an early turn', '0,0 0,3000 0,0', '0,0 0,1000 0,700', 'on', 5300, []],
    ['a dropped glove', '0,0 0,3000 0,0', '0,0 0,1000 0,800 0,1200', 'on', 1200, []],
    ['a start just before the start of a loop', LOOP, '40,0 0,0 0,300', 'on', 300, []],
    ['a start on the last stretch of a loop', LOOP, '70,0 0,0 0,300', 'on', 300, []],
    ['laps from 60 m before the line', `${LAP.repeat(8)}0,0`, '60,0 0,0 0,100', 'on', 500, []],
    ['an extra lap', `-500,0 ${LAP}0,0 0,900`, `-500,0 ${LAP.repeat(2)}0,0 0,500`, 'on', 1400, []],
    [
      'laps from midway to their exit',
      LAPS_WITH_EXIT,
      `80,120 80,0 ${LAP}0,0 0,500`,
      'on',
      4200,
      [],
    ],
    [
      'a detour from laps that stays nearer to a later lap',
      `${LAP.repeat(2)}-15,0 -15,120 80,120 80,0 ${LAP}0,0`,
      `${LAP}0,0 0,30 -52,50 -52,110 0,120 80,120`,
      'on',
      600,
      ['offRoute', 'onRoute'],
    ],
    [
      'a way that lies between two passes',
      '0,0 0,2000 300,2000 300,0 28,0 28,2000',
      '0,0 0,100 17,150 17,1900',
      'on',
      1900,
      [],
    ],
    [
      'a cool-down along a finished loop',
      LOOP,
      `${LOOP} 0,300 -300,300`,
      'finished',
      2000,
      ['routeEnd'],
    ],
    [
      'a recorded route that meanders at its end',
      '0,0 0,1000 30,1000 30,1030 0,1000',
      '0,0 0,1000 -200,1000',
      'finished',
      1100,
      ['routeEnd'],
    ],
    ['a whole loop from its middle', LOOP, '500,500 500,0 0,0 0,400', 'on', 400, ['routeEnd']],
    [
      'a wrong turn at the crossing of an eight',
      '0,0 2000,2000 2000,0 0,2000 0,0',
      '0,0 1000,1000 930,1070',
      'off',
      1414,
      ['offRoute'],
    ],
  ])('follows %s', (description, routeText, text, status, progressM, cueTypes) => {
    expect(followRoute(buildRoute(routeText), text)).toMatchObject({
      status,
      progressM: expect.closeTo(progressM, -1.5),
      cueTypes,
    });
  });

  it('follows skipped laps to their exit', () => {
    const { status, progressM } = followRoute(
      buildRoute(LAPS_WITH_EXIT),
      `-500,0 ${LAP.repeat(3)}0,0 0,500`,
    );
    expect([status, progressM]).toEqual(['on', expect.closeTo(4200, -1.5)]);
  });

  it.each([
    ['interruption', 1400],
    ['pause', 1000],
  ])(
    'counts the laps after a lap time without fixes, and an entry of type %s',
    (type, progressM) => {
      const geometry = buildRoute(`${LAP.repeat(8)}0,0`);
      const guide = createRouteGuide({ route: { geometry } }, { addCue() {} });
      const shape = traceText(`${LAP.repeat(8)}0,0`);
      for (let t = 0; t <= 1400 / SPEED_MPS; t++) {
        const distanceM = t * SPEED_MPS;
        if (distanceM === 704) guide.handleEntry({ type });
        if (distanceM > 700 && distanceM < 1100) continue;
        guide.handleFix({ t, ...toPosition(shape[distanceM]), accuracyM: 5 }, { durationS: t });
      }
      expect(guide.getSnapshot({}).progressM).toBeCloseTo(progressM, -1.5);
    },
  );

  it('follows a route across the date line', () => {
    const path = new RoutePath(buildGeometry({ lat: [1, 1], lon: [179.99, -179.99] }).polyline);
    expect(path.findNearest({ lat: 1.0001, lon: -179.995 })).toEqual({
      progressM: expect.closeTo(1668, 0),
      offsetM: expect.closeTo(11, 0),
    });
  });

  it('counts the ascent that is left', () => {
    const columns = toColumns(traceText(LINE));
    const eleM = columns.lat.map((_, index) => 100 + Math.min(index, 400) / 4);
    const geometry = buildGeometry({ ...columns, eleM });
    expect(followRoute(geometry, '0,0 0,500').remainingAscentM).toBeCloseTo(75, -0.5);
  });
});

describe('a route from a recording at 5 m/s', () => {
  const { lat, lon } = toColumns(traceText(LINE));
  const jump = toPosition({ eastM: 150, northM: 0 });
  const measureLengthM = ({ polyline }) => new RoutePath(polyline).lengthM;

  it.each([0, 300])('leaves out a GPS jump at index %i', index => {
    const columns = { lat, lon: lon.with(index, jump.lon), t: [...lat.keys()] };
    expect(measureLengthM(buildGeometry(columns))).toBeCloseTo(3000, -1.5);
  });

  it('leads back to the start, and not to a first fix that was a jump', () => {
    const points = lat.map((_, index) => ({
      lat: lat[index],
      lon: lon[index],
      distM: 15 + 5 * index,
    }));
    const path = new RoutePath(buildReturnGeometry([{ ...jump, distM: 0 }, ...points]).polyline);
    expect(path.getPosition(path.lengthM)).toEqual({
      lat: expect.closeTo(lat[0], 4),
      lon: expect.closeTo(lon[0], 4),
    });
  });
});

it.each([
  ['starts before', `80,0 ${LOOP}`, 16],
  ['carries on past', `${LOOP} 0,400`, 0],
])('traces an attempt that %s the start of a loop', (description, text, startS) => {
  const columns = toColumns(traceText(text));
  const t = [...columns.lat.keys()];
  const tracer = createAttemptTracer(
    new RoutePath(buildRoute(LOOP).polyline),
    { ...columns, t },
    { pauses: [] },
  );
  tracer.addPoints(0, t.length);
  const { progressM, durationS } = tracer.buildTrace();
  const errorsS = progressM.map((distanceM, index) =>
    Math.abs(durationS[index] - startS - distanceM / 5),
  );
  expect(progressM.at(-1) - progressM[0]).toBeGreaterThan(1900);
  expect(Math.max(...errorsS)).toBeLessThan(2);
});

describe('a race against 5 m/s with a pause of 100 s', () => {
  const geometry = buildRoute(LINE);
  const columns = toColumns(traceText(LINE));
  const t = columns.lat.map((_, index) => (index > 50 ? index + 100 : index));
  const pauses = [{ startS: 50, endS: 150 }];
  const tracer = createAttemptTracer(
    new RoutePath(geometry.polyline),
    { ...columns, t },
    { pauses },
  );
  tracer.addPoints(0, t.length);
  const rival = { isBest: true, trace: tracer.buildTrace() };

  it('speaks the lead at each kilometre, and places the rival', () => {
    const { cues, race } = followRoute(geometry, '0,0 0,2101', { rival });
    expect(cues.map(({ leadS }) => Math.round(leadS))).toEqual([-50, -100]);
    expect(race.position.lat).toBeCloseTo(toPosition({ eastM: 0, northM: 2625 }).lat, 4);
  });

  it.each([
    ['pause', 600, -70],
    ['interruption', 600, -70],
    ['pause', 0, -100],
  ])('gains no lead from a %s during which %i m were covered', (type, untimedM, expectedS) => {
    const host = { addCue() {}, getOptions: () => ({ unitSystem: 'metric' }) };
    const guide = createRouteGuide({ route: { geometry, rival } }, host);
    function runStretch(startM, endM, { startS, startDurationS }) {
      for (let timeS = 0; timeS <= (endM - startM) / SPEED_MPS; timeS++) {
        const position = toPosition({ eastM: 0, northM: startM + timeS * SPEED_MPS });
        const mark = { durationS: startDurationS + timeS };
        guide.handleFix({ t: startS + timeS, ...position, accuracyM: 5 }, mark);
      }
    }
    runStretch(0, 400, { startS: 0, startDurationS: 0 });
    guide.handleEntry({ type });
    runStretch(400 + untimedM, 2000, { startS: 250, startDurationS: 100 });
    expect(guide.getSnapshot({ durationS: 0 }).race.leadS).toBeCloseTo(expectedS, 0);
  });

  it.each([
    ['a start midway', '0,1000 0,2001', 0],
    ['a warm-up', '-800,0 0,0 0,1001', 0],
    ['a warm-up and a wait', '-60,0 0,0 0,1001', 120],
  ])('times only the shared stretch after %s', (description, text, waitS) => {
    const { leadS } = followRoute(geometry, text, { rival, waitS }).race;
    expect(Math.abs(leadS + 50)).toBeLessThan(2);
  });
});
