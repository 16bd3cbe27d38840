import { expect, it } from 'vitest';
import { classifySportName } from './sportNames.js';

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
  ['motorcycling', 'other', null, false],
  ['horseback_riding', 'other', null, false],
  ['Skilanglauf', 'other', null, false],
  ['constructor', 'other', null, false],
])('classifies "%s" as %s', (name, sport, subSport, isIndoor) => {
  expect(classifySportName(name)).toEqual({ sport, subSport, isIndoor });
});
