import { describe, expect, it } from 'vitest';
import { buildFileActivity, buildFit, buildGpx } from '../../support/activityFiles.js';
import { buildZip } from '../../support/buildZip.js';
import { importEntries } from '../../support/import/createImportHarness.js';

const START_TIME = '2026-05-03T07:00:00.000Z';
const START_TIME_MS = Date.parse(START_TIME);

it('imports a Garmin Connect export with names, gear and manual entries', async () => {
  const summaries = [
    {
      activityId: 1,
      name: 'Leigh Woods',
      description: 'Wet',
      activityType: 'trail_running',
      startTimeGmt: START_TIME_MS + 2000,
    },
    {
      activityId: 2,
      name: 'Gym',
      activityType: 'treadmill_running',
      startTimeGmt: Date.parse('2026-05-04T22:00:00Z'),
      startTimeLocal: Date.parse('2026-05-05T07:00:00Z'),
      duration: 1_800_000,
      distance: 500_000,
    },
  ];
  const gear = {
    gearPk: 7,
    customMakeModel: 'Pegasus',
    gearTypeName: 'Shoes',
    gearStatusName: 'active',
    dateBegin: '2026-01-01',
    maximumMeters: 600_000,
  };
  const { activities, harness } = await importEntries({
    'DI_CONNECT/DI-Connect-Uploaded-Files/UploadedFiles_0-_Part1.zip': await buildZip({
      'user_90.fit': buildFit(buildFileActivity()),
    }),
    'DI_CONNECT/DI-Connect-Fitness/user_0_summarizedActivities.json': [
      { summarizedActivitiesExport: summaries },
    ],
    'DI_CONNECT/DI-Connect-Fitness/user_gear.json': [
      { gearDTOS: [gear], gearActivityDTOs: { 7: [{ gearPk: 7, activityId: 1 }] } },
    ],
  });
  const [item] = await harness.services.equipment.listEquipment();
  expect(item).toMatchObject({
    name: 'Pegasus',
    type: 'shoe',
    startDate: '2026-01-01',
    limitKm: 600,
  });
  expect(activities).toMatchObject([
    {
      title: 'Leigh Woods',
      notes: 'Wet',
      subSport: 'trail',
      pointCount: 121,
      equipmentIds: [item.id],
    },
    {
      title: 'Gym',
      source: 'manual',
      sport: 'run',
      isIndoor: true,
      localDate: '2026-05-05',
      durationS: 1800,
      distanceM: 5000,
    },
  ]);
});

it("takes the sport of a Suunto workout from the file's name, and its copy as a duplicate", async () => {
  const gpx = buildGpx(buildFileActivity({ sport: 'other' }));
  const { files } = await importEntries({
    'workouts/2026-05-03_07.00.00-mountain_biking.gpx': gpx,
    'workouts/2026-05-03_07.00.00-mountain_biking.2.gpx': gpx,
  });
  expect(files).toMatchObject([
    { activities: [{ sport: 'ride', subSport: 'mountain' }] },
    { status: 'skipped' },
  ]);
});

describe('a Polar Flow export', () => {
  it('in the newer layout has samples, route, pauses, laps, weight and sleep', async () => {
    const buildStream = (type, values) => ({ type, intervalMillis: 1000, values });
    const exercise = {
      startTime: '2026-05-03T09:00:00',
      stopTime: '2026-05-03T09:01:04',
      durationMillis: 4000,
      distanceMeters: 12,
      sport: { id: '27' },
      pauseTimes: [{ startTime: '2026-05-03T09:00:02', endTime: '2026-05-03T09:01:02' }],
      laps: { autoLaps: [{ durationMillis: 3000, distanceMeters: 9 }, { durationMillis: 1000 }] },
      samples: {
        samples: [
          buildStream('HEART_RATE', [120, 'BARE', 140, 150, 150]),
          buildStream('SPEED', [10.8, 10.8, 'NaN', 10.8, 10.8]),
          buildStream('LEFT_CRANK_CURRENT_POWER', [100, 100, 100, 100, 100]),
        ],
      },
      routes: {
        route: {
          startTime: '2026-05-03T09:00:01',
          wayPoints: [{ latitude: 60.1, longitude: 24.9, elapsedMillis: 0 }],
        },
      },
    };
    const session = {
      name: 'A NaN day',
      timezoneOffsetMinutes: 120,
      physicalInformation: { weightKg: 70.5 },
      exercises: [exercise],
    };
    const { activities, samples, readSeries } = await importEntries({
      'training-session-1.json': JSON.stringify(session).replace('"BARE"', 'NaN'),
      'sleep_result_1.json': [{ night: '2026-05-03', evaluation: { asleepDuration: 'PT7H30M' } }],
    });
    expect(activities).toMatchObject([
      {
        title: 'A NaN day',
        subSport: 'trail',
        startTime: START_TIME,
        utcOffsetS: 7200,
        durationS: 4,
        elapsedS: 64,
        avgPowerW: 200,
        laps: [{ startS: 0 }, { startS: 63 }],
      },
    ]);
    expect(await readSeries(0)).toMatchObject({
      t: [0, 1, 2, 63, 64],
      hr: [120, 130, 140, 150, 150],
      speedMps: [3, 3, 3, 3, 3],
      lat: [null, 60.1, null, null, null],
    });
    expect(samples).toEqual({ 'weight:2026-05-03': 70.5, 'sleepH:2026-05-03': 7.5 });
  });

  it('in the older layout has one activity for each exercise, in the zone of its route', async () => {
    const buildExercise = (sport, time) => {
      const dateTime = `2026-05-03T${time}.000`;
      const samples = {
        heartRate: [{ dateTime, value: 130 }],
        recordedRoute: [{ dateTime, latitude: 60.17, longitude: 24.94 }],
      };
      return { sport, startTime: dateTime, duration: 'PT1800.4S', distance: 5000, samples };
    };
    const { activities, lines } = await importEntries({
      'training-session-1.json': {
        exercises: [
          buildExercise('ROAD_BIKING', '10:00:00'),
          buildExercise('ICE_SKATING', '10:40:00'),
        ],
      },
      'training-session-2.json': '{"exercises": [',
    });
    expect(activities).toMatchObject([
      {
        sport: 'ride',
        startTime: START_TIME,
        durationS: 1800,
        distanceM: 5000,
        maxHr: 130,
        lat: 60.17,
      },
      { sport: 'other', subSport: 'skating' },
    ]);
    expect(lines[1]).toBe('training-session-2.json damaged_file');
  });
});

