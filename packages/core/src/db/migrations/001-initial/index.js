import { ACTIVITIES_SCHEMA } from './activities.js';
import { CONNECTIONS_SCHEMA } from './connections.js';
import { DETAIL_SCHEMA } from './detail.js';
import { EQUIPMENT_SCHEMA } from './equipment.js';
import { FOUNDATION_SCHEMA } from './foundation.js';
import { LIST_SCHEMA } from './list.js';
import { RECORD_SCHEMA } from './record.js';
import { SEGMENTS_SCHEMA } from './segments.js';
import { SYNC_SCHEMA } from './sync.js';
import { TRACKS_SCHEMA } from './tracks.js';
import { WATCH_SCHEMA } from './watch.js';

// The schema has no foreign keys: sync and restore deliver related records in any order.
export const INITIAL_SCHEMA = [
  ...FOUNDATION_SCHEMA,
  ...ACTIVITIES_SCHEMA,
  ...TRACKS_SCHEMA,
  ...LIST_SCHEMA,
  ...DETAIL_SCHEMA,
  ...RECORD_SCHEMA,
  ...WATCH_SCHEMA,
  ...EQUIPMENT_SCHEMA,
  ...SEGMENTS_SCHEMA,
  ...SYNC_SCHEMA,
  ...CONNECTIONS_SCHEMA,
];
