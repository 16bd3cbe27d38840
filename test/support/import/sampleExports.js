// A small export of each service. A CSV entry is a list of rows, and a JSON entry is its value.
import { STRAVA_HEADER } from './accountExports.js';

const splitRows = (...rows) => rows.map(row => row.split('|'));

const buildGarminSummary = (activityId, activityType, startTime, distance) => ({
  activityId,
  name: `Outing ${activityId}`,
  activityType,
  startTimeGmt: Date.parse(startTime),
  startTimeLocal: Date.parse(startTime) + 3_600_000,
  duration: 1_800_000,
  elapsedDuration: 1_800_000,
  distance,
  calories: 1257.006,
});

const buildPolarSession = (sport, date) => ({
  exercises: [
    {
      startTime: `${date}T09:00:00.000`,
      stopTime: `${date}T09:30:00.000`,
      timezoneOffset: 120,
      duration: 'PT1800S',
      distance: 5000,
      sport,
    },
  ],
});

/** `listedCount` is the number of activities that the `entries` list. */
export const SAMPLE_EXPORTS = {
  strava: {
    listedCount: 2,
    entries: {
      'activities.csv': splitRows(
        STRAVA_HEADER.replaceAll(',', '|'),
        '1|Mar 2, 2024, 7:00:00 AM|Park|Run||1800|5.00|||false||Daily||||1800.0|1800.0|5000.0|||20.0',
        '2|Mar 3, 2024, 6:00:00 PM|River|Rowing||1500|6,000|||false||||||1500.0|1500.0|6000.0|||',
      ),
      'shoes.csv': splitRows('Shoe Name|Shoe Brand|Shoe Model', 'Daily|Alpha|One', '|Beta|Two'),
    },
  },
  garmin: {
    listedCount: 2,
    entries: {
      'user_0_summarizedActivities.json': [
        {
          summarizedActivitiesExport: [
            buildGarminSummary(1, 'running', '2024-03-02T07:00Z', 500_000),
            buildGarminSummary(2, 'hiking', '2024-03-03T07:00Z', 250_000),
          ],
        },
      ],
      'user_gear.json': [
        {
          gearDTOS: [
            {
              gearPk: 7,
              customMakeModel: 'Alpha One',
              gearStatusName: 'retired',
              dateBegin: '1970-01-01',
              dateEnd: '2024-06-01',
            },
          ],
          gearActivityDTOs: { 7: [{ activityId: 1 }] },
        },
      ],
      '2024_1_sleepData.json': [
        { calendarDate: '2024-03-02', deepSleepSeconds: 7200, lightSleepSeconds: 18_000 },
        { calendarDate: '2024-03-03', deepSleepSeconds: 0, lightSleepSeconds: 0 },
      ],
      'UDSFile_2024.json': [{ calendarDate: '2024-03-02', currentDayRestingHeartRate: 50 }],
      '1_userBioMetrics.json': [
        { metaData: { calendarDate: '2024-03-02T23:30:00.0' }, weight: { weight: 70_500 } },
      ],
    },
  },
  withings: {
    listedCount: 2,
    entries: {
      'activities.csv': splitRows(
        'von|bis|from (manual)|to (manual)|Timezone|Activity type|Data',
        '2024-03-02T08:00:00+01:00|2024-03-02T08:30:00+01:00|||Europe/Berlin|Walking|{"distance":2500}',
        '2024-03-03T08:00:00+01:00|2024-03-03T08:40:00+01:00|||Europe/Berlin|Running|{"distance":7000}',
      ),
      'weight.csv': splitRows(
        'Date|Gewicht (kg)|Fettmasse (kg)',
        '2024-03-02 07:00:00|70.50|14.00',
      ),
      'sleep.csv': splitRows(
        'von|bis|leicht (s)|tief (s)|rem (s)',
        '2024-03-01T23:00:00+01:00|2024-03-02T07:00:00+01:00|18000|7200|0',
      ),
    },
  },
  fitbit: {
    listedCount: 2,
    entries: {
      'exercise-0.json': [
        {
          activityName: 'Hardlopen',
          activityTypeId: 90009,
          startTime: '03/02/24 02:00:00',
          duration: 1_800_000,
          activeDuration: 1_800_000,
          distance: 5,
          distanceUnit: 'Kilometer',
        },
      ],
      'UserExercises_2024-01-01.csv': splitRows(
        'exercise_id|exercise_start|exercise_end|utc_offset|activity_name|tracker_total_distance_mm',
        '2|2024-03-02 02:00:00+0000|2024-03-02 02:30:00+0000|-05:00|Outdoor Run|5000000',
        '3|2024-03-03 02:00:00+0000|2024-03-03 02:20:00+0000|-05:00|Outdoor Bike|9000000',
      ),
      'daily_heart_rate_variability.csv': splitRows(
        'timestamp|average heart rate variability milliseconds',
        '2024-03-02T00:00:00Z|48.5',
      ),
      'sleep-2024-03-01.json': [{ dateOfSleep: '2024-03-02', minutesAsleep: 420 }],
    },
  },
  polar: {
    listedCount: 2,
    entries: {
      'training-session-1.json': buildPolarSession('RUNNING', '2024-03-02'),
      'training-session-2.json': buildPolarSession('ROAD_BIKING', '2024-03-03'),
    },
  },
};

const formatCsv = rows =>
  rows
    .map(
      cells =>
        `${cells.map(cell => (/[",]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell))}\n`,
    )
    .join('');

/** The text of each of an export's `entries`. */
export const formatEntries = entries =>
  Object.fromEntries(
    Object.entries(entries).map(([name, value]) => [
      name,
      name.endsWith('.csv') ? formatCsv(value) : JSON.stringify(value),
    ]),
  );
