import { z } from 'zod';
import { KILOGRAMS_PER_POUND } from '../../calc/units.js';
import { SECONDS_PER_MINUTE } from '../../constants/time.js';
import { requireColumns } from '../csvTable.js';
import { parseDateText } from '../dateText.js';
import { readJson } from '../entryText.js';
import { readDatedRows } from '../readDatedRows.js';
import {
  buildReading,
  buildSleepReading,
  KILOGRAMS_BY_UNIT,
  optionalNumber,
  optionalText,
} from './exportFields.js';

// A weight log has no unit. Weight over BMI is the squared height, which in kilograms stays below
// this value and in pounds exceeds it, for anyone between 1.42 and 2.09 m tall.
const MAX_SQUARED_HEIGHT_M2 = 4.4;

/** Fitbit writes MM/DD/YY in every locale. */
export const parseFitbitDate = text => parseDateText(text, false);

function toWeightReading({ date, time, weight, bmi }) {
  const isInKilograms = weight / bmi < MAX_SQUARED_HEIGHT_M2;
  const weightKg = isInKilograms ? weight : weight * KILOGRAMS_PER_POUND;
  return buildReading('weight', parseFitbitDate(`${date} ${time ?? ''}`), weightKg);
}

const JSON_SOURCES = [
  {
    pattern: /(^|\/)weight-[\d-]+\.json$/i,
    schema: z.object({
      date: z.string(),
      time: optionalText,
      weight: z.number(),
      bmi: optionalNumber,
    }),
    toReading: toWeightReading,
  },
  {
    pattern: /(^|\/)resting_heart_rate-[\d-]+\.json$/i,
    schema: z.object({ dateTime: z.string(), value: z.object({ value: optionalNumber }) }),
    toReading: ({ dateTime, value }) =>
      buildReading('restHr', parseFitbitDate(dateTime), value.value),
  },
  {
    pattern: /(^|\/)sleep-[\d-]+\.json$/i,
    schema: z.object({
      dateOfSleep: z.string(),
      endTime: optionalText,
      minutesAsleep: z.number().catch(0),
    }),
    toReading: ({ dateOfSleep, endTime, minutesAsleep }) =>
      buildSleepReading(
        parseFitbitDate(endTime ?? dateOfSleep),
        minutesAsleep * SECONDS_PER_MINUTE,
      ),
  },
];

// A weighing has a true time in UTC, whereas a daily value is stamped with midnight UTC.
const CSV_SOURCES = [
  {
    pattern: /(^|\/)weight[\d_-]*\.csv$/i,
    type: 'weight',
    columnName: 'weight grams',
    factorsByUnit: { ...KILOGRAMS_BY_UNIT, '': KILOGRAMS_BY_UNIT.g },
    isInstant: true,
  },
  {
    pattern: /(^|\/)daily_resting_heart_rate[\d_-]*\.csv$/i,
    type: 'restHr',
    columnName: 'beats per minute',
    factorsByUnit: { '': 1, bpm: 1 },
  },
];

export const FITBIT_READING_PATTERNS = [...JSON_SOURCES, ...CSV_SOURCES].map(
  ({ pattern }) => pattern,
);

export async function readFitbitReadings(archive, readings) {
  for (const { pattern, schema, toReading } of JSON_SOURCES) {
    await archive.readEntries(pattern, async entry => {
      for (const item of await readJson(entry, z.array(schema))) readings.push(toReading(item));
    });
  }
  for (const { pattern, type, columnName, factorsByUnit, isInstant } of CSV_SOURCES) {
    const layout = {
      getColumnNames: requireColumns('timestamp', columnName),
      dateColumnName: 'timestamp',
    };
    await archive.readEntries(pattern, entry =>
      readDatedRows(entry, layout, (row, { timeMs }) => {
        const utcOffsetS = isInstant ? archive.getUtcOffsetS(timeMs) : 0;
        const value = row.getQuantity(columnName, factorsByUnit);
        readings.push(buildReading(type, { timeMs, utcOffsetS }, value));
      }),
    );
  }
}
