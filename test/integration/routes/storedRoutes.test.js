import { describe, expect, it } from 'vitest';
import { buildFileActivity, buildGpx } from '../../support/activityFiles.js';
import { createBackupHarness } from '../../support/backup/createBackupHarness.js';
import { buildDraft, saveActivity } from '../../support/buildDraft.js';
import { buildZip } from '../../support/buildZip.js';
import { buildAttemptDraft, buildRouteGpx } from '../../support/routes/routeFiles.js';
import { traceText } from '../../support/routes/routeShapes.js';
import { createPairedDevices, syncPhone } from '../../support/sync/syncDevices.js';

const SHAPE = traceText('0,0 0,1000 501,1000');
const FILES = { 'hill.gpx': buildRouteGpx('Hill', SHAPE) };

describe('stored routes', () => {
  it('imports a route once, names it, counts no activity, and undoes it', async () => {
    const { services, importContents, countRows } = await createBackupHarness();
    const { files, undoId } = await importContents(FILES);
    const routes = await services.routes.listRoutes();
    expect(routes).toMatchObject([
      { name: 'Hill', distanceM: expect.closeTo(1500, -1), ascentM: 40 },
    ]);
    const items = [{ kind: 'route', id: routes[0].id, name: 'Hill' }];
    expect(files).toMatchObject([{ status: 'imported', activities: [], items }]);
    expect((await importContents(FILES)).files).toMatchObject([{ status: 'skipped', items }]);
    expect(await countRows('activities')).toBe(0);

    await services.fileImport.undoImport(undoId);
    expect(await services.routes.listRoutes()).toEqual([]);
    await importContents(FILES, { isAutomatic: true });
    expect(await services.routes.listRoutes()).toEqual([]);
  });

  it('reads the routes of an archive, and refuses the unusable ones with their reason', async () => {
    const { services, importContents } = await createBackupHarness();
    const formatRte = (...lats) =>
      `<rte>${lats.map(lat => `<rtept lat="${lat}" lon="1"/>`).join('')}</rte>`;
    const { lines } = await importContents({
      'routes.zip': await buildZip({
        'plans/Day 1.gpx': `<gpx>${formatRte(1)}${formatRte(1, 1.01)}</gpx>`,
        'point.gpx': `<gpx>${formatRte(1)}</gpx>`,
        'far.gpx': `<gpx>${formatRte(1, 50)}</gpx>`,
      }),
    });
    expect(lines).toEqual([
      'Day 1.gpx imported',
      'point.gpx route_too_few_points',
      'far.gpx route_too_long',
    ]);
    expect(await services.routes.listRoutes()).toMatchObject([{ name: 'Day 1' }]);
  });

  it.each([
    ['a route', [51.4546, 51.46], { routeCount: 1, lines: ['run.gpx imported'] }],
    ['a copy of itself', [51.4545, 51.46], { routeCount: 0, lines: ['run.gpx imported'] }],
    ['a single point', [51.46], { routeCount: 0, lines: ['run.gpx imported'] }],
    ['an unusable route', [1, 50], { lines: ['run.gpx imported', 'run.gpx route_too_long'] }],
  ])('imports a recording whose file also has %s', async (_, lats, expected) => {
    const { importContents } = await createBackupHarness();
    const rte = `<rte>${lats.map(lat => `<rtept lat="${lat}" lon="-2.5879"/>`).join('')}</rte>`;
    const text = buildGpx(buildFileActivity()).replace('<trk>', `${rte}<trk>`);
    expect(await importContents({ 'run.gpx': text })).toMatchObject(expected);
  });

  it('makes a route of an activity, and renames, reverses, exports, deletes and restores it', async () => {
    const { services, readBytes, exportBytes, restoreBytes } = await createBackupHarness();
    const { routes, undo } = services;
    const activity = await saveActivity(services, buildAttemptDraft(SHAPE, 3));
    const routeId = await routes.createFromActivity(activity.id);
    await routes.updateRoute(routeId, { name: 'Down / home' });
    await routes.reverseRoute(routeId);
    const file = await routes.exportRoute(routeId);
    expect(file.fileName).toBe('Down _ home.gpx');
    expect(String(await readBytes(file))).toMatch(
      /lat="51.4545000" lon="-2.5879000"><\/trkpt>\n<\/trkseg>/,
    );
    expect(await routes.createFromActivity(activity.id)).not.toBe(routeId);

    const [route, backupBytes] = [await routes.getRoute(routeId), await exportBytes()];
    await undo.undoChange((await routes.deleteRoute(routeId)).undoId);
    await routes.deleteRoute(routeId);
    await expect(routes.getRoute(routeId)).rejects.toMatchObject({ code: 'route_not_found' });
    await restoreBytes(backupBytes);
    expect(await routes.getRoute(routeId)).toEqual(route);

    const entry = await saveActivity(services, buildDraft({ startTime: '2026-01-01' }));
    await expect(routes.createFromActivity(entry.id)).rejects.toMatchObject({
      code: 'route_too_few_points',
    });
  });

  it('holds one route after two devices import it, with the change of each', async () => {
    const { phone, desktop } = await createPairedDevices();
    for (const { services, fileSystem } of [phone, desktop])
      await services.fileImport.importFiles({
        files: [fileSystem.addFile('a.gpx', FILES['hill.gpx'])],
      });
    const [{ id, routeOutline }] = await phone.services.routes.listRoutes();
    await phone.services.routes.updateRoute(id, { name: 'Renamed' });
    await desktop.services.routes.reverseRoute(id);
    await syncPhone(phone);
    const routes = await phone.services.routes.listRoutes();
    expect(routes).toMatchObject([{ name: 'Renamed' }]);
    expect(routes[0].routeOutline).not.toBe(routeOutline);
    expect(await desktop.services.routes.listRoutes()).toEqual(routes);
  });
});
