// Recognises lists of workouts that Lapwing does not read, so that the result can name them.
import { findHeader } from './csvTable.js';

const DATE_PATTERN = /\d{4}[-/.]\d\d?[-/.]\d|\d[-/.]\d\d?[-/.]\d\d|\p{L}{3}\.? (\d\d?, )?\d{4}/u;
const CLOCK_DURATION_PATTERN = /^\d+:\d\d(:\d\d)?([.,]\d+)?$/;
const DATE_NAME_PATTERN = /date|start/;
const DURATION_NAME_PATTERN =
  /dura|durée|dauer|duur|(elapsed|moving|total|sport|workout).?(time|s$)/;
const DISTANCE_NAME_PATTERN = /d[iy]stan|afstand|strecke|matka|距離|距离|расстояние|^(km|miles)$/;
const SPORT_NAME_PATTERN = /^(activity|workout|exercise|sport)( ?(type|name))?$/;

function hasWorkoutColumns(names, cells = []) {
  const hasName = pattern => names.some(name => pattern.test(name));
  const hasCell = pattern => cells.some(cell => pattern.test(cell));
  return (
    (hasName(DATE_NAME_PATTERN) || hasCell(DATE_PATTERN)) &&
    (hasName(DURATION_NAME_PATTERN) || hasCell(CLOCK_DURATION_PATTERN)) &&
    (hasName(DISTANCE_NAME_PATTERN) || hasName(SPORT_NAME_PATTERN))
  );
}

// Garmin Connect translates its header. A row starts with type, date and whether it is a favourite.
const isGarminConnectTable = (_names, [, dateText, favoriteText]) =>
  /^\d{4}-\d\d-\d\d \d/.test(dateText) && /^(true|false)$/i.test(favoriteText);

const CSV_TESTS_BY_CODE = {
  unread_runkeeper: names => names.includes('route name') && names.includes('gpx file'),
  unread_garmin_table: (names, [cells = []]) =>
    ['activity type', 'favorite', 'title'].every(name => names.includes(name)) ||
    (isGarminConnectTable(names, cells) && hasWorkoutColumns(names, cells)),
  // A known export has tables of settings and of intervals, which have some of these columns.
  unread_table: (names, rows, hasExport) =>
    rows[0]?.length > 2 &&
    hasWorkoutColumns(names, rows[0]) &&
    (!hasExport || (rows.length > 1 && names.some(name => DISTANCE_NAME_PATTERN.test(name)))),
};

/** The error code that says what a CSV with this `head` is, or undefined. */
export const identifyUnreadCsv = (head, hasExport) =>
  Object.entries(CSV_TESTS_BY_CODE).find(([, isMatch]) =>
    findHeader(head, (names, rows) => (isMatch(names, rows, hasExport) ? names : null)),
  )?.[0];

export function identifyUnreadJson(head) {
  const keys = (head.toLowerCase().match(/"[\w -]+"(?=\s*:)/g) ?? []).map(key =>
    key.slice(1, -1).replaceAll('_', ' '),
  );
  return hasWorkoutColumns([...new Set(keys)]) ? 'unread_table' : undefined;
}

export const identifyUnreadXml = head =>
  /<(!DOCTYPE )?HealthData\b/.test(head) ? 'unread_apple_health' : undefined;
