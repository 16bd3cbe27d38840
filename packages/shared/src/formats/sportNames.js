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
  const words = normalizeWords(term);
  if (UNSPACED_SCRIPT_PATTERN.test(term)) return words.trim();
  return words.slice(term.startsWith('*') ? 1 : 0, term.endsWith('*') ? -1 : undefined);
}

/** Returns a predicate on normalized words. The terms are compiled on first use, not at start-up. */
function createMatcher(terms) {
  let pattern = null;
  return words => {
    pattern ??= new RegExp(terms.trim().split(/,\s*/).map(compileTerm).join('|'));
    return pattern.test(words);
  };
}

const SPORT_RULES = SPORT_TERMS.map(([sport, subSport, terms]) => ({
  sport,
  subSport,
  isMatch: createMatcher(terms),
}));
const SUB_SPORT_RULES = SUB_SPORT_TERMS.map(([subSport, terms]) => ({
  subSport,
  isMatch: createMatcher(terms),
}));
const hasIndoorTerm = createMatcher(INDOOR_TERMS);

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
