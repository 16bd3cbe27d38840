import { describe, expect, it } from 'vitest';
import {
  buildStravaEntries,
  STRAVA_CSV,
  STRAVA_HEADER,
} from '../../support/import/accountExports.js';
import { buildZip } from '../../support/buildZip.js';
import { createImportHarness } from '../../support/import/createImportHarness.js';

const EXPECTED_ACTIVITIES = [
  {
    title: 'Café loop, easy',
    notes: 'Muddy\nbut "fun"\n\nLeft knee',
    sport: 'run',
    subSport: 'trail',
    pointCount: 121,
  },
  { title: 'Home', sport: 'ride', source: 'file' },
  {
    title: 'Pool',
    sport: 'swim',
    source: 'manual',
    startTime: '2026-05-06T00:15:00.000Z',
    distanceM: 1500.5,
    durationS: 1800,
  },
];

async function importExport(csv, harness) {
  const { importContents } = harness ?? (await createImportHarness());
  return importContents({ 'export.zip': await buildZip(buildStravaEntries(csv)) });
}

const replaceDates = (...texts) => STRAVA_CSV.replace(/"May [^"]*"/g, () => texts.shift());

it('imports titles, notes, sports, gear, routes and manual entries, once', async () => {
  const harness = await createImportHarness();
  const result = await importExport(STRAVA_CSV, harness);
  expect(result).toMatchObject({
    activities: EXPECTED_ACTIVITIES,
    failedCount: 0,
    ignoredCount: 1,
    equipmentCount: 2,
    routeCount: 1,
  });
  expect(result.activities[1].tags).toEqual(['commute']);
  const items = await harness.services.equipment.listEquipment();
  expect(items).toMatchObject([
    { name: 'Brooks Ghost 15', type: 'shoe', startDate: '2026-05-03' },
    { name: 'Old steel', type: 'bike', startDate: '2026-05-14' },
  ]);
  expect(result.activities.map(({ equipmentIds }) => equipmentIds)).toEqual([
    [items[0].id],
    [items[1].id],
    [],
  ]);

  const repeatedResult = await importExport(STRAVA_CSV, harness);
  expect(repeatedResult).toMatchObject({
    importedCount: 0,
    skippedCount: 3,
    equipmentCount: 0,
    routeCount: 0,
    undoId: null,
  });
});

describe('gear', () => {
  const CSV = `${STRAVA_HEADER}
1,"Mar 20, 2019, 7:00:00 AM",First,Run,,1800,5,,,false,,Nike Pegasus,,,,1800,1800,5000,,,
2,"Apr 20, 2025, 7:00:00 AM",Last,Run,,1800,5,,,false,,Nike Pegasus,,,,1800,1800,5000,,,
3,"Jun 20, 2025, 7:00:00 AM",Track,Run,,1800,5,,,false,,Nike Dragonfly,,,,1800,1800,5000,,,
4,"May 20, 2026, 7:00:00 AM",Daily,Run,,1800,5,,,false,,Brooks Ghost,,,,1800,1800,5000,,,
5,"May 21, 2026, 7:00:00 AM",Barefoot,Run,,1800,5,,,false,,,,,,1800,1800,5000,,,
`;
  const SHOES_CSV = `Shoe Name,Shoe Brand,Shoe Model,Shoe Default Sport Types
,Nike,Dragonfly,Trail Run
,Brooks,Ghost,"Run, Walk"
,Nike,Pegasus,
`;
  const BIKES_CSV = `Bike Name,Bike Brand,Bike Model,Bike Default Sport Types
Road,Canyon,Ultimate,Ride
Turbo,Trek,Domane,Virtual Ride
`;

  async function importGear(arrange) {
    const { services, importContents } = await createImportHarness();
    await arrange?.(services.equipment);
    const archive = await buildZip({
      'activities.csv': CSV,
      'shoes.csv': SHOES_CSV,
      'bikes.csv': BIKES_CSV,
    });
    await importContents({ 'export.zip': archive });
    const items = await services.equipment.listEquipment();
    return Object.fromEntries(items.map(item => [item.name, item]));
  }

  it('retires what went unused in the last year of the export, after its last activity', async () => {
    expect(await importGear()).toMatchObject({
      'Nike Pegasus': {
        startDate: '2019-03-20',
        retiredAtMs: Date.parse('2025-04-21T07:00:00Z'),
        usedKm: 10,
      },
      'Nike Dragonfly': { retired: false },
      'Brooks Ghost': { retired: false },
    });
  });

  it('keeps the default sports, without applying them to the export itself', async () => {
    expect(await importGear()).toMatchObject({
      'Brooks Ghost': {
        defaultFor: ['run:outdoor', 'run:indoor', 'walk:outdoor', 'walk:indoor'],
        usedKm: 5,
      },
      'Nike Dragonfly': { defaultFor: [] },
      Road: { defaultFor: ['ride:outdoor'] },
      Turbo: { defaultFor: ['ride:indoor'] },
    });
  });

  it('takes no default from an existing item', async () => {
    const defaultFor = ['run:outdoor', 'run:indoor'];
    const items = await importGear(equipment =>
      equipment.createEquipment({ name: 'Mine', type: 'shoe', defaultFor }),
    );
    expect(items.Mine.defaultFor).toEqual(defaultFor);
    expect(items['Brooks Ghost'].defaultFor).toEqual(['walk:outdoor', 'walk:indoor']);
  });
});

