import { buildRecordTableSql } from './versioning.js';

const SORT_KEYS_SQL = {
  distanceM: 'round(distanceM * 1000)',
  durationS: 'durationS',
  avgSpeedMps: 'round(avgSpeedMps * 1000000)',
  ascentM: 'round(ascentM * 1000)',
  avgHr: 'avgHr',
  avgPowerW: 'avgPowerW',
  trainingLoad: 'round(trainingLoad * 1000)',
  title: 'titleKey',
  place: 'placeKey',
  sport: 'sport',
};

export const LIST_SCHEMA = [
  'CREATE INDEX activities_by_date ON activities (localStartMs) WHERE deleted = 0',
  ...Object.entries(SORT_KEYS_SQL).map(
    ([field, keySql]) =>
      `CREATE INDEX activities_by_${field} ON activities (${keySql}, localStartMs) WHERE deleted = 0`,
  ),
  ...buildRecordTableSql(
    'saved_views',
    'name TEXT NOT NULL, listFilter TEXT NOT NULL, listSort TEXT NOT NULL',
  ),
  ...buildRecordTableSql('attention_dismissals', 'reason TEXT NOT NULL'),
];
