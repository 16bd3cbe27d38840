import { encodeFit, toFitTimestamp } from '@lapwing/test/support/import/fitEncoder.js';
import {
  readActivityFile,
  readDraft,
  readErrorCode,
} from '@lapwing/test/support/import/readActivityFile.js';
import { range } from 'es-toolkit/math';
import { describe, expect, it } from 'vitest';

const START_TIME_MS = Date.parse('2026-05-03T07:00:00Z');
const START = toFitTimestamp(START_TIME_MS);

const buildMessage = (name, t, ...fields) => ({
  name,
  fields: [[253, 'uint32', START + t], ...fields],
});
const buildRecord = (t, ...fields) => buildMessage('record', t, ...fields);
const buildRecords = (...times) => times.map(t => buildRecord(t, [4, 'uint8', 80]));
const buildInterval = (name, startS, endS, ...fields) =>
  buildMessage(
    name,
    endS,
    [2, 'uint32', START + startS],
    [7, 'uint32', (endS - startS) * 1000],
    ...fields,
  );
const buildSession = (startS, endS, sport, ...fields) =>
  buildInterval('session', startS, endS, [5, 'enum', sport], ...fields);
const buildFileId = (...fields) => ({ name: 'fileId', fields });
const readMessages = (...messages) => readDraft(encodeFit(messages.flat()));

describe('records', () => {
  it('prefers enhanced fields, adds fractional cadence and converts right balance to left', () => {
    const record = buildRecord(
      0,
      [78, 'uint32', (13_000 + 500) * 5],
      [2, 'uint16', 65_534],
      [73, 'uint32', null],
      [6, 'uint16', 3250],
      [53, 'uint8', 64],
      [4, 'uint8', 88],
      [30, 'uint8', 0x80 + 47],
      [13, 'sint8', -4],
    );
    expect(readMessages(record).series).toEqual({
      t: [0],
      eleM: [13_000],
      speedMps: [3.25],
      cadence: [88.5],
      leftBalancePercent: [53],
      tempC: [-4],
    });
  });

  it.each([
    ['is a day late', [0, 1, 86_402, 3, 4, 5, 6], [0, 1, 2, 3, 4, 5, 6]],
    ['is cached from days before', [-259_200, 0, 1, 2, 3, 4, 5], [0, 0, 1, 2, 3, 4, 5]],
    ['counts from power-on at first', [50 - START, 52 - START, 3, 4], [0, 2, 3, 4]],
  ])('corrects a timestamp that %s', (_, times, expectedTimes) => {
    expect(readMessages(buildRecords(...times))).toMatchObject({
      startTimeMs: START_TIME_MS,
      series: { t: expectedTimes },
    });
  });

  it('follows compressed timestamps across a rollover', () => {
    const compressed = [20, 40, 60].map(t => ({
      name: 'record',
      timeOffset: START + t,
      fields: [[3, 'uint8', 120]],
    }));
    expect(readMessages(buildRecords(0), compressed).series.t).toEqual([0, 20, 40, 60]);
  });

  it('accumulates the compressed distance across its 256 m rollover', () => {
    const records = [200, 400].map((distanceM, t) => {
      const bits = 350 | (((distanceM * 16) & 0xfff) << 12);
      return buildRecord(t, [8, 'byte', [bits & 0xff, (bits >> 8) & 0xff, bits >> 16]]);
    });
    expect(readMessages(records).series).toMatchObject({ distM: [200, 400], speedMps: [3.5, 3.5] });
  });

  it('joins the messages of one sample, but keeps two samples of one second apart', () => {
    const { series } = readMessages(
      buildRecord(0, [3, 'uint8', 120]),
      buildRecord(0, [7, 'uint16', 200]),
      buildRecord(0, [3, 'uint8', 121]),
    );
    expect(series).toEqual({ t: [0, 0], hr: [120, 121], powerW: [200, NaN] });
  });

  it('skips a field whose size does not match its type', () => {
    const { series } = readMessages(buildRecord(0, [3, 'uint8', [1, 2]], [4, 'uint8', 80]));
    expect(series).toEqual({ t: [0], cadence: [80] });
  });

  it('keeps developer fields, and takes running power from one', () => {
    const descriptions = [
      ['Power', 'Watts'],
      ['leg_stiffness', 'kN/m'],
    ].map(([name, unit], number) => ({
      name: 'fieldDescription',
      fields: [
        [0, 'uint8', 0],
        [1, 'uint8', number],
        [2, 'uint8', 0x88],
        [3, 'string', name],
        [8, 'string', unit],
      ],
    }));
    const developerFields = [250, 9.5].map((value, number) => [number, 'float32', value]);
    const { series, seriesInfo } = readMessages(descriptions, {
      ...buildRecord(0),
      developerFields,
    });
    expect(series).toEqual({ t: [0], powerW: [250], 'custom:Leg stiffness': [9.5] });
    expect(seriesInfo).toEqual({
      'custom:Leg stiffness': { label: 'Leg stiffness', unit: 'kN/m' },
    });
  });
});

