import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_HOUR } from '@lapwing/shared/constants/time.js';
import { buildWorkout } from '@lapwing/test/support/health/buildWorkout.js';
import { randomLcg } from 'd3-random';
import { HOME } from '../../demo/demoAthlete.js';
import { buildFullSeries, chooseRoute } from '../../demo/demoTracks.js';

// After the last of the demo activities, so that the two never overlap.
const HISTORY_END_HOUR = 21.75;

export const EFFORTS_BY_SPORT = {
  run: { distanceM: 8000, speedMps: 3.3, avgHr: 152, avgCadence: 85 },
  ride: { distanceM: 30_000, speedMps: 7.6, avgHr: 138, avgCadence: 88, avgPowerW: 195 },
  walk: { distanceM: 4000, speedMps: 1.45, avgHr: 102, avgCadence: 56 },
  strength: { durationS: 2500, avgHr: 118 },
};
const OFF_ROAD_TITLES = { run: 'Trail run', ride: 'Gravel ride' };
const HISTORY_SPORTS = ['run', 'ride', 'run', 'strength', 'walk'];

/** The route and samples of a workout that starts at `startMs` and recorded `series`. */
function convertSeries(series, startMs) {
  const getTimeMs = index => startMs + Math.round(series.t[index] * 1000);
  const toSample = (value, index) => ({
    startMs: getTimeMs(index),
    endMs: getTimeMs(index),
    value,
  });
  const toFix = (lat, index) => ({
    timeMs: getTimeMs(index),
    lat,
    lon: series.lon[index],
    eleM: series.eleM?.[index],
  });
  return {
    route: series.lat?.map(toFix) ?? [],
    samples: Object.fromEntries(
      ['hr', 'powerW', 'cadence'].map(name => [name, series[name]?.map(toSample) ?? []]),
    ),
  };
}

/** A workout on the demo athlete's streets. The same arguments give the same workout. */
export function simulateWorkout({ sport, endMs, isIndoor = false, isOffRoad = false }) {
  const createRandom = () => randomLcg(Math.abs(Math.sin(endMs)));
  const random = createRandom();
  const { distanceM: typicalDistanceM, speedMps, ...effort } = EFFORTS_BY_SPORT[sport];
  const route = typicalDistanceM && chooseRoute(typicalDistanceM * (0.6 + 0.8 * random()));
  const distanceM = route?.distanceM ?? 0;
  const durationS = Math.round(
    (effort.durationS ?? distanceM / speedMps) * (0.93 + 0.14 * random()),
  );
  const totals = { ...effort, distanceM, durationS, ascentM: distanceM / 120 };
  const startMs = endMs - durationS * 1000;

  function loadDetails() {
    const series = buildFullSeries(
      { route: isIndoor ? null : route, location: HOME, totals },
      createRandom(),
    );
    const fields = {
      startTime: startMs,
      durationS,
      distanceM,
      isIndoor: isIndoor || !route,
      utcOffsetS: null,
      title: (isOffRoad && OFF_ROAD_TITLES[sport]) || null,
    };
    return buildWorkout({
      ...fields,
      heartRate: null,
      hasRoute: false,
      ...convertSeries(series, startMs),
    });
  }

  return { id: `watch-${endMs}`, sport, startMs, endMs, loadDetails };
}

/** Five workouts a week and daily readings for the `dayCount` days before that of `nowMs`. */
export function simulateHistory(nowMs, dayCount) {
  const history = { workouts: [], readings: [] };
  const todayNumber = Math.floor(nowMs / MILLISECONDS_PER_DAY);
  for (let dayNumber = todayNumber - dayCount; dayNumber < todayNumber; dayNumber++) {
    const getTimeMs = hour =>
      Math.round(dayNumber * MILLISECONDS_PER_DAY + hour * MILLISECONDS_PER_HOUR);
    const random = randomLcg(Math.abs(Math.sin(dayNumber)));
    const drawValue = (mean, spread) => mean + spread * (Math.sin(dayNumber / 58) + random() - 0.5);
    const morning = { startMs: getTimeMs(6), endMs: getTimeMs(6) };
    history.readings.push(
      { ...morning, type: 'restHr', value: Math.round(drawValue(50, 3)) },
      { ...morning, type: 'weight', value: drawValue(71, 1.2) },
      { ...morning, type: 'hrv', value: drawValue(64, -9) },
      { ...morning, type: 'sleepH', startMs: getTimeMs(-0.5 - 2 * random()) },
    );
    const sport = HISTORY_SPORTS[(dayNumber * 3) % 7];
    if (sport)
      history.workouts.push(simulateWorkout({ sport, endMs: getTimeMs(HISTORY_END_HOUR) }));
  }
  return history;
}
