import { entitlementSchema } from '@lapwing/shared/subscription/entitlement.js';
import { encodedTracksSchema, MAX_CHUNK_COUNT } from '@lapwing/shared/sync/encodedTracks.js';
import { recordIdSchema } from '@lapwing/shared/records/recordType.js';
import { skippedItemSchema } from '@lapwing/shared/records/skippedItems.js';
import { z } from 'zod';
import { MAX_BATCH_RECORD_COUNT } from '../../records/createRecordExchange.js';

/** How long the desktop holds a `waitForChanges` call open. */
export const WAIT_DURATION_MS = 25_000;

export const CALL_TIMEOUT_MS = 60_000;

export const MAX_SKIPPED_ITEM_COUNT = MAX_BATCH_RECORD_COUNT;

const MAX_TABLE_COUNT = 100;

const countSchema = z.int().nonnegative();
const chunkIndexSchema = countSchema.max(MAX_CHUNK_COUNT);

const cursorSchema = z
  .record(recordIdSchema, z.tuple([z.int(), recordIdSchema.or(z.literal(''))]))
  .refine(cursor => Object.keys(cursor).length <= MAX_TABLE_COUNT);

const skippedItemsSchema = z.array(skippedItemSchema).max(MAX_SKIPPED_ITEM_COUNT).default([]);

/** How far each device's change feed has been merged by the other, and what was left out up to there. */
const cursorsSchema = z.object({
  phone: cursorSchema,
  desktop: cursorSchema,
  skippedItems: skippedItemsSchema,
});

export const INITIAL_CURSORS = { phone: {}, desktop: {} };

const trackRequestSchema = z.object({
  trackIds: z.array(recordIdSchema).min(1).max(MAX_BATCH_RECORD_COUNT),
  startChunkIndex: chunkIndexSchema,
  endChunkIndex: chunkIndexSchema,
});

// The record exchange validates the records themselves.
const batchSchema = z.object({ recordsByTable: z.record(z.string(), z.array(z.unknown())) });

const mergeStatusSchema = z.object({
  trackRequest: trackRequestSchema.optional(),
  skippedItems: skippedItemsSchema,
});

/** What the phone can call on the desktop inside a session. */
export const METHOD_SCHEMAS = {
  readCursors: { params: z.undefined(), result: cursorsSchema },
  readChanges: {
    params: cursorSchema,
    result: batchSchema.extend({
      skippedItems: skippedItemsSchema,
      cursor: cursorSchema,
      remainingCount: countSchema,
    }),
  },
  readTracks: { params: trackRequestSchema, result: encodedTracksSchema },
  mergeChanges: { params: batchSchema, result: mergeStatusSchema },
  mergeTracks: { params: encodedTracksSchema, result: mergeStatusSchema },
  saveProgress: {
    params: z.object({
      cursors: cursorsSchema,
      progress: z.object({ completedCount: countSchema, totalCount: countSchema }),
      isComplete: z.boolean(),
      entitlement: entitlementSchema,
    }),
    result: entitlementSchema.shape.expiresAt,
  },
  waitForChanges: { params: cursorSchema, result: z.boolean() },
  unpair: { params: z.undefined(), result: z.undefined() },
};

export const callSchema = z.object({
  method: z.enum(Object.keys(METHOD_SCHEMAS)),
  params: z.unknown().optional(),
});
