import { beforeEach, expect, it, vi } from 'vitest';
import { buildWatchDraft, createDevicePair } from '../../support/sources/createDevicePair.js';

beforeEach(() => void vi.useFakeTimers());

/** Both devices have a run of 1.8 km in the shoes Daily, which is split after 0.6 km. */
async function createSplitRun() {
  const devices = await createDevicePair();
  const { phone, syncDevices } = devices;
  await phone.addShoes('Daily', { rules: [{ sport: 'run' }] });
  await phone.addShoes('Racer', { rules: [{ tag: 'race' }] });
  await phone.addShoes('Trail', { rules: [{ subSport: 'trail' }] });
  const firstId = await phone.saveDraft(buildWatchDraft());
  const { activityId: secondId } = await phone.repair.splitActivity(firstId, 200);
  await syncDevices();
  return { ...devices, firstId, secondId };
}

it('lets the rules choose the shoes of a second part, unless the user had chosen', async () => {
  const { phone, secondId } = await createSplitRun();
  await phone.updateActivity(secondId, { tags: ['race'] });
  expect(await phone.readUsedKm()).toEqual({ Daily: 0.6, Racer: 1.2, Trail: 0 });

  await phone.updateActivity(secondId, { equipmentIds: [await phone.addShoes('Spikes')] });
  const { activityId: thirdId } = await phone.repair.splitActivity(secondId, 200);
  await phone.updateActivity(thirdId, { tags: [] });
  expect(await phone.readUsedKm()).toMatchObject({ Daily: 0.6, Spikes: 1.2 });
});

it('applies to every part the rule that a later copy matches', async () => {
  const { phone } = await createSplitRun();
  await phone.deliverDraft(buildWatchDraft({}, { sourceId: 'health:2', subSport: 'trail' }));
  expect(await phone.readUsedKm()).toEqual({ Daily: 0, Racer: 0, Trail: 1.8 });
});

it('keeps the notes of a part whose split is reverted, until they are edited', async () => {
  const { phone, desktop, syncDevices, firstId, secondId } = await createSplitRun();
  await phone.updateActivity(firstId, { notes: 'Warm-up' });
  await phone.repair.joinActivities([firstId, secondId]);
  desktop.clock.advanceTime(60_000);
  await desktop.updateActivity(secondId, { notes: 'Race' });
  expect(await syncDevices()).toMatchObject([{ notes: 'Warm-up\n\nRace' }]);

  await phone.updateActivity(firstId, { notes: 'Both' });
  expect(await syncDevices()).toMatchObject([{ notes: 'Both' }]);
});

it('restores a deleted part only from a backup that has it', async () => {
  const { phone, syncDevices, firstId, secondId } = await createSplitRun();
  const fullBackup = await phone.exportBackup();
  await phone.deleteActivity(secondId);
  await phone.restoreBackup(await phone.exportBackup());
  expect(await syncDevices()).toMatchObject([{ id: firstId }]);

  await phone.restoreBackup(fullBackup);
  expect(await syncDevices()).toMatchObject([{ id: firstId }, { id: secondId }]);
});

it('keeps one deleted part restorable when the other is erased', async () => {
  const { phone, syncDevices, firstId, secondId } = await createSplitRun();
  await phone.activities.deleteActivities([firstId, secondId]);
  await phone.recentlyDeleted.purgeActivities([firstId]);
  expect((await phone.recentlyDeleted.listActivities()).rows).toMatchObject([{ id: secondId }]);
  await phone.recentlyDeleted.restoreActivities([secondId]);
  expect(await syncDevices()).toMatchObject([{ id: secondId }]);
});

it.each(['gpx', 'tcx'])('recognizes the exported %s file of a part', async format => {
  const { phone, firstId, secondId } = await createSplitRun();
  const content = await phone.readBytes(
    await phone.backup.exportActivity({ activityId: secondId, format }),
  );
  expect(await phone.importFile(content)).toMatchObject({ importedCount: 0, skippedCount: 1 });
  expect(await phone.listActivities()).toMatchObject([{ id: firstId }, { id: secondId }]);
  expect((await phone.sources.getSources(firstId)).sources).toHaveLength(1);
});
