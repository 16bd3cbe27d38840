import {
  getFitGarminProductDisplayName,
  getFitManufacturerName,
  getFitSportName,
  getFitSubSportName,
} from 'fit-file-parser/profile';
import { SUB_SPORTS_BY_SPORT } from '../../constants/sports.js';
import { formatLabel } from '../labels.js';

const SPORTS_BY_FIT_NAME = {
  running: 'run',
  cycling: 'ride',
  e_biking: 'ride',
  swimming: 'swim',
  walking: 'walk',
  rowing: 'row',
  hiking: 'hike',
  indoor_rowing: 'row',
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
};

const INDOOR_PATTERN = /indoor|treadmill|spin|lap_swimming|virtual|fitness_equipment/;

// These name a category, so the sub-sport says more.
const CATEGORY_PATTERN = /^(generic|all|training|fitness_equipment|racket|\w+_sport)$/;

/** Returns a draft's `sport`, `subSport` and `isIndoor`, and a `title` that names an other sport. */
export function classifyFitSport(codes) {
  const sportName = getFitSportName(codes.sport) ?? 'generic';
  const subSportName = getFitSubSportName(codes.subSport) ?? 'generic';
  const sport = SPORTS_BY_FIT_NAME[subSportName] ?? SPORTS_BY_FIT_NAME[sportName] ?? 'other';
  const subSport = SUB_SPORTS_BY_FIT_NAME[sportName] ?? SUB_SPORTS_BY_FIT_NAME[subSportName];
  const specificName = [sportName, subSportName].find(name => !CATEGORY_PATTERN.test(name));
  return {
    sport,
    subSport: SUB_SPORTS_BY_SPORT[sport].includes(subSport) ? subSport : null,
    isIndoor: INDOOR_PATTERN.test(`${sportName} ${subSportName}`),
    title: sport === 'other' && specificName ? formatLabel(specificName) : null,
  };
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
