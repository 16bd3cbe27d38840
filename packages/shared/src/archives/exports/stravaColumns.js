// Strava translates the header of activities.csv but keeps the order of its columns.
const LEADING_NAMES = [
  'activity id',
  'activity date',
  'activity name',
  'activity type',
  'activity description',
];
const ELAPSED_TIME_INDEX = 5;

// By their distance from the second "Elapsed Time" column.
const NAMES_BY_OFFSET = new Map([
  [-4, 'activity gear'],
  [-3, 'filename'],
  [0, 'elapsed time'],
  [1, 'moving time'],
  [2, 'distance'],
  [5, 'elevation gain'],
  [6, 'elevation loss'],
  [15, 'max heart rate'],
  [16, 'average heart rate'],
  [18, 'average watts'],
  [19, 'calories'],
  [28, 'perceived exertion'],
  [35, 'commute'],
  [41, 'weather temperature'],
]);
// Older exports have no private note, and one column less before the second "Elapsed Time".
const PRIVATE_NOTE_INDEX = 10;
const PRIVATE_NOTE_OFFSET = -5;

/** The English names of a header row in any language, or null if it is not Strava's header. */
export function getStravaColumnNames(names) {
  if (names.includes('activity id') && names.includes('activity date')) return names;
  const [timeName, distanceName] = names.slice(ELAPSED_TIME_INDEX);
  const anchorIndex = names.indexOf(timeName, ELAPSED_TIME_INDEX + 1);
  const isHeader = timeName && anchorIndex > 0 && names[anchorIndex + 2] === distanceName;
  if (!isHeader || /\d/.test(timeName)) return null;
  return names.map((_, index) => {
    const offset = index - anchorIndex;
    if (index === PRIVATE_NOTE_INDEX && offset === PRIVATE_NOTE_OFFSET)
      return 'activity private note';
    if (index === ELAPSED_TIME_INDEX + 1) return 'distance';
    return LEADING_NAMES[index] ?? NAMES_BY_OFFSET.get(offset);
  });
}