it('removes the gear and routes too on undo', async () => {
  const harness = await createImportHarness();
  await harness.services.fileImport.undoImport((await importExport(STRAVA_CSV, harness)).undoId);
  expect([await harness.countRows('activities'), await harness.countRows('equipment')]).toEqual([
    0, 0,
  ]);
  expect(await harness.services.routes.listRoutes()).toEqual([]);
});

it('adds title and gear to an activity whose file was imported before', async () => {
  const harness = await createImportHarness();
  await harness.importContents({ 'ride.fit': buildStravaEntries()['activities/502.fit.gz'] });
  const { files } = await importExport(STRAVA_CSV, harness);
  expect(files[1]).toMatchObject({
    status: 'skipped',
    activities: [{ title: 'Home', equipmentIds: [expect.any(String)] }],
  });
});

describe('activities.csv', () => {
  const toSemicolons = csv =>
    csv.replace(/"[^"]*"|,|(?<=\d)\.(?=\d)/g, match => ({ ',': ';', '.': ',' })[match] ?? match);
  const translatedHeader = STRAVA_HEADER.replace(/[^,]+/g, name => [...name].reverse().join(''));

  it.each([
    ['semicolons and decimal commas', toSemicolons(STRAVA_CSV)],
    ['a byte order mark and CRLF', `\ufeff${STRAVA_CSV.replaceAll('\n', '\r\n')}`],
    ['mixed line ends', STRAVA_CSV.replace('\n', '\r\n')],
    ['Windows-1252', Buffer.from(STRAVA_CSV, 'latin1')],
    ['UTF-16', Buffer.from(`\ufeff${STRAVA_CSV}`, 'utf16le')],
    ['a title, empty rows and a sum', `My runs\n\n${STRAVA_CSV},,,\nTotal,,,,,3100\n`],
    ['ids in scientific notation', STRAVA_CSV.replace(/^110\d+/gm, '1.10914E+10')],
    ['rounded ids', STRAVA_CSV.replace(/^110\d+/gm, '11091400000')],
    ['a translated header', STRAVA_CSV.replace(STRAVA_HEADER, translatedHeader)],
    ['day-first dates', replaceDates('03/05/2026 07:00', '14/05/2026 17:30', '06/05/2026 00:15')],
    ['month-first dates', replaceDates('5/3/26 7:00', '5/14/26 17:30', '5/6/26 0:15')],
    ['rows that span many chunks', STRAVA_CSV.replace(/,0\.0\n/g, `,0.0,"${'a\n'.repeat(2e5)}"\n`)],
  ])('gives the same activities with %s', async (_, csv) => {
    expect(await importExport(csv)).toMatchObject({
      activities: EXPECTED_ACTIVITIES,
      importedCount: 3,
      failedCount: 0,
      equipmentCount: 2,
    });
  });

  it('fails only the manual entry when no date shows whether the day is first', async () => {
    const { lines, files } = await importExport(
      replaceDates('03/05/2026', '04/05/2026', '06/05/2026'),
    );
    expect(lines).toEqual([
      '501.gpx incomplete_row',
      '502.fit.gz incomplete_row',
      'Pool ambiguous_date',
    ]);
    expect(files[2].details).toEqual({ value: '06/05/2026' });
  });

  it('fails only a manual entry for an unreadable time', async () => {
    const { lines } = await importExport(STRAVA_CSV.replace(/,(600|1800)\.0,/g, ',about 30,'));
    expect(lines).toEqual([
      '501.gpx incomplete_row',
      '502.fit.gz incomplete_row',
      'Pool invalid_number',
    ]);
  });

  it.each([
    ['gives a GPX file', 600, { distanceM: 1900, ascentM: 12 }],
    ['of a cropped activity withholds', 400, { distanceM: 2000, ascentM: 0 }],
  ])('%s the totals that Strava showed', async (_, elapsedS, expectedTotals) => {
    const { activities } = await importExport(
      STRAVA_CSV.replaceAll('600.0,600.0,2000.0,,,0.0', `${elapsedS},400,1900,,,12`),
    );
    expect(activities.slice(0, 2)).toMatchObject([expectedTotals, { distanceM: 2000 }]);
  });

  it('imports without its archive, and gains its files from the archive later', async () => {
    const harness = await createImportHarness();
    const { lines } = await harness.importContents({ 'activities.csv': STRAVA_CSV });
    expect(lines).toEqual(['Café loop, easy totals_only', 'Home totals_only', 'Pool imported']);
    const { files, activities } = await importExport(STRAVA_CSV, harness);
    expect(files.map(({ isCompleted }) => isCompleted)).toEqual([true, true, false]);
    expect(activities).toMatchObject(EXPECTED_ACTIVITIES);
  });

  it('supplies the totals of an activity whose file is missing', async () => {
    const { activities, lines } = await importExport(
      `${STRAVA_CSV}7,"Jun 1, 2026, 9:00:00 AM",Lost,Hike,,,,,,,,,activities/7.gpx,,,4000,3600,5000,,,120`,
    );
    expect(lines[3]).toBe('Lost totals_only');
    expect(activities[3]).toMatchObject({
      title: 'Lost',
      sport: 'hike',
      distanceM: 5000,
      ascentM: 120,
    });
  });

  it.each([
    ['2.00', 5000],
    ['1.24', 8046.72],
  ])(
    'of an old export has its unit taken from a 2 km run listed as %s',
    async (listed, distanceM) => {
      const { activities } =
        await importExport(`Activity ID,Activity Date,Activity Type,Elapsed Time,Distance,Filename
1,2026-05-03 07:00:00,Run,600,${listed},activities/501.gpx
2,2026-05-04 07:00:00,Run,1800,5,`);
      expect(activities.at(-1).distanceM).toBeCloseTo(distanceM);
    },
  );

  it.each([
    // Without its list the export is a plain archive, so its route is imported too.
    ['unknown_layout', 'a,b\n1,activities/501.gpx', 3],
    ['damaged_row', `${STRAVA_CSV}4,"May`, 3],
    ['damaged_row', STRAVA_CSV.replace('\n', '\n4,"May 1, 2026,Lost\n'), 3],
  ])('fails as %s while the rest still imports', async (reason, csv, expectedCount) => {
    const { files, importedCount } = await importExport(csv);
    expect(files.find(({ status }) => status === 'failed')).toMatchObject({ reason });
    expect(importedCount).toBe(expectedCount);
  });
});

