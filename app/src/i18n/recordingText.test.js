import { createFakeLocale } from '@lapwing/test/fakes/createFakeLocale.js';
import { expect, it } from 'vitest';
import { createFormatter } from './createFormatter.js';
import { describeCue } from './cueText.js';
import { describeProgress } from './recordingText.js';

it('shows and speaks a swim in yards', () => {
  const swim = {
    sport: 'swim',
    durationS: 600,
    distanceM: 457.2,
    usesLocation: true,
    hasDistance: true,
  };
  expect(describeProgress(swim, createFormatter('imperial', createFakeLocale()))).toBe(
    '10:00 · 500 yd',
  );
  expect(
    describeCue({ ...swim, type: 'split', unitSystem: 'imperial', splitDurationS: 600 }),
  ).toContain('500 yards');
});
