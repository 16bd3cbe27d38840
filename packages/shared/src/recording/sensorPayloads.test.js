import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createPayloadParser } from './sensorPayloads.js';

const toBytes = (...words) => words.flatMap(word => [word & 0xff, (word >> 8) & 0xff]);
const buildCadence = (count, ticks) => [0b10, ...toBytes(count, ticks)];

describe('createPayloadParser', () => {
  it.each([
    ['an 8-bit heart rate', [0, 142], { hr: 142 }],
    ['a 16-bit heart rate before energy and RR', [0b11001, 150, 0, 9, 0, 0, 4], { hr: 150 }],
    ['a heart rate with skin contact', [0b110, 90], { hr: 90 }],
    ['no heart rate without skin contact', [0b100, 90], {}],
    ['no heart rate from 0', [0, 0], {}],
    ['no heart rate from a truncated payload', [1, 150], {}],
  ])('reads %s', (_, bytes, expected) => {
    expect(createPayloadParser()('heartRate', bytes, 0)).toEqual(expected);
  });

  it('reads negative power as 0', () => {
    expect(createPayloadParser()('power', toBytes(0, -12), 0)).toEqual({ powerW: 0 });
  });

  it('finds crank data after balance, torque and wheel data', () => {
    const parsePayload = createPayloadParser();
    const buildPayload = (...crank) => [
      ...toBytes(0b110101, 260),
      100,
      ...toBytes(7, 7, 7, 7, ...crank),
    ];
    expect(parsePayload('power', buildPayload(10, 0), 0)).toEqual({ powerW: 260 });
    expect(parsePayload('power', buildPayload(13, 2048), 2000)).toEqual({
      powerW: 260,
      cadence: 90,
    });
  });

  it('subtracts crank counters across their overflow', () => {
    const parsePayload = createPayloadParser();
    parsePayload('cadence', buildCadence(65_535, 65_024), 0);
    expect(parsePayload('cadence', buildCadence(0, 256), 750)).toEqual({ cadence: 80 });
  });

  it('reports a cadence of 0 once the crank has not turned for 3 s', () => {
    const parsePayload = createPayloadParser();
    const results = [0, 1000, 3000].map(ms => parsePayload('cadence', buildCadence(5, 900), ms));
    expect(results).toEqual([{}, {}, { cadence: 0 }]);
  });

  it('ignores a speed-only sensor', () => {
    expect(createPayloadParser()('cadence', [1, 1, 0, 0, 0, 0, 4], 0)).toEqual({});
  });

  it('returns only finite, non-negative values for arbitrary bytes', () => {
    const parsePayload = createPayloadParser();
    const kinds = fc.constantFrom('heartRate', 'power', 'cadence');
    fc.assert(
      fc.property(kinds, fc.uint8Array({ maxLength: 20 }), (kind, bytes) =>
        Object.values(parsePayload(kind, bytes, 0)).every(value => value >= 0 && value < 2 ** 15),
      ),
      { numRuns: 3000, seed: 1 },
    );
  });
});
