import { getMeasuredValue } from './activityValues.js';
import { TEXT_SORT_FIELDS } from '@lapwing/shared/list/listQuery.js';
import { MISSING_VALUE } from '../../i18n/numberFormat.js';

export const FIELD_QUANTITIES = {
  distanceM: 'distance',
  avgSpeedMps: 'speed',
  ascentM: 'elevation',
  avgHr: 'heartRate',
  avgPowerW: 'power',
  avgCadence: 'cadence',
};

/** The `{value, unit}` text of a `field` of a list row. */
export function formatRowValue(formatter, row, field) {
  if (field === 'durationS') return { value: formatter.formatDuration(row.durationS), unit: '' };
  if (TEXT_SORT_FIELDS.includes(field)) return { value: row[field] ?? MISSING_VALUE, unit: '' };
  if (!FIELD_QUANTITIES[field])
    return { value: formatter.formatNumber(getMeasuredValue(row, field)), unit: '' };
  return formatter.formatQuantityParts(FIELD_QUANTITIES[field], row[field], { sport: row.sport });
}

/** `[{field, value, unit}]` for those of distance, duration and heart rate that `row` has. */
export function listRowMetrics(formatter, row) {
  return ['distanceM', 'durationS', 'avgHr']
    .filter(field => row[field] > 0 || field === 'durationS')
    .map(field => ({ field, ...formatRowValue(formatter, row, field) }));
}
