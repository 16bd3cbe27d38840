import { z } from 'zod';
import { parseDateText } from '../dateText.js';
import {
  buildReading,
  buildSleepReading,
  defineOptional,
  KILOGRAMS_BY_UNIT,
  optionalNumber,
  sumSleepStagesS,
} from './exportFields.js';
import { defineJsonReadings } from './readingSources.js';

// An item without a value may lack its date too.
const dateTextSchema = z.string().default('');

const nightSchema = z.object({
  calendarDate: dateTextSchema,
  lightSleepSeconds: optionalNumber,
  deepSleepSeconds: optionalNumber,
  remSleepSeconds: optionalNumber,
});

function toSleepReading({ calendarDate, lightSleepSeconds, deepSleepSeconds, remSleepSeconds }) {
  const asleepS = sumSleepStagesS(lightSleepSeconds, deepSleepSeconds, remSleepSeconds);
  return asleepS ? buildSleepReading(parseDateText(calendarDate), asleepS) : null;
}

const daySchema = z.object({
  // Older exports wrap the date in an object.
  calendarDate: z.union([
    dateTextSchema,
    z.object({ date: z.string() }).transform(day => day.date),
  ]),
  currentDayRestingHeartRate: optionalNumber,
  restingHeartRate: optionalNumber,
});

// Where the day's own value is given, `restingHeartRate` is the mean of seven days.
function toRestHrReading({ calendarDate, currentDayRestingHeartRate, restingHeartRate }) {
  const restHr = currentDayRestingHeartRate ?? restingHeartRate;
  return restHr ? buildReading('restHr', parseDateText(calendarDate), restHr) : null;
}

const metricsSchema = z.object({
  metaData: z.object({ calendarDate: dateTextSchema }).prefault({}),
  weight: defineOptional(z.object({ weight: optionalNumber })),
});

const toWeightReading = ({ metaData, weight }) =>
  weight?.weight
    ? buildReading(
        'weight',
        parseDateText(metaData.calendarDate),
        weight.weight * KILOGRAMS_BY_UNIT.g,
      )
    : null;

export const GARMIN_READING_SOURCES = [
  defineJsonReadings(/(^|[/_])sleepData\.json$/i, nightSchema, toSleepReading),
  defineJsonReadings(/(^|\/)UDSFile[^/]*\.json$/i, daySchema, toRestHrReading),
  defineJsonReadings(/(^|[/_])userBioMetrics\.json$/i, metricsSchema, toWeightReading),
];
