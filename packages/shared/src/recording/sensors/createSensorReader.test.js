import { toBytes } from '@lapwing/test/support/recorder/sensorPayloads.js';
import { sumBy } from 'es-toolkit/math';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createSensorReader } from './createSensorReader.js';

const CIRCUMFERENCE_MM = 2000;

const fromHex = text => [...Buffer.from(text.replaceAll(' ', ''), 'hex')];

/** Reads `payloads` one second apart, or at `timesS`. */
function readPayloads(kind, payloads, timesS = []) {
  const readPayload = createSensorReader();
  return payloads.map((bytes, index) =>
    readPayload(kind, bytes, timesS[index] ?? index, CIRCUMFERENCE_MM),
  );
}

const listDistancesM = readings => readings.map(reading => reading?.step?.distanceM ?? null);

// Every optional field is present, and the expected values follow from the specifications' units.
const FULL_PAYLOADS = [
  ['heartRate', '01 9600', { hr: 150 }],
  ['power', '3500 0401 64 0700 07000000 0700 0a00 0000', { powerW: 260 }],
  ['footPod', '07 8003 b0 7800 10270000', { cadence: 88 }, 3.5],
  [
    'indoorBike',
    'fe1f 100e 1111 b500 1111 e80300 1111 d600 1111 1111111111 91 11 1111 1111',
    { cadence: 90.5, powerW: 214, hr: 145 },
    10,
  ],
  [
    'treadmill',
    'fe1f 3804 1111 e80300 11111111 11111111 11 11 1111111111 91 11 1111 1111 1111 2c01',
    { hr: 145, powerW: 300 },
    3,
  ],
  [
    'rower',
    'fe1f 31 1111 11 e80300 7d00 1111 b400 1111 1111 1111111111 91 11 1111 1111',
    { cadence: 24.5, powerW: 180, hr: 145 },
    4,
  ],
];

describe('one payload', () => {
  it.each([
    ...FULL_PAYLOADS,
    ['treadmill', '6011 3804 4d01 4d01 91 1111 ff7f', { hr: 145 }, 3],
    // As logged from a Zwift Hub, whose heart rate of 0 means that it has none.
    [
      'indoorBike',
      'fe02 1d07 9601 3c00 0400 130000 1400 cf00 2700 00',
      { cadence: 30, powerW: 207 },
      5.06,
    ],
    ['rower', '0800 00 0000 ffff', { cadence: 0 }, 0],
    ['heartRate', '1e 5a 0900 0004', { hr: 90 }],
    ['power', '0000 f4ff', { powerW: 0 }],
  ])(
    'of kind %s, %s, is read, also before unknown bytes',
    (kind, hex, values, speedMps = undefined) => {
      for (const bytes of [fromHex(hex), fromHex(`${hex} 99`)]) {
        const [reading] = readPayloads(kind, [bytes]);
        expect([reading.values, reading.step?.speedMps]).toEqual([values, speedMps]);
      }
    },
  );

  it.each(FULL_PAYLOADS)('of kind %s is dropped if it is cut short anywhere', (kind, hex) => {
    const shortPayloads = fromHex(hex).map((_, length, bytes) => bytes.slice(0, length));
    const [, ...readings] = readPayloads(kind, [fromHex(hex), ...shortPayloads]);
    expect(readings).toEqual(shortPayloads.map(() => null));
  });

  it.each([
    ['indoorBike', '6402 100e b400 14 d600 91', '6402 100e b400 1400 d600 91'],
    ['rower', 'a002 b4 1111 d600 14 91', 'a002 b4 1111 d600 1400 91'],
    ['treadmill', '2011 3804 02 91 1111 d600', '2011 3804 a700 91 1111 d600'],
  ])('of kind %s is read in the layout of either edition, but not both', (kind, ...hexPayloads) => {
    const [narrowBytes, wideBytes] = hexPayloads.map(fromHex);
    const expected = { values: { powerW: 214, hr: 145 } };
    expect(readPayloads(kind, [narrowBytes, narrowBytes])).toMatchObject([expected, expected]);
    expect(readPayloads(kind, [wideBytes, wideBytes.slice(0, -1)])).toMatchObject([expected, null]);
  });

  it.each(['04 5a', '00 00', '00 ff'])('%s has no heart rate', hex => {
    expect(readPayloads('heartRate', [fromHex(hex)])).toEqual([null]);
  });

  it.each([
    [0.8, 84],
    [1.4, 116],
    [2, 140],
    [2.2, 172],
    [3.5, 156],
    [6, 210],
  ])(
    'of a foot pod at %f m/s gives strides from %i steps a minute or half of that',
    (speedMps, stepRate) => {
      const payloads = [stepRate, stepRate / 2].map(rate => [
        0,
        ...toBytes(speedMps * 256, 2),
        rate,
      ]);
      const cadences = readPayloads('footPod', payloads).map(({ values }) => values.cadence);
      expect(cadences).toEqual([stepRate / 2, stepRate / 2]);
    },
  );

  it('of arbitrary bytes gives only finite values and possible steps', () => {
    const readPayload = createSensorReader();
    const kinds = fc.constantFrom('cadence', ...FULL_PAYLOADS.map(([kind]) => kind));
    const payloads = fc.array(fc.nat(255), { maxLength: 36, size: 'max' });
    let timeS = 0;
    fc.assert(
      fc.property(kinds, payloads, (kind, bytes) => {
        const { values, step } = readPayload(kind, bytes, (timeS += 0.1), CIRCUMFERENCE_MM) ?? {};
        return Object.values({ ...values, ...step }).every(value => value >= 0 && value <= 4000);
      }),
      { numRuns: 5000, seed: 1 },
    );
  });
});