describe('a Withings export', () => {
  it.each([
    [
      'English',
      'from,to,from (manual),to (manual),Timezone,Activity type,Data',
      'Date,Weight (lb)',
      'from,to,light (s),deep (s),rem (s)',
    ],
    [
      'French',
      'de,à,de (manuel),à (manuel),Fuseau,Type,Données',
      'Date,Poids (lb)',
      'de,à,léger (s),profond (s),REM (s)',
    ],
  ])(
    'in %s has workouts, samples, weight and sleep',
    async (_, workoutHeader, weightHeader, sleepHeader) => {
      const buildSamples = rows =>
        `start,duration,value\n${rows.map(row => `2026-05-03T${row}\n`).join('')}`;
      const { activities, samples, readSeries, lines } = await importEntries({
        'activities.csv': `${workoutHeader}
2026-05-03T09:00:00+02:00,2026-05-03T09:10:00+02:00,,,Europe/Paris,Running,"{""distance"":2000.4,""hr_average"":155}"
soon,later,,,,Yoga,`,
        'raw_hr_hr.csv': buildSamples([
          '11:00:00+02:00,[60],[70]',
          '09:00:00+02:00,[5,5],[150,160]',
        ]),
        'raw_location_latitude.csv': buildSamples(['09:00:05+02:00,"[60,60]","[48.85,65.7]"']),
        'raw_location_longitude.csv': buildSamples(['09:00:05+02:00,"[60,60]","[2.35,27.7]"']),
        'weight.csv': `${weightHeader}\n2026-05-03 23:50:00,154.3`,
        'sleep.csv': `${sleepHeader}\n2026-05-02T23:00:00+02:00,2026-05-03T07:00:00+02:00,14400,7200,5400`,
      });
      expect(lines).toEqual(['activities.csv imported', 'activities.csv invalid_date']);
      expect(activities).toMatchObject([
        { sport: 'run', startTime: START_TIME, durationS: 600, distanceM: 2000.4, avgHr: 155 },
      ]);
      expect(await readSeries(0)).toMatchObject({ t: [0, 5], hr: [150, 160], lat: [null, 48.85] });
      expect(samples).toEqual({ 'weight:2026-05-03': 69.99, 'sleepH:2026-05-03': 7.5 });
    },
  );

  it.each([
    ['a unit', 'Date,Weight (kg)\n2026-05-03,70.4 kg', 70.4],
    ["a unit other than the header's", 'Date,Weight (kg)\n2026-05-03,154.3lbs', 69.99],
    ['full-width digits', 'Date,Weight (kg)\n2026-05-03,７０．４', 70.4],
    ['quoted decimal commas', 'Date,Weight (kg),Fat\n2026-05-03,"70,412","12,5"', 70.41],
  ])('has a weight written with %s', async (_, csv, weightKg) => {
    const { samples } = await importEntries({ 'weight.csv': csv });
    expect(samples).toEqual({ 'weight:2026-05-03': weightKg });
  });

  it.each(['14.400;7.200;5.400', '4 h;120 min;5400s'])('has sleep written as %s', async cells => {
    const { samples } = await importEntries({
      'sleep.csv': `to;light (s);deep (s);rem (s)\n03/05/2026 07:00;${cells}\n14/05/2026 07:00;;60;60`,
    });
    expect(samples).toEqual({ 'sleepH:2026-05-03': 7.5 });
  });

  it('names an unreadable weight and keeps the other rows', async () => {
    const { samples, files } = await importEntries({
      'weight.csv': 'Date,Weight (kg)\n2026-05-01,about 71\n2026-05-02,n/a\n2026-05-03,70',
    });
    expect(files).toMatchObject([
      { reason: 'invalid_number', details: { value: 'about 71', rowCount: 2 } },
    ]);
    expect(samples).toEqual({ 'weight:2026-05-03': 70 });
  });
});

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
});
