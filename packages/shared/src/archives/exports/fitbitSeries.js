import { toDate } from '../../analysis/dateSeries.js';
import { selectLargestGroup } from '../../collections.js';
import { SECONDS_PER_HOUR } from '../../constants/time.js';
import { readCsvTable, requireColumns } from '../csvTable.js';
import { readJsonItems } from '../entryJson.js';
import { readHead } from '../entryText.js';
import { createValueError } from '../rowErrors.js';
import { TimedSeries } from '../TimedSeries.js';
import { BEATS_BY_UNIT, listDayNumbers } from './exportFields.js';

const MAX_UTC_OFFSET_MS = 14 * SECONDS_PER_HOUR * 1000;
// A day has up to 40,000 samples, for which parseDateText is too slow.
const LOG_TIME_PATTERN = /(\d\d)\/(\d\d)\/(\d\d) (\d\d):(\d\d):(\d\d)/;

function findLogTimeMs(text) {
  const [, month, day, year, ...clockParts] = LOG_TIME_PATTERN.exec(text) ?? [];
  return Date.UTC(2000 + Number(year), month - 1, day, ...clockParts);
}

const isInPeriod = (timeMs, { startMs, endMs }) => timeMs >= startMs && timeMs <= endMs;

const listDayEntries = (entriesByDate, period) =>
  listDayNumbers(period).flatMap(day => entriesByDate.get(toDate(day)) ?? []);

/** A table for each UTC day. `columns` has `[seriesName, columnName, factorsByUnit]`. */
const defineTableType = (pattern, requiredNames, columns) => ({
  pattern,
  seriesNames: columns.map(([seriesName]) => seriesName),
  listEntries: listDayEntries,
  readSamples: (entry, period, samples) =>
    readCsvTable(entry, requireColumns('timestamp', ...requiredNames), row => {
      row.assertIntact();
      const { timeMs } = row.getTime('timestamp');
      if (!isInPeriod(timeMs, period)) return;
      const values = columns.map(([, ...column]) => row.getQuantity(...column));
      samples.push({ timeMs, values, source: row.getText('data source').replace(/\s/g, ' ') });
    }),
});

/** The only samples of an older export. A log holds one local day, whose offset is not given. */
const HEART_RATE_LOG_TYPE = {
  pattern: /(^|\/)heart_rate-\d{4}-\d\d-\d\d\.json$/i,
  seriesNames: ['hr'],

  async listEntries(entriesByDate, { startMs, endMs }, archive) {
    const period = { startMs: startMs - MAX_UTC_OFFSET_MS, endMs: endMs + MAX_UTC_OFFSET_MS };
    const entries = [];
    for (const entry of listDayEntries(entriesByDate, period)) {
      await archive.readEntry(entry, async () => {
        const firstTimeMs = findLogTimeMs(await readHead(entry));
        if (firstTimeMs <= startMs) entries.length = 0;
        if (!(firstTimeMs > endMs)) entries.push(entry);
      });
    }
    return entries;
  },

  readSamples: (entry, period, samples) =>
    readJsonItems(entry, item => {
      const [timeMs, hr] = [findLogTimeMs(item?.dateTime), parseFloat(item?.value?.bpm)];
      if (Number.isNaN(timeMs + hr)) throw createValueError('invalid_value', item);
      if (isInPeriod(timeMs, period)) samples.push({ timeMs, values: [hr] });
    }),
};

export const FITBIT_SAMPLE_TYPES = [
  defineTableType(
    /(^|\/)gps_location_\d{4}-\d\d-\d\d\.csv$/i,
    ['latitude', 'longitude'],
    Object.entries({ lat: 'latitude', lon: 'longitude', eleM: 'altitude' }),
  ),
  defineTableType(
    /(^|\/)heart_rate_\d{4}-\d\d-\d\d\.csv$/i,
    ['beats per minute'],
    [['hr', 'beats per minute', BEATS_BY_UNIT]],
  ),
  HEART_RATE_LOG_TYPE,
];

/** Returns `readSeries({startMs, endMs})`, which resolves the samples of an exercise. */
export function createFitbitSeriesReader(archive) {
  const getDate = ({ name }) => /\d{4}-\d\d-\d\d(?=[^/]*$)/.exec(name)[0];
  const sampleTypes = FITBIT_SAMPLE_TYPES.map(type => ({
    ...type,
    entriesByDate: new Map(archive.listEntries(type).map(entry => [getDate(entry), entry])),
  }));

  return async function readSeries(period) {
    const series = new TimedSeries();
    for (const { seriesNames, entriesByDate, listEntries, readSamples } of sampleTypes) {
      if (series.hasSamples(seriesNames[0])) continue;
      const samples = [];
      for (const entry of await listEntries(entriesByDate, period, archive))
        await archive.readEntry(entry, () => readSamples(entry, period, samples));
      // When phone and tracker both recorded, only the fuller source counts.
      for (const { timeMs, values } of selectLargestGroup(samples, ({ source }) => source)) {
        const timeS = (timeMs - period.startMs) / 1000;
        seriesNames.forEach((name, index) => series.addSample(name, timeS, values[index]));
      }
    }
    return series.buildSeries(archive.yieldIfDue);
  };
}
