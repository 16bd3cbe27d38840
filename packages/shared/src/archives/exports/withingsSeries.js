import { MILLISECONDS_PER_DAY } from '../../constants/time.js';
import { readCsvTable, requireColumns } from '../csvTable.js';
import { createValueError } from '../rowErrors.js';
import { TimedSeries } from '../TimedSeries.js';
import { getListedPeriod, indexByDay } from './exportFields.js';

export const WITHINGS_SAMPLE_TYPE = {
  pattern: /(?:^|\/)raw_(?:hr|tracker|location)_(hr|latitude|longitude|altitude)\.csv$/i,
};

const SERIES_NAMES = { hr: 'hr', latitude: 'lat', longitude: 'lon', altitude: 'eleM' };

/** A row is `start,[durations],[values]`. The lists are not always quoted, so cells are rejoined. */
function readLists(row) {
  const text = row.cells.join();
  const lists = (text.match(/\[[^[\]]*\]/g) ?? []).map(list =>
    list.slice(1, -1).split(',').map(parseFloat),
  );
  if (lists.length < 2) throw createValueError('invalid_value', text);
  const { columnIndexes } = row.table;
  return columnIndexes.get('value') < columnIndexes.get('duration') ? lists.reverse() : lists;
}

function listSamples(row, seriesName) {
  const [durations, values] = readLists(row);
  let { timeMs } = row.getTime('start');
  // In a location row, any value after the first is not a coordinate.
  return values.slice(0, seriesName === 'hr' ? undefined : 1).map((value, index) => {
    const sample = { timeMs, value };
    timeMs += durations[index] * 1000;
    return sample;
  });
}

/** Gives `listings` their samples. Each file covers the whole account, so the rest is not kept. */
export async function readWithingsSeries(archive, listings) {
  const workouts = listings.filter(({ error, skipReason }) => !error && !skipReason);
  if (workouts.length === 0) return;
  const workoutsByDay = await indexByDay(workouts, archive.yieldIfDue);
  const seriesByWorkout = new Map();

  function addSample(workout, seriesName, { timeMs, value }) {
    const { startMs, endMs } = getListedPeriod(workout);
    if (timeMs < startMs || timeMs > endMs) return;
    if (!seriesByWorkout.has(workout)) {
      const series = new TimedSeries();
      seriesByWorkout.set(workout, series);
      workout.buildDrafts = async () => [
        { ...workout.draft, series: await series.buildSeries(archive.yieldIfDue) },
      ];
    }
    seriesByWorkout.get(workout).addSample(seriesName, (timeMs - startMs) / 1000, value);
  }

  await archive.readEntries(WITHINGS_SAMPLE_TYPE, entry => {
    const seriesName = SERIES_NAMES[/_([a-z]+)[^_]*$/.exec(entry.name.toLowerCase())[1]];
    return readCsvTable(entry, requireColumns('start', 'duration', 'value'), row => {
      for (const sample of listSamples(row, seriesName)) {
        const day = Math.floor(sample.timeMs / MILLISECONDS_PER_DAY);
        for (const workout of workoutsByDay.get(day) ?? []) addSample(workout, seriesName, sample);
      }
    });
  });
}
