import { SUB_SPORTS_BY_SPORT } from '../constants/sports.js';

// Strava's exports name the sport by number.
const STRAVA_SPORT_NAMES = new Map([
  ['1', 'ride'],
  ['4', 'hike'],
  ['9', 'run'],
  ['10', 'walk'],
  ['16', 'swim'],
  ['17', 'virtual ride'],
  ['18', 'e bike ride'],
  ['23', 'rowing'],
]);

// The first match wins. Some exporters write the name in the user's language.
const SPORT_PATTERNS = [
  ['other', /motor|horse|wheelchair|\bski|langlauf|skat/],
  ['run', /run|jog|treadmill|lauf|course a pied|corsa|correr|carrera|corrida|hardlopen/],
  ['ride', /cycl|bik|ride|riding|\bbmx|\bmtb|\bvtt|spinning|\brad|rennrad|velo|cicl|\bbici|fiets/],
  ['swim', /swim|schwimm|natation|natacion|nuoto|zwem/],
  ['hike', /hik|trek|wander|randonn|senderismo|escursion/],
  ['walk', /walk|gehen|spazier|marche|camin|cammin|wandel/],
  ['row', /\brow|rowing|ruder|aviron|\bremo\b|canottaggio|roei/],
  ['strength', /strength|weight|kraft|musculation/],
];

const SUB_SPORT_PATTERNS = [
  ['virtual', /virtual/],
  ['ebike', /\be ?(mountain ?)?bik|\be ?mtb|electric/],
  ['trail', /trail/],
  ['track', /track/],
  ['mountain', /mountain|\bmtb|\bvtt/],
  ['gravel', /gravel/],
  ['openWater', /open ?water/],
  ['pool', /pool|\blap/],
];

const INDOOR_PATTERN = /indoor|treadmill|virtual|spinning|pool|lap swim/;

/** Returns `{sport, subSport, isIndoor}` for a sport name in any exporter's spelling. */
export function classifySportName(name = '') {
  const words = (STRAVA_SPORT_NAMES.get(name) ?? name)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[_-]/g, ' ')
    .toLowerCase();
  const [sport] = SPORT_PATTERNS.find(([, pattern]) => pattern.test(words)) ?? ['other'];
  const [subSport] = SUB_SPORT_PATTERNS.find(
    ([candidate, pattern]) => SUB_SPORTS_BY_SPORT[sport].includes(candidate) && pattern.test(words),
  ) ?? [null];
  return { sport, subSport, isIndoor: INDOOR_PATTERN.test(words) };
}
