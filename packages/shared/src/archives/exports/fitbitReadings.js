import { z } from 'zod';
import { KILOGRAMS_PER_POUND } from '../../calc/units.js';
import { SECONDS_PER_MINUTE } from '../../constants/time.js';
import { requireColumns } from '../csvTable.js';
import { parseDateText } from '../dateText.js';
import { readJsonItems } from '../entryJson.js';
import { createValueError } from '../rowErrors.js';
import {
  BEATS_BY_UNIT,
  buildReading,
  buildSleepReading,
  KILOGRAMS_BY_UNIT,
  numberSchema,
  optionalNumber,
  optionalText,
  parseItem,
} from './exportFields.js';
import { defineCsvReadings, defineJsonReadings, readReadings } from './readingSources.js';

// A weight log has no unit. Weight over BMI is the squared height, which in kilograms stays below
// this value and in pounds exceeds it, for anyone between 1.42 and 2.09 m tall.
const MAX_SQUARED_HEIGHT_M2 = 4.4;
// Between these values, an adult's weight is common in both kilograms and pounds.
const AMBIGUOUS_WEIGHTS = { min: 100, max: 140 };
const MILLISECONDS_BY_UNIT = { '': 1, ms: 1 };

/** Fitbit writes MM/DD/YY in every locale. */
export const parseFitbitDate = text => parseDateText(text, () => false);

const WEIGHT_LOG_TYPE = { pattern: /(^|\/)weight-[\d-]+\.json$/i };
const weighingSchema = z.object({
  date: z.string(),
  time: optionalText,
  weight: numberSchema,
  bmi: optionalNumber,
});

const hasKilogramBmi = ({ weight, bmi }) => weight / bmi < MAX_SQUARED_HEIGHT_M2;

/** A weighing without a BMI has the unit of most others, which a first pass determines. */
async function readWeightLogs(archive) {
  const visitWeighings = visitWeighing =>
    archive.readEntries(WEIGHT_LOG_TYPE, entry =>
      readJsonItems(entry, item => visitWeighing(parseItem(weighingSchema, item))),
    );
  // Each is the number of weighings that suggest kilograms, less those that suggest pounds.
  let [bmiBalance, weightBalance] = [0, 0];
  await visitWeighings(weighing => {
    if (!(weighing.weight > 0)) return;
    if (weighing.bmi) bmiBalance += hasKilogramBmi(weighing) ? 1 : -1;
    if (weighing.weight < AMBIGUOUS_WEIGHTS.min) weightBalance += 1;
    if (weighing.weight > AMBIGUOUS_WEIGHTS.max) weightBalance -= 1;
  });
  const balance = bmiBalance || weightBalance;
  await visitWeighings(weighing => {
    const { date, time, weight, bmi } = weighing;
    if (weight > 0 && !bmi && balance === 0) throw createValueError('ambiguous_weight', weight);
    const isInKilograms = bmi ? hasKilogramBmi(weighing) : balance > 0;
    const weightKg = isInKilograms ? weight : weight * KILOGRAMS_PER_POUND;
    archive.addReading(buildReading('weight', parseFitbitDate(`${date} ${time ?? ''}`), weightKg));
  });
}

// A weighing has a true time in UTC, whereas a daily value is stamped with midnight UTC.
const defineColumnReadings = (pattern, type, columnName, factorsByUnit) =>
  defineCsvReadings(pattern, requireColumns('timestamp', columnName), (row, getUtcOffsetS) => {
    const { timeMs } = row.getTime('timestamp');
    const utcOffsetS = type === 'weight' ? getUtcOffsetS(timeMs) : 0;
    return buildReading(type, { timeMs, utcOffsetS }, row.getQuantity(columnName, factorsByUnit));
  });

const READING_SOURCES = [
  defineJsonReadings(
    /(^|\/)resting_heart_rate-[\d-]+\.json$/i,
    z.object({ dateTime: z.string(), value: z.object({ value: numberSchema.nullable() }) }),
    ({ dateTime, value }) => buildReading('restHr', parseFitbitDate(dateTime), value.value),
  ),
  defineJsonReadings(
    /(^|\/)sleep-[\d-]+\.json$/i,
    z.object({ dateOfSleep: z.string(), endTime: optionalText, minutesAsleep: numberSchema }),
    ({ dateOfSleep, endTime, minutesAsleep }) =>
      buildSleepReading(parseDateText(endTime || dateOfSleep), minutesAsleep * SECONDS_PER_MINUTE),
  ),
  defineColumnReadings(/(^|\/)weight[\d_-]*\.csv$/i, 'weight', 'weight grams', {
    ...KILOGRAMS_BY_UNIT,
    '': KILOGRAMS_BY_UNIT.g,
  }),
  defineColumnReadings(
    /(^|\/)daily_resting_heart_rate[\d_-]*\.csv$/i,
    'restHr',
    'beats per minute',
    BEATS_BY_UNIT,
  ),
  // These two hold the same value. Older exports have only the second.
  defineColumnReadings(
    /(^|\/)daily_heart_rate_variability[\d_-]*\.csv$/i,
    'hrv',
    'average heart rate variability milliseconds',
    MILLISECONDS_BY_UNIT,
  ),
  defineColumnReadings(
    /(^|\/)Daily Heart Rate Variability Summary[^/]*\.csv$/i,
    'hrv',
    'rmssd',
    MILLISECONDS_BY_UNIT,
  ),
];

export const FITBIT_READING_TYPES = [WEIGHT_LOG_TYPE, ...READING_SOURCES];

export async function readFitbitReadings(archive) {
  await readWeightLogs(archive);
  await readReadings(archive, READING_SOURCES);
}
