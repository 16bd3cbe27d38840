import { createFakeAppStateMonitor } from '@lapwing/test/fakes/createFakeAppStateMonitor.js';
import {
  createFakeSyncNetwork,
  createUnreachableError,
} from '@lapwing/test/fakes/createFakeSyncNetwork.js';
import { buildDraft, buildTrackDraft, saveActivity } from '@lapwing/test/support/buildDraft.js';
import { createTestDatabase } from '@lapwing/test/support/createTestServices.js';
import { readLibrary } from '@lapwing/test/support/sync/readLibrary.js';
import {
  createDesktop,
  createPairedDevices,
  createPhone,
  pairDevices,
  recordMessages,
  syncPhone,
} from '@lapwing/test/support/sync/syncDevices.js';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { readDeviceId } from '../../repositories/localState.js';

beforeEach(() => void vi.useFakeTimers());

const buildDayDraft = dayIndex => buildDraft({ startTimeMs: Date.UTC(2020, 0, 1 + dayIndex) });
const countActivities = async device => (await readLibrary(device)).activities.length;
const getState = async ({ services }) => (await services.sync.getStatus()).state;
const sumLengths = exchanges =>
  exchanges.reduce((sum, { request, response }) => sum + request.length + response.length, 0);

describe('a phone in the foreground', () => {
  async function createForegroundDevices() {
    const network = createFakeSyncNetwork();
    const phone = await createPhone(network, { appStateMonitor: createFakeAppStateMonitor() });
    const desktop = await createDesktop(network);
    await pairDevices(phone, desktop);
    return { network, phone, desktop };
  }

  it('syncs after a change on either side, and is then quiet', async () => {
    const { network, phone, desktop } = await createForegroundDevices();
    await saveActivity(phone.services, buildDayDraft(0));
    await vi.advanceTimersByTimeAsync(1000);
    expect(await countActivities(desktop)).toBe(1);

    await saveActivity(desktop.services, buildDayDraft(1));
    await vi.advanceTimersByTimeAsync(0);
    expect(await countActivities(phone)).toBe(2);

    const exchanges = recordMessages(network);
    await vi.advanceTimersByTimeAsync(60_000);
    expect(exchanges).toHaveLength(1);
  });

  it('sends nothing without WiFi, and syncs when it returns', async () => {
    const { network, phone, desktop } = await createForegroundDevices();
    phone.networkMonitor.setStatus({ isConnected: true, isWifi: false });
    const exchanges = recordMessages(network);
    await saveActivity(phone.services, buildDayDraft(0));
    await vi.advanceTimersByTimeAsync(60_000);
    expect([await getState(phone), exchanges]).toEqual(['waitingForNetwork', []]);

    phone.networkMonitor.setStatus({ isConnected: true, isWifi: true });
    await vi.advanceTimersByTimeAsync(0);
    expect([await getState(phone), await countActivities(desktop)]).toEqual(['synced', 1]);
  });

  it('syncs at start', async () => {
    const { phone, desktop } = await createForegroundDevices();
    await phone.services.close();
    await saveActivity(desktop.services, buildDayDraft(0));
    expect(await getState(desktop)).toBe('searching');
    await phone.restartServices();
    await vi.advanceTimersByTimeAsync(0);
    expect([await getState(desktop), await countActivities(phone)]).toEqual(['synced', 1]);
  });

  it('searches while the desktop is closed, and finds it at another address', async () => {
    const { phone, desktop } = await createForegroundDevices();
    await desktop.services.close();
    await vi.advanceTimersByTimeAsync(600_000);
    expect(await getState(phone)).toBe('searching');

    desktop.syncTransport.address = '192.0.2.99:47816';
    await saveActivity(await desktop.restartServices(), buildDayDraft(0));
    await vi.advanceTimersByTimeAsync(30_000);
    expect([await getState(phone), await countActivities(phone)]).toEqual(['synced', 1]);
  });
});

