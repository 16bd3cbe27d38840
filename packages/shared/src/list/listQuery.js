import { z } from 'zod';
import { ACTIVITY_SOURCES, SPORTS, SUB_SPORTS } from '../constants/sports.js';
import { areaSchema } from '../paths/area.js';
import { routeSchema } from '../paths/sameRoute.js';
import { defineNullable } from '../schemas/fields.js';
import { NAVIGABLE_RANGE, PERIOD_UNITS, PRESET_PERIODS } from './periods.js';

// Together these keep a filter's SQL under SQLite's 999 variables.
export const MAX_SEARCH_LENGTH = 200;
const MAX_CHOICE_COUNT = 100;
const MAX_EXCLUDED_COUNT = 40;

export const MAX_PAGE_SIZE = 1000;
const MAX_VIEW_NAME_LENGTH = 40;

export const TEXT_SORT_FIELDS = ['title', 'place', 'sport', 'equipment', 'tags', 'deviceName'];
export const SORT_FIELDS = [
  'date',
  'distanceM',
  'durationS',
  'avgSpeedMps',
  'ascentM',
  'avgHr',
  'avgPowerW',
  'trainingLoad',
  'avgCadence',
  'rpe',
  ...TEXT_SORT_FIELDS,
];
export const RANGE_FIELDS = [
  'distanceM',
  'durationS',
  'avgSpeedMps',
  'ascentM',
  'avgHr',
  'avgPowerW',
  'trainingLoad',
  'rpe',
];

export const VIEW_TYPES = ['list', 'calendar', 'totals', 'map'];
export const TOTALS_FIELDS = ['distanceM', 'durationS', 'ascentM'];

/** For each field that supports "is not", the field of the values that an activity must not have. */
export const EXCLUSION_FIELDS = {
  sports: 'excludedSports',
  subSports: 'excludedSubSports',
  countries: 'excludedCountries',
  places: 'excludedPlaces',
  tags: 'excludedTags',
  equipmentIds: 'excludedEquipmentIds',
};

export const getMaxChoiceCount = field =>
  Object.values(EXCLUSION_FIELDS).includes(field) ? MAX_EXCLUDED_COUNT : MAX_CHOICE_COUNT;

/** In a filter's `equipmentIds`, matches the activities that have no equipment. */
export const NO_EQUIPMENT_ID = 'none';

const defineChoices = schema => z.array(schema).max(MAX_CHOICE_COUNT).default([]);
const defineExclusions = schema => z.array(schema).max(MAX_EXCLUDED_COUNT).default([]);
const boundSchema = defineNullable(z.number().min(0));

/** Inclusive bounds in stored units; null is an open end. */
export const rangeSchema = z
  .strictObject({ min: boundSchema, max: boundSchema })
  .refine(({ min, max }) => min === null || max === null || min <= max, {
    path: ['max'],
    error: 'range_reversed',
  });

export const filterSchema = z
  .strictObject({
    search: z.string().max(MAX_SEARCH_LENGTH).default(''),
    sports: defineChoices(z.enum(SPORTS)),
    subSports: defineChoices(z.enum(SUB_SPORTS)),
    hasRoute: defineNullable(z.boolean()),
    period: z.enum([...PRESET_PERIODS, 'custom']).default('allTime'),
    fromDate: defineNullable(z.iso.date()),
    toDate: defineNullable(z.iso.date()),
    places: defineChoices(z.string()),
    countries: defineChoices(z.string()),
    tags: defineChoices(z.string()),
    tagMatch: z.enum(['any', 'all']).default('any'),
    equipmentIds: defineChoices(z.string()),
    sources: defineChoices(z.enum(ACTIVITY_SOURCES)),
    isIndoor: defineNullable(z.boolean()),
    isRace: defineNullable(z.boolean()),
    deviceNames: defineChoices(z.string()),
    // 0 is Sunday.
    weekdays: defineChoices(z.int().min(0).max(6)),
    excludedSports: defineExclusions(z.enum(SPORTS)),
    excludedSubSports: defineExclusions(z.enum(SUB_SPORTS)),
    excludedCountries: defineExclusions(z.string()),
    excludedPlaces: defineExclusions(z.string()),
    excludedTags: defineExclusions(z.string()),
    excludedEquipmentIds: defineExclusions(z.string()),
    area: defineNullable(areaSchema),
    route: defineNullable(routeSchema),
    ...Object.fromEntries(RANGE_FIELDS.map(field => [field, rangeSchema.prefault({})])),
  })
  .refine(({ period, fromDate, toDate }) => period === 'custom' || !(fromDate || toDate), {
    path: ['period'],
    error: 'must be "custom" when fromDate or toDate is set',
  });

export const sortSchema = z.strictObject({
  field: z.enum(SORT_FIELDS).default('date'),
  direction: z.enum(['asc', 'desc']).default('desc'),
});

// A row of a page is its own cursor. Without `id`, the cursor lies just before the rows it matches.
const cursorSchema = z.object({
  sortValue: z.union([z.number(), z.string()]).nullable(),
  localStartMs: z.number(),
  id: z.string().optional(),
});

export const pageRequestSchema = z.strictObject({
  filter: filterSchema.prefault({}),
  sort: sortSchema.prefault({}),
  cursor: defineNullable(cursorSchema),
  isBackward: z.boolean().default(false),
  limit: z.int().min(0).max(MAX_PAGE_SIZE).default(50),
});

const isNavigable = date =>
  date >= NAVIGABLE_RANGE.fromDate.slice(0, 4) && date <= NAVIGABLE_RANGE.toDate;

export const totalsRequestSchema = z.strictObject({
  filter: filterSchema.prefault({}),
  unit: z.enum(PERIOD_UNITS).default('month'),
  date: defineNullable(z.iso.date().refine(isNavigable)),
});

export const calendarRequestSchema = z.strictObject({
  filter: filterSchema.prefault({}),
  month: defineNullable(
    z
      .string()
      .regex(/^\d{4}-(0[1-9]|1[0-2])$/)
      .refine(isNavigable),
  ),
});

export const savedViewSchema = z.strictObject({
  name: z.string().trim().min(1).max(MAX_VIEW_NAME_LENGTH),
  viewType: z.enum(VIEW_TYPES).default('list'),
  filter: filterSchema.prefault({}),
  sort: sortSchema.prefault({}),
});

export const DEFAULT_FILTER = filterSchema.parse({});
export const DEFAULT_SORT = sortSchema.parse({});