describe('revolution counters', () => {
  const buildCrank = (count, ticks) => [0b10, ...toBytes(count, 2), ...toBytes(ticks, 2)];
  const buildWheel = (count, ticks) => [0b01, ...toBytes(count, 4), ...toBytes(ticks, 2)];

  it.each([
    ['cadence', '03 feffffff 00fe ffff 00fe', '03 03000000 0002 0000 0001'],
    // A power meter's wheel clock runs twice as fast.
    ['power', '3000 0000 feffffff 00fe ffff 00fe', '3000 0000 03000000 0006 0000 0001'],
  ])('of kind %s roll over', (kind, ...hexPayloads) => {
    expect(readPayloads(kind, hexPayloads.map(fromHex))[1]).toMatchObject({
      values: { cadence: 80 },
      step: { distanceM: 10, speedMps: 10 },
    });
  });

  it('report 0 once nothing has turned for 3 s', () => {
    const timesS = [0, 1, 3];
    const [cranks, wheels] = [buildCrank, buildWheel].map(buildPayload =>
      readPayloads('cadence', Array(3).fill(buildPayload(5, 900)), timesS),
    );
    expect(cranks).toEqual([null, null, { values: { cadence: 0 } }]);
    expect(wheels).toMatchObject([null, null, { step: { distanceM: 0, speedMps: 0 } }]);
  });

  it('add nothing when the wheel turns backwards or the sensor restarts', () => {
    const payloads = [9000, 9004, 9003, 9007, 2, 6].map((count, index) =>
      buildWheel(count, index * 1024),
    );
    expect(listDistancesM(readPayloads('cadence', payloads))).toEqual([null, 8, null, 8, null, 8]);
  });

  it('make up for a dropout that is longer than the range of the event time', () => {
    const payloads = [buildWheel(0, 0), buildWheel(4, 1024), buildWheel(264, 66 * 1024)];
    expect(readPayloads('cadence', payloads, [0, 1, 66])[2].step).toEqual({
      distanceM: 520,
      durationS: 65,
      speedMps: 8,
    });
  });
});

describe("a fitness machine's distance", () => {
  const buildRecord = (speedMps, totalM) => [
    0b100,
    0,
    ...toBytes(speedMps * 360, 2),
    ...toBytes(totalM, 3),
  ];
  const buildFirstPart = totalM => [0b101, 0, ...toBytes(totalM, 3)];
  const buildLastPart = speedMps => [0, 0, ...toBytes(speedMps * 360, 2)];

  it.each([
    ['follows its total, not its speed', [500, 504, 508, 512], [0, 4, 4, 4]],
    ['rolls over', [2 ** 24 - 6, 2 ** 24 - 2, 2, 6], [0, 4, 4, 4]],
    ['comes from speed while the console restarts', [500, 504, 0, 4], [0, 4, 3, 4]],
    ['comes from speed if the total never moves', [0, 0, 0, 0], [0, 3, 3, 3]],
    ['is smooth between coarse totals', [0, 0, 0, 10, 10, 10, 10, 20], [0, 3, 3, 4, 3, 3, 3, 1]],
    ['stops with the total, though the last speed stays', [0, 4, 4, 4, 4, 8], [0, 4, 3, 1, 0, 0]],
    ['ignores a corrupt total', [500, 504, 99_999, 512, 516], [0, 4, 3, 3, 4]],
  ])('%s', (_, totalsM, expectedM) => {
    const payloads = totalsM.map(totalM => buildRecord(3, totalM));
    expect(listDistancesM(readPayloads('treadmill', payloads))).toEqual(expectedM);
  });

  it('joins split records, and counts each metre once if a part is lost', () => {
    const parts = [100, 104, 108, 112, 116, 120].flatMap(totalM => [
      buildFirstPart(totalM),
      buildLastPart(4),
    ]);
    const timesS = parts.map((_, index) => Math.floor(index / 2));
    expect(listDistancesM(readPayloads('treadmill', parts, timesS)).slice(0, 4)).toEqual([
      null,
      0,
      null,
      4,
    ]);
    for (let lostIndex = 2; lostIndex < parts.length - 2; lostIndex++) {
      const readings = readPayloads('treadmill', parts.with(lostIndex, []), timesS);
      expect(sumBy(listDistancesM(readings), Number)).toBe(20);
    }
  });

  it('is not guessed from speed across a dropout', () => {
    const readings = readPayloads('treadmill', Array(4).fill(buildLastPart(3)), [0, 1, 61, 62]);
    expect(listDistancesM(readings)).toEqual([0, 3, 0, 3]);
  });
});