it('refuses a translated table from which a column was deleted', async () => {
  const { importContents } = await createImportHarness();
  const csv = `Id,Fecha,Nombre,Tipo,Tiempo,Distancia,Pulso,Esfuerzo,Trayecto,Nota,Equipo,Archivo,Peso,Bici,Tiempo,En movimiento,Distancia
1,"3 may 2026, 7:00:00",Parque,Carrera,1800,5,,,false,,,activities/1.gpx,,,1800,1800,5000
`;
  expect(await importContents({ 'activities.csv': csv })).toMatchObject({
    importedCount: 0,
    failedCount: 1,
  });
});

it('takes no private note for gear in a translated table whose gear column was deleted', async () => {
  const { importContents } = await createImportHarness();
  const csv = `Id,Fecha,Nombre,Tipo,Texto,Tiempo,Distancia,Pulso,Esfuerzo,Trayecto,Nota privada,Archivo,Peso,Bici,Tiempo,En movimiento,Distancia
1,"3 may 2026, 7:00:00",Parque,Carrera,,1800,5,,,false,Rodilla,,,,1800,1800,5000
`;
  expect(await importContents({ 'activities.csv': csv })).toMatchObject({
    activities: [{ notes: 'Rodilla', distanceM: 5000 }],
    equipmentCount: 0,
  });
});

it('says so if nothing shows the unit of a distance', async () => {
  const { importContents } = await createImportHarness();
  const csv = `Activity ID,Activity Date,Activity Type,Elapsed Time,Distance,Filename
1,2026-05-04 07:00:00,Run,1800,5,
2,2026-05-05 07:00:00,Yoga,1800,0,
`;
  expect((await importContents({ 'activities.csv': csv })).files).toMatchObject([
    { cause: { code: 'missing_distance_unit' }, activities: [{ distanceM: 5000 }] },
    { status: 'imported', reason: null },
  ]);
});

it('names a list of gear that is cut off inside a first cell', async () => {
  const { importContents } = await createImportHarness();
  const contents = {
    'activities.csv': STRAVA_CSV,
    'shoes.csv': 'Shoe Name,Shoe Brand,Shoe Model\nDa',
  };
  expect((await importContents(contents)).lines).toContain('shoes.csv damaged_row');
});
