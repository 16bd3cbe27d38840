import { expect, it } from 'vitest';
import { describeCue } from './cueText.js';

const OFF_ROUTE = { type: 'offRoute', distanceM: 62, compassPoint: 'sw' };

it.each([
  [{ ...OFF_ROUTE, side: 'left' }, 'Off route. The route is 60 metres south-west, to your left.'],
  [
    { ...OFF_ROUTE, side: null, unitSystem: 'imperial' },
    'Off route. The route is 70 yards south-west.',
  ],
  [{ type: 'onRoute', remainingM: 4230 }, 'Back on route. 4.2 kilometres to go.'],
  [{ type: 'lead', leadS: 12.2, isBest: true }, '12 seconds ahead of your best.'],
  [{ type: 'lead', leadS: -0.3, isBest: false }, 'Level with your earlier attempt.'],
  [
    { type: 'routeEnd', leadS: -61, isBest: true },
    'Route complete. 1 minute 1 second behind your best.',
  ],
  [{ type: 'routeEnd', leadS: null }, 'Route complete.'],
])('speaks %j', (cue, expectedText) => {
  expect(describeCue({ sport: 'run', unitSystem: 'metric', ...cue })).toBe(expectedText);
});
