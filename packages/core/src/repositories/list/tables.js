import { savedViewSchema } from '@lapwing/shared/list/listQuery.js';
import { routeNameSchema, routeSchema } from '@lapwing/shared/paths/sameRoute.js';
import { z } from 'zod';
import { defineRecordTable } from '../defineRecordTable.js';

// The list parses these when it reads a view, so that a later release's filter does not stop a sync.
const settingsSchema = z.record(z.string(), z.unknown());

export const savedViewTable = defineRecordTable({
  tableName: 'saved_views',
  topics: ['savedViews'],
  shape: {
    name: savedViewSchema.shape.name,
    listFilter: settingsSchema,
    listSort: settingsSchema,
    viewType: z.string().default('list'),
  },
});

export const routeNameTable = defineRecordTable({
  tableName: 'route_names',
  topics: ['routeNames'],
  shape: { name: routeNameSchema.min(1), route: routeSchema },
});
