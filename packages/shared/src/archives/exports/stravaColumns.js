// Strava translates the header of activities.csv, in part or whole, but keeps the order of its
// columns. Over the years it has inserted three before Filename, and added many after it.
import { isPlausibleHeader, nameByPosition } from '../csvTable.js';

// Until July 2019, these names lacked "Activity", and the only distance was in metres.
const OLD_NAMES = ['id', 'date', 'name', 'type', 'description', 'gear'];
const REQUIRED_OLD_NAMES = ['id', 'date', 'type', 'elapsed time', 'commute', 'gear', 'filename'];

const LEADING_NAMES = [
  'activity id',
  'activity date',
  'activity name',
  'activity type',
  'activity description',
  'elapsed time',
  'distance',
];
// Those between the leading ones and the gear, by the index of Filename.
const MIDDLE_NAMES_BY_INDEX = {
  9: ['commute'],
  10: ['relative effort', 'commute'],
  11: ['max heart rate', 'relative effort', 'commute'],
  12: ['max heart rate', 'relative effort', 'commute', 'activity private note'],
};
// These offsets count from Filename.
const REPEATED_NAMES_BY_OFFSET = { 3: 'elapsed time', 4: 'moving time', 5: 'distance' };
const DETAIL_NAMES_BY_OFFSET = {
  8: 'elevation gain',
  9: 'elevation loss',
  18: 'max heart rate',
  19: 'average heart rate',
  21: 'average watts',
  22: 'calories',
  31: 'perceived exertion',
  83: 'competition',
};
// Where the names before Filename occur again, in any language.
const REPEAT_OFFSETS_BY_NAME = {
  'elapsed time': 3,
  distance: 5,
  'max heart rate': 18,
  'relative effort': 25,
};
const MIN_WHOLE_COLUMN_COUNT = 40;
const TEMPERATURE_OFFSET_FROM_SECOND_COMMUTE = 6;

// The word "private" in the languages of Strava.
const PRIVATE_NOTE_PATTERN = /pri[vb]|лич|私|非公開|プライベート/;

// What pandas, R, Excel and databases add to the second of two equal names.
const REPEAT_SUFFIX_PATTERN = /(?<=\D)(\.+| |:)?\(?\d\d?\)?$/;

/** Whether Elapsed Time and Distance are repeated after Filename, as they have been since 2020. */
function hasRepeatedNames(names, filenameIndex) {
  const [timeName, distanceName] = names.slice(LEADING_NAMES.indexOf('elapsed time'));
  const [secondTimeName, movingTimeName, secondDistanceName] = names.slice(filenameIndex + 3);
  return Boolean(
    (timeName && secondTimeName === timeName) ||
    (distanceName && secondDistanceName === distanceName) ||
    movingTimeName === 'moving time',
  );
}

const isFlag = cell => /^(true|false)$/i.test(cell);

/** Without its gear column, a layout has Filename at the index that the previous layout has. */
function listMiddleNames(names, rows, filenameIndex) {
  const laterNames = MIDDLE_NAMES_BY_INDEX[filenameIndex + 1];
  const lacksGear =
    PRIVATE_NOTE_PATTERN.test(names[filenameIndex - 1]) || isFlag(rows[0]?.[filenameIndex - 1]);
  return lacksGear && laterNames
    ? laterNames
    : [...MIDDLE_NAMES_BY_INDEX[filenameIndex], 'activity gear'];
}

function listLayoutNames(names, rows, filenameIndex) {
  const middleNames = listMiddleNames(names, rows, filenameIndex);
  const layoutNames = [...LEADING_NAMES, ...middleNames, 'filename'];
  const hasShiftedColumns = Object.entries(REPEAT_OFFSETS_BY_NAME).some(([name, offset]) => {
    const headerName = names[layoutNames.indexOf(name)];
    return (
      headerName && ![-1, filenameIndex + offset].includes(names.indexOf(headerName, filenameIndex))
    );
  });
  if (hasShiftedColumns) return [];
  if (!hasRepeatedNames(names, filenameIndex)) return layoutNames;
  // In a table that has been cut short, any further column is the user's own.
  const isWhole = names.length >= MIN_WHOLE_COLUMN_COUNT;
  const namesByOffset = { ...REPEATED_NAMES_BY_OFFSET, ...(isWhole && DETAIL_NAMES_BY_OFFSET) };
  for (const [offset, name] of Object.entries(namesByOffset))
    layoutNames[filenameIndex + Number(offset)] = name;
  const commuteIndex = names.indexOf(names[layoutNames.indexOf('commute')], filenameIndex);
  if (commuteIndex > 0)
    layoutNames[commuteIndex + TEMPERATURE_OFFSET_FROM_SECOND_COMMUTE] = 'weather temperature';
  return layoutNames;
}

/** Filename shows by its values, by the repeated names after it, or by being the last column. */
function findFilenameIndex(names, rows) {
  const tests = [
    index => names[index] === 'filename',
    index => rows.some(cells => /^activities\/\S+$/.test(cells[index])),
    index => hasRepeatedNames(names, index),
    index => index === names.length - 1 && rows[0]?.slice(index - 3, index - 1).some(isFlag),
  ];
  const indexes = Object.keys(MIDDLE_NAMES_BY_INDEX).map(Number);
  return tests.map(test => indexes.find(test)).find(Boolean);
}

/** The first Distance is in the user's unit. A second one is in metres. */
function separateRepeatedNames(names, isOld) {
  return names.map((name, index) => {
    const isRepeated = names.indexOf(name) < index;
    if (name === 'distance') return isOld || isRepeated ? 'metres' : name;
    return isRepeated ? `second ${name}` : name;
  });
}

/** The layout of activities.csv, in any language and from any year. */
export function getStravaColumnNames(headerNames, rows) {
  const plainNames = headerNames.map(name =>
    name.replace(REPEAT_SUFFIX_PATTERN, '').replace(/\b\.\b/g, ' '),
  );
  // One column may have been renamed.
  const isOld = REQUIRED_OLD_NAMES.filter(name => !plainNames.includes(name)).length <= 1;
  const names = plainNames.map(name =>
    isOld && OLD_NAMES.includes(name) ? `activity ${name}` : name,
  );
  const hasKeyColumns =
    names.includes('activity id') ||
    names.includes('activity date') ||
    rows.some(([id, dateText]) => /^\d[\d.,E+]*$/.test(id) && /\d/.test(dateText));
  const filenameIndex =
    hasKeyColumns &&
    isPlausibleHeader(names, LEADING_NAMES.length) &&
    findFilenameIndex(names, rows);
  const columnNames = filenameIndex
    ? nameByPosition(names, listLayoutNames(names, rows, filenameIndex))
    : names;
  const isStrava = ['activity id', 'activity date'].every(name => columnNames.includes(name));
  return isStrava ? separateRepeatedNames(columnNames, isOld) : null;
}
