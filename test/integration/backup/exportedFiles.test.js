import { LapwingError } from '@lapwing/shared/LapwingError.js';
import * as togeojson from '@tmcw/togeojson';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import Papa from 'papaparse';
import { describe, expect, it, vi } from 'vitest';
import {
  createBackupHarness,
  createSampleHarness,
  readZipTexts,
} from '../../support/backup/createBackupHarness.js';
import { SAMPLE_RUN } from '../../support/backup/seedSampleLibrary.js';
import { buildDraft, buildTrackDraft, saveActivity } from '../../support/buildDraft.js';

// These hold ids, or depend on the importing library or on the order of a file's elements.
const LIBRARY_FIELD_NAMES = [
  'id',
  'trackId',
  'source',
  'sourceId',
  'equipmentIds',
  'chosenSlots',
  'deviceNames',
  'updatedAt',
  'trainingLoad',
  'zoneTimes',
  'bests',
  'seriesNames',
];

const parseXml = text =>
  new DOMParser({ onError: onWarningStopParsing }).parseFromString(text, 'text/xml');

const exportText = async ({ services, readBytes }, activityId, format) =>
  (await readBytes(await services.backup.exportActivity({ activityId, format }))).toString();

async function exportRows({ services, readBytes }, request) {
  const text = (await readBytes(await services.backup.exportList(request))).toString();
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

async function importText(text) {
  const harness = await createBackupHarness();
  const [activity] = (await harness.importContents({ file: text })).activities;
  return { activity, series: await harness.services.activities.getSeries(activity.id) };
}

describe.each(['gpx', 'tcx'])('an exported %s file', format => {
  it('gives an independent reader the same points and times', async () => {
    const harness = await createSampleHarness();
    const { t, lat, lon, eleM, hr } = await harness.services.activities.getSeries(harness.runId);
    const { features } = togeojson[format](
      parseXml(await exportText(harness, harness.runId, format)),
    );
    const listValues = name =>
      features.flatMap(({ properties }) => properties.coordinateProperties[name]);

    expect(features.flatMap(({ geometry }) => geometry.coordinates)).toEqual(
      t.map((_, index) => [lon[index], lat[index], eleM[index]]),
    );
    expect(listValues('times').map(Date.parse)).toEqual(
      t.map(timeS => Date.parse(SAMPLE_RUN.startTime) + timeS * 1000),
    );
    expect(listValues('heart')).toEqual(hr);
  });

  it('holds only what repairs have kept', async () => {
    const harness = await createBackupHarness();
    const { repair } = harness.services;
    const draft = buildTrackDraft({ getPoint: () => ({ hr: 150 }) });
    const { id } = await saveActivity(harness.services, draft);
    await repair.removeRange(id, { startS: 200, endS: 300 });
    await repair.trimActivity(id, { startS: 100, endS: 500 });
    await repair.ignoreSeries(id, 'hr');
    const { activity } = await importText(await exportText(harness, id, format));
    expect(activity).toMatchObject({
      startTimeMs: draft.startTimeMs + 100_000,
      pointCount: 101 + 201,
      durationS: 300,
      distanceM: expect.closeTo(900, 0),
      avgHr: null,
    });
  });

  it('starts a segment after a pause, and has the corrected start time and distance', async () => {
    const harness = await createBackupHarness();
    const pauses = [{ startS: 300.2, endS: 300.8 }];
    const { id } = await saveActivity(harness.services, buildTrackDraft({ pauses }));
    const changes = { startTimeMs: Date.UTC(2025, 1, 3, 4, 5), distanceM: 2000 };
    await harness.services.activities.updateActivity(id, changes);
    const text = await exportText(harness, id, format);
    expect(text.match(/<(trkseg|Track)>/g)).toHaveLength(2);
    expect(text).toContain('2025-02-03T04:15:00Z');
    expect((await importText(text)).activity).toMatchObject({ ...changes, pauses });
  });

  it('keeps markup as text and drops the characters that XML forbids', async () => {
    const harness = await createBackupHarness();
    const notes = '</desc></Notes><a b="c">\u0008\uffff&lt;';
    const { id } = await saveActivity(harness.services, buildTrackDraft({ notes }));
    const document = parseXml(await exportText(harness, id, format));
    const [element] = document.getElementsByTagName(format === 'gpx' ? 'desc' : 'Notes');
    expect(element.textContent).toBe('</desc></Notes><a b="c">&lt;');
  });
});

describe('importing an exported file', () => {
  it.each([
    ['gpx', 'runId'],
    ['tcx', 'runId'],
    ['tcx', 'trainerRideId'],
    ['tcx', 'manualSwimId'],
  ])('gives the same activity from %s for %s', async (format, idName) => {
    const harness = await createSampleHarness();
    const { activities } = harness.services;
    const original = await activities.getActivity(harness[idName]);
    const { activity, series } = await importText(await exportText(harness, original.id, format));

    for (const name of LIBRARY_FIELD_NAMES) delete original[name];
    expect(activity).toMatchObject(original);
    expect(series).toEqual(await activities.getSeries(harness[idName]));
  });

  it('keeps the moving time and bests of a run whose distance is not that of its positions', async () => {
    const harness = await createBackupHarness();
    const draft = buildTrackDraft({ laps: [{ startS: 0 }, { startS: 300 }] });
    const { t, lat, lon } = draft.series;
    // The foot pod counts on during the last 200 s, in which the position stays constant.
    const holdPosition = column => column.map((_, index) => column[Math.min(index, 400)]);
    const distM = t.map(timeS => 2 * timeS);
    draft.series = { t, distM, lat: holdPosition(lat), lon: holdPosition(lon) };
    const { id } = await saveActivity(harness.services, draft);

    expect((await importText(await exportText(harness, id, 'gpx'))).activity).toMatchObject({
      movingTimeS: 600,
      bests: [{ key: '1km', valueS: 500 }],
      laps: [{ movingTimeS: 300 }, { movingTimeS: 300 }],
    });
  });

  it('keeps the race result, the event and the workout steps', async () => {
    const harness = await createBackupHarness();
    const target = { metric: 'hr', min: 150, max: 160 };
    const fields = {
      race: { officialTimeS: 598 },
      multisport: { key: 'event', legIndex: 1, legCount: 2 },
      laps: [{ startS: 0, name: 'Hill', step: { kind: 'work' }, target }, { startS: 300 }],
    };
    const { id } = await saveActivity(harness.services, buildTrackDraft(fields));
    expect((await importText(await exportText(harness, id, 'tcx'))).activity).toMatchObject(fields);
  });

  it('adds to the exported activity a series that another app has inserted', async () => {
    const harness = await createBackupHarness();
    const { id } = await saveActivity(harness.services, buildTrackDraft());
    const text = await exportText(harness, id, 'gpx');
    const file = text.replaceAll('</trkpt>', '<extensions><power>250</power></extensions></trkpt>');
    const { activities } = await harness.importContents({ file });
    expect(activities).toMatchObject([{ id, avgPowerW: 250 }]);
  });

  it('computes the totals of a track that another app has cropped', async () => {
    const harness = await createSampleHarness();
    const text = await exportText(harness, harness.runId, 'gpx');
    const { activity } = await importText(text.replace(/(<trkpt.*\n){100}/, ''));
    expect(activity).toMatchObject({ title: SAMPLE_RUN.title, sport: 'run', durationS: 1300 });
    expect(activity.distanceM).toBeCloseTo(5220 - 1500, 0);
  });
});

it('refuses GPX for an activity without a route', async () => {
  const harness = await createSampleHarness();
  await expect(exportText(harness, harness.trainerRideId, 'gpx')).rejects.toMatchObject({
    code: 'gpx_needs_route',
  });
});

describe('the CSV of the list', () => {
  it("follows the filter and the sort, in the user's units", async () => {
    const rows = await exportRows(await createSampleHarness(), {
      filter: { sports: ['run', 'swim'] },
      sort: { field: 'distanceM', direction: 'desc' },
      unitSystem: 'imperial',
    });
    expect(rows).toMatchObject([
      {
        Date: '2026-06-01',
        Time: '08:00:00',
        Title: SAMPLE_RUN.title,
        'Distance (mi)': '3.244',
        'Duration (s)': '1825',
        'Average speed (mph)': '6.71',
        'Average pace': '00:08:56',
        'Pace unit': '/mi',
        'Ascent (ft)': '157.5',
        'Average cadence (/min)': '170',
        Tags: 'club; tempo',
        Equipment: 'Harbour shoes',
        Notes: SAMPLE_RUN.notes,
      },
      {
        Sport: 'swim',
        'Pace unit': '/100yd',
        Place: 'Lido',
        'Distance (mi)': '0.932',
        'Temperature (°F)': '',
      },
    ]);
  });

  it('keeps formulas as text and negative numbers as numbers', async () => {
    const harness = await createBackupHarness();
    const texts = { title: '=1+1', notes: '@SUM(A1)\nmore', place: '+A1', tags: ['-2+3'] };
    await saveActivity(harness.services, buildDraft({ ...texts, weatherTempC: -5 }));
    expect(await exportRows(harness)).toMatchObject([
      {
        Title: "'=1+1",
        Notes: "'@SUM(A1)\nmore",
        Place: "'+A1",
        Tags: "'-2+3",
        'Temperature (°C)': '-5',
      },
    ]);
  });

  it('has semicolons and decimal commas where the device has them', async () => {
    const { services, readBytes } = await createBackupHarness();
    const fields = { sport: 'ride', title: 'No. 1; 2.5', distanceM: 6262, weatherTempC: -5.5 };
    await saveActivity(services, buildDraft(fields));
    const text = String(
      await readBytes(await services.backup.exportList({ hasDecimalComma: true })),
    );
    expect(text).toMatch(/"Date";"Time";.*\r\n.*;"No\. 1; 2\.5";"ride";.*;6,262;.*;-5,5;/);
  });
});

it('exports a selection as one file for each activity', async () => {
  const { services, readBytes } = await createBackupHarness();
  const activityIds = [];
  for (const [index, build] of [buildTrackDraft, buildDraft, buildDraft].entries())
    activityIds.push(
      (await saveActivity(services, build({ startTime: `2026-06-0${index + 1}T09:00Z` }))).id,
    );
  const file = await services.backup.exportList({
    activityIds: activityIds.slice(0, 2),
    format: 'files',
  });
  expect(Object.keys(await readZipTexts(await readBytes(file))).sort()).toEqual([
    expect.stringMatching(/2026-06-01.*\.gpx$/),
    expect.stringMatching(/2026-06-02.*\.tcx$/),
  ]);
});

describe('the export of all data', () => {
  it('has a row and a safe, unique file name for each activity', async () => {
    const { services, exportBytes } = await createBackupHarness();
    const titles = ['../../a:b', '../../A:B', ...Array(203).fill('🏃'.repeat(100))];
    await services.activities.saveDrafts(
      titles.map((title, index) =>
        buildDraft({
          source: 'manual',
          title,
          durationS: 60,
          startTimeMs: Date.UTC(2026, 5, 1, 0, 5 * index),
        }),
      ),
    );
    const texts = readZipTexts(await exportBytes({ hasActivityFiles: true }));
    const names = Object.keys(texts).filter(name => name.startsWith('activities/'));
    expect(new Set(names.map(name => name.toLowerCase())).size).toBe(titles.length);
    for (const name of names)
      expect(name).toMatch(/^activities\/2026\/2026-06-01 [^/\\:]{9,46}\.tcx$/u);
    expect(texts['activities.csv'].trim().split('\r\n')).toHaveLength(1 + titles.length);
  });

  it('holds neither the entitlement nor what was deleted', async () => {
    const { services, exportBytes } = await createSampleHarness();
    const item = { name: 'Deleted shoes', type: 'shoe', startDate: '2026-01-01' };
    await services.equipment.deleteEquipment((await services.equipment.createEquipment(item)).id);
    expect(
      Object.values(readZipTexts(await exportBytes({ hasActivityFiles: true }))).join(),
    ).not.toMatch(/Deleted (run|shoes)|"(pro|trial)"/);
  });

  it('leaves no file after Cancel or on a full disk', async () => {
    const { services, fileSystem } = await createSampleHarness();
    const createFile = vi.spyOn(fileSystem, 'createTemporaryFile');
    const cancelledExport = services.backup.exportBackup({ taskId: 'export' });
    await services.tasks.cancelTask('export');
    expect(await cancelledExport).toBeNull();

    vi.spyOn(fileSystem, 'appendChunk').mockRejectedValue(
      new LapwingError('storage_full', 'ENOSPC'),
    );
    await expect(services.backup.exportBackup()).rejects.toMatchObject({ code: 'storage_full' });
    expect(createFile).toHaveBeenCalledTimes(2);
    for (const { value: path } of createFile.mock.settledResults) {
      await expect(fileSystem.getFileSize(path)).rejects.toMatchObject({ code: 'file_not_found' });
    }
  });
});
