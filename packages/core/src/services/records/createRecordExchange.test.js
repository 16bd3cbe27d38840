import { buildDraft, buildTrackDraft, saveActivity } from '@lapwing/test/support/buildDraft.js';
import { readLibrary } from '@lapwing/test/support/sync/readLibrary.js';
import {
  createDevices,
  createPairedDevices,
  pairDevices,
  syncPhone,
} from '@lapwing/test/support/sync/syncDevices.js';
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { readDeviceId } from '../../repositories/localState.js';

// Without timers, the phone syncs only when a test tells it to.
beforeEach(() => void vi.useFakeTimers());

async function expectConvergence({ phone, desktop }) {
  expect(await syncPhone(phone)).toMatchObject({ state: 'synced' });
  await Promise.all([phone, desktop].map(({ services }) => services.tasks.waitForJobs()));
  const library = await readLibrary(phone);
  expect(await readLibrary(desktop)).toEqual(library);
  return library;
}

async function createDevicesWithActivity(draft = buildTrackDraft({ sourceId: 'a' })) {
  const devices = await createPairedDevices();
  const { id } = await saveActivity(devices.phone.services, draft);
  await syncPhone(devices.phone);
  return { ...devices, id };
}

async function editLater({ clock, services }, delayMs, activityId, changes) {
  clock.advanceTime(delayMs);
  await services.activities.updateActivity(activityId, changes);
}

