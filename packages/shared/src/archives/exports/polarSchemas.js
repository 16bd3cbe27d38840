// Polar has written two layouts. Where a field has two names, the first is the newer one.
import { parse as parseDuration } from 'tinyduration';
import { z } from 'zod';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '../../constants/time.js';
import {
  defineOptional,
  numberSchema,
  optionalId,
  optionalNumber,
  optionalText,
} from './exportFields.js';

const defineList = schema => z.array(schema).catch([]);
const defineObject = shape => defineOptional(z.object(shape));
// Sample lists are too long to validate value by value. TimedSeries ignores what is not a number.
const sampleListSchema = z.instanceof(Array).catch([]);

export const durationSSchema = defineOptional(
  z.iso.duration().transform(text => {
    const { hours = 0, minutes = 0, seconds = 0 } = parseDuration(text);
    return hours * SECONDS_PER_HOUR + minutes * SECONDS_PER_MINUTE + seconds;
  }),
);

const offsetMinutesSchema = defineOptional(
  numberSchema.pipe(z.int().min(-840).max(840).multipleOf(15)),
);

const intervalShape = {
  durationMillis: optionalNumber,
  duration: durationSSchema,
  distanceMeters: optionalNumber,
  distance: optionalNumber,
};
const lapSchema = z.object(intervalShape);

export const exerciseSchema = z.object({
  ...intervalShape,
  startTime: optionalText,
  stopTime: optionalText,
  timezoneOffsetMinutes: offsetMinutesSchema,
  timezoneOffset: offsetMinutesSchema,
  timeZoneOffset: offsetMinutesSchema,
  ascentMeters: optionalNumber,
  ascent: optionalNumber,
  descentMeters: optionalNumber,
  descent: optionalNumber,
  sport: defineOptional(z.union([z.object({ id: optionalId }), z.string()])),
  calories: optionalNumber,
  kiloCalories: optionalNumber,
  heartRate: defineObject({ avg: optionalNumber, max: optionalNumber }),
  power: defineObject({ avg: optionalNumber, max: optionalNumber }),
  laps: defineOptional(
    z.union([
      z.object({ laps: defineList(lapSchema), autoLaps: defineList(lapSchema) }),
      z.array(lapSchema),
    ]),
  ),
  autoLaps: defineList(lapSchema),
  pauseTimes: defineList(z.object({ startTime: z.string(), endTime: z.string() })),
  samples: z.record(z.string(), sampleListSchema).catch({}),
  routes: defineObject({
    route: z.object({ startTime: optionalText, wayPoints: sampleListSchema }).optional(),
  }),
});

const physiqueSchema = defineObject({ weightKg: optionalNumber, 'weight, kg': optionalNumber });

export const sessionSchema = exerciseSchema.extend({
  name: optionalText,
  note: optionalText,
  hrAvg: optionalNumber,
  averageHeartRate: optionalNumber,
  hrMax: optionalNumber,
  maximumHeartRate: optionalNumber,
  product: defineObject({ modelName: optionalText }),
  physicalInformation: physiqueSchema,
  physicalInformationSnapshot: physiqueSchema,
  exercises: z.array(z.unknown()).default([]),
});

export const nightSchema = z.object({
  night: z.string(),
  evaluation: defineObject({ asleepDuration: durationSSchema }),
  sleepResult: defineObject({ hypnogram: defineObject({ sleepEnd: optionalText }) }),
});
