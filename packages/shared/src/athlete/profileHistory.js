// A history has a timeline for each of DATED_VALUE_NAMES, and under `<sport>:<metric>` one for each
// set of custom zones, whose value is null while the zones follow the profile.
import { computeDefaultZoneBounds } from '../calc/zones.js';
import { isFootSport, SPORTS } from '../constants/sports.js';
import { ZONE_METRICS } from '../constants/training.js';
import { getValueOn } from './timeline.js';

export const HEART_RATE_NAMES = ['maxHr', 'restHr'];
export const FTP_NAMES = ['ftpW', 'runFtpW', 'rowFtpW'];
export const DATED_VALUE_NAMES = [...HEART_RATE_NAMES, ...FTP_NAMES];

export const getZoneSetName = ({ sport, metric }) => `${sport}:${metric}`;

export const ZONE_SET_KEYS = SPORTS.flatMap(sport =>
  ZONE_METRICS.map(metric => ({ sport, metric })),
);

/** `{sport, metric}`, or undefined if `name` is one of DATED_VALUE_NAMES. */
export const findZoneSetKey = name => ZONE_SET_KEYS.find(key => getZoneSetName(key) === name);

/** A sport without an FTP of its own uses that of riding. */
export function getFtpName(sport) {
  if (isFootSport(sport)) return 'runFtpW';
  return sport === 'row' ? 'rowFtpW' : 'ftpW';
}

/** The sports whose loads and zones depend on one of DATED_VALUE_NAMES. */
export const listDependentSports = name =>
  SPORTS.filter(sport => HEART_RATE_NAMES.includes(name) || getFtpName(sport) === name);

export const isEmptyTimeline = timeline => timeline.every(({ value }) => value === null);

/** Whether `name` has never had a value of the user's, so that the next covers all history. */
export const isFirstValue = ({ history, isDefault }, name) =>
  HEART_RATE_NAMES.includes(name) ? isDefault : isEmptyTimeline(history[name]);

export function resolveProfile(history, date) {
  const values = Object.fromEntries(
    DATED_VALUE_NAMES.map(name => [name, getValueOn(history[name], date)]),
  );
  // Each of two devices can have changed one of the heart rates.
  return { ...values, restHr: Math.min(values.restHr, values.maxHr - 1) };
}

/** `{maxHr, restHr, ftpW}` for an activity of `sport` on `localDate`. */
export function resolveSportProfile(history, { sport, localDate }) {
  const profile = resolveProfile(history, localDate);
  return { maxHr: profile.maxHr, restHr: profile.restHr, ftpW: profile[getFtpName(sport)] };
}

/** `{sport, metric, bounds, isCustom}`. `bounds` is null if nothing defines the zones. */
export function resolveZoneSet(history, { sport, metric }, localDate) {
  const customBounds = getValueOn(history[getZoneSetName({ sport, metric })], localDate);
  const bounds =
    customBounds ??
    computeDefaultZoneBounds(metric, resolveSportProfile(history, { sport, localDate }));
  return { sport, metric, bounds, isCustom: customBounds !== null };
}

export const resolveBoundsByMetric = (history, { sport, localDate }) =>
  Object.fromEntries(
    ZONE_METRICS.map(metric => [
      metric,
      resolveZoneSet(history, { sport, metric }, localDate).bounds,
    ]),
  );