describe('merging by id', () => {
  it('carries a long track with its laps, and recomputes what is derived', async () => {
    const { phone, desktop } = await createPairedDevices();
    await desktop.services.athlete.updateProfile({ maxHr: 181 });
    const draft = buildTrackDraft({
      durationS: 30_000,
      distanceM: 90_000,
      getPoint: t => ({ hr: 120 + (t % 50) }),
      laps: [{ startS: 0 }, { startS: 900 }],
      title: 'Zürich 🏃',
      tags: ['long'],
    });
    const { id } = await saveActivity(phone.services, draft);

    const { trackChunks, laps } = await expectConvergence({ phone, desktop });
    expect([trackChunks.length, laps.length]).toEqual([8, 2]);
    expect(await desktop.services.activities.getActivity(id)).toEqual(
      await phone.services.activities.getActivity(id),
    );
  });

  it('carries equipment, mounts, the service log, zones and saved views', async () => {
    const devices = await createPairedDevices();
    const { equipment, athlete, savedViews } = devices.desktop.services;
    const bike = await equipment.createEquipment({ name: 'Gravel', type: 'bike' });
    await equipment.createEquipment({ name: 'Chain', type: 'chain', bikeId: bike.id });
    const { reminderId } = await equipment.createReminder(bike.id, {
      name: 'Wax',
      intervalKm: 300,
    });
    await equipment.completeReminder(reminderId);
    await athlete.saveZoneSet({ sport: 'run', metric: 'hr', bounds: [90, 120, 140, 160, 175] });
    await savedViews.saveView({ name: 'Runs', filter: { sports: ['run'] }, sort: {} });

    expect(await expectConvergence(devices)).toMatchObject({
      equipment: { length: 2 },
      equipment_mounts: [{ parentId: bike.id }],
      equipment_reminders: [{ name: 'Wax' }],
      equipment_service_log: [{ reminderId }],
      zone_sets: [{ id: 'run:hr' }],
      saved_views: [{ name: 'Runs' }],
    });
  });

  it('keeps the later of two edits', async () => {
    const { id, ...devices } = await createDevicesWithActivity();
    await editLater(devices.desktop, 9000, id, { title: 'Later' });
    await editLater(devices.phone, 5000, id, { title: 'Earlier' });
    expect((await expectConvergence(devices)).activities).toMatchObject([{ editedTitle: 'Later' }]);
  });

  it('gives simultaneous edits to the higher device id', async () => {
    const { id, phone, desktop } = await createDevicesWithActivity();
    const deviceIds = [];
    for (const device of [phone, desktop]) {
      deviceIds.push(await readDeviceId(device.database));
      await editLater(device, 5000, id, { title: deviceIds.at(-1) });
    }
    const { activities } = await expectConvergence({ phone, desktop });
    expect(activities).toMatchObject([{ editedTitle: deviceIds.sort()[1] }]);
  });

  it('accepts an edit from a device whose clock is a day behind', async () => {
    const { id, ...devices } = await createDevicesWithActivity();
    await editLater(devices.desktop, -MILLISECONDS_PER_DAY, id, { title: 'Renamed' });
    expect((await expectConvergence(devices)).activities).toMatchObject([
      { editedTitle: 'Renamed' },
    ]);
  });

  it('keeps an edit when a route arrives later on the other device', async () => {
    const summary = { sourceId: 'a', durationS: 600, distanceM: 1800 };
    const { id, ...devices } = await createDevicesWithActivity(buildDraft(summary));
    await editLater(devices.desktop, 5000, id, { title: 'Renamed' });
    devices.phone.clock.advanceTime(9000);
    await saveActivity(devices.phone.services, buildTrackDraft(summary));
    expect((await expectConvergence(devices)).activities).toMatchObject([
      { editedTitle: 'Renamed', measurement: { pointCount: 601 } },
    ]);
  });

  it('deletes on both devices, follows an undo, and leaves no track after Delete now', async () => {
    const { id, ...devices } = await createDevicesWithActivity();
    const { services } = devices.desktop;
    const { undoId } = await services.activities.deleteActivities([id]);
    expect((await expectConvergence(devices)).activities).toEqual([]);

    await services.undo.undoChange(undoId);
    expect(await expectConvergence(devices)).toMatchObject({
      activities: [{ id }],
      trackChunks: { length: 1 },
    });

    await services.activities.deleteActivities([id]);
    await services.recentlyDeleted.purgeActivities([id]);
    await expectConvergence(devices);
    for (const { database } of [devices.phone, devices.desktop])
      expect(await database.queryRows('SELECT * FROM track_chunks', [])).toEqual([]);
  });

  it('does not let an automatic change undo a deletion made on a slow clock', async () => {
    const { id, ...devices } = await createDevicesWithActivity();
    devices.desktop.clock.advanceTime(-MILLISECONDS_PER_DAY);
    await devices.desktop.services.activities.deleteActivities([id]);
    for (const tag of ['first', 'second']) {
      const draft = buildTrackDraft({ sourceId: 'a', tags: [tag] });
      await devices.phone.services.activities.saveDrafts([draft], { isAutomatic: true });
    }
    expect((await expectConvergence(devices)).activities).toEqual([]);
  });

  it('removes a link that was made while the other device deleted the item', async () => {
    const { id, ...devices } = await createDevicesWithActivity();
    const shoe = await devices.phone.services.equipment.createEquipment({
      name: 'Racer',
      type: 'shoe',
    });
    await syncPhone(devices.phone);
    await devices.desktop.services.equipment.deleteEquipment(shoe.id);
    await editLater(devices.phone, 5000, id, { equipmentIds: [shoe.id], notes: 'Windy' });
    expect((await expectConvergence(devices)).activities).toMatchObject([
      { equipmentIds: [], notes: 'Windy' },
    ]);
  });
});

