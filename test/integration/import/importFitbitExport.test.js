import { describe, expect, it } from 'vitest';
import { importEntries } from '../../support/import/createImportHarness.js';

describe('a Fitbit export', () => {
  const DIRECTORY = 'Takeout/Fitbit/Global Export Data';
  const SAMPLE_DIRECTORY = 'Takeout/Fitbit/Physical Activity_GoogleData';

  it('has exercises whose route spans two daily files and comes from one source', async () => {
    const buildFixes = (...rows) =>
      `timestamp,latitude,longitude,altitude,data source\n${rows.join('\n')}`;
    const { activities, readSeries } = await importEntries({
      [`${DIRECTORY}/exercise-0.JSON`]: [
        {
          activityName: 'ランニング',
          activityTypeId: 90009,
          startTime: '05/03/26 23:59:50',
          duration: 600_000,
          distance: 1,
          distanceUnit: 'miles',
        },
      ],
      [`${SAMPLE_DIRECTORY}/gps_location_2026-05-03.csv`]: buildFixes(
        '2026-05-03T10:00:00Z,50,1,5,Charge 6',
        '2026-05-03T23:59:55Z,51.5,1,5,Charge 6',
        '2026-05-03T23:59:56Z,52,1,5,Phone',
      ),
      [`${SAMPLE_DIRECTORY}/gps_location_2026-05-04.csv`]: buildFixes(
        '2026-05-04T00:00:05Z,51.5001,1,5,Charge 6',
      ),
      [`${SAMPLE_DIRECTORY}/HEART_RATE_2026-05-03.CSV`]:
        'timestamp,beats per minute\n2026-05-03T23:59:55Z,140.0',
    });
    expect(activities).toMatchObject([
      { sport: 'run', startTime: '2026-05-03T23:59:50.000Z', distanceM: 1609.34, movingTimeS: 600 },
    ]);
    expect(await readSeries(0)).toMatchObject({
      t: [5, 15],
      lat: [51.5, 51.5001],
      hr: [140, null],
    });
  });

  it('from before its tables has the heart rates of the local days that an exercise spans', async () => {
    const buildLog = (...pairs) => pairs.map(([dateTime, bpm]) => ({ dateTime, value: { bpm } }));
    const { readSeries, failedCount } = await importEntries({
      'exercise-0.json': [
        { activityName: 'Run', startTime: '05/03/20 12:59:50', duration: 60_000 },
      ],
      'heart_rate-2020-05-02.json': buildLog(['05/01/20 13:00:00', 60]),
      'heart_rate-2020-05-03.json': buildLog(['05/02/20 13:00:00', 61], ['05/03/20 12:59:55', 140]),
      'heart_rate-2020-05-04.json': buildLog(['05/03/20 13:00:00', 142], ['05/03/20 14:00:00', 62]),
    });
    expect(failedCount).toBe(0);
    expect(await readSeries(0)).toMatchObject({ t: [5, 10], hr: [140, 142] });
  });

  it('has weight in either unit, resting heart rate and sleep, which undo removes', async () => {
    const night = {
      dateOfSleep: '2026-05-02',
      endTime: '2026-05-02T06:50:00.000',
      minutesAsleep: 420,
    };
    const { samples, sampleCount, undoId, harness, importAgain } = await importEntries({
      [`${DIRECTORY}/weight-2026-05-01.json`]: [
        { date: '05/01/26', time: '07:00:00', weight: 154.3, bmi: 22.9 },
        { date: '05/02/26', time: '07:00:00', weight: 70.4, bmi: 23 },
      ],
      [`${SAMPLE_DIRECTORY}/weight.csv`]: 'timestamp,weight grams\n2026-05-03T12:00:00Z,70600',
      [`${DIRECTORY}/resting_heart_rate-2026-05-01.json`]: [
        { dateTime: '05/01/26 00:00:00', value: { value: 58.4 } },
        { dateTime: '05/02/26 00:00:00', value: { value: 0 } },
      ],
      [`${DIRECTORY}/sleep-2026-04-02.json`]: [night],
      [`${DIRECTORY}/sleep-2026-05-02.json`]: [night],
    });
    expect(samples).toEqual({
      'weight:2026-05-01': 69.99,
      'weight:2026-05-02': 70.4,
      'weight:2026-05-03': 70.6,
      'restHr:2026-05-01': 58.4,
      'sleepH:2026-05-02': 7,
    });
    await harness.services.fileImport.undoImport(undoId);
    expect(await harness.countRows('health_samples')).toBe(0);
    expect(await importAgain()).toMatchObject({ sampleCount });
    expect(await importAgain()).toMatchObject({ sampleCount: 0, failedCount: 0 });
  });

  it.each([
    ['a later BMI', 110, { weight: 109, bmi: 31 }, 110],
    ['a later BMI', 95, { weight: 96, bmi: 18 }, 43.09],
    ['its size', 70, { weight: 71 }, 70],
    ['its size', 154, { weight: 150 }, 69.85],
    ['a later size', 120, { weight: 145 }, 54.43],
  ])('takes from %s the unit of a weight of %i', async (_, weight, laterFields, expectedKg) => {
    const { samples } = await importEntries({
      [`${DIRECTORY}/weight-2026-04-01.json`]: [{ date: '04/01/26', weight }],
      [`${DIRECTORY}/weight-2026-05-01.json`]: [{ date: '05/01/26', ...laterFields }],
    });
    expect(samples['weight:2026-04-01']).toBe(expectedKg);
  });

  it('names the cause for weights that could be kilograms or pounds', async () => {
    const { samples, files } = await importEntries({
      [`${DIRECTORY}/weight-2026-04-01.json`]: [{ date: '04/01/26', weight: 115 }],
    });
    expect(samples).toEqual({});
    expect(files).toMatchObject([{ status: 'failed', reason: 'ambiguous_weight' }]);
  });
});
