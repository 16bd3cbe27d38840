import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { buildZip } from '../../support/buildZip.js';
import { buildStravaEntries } from '../../support/import/accountExports.js';
import {
  buildRecordingDraft,
  buildRunFit,
  buildRunGpx,
  buildWatchDraft,
  createDevicePair,
} from '../../support/sources/createDevicePair.js';

const HOUR_MS = 3_600_000;

describe.each([
  ['ahead', HOUR_MS],
  ['behind', -HOUR_MS],
])("with the phone's clock %s", (_, clockErrorMs) => {
  let phone;
  let desktop;
  let syncDevices;

  beforeEach(async () => {
    vi.useFakeTimers();
    ({ phone, desktop, syncDevices } = await createDevicePair(clockErrorMs));
  });

  const advanceTime = durationMs =>
    [phone, desktop].forEach(({ clock }) => clock.advanceTime(durationMs));
  /** What follows is later on either clock. */
  const waitUntilLater = () => advanceTime(2 * HOUR_MS);

  async function addSyncedRun(fields) {
    const id = await phone.saveDraft(buildWatchDraft({}, fields));
    await syncDevices();
    return id;
  }

  it('S1: keeps a title and notes beside shoes linked to past activities', async () => {
    const id = await addSyncedRun();
    await phone.updateActivity(id, { title: 'Harbour', notes: 'Windy' });
    const shoeId = await desktop.addShoes('Racer');
    await desktop.equipment.linkPastActivities(shoeId);
    expect(await syncDevices()).toMatchObject([
      { title: 'Harbour', notes: 'Windy', equipmentIds: [shoeId] },
    ]);
  });

  it('keeps notes beside a tag added to all', async () => {
    const id = await addSyncedRun();
    await phone.updateActivity(id, { notes: 'Windy' });
    await desktop.list.editActivities([id], { addedTags: ['base'] });
    expect(await syncDevices()).toMatchObject([{ notes: 'Windy', tags: ['base'] }]);
  });

  it('S2: keeps a title beside a tag that was undone', async () => {
    const id = await addSyncedRun();
    await phone.updateActivity(id, { title: 'Harbour' });
    const { undoId } = await desktop.list.editActivities([id], { addedTags: ['base'] });
    await desktop.undo.undoChange(undoId);
    expect(await syncDevices()).toMatchObject([{ title: 'Harbour', tags: [] }]);
  });

  it('S3: merges added and removed tags', async () => {
    const id = await addSyncedRun({ tags: ['c'] });
    await phone.updateActivity(id, { tags: ['a', 'c'] });
    await desktop.updateActivity(id, { tags: ['b'] });
    expect(await syncDevices()).toMatchObject([{ tags: ['a', 'b'] }]);
  });

  it('S4: shows both rewritten notes until the next edit', async () => {
    const id = await addSyncedRun({ notes: 'Original' });
    await phone.updateActivity(id, { notes: 'Windy' });
    await desktop.updateActivity(id, { notes: 'Sore calf' });
    const [{ notes }] = await syncDevices();
    expect(notes.split('\n\n').sort()).toEqual(['Sore calf', 'Windy']);
    await phone.updateActivity(id, { notes: 'Windy' });
    expect(await syncDevices()).toMatchObject([{ notes: 'Windy' }]);
  });

  it('S5: counts only the shoes that were chosen later', async () => {
    const [oldId, phoneId, desktopId] = [
      await phone.addShoes('A'),
      await phone.addShoes('B'),
      await phone.addShoes('C'),
    ];
    const id = await addSyncedRun({ equipmentIds: [oldId] });
    await phone.updateActivity(id, { equipmentIds: [phoneId] });
    waitUntilLater();
    await desktop.updateActivity(id, { equipmentIds: [desktopId] });
    expect(await syncDevices()).toMatchObject([{ equipmentIds: [desktopId] }]);
    expect(await phone.equipment.listEquipment()).toMatchObject(
      [0, 0, 1.8].map(km => ({ usedKm: expect.closeTo(km) })),
    );
  });

  it('S6: keeps the later title of two copies when heart rate arrives afterwards', async () => {
    const phoneId = await phone.saveDraft(buildWatchDraft());
    const { id: desktopId } = await desktop.importFile(buildRunGpx());
    await desktop.updateActivity(desktopId, { title: 'Earlier' });
    waitUntilLater();
    await phone.updateActivity(phoneId, { title: 'Later' });
    await phone.deliverDraft(buildWatchDraft({ hr: 150 }));
    expect(await syncDevices()).toMatchObject([{ title: 'Later', avgHr: 150 }]);
  });

  it('S7: deletes an activity that was changed meanwhile, and restores it with the changes', async () => {
    const id = await addSyncedRun();
    await phone.deleteActivity(id);
    const shoeId = await desktop.addShoes('Racer');
    await desktop.equipment.linkPastActivities(shoeId);
    await desktop.updateActivity(id, { notes: 'Windy' });
    expect(await syncDevices()).toEqual([]);
    await phone.recentlyDeleted.restoreActivities([id]);
    expect(await syncDevices()).toMatchObject([{ id, notes: 'Windy', equipmentIds: [shoeId] }]);
  });

  it.each([
    ['deleted', false],
    ['deleted and erased', true],
  ])(
    "S8: keeps the phone's import of an archive that the desktop has %s",
    async (_text, isPurged) => {
      const archive = await buildZip(buildStravaEntries());
      for (const device of [phone, desktop]) await device.importFile(archive);
      const expected = (await phone.listActivities()).map(
        ({ title, distanceM, pointCount, equipmentIds }) => ({
          title,
          distanceM,
          pointCount,
          equipmentIds,
        }),
      );
      await desktop.activities.deleteActivities(
        (await desktop.list.listMatches()).map(({ id }) => id),
      );
      if (isPurged) await desktop.recentlyDeleted.purgeAllActivities();
      expect(expected).toHaveLength(3);
      expect(await syncDevices()).toMatchObject(expected);
    },
  );

  it('S9: keeps a file that both imported when one import is undone', async () => {
    await phone.importFile(buildRunGpx());
    await desktop.imports.undoImport((await desktop.importFile(buildRunGpx())).undoId);
    expect(await syncDevices()).toMatchObject([{ pointCount: 121 }]);
  });

  it('S10: keeps an undone import that the other device has edited', async () => {
    const { id, undoId } = await desktop.importFile(buildRunGpx());
    await syncDevices();
    await phone.updateActivity(id, { rpe: 7 });
    await desktop.imports.undoImport(undoId);
    expect(await syncDevices()).toMatchObject([{ id, rpe: 7 }]);
  });

  it('S11: keeps a recording that was merged with a file that the other device deleted', async () => {
    const { id } = await desktop.importFile(buildRunGpx());
    await syncDevices();
    expect(await phone.saveDraft(buildRecordingDraft({ hr: 160 }))).toBe(id);
    await desktop.deleteActivity(id);
    expect(await syncDevices()).toMatchObject([
      { source: 'recorded', avgHr: 160, pointCount: 121 },
    ]);
  });

  it('S12: applies a trim to a second copy, and gives the whole without it', async () => {
    const id = await addSyncedRun();
    await phone.repair.trimActivity(id, { startS: 0, endS: 300 });
    await desktop.importFile(buildRunFit({ powerW: 250 }));
    expect(await syncDevices()).toMatchObject([
      { durationS: 300, distanceM: expect.closeTo(900, -1), avgPowerW: 250 },
    ]);
    const [repair] = (await desktop.sources.getSources(id)).repairs;
    await desktop.repair.revertRepair(id, repair.id);
    expect(await syncDevices()).toMatchObject([
      { durationS: 600, distanceM: expect.closeTo(1800, -1), avgPowerW: 250 },
    ]);
  });

  it('S13: restores on day 29 what the other device has purged by day 40', async () => {
    const id = await addSyncedRun({ notes: 'Windy' });
    const expectedSeries = await phone.activities.getSeries(id);
    await desktop.deleteActivity(id);
    await syncDevices();
    advanceTime(29 * MILLISECONDS_PER_DAY);
    await phone.recentlyDeleted.restoreActivities([id]);
    advanceTime(11 * MILLISECONDS_PER_DAY);
    await desktop.athlete.updateProfile({ weightKg: 70 });
    await desktop.tasks.waitForJobs();
    expect(await desktop.database.queryRows('SELECT * FROM track_chunks')).toEqual([]);
    expect(await syncDevices()).toMatchObject([{ id, notes: 'Windy' }]);
    expect(await desktop.activities.getSeries(id)).toEqual(expectedSeries);
  });

  it("S14: keeps a shoe's retirement and limit beside its notes", async () => {
    const shoeId = await phone.addShoes('Racer');
    await syncDevices();
    await phone.equipment.updateEquipment(shoeId, { limitKm: 500 });
    await phone.equipment.retireEquipment(shoeId);
    await desktop.equipment.updateEquipment(shoeId, { notes: 'Narrow', limitKm: null });
    await syncDevices();
    expect(await desktop.equipment.getEquipment(shoeId)).toMatchObject({
      retired: true,
      limitKm: 500,
      notes: 'Narrow',
    });
  });

  it('keeps changes to different profile fields', async () => {
    await phone.athlete.updateProfile({ maxHr: 181 });
    await desktop.athlete.updateProfile({ weightKg: 70, ftpW: 250 });
    await syncDevices();
    expect(await phone.athlete.getProfile()).toMatchObject({ maxHr: 181, weightKg: 70, ftpW: 250 });

    await phone.athlete.updateProfile({ ftpW: 260, startDate: '2024-01-01' });
    await phone.athlete.updateProfile({ maxHr: 179, startDate: '2025-01-01' });
    await desktop.athlete.updateProfile({ ftpW: 270, startDate: '2025-01-01' });
    await desktop.athlete.updateEntry({ name: 'maxHr', startDate: null }, { value: 183 });
    await syncDevices();
    for (const { athlete } of [phone, desktop]) {
      const { ftpW, maxHr } = await athlete.getHistory();
      expect([...ftpW, ...maxHr].map(({ value }) => value)).toEqual([250, 260, 270, 183, 179]);
    }
  });

  it('keeps a restored profile beside the weight that was entered on a new phone', async () => {
    await desktop.athlete.updateProfile({ maxHr: 181, restHr: 44, weightKg: 75 });
    const { path } = await desktop.backup.exportBackup();
    waitUntilLater();
    await phone.athlete.updateProfile({ weightKg: 70 });
    await phone.backup.restoreBackup(
      phone.fileSystem.addFile('a.zip', await desktop.fileSystem.getBlob(path)),
    );
    expect(await phone.athlete.getProfile()).toMatchObject({
      maxHr: 181,
      restHr: 44,
      weightKg: 70,
    });
  });

  it('S15: keeps separated copies apart when a third arrives', async () => {
    const id = await addSyncedRun();
    await phone.importFile(buildRunGpx());
    await phone.sources.separateSources(id);
    await desktop.importFile(buildRunFit());
    expect(await syncDevices()).toHaveLength(2);
  });

  it('S16: restores what is live in either the backup or the library', async () => {
    const id = await addSyncedRun();
    const exportBackup = async device =>
      device.fileSystem.getBlob((await device.backup.exportBackup()).path);
    const backup = await exportBackup(phone);
    await phone.deleteActivity(id);
    await phone.recentlyDeleted.purgeAllActivities();
    await desktop.backup.restoreBackup(
      desktop.fileSystem.addFile('a.zip', await exportBackup(phone)),
    );
    expect(await syncDevices()).toMatchObject([{ id, pointCount: 121 }]);

    await desktop.deleteActivity(id);
    await syncDevices();
    await phone.backup.restoreBackup(phone.fileSystem.addFile('b.zip', backup));
    expect(await syncDevices()).toMatchObject([{ id, pointCount: 121 }]);
  });

  it('S17: gives each part of a split activity the heart rate that arrives', async () => {
    const id = await addSyncedRun();
    const { activityId } = await phone.repair.splitActivity(id, 100);
    await phone.repair.splitActivity(activityId, 200);
    await desktop.importFile(buildRunFit({ hr: 150 }));
    expect(await syncDevices()).toMatchObject(
      [100, 200, 300].map(durationS => ({ durationS, avgHr: 150 })),
    );

    await desktop.updateActivity(activityId, { title: 'Middle' });
    await phone.deleteActivity(id);
    expect(await syncDevices()).toMatchObject([{ title: 'Middle' }, { title: 'Morning run' }]);
  });

  it.each(['phone', 'desktop'])(
    'S18: keeps default shoes removed when a copy reaches the %s',
    async name => {
      await phone.addShoes('Daily', { defaultFor: ['run:outdoor'] });
      await syncDevices();
      const id = await phone.saveDraft(buildRecordingDraft());
      expect((await phone.activities.getActivity(id)).equipmentIds).toHaveLength(1);
      await phone.updateActivity(id, { equipmentIds: [] });
      await { phone, desktop }[name].deliverDraft(buildWatchDraft({ hr: 150 }));
      expect(await syncDevices()).toMatchObject([{ equipmentIds: [], avgHr: 150 }]);
    },
  );

  it('S19: keeps in Recently deleted what a phone that is 40 days slow has deleted', async () => {
    const id = await addSyncedRun();
    phone.clock.advanceTime(-40 * MILLISECONDS_PER_DAY);
    await phone.deleteActivity(id);
    expect(await syncDevices()).toEqual([]);
    for (const { recentlyDeleted } of [phone, desktop])
      expect((await recentlyDeleted.listActivities()).rows).toMatchObject([
        { id, remainingDayCount: 30 },
      ]);
  });
});
