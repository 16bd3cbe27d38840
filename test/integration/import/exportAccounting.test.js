import { getLocalDate } from '@lapwing/shared/calc/localTime.js';
import { describe, expect, it } from 'vitest';
import { buildFileActivity, buildFit, buildGpx } from '../../support/activityFiles.js';
import { buildZip } from '../../support/buildZip.js';
import { STRAVA_HEADER } from '../../support/import/accountExports.js';
import { createImportHarness, importEntries } from '../../support/import/createImportHarness.js';
import { formatEntries, SAMPLE_EXPORTS } from '../../support/import/sampleExports.js';

const START_TIME_MS = Date.parse('2026-05-03T07:00:00Z');
const withoutPosition = () => ({ lat: null, lon: null });

function buildStravaCsv(...rows) {
  const formatRow = ({
    id = 1,
    time = '7:00:00',
    type = 'Run',
    gear = '',
    file = '',
    timeS,
    metres,
  }) =>
    `${id},"May 3, 2026, ${time} AM",Outing ${id},${type},,${timeS},,,,false,,${gear},${file},,,${timeS},${timeS},${metres},,,\n`;
  return `${STRAVA_HEADER}\n${rows.map(formatRow).join('')}`;
}

const buildGarminEntry = (...summaries) => ({
  'user_summarizedActivities.json': [
    {
      summarizedActivitiesExport: summaries.map((summary, index) => ({
        activityId: index + 1,
        name: `Outing ${index + 1}`,
        activityType: 'running',
        startTimeGmt: START_TIME_MS,
        duration: 600_000,
        elapsedDuration: 600_000,
        distance: 200_000,
        ...summary,
      })),
    },
  ],
});

