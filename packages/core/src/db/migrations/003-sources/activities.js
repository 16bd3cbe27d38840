import { EQUIPMENT_SCHEMA } from '../001-initial/equipment.js';
import { LIST_SCHEMA } from '../001-initial/list.js';
import { ANALYSIS_INDEXES } from '../002-indexes/analysis.js';

const buildLinksSql = (tableName, columnName) =>
  `(SELECT group_concat(${columnName}, char(31)) FROM ${tableName} WHERE activityId = id)`;

// Dropping `activities` drops these too.
const INDEXES_AND_TRIGGERS = [...LIST_SCHEMA, ...EQUIPMENT_SCHEMA, ...ANALYSIS_INDEXES].filter(
  sql => / ON activities\s/.test(sql),
);

export const ACTIVITIES_SCHEMA = [
  `CREATE TABLE release1_activities AS SELECT id, updatedAtMs, updatedBy, deleted, isPurged, source,
      sport, subSport, isIndoor, details.*,
      ${buildLinksSql('activity_sources', 'sourceId')} AS sourceIds,
      ${buildLinksSql('activity_tags', 'tag')} AS tags,
      ${buildLinksSql('activity_equipment', 'equipmentId')} AS equipmentIds
    FROM activities JOIN activity_details details ON details.activityId = id ORDER BY startTimeMs DESC`,
  'DROP TABLE activities',
  'DROP TABLE activity_details',
  'DROP TABLE activity_sources',
  'DELETE FROM activity_tags',
  'DELETE FROM activity_equipment',

  // Everything below is derived from the source records. `sources` has those with a measurement.
  `CREATE TABLE sources (
    id TEXT PRIMARY KEY NOT NULL,
    groupId TEXT NOT NULL,
    trackId TEXT
  ) WITHOUT ROWID`,
  'CREATE INDEX sources_group ON sources (groupId)',
  'CREATE INDEX sources_track ON sources (trackId) WHERE trackId IS NOT NULL',
  // The keys of listMatchKeys.
  `CREATE TABLE source_keys (
    key TEXT NOT NULL,
    sourceId TEXT NOT NULL,
    PRIMARY KEY (key, sourceId)
  ) WITHOUT ROWID`,

  // The values that lists and totals read. A deleted row is in Recently deleted.
  `CREATE TABLE activities (
    id TEXT PRIMARY KEY NOT NULL,
    deleted INTEGER NOT NULL,
    source TEXT NOT NULL,
    sport TEXT NOT NULL,
    subSport TEXT,
    isIndoor INTEGER NOT NULL,
    startTimeMs INTEGER NOT NULL,
    utcOffsetS INTEGER NOT NULL,
    localDate TEXT NOT NULL,
    elapsedS INTEGER NOT NULL,
    durationS INTEGER NOT NULL,
    movingTimeS INTEGER NOT NULL,
    distanceM REAL NOT NULL,
    ascentM REAL,
    avgSpeedMps REAL,
    avgHr INTEGER,
    avgPowerW INTEGER,
    trainingLoad REAL NOT NULL,
    weatherTempC REAL,
    title TEXT NOT NULL,
    place TEXT,
    localStartMs INTEGER NOT NULL,
    country TEXT,
    tagKeys TEXT NOT NULL,
    titleKey TEXT NOT NULL,
    placeKey TEXT,
    avgCadence REAL,
    rpe INTEGER,
    deviceName TEXT,
    isRace INTEGER NOT NULL,
    multisportKey TEXT,
    customSportName TEXT,
    isSportGuessed INTEGER NOT NULL,
    updatedAtMs INTEGER NOT NULL,
    routeOutline TEXT,
    searchText TEXT NOT NULL
  )`,
  'CREATE INDEX activities_start ON activities (startTimeMs, id)',
  'CREATE INDEX activities_deleted ON activities (id) WHERE deleted = 1',
  'CREATE INDEX activities_guessed ON activities (startTimeMs) WHERE isSportGuessed = 1',
  ...INDEXES_AND_TRIGGERS,

  // The result of deriveActivity as JSON, with its `measurement` apart and without deriveLinks' part.
  // `hardware` repeats its `deviceNames` and `sensors`, which equipment rules read in bulk.
  `CREATE TABLE activity_details (
    activityId TEXT PRIMARY KEY NOT NULL,
    groupId TEXT NOT NULL,
    lat REAL,
    lon REAL,
    hardware TEXT NOT NULL,
    fields TEXT NOT NULL,
    measurement TEXT NOT NULL
  )`,
  'CREATE INDEX activity_details_group ON activity_details (groupId, activityId)',

  // The equipment slots that the user has decided, which no rule changes.
  `CREATE TABLE activity_chosen_slots (
    activityId TEXT NOT NULL,
    slot TEXT NOT NULL,
    PRIMARY KEY (activityId, slot)
  ) WITHOUT ROWID`,

  // The results of buildFindings, with `proposal` as JSON.
  `CREATE TABLE activity_findings (
    activityId TEXT NOT NULL,
    reason TEXT NOT NULL,
    proposal TEXT NOT NULL,
    PRIMARY KEY (activityId, reason)
  )`,

  // `dismissal` is the key of a finding, or the id of a source that is another activity.
  `CREATE TABLE activity_dismissals (
    activityId TEXT NOT NULL,
    dismissal TEXT NOT NULL,
    PRIMARY KEY (activityId, dismissal)
  ) WITHOUT ROWID`,
];
