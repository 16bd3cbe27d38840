import { expect, it } from 'vitest';
import { classifySportName, findSportByName } from './sportNames.js';

it.each([
  ['RUNNING', 'run', null, false],
  ['9', 'run', null, false],
  ['trail_running', 'run', 'trail', false],
  ['treadmill_running', 'run', null, true],
  ['Course à pied', 'run', null, false],
  ['VirtualRide', 'ride', 'virtual', true],
  ['EBikeRide', 'ride', 'ebike', false],
  ['EMountainBikeRide', 'ride', 'ebike', false],
  ['mountain biking', 'ride', 'mountain', false],
  ['Radfahren', 'ride', null, false],
  ['open_water_swimming', 'swim', 'openWater', false],
  ['lap_swimming', 'swim', 'pool', true],
  ['Wandern', 'hike', null, false],
  ['trail hiking', 'hike', null, false],
  ['Nordic Walking', 'walk', null, false],
  ['indoor_rowing', 'row', null, true],
  ['WeightTraining', 'strength', null, false],
  ['Skilanglauf', 'other', 'crossCountrySki', false],
  ['narciarstwo biegowe', 'other', 'crossCountrySki', false],
  ['skate_skiing_ws', 'other', 'crossCountrySki', false],
  ['resort_skiing_snowboarding_ws', 'other', 'downhillSki', false],
  ['AlpineSki', 'other', 'downhillSki', false],
  ['单板滑雪', 'other', 'snowboard', false],
  ['Eislaufen', 'other', 'skating', false],
  ['StandUpPaddling', 'other', 'paddling', false],
  ['Йога', 'other', 'yoga', false],
  ['indoor_climbing', 'other', 'climbing', true],
  ['treadmill walking', 'walk', null, true],
  ['Hardloopsessie', 'run', null, false],
  ['ランニング', 'run', null, false],
  ['실내 달리기', 'run', null, true],
  ['ходьба', 'walk', null, false],
  ['natação', 'swim', null, false],
  ['Pyöräily', 'ride', null, false],
  ['Vélo virtuel', 'ride', 'virtual', true],
  ['constructor', 'other', null, false],
])('classifies "%s" as %s', (name, sport, subSport, isIndoor) => {
  expect(classifySportName(name)).toEqual({ sport, subSport, isIndoor });
});

it.each([
  ['motorcycling', 'Motorcycling'],
  ['horseback_riding', 'Horseback riding'],
  ['BackcountrySki', 'Backcountry ski'],
  ['TABLE_TENNIS', 'Table tennis'],
])('keeps "%s" as a custom sport', (name, customSportName) => {
  expect(findSportByName(name)).toMatchObject({
    sport: 'other',
    subSport: 'custom',
    customSportName,
  });
});

it.each(['Workout', 'Other', 'Brunch', '11', '', undefined])('finds no sport in "%s"', name => {
  expect(findSportByName(name)).toBeNull();
});
