import { z } from 'zod';
import {
  DATED_VALUE_NAMES,
  findZoneSetKey,
  getZoneSetName,
  ZONE_SET_KEYS,
} from '../athlete/profileHistory.js';
import { findEndDate, getValueOn, profileDateSchema } from '../athlete/timeline.js';
import { SPORTS } from '../constants/sports.js';
import { ZONE_COUNT, ZONE_METRICS } from '../constants/training.js';

const MAX_HR_BPM = 240;
const MAX_ZONE_POWER_W = 2500;
const MAX_ZONE_SPEED_MPS = 30;

const ftpSchema = z.int().min(30).max(700).nullable();

export const PROFILE_SHAPE = {
  maxHr: z.int().min(100).max(MAX_HR_BPM),
  restHr: z.int().min(25).max(150),
  ftpW: ftpSchema,
  runFtpW: ftpSchema,
  rowFtpW: ftpSchema,
  weightKg: z.number().min(20).max(400).nullable(),
};

const definePastDate = today => profileDateSchema.refine(date => date <= today, 'date_in_future');

/** A date, `today`, or null for all history. */
export const defineStartDate = today =>
  z.preprocess(date => (date === 'today' ? today : date), definePastDate(today)).nullish();

export const createProfileFormSchema = today =>
  z
    .object({ ...PROFILE_SHAPE, startDate: defineStartDate(today) })
    .refine(({ restHr, maxHr }) => restHr < maxHr, {
      path: ['restHr'],
      error: 'rest_hr_not_below_max_hr',
    });

export const createProfileChangesSchema = today =>
  z.strictObject(createProfileFormSchema(today).shape).partial();

export const zoneSetKeySchema = z.object({ sport: z.enum(SPORTS), metric: z.enum(ZONE_METRICS) });

const BOUND_SCHEMAS = {
  hr: z.int().min(0).max(MAX_HR_BPM),
  power: z.int().min(0).max(MAX_ZONE_POWER_W),
  pace: z.number().min(0).max(MAX_ZONE_SPEED_MPS, 'zone_speed_too_high'),
};

/** The lower bounds of zones 1 to 5, in bpm, watts or (for pace) m/s. */
const defineBounds = metric =>
  z
    .array(BOUND_SCHEMAS[metric])
    .length(ZONE_COUNT)
    .superRefine((bounds, context) => {
      const index = bounds.findIndex((bound, boundIndex) => bound <= bounds[boundIndex - 1]);
      const message = metric === 'pace' ? 'zone_speeds_not_ascending' : 'zone_bounds_not_ascending';
      if (index > 0) context.addIssue({ code: 'custom', path: [index], message });
    });

/** Adds the check that no zone in the field `boundsName` starts above `getMaxHr(values)`. */
const limitToMaxHr = (schema, boundsName, getMaxHr) =>
  schema.superRefine((values, context) => {
    if (context.issues.length > 0) return;
    const index = values[boundsName]?.findIndex(bound => bound > getMaxHr(values));
    if (index >= 0)
      context.addIssue({ code: 'custom', path: [boundsName, index], message: 'zone_above_max_hr' });
  });

/** `{bounds, startDate}` of custom zones, checked against the profile of their start date. */
export function createZoneInputSchema({ history, today }, metric) {
  const schema = z.object({ bounds: defineBounds(metric), startDate: defineStartDate(today) });
  const getMaxHr = ({ startDate }) => getValueOn(history.maxHr, startDate ?? today);
  return metric === 'hr' ? limitToMaxHr(schema, 'bounds', getMaxHr) : schema;
}

export const timelineNameSchema = z.enum([
  ...DATED_VALUE_NAMES,
  ...ZONE_SET_KEYS.map(getZoneSetName),
]);

export const entryKeySchema = z.object({
  name: timelineNameSchema,
  startDate: profileDateSchema.nullable(),
});

function defineEntrySchema(history, name, dateShape, getProfileDate) {
  const metric = findZoneSetKey(name)?.metric;
  const value = metric ? defineBounds(metric).nullable() : PROFILE_SHAPE[name];
  const schema = z.strictObject({ value, ...dateShape });
  const getMaxHr = entry => getValueOn(history.maxHr, getProfileDate(entry));
  return metric === 'hr' ? limitToMaxHr(schema, 'value', getMaxHr) : schema;
}

/** `{value, startDate}` that replaces an entry of the timeline `name`. The first keeps its null. */
export function createEntrySchema({ history, today }, { name, startDate }) {
  const isUnused = date => history[name].every(entry => entry.startDate !== date);
  // Another device's date can be ahead of this one's.
  const dateSchema = definePastDate(startDate > today ? startDate : today).refine(
    date => date === startDate || isUnused(date),
    'start_date_in_use',
  );
  return defineEntrySchema(
    history,
    name,
    { startDate: startDate ? dateSchema : z.null() },
    entry => entry.startDate ?? findEndDate(history[name], null) ?? today,
  );
}

/** `{value, endDate}` of an entry before the first of the timeline `name`. */
export function createEarlierEntrySchema({ history, today }, name) {
  const lastDate = findEndDate(history[name], null) ?? today;
  const endDate = profileDateSchema.refine(date => date < lastDate, 'end_date_too_late');
  return defineEntrySchema(history, name, { endDate }, entry => entry.endDate).refine(
    ({ value }) => value !== null,
    { path: ['value'], error: 'required' },
  );
}