describe('transfers', () => {
  it('reach the desktop when another server has taken its address', async () => {
    const { network, phone, desktop } = await createPairedDevices();
    const otherServer = network.createDesktopTransport();
    [otherServer.address, desktop.syncTransport.address] = [
      desktop.syncTransport.address,
      otherServer.address,
    ];
    await otherServer.listen({ deviceId: 'other', handleMessage: async () => '<html>' });
    expect((await syncPhone(phone)).state).toBe('synced');
  });

  it('send an edit without its track or any other record', async () => {
    const { network, phone } = await createPairedDevices();
    const { id } = await saveActivity(
      phone.services,
      buildTrackDraft({ durationS: 3600, distanceM: 10_000 }),
    );
    await phone.services.activities.saveDrafts([0, 1, 2, 3, 4].map(buildDayDraft));
    await syncPhone(phone);
    const exchanges = recordMessages(network);
    await phone.services.activities.updateActivity(id, { title: 'Renamed' });
    await syncPhone(phone);
    expect(sumLengths(exchanges)).toBeLessThan(5000);
  });

  it('go in bounded batches with progress, and resume after a break', async () => {
    const { network, phone, desktop } = await createPairedDevices();
    await desktop.services.activities.saveDrafts(
      Array.from({ length: 400 }, (_, index) => buildDayDraft(index)),
    );
    let progress;
    network.setInterceptor(async (text, deliver) => {
      progress = (await phone.services.sync.getStatus()).progress ?? progress;
      if (progress?.completedCount >= 300) throw createUnreachableError();
      return deliver(text);
    });
    expect((await syncPhone(phone)).state).toBe('searching');
    expect(progress).toEqual({ completedCount: await countActivities(phone), totalCount: 400 });

    const exchanges = recordMessages(network);
    await syncPhone(phone);
    expect(await readLibrary(phone)).toEqual(await readLibrary(desktop));
    // The last batch is fetched, and at most the one before it is sent back.
    expect(sumLengths(exchanges)).toBeLessThan(2 * 180_000);
  });

  it.each(['phone', 'desktop'])('give back what the %s lost by restoring a backup', async role => {
    const network = createFakeSyncNetwork();
    const createDevice = { phone: createPhone, desktop: createDesktop };
    const [database, backup] = [await createTestDatabase(), await createTestDatabase()];
    // The backup receives every write until it is taken.
    const mirrors = [database, backup];
    const executeBatch = statements =>
      Promise.all(mirrors.map(mirror => mirror.executeBatch(statements)));
    const overrides = { [role]: { database: { ...database, executeBatch } } };
    const devices = {
      phone: await createPhone(network, overrides.phone),
      desktop: await createDesktop(network, overrides.desktop),
    };
    await pairDevices(devices.phone, devices.desktop);

    mirrors.pop();
    await backup.executeBatch([
      { sql: 'UPDATE device SET id = ?', params: [await readDeviceId(database)] },
    ]);
    await saveActivity(devices.phone.services, buildDayDraft(0));
    await saveActivity(devices.desktop.services, buildDayDraft(1));
    await syncPhone(devices.phone);
    await devices[role].services.close();
    devices[role] = await createDevice[role](network, {
      database: backup,
      secureStore: devices[role].secureStore,
    });
    await saveActivity(devices[role].services, buildDayDraft(2));
    await syncPhone(devices.phone);
    expect([await countActivities(devices.phone), await countActivities(devices.desktop)]).toEqual([
      3, 3,
    ]);
  });
});

it('gives the desktop one wear summary for a sync of several batches', async () => {
  const { phone, desktop } = await createPairedDevices();
  const { activities, equipment } = phone.services;
  for (const limitKm of [100, 450]) {
    await equipment.createEquipment({
      name: `Limit ${limitKm}`,
      type: 'other',
      limitKm,
      startDate: '2019-01-01',
      defaultFor: ['run:outdoor'],
    });
  }
  const drafts = Array.from({ length: 450 }, (_, dayIndex) =>
    buildDraft({ startTimeMs: Date.UTC(2020, 0, 1 + dayIndex), distanceM: 1000 }),
  );
  await activities.saveDrafts(drafts);
  const noticeRequests = [];
  desktop.services.subscribe(({ type }) => {
    if (type === 'wearNoticesAvailable')
      noticeRequests.push(desktop.services.equipment.takeWearNotices());
  });

  await syncPhone(phone);
  await desktop.services.equipment.checkWear();
  const noticeLists = (await Promise.all(noticeRequests)).filter(({ length }) => length > 0);
  expect(noticeLists).toMatchObject([[{ kind: 'replace' }, { kind: 'replace' }]]);
});
