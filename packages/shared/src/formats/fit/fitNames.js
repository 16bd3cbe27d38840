import {
  getFitGarminProductDisplayName,
  getFitManufacturerName,
  getFitSportName,
  getFitSubSportName,
} from 'fit-file-parser/profile';
import { isDownhillSport, pickSportFields } from '../../constants/sports.js';
import { formatLabel } from '../labels.js';
import { buildCustomSport, findSportByName } from '../sportNames.js';

const SPORTS_BY_FIT_NAME = {
  running: 'run',
  cycling: 'ride',
  e_biking: 'ride',
  swimming: 'swim',
  walking: 'walk',
  rowing: 'row',
  hiking: 'hike',
  indoor_rowing: 'row',
  indoor_running: 'run',
  indoor_cycling: 'ride',
  indoor_walking: 'walk',
  strength_training: 'strength',
};

const SUB_SPORTS_BY_FIT_NAME = {
  e_biking: 'ebike',
  e_bike_fitness: 'ebike',
  e_bike_mountain: 'ebike',
  e_bike_enduro: 'ebike',
  trail: 'trail',
  track: 'track',
  track_cycling: 'track',
  mountain: 'mountain',
  downhill: 'mountain',
  enduro: 'mountain',
  gravel_cycling: 'gravel',
  lap_swimming: 'pool',
  open_water: 'openWater',
  virtual_activity: 'virtual',
  mountain_enduro: 'mountain',
  mountain_downhill: 'mountain',
  cross_country_skiing: 'crossCountrySki',
  indoor_skiing: 'crossCountrySki',
  alpine_skiing: 'downhillSki',
  snowboarding: 'snowboard',
  inline_skating: 'skating',
  ice_skating: 'skating',
  paddling: 'paddling',
  stand_up_paddleboarding: 'paddling',
  kayaking: 'paddling',
  canoeing: 'paddling',
  rafting: 'paddling',
  yoga: 'yoga',
  rock_climbing: 'climbing',
  indoor_climbing: 'climbing',
  bouldering: 'climbing',
};

const INDOOR_PATTERN = /indoor|treadmill|spin|lap_swimming|virtual|fitness_equipment/;

// These name a category, so the sub-sport says more.
const CATEGORY_PATTERN = /^(generic|all|multisport|training|fitness_equipment|racket|\w+_sport)$/;
// These name a mode of the device, or nothing.
const UNSPECIFIC_PATTERN = /^(generic|all|multisport|exercise|navigate|track_me|map|expedition)$/;

function getCustomName(sportName, subSportName) {
  const names = CATEGORY_PATTERN.test(sportName) ? [subSportName, sportName] : [sportName];
  return names.find(name => !UNSPECIFIC_PATTERN.test(name));
}

/** Returns the sport fields that a session states, by its codes or its profile's name, or null. */
export function findFitSport(session) {
  const sportName = getFitSportName(session.sport) ?? 'generic';
  const subSportName = getFitSubSportName(session.subSport) ?? 'generic';
  const fields = {
    ...pickSportFields({
      sport:
        SPORTS_BY_FIT_NAME[subSportName] ??
        SPORTS_BY_FIT_NAME[sportName] ??
        (subSportName === 'treadmill' ? 'run' : 'other'),
      subSport: SUB_SPORTS_BY_FIT_NAME[sportName] ?? SUB_SPORTS_BY_FIT_NAME[subSportName],
    }),
    isIndoor: INDOOR_PATTERN.test(`${sportName} ${subSportName}`),
  };
  // A tour climbs without lifts.
  if (subSportName === 'backcountry' && isDownhillSport(fields)) {
    return { ...fields, ...buildCustomSport(`backcountry_${sportName.replace('alpine_', '')}`) };
  }
  if (fields.sport !== 'other' || fields.subSport) return fields;
  const namedSport =
    (CATEGORY_PATTERN.test(sportName) &&
      UNSPECIFIC_PATTERN.test(subSportName) &&
      findSportByName(session.profileName)) ||
    buildCustomSport(getCustomName(sportName, subSportName));
  return namedSport && { ...namedSport, isIndoor: fields.isIndoor || Boolean(namedSport.isIndoor) };
}

/** Returns a name such as "Garmin Edge 520" for a `file_id` message, or null. */
export function getDeviceName({ manufacturer, product, productName } = {}) {
  const makerId = getFitManufacturerName(manufacturer) ?? 'development';
  const maker = makerId === 'development' ? '' : makerId.split('_').map(formatLabel).join(' ');
  const model = productName ?? (makerId === 'garmin' && getFitGarminProductDisplayName(product));
  if (!model) return maker || null;
  const [brand] = maker.split(' ');
  return model.toLowerCase().includes(brand.toLowerCase()) ? model : `${brand} ${model}`;
}
