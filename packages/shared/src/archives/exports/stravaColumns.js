// Strava translates the header of activities.csv, in part or whole, but keeps the order of its
// columns. Over the years it has inserted three before Filename, and added many after it.
import { nameByPosition } from '../csvTable.js';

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
const NAMES_BY_FILENAME_OFFSET = {
  3: 'elapsed time',
  4: 'moving time',
  5: 'distance',
  8: 'elevation gain',
  9: 'elevation loss',
  18: 'max heart rate',
  19: 'average heart rate',
  21: 'average watts',
  22: 'calories',
  31: 'perceived exertion',
  83: 'competition',
};
const TEMPERATURE_OFFSET_FROM_SECOND_COMMUTE = 6;

// What pandas, R, Excel and databases add to the second of two equal names.
const REPEAT_SUFFIX_PATTERN = /(?<=\D)(\.+| |:)?\(?\d\d?\)?$/;

function listLayoutNames(names, filenameIndex) {
  const middleNames = MIDDLE_NAMES_BY_INDEX[filenameIndex];
  const layoutNames = [...LEADING_NAMES, ...middleNames, 'activity gear', 'filename'];
  for (const [offset, name] of Object.entries(NAMES_BY_FILENAME_OFFSET))
    layoutNames[filenameIndex + Number(offset)] = name;
  const commuteIndex = names.indexOf(names[layoutNames.indexOf('commute')], filenameIndex);
  if (commuteIndex > 0)
    layoutNames[commuteIndex + TEMPERATURE_OFFSET_FROM_SECOND_COMMUTE] = 'weather temperature';
  return layoutNames;
}

/** Filename shows by its values, by the repeated names after it, or by being the last column. */
function findFilenameIndex(names, rows) {
  const [timeName, distanceName] = names.slice(LEADING_NAMES.indexOf('elapsed time'));
  const isRepeat = (name, index) => name && names[index] === name;
  const isFlag = cell => /^(true|false)$/i.test(cell);
  const tests = [
    index => names[index] === 'filename',
    index => rows.some(cells => /^activities\/\S+$/.test(cells[index])),
    index => isRepeat(timeName, index + 3) || isRepeat(distanceName, index + 5),
    index => names[index + 3] === 'elapsed time' || names[index + 4] === 'moving time',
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
  const filenameIndex = hasKeyColumns && !/\d/.test(names[1]) && findFilenameIndex(names, rows);
  const columnNames = filenameIndex
    ? nameByPosition(names, listLayoutNames(names, filenameIndex))
    : names;
  const isStrava = ['activity id', 'activity date'].every(name => columnNames.includes(name));
  return isStrava ? separateRepeatedNames(columnNames, isOld) : null;
}
