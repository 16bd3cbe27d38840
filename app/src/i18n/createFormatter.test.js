import { createFakeLocale } from '@lapwing/test/fakes/createFakeLocale.js';
import { describe, expect, test } from 'vitest';
import { createFormatter } from './createFormatter.js';

const metricFormatter = createFormatter('metric', createFakeLocale('en-GB'));
const imperialFormatter = createFormatter('imperial', createFakeLocale('en-US'));

describe('formatQuantity', () => {
  test.each([
    ['distance', 'run', 8240, '8.24 km', '5.12 mi'],
    ['distance', 'run', 9996, '10.0 km', '6.21 mi'],
    ['distance', 'ride', 160_934.4, '161 km', '100 mi'],
    ['distance', 'swim', 1500, '1,500 m', '1,640 yd'],
    ['distance', 'swim', 50, '50 m', '55 yd'],
    ['elevation', 'hike', 1000, '1,000 m', '3,281 ft'],
    ['speed', 'ride', 10, '36.0 km/h', '22.4 mph'],
    ['speed', 'run', 1000 / 299.7, '5:00 /km', '8:02 /mi'],
    ['speed', 'swim', 1, '1:40 /100m', '1:31 /100yd'],
    ['speed', 'row', 4, '2:05 /500m', '2:05 /500m'],
    ['cadence', 'run', 86, '172 spm', '172 spm'],
    ['cadence', 'ride', 86, '86 rpm', '86 rpm'],
    ['temperature', 'run', -5, '−5 °C', '23 °F'],
    ['weight', undefined, 70, '70.0 kg', '154.3 lb'],
    ['power', 'ride', 0, '0 W', '0 W'],
  ])('%s for %s: %s is %s or %s', (quantity, sport, value, metricText, imperialText) => {
    expect(metricFormatter.formatQuantity(quantity, value, { sport })).toBe(metricText);
    expect(imperialFormatter.formatQuantity(quantity, value, { sport })).toBe(imperialText);
  });

  test.each([
    ['heartRate', undefined],
    ['temperature', null],
    ['pace', 0],
    ['pace', 0.01],
  ])('%s of %s is a dash without a unit', (quantity, value) => {
    expect(imperialFormatter.formatQuantity(quantity, value)).toBe('–');
  });
});

test.each([
  [45, '45 s'],
  [59.6, '1 min'],
  [3590, '1h 00m'],
  [18_600, '5h 10m'],
  [null, '–'],
])('formatShortDuration turns %s s into %s', (durationS, expected) => {
  expect(metricFormatter.formatShortDuration(durationS)).toBe(expected);
});

describe('formatDate', () => {
  test.each([
    ['2026-04-09T22:00Z', 9 * 3600, 'Fri 10 Apr 2026, 7:00', 'Fri, Apr 10, 2026, 7:00 AM'],
    ['2026-01-01T03:35Z', -3.5 * 3600, 'Thu 1 Jan 2026, 0:05', 'Thu, Jan 1, 2026, 12:05 AM'],
    ['2026-07-01T12:00Z', 0, 'Wed 1 Jul 2026, 12:00', 'Wed, Jul 1, 2026, 12:00 PM'],
  ])('shows %s at offset %s as %s', (time, utcOffsetS, britishText, americanText) => {
    const options = { style: 'weekdayDateTime', utcOffsetS };
    expect(metricFormatter.formatDate(time, options)).toBe(britishText);
    expect(imperialFormatter.formatDate(Date.parse(time), options)).toBe(americanText);
  });

  test("uses the device's offset by default", () => {
    const timeMs = new Date(2026, 9, 6, 23, 30).getTime();
    expect(metricFormatter.formatDate(timeMs, { style: 'dateTime' })).toBe('6 Oct 2026, 23:30');
  });

  test('never shifts a local date', () => {
    expect(metricFormatter.formatDate('2026-10-06', { utcOffsetS: -28_800 })).toBe('6 Oct 2026');
    expect(metricFormatter.formatDate('2026-10', { style: 'longMonthYear' })).toBe('October 2026');
  });

  test.each([null, undefined, ''])('shows %j as a dash', time => {
    expect(metricFormatter.formatDate(time)).toBe('–');
  });
});
