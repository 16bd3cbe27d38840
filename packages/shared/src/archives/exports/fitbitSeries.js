import { toLocalDate } from '../../calc/localTime.js';
import { selectLargestGroup } from '../../collections.js';
import { MILLISECONDS_PER_DAY } from '../../constants/time.js';
import { readCsvTable, requireColumns } from '../csvTable.js';
import { TimedSeries } from '../TimedSeries.js';
import { listDayNumbers } from './exportFields.js';

// One file for each kind of sample and UTC day.
export const FITBIT_SAMPLE_TYPES = [
  {
    pattern: /(^|\/)gps_location_\d{4}-\d\d-\d\d\.csv$/i,
    getColumnNames: requireColumns('timestamp', 'latitude', 'longitude'),
    columnNamesBySeries: { lat: 'latitude', lon: 'longitude', eleM: 'altitude' },
  },
  {
    pattern: /(^|\/)heart_rate_\d{4}-\d\d-\d\d\.csv$/i,
    getColumnNames: requireColumns('timestamp', 'beats per minute'),
    columnNamesBySeries: { hr: 'beats per minute' },
  },
];

/** Returns `readSeries({startMs, endMs})`, which resolves the samples of an exercise. */
export function createFitbitSeriesReader(archive) {
  const getDate = ({ name }) => /\d{4}-\d\d-\d\d(?=[^/]*$)/.exec(name)[0];
  const sampleTypes = FITBIT_SAMPLE_TYPES.map(type => ({
    ...type,
    entriesByDate: new Map(archive.listEntries(type).map(entry => [getDate(entry), entry])),
  }));

  /** When phone and tracker both recorded, only the fuller source counts. */
  async function readSamples({ getColumnNames, columnNamesBySeries, entriesByDate }, period) {
    const samples = [];
    function addRow(row) {
      row.assertIntact();
      const { timeMs } = row.getTime('timestamp');
      if (timeMs < period.startMs || timeMs > period.endMs) return;
      const values = Object.values(columnNamesBySeries).map(name => row.getQuantity(name));
      samples.push({ timeMs, values, source: row.getText('data source').replace(/\s/g, ' ') });
    }
    for (const day of listDayNumbers(period)) {
      const entry = entriesByDate.get(toLocalDate(day * MILLISECONDS_PER_DAY, 0));
      if (entry) await archive.readEntry(entry, () => readCsvTable(entry, getColumnNames, addRow));
    }
    return selectLargestGroup(samples, ({ source }) => source);
  }

  return async function readSeries(period) {
    const series = new TimedSeries();
    for (const sampleType of sampleTypes) {
      const seriesNames = Object.keys(sampleType.columnNamesBySeries);
      for (const { timeMs, values } of await readSamples(sampleType, period)) {
        const timeS = (timeMs - period.startMs) / 1000;
        seriesNames.forEach((name, index) => series.addSample(name, timeS, values[index]));
      }
    }
    return series.buildSeries(archive.yieldIfDue);
  };
}
