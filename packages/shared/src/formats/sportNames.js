import { SUB_SPORTS_BY_SPORT } from '../constants/sports.js';
import { formatLabel } from './labels.js';
import { INDOOR_TERMS, SPORT_TERMS, SUB_SPORT_TERMS } from './sportTerms.js';

// Names that mean a sport only as a whole type. Strava's GPX exports use the numbers.
const SPORT_NAMES_BY_TYPE = new Map([
  ['1', 'ride'],
  ['2', 'alpine ski'],
  ['3', 'backcountry ski'],
  ['4', 'hike'],
  ['5', 'ice skate'],
  ['6', 'inline skate'],
  ['7', 'nordic ski'],
  ['8', 'roller ski'],
  ['9', 'run'],
  ['10', 'walk'],
  ['12', 'snowboard'],
  ['13', 'snowshoe'],
  ['16', 'swim'],
  ['17', 'virtual ride'],
  ['18', 'e bike ride'],
  ['21', 'canoeing'],
  ['22', 'kayaking'],
  ['23', 'rowing'],
  ['24', 'stand up paddling'],
  ['car', 'driving'],
  ['course', 'run'],
  ['lopen', 'run'],
  ['rad', 'ride'],
  ['trek', 'hike'],
  ['ラン', 'run'],
]);

const MAX_NAME_LENGTH = 200;
const UNSPACED_SCRIPT_PATTERN = /[\u3040-\u9fff\uac00-\ud7af]/;

/** Returns lower-case words without diacritics, each between spaces. */
function normalizeWords(text) {
  const words = text
    .slice(0, MAX_NAME_LENGTH)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase();
  return ` ${words} `.replace(/[^a-z\u00df-\u1fff\u3040-\u9fff]+/g, ' ');
}

function compileTerm(term) {
  const isUnspaced = UNSPACED_SCRIPT_PATTERN.test(term);
  const getAffix = isOpen => (isOpen || isUnspaced ? '\\S*' : '');
  return (
    getAffix(term.startsWith('*')) + normalizeWords(term).trim() + getAffix(term.endsWith('*'))
  );
}

/** Finds `terms` in normalized words. They are compiled on first use, not at start-up. */
function createMatcher(terms) {
  let pattern = null;
  const getSource = () => terms.trim().split(/,\s*/).map(compileTerm).join('|');
  const getPattern = () => (pattern ??= new RegExp(` (?:${getSource()})(?= )`, 'g'));
  return {
    isMatch: words => words.search(getPattern()) >= 0,
    listMatches: words => words.match(getPattern()) ?? [],
    removeMatches: words => words.replace(getPattern(), ''),
  };
}

const SPORT_RULES = SPORT_TERMS.map(([sport, subSport, terms]) => ({
  sport,
  subSport,
  ...createMatcher(terms),
}));
const SUB_SPORT_RULES = SUB_SPORT_TERMS.map(([subSport, terms]) => ({
  subSport,
  ...createMatcher(terms),
}));
const hasIndoorTerm = createMatcher(INDOOR_TERMS).isMatch;

const findSubSport = (sport, words) =>
  SUB_SPORT_RULES.find(
    rule => SUB_SPORTS_BY_SPORT[sport].includes(rule.subSport) && rule.isMatch(words),
  )?.subSport ?? null;

/** The sport fields for an identifier such as `TABLE_TENNIS` or `tableTennis`; null without one. */
export function buildCustomSport(identifier) {
  if (!identifier) return null;
  const label = formatLabel(identifier.replace(/([a-z])([A-Z])/g, '$1 $2').toLowerCase());
  // Garmin Connect's type keys end in a version or in "ws", for winter sport.
  const customSportName = label.replace(/ (v\d|ws)$/, '').replace(/^Hiit$/, 'HIIT');
  return { sport: 'other', subSport: 'custom', customSportName };
}

/**
 * Returns a draft's `{sport, subSport, isIndoor}` for a sport name in any exporter's spelling and
 * in the common languages. A known sport that Lapwing does not list gets the sub-sport `custom` and
 * a `customSportName`. Returns null for a name that states no sport, such as "Workout".
 */
export function findSportByName(sportName) {
  const name = SPORT_NAMES_BY_TYPE.get(sportName?.toLowerCase()) ?? sportName;
  if (!name) return null;
  const words = normalizeWords(name);
  const rule = SPORT_RULES.find(({ isMatch }) => isMatch(words));
  if (!rule) return null;
  const subSport = rule.subSport ?? findSubSport(rule.sport, words);
  return {
    sport: rule.sport,
    subSport,
    isIndoor: subSport === 'virtual' || subSport === 'pool' || hasIndoorTerm(words),
    ...(subSport === 'custom' && buildCustomSport(name)),
  };
}

/** Like `findSportByName`, but a name that states no sport gives the sport `other`. */
export const classifySportName = name =>
  findSportByName(name) ?? { sport: 'other', subSport: null, isIndoor: false };

// In a title these more often name a place or a file, as in "Black Mountain ride" or "Track 3 run".
// A virtual run is usually a race that each runner does outdoors, alone. A treadmill is for
// walks as well as runs.
const VAGUE_TITLE_WORD_PATTERN =
  / (?:track|treadmill|mountain(?! bik)|virtual(?=.* run)|in a row|[ap]m)(?= )/g;

/** The `findSportByName` results for each sport that a free-text `title` mentions. */
export function listSportsInTitle(title) {
  if (!title) return [];
  const allWords = normalizeWords(title).replace(VAGUE_TITLE_WORD_PATTERN, '');
  const sports = [];
  let words = allWords;
  for (const rule of SPORT_RULES) {
    const term = rule.listMatches(words).at(-1);
    if (!term) continue;
    words = rule.removeMatches(words);
    const subSport = rule.subSport ?? findSubSport(rule.sport, allWords);
    if (subSport === 'custom') {
      // "Leiden Golf" names a sport, and "Golf Links Road" does not.
      if (allWords.endsWith(`${term} `)) sports.push(buildCustomSport(term.trim()));
    } else if (!sports.some(({ sport }) => sport === rule.sport)) {
      sports.push({ sport: rule.sport, subSport, isIndoor: subSport === 'virtual' });
    }
  }
  return sports;
}

export const isIndoorTitle = title => Boolean(title) && hasIndoorTerm(normalizeWords(title));
