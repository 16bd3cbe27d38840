import { SUB_SPORTS_BY_SPORT } from '@lapwing/shared/constants/sports.js';

export function getSportLabel({ sport, subSport, customSportName }, t) {
  if (subSport === 'custom') return customSportName || t(`sports.${sport}`);
  const isOwnSport = SUB_SPORTS_BY_SPORT.other.includes(subSport);
  return t(isOwnSport ? `subSports.${subSport}` : `sports.${sport}`);
}
