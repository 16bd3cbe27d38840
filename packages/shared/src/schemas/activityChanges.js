import { z } from 'zod';
import {
  MAX_DISTANCE_M,
  MAX_DURATION_S,
  MAX_NOTES_LENGTH,
  MAX_START_TIME_MS,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_START_TIME_MS,
} from '../constants/limits.js';
import { SPORTS, SUB_SPORTS } from '../constants/sports.js';

/** The fields of an activity that the user can edit. */
export const activityChangesSchema = z
  .strictObject({
    title: z.string().trim().max(MAX_TITLE_LENGTH),
    sport: z.enum(SPORTS),
    subSport: z.enum(SUB_SPORTS).nullable(),
    isIndoor: z.boolean(),
    notes: z.string().trim().max(MAX_NOTES_LENGTH),
    tags: z.array(z.string().trim().max(MAX_TAG_LENGTH)).max(MAX_TAG_COUNT),
    rpe: z.int().min(1).max(10).nullable(),
    equipmentIds: z.array(z.string().min(1).max(100)).max(100),
    place: z.string().trim().max(MAX_TITLE_LENGTH).nullable(),
    startTimeMs: z.int().min(MIN_START_TIME_MS).max(MAX_START_TIME_MS),
    distanceM: z.number().min(0).max(MAX_DISTANCE_M),
    durationS: z.int().min(0).max(MAX_DURATION_S),
  })
  .partial();
