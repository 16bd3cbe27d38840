import { UNIT_SYSTEMS } from '@lapwing/shared/calc/units.js';
import { SPORTS, SUB_SPORTS_BY_SPORT } from '@lapwing/shared/constants/sports.js';
import { sortSchema, TOTALS_FIELDS, VIEW_TYPES } from '@lapwing/shared/list/listQuery.js';
import { PERIOD_UNITS } from '@lapwing/shared/list/periods.js';
import { customSportNameSchema } from '@lapwing/shared/schemas/fields.js';
import { limitSchema } from '@lapwing/shared/schemas/recording.js';
import { lengthSchema } from '@lapwing/shared/workouts/workoutSchema.js';
import { createAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { THEME_MODES } from '../settings/settingsSlice.js';

const sportSchema = z.enum(SPORTS);
const otherSubSportSchema = z.enum(SUB_SPORTS_BY_SPORT.other);
const unitSystemSchema = z.enum(UNIT_SYSTEMS);
const namesSchema = z.array(z.string());
const defineFields = shape => z.object(shape).partial();
const defineBySport = schema => z.partialRecord(sportSchema, schema);

/** What a backup carries of each persisted slice. Invalid state would break the app at each start. */
const DEVICE_SETTINGS_SCHEMAS = {
  settings: defineFields({ unitSystem: unitSystemSchema, themeMode: z.enum(THEME_MODES) }),
  recordSettings: defineFields({
    sport: sportSchema,
    subSport: otherSubSportSchema.nullable(),
    customSportName: customSportNameSchema,
    isIndoorBySport: z.partialRecord(
      z.enum([...SPORTS, ...otherSubSportSchema.options]),
      z.boolean(),
    ),
    fieldNamesBySport: defineBySport(namesSchema),
    hasAutoPause: z.boolean(),
    hasSpokenSplits: z.boolean(),
    hasSpokenLaps: z.boolean(),
    autoLapUnitSystem: unitSystemSchema.nullable(),
    autoLapLength: lengthSchema.nullable(),
    limits: z.array(limitSchema),
    workoutId: z.string().nullable(),
    keepsScreenOn: z.boolean(),
  }),
  chartChoices: defineBySport(
    defineFields({
      seriesNames: namesSchema,
      fallbackSeriesNames: namesSchema,
      xAxisName: z.enum(['time', 'distance']),
      colorSeriesName: z.string(),
    }),
  ),
  // Without the filter, which would hide activities that have just been restored.
  listView: defineFields({
    sort: sortSchema,
    viewType: z.enum(VIEW_TYPES),
    totalsUnit: z.enum(PERIOD_UNITS),
    totalsField: z.enum(TOTALS_FIELDS),
  }),
  analysis: defineFields({ trayIds: namesSchema, plannedLoad: z.number().nonnegative() }),
  tableColumns: z.record(z.string(), z.boolean()),
};

/** The valid settings in `slices`, which is the store's state or a backup's `deviceSettings`. */
export function pickDeviceSettings(slices) {
  return Object.fromEntries(
    Object.entries(DEVICE_SETTINGS_SCHEMAS).map(([name, schema]) => [
      name,
      schema.safeParse(slices[name]).data ?? {},
    ]),
  );
}

export const restoreDeviceSettings = createAction('device/restoreSettings');

/** Applies `restoreDeviceSettings` to the store's whole state. */
export function reduceDeviceSettings(state, action) {
  if (!restoreDeviceSettings.match(action)) return state;
  const slices = Object.entries(pickDeviceSettings(action.payload)).map(([name, settings]) => [
    name,
    { ...state[name], ...settings },
  ]);
  return { ...state, ...Object.fromEntries(slices) };
}
