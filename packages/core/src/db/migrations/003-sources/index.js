import { ACTIVITIES_SCHEMA } from './activities.js';
import { EQUIPMENT_SCHEMA } from './equipment.js';
import { RECORDS_SCHEMA } from './records.js';
import { SEGMENTS_SCHEMA } from './segments.js';
import { ROUTES_SCHEMA } from './routes.js';
import { TRACKS_SCHEMA } from './tracks.js';
import { VIEWS_SCHEMA } from './views.js';

// The tables `release1_*` hold the earlier rows until upgradeLibrary has converted them.
export const SOURCES_SCHEMA = [
  ...RECORDS_SCHEMA,
  ...ROUTES_SCHEMA,
  ...TRACKS_SCHEMA,
  ...SEGMENTS_SCHEMA,
  ...ACTIVITIES_SCHEMA,
  ...EQUIPMENT_SCHEMA,
  ...VIEWS_SCHEMA,
];