describe('sessions', () => {
  it('reports totals, device, UTC offset, laps, pauses and extras', () => {
    const draft = readMessages(
      buildFileId([0, 'enum', 4], [1, 'uint16', 1], [2, 'uint16', 2067]),
      buildRecords(0, 40, 70, 100),
      buildMessage('event', 40, [0, 'enum', 0], [1, 'enum', 4]),
      buildMessage('event', 70, [0, 'enum', 0], [1, 'enum', 0]),
      buildInterval('lap', 0, 80, [15, 'uint8', 131]),
      buildInterval('lap', 80, 100),
      buildSession(
        0,
        100,
        2,
        [6, 'enum', 58],
        [8, 'uint32', 70_000],
        [11, 'uint16', 25],
        [24, 'uint8', 31],
      ),
      buildMessage('activity', 100, [5, 'uint32', START + 101 + 19_800]),
    );
    expect(draft).toMatchObject({
      sport: 'ride',
      subSport: 'virtual',
      isIndoor: true,
      startTimeMs: START_TIME_MS,
      utcOffsetS: 19_800,
      deviceName: 'Garmin Edge 520',
      deviceTotals: { elapsedS: 100, durationS: 70, calories: 25, distanceM: null },
      laps: [{ startS: 0, avgHr: 131 }, { startS: 80 }],
      pauses: [{ startS: 40, endS: 70 }],
      extras: [{ key: 'Aerobic training effect', value: 3.1 }],
    });
  });

  it('gives one draft for each leg, without the transitions', () => {
    const sessions = [buildSession(0, 10, 5), buildSession(10, 20, 3), buildSession(20, 40, 1)];
    const { drafts } = readActivityFile(
      encodeFit([...sessions, ...buildRecords(0, 9, 15, 20, 40)]),
    );
    expect(drafts.map(({ sport, series }) => [sport, ...series.t])).toEqual([
      ['swim', 0, 9],
      ['run', 0, 20],
    ]);
  });

  it.each([
    [13, 0, { subSport: 'downhillSki' }],
    [13, 37, { subSport: 'custom', customSportName: 'Backcountry skiing' }],
    [12, 42, { subSport: 'crossCountrySki' }],
    [41, 41, { subSport: 'paddling' }],
    [10, 43, { subSport: 'yoga' }],
    [31, 68, { subSport: 'climbing', isIndoor: true }],
    [8, 22, { subSport: 'custom', customSportName: 'Tennis' }],
    [4, 15, { subSport: 'custom', customSportName: 'Elliptical', isIndoor: true }],
  ])('reads sport %i with sub-sport %i as Other with %j', (sport, subSport, expected) => {
    const draft = readMessages(buildSession(0, 60, sport, [6, 'enum', subSport]));
    expect(draft).toMatchObject({ sport: 'other', isSportGuessed: false, ...expected });
  });

  it("takes a session's temperature for the weather, unless it is the water's", () => {
    const readSession = sport => readMessages(buildSession(0, 60, sport, [57, 'sint8', 19]));
    expect(readSession(1)).toMatchObject({ weatherTempC: 19, extras: [] });
    const dive = readMessages(buildRecord(0, [13, 'sint8', 9]), buildSession(0, 60, 53));
    expect(dive.series).toEqual({ t: [0], 'custom:Water temperature': [9] });
    expect(readSession(5)).toMatchObject({
      weatherTempC: null,
      extras: [{ key: 'Water temperature', value: 19 }],
    });
  });

  it("leaves out of a ride the run's values in its first record", () => {
    const records = range(40).map(t =>
      t <= 20
        ? buildRecord(t, [3, 'uint8', 150], [4, 'uint8', 86], [39, 'uint16', 900])
        : buildRecord(t, [3, 'uint8', 140]),
    );
    const sessions = [
      buildSession(0, 20, 1, [18, 'uint8', 86]),
      buildSession(20, 40, 2, [18, 'uint8', 86]),
    ];
    const { drafts } = readActivityFile(encodeFit([...records, ...sessions]));
    expect(drafts.map(draft => [Object.keys(draft.series), draft.deviceTotals.avgCadence])).toEqual(
      [
        [['t', 'hr', 'cadence', 'verticalOscillationMm'], 86],
        [['t', 'hr'], null],
      ],
    );
  });

  describe('whose first 10 s are dated three days early', () => {
    const errorS = 3 * 86_400;
    const records = buildRecords(...range(60).map(t => (t < 10 ? t - errorS : t)));
    const intervals = [
      buildInterval('lap', -errorS, 30),
      buildInterval('lap', 30, 60),
      buildSession(-errorS, 60, 1),
    ];

    it('start on the corrected clock', () => {
      expect(readMessages(records, intervals)).toMatchObject({
        startTimeMs: START_TIME_MS,
        series: { t: range(60) },
        deviceTotals: { elapsedS: 60 },
        laps: [0, 30].map(startS => ({ startS, elapsedS: 30 })),
      });
    });

    it('keep their start if the timer was stopped in between', () => {
      const buildEvent = (t, type) => buildMessage('event', t, [0, 'enum', 0], [1, 'enum', type]);
      const draft = readMessages(records, buildEvent(9 - errorS, 4), buildEvent(10, 0), intervals);
      expect(draft.startTimeMs).toBe(START_TIME_MS - errorS * 1000);
    });
  });

  it('dates a recording whose clock counts from power-on by the creation time', () => {
    const draft = readMessages(
      buildFileId([4, 'uint32', START]),
      buildRecords(2 - START, 9 - START),
    );
    expect(draft).toMatchObject({ startTimeMs: START_TIME_MS, series: { t: [0, 7] } });
  });

  it('spreads the distance that a pool swim reports at the wall over its length', () => {
    const { series } = readMessages(
      buildRecords(0, 30, 40),
      buildRecord(50, [5, 'uint32', 2500]),
      buildInterval('length', 30, 50, [3, 'uint32', 20_000]),
      buildSession(0, 50, 5, [44, 'uint16', 2500]),
    );
    expect(series.distM).toEqual([0, 0, 12.5, 25]);
  });

  it('takes the distance from a developer field that overrides it', () => {
    const fields = [
      [0, 'uint8', 0],
      [1, 'uint8', 0],
      [2, 'uint8', 0x84],
      [3, 'string', 'Distance'],
      [8, 'string', 'm'],
      [15, 'uint8', 9],
    ];
    const session = {
      ...buildSession(0, 900, 5, [9, 'uint32', 0]),
      developerFields: [[0, 'uint16', 750]],
    };
    expect(readMessages({ name: 'fieldDescription', fields }, session).deviceTotals.distanceM).toBe(
      750,
    );
  });

  it('puts swapped elapsed and timer times right', () => {
    const { deviceTotals } = readMessages(buildSession(0, 600, 1, [8, 'uint32', 3_000_000]));
    expect(deviceTotals).toMatchObject({ elapsedS: 3000, durationS: 600 });
  });

  it('derives the distance of a pool swim that has lengths and no records', () => {
    const lengths = [
      [0, 1],
      [30, 0],
      [60, 1],
    ].map(([startS, type]) =>
      buildMessage(
        'length',
        startS + 30,
        [2, 'uint32', START + startS],
        [3, 'uint32', 30_000],
        [12, 'enum', type],
      ),
    );
    const { series } = readMessages(lengths, buildSession(0, 90, 5, [44, 'uint16', 2500]));
    expect(series).toMatchObject({ t: [0, 30, 45, 60, 90], distM: [0, 25, 25, 25, 50] });
    expect(series.speedMps).toEqual([25 / 30, 25 / 30, 0, 25 / 30, 25 / 30]);
  });
});

