import { SUB_SPORTS_BY_SPORT } from '../constants/sports.js';
import { guessSport, hasStrokeRate, isSportPlausible, measureMotion } from './guessSport.js';
import { hasRoute } from './sampleMotion.js';
import { isIndoorTitle, listSportsInTitle } from './sportNames.js';

// `sports` are those that the app or device records, the usual one first. `isIndoor` applies to a
// track without a route, and `isSimulated` says that any route is a game's or a video's.
const CREATOR_PROFILES = [
  {
    pattern:
      /zwift|rouvy|bkool|mywhoosh|\br ?gt\b|fulgaz|virtual ?training|virtugo|indievelo|trainingpeaks virtual|onelap|kinomap|\btacx/i,
    // Strava and Garmin Connect replace a file's creator, but keep the title that the game gave it.
    titlePattern: /^(zwift|rouvy|mywhoosh|bkool|fulgaz|kinomap)\s*[-:|–]|watopia/i,
    sports: ['ride', 'run', 'row'],
    isIndoor: true,
    isSimulated: true,
  },
  {
    pattern: /concept ?2|ergdata|ergzone|painsled|waterrower|rowing monitor|rowpro/i,
    sports: ['row'],
    isIndoor: true,
  },
  { pattern: /nielsen.?kellerman|speedcoach|crewnerd/i, sports: ['row'] },
  {
    pattern: /trainer ?road|sufferfest|systm|wattbike|perfpro|trainerday/i,
    sports: ['ride'],
    isIndoor: true,
  },
  { pattern: /peloton|technogym|\bifit|life fitness|precor|qdomyos/i, sports: [], isIndoor: true },
  {
    pattern: /treadmill|woodway/i,
    titlePattern: /treadmill/i,
    sports: ['run', 'walk'],
    isIndoor: true,
  },
  // Bike computers with GPS.
  {
    pattern: /(^|garmin )edge|elemnt (bolt|roam|ace)|hammerhead|karoo|bryton|lezyne|igpsport/i,
    sports: ['ride'],
    isIndoor: true,
  },
  { pattern: /\bsrm\b|cyclemeter|ride ?with ?gps|bikemap/i, sports: ['ride'] },
  { pattern: /stryd|runmeter|nike.*run/i, sports: ['run'] },
  // Their tracks at walking speed are hikes.
  {
    pattern: /alltrails|gaia ?gps|wikiloc|outdooractive|komoot|gpsmap|etrex/i,
    sports: [],
    isForHiking: true,
  },
];
const UNKNOWN_CREATOR = { sports: [] };

function findCreatorProfile(creatorNames, title) {
  const isCreator = ({ pattern, titlePattern }) =>
    titlePattern?.test(title) || creatorNames.some(name => name && pattern.test(name));
  return CREATOR_PROFILES.find(isCreator) ?? UNKNOWN_CREATOR;
}

/** The sport from the title, else from the creator, else from the motion; null if none tells. */
function inferSport(title, creator, motion) {
  const guess = guessSport(motion);
  const selectSport = candidates => {
    const plausibleSports = candidates.filter(candidate => isSportPlausible(candidate, motion));
    if (plausibleSports.length <= 1) return plausibleSports[0];
    const guessedSport = plausibleSports.find(({ sport }) => sport === guess?.sport);
    return { ...(guessedSport ?? plausibleSports[0]), isSportGuessed: true };
  };
  const isHike = creator.isForHiking && guess?.sport === 'walk';
  return (
    selectSport(listSportsInTitle(title)) ??
    selectSport(creator.sports.map(sport => ({ sport }))) ??
    (guess && { ...guess, ...(isHike && { sport: 'hike' }), isSportGuessed: true })
  );
}

/**
 * Returns the sport fields of a file reader's `draft`. `statedSport` is what the file's type says,
 * or null; `title` and `creatorNames` are its texts that may imply a sport.
 */
export function resolveSport(draft, { statedSport, title, creatorNames }) {
  const creator = findCreatorProfile(creatorNames, title);
  // TCX has no sport for rowing, so apps for rowing machines write "Biking".
  const isMislabelled =
    statedSport?.sport === 'ride' &&
    creator.sports[0] === 'row' &&
    hasStrokeRate(measureMotion(draft));
  const fields = {
    sport: 'other',
    subSport: null,
    isIndoor: false,
    ...(statedSport && !isMislabelled
      ? statedSport
      : inferSport(title, creator, measureMotion(draft))),
  };
  if (!draft.series.t) return fields;
  if (
    creator.isSimulated &&
    draft.series.lat &&
    SUB_SPORTS_BY_SPORT[fields.sport].includes('virtual')
  ) {
    return { ...fields, subSport: 'virtual', isIndoor: true };
  }
  fields.isIndoor ||= !hasRoute(draft.series) && (creator.isIndoor ?? isIndoorTitle(title));
  return fields;
}
