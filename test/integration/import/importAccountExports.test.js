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
        leftPedalCrankBasedPower: [{ dateTime, currentPower: 110 }],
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
        maxPowerW: 220,
        lat: 60.17,
      },
      { sport: 'other', subSport: 'skating', multisport: { legIndex: 1, legCount: 2 } },
    ]);
    expect(lines[1]).toBe('training-session-2.json damaged_file');
  });

  it("has the sport that Polar's id or name means, and names an unknown id", async () => {
    const sports = [{ id: 195 }, 'GRAVEL', { id: '25' }, { id: 179 }, 'RIDING', { id: 9999 }];
    const { activities, files } = await importEntries(
      Object.fromEntries(
        sports.map((sport, index) => [
          `training-session-${index}.json`,
          { sport, startTime: `2026-05-0${index + 1}T09:00:00`, durationMillis: 600_000 },
        ]),
      ),
    );
    expect(activities).toMatchObject([
      { sport: 'ride', subSport: 'gravel' },
      { sport: 'ride', subSport: 'gravel' },
      { subSport: 'crossCountrySki' },
      { subSport: 'climbing' },
      { sport: 'other', customSportName: 'Horse riding' },
      { sport: 'other', subSport: null },
    ]);
    expect(files.at(-1).cause).toMatchObject({ code: 'missing_sport' });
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