describe('files', () => {
  it('takes heart rate from the chained file of a strap', () => {
    const strapFile = encodeFit([
      buildMessage('hr', 0, [6, 'uint8', 100], [9, 'uint32', 3 * 1024]),
      // The 12-bit tick counts 0x400 and 0xc00 follow a rollover: 2 s and 4 s after the anchor.
      {
        name: 'hr',
        fields: [
          [6, 'uint8', [110, 120]],
          [10, 'byte', [0x00, 0x04, 0xc0]],
        ],
      },
    ]);
    const { series } = readDraft(Buffer.concat([encodeFit(buildRecords(0, 2, 5, 60)), strapFile]));
    expect(series.hr).toEqual([100, 110, 120, NaN]);
  });

  it('reads to the end when the data size is 0, whatever the CRC', () => {
    const bytes = encodeFit(buildRecords(0, 1, 2)).fill(0, 4, 8);
    expect(readDraft(bytes).series.t).toEqual([0, 1, 2]);
  });

  it('ignores padding after the file', () => {
    const bytes = Buffer.concat([encodeFit(buildRecords(0, 1)), Buffer.alloc(100)]);
    expect(readActivityFile(bytes).isTruncated).toBe(false);
  });

  it.each([
    [6, 'no_activity'],
    [5, 'no_activity'],
    [2, 'no_activity'],
  ])('refuses file type %i as %s', (type, code) => {
    expect(readErrorCode(encodeFit([buildFileId([0, 'enum', type]), ...buildRecords(0, 1)]))).toBe(
      code,
    );
  });
});
