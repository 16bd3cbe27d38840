// The days of the demo history that are written out: things to repair, and a triathlon.
import { SECONDS_PER_HOUR } from '@lapwing/shared/constants/time.js';
import { mapSeries } from '@lapwing/shared/track/mapSeries.js';
import { HOME, WORKOUTS } from './demoAthlete.js';
import {
  buildCircuit,
  buildFullSeries,
  chooseRoute,
  chooseRouteFrom,
  drawRoute,
} from './demoTracks.js';

const START_S = 9 * SECONDS_PER_HOUR;
const MAX_DRAFT_COUNT = 3;
const DRIVE = { speedMps: 12.5, avgHr: 84, isCommute: true };
const STANDSTILL_DURATION_S = 2.5 * SECONDS_PER_HOUR;
const STANDSTILL_INTERVAL_S = 5;
const RESTART_DELAY_S = 41;
const HARBOUR_BUOYS = [
  [57.7036, 11.9525],
  [57.7042, 11.9483],
  [57.7058, 11.9518],
];
const TRANSITIONS_S = [134, 86];

function recordWorkout({ speedMps, avgHr, climbRate = 5, cadence }, route, random) {
  const { distanceM } = route;
  const totals = {
    distanceM,
    durationS: Math.round(distanceM / speedMps),
    ascentM: (climbRate * distanceM) / 1000,
    avgHr,
    avgCadence: cadence,
  };
  return buildFullSeries({ route, location: HOME, totals }, random);
}

const buildDraft = (day, offsetS, fields) => ({
  source: 'file',
  startTimeMs: day.localMidnightMs + Math.round(START_S + offsetS) * 1000,
  utcOffsetS: day.utcOffsetS,
  place: HOME.place,
  ...fields,
});

const isCumulative = seriesName => seriesName === 't' || seriesName === 'distM';

/** `series` followed by `tail`, which holds its last value where it lacks a column. */
const appendSeries = (series, tail) =>
  mapSeries(series, (column, name) => [
    ...column,
    ...tail.t.slice(1).map((_, index) => {
      const value = tail[name]?.[index + 1] ?? (name === 'cadence' ? 0 : column.at(-1));
      return isCumulative(name) ? column.at(-1) + value : value;
    }),
  ]);

function buildDriveHome(day, random) {
  const drive = recordWorkout(
    DRIVE,
    drawRoute(DRIVE, 0, () => 0),
    random,
  );
  const series = appendSeries(recordWorkout(WORKOUTS.trailRun, chooseRoute(6000), random), drive);
  return [buildDraft(day, 0, { sport: 'run', subSport: 'trail', title: 'Forest trails', series })];
}

function buildForgottenTimer(day, random) {
  const t = Array.from(
    { length: STANDSTILL_DURATION_S / STANDSTILL_INTERVAL_S },
    (_, index) => index * STANDSTILL_INTERVAL_S,
  );
  const standstill = { t, distM: t.map(() => 0), hr: t.map(() => 66 + 4 * random()) };
  const run = recordWorkout(WORKOUTS.easyRun, chooseRoute(8000), random);
  return [
    buildDraft(day, 0, { sport: 'run', title: 'Park loop', series: appendSeries(run, standstill) }),
  ];
}

function buildSplitRide(day, random) {
  const ride = recordWorkout(WORKOUTS.roadRide, chooseRoute(50_000), random);
  const splitIndex = Math.round(0.6 * ride.t.length);
  return [[0, splitIndex], [splitIndex]].map((indexes, partIndex) => {
    const series = mapSeries(ride, (column, name) =>
      column.slice(...indexes).map(value => value - (isCumulative(name) ? column[indexes[0]] : 0)),
    );
    const offsetS = ride.t[indexes[0]] + partIndex * RESTART_DELAY_S;
    return buildDraft(day, offsetS, { sport: 'ride', title: 'Club ride', series });
  });
}

function buildTriathlon(day, random) {
  const legs = [
    [{ ...WORKOUTS.lakeSwim, speedMps: 0.9, avgHr: 152 }, buildCircuit(HARBOUR_BUOYS, 750)],
    [
      { ...WORKOUTS.roadRide, speedMps: 9.4, avgHr: 163 },
      chooseRouteFrom(HARBOUR_BUOYS[0], 20_000),
    ],
    [{ ...WORKOUTS.race, speedMps: 3.8 }, chooseRouteFrom(HARBOUR_BUOYS[0], 5500)],
  ];
  let offsetS = 0;
  return legs.map(([workout, route], legIndex) => {
    const series = recordWorkout(workout, route, random);
    const draft = buildDraft(day, offsetS, {
      sport: workout.sport,
      subSport: workout.subSport,
      title: 'Harbour triathlon',
      race: { officialTimeS: null },
      multisport: { key: `demo:triathlon:${day.localMidnightMs}`, legIndex, legCount: legs.length },
      series,
    });
    offsetS += Math.round(series.t.at(-1)) + TRANSITIONS_S[legIndex];
    return draft;
  });
}

const defineDay = (minDraftIndex, buildDrafts, minSummerFraction = 0) => ({
  buildDrafts,
  isDue: ({ location, summerFraction }, { draftIndex, count }) =>
    location === HOME &&
    summerFraction >= minSummerFraction &&
    draftIndex >= minDraftIndex &&
    draftIndex + MAX_DRAFT_COUNT <= count,
});

/** Newest first. `buildDrafts(day, random)` returns the day's drafts, oldest first. */
export const SHOWCASE_DAYS = [
  defineDay(12, buildDriveHome),
  defineDay(18, buildSplitRide),
  defineDay(25, buildForgottenTimer),
  defineDay(30, buildTriathlon, 0.9),
];
