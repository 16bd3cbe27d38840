import { parseTime } from '../../formats/xml/xmlTime.js';
import { TimedSeries } from '../TimedSeries.js';

const MPS_PER_KMH = 1 / 3.6;

// `type` names a list in the newer layout, and `listName` in the older one.
const SAMPLE_KINDS = [
  { seriesName: 'hr', type: 'HEART_RATE', listName: 'heartRate' },
  { seriesName: 'speedMps', type: 'SPEED', listName: 'speed', scale: MPS_PER_KMH },
  { seriesName: 'distM', type: 'DISTANCE', listName: 'distance' },
  { seriesName: 'eleM', type: 'ALTITUDE', listName: 'altitude' },
  { seriesName: 'cadence', type: 'CADENCE', listName: 'cadence' },
  { seriesName: 'tempC', type: 'TEMPERATURE', listName: 'temperature' },
];
const POWER_TYPES = ['LEFT_CRANK_CURRENT_POWER', 'RIGHT_CRANK_CURRENT_POWER'];

const listStreams = ({ samples = [] }, types) =>
  samples.filter(stream => types.includes(stream?.type) && Array.isArray(stream.values));

/** Power is recorded for each side. One side alone, as on a run, stands for half of it. */
function combinePowerStreams(samples) {
  const [first, second = first] = listStreams(samples, POWER_TYPES);
  const addSides = (value, index) => (value ?? NaN) + (second.values[index] ?? NaN);
  return first && { ...first, values: first.values.map(addSides) };
}

function addStream(series, { seriesName, scale = 1 }, stream, clock) {
  if (!stream) return;
  const intervalS = stream.intervalMillis / 1000;
  const toElapsedS = clock.selectConverter(stream.values.length * intervalS);
  stream.values.forEach((value, index) => {
    series.addSample(seriesName, toElapsedS(index * intervalS), (value ?? NaN) * scale);
  });
}

function addRoute(series, { routes, samples }, clock, getTimeS) {
  const { startTime, wayPoints = [] } = routes?.route ?? {};
  const routeStartS = startTime ? getTimeS(startTime) : 0;
  const toElapsedS = clock.selectConverter(routeStartS + wayPoints.at(-1)?.elapsedMillis / 1000);
  const hasBarometer = series.hasSamples('eleM');
  for (const point of wayPoints.concat(samples.recordedRoute ?? [])) {
    const { dateTime, elapsedMillis, latitude, longitude, altitude } = point ?? {};
    const timeS = dateTime ? getTimeS(dateTime) : toElapsedS(routeStartS + elapsedMillis / 1000);
    series.addSample('lat', timeS, latitude);
    series.addSample('lon', timeS, longitude);
    if (!hasBarometer) series.addSample('eleM', timeS, altitude);
  }
}

/** The series of an exercise in either layout. `clock` is from createExerciseClock. */
export function buildPolarSeries(exercise, clock) {
  const { samples } = exercise;
  const series = new TimedSeries();
  const getTimeS = text => parseTime(String(text))?.timeS - clock.startTimeS;
  for (const kind of SAMPLE_KINDS) {
    const { seriesName, type, listName, scale = 1 } = kind;
    addStream(series, kind, listStreams(samples, [type])[0], clock);
    for (const sample of samples[listName] ?? []) {
      series.addSample(seriesName, getTimeS(sample?.dateTime), (sample?.value ?? NaN) * scale);
    }
  }
  addStream(series, { seriesName: 'powerW' }, combinePowerStreams(samples), clock);
  addRoute(series, exercise, clock, getTimeS);
  return series.buildSeries();
}
