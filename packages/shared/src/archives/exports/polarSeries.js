import { TimedSeries } from '../TimedSeries.js';

const MPS_PER_KMH = 1 / 3.6;
const SLICE_SAMPLE_COUNT = 1000;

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

/** The same for the older layout. */
function combinePowerLists({ leftPedalCrankBasedPower, rightPedalCrankBasedPower }) {
  const [first = [], second = first] = [leftPedalCrankBasedPower, rightPedalCrankBasedPower].filter(
    list => list?.length > 0,
  );
  return first.map((sample, index) => ({
    dateTime: sample?.dateTime,
    value: (sample?.currentPower ?? NaN) + (second[index]?.currentPower ?? NaN),
  }));
}

/** The series of an exercise in either layout. `clock` is from createExerciseClock. */
export async function buildPolarSeries({ samples, routes }, clock, { listing, yieldIfDue }) {
  const series = new TimedSeries();
  const getTimeS = text => listing.tryReading(() => clock.getTimeS(String(text ?? ''))) ?? NaN;

  async function visitSamples(list, addSample) {
    for (let index = 0; index < list.length; index++) {
      addSample(list[index], index);
      if (index % SLICE_SAMPLE_COUNT === 0) await yieldIfDue();
    }
  }

  async function addStream({ seriesName, scale = 1 }, stream) {
    if (!stream) return;
    const intervalS = stream.intervalMillis / 1000;
    const toElapsedS = clock.selectConverter(stream.values.length * intervalS);
    await visitSamples(stream.values, (value, index) =>
      series.addSample(seriesName, toElapsedS(index * intervalS), (value ?? NaN) * scale),
    );
  }

  function addRoute({ startTime, wayPoints = [] } = {}) {
    const routeStartS = startTime ? getTimeS(startTime) : 0;
    const toElapsedS = clock.selectConverter(routeStartS + wayPoints.at(-1)?.elapsedMillis / 1000);
    const hasBarometer = series.hasSamples('eleM');
    return visitSamples(wayPoints.concat(samples.recordedRoute ?? []), point => {
      const { dateTime, elapsedMillis, latitude, longitude, altitude } = point ?? {};
      const timeS = dateTime ? getTimeS(dateTime) : toElapsedS(routeStartS + elapsedMillis / 1000);
      series.addSample('lat', timeS, Number(latitude ?? NaN));
      series.addSample('lon', timeS, Number(longitude ?? NaN));
      if (!hasBarometer) series.addSample('eleM', timeS, Number(altitude ?? NaN));
    });
  }

  const addList = ({ seriesName, scale = 1 }, list = []) =>
    visitSamples(list, sample =>
      series.addSample(seriesName, getTimeS(sample?.dateTime), (sample?.value ?? NaN) * scale),
    );

  for (const kind of SAMPLE_KINDS) {
    await addStream(kind, listStreams(samples, [kind.type])[0]);
    await addList(kind, samples[kind.listName]);
  }
  await addList({ seriesName: 'powerW' }, combinePowerLists(samples));
  await addStream({ seriesName: 'powerW' }, combinePowerStreams(samples));
  await addRoute(routes?.route);
  return series.buildSeries(yieldIfDue);
}
