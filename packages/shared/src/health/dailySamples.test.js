import { describe, expect, it } from 'vitest';
import { aggregateDailySamples } from './dailySamples.js';

const buildReading = (type, startTime, endTime, fields) => ({
  type,
  startMs: Date.parse(`2026-06-${startTime}Z`),
  endMs: Date.parse(`2026-06-${endTime}Z`),
  ...fields,
});
const buildInstant = (type, time, value, fields) =>
  buildReading(type, time, time, { value, ...fields });

describe('aggregateDailySamples', () => {
  it('counts sleep from overlapping sources once, on the date the night ends', () => {
    const readings = [
      buildReading('sleepH', '02T03:00', '02T07:00'),
      buildReading('sleepH', '01T22:00', '01T23:30'),
      buildReading('sleepH', '02T00:00', '02T06:00'),
      buildReading('sleepH', '02T14:00', '02T14:30'),
    ];
    expect(aggregateDailySamples(readings, () => 0)).toEqual([
      { date: '2026-06-02', type: 'sleepH', value: 9 },
    ]);
  });

  it('takes the last weight and resting heart rate and the mean HRV', () => {
    const readings = [
      buildInstant('weight', '01T20:00', 71.2),
      buildInstant('weight', '01T07:00', 70.4),
      buildInstant('weight', '01T21:00', 0),
      buildReading('restHr', '01T00:01', '02T00:00', { value: 48 }),
      buildReading('restHr', '01T00:01', '01T09:00', { value: 52 }),
      buildInstant('hrv', '01T01:00', 60),
      buildInstant('hrv', '01T02:00', 71),
    ];
    expect(aggregateDailySamples(readings, () => 0)).toEqual([
      { date: '2026-06-01', type: 'hrv', value: 65.5 },
      { date: '2026-06-01', type: 'weight', value: 71.2 },
      { date: '2026-06-01', type: 'restHr', value: 48 },
    ]);
  });

  it("prefers a reading's own offset to the device's", () => {
    const readings = [
      buildInstant('weight', '01T22:00', 70, { utcOffsetS: 9 * 3600 }),
      buildInstant('hrv', '02T02:00', 55),
    ];
    const dates = aggregateDailySamples(readings, () => -5 * 3600).map(({ date }) => date);
    expect(dates).toEqual(['2026-06-02', '2026-06-01']);
  });
});
