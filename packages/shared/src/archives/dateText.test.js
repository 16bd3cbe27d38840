import { expect, it } from 'vitest';
import { detectDayFirst, parseDateText } from './dateText.js';

it.each([
  'Jul 2, 2025, 6:30:00 PM',
  'Jul 2, 2025, 6:30:00\u202fPM',
  'Wednesday, July 2, 2025 6:30 p.m.',
  '2 Jul 2025, 18:30:00',
  '02-Jul-25 18:30',
  '2 juil. 2025 à 18:30:00',
  'mardi 2 juillet 2025 18:30',
  '2 lug 2025, 18:30:00',
  '2 de jul. de 2025, 18:30:00',
  '02.07.2025, 18:30:00',
  '2025/07/02 18:30',
  '2025年7月2日 18:30:00',
  '2025-07-02T20:30:00+02:00',
  '45840.7708333333',
])('reads %s', text => {
  expect(parseDateText(text).timeMs).toBe(Date.parse('2025-07-02T18:30:00Z'));
});

// Strava writes the medium date and time format of the account's language.
it.each('en-US en-GB de fr es es-419 it pt-PT pt-BR nl ru id ja zh-CN zh-TW'.split(' '))(
  'reads every month in %s',
  locale => {
    const options = { dateStyle: 'medium', timeStyle: 'medium', timeZone: 'UTC' };
    const { format } = new Intl.DateTimeFormat(locale, options);
    const timesMs = Array.from({ length: 12 }, (_, month) =>
      Date.UTC(2024, month, 14, 2 * month, 5, 9),
    );
    expect(timesMs.map(timeMs => parseDateText(format(timeMs)).timeMs)).toEqual(timesMs);
  },
);

it('takes the order of day and month from the column, or refuses', () => {
  const getDayFirst = () => detectDayFirst(['02/07/2025', '13/07/2025']);
  expect(parseDateText('02/07/2025', getDayFirst).timeMs).toBe(Date.parse('2025-07-02'));
  expect(() => parseDateText('02/07/2025')).toThrow(
    expect.objectContaining({ code: 'ambiguous_date' }),
  );
});

it.each(['soon', '13/13/2025', '2025-02-29', '31.04.2025', '18:30', '2 Jul 2025 18h30'])(
  'refuses "%s"',
  text => {
    expect(() => parseDateText(text)).toThrow(expect.objectContaining({ code: 'invalid_date' }));
  },
);