describe('copies of one workout', () => {
  async function saveOnBothDevices(phoneDraft, desktopDraft = phoneDraft) {
    const devices = await createDevices();
    const phoneCopy = await saveActivity(devices.phone.services, phoneDraft);
    const desktopCopy = await saveActivity(devices.desktop.services, desktopDraft);
    return { ...devices, ids: [phoneCopy.id, desktopCopy.id] };
  }

  async function pairAndListActivities({ phone, desktop }) {
    await pairDevices(phone, desktop);
    return (await expectConvergence({ phone, desktop })).activities;
  }

  it('become one with the data and edits of both', async () => {
    const { ids, ...devices } = await saveOnBothDevices(
      buildTrackDraft({ sourceId: 'gpx', title: 'Morning Run' }),
      buildTrackDraft({ sourceId: 'fit', title: 'Morning Run', getPoint: () => ({ hr: 150 }) }),
    );
    await editLater(devices.desktop, 5000, ids[1], { tags: ['race'] });
    await editLater(devices.phone, 9000, ids[0], { title: 'Parkrun' });
    expect(await pairAndListActivities(devices)).toMatchObject([
      {
        id: ids.sort()[0],
        editedTitle: 'Parkrun',
        tags: ['race'],
        measurement: { totals: { avgHr: 150 } },
      },
    ]);
  });

  it('keep a title that was typed before a late completion', async () => {
    const devices = await createDevices();
    for (let dayIndex = 1; dayIndex <= 8; dayIndex++) {
      const fields = { startTimeMs: Date.UTC(2026, 0, dayIndex), intervalS: 20 };
      const { id } = await saveActivity(devices.phone.services, buildTrackDraft(fields));
      await editLater(devices.phone, 5000, id, { title: 'Parkrun' });
      devices.phone.clock.advanceTime(5000);
      await saveActivity(
        devices.phone.services,
        buildTrackDraft({ ...fields, getPoint: () => ({ hr: 150 }) }),
      );
      await saveActivity(
        devices.desktop.services,
        buildTrackDraft({ ...fields, title: 'Morning Run' }),
      );
    }
    expect(await pairAndListActivities(devices)).toMatchObject(
      Array(8).fill({ editedTitle: 'Parkrun' }),
    );
  });

  it('keep the import that a deletion did not know of, until it is deleted again', async () => {
    const { ids, ...devices } = await saveOnBothDevices(buildTrackDraft({ sourceId: 'a' }));
    await devices.phone.services.activities.deleteActivities([ids[0]]);
    expect(await pairAndListActivities(devices)).toHaveLength(1);
    await devices.phone.services.activities.deleteActivities([ids[0]]);
    expect((await expectConvergence(devices)).activities).toEqual([]);
  });

  it('become one when a deletion is undone after the other copy has arrived', async () => {
    const { ids, ...devices } = await saveOnBothDevices(buildTrackDraft({ sourceId: 'a' }));
    const { undoId } = await devices.phone.services.activities.deleteActivities([ids[0]]);
    await editLater(devices.desktop, 5000, ids[1], { title: 'Parkrun' });
    expect(await pairAndListActivities(devices)).toMatchObject([{ id: ids[1] }]);

    await devices.phone.services.undo.undoChange(undoId);
    await editLater(devices.phone, 9000, ids[1], { notes: 'Windy' });
    expect((await expectConvergence(devices)).activities).toMatchObject([
      { editedTitle: 'Parkrun', notes: 'Windy' },
    ]);
  });

  it('stay apart when a merge by the user is undone', async () => {
    const { ids, ...devices } = await saveOnBothDevices(
      buildTrackDraft({ sourceId: 'a' }),
      buildTrackDraft({ sourceId: 'b', distanceM: 2000, getPoint: () => ({ hr: 150 }) }),
    );
    await pairDevices(devices.phone, devices.desktop);
    const { undoId } = await devices.phone.services.attention.mergeActivities(...ids);
    expect((await expectConvergence(devices)).activities).toHaveLength(1);
    await devices.phone.services.undo.undoChange(undoId);
    expect((await expectConvergence(devices)).activities).toHaveLength(2);
  });

  it('become one if one was entered by hand, and can be separated', async () => {
    const devices = await saveOnBothDevices(
      buildDraft({ source: 'manual' }),
      buildDraft({ sourceId: 'a' }),
    );
    expect(await pairAndListActivities(devices)).toHaveLength(1);

    await devices.desktop.services.sources.separateSources(devices.ids[1]);
    expect((await expectConvergence(devices)).activities).toHaveLength(2);
  });
});
