import { findZoneSetKey, HEART_RATE_NAMES } from '@lapwing/shared/athlete/profileHistory.js';
import { findEndDate } from '@lapwing/shared/athlete/timeline.js';
import { i18n } from '../../../i18n/i18n.js';
import { describeZoneSet, formatZoneSetTitle } from '../zones/describeZoneSet.js';

export const getValueQuantity = name => (HEART_RATE_NAMES.includes(name) ? 'heartRate' : 'power');

export function formatTimelineTitle(name, formatter) {
  const zoneSetKey = findZoneSetKey(name);
  return zoneSetKey
    ? formatZoneSetTitle(zoneSetKey, formatter)
    : i18n.t(`settings:profile.${name}.label`);
}

export function formatEntryValue(name, value, formatter) {
  const zoneSetKey = findZoneSetKey(name);
  if (value === null) {
    const followsProfile = zoneSetKey && zoneSetKey.metric !== 'pace';
    return i18n.t(followsProfile ? 'settings:zones.fromProfile' : 'settings:history.notSet');
  }
  if (!zoneSetKey) return formatter.formatQuantity(getValueQuantity(name), value);
  const { ranges } = describeZoneSet({ ...zoneSetKey, bounds: value }, formatter);
  return `${ranges.map(({ from }) => from).join(' · ')} ${ranges[0].unit}`;
}

/** The period of the entry of `timeline` that has `startDate`. */
export function formatEntryPeriod(timeline, startDate, { formatDate }) {
  const endDate = findEndDate(timeline, startDate);
  const [start, end] = [startDate, endDate].map(date => date && formatDate(date));
  if (!start) return i18n.t(end ? 'settings:history.until' : 'settings:history.always', { end });
  if (start === end) return start;
  return i18n.t(end ? 'settings:history.between' : 'settings:history.since', { start, end });
}