const buildWithingsEntry = (...rows) => ({
  'activities.csv': `from,to,Activity type,Data\n${rows
    .map(
      ([end, type, data]) =>
        `2026-05-03T07:00:00Z,2026-05-03T${end}:00Z,${type},"${JSON.stringify(data).replaceAll('"', '""')}"\n`,
    )
    .join('')}`,
});

describe('every listed activity gets one line', () => {
  it('which names a row by its title and date, and has the cause of what it lacks', async () => {
    const { files } = await importEntries({
      'activities.csv': buildStravaCsv(
        { id: 1, file: 'activities/1.fit', timeS: 600, metres: 2000 },
        { id: 2, time: '9:00:00', timeS: 600, metres: '1e308' },
        { id: 3, time: '10:00:00', type: '', timeS: 600, metres: 3000 },
        { id: 3, time: '10:00:00', type: '', timeS: 600, metres: 3000 },
      ),
      'activities/1.fit': '',
    });
    expect(files).toMatchObject([
      { status: 'imported', reason: 'totals_only', cause: { code: 'empty_file' } },
      {
        status: 'failed',
        reason: 'impossible_value',
        row: { title: 'Outing 2', localDate: '2026-05-03', rowNumber: 3 },
      },
      { status: 'imported', reason: 'incomplete_row', cause: { code: 'missing_sport' } },
      { status: 'skipped', reason: 'listed_twice' },
    ]);
  });

  it('also when manual entries share a start, and when they are imported again', async () => {
    const { importedCount, importAgain } = await importEntries({
      'activities.csv': buildStravaCsv(
        { timeS: 1500, metres: 8000 },
        { id: 2, timeS: 1900, metres: 8000 },
      ),
    });
    expect(importedCount).toBe(2);
    expect(await importAgain()).toMatchObject({ importedCount: 0, skippedCount: 2 });
  });

  it('also the rows that Withings repeats and that Garmin adds for a multisport activity', async () => {
    const withings = await importEntries(
      buildWithingsEntry(
        ['07:31', 'Multi Sport', {}],
        ['07:30', 'Other', { calories: 0 }],
        ['07:30', 'Weights', { calories: 90 }],
        ['08:00', 'Yoga', { calories: 70 }],
      ),
    );
    expect(withings.files.map(({ reason }) => reason)).toEqual([
      'listed_twice',
      'listed_twice',
      null,
      null,
    ]);
    const garmin = await importEntries(buildGarminEntry({ activityType: 'multi_sport' }, {}));
    expect(garmin.files.map(({ reason }) => reason)).toEqual(['multisport_part', null]);
  });
});

describe('a correction at the service', () => {
  const importStravaFile = (row, fileOptions) =>
    importEntries({
      'activities.csv': buildStravaCsv({ file: 'activities/1.fit', ...row }),
      'activities/1.fit': buildFit(buildFileActivity(fileOptions)),
    });

  it('that crops both ends stays, until the user removes it', async () => {
    const { activities, harness, importAgain } = await importStravaFile({
      time: '7:01:00',
      timeS: 300,
      metres: 1000,
    });
    expect(activities).toMatchObject([
      { startTimeMs: START_TIME_MS + 60_000, elapsedS: 300, distanceM: 1000 },
    ]);
    await harness.services.repair.revertRepair(activities[0].id, 'cut:listed');
    expect((await importAgain()).activities).toMatchObject([{ elapsedS: 600, distanceM: 2000 }]);
  });

  it("of Withings' pauses keeps the end, and stays until the user clears it", async () => {
    const entries = buildWithingsEntry(['07:30', 'Walking', { pause_duration: 300 }]);
    const { activities, harness, importAgain } = await importEntries(entries);
    expect(activities).toMatchObject([{ durationS: 1500, elapsedS: 1800 }]);
    await harness.services.activities.updateActivity(activities[0].id, { durationS: null });
    expect((await importAgain()).activities).toMatchObject([{ durationS: 1800, elapsedS: 1800 }]);
  });

  it('that crops a drive home leaves the distance of the run', async () => {
    // After 1,000 m on foot, a jump of 400 m every 10 s, which no runner can make.
    const getPoint = t => {
      const distM = t <= 300 ? t / 0.3 : 1000 + 400 * Math.floor((t - 300) / 10);
      return { distM, lat: 51 + distM / 111_195 };
    };
    const { activities } = await importStravaFile({ timeS: 300, metres: 1000 }, { getPoint });
    expect(activities).toMatchObject([{ distanceM: 1000 }]);
  });

  it.each([
    [
      "a treadmill's distance",
      () => importStravaFile({ timeS: 600, metres: 2200 }, { getPoint: withoutPosition }),
    ],
    [
      "a race's distance at Garmin",
      () =>
        importEntries({
          ...buildGarminEntry({ distance: 220_000 }),
          '1.fit': buildFit(buildFileActivity()),
        }),
    ],
    [
      "Withings' manual distance",
      () =>
        importEntries(
          buildWithingsEntry(['07:30', 'Walking', { distance: 2000, manual_distance: 2200 }]),
        ),
    ],
  ])('of %s stays, until the user clears it', async (_, importExport) => {
    const { activities, harness, importAgain } = await importExport();
    expect(activities).toMatchObject([{ distanceM: 2200 }]);
    await harness.services.activities.updateActivity(activities[0].id, { distanceM: null });
    expect((await importAgain()).activities).toMatchObject([{ distanceM: 2000 }]);
  });

  it.each([
    ['a distance that Strava recomputed', { timeS: 600, metres: 1900 }],
    ['a shorter time with the whole distance', { timeS: 400, metres: 2000 }],
    ['a start in another time zone', { time: '5:00:00', timeS: 600, metres: 2000 }],
  ])('is not read into %s', async (_, row) => {
    expect((await importStravaFile(row)).activities).toMatchObject([
      { startTimeMs: START_TIME_MS, elapsedS: 600, distanceM: 2000 },
    ]);
  });
});

describe('a Garmin export', () => {
  it('has calories, health values, and gear that takes its type and start from its runs', async () => {
    const { activities, samples, harness } = await importEntries(SAMPLE_EXPORTS.garmin.entries);
    expect(activities[0].calories).toBe(300);
    expect(samples).toEqual({
      'sleepH:2024-03-02': 7,
      'restHr:2024-03-02': 50,
      'weight:2024-03-02': 70.5,
    });
    const [item] = await harness.services.equipment.listEquipment();
    expect(item).toMatchObject({ type: 'shoe', sport: 'run', startDate: '2024-03-02', usedKm: 5 });
    expect(getLocalDate(harness.clock, item.retiredAtMs)).toBe('2024-06-01');
  });

  it('keeps gear of one nickname apart, and fails a bad item alone', async () => {
    const buildGear = (gearPk, customMakeModel) => ({
      gearPk,
      customMakeModel,
      displayName: 'Blue',
      gearTypeName: 'Shoes',
    });
    const { files, harness } = await importEntries({
      'user_gear.json': [
        { gearDTOS: [buildGear(1, 'One'), null, buildGear(2, 'Two'), buildGear(3, 'Two')] },
      ],
    });
    expect(files).toMatchObject([
      { reason: 'damaged_row', details: { rowNumber: 2, rowCount: 1 } },
    ]);
    const items = await harness.services.equipment.listEquipment();
    expect(items.map(({ name }) => name).sort()).toEqual(['One Blue', 'Two Blue', 'Two Blue (2)']);
  });

  it('finds the file of an activity whose date the user has corrected, and keeps that date', async () => {
    const startTimeGmt = START_TIME_MS - 30 * 3_600_000;
    const { activities } = await importEntries({
      ...buildGarminEntry({ startTimeGmt, startTimeLocal: startTimeGmt, distance: 200_665.99 }),
      '1.fit': buildFit(buildFileActivity({ distanceM: 2006.66 })),
    });
    expect(activities).toMatchObject([{ startTimeMs: startTimeGmt, pointCount: 121 }]);
  });

  it.each([
    [200_000, ['Outing 1']],
    [300_000, ['Track', 'Outing 1']],
  ])(
    'matches a summary of %i cm that starts early only by equal totals',
    async (distance, titles) => {
      const { activities } = await importEntries({
        ...buildGarminEntry({ startTimeGmt: START_TIME_MS - 900_000, distance }),
        '1.gpx': buildGpx(buildFileActivity({ title: 'Track' })),
      });
      expect(activities.map(({ title }) => title)).toEqual(titles);
    },
  );
});

it("joins Fitbit's two lists, also where the tracker detected a run inside a workout", async () => {
  const texts = formatEntries(SAMPLE_EXPORTS.fitbit.entries);
  texts['UserExercises_2024-01-01.csv'] +=
    '4,2024-03-04T02:00:00Z,2024-03-04T03:00:00Z,+07:00,Structured Workout,11000000\n';
  const buildLog = (activityTypeId, time, duration) => ({
    activityTypeId,
    startTime: `03/04/24 ${time}`,
    duration,
  });
  const { files, activities, samples } = await importEntries({
    ...texts,
    'exercise-100.json': [
      buildLog(90009, '02:01:30', 2_400_000),
      buildLog(90013, '02:45:00', 960_000),
    ],
  });
  expect(activities).toMatchObject([
    { sport: 'run', distanceM: 5000, localDate: '2024-03-01', utcOffsetS: -18_000 },
    { sport: 'ride', distanceM: 9000 },
    { sport: 'run', distanceM: 11_000, durationS: 3600 },
  ]);
  expect(files.at(-1)).toMatchObject({ reason: 'listed_twice', row: { sport: 'walk' } });
  expect(samples).toMatchObject({ 'hrv:2024-03-02': 48.5 });
});

describe('files that are picked without their ZIP', () => {
  it.each([
    ['strava', 'activities.csv', 'my runs.csv'],
    ['withings', 'activities.csv', 'activities (2).csv'],
    ['garmin', 'user_0_summarizedActivities.json', 'garmin.json'],
  ])('import as the list of %s under any name', async (serviceId, entryName, fileName) => {
    const { importContents } = await createImportHarness();
    const text = formatEntries(SAMPLE_EXPORTS[serviceId].entries)[entryName];
    expect(await importContents({ [fileName]: text })).toMatchObject({
      importedCount: 2,
      failedCount: 0,
    });
  });

  it('say so if they mean nothing alone', async () => {
    const { importContents } = await createImportHarness();
    const { lines } = await importContents({ 'raw_hr_hr.csv': 'start,duration,value\n' });
    expect(lines).toEqual(['raw_hr_hr.csv archive_part']);
  });
});

it.each([
  [
    'unread_garmin_table',
    'Activities.csv',
    'Aktivitätstyp,Datum,Favorit,Titel,Distanz,Zeit\nLaufen,2024-03-02 07:00:00,false,Park,"5,00",00:30:00',
  ],
  [
    'unread_runkeeper',
    'cardioActivities.csv',
    'Activity Id,Date,Type,Route Name,Duration,GPX File\n',
  ],
  [
    'unread_apple_health',
    'Export.xml',
    '<?xml version="1.0"?>\n<!DOCTYPE HealthData [\n]>\n<HealthData/>',
  ],
  ['unread_table', 'log.csv', 'Day;Sport;Duration\n02.03.2024;Run;30'],
  ['unread_table', '0a1b.json', '{"start_time":1709362800000,"duration":1800000,"distance":5000}'],
  ['unknown_layout', 'weight.csv', 'when,stones\n2024-03-02,11'],
])('reports %s for %s, in a ZIP or alone', async (code, name, text) => {
  const { importContents } = await createImportHarness();
  const archive = await buildZip({
    [name]: text,
    'friends.csv': 'Name,Since\nAda,2024-03-02',
    'a.gpx': buildGpx(buildFileActivity()),
  });
  expect((await importContents({ 'a.zip': archive })).lines).toEqual([
    `${name} ${code}`,
    'a.gpx imported',
  ]);
  expect((await importContents({ [name]: text })).lines).toEqual([`${name} ${code}`]);
});
